import type { WorkoutPlan, WorkoutStep } from '../../records/workout';
import { targetWattsAt } from '../targets';
import { afterPause, holding, loadShare, watchCadence, type StallGuard } from './stallGuard';
import {
  changeIntensity,
  extendStep,
  skipTo,
  stepIndexAt,
  timelineOf,
  type Adjustments,
  type Timeline,
} from './timeline';

/** A workout in progress. Its place comes from the ride's timer, never from a count of ticks. */
export interface Player {
  plan: WorkoutPlan;
  adjustments: Adjustments;
  timeline: Timeline;
  timerS: number;
  guard: StallGuard;
  /** In a ramp test: since when the rider has been well short of the step. */
  fadingSinceS: number | null;
  /** The last reading of each of the last few seconds. */
  recentPower: { timerS: number; watts: number }[];
  /** When power was last seen. */
  poweredAtS: number;
  /** Cues have sounded up to here, so a timer that is corrected backwards repeats none. */
  cuedToS: number;
}

export interface Tick {
  timerS: number;
  isRiding: boolean;
  powerW: number | null;
  cadence: number | null;
}

export type PlayerCommand =
  | { type: 'intensity'; byPct: number }
  | { type: 'skip' }
  | { type: 'extend' }
  | { type: 'erg'; isOn: boolean };

export type PlayerCue = 'countdown' | 'step';

const COUNTDOWN_S = 3;
// Power swings with each pedal stroke, so one reading says little about holding a target.
const SMOOTHING_S = 3;
const FADED_SHARE = 0.85;
// Longer than the load takes to come back after a pause.
const FADED_FOR_S = 15;
const LONGEST_DROPOUT_S = 30;

export function startPlayer(plan: WorkoutPlan, adjustments: Adjustments, timerS: number): Player {
  const timeline = timelineOf(plan, adjustments);
  return {
    plan,
    adjustments,
    timeline,
    timerS,
    guard: holding(),
    fadingSinceS: null,
    recentPower: [],
    poweredAtS: -Infinity,
    cuedToS: timerS,
  };
}

function adjusted(player: Player, adjustments: Adjustments): Player {
  return { ...player, adjustments, timeline: timelineOf(player.plan, adjustments) };
}

function currentStep({ timeline, timerS }: Player): WorkoutStep | undefined {
  return timeline.steps[stepIndexAt(timeline, timerS)];
}

export function isOnRamp(player: Player): boolean {
  return player.plan.purpose === 'ramp_test' && currentStep(player)?.type === 'work';
}

const afterRamp = ({ steps }: Timeline): number => steps.findLastIndex(({ type }) => type === 'work') + 1;

function skipped(player: Player): Player {
  const { adjustments, timeline, timerS } = player;
  const nextIndex = isOnRamp(player) ? afterRamp(timeline) : stepIndexAt(timeline, timerS) + 1;
  return adjusted(player, skipTo(adjustments, timeline, timerS, nextIndex));
}

/** A rider who is still going at the top of the ramp gets another step. */
function rampGrownTo(player: Player, { timerS, powerW }: Tick): Player {
  let grown = player;
  const isGoing = Boolean(powerW) || timerS - player.poweredAtS <= LONGEST_DROPOUT_S;
  while (isGoing && timerS >= grown.timeline.startsS[afterRamp(grown.timeline)]) {
    grown = adjusted(grown, { ...grown.adjustments, addedRampSteps: grown.adjustments.addedRampSteps + 1 });
  }
  return grown;
}

/** Moves to the cool-down when the pedals stall or the power fades. A silent trainer is neither. */
function rampJudged(player: Player, hasJustStalled: boolean, { powerW }: Tick): Player {
  const { timeline, timerS } = player;
  const index = stepIndexAt(timeline, timerS);
  const hasWholeMinute = timeline.steps[index - 1]?.type === 'work';
  const isFading = powerW !== null && powerW < FADED_SHARE * (timeline.steps[index].targetLowW ?? 0);
  const fadingSinceS = isFading ? (player.fadingSinceS ?? timerS) : null;
  const isSpent = hasJustStalled || timerS - (fadingSinceS ?? timerS) >= FADED_FOR_S;
  return hasWholeMinute && isSpent ? skipped(player) : { ...player, fadingSinceS };
}

/** Files often draw one slope as many steps. Their joins are nothing to announce. */
function isSeamless({ steps }: Timeline, nextIndex: number): boolean {
  const before = steps[nextIndex - 1];
  const after = steps.at(nextIndex);
  if (after?.type !== before.type) return false;
  const startW = targetWattsAt(after, 0);
  return startW !== null && startW === targetWattsAt(before, before.durationS);
}

function cueBetween(before: Player, { timeline, timerS }: Player): PlayerCue | null {
  if (timerS <= before.cuedToS) return null;
  const index = stepIndexAt(timeline, timerS);
  if (index > stepIndexAt(before.timeline, before.cuedToS))
    return isSeamless(timeline, index) ? null : 'step';
  if (index === timeline.steps.length || isSeamless(timeline, index + 1)) return null;
  return timeline.startsS[index + 1] - timerS <= COUNTDOWN_S ? 'countdown' : null;
}

export function advance(player: Player, tick: Tick): { player: Player; cue: PlayerCue | null } {
  const { timerS, powerW } = tick;
  const earlier = player.recentPower.filter(
    (past) => past.timerS < timerS && past.timerS > timerS - SMOOTHING_S,
  );
  const recentPower = powerW === null ? [] : [...earlier, { timerS, watts: powerW }];
  if (!tick.isRiding) {
    return {
      player: {
        ...player,
        timerS,
        recentPower: recentPower.slice(-1),
        guard: afterPause(player.guard, timerS),
        fadingSinceS: null,
      },
      cue: null,
    };
  }
  let next = { ...(isOnRamp(player) ? rampGrownTo(player, tick) : player), timerS, recentPower };
  next.guard = watchCadence(player.guard, timerS, tick.cadence, currentStep(next)?.cadenceRpm);
  if (powerW) next.poweredAtS = timerS;
  next.cuedToS = Math.max(player.cuedToS, timerS);
  if (isOnRamp(next)) {
    next = rampJudged(next, loadShare(player.guard, timerS) === 1 && next.guard.phase === 'released', tick);
  }
  return { player: next, cue: cueBetween(player, next) };
}

/** A ramp test measures only if it is ridden as written: it takes no intensity, and Skip ends its ramp. */
export function command(player: Player, order: PlayerCommand): Player {
  const { adjustments, timeline, timerS, plan } = player;
  switch (order.type) {
    case 'skip':
      return skipped(player);
    case 'extend':
      return isOnRamp(player) ? player : adjusted(player, extendStep(adjustments, timeline, timerS));
    case 'intensity':
      if (plan.purpose === 'ramp_test') return player;
      return { ...player, adjustments: changeIntensity(adjustments, order.byPct, timerS) };
    case 'erg':
      return { ...player, adjustments: { ...adjustments, isErgOn: order.isOn }, guard: holding(timerS) };
  }
}
