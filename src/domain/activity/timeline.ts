import { Refusal } from '../../utils/refusal';
import { CHANNEL_NAMES, type Channel } from '../samples';
import { blankReading, type Activity, type Reading } from './activity';

export const MAX_RIDE_DAYS = 10;

const DAY_S = 86_400;
// A device that has not found the time counts from 1970 or 1989.
const EARLIEST_S = Date.UTC(1995, 0) / 1000;
const STRAY_S = 100 * DAY_S;
/** How long a reading holds: as a live one does, or longer where the device records only now and then. */
const BRIDGE_S = { everySecond: 3, sparse: 30, longest: 3600 };
const SENSORS = ['powerW', 'heartRate', 'cadence', 'speedMs', 'elevationM'] as const;

function inOrder(readings: readonly Reading[]): Reading[] {
  if (readings.length === 0) throw new Refusal('rideFiles.noReadings');
  const timed = readings.filter(({ timeS }) => timeS >= EARLIEST_S);
  if (timed.length * 2 < readings.length) throw new Refusal('rideFiles.noTimes');
  if (timed.some(({ timeS }, index) => index > 0 && timeS < timed[index - 1].timeS)) {
    timed.sort((one, other) => one.timeS - other.timeS);
  }
  const middleS = timed[timed.length >> 1].timeS;
  const near = timed.filter(({ timeS }) => timeS > middleS - STRAY_S && timeS < middleS + STRAY_S);
  if (
    near.length < timed.length * 0.9 ||
    near[near.length - 1].timeS - near[0].timeS > MAX_RIDE_DAYS * DAY_S
  ) {
    throw new Refusal('rideFiles.tooLong', { days: MAX_RIDE_DAYS });
  }
  return near;
}

/** Readings in order, at most one a second, without those taken while the timer stood still. */
export function timedReadings({ readings, pauses = [] }: Activity): Reading[] {
  const kept: Reading[] = [];
  let last: Reading | undefined;
  let nextPause = 0;
  for (const reading of inOrder(readings)) {
    for (; nextPause < pauses.length && pauses[nextPause][1] <= reading.timeS; nextPause++)
      reading.resumes = true;
    if (nextPause < pauses.length && pauses[nextPause][0] < reading.timeS) continue;
    // Some devices split one second over several records.
    if (last?.timeS !== reading.timeS) kept.push((last = reading));
    else for (const channel of CHANNEL_NAMES) last[channel] = reading[channel] ?? last[channel];
  }
  if (kept.length < 2) throw new Refusal('rideFiles.noReadings');
  return kept;
}

/** The longest gap that this recording's own rhythm explains. */
export function bridgeableS(readings: readonly Reading[]): number {
  const longerGaps: number[] = [];
  for (let index = 1; index < readings.length; index++) {
    const gapS = readings[index].timeS - readings[index - 1].timeS;
    if (gapS > 1 && !readings[index].resumes) longerGaps.push(gapS);
  }
  if (longerGaps.length < readings.length / 10) return BRIDGE_S.everySecond;
  const usualS = longerGaps.sort((one, other) => one - other)[(longerGaps.length - 1) >> 1];
  return Math.min(BRIDGE_S.longest, Math.max(BRIDGE_S.sparse, 3 * usualS));
}

function interpolate(channel: Channel, before: Reading, between: Reading, after: Reading): void {
  const from = before[channel];
  const to = after[channel];
  if (from === undefined || to === undefined) return;
  between[channel] = from + ((to - from) * (between.timeS - before.timeS)) / (after.timeS - before.timeS);
}

/** Fills in a sensor that is logged less often than the rest. A dropout in a regular one stays missing. */
function spreadSlowSensor(readings: readonly Reading[], channel: Channel): void {
  const present: number[] = [];
  for (let index = 0; index < readings.length; index++)
    if (readings[index][channel] !== undefined) present.push(index);
  if (present.length > readings.length * 0.6) return;
  if (present.filter((index, own) => present[own + 1] === index + 1).length * 2 > present.length) return;
  for (let own = 1; own < present.length; own++) {
    const before = readings[present[own - 1]];
    const after = readings[present[own]];
    if (after.timeS - before.timeS > BRIDGE_S.sparse) continue;
    for (let index = present[own - 1] + 1; index < present[own]; index++)
      interpolate(channel, before, readings[index], after);
  }
}

/** One reading for each second that the timer ran. Across a gap longer than `bridgeS`, only distance is known. */
export function everySecond(readings: readonly Reading[], bridgeS: number): Reading[] {
  for (const channel of SENSORS) spreadSlowSensor(readings, channel);
  const seconds = [readings[0]];
  for (let index = 1; index < readings.length; index++) {
    const before = readings[index - 1];
    const after = readings[index];
    for (let timeS = before.timeS + 1; timeS < after.timeS && !after.resumes; timeS++) {
      const between = blankReading(timeS);
      if (after.timeS - before.timeS > bridgeS) interpolate('distanceM', before, between, after);
      else for (const channel of CHANNEL_NAMES) interpolate(channel, before, between, after);
      if (after.trackBreak) between.lat = between.lon = undefined;
      seconds.push(between);
    }
    seconds.push(after);
  }
  return seconds;
}
