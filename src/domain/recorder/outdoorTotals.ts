import { metresBetween, type Position } from '../geo';
import type { Sample } from '../samples';
import { climbBy, NO_CLIMB, type Climb } from '../track/climb';
import type { Readings } from './rideView';

/** Moving further than this during a pause breaks the track's line. */
const PAUSE_DRIFT_M = 25;
const GPS_ALTITUDE_GRACE_S = 15;

/** One second outdoors, before it is known whether the timer counts it. */
export interface Moment extends Readings {
  timeS: number;
  speedMs: number | null;
  stepM: number;
  riseM: number;
  isBarometric: boolean;
  elevationM: number | null;
  position: Position | null;
  headingDeg: number | null;
  /** How many times the track has broken so far. */
  breakCount: number;
}

/** What the counted seconds add up to. */
export interface OutdoorTotals {
  distanceM: number;
  climb: Climb;
  /** Seconds whose altitude came from GPS alone. */
  gpsAltitudeS: number;
  elevationM: number | null;
  nextS: number;
  hasPausedSincePlaced: boolean;
  /** The last counted second that had a position. */
  placed: { position: Position; headingDeg: number | null; breakCount: number } | null;
}

export const NO_TOTALS: OutdoorTotals = {
  distanceM: 0,
  climb: NO_CLIMB,
  gpsAltitudeS: 0,
  elevationM: null,
  nextS: 0,
  hasPausedSincePlaced: false,
  placed: null,
};

export const isGainApproximate = ({ gpsAltitudeS }: OutdoorTotals): boolean =>
  gpsAltitudeS > GPS_ALTITUDE_GRACE_S;

export function countMoment(
  before: OutdoorTotals,
  moment: Moment,
): { totals: OutdoorTotals; sample: Sample } {
  const { timeS, powerW, heartRate, cadence, speedMs, elevationM, position, headingDeg, breakCount } = moment;
  const { placed } = before;
  const hasPaused = before.hasPausedSincePlaced || timeS !== before.nextS;
  const trackBreak =
    position !== null &&
    placed !== null &&
    (breakCount !== placed.breakCount ||
      (hasPaused && metresBetween(placed.position, position) > moment.stepM + PAUSE_DRIFT_M));
  const distanceM = before.distanceM + moment.stepM;
  return {
    sample: { timeS, powerW, heartRate, cadence, speedMs, distanceM, elevationM, ...position, trackBreak },
    totals: {
      distanceM,
      elevationM,
      climb: climbBy(before.climb, moment),
      gpsAltitudeS: before.gpsAltitudeS + (position && !moment.isBarometric ? 1 : 0),
      nextS: timeS + 1,
      hasPausedSincePlaced: hasPaused && !position,
      placed: position ? { position, headingDeg, breakCount } : placed,
    },
  };
}
