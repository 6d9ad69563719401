import { clamp } from '../../../utils/numbers';

/**
 * In ERG, a falling cadence raises the resistance, which lowers the cadence further. The guard lets go
 * before the pedals stop, and brings the load back gently.
 */
export type StallGuard =
  /** It is armed by real pedalling, so a trainer that always reports 0 rpm never trips it. */
  | { phase: 'holding'; isArmed: boolean; slowSinceS: number | null; rampFromS: number }
  | { phase: 'released'; spinningSinceS: number | null };

const STALL_RPM = 50;
const SPIN_UP_MARGIN_RPM = 10;
const DWELL_S = 3;
const RAMP_BACK_S = 10;
// Some trainers take a target of 0 as leaving ERG.
const RELEASED_W = 30;

/** The load builds up from `rampFromS`; by default it is there at once. */
export function holding(rampFromS = -Infinity, isArmed = false): StallGuard {
  return { phase: 'holding', isArmed, slowSinceS: null, rampFromS };
}

/** After a pause the rider starts from rest, so the load builds up again. */
export const afterPause = (guard: StallGuard, timerS: number): StallGuard =>
  holding(timerS, guard.phase === 'released' || guard.isArmed);

/** The share of the target that the trainer is given. */
export const loadShare = (guard: StallGuard, timerS: number): number =>
  guard.phase === 'released' ? 0 : clamp((timerS - guard.rampFromS) / RAMP_BACK_S, 0, 1);

/** A step that asks for slow pedalling lowers the bar with it. */
const stallRpm = (wantedRpm = Infinity): number => Math.min(STALL_RPM, wantedRpm - SPIN_UP_MARGIN_RPM);

export const spinUpRpm = (wantedRpm?: number): number => stallRpm(wantedRpm) + SPIN_UP_MARGIN_RPM;

export function watchCadence(
  guard: StallGuard,
  timerS: number,
  rpm: number | null,
  wantedRpm?: number,
): StallGuard {
  if (guard.phase === 'released') {
    if (rpm !== null && rpm < spinUpRpm(wantedRpm)) return { ...guard, spinningSinceS: null };
    const spinningSinceS = guard.spinningSinceS ?? timerS;
    return timerS - spinningSinceS >= DWELL_S ? holding(timerS, true) : { ...guard, spinningSinceS };
  }
  if (rpm === null) return { ...guard, slowSinceS: null };
  if (rpm >= stallRpm(wantedRpm)) return { ...guard, isArmed: true, slowSinceS: null };
  if (!guard.isArmed) return guard;
  const slowSinceS = guard.slowSinceS ?? timerS;
  return timerS - slowSinceS >= DWELL_S
    ? { phase: 'released', spinningSinceS: null }
    : { ...guard, slowSinceS };
}

export function guardedWatts(guard: StallGuard, timerS: number, targetW: number): number {
  const floorW = Math.min(RELEASED_W, targetW);
  return Math.round(floorW + (targetW - floorW) * loadShare(guard, timerS));
}
