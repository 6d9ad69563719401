import { metresBetween, type Position } from '../geo';
import { RESUME_ABOVE_MS, STOP_BELOW_MS } from './autoPause';
import { GAP_S, isUsable, type Fix } from './fix';
import {
  correctPosition,
  correctVelocity,
  errorOf,
  firstEstimate,
  headingOf,
  predict,
  speedOf,
  velocityOf,
  type Estimate,
  type Velocity,
} from './kalman';

const HOLD_BELOW_MS = 0.5;
/** A longer stride would cut a hairpin short. */
const CORNERING_STRIDE_M = 8;
const FASTEST_MS = 40;
/** In m/s². A reported speed that rises faster is a glitch. */
const WILD_ACCELERATION = 20;
/** How long fixes must insist on a place that no bike could have reached. */
const RELOCATE_AFTER_S = 15;
/** Fixes come once a second and a little late, so speed is held this long before it falls. */
const FULL_SPEED_S = 2.5;

/** A fix on the ride's own clock. */
export interface TimedFix extends Omit<Fix, 'at'> {
  timeS: number;
}

/** What is known as of the last fix that was believed. */
export interface Lock {
  fix: TimedFix;
  estimate: Estimate;
  /** The receiver's own speed where it has one, because that shows a stop seconds sooner. */
  speedMs: number;
  headingDeg: number | null;
  /** The estimate, held still while the rider stands. */
  position: Position;
  /** Distance is measured in straight strides longer than the noise, which would add to every short step. */
  stride: { from: Position; reachM: number };
  /** Fixes in a row that were fast enough to end a pause. */
  fastFixCount: number;
}

/** The filtered path of the device, whether or not the ride is paused. */
export interface Track {
  lock: Lock | null;
  /** The time of the last usable fix, believed or not. */
  heardS: number;
  /** The receiver has fallen silent since `lock`. */
  hasGap: boolean;
  odometerM: number;
  breakCount: number;
}

export const EMPTY_TRACK: Track = { lock: null, heardS: 0, hasGap: false, odometerM: 0, breakCount: 0 };

/** Android reports 0 when it has no speed, so a second 0 that has moved is not a stop. */
function reportedSpeed(fix: TimedFix, lock: Lock): number | null {
  if (fix.speedMs === null) return null;
  const stepS = fix.timeS - lock.fix.timeS;
  const isFalseStop =
    fix.speedMs === 0 && lock.fix.speedMs === 0 && metresBetween(lock.fix, fix) > RESUME_ABOVE_MS * stepS;
  const isWild = fix.speedMs > lock.speedMs + WILD_ACCELERATION * Math.max(1, stepS);
  return isFalseStop || isWild ? null : fix.speedMs;
}

function reportedVelocity(speedMs: number | null, headingDeg: number | null): Velocity | null {
  return speedMs === null || (speedMs > 0 && headingDeg === null)
    ? null
    : velocityOf(speedMs, headingDeg ?? 0);
}

function lockOn(fix: TimedFix, estimate: Estimate, speedMs: number, before: Lock | null): Lock {
  const position = { lat: estimate.lat, lon: estimate.lon };
  return {
    fix,
    estimate,
    speedMs,
    headingDeg: speedOf(estimate) >= STOP_BELOW_MS ? headingOf(estimate) : (before?.headingDeg ?? null),
    position,
    stride: { from: position, reachM: 0 },
    fastFixCount: speedMs > RESUME_ABOVE_MS ? (before?.fastFixCount ?? 0) + 1 : 0,
  };
}

/** Null where the fix is wild. */
function filtered(lock: Lock, fix: TimedFix): Lock | null {
  const speedMs = reportedSpeed(fix, lock);
  const velocity = reportedVelocity(speedMs, fix.headingDeg);
  const predicted = predict(lock.estimate, fix.timeS - lock.fix.timeS);
  const estimate = correctPosition(velocity ? correctVelocity(predicted, velocity) : predicted, fix);
  return estimate && lockOn(fix, estimate, speedMs ?? speedOf(estimate), lock);
}

function follow(track: Track, before: Lock, fix: TimedFix): Track {
  const lock = filtered(before, fix);
  if (!lock) return track;
  const { from } = before.stride;
  const reachM = Math.max(before.stride.reachM, metresBetween(from, lock.position));
  const strideM = lock.fastFixCount > 0 ? Math.min(errorOf(fix), CORNERING_STRIDE_M) : errorOf(fix);
  const isStanding =
    speedOf(lock.estimate) < HOLD_BELOW_MS || (lock.speedMs < STOP_BELOW_MS && reachM < strideM);
  if (isStanding) return { ...track, lock: { ...lock, position: before.position, stride: before.stride } };
  return {
    ...track,
    lock: reachM < strideM ? { ...lock, stride: { from, reachM } } : lock,
    odometerM: track.odometerM + reachM - before.stride.reachM,
  };
}

function restart(track: Track, fix: TimedFix, followers: readonly TimedFix[]): Track {
  const before = track.lock;
  const jumpM = before ? metresBetween(before.position, fix) : 0;
  const sinceS = before ? fix.timeS - before.fix.timeS : Infinity;
  const isReachable = jumpM / sinceS <= FASTEST_MS;
  // A first 0 may be a receiver that has no speed yet.
  const estimate = firstEstimate(fix, reportedVelocity(fix.speedMs || null, fix.headingDeg));
  const lock = lockOn(fix, estimate, fix.speedMs ?? (isReachable ? jumpM / sinceS : 0), before);

  const isConfirmed = followers.some((follower) => filtered(lock, follower) !== null);
  if (!isConfirmed && followers.length > 1) return track;
  if (!isReachable && !(isConfirmed && sinceS >= RELOCATE_AFTER_S)) return track;

  const isBridged = before !== null && isReachable && !track.hasGap;
  return {
    ...track,
    lock,
    hasGap: false,
    odometerM: track.odometerM + (isReachable && jumpM / sinceS >= STOP_BELOW_MS ? jumpM : 0),
    breakCount: track.breakCount + (isBridged ? 0 : 1),
  };
}

const needsRestart = (lastS: number | undefined, fix: TimedFix): boolean =>
  lastS === undefined || fix.timeS - lastS > GAP_S;

function followersOf(fixes: readonly TimedFix[], index: number): TimedFix[] {
  let end = index + 1;
  while (end < fixes.length && !needsRestart(fixes[index].timeS, fixes[end])) end++;
  return fixes.slice(index + 1, end).filter(isUsable);
}

/** Takes in `fixes[index]`. The first fix after a gap is checked against those that follow it. */
export function takeFix(track: Track, fixes: readonly TimedFix[], index: number): Track {
  const fix = fixes[index];
  if (!isUsable(fix)) return track;
  const heard = { ...track, heardS: fix.timeS, hasGap: track.hasGap || needsRestart(track.heardS, fix) };
  return track.lock && !needsRestart(track.lock.fix.timeS, fix)
    ? follow(heard, track.lock, fix)
    : restart(heard, fix, followersOf(fixes, index));
}

/** The time before which no fix still to come can change what the track makes of `fixes`. */
export function certainBeforeS(track: Track, fixes: readonly TimedFix[]): number {
  const newestS = fixes.at(-1)?.timeS ?? -Infinity;
  let reached = track;
  for (let index = 0; index < fixes.length; index++) {
    const fix = fixes[index];
    const awaitsFollowers = isUsable(fix) && needsRestart(reached.lock?.fix.timeS, fix);
    if (awaitsFollowers && newestS - fix.timeS < GAP_S) return fix.timeS;
    reached = takeFix(reached, fixes, index);
  }
  return newestS;
}

/** The lock, unless the GPS has been lost by that whole second. */
export function lockAt({ lock }: Track, clockS: number): Lock | null {
  return lock && clockS - Math.floor(lock.fix.timeS) < GAP_S ? lock : null;
}

/** Falls to 0 over the seconds in which fixes fail to come. */
export function decayedSpeed({ fix, speedMs }: Lock, clockS: number): number {
  return speedMs * Math.min(1, (GAP_S - (clockS - fix.timeS)) / (GAP_S - FULL_SPEED_S));
}
