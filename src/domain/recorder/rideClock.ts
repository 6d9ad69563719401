import { clamp } from '../../utils/numbers';
import type { Fix } from '../track/fix';
import type { TimedFix } from '../track/track';

/** How long a second waits for fixes that may still be on their way. */
export const LATE_FIX_S = 180;
const CLOCK_JITTER_MS = 250;
const SHORTEST_SLEEP_MS = 2000;
/** Keeps a ride that is reopened after a month, or a clock set on by a year, to a sane length. */
const LONGEST_STEP_MS = 24 * 3600 * 1000;
const FIX_AHEAD_MS = 2000;
const STALE_DELIVERIES_TO_ADOPT = 3;

/** Both of the device's clocks, read together. */
export interface Instant {
  wallMs: number;
  monotonicMs: number;
}

/**
 * Time since Start. It follows the wall clock, which runs through sleep, and uses the monotonic one to
 * notice when the wall clock is set back or the app was not awake.
 */
export interface RideClock {
  last: Instant;
  /** The wall time of Start, as the wall clock is set now. */
  originMs: number;
  /** How far the receiver's clock is ahead of the wall clock. */
  fixSkewMs: number;
  /** When the app last started or woke, on the ride's clock. */
  wokeMs: number;
  /** The newest timestamp of each recent delivery that seemed to come from the past. */
  staleFixAts: number[];
}

export function startClock(now: Instant): RideClock {
  return { last: now, originMs: now.wallMs, fixSkewMs: 0, wokeMs: 0, staleFixAts: [] };
}

export const elapsedMs = ({ last, originMs }: RideClock): number => last.wallMs - originMs;

/** A clock set forward cannot be told from sleep, so both give `sleptMs`. */
export function advanceClock(before: RideClock, now: Instant): { clock: RideClock; sleptMs: number } {
  const wallMs = now.wallMs - before.last.wallMs;
  const awakeMs = Math.max(0, Math.round(now.monotonicMs - before.last.monotonicMs));
  const stepMs = clamp(wallMs < awakeMs - CLOCK_JITTER_MS ? awakeMs : wallMs, 0, LONGEST_STEP_MS);
  const clock = { ...before, last: now, originMs: before.originMs + wallMs - stepMs };
  return stepMs - awakeMs < SHORTEST_SLEEP_MS
    ? { clock, sleptMs: 0 }
    : { clock: { ...clock, wokeMs: elapsedMs(clock) }, sleptMs: stepMs - awakeMs };
}

/** Some receivers stamp fixes by satellite time, whatever the device's clock is set to. */
function alignedTo(clock: RideClock, newestAt: number): RideClock {
  const aheadMs = newestAt - clock.last.wallMs;
  const oldestMs = Math.min(LATE_FIX_S * 1000, elapsedMs(clock) - clock.wokeMs + SHORTEST_SLEEP_MS);
  const fits = (skewMs: number): boolean => aheadMs - skewMs <= FIX_AHEAD_MS && skewMs - aheadMs <= oldestMs;
  const fixSkewMs = [clock.fixSkewMs, 0].find(fits);
  if (fixSkewMs !== undefined) return { ...clock, fixSkewMs, staleFixAts: [] };
  const staleFixAts = [...clock.staleFixAts.filter((at) => at < newestAt), newestAt];
  return aheadMs > clock.fixSkewMs || staleFixAts.length >= STALE_DELIVERIES_TO_ADOPT
    ? { ...clock, fixSkewMs: aheadMs, staleFixAts: [] }
    : { ...clock, staleFixAts };
}

/** Puts a delivery on the ride's clock, in order, without the fixes that are no newer than `afterS`. */
export function timeFixes(
  before: RideClock,
  delivered: readonly Fix[],
  afterS: number,
): { clock: RideClock; fixes: TimedFix[] } {
  const sorted = delivered.filter(({ at }) => Number.isFinite(at)).sort((a, b) => a.at - b.at);
  const clock = sorted.length > 0 ? alignedTo(before, sorted[sorted.length - 1].at) : before;
  const fixes = sorted
    .map(({ at, ...fix }) => ({ ...fix, timeS: (at - clock.fixSkewMs - clock.originMs) / 1000 }))
    .filter(({ timeS }, index, all) => timeS > afterS && timeS !== all[index - 1]?.timeS);
  return { clock, fixes };
}
