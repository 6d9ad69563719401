import { curveValueAt } from './metrics/curve';
import type { Ride } from './records/ride';

const CELEBRATED_DURATIONS_S = [5, 60, 180, 300, 720, 1200, 3600];

export interface NewBest {
  durationS: number;
  watts: number;
  previousW: number;
}

/** Where a ride beats the earlier curve by a watt or more. A first effort has beaten nothing. */
export function newBestsOf(
  ride: Pick<Ride, 'curve' | 'isEbike'>,
  earlierCurve: readonly number[],
): NewBest[] {
  if (ride.isEbike) return [];
  return CELEBRATED_DURATIONS_S.flatMap((durationS) => {
    const watts = curveValueAt(ride.curve, durationS);
    const previousW = curveValueAt(earlierCurve, durationS);
    return watts && previousW && watts - previousW >= 1 ? [{ durationS, watts, previousW }] : [];
  });
}
