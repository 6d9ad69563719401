import type { Altimeter } from './altimeter';

const HYSTERESIS_M = { barometer: 3, gps: 10 };

/** Height gained so far. A rise counts, in full, once it is taller than the sensor's noise. */
export interface Climb {
  gainM: number;
  isClimbing: boolean;
  /** Height now, against the top reached while climbing or else the last valley. */
  offsetM: number;
}

export const NO_CLIMB: Climb = { gainM: 0, isClimbing: false, offsetM: 0 };

export function climbBy(
  { gainM, isClimbing, offsetM: beforeM }: Climb,
  { riseM, isBarometric }: Pick<Altimeter, 'riseM' | 'isBarometric'>,
): Climb {
  const hysteresisM = HYSTERESIS_M[isBarometric ? 'barometer' : 'gps'];
  const offsetM = beforeM + riseM;
  if (offsetM >= (isClimbing ? 0 : hysteresisM))
    return { gainM: gainM + offsetM, isClimbing: true, offsetM: 0 };
  if (offsetM <= (isClimbing ? -hysteresisM : 0)) return { gainM, isClimbing: false, offsetM: 0 };
  return { gainM, isClimbing, offsetM };
}
