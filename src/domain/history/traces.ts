import { MAX_REAL_POWER_W } from '../metrics/power';
import { CHANNELS, type Samples } from '../samples';

export const TRACED_CHANNELS = ['powerW', 'heartRate', 'cadence', 'speedMs', 'elevationM'] as const;
export type TracedChannel = (typeof TRACED_CHANNELS)[number];

const MAX_POINTS = 300;
const TIME_STEPS_S = [1, 5, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 14_400, 21_600, 43_200, 86_400];

/** One channel of a ride, thinned for a chart whose x is timer seconds: pauses take no room. */
export interface Trace {
  channel: TracedChannel;
  /** The mean of each `rowsPerPoint` rows, or null where none has a reading. */
  points: [row: number, mean: number | null][];
  rowsPerPoint: number;
  lowest: number;
  highest: number;
}

/** The stored values that are readings: no power spike, and no 0 bpm from a strap without contact. */
function believable(channel: TracedChannel): [lowest: number, highest: number] {
  const { lowest, missing } = CHANNELS[channel];
  return [channel === 'heartRate' ? 1 : lowest, channel === 'powerW' ? MAX_REAL_POWER_W : missing - 1];
}

export function tracedReadingAt(samples: Samples, channel: TracedChannel, row: number): number | null {
  const [low, high] = believable(channel);
  const stored = samples[channel][row];
  return stored >= low && stored <= high ? stored / CHANNELS[channel].scale : null;
}

export function traceOf(samples: Samples, channel: TracedChannel): Trace | null {
  const { length, [channel]: column } = samples;
  const [low, high] = believable(channel);
  const rowsPerPoint = Math.ceil(length / MAX_POINTS);
  const points: Trace['points'] = [];
  for (let from = 0; from < length; from += rowsPerPoint) {
    const to = Math.min(length, from + rowsPerPoint);
    let total = 0;
    let count = to - from;
    for (let row = from; row < to; row++) {
      const stored = column[row];
      if (stored >= low && stored <= high) total += stored;
      else count--;
    }
    points.push([(from + to - 1) / 2, count > 0 ? total / count / CHANNELS[channel].scale : null]);
  }
  const means = points.flatMap(([, mean]) => mean ?? []);
  if (means.every((mean) => mean === 0)) return null;
  return { channel, points, rowsPerPoint, lowest: Math.min(...means), highest: Math.max(...means) };
}

/** Only the channels whose sensor was there. */
export function tracesOf(samples: Samples): Trace[] {
  return TRACED_CHANNELS.flatMap((channel) => traceOf(samples, channel) ?? []);
}

/** A round length of time that cuts a ride into at most that many parts. */
export function roundTimeStep(durationS: number, parts: number): number {
  return TIME_STEPS_S.find((stepS) => stepS * parts >= durationS) ?? Math.ceil(durationS / parts);
}
