import { sum } from '../../../utils/numbers';
import type { WorkoutPlan, WorkoutStep } from '../../records/workout';
import { scaleStep, targetWattsAt } from '../targets';
import { isOnRamp, type Player } from './player';
import { guardedWatts, spinUpRpm } from './stallGuard';
import { intensityPctOf, stepIndexAt, type Timeline } from './timeline';

const TEXT_CUE_S = 12;

/** The step being ridden. Its watts, and the next step's, include the rider's intensity. */
export interface CurrentStep {
  index: number;
  step: WorkoutStep;
  next: WorkoutStep | null;
  offsetS: number;
  leftS: number;
  /** Null in a free step. */
  targetW: number | null;
  text: string | null;
}

export interface PlayerView {
  plan: WorkoutPlan;
  /** Keeps its identity until a step is skipped, extended or added. */
  timeline: Timeline;
  timerS: number;
  /** Null once the workout is over. */
  current: CurrentStep | null;
  /** The mean of the last three seconds. */
  smoothPowerW: number | null;
  intensityPct: number;
  isOnRamp: boolean;
  /** Null where no trainer is steered. */
  isErgOn: boolean | null;
  ergWatts: number | null;
  /** While the load is released: the cadence that brings it back. */
  spinUpRpm: number | null;
}

function currentOf({ timeline, timerS }: Player, factor: number): CurrentStep | null {
  const { steps, startsS } = timeline;
  const index = stepIndexAt(timeline, timerS);
  if (index === steps.length) return null;
  const step = scaleStep(steps[index], factor);
  const offsetS = timerS - startsS[index];
  return {
    index,
    step,
    next: index + 1 < steps.length ? scaleStep(steps[index + 1], factor) : null,
    offsetS,
    leftS: startsS[index + 1] - timerS,
    targetW: targetWattsAt(step, offsetS),
    text: step.cues?.findLast(({ atS }) => atS <= offsetS && offsetS < atS + TEXT_CUE_S)?.text ?? null,
  };
}

export function viewOf(player: Player, steersTrainer: boolean): PlayerView {
  const { plan, timeline, timerS, adjustments, guard, recentPower } = player;
  const intensityPct = intensityPctOf(adjustments);
  const current = currentOf(player, intensityPct / 100);
  const heldW = steersTrainer && adjustments.isErgOn ? (current?.targetW ?? null) : null;
  return {
    plan,
    timeline,
    timerS,
    current,
    intensityPct,
    smoothPowerW:
      recentPower.length > 0
        ? Math.round(sum(recentPower.map(({ watts }) => watts)) / recentPower.length)
        : null,
    isOnRamp: isOnRamp(player),
    isErgOn: steersTrainer ? adjustments.isErgOn : null,
    ergWatts: heldW === null ? null : guardedWatts(guard, timerS, heldW),
    spinUpRpm: heldW !== null && guard.phase === 'released' ? spinUpRpm(current?.step.cadenceRpm) : null,
  };
}
