import { lastIndexAtMost, sum } from '../utils/numbers';
import { measureRide, type ScoringBasis } from './metrics/rideMetrics';
import type { Lap, Ride, RideMetrics } from './records/ride';
import { readingAt, sliceSamples, type Samples } from './samples';

type LappedRide = Pick<Ride, 'laps' | 'elapsedS'>;

export interface RiddenLap extends Lap {
  /** The stretch from the last press of Lap to End. It is derived, never stored. */
  isToFinish: boolean;
}

export interface MeasuredLap extends RiddenLap {
  samples: Samples;
  /** A stage is timed on the clock, stops included, as races time it. Any other lap leaves pauses out. */
  timeS: number;
  distanceM: number | null;
  metrics: RideMetrics;
}

/** Laps that cover the whole ride. Where Lap was never pressed, that is one. */
export function lapsToFinish({ laps, elapsedS }: LappedRide): RiddenLap[] {
  const closed = laps.map((lap) => ({ ...lap, isToFinish: false }));
  const last = laps.at(-1);
  if (last && last.endS >= elapsedS) return closed;
  const index = last ? last.index + 1 : 0;
  return [...closed, { index, startS: last?.endS ?? 0, endS: elapsedS, label: 'none', isToFinish: true }];
}

const firstRowFrom = (samples: Samples, timeS: number): number =>
  lastIndexAtMost(samples.timeS, Math.ceil(timeS) - 1) + 1;

function lastOdometerM(samples: Samples): number | null {
  for (let row = samples.length - 1; row >= 0; row--) {
    const odometerM = readingAt(samples, 'distanceM', row);
    if (odometerM !== null) return odometerM;
  }
  return null;
}

export function measureLaps(ride: LappedRide & ScoringBasis, rideSamples: Samples): MeasuredLap[] {
  let odometerM = 0;
  return lapsToFinish(ride).map((lap) => {
    const samples = sliceSamples(
      rideSamples,
      firstRowFrom(rideSamples, lap.startS),
      lap.endS >= ride.elapsedS ? rideSamples.length : firstRowFrom(rideSamples, lap.endS),
    );
    const reachedM = lastOdometerM(samples);
    const distanceM = reachedM === null ? null : Math.max(0, reachedM - odometerM);
    odometerM = reachedM ?? odometerM;
    const timeS = lap.label === 'stage' ? lap.endS - lap.startS : samples.length;
    return { ...lap, samples, timeS, distanceM, metrics: measureRide(samples, ride) };
  });
}

export function stageTotalS(laps: readonly Lap[]): number {
  return sum(laps.filter(({ label }) => label === 'stage').map(({ startS, endS }) => endS - startS));
}

/** Counts from 1 among the laps with that label, so the fourth enduro lap is "Stage 2". */
export function lapNumber(earlier: readonly Lap[], label: Lap['label']): number {
  return (label === 'none' ? earlier : earlier.filter((lap) => lap.label === label)).length + 1;
}

/** The laps to store after a correction. A label on the stretch to the finish makes it a lap of its own. */
export function relabelLap(ride: LappedRide, position: number, label: Lap['label']): Lap[] {
  return lapsToFinish(ride).flatMap(({ isToFinish, ...lap }, own) => {
    const corrected = own === position ? { ...lap, label } : lap;
    return isToFinish && corrected.label === 'none' ? [] : [corrected];
  });
}
