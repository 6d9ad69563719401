import type { Bests } from '../metrics/bests';
import { CURVE_DURATIONS_S } from '../metrics/curve';
import { CP_LONG_S, CP_SHORT_S, PEAK_DURATIONS_S } from '../metrics/riderProfile';
import type { Ride } from '../records/ride';

const SHOWN_DURATIONS_S = [...PEAK_DURATIONS_S, CP_SHORT_S, CP_LONG_S].sort((a, b) => a - b);

export interface RidePeak {
  durationS: number;
  watts: number;
  /** `current` tops the last 90 days. `former` topped the 90 days that ended on the ride's own day. */
  best: 'current' | 'former' | null;
}

export function peaksOf({ id, curve }: Pick<Ride, 'id' | 'curve'>, now: Bests, then: Bests): RidePeak[] {
  return SHOWN_DURATIONS_S.flatMap((durationS) => {
    const index = CURVE_DURATIONS_S.indexOf(durationS);
    const best = now.rideIds[index] === id ? 'current' : then.rideIds[index] === id ? 'former' : null;
    return index < curve.length ? { durationS, watts: curve[index], best } : [];
  });
}
