import type { Sample } from '../samples';
import { catchUp, EMPTY_ALTIMETER, readAltitude, type Altimeter } from '../track/altimeter';
import { CRAWL_S, hasStopped, RESUME_ABOVE_MS, riddenSeconds } from '../track/autoPause';
import { climbBy } from '../track/climb';
import { GAP_S, isUsable } from '../track/fix';
import { decayedSpeed, EMPTY_TRACK, lockAt, takeFix, type TimedFix, type Track } from '../track/track';
import { countMoment, NO_TOTALS, type Moment, type OutdoorTotals } from './outdoorTotals';
import { pauseOf, RIDING, sensedAt, type Phase, type Ridden, type Sensed, type Span } from './second';

/** A real rider, followed by GPS. */
export interface Outdoors {
  kind: 'outdoor';
  track: Track;
  altimeter: Altimeter;
  totals: OutdoorTotals;
  /** The time of the last fix taken in. */
  fixS: number;
  /** The last known speed in each recent second, paused or not. */
  speeds: number[];
  /** The last seconds of a pause, which count if the rider proves to have been moving. */
  undecided: Moment[];
  autoPause: boolean;
  /** The rider has overruled the speed, by pausing while rolling or by resuming while slow. */
  isOverruled: boolean;
  sleptS: number;
}

export function startOutdoors(autoPause: boolean): Outdoors {
  return {
    kind: 'outdoor',
    track: EMPTY_TRACK,
    altimeter: EMPTY_ALTIMETER,
    totals: NO_TOTALS,
    // The receiver may begin with a position that it remembers from long ago.
    fixS: -1,
    speeds: [],
    undecided: [],
    autoPause,
    isOverruled: false,
    sleptS: 0,
  };
}

/** `track` has taken in this second's fixes. */
function observe(before: Outdoors, track: Track, timeS: number, sensed: Sensed): [Outdoors, Moment] {
  const lock = lockAt(track, timeS + 1);
  const altimeter = readAltitude(before.altimeter, sensed.pressureHpa, lock?.fix.altitudeM ?? null);
  // Silence keeps the last speed: it is a stop after a slow fix, and no stop after a fast one.
  const speeds = track.lock ? [...before.speeds.slice(1 - CRAWL_S), track.lock.speedMs] : [];
  const moment: Moment = {
    timeS,
    powerW: sensed.powerW,
    heartRate: sensed.heartRate,
    cadence: sensed.cadence,
    speedMs: lock ? decayedSpeed(lock, timeS + 1) : sensed.wheelSpeedMs,
    stepM: track.odometerM - before.track.odometerM,
    riseM: altimeter.riseM,
    isBarometric: altimeter.isBarometric,
    elevationM: track.lock && altimeter.elevationM,
    position: lock && lock.position,
    headingDeg: lock && lock.headingDeg,
    breakCount: track.breakCount,
  };
  return [{ ...before, track, altimeter, speeds }, moment];
}

function count(before: Outdoors, moments: readonly Moment[], phase: Phase): Ridden<Outdoors> {
  let { totals } = before;
  const samples = moments.map((moment) => {
    const counted = countMoment(totals, moment);
    totals = counted.totals;
    return counted.sample;
  });
  return { motion: { ...before, totals, undecided: [] }, phase, samples };
}

function whileRiding(motion: Outdoors, moment: Moment): Ridden<Outdoors> {
  const isOverruled = motion.isOverruled && (motion.speeds.at(-1) ?? 0) <= RESUME_ABOVE_MS;
  const pauses = motion.autoPause && !isOverruled && hasStopped(motion.speeds);
  return count({ ...motion, isOverruled }, [moment], pauses ? { status: 'paused', pause: 'auto' } : RIDING);
}

function whilePaused(motion: Outdoors, moment: Moment, phase: Phase): Ridden<Outdoors> {
  if (motion.isOverruled) {
    return { motion: { ...motion, isOverruled: !hasStopped(motion.speeds) }, phase, samples: [] };
  }
  const undecided = [...motion.undecided.slice(1 - CRAWL_S), moment];
  const riddenS = riddenSeconds(motion.speeds, undecided, motion.track.lock?.fastFixCount ?? 0);
  return riddenS > 0
    ? count(motion, undecided.slice(-riddenS), RIDING)
    : { motion: { ...motion, undecided }, phase, samples: [] };
}

function decide(motion: Outdoors, moment: Moment, phase: Phase): Ridden<Outdoors> {
  if (phase.status === 'riding') return whileRiding(motion, moment);
  const canResume = phase.status === 'paused' && phase.pause !== 'held';
  return canResume ? whilePaused(motion, moment, phase) : { motion, phase, samples: [] };
}

/** Whether the next usable fix is far enough on to show that the rider kept moving through the gap. */
function isRiddenGap(track: Track, fixes: readonly TimedFix[], from: number): boolean {
  let next = from;
  while (next < fixes.length && !isUsable(fixes[next])) next++;
  return next < fixes.length && takeFix(track, fixes, next).odometerM > track.odometerM;
}

/** `fixes` are in order, and may reach both before and beyond the span. */
export function rideOutdoors(
  before: Outdoors,
  startPhase: Phase,
  span: Span,
  fixes: readonly TimedFix[],
): Ridden<Outdoors> {
  const wasSuspended = span.isAsleep || span.toS - span.fromS > GAP_S;
  const samples: Sample[] = [];
  let motion = before;
  let phase = startPhase;
  let next = fixes.findLastIndex(({ timeS }) => timeS <= before.fixS) + 1;
  let gap: { next: number; isRidden: boolean } | undefined;
  let sleptS = 0;

  for (let timeS = span.fromS; timeS < span.toS; timeS++) {
    let { track } = motion;
    while (next < fixes.length && fixes[next].timeS <= timeS + 1) track = takeFix(track, fixes, next++);
    if (wasSuspended && track.lock === motion.track.lock) {
      // With neither the app nor a fix to witness it, only the next position tells if this was ridden.
      if (gap?.next !== next) gap = { next, isRidden: isRiddenGap(track, fixes, next) };
      const isLost = !lockAt(track, timeS + 1);
      if (phase.status === 'riding' ? span.isAsleep && !gap.isRidden : isLost) {
        if (track !== motion.track) motion = { ...motion, track };
        continue;
      }
      if (isLost && gap.isRidden) sleptS++;
    }
    const ridden = decide(...observe(motion, track, timeS, sensedAt(span, timeS)), phase);
    ({ motion, phase } = ridden);
    samples.push(...ridden.samples);
  }
  const fixS = Math.max(motion.fixS, fixes[next - 1]?.timeS ?? -Infinity);
  return { motion: { ...motion, fixS, sleptS: sleptS || motion.sleptS }, phase, samples };
}

/** The rider, not the speed, has changed the phase. */
export function changePhaseOutdoors(motion: Outdoors, from: Phase, to: Phase, clockS: number): Outdoors {
  if (to.status !== 'riding') {
    if (from.status !== 'riding') return motion;
    const altimeter = catchUp(motion.altimeter);
    const totals = { ...motion.totals, climb: climbBy(motion.totals.climb, altimeter) };
    return { ...motion, altimeter, totals, isOverruled: !hasStopped(motion.speeds) };
  }
  if (pauseOf(from) === 'auto') return { ...motion, undecided: [], isOverruled: motion.autoPause };
  const resumed = { ...motion, undecided: [], speeds: [], isOverruled: false };
  // Wherever the rider went unseen during their own pause, it earns neither distance nor climbing.
  return lockAt(motion.track, clockS)
    ? { ...resumed, altimeter: catchUp(motion.altimeter) }
    : { ...resumed, altimeter: EMPTY_ALTIMETER, track: { ...motion.track, lock: null } };
}
