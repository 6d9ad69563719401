import { clamp } from '../../utils/numbers';
import { MAX_REAL_POWER_W } from '../metrics/power';
import type { RideBasis } from '../records/ride';
import type { WorkoutPlan, WorkoutStep } from '../records/workout';
import { CHANNELS, type Samples } from '../samples';
import { heartRateRange, HR_SETTLES_WITHIN_S, keySteps, powerRangeAt, type Range } from './targets';

type Basis = Pick<RideBasis, 'ftpW' | 'riderMaxHr' | 'isEbike'>;

export type StepVerdict = 'on_target' | 'over' | 'under' | 'done' | 'cut_short' | 'skipped';

/** One step of a ride's plan, against what was done in it. */
export interface StepResult {
  step: WorkoutStep;
  riddenS: number;
  avgPowerW: number | null;
  /** Over the step's second half, by when the heart has caught up. */
  settledHr: number | null;
  /** What the step was judged by. Effort can be judged only by its time. */
  judgedBy: NonNullable<WorkoutPlan['guidance']>;
  verdict: StepVerdict;
  /** The share of the step that counts as done, from 0 to 1. */
  credit: number;
}

// A trainer, or a rider, takes a moment to reach a new target.
const RESPONSE_S = 3;
const TOLERANCE = 0.02;
const NO_CREDIT_BELOW = 0.8;
const WHOLE_STEP_FROM = 0.9;

/** Null unless most of the rows have a reading. */
function meanOf(column: ArrayLike<number>, highest: number, from: number, to: number): number | null {
  let total = 0;
  let count = 0;
  for (let row = from; row < to; row++) {
    if (column[row] > highest) continue;
    total += column[row];
    count++;
  }
  return count * 2 > to - from ? total / count : null;
}

function judge(
  timeShare: number,
  done: number | null,
  range: Range | null,
): Pick<StepResult, 'verdict' | 'credit'> {
  const isMeasured = done !== null && range !== null;
  const reached = isMeasured && range.low > 0 ? done / range.low : 1;
  const credit = timeShare * clamp((reached - NO_CREDIT_BELOW) / (1 - TOLERANCE - NO_CREDIT_BELOW), 0, 1);
  if (timeShare < WHOLE_STEP_FROM) return { credit, verdict: timeShare === 0 ? 'skipped' : 'cut_short' };
  if (!isMeasured) return { credit, verdict: 'done' };
  if (reached < 1 - TOLERANCE) return { credit, verdict: 'under' };
  return { credit, verdict: done > range.high * (1 + TOLERANCE) ? 'over' : 'on_target' };
}

/** Steps are judged against their targets as written, so turning the intensity down shows as falling short. */
export function stepResults(plan: WorkoutPlan, samples: Samples, basis: Basis): StepResult[] {
  const ftpW = plan.ftpW ?? basis.ftpW;
  // A channel that is 0 throughout is no power meter, and an e-bike's includes its motor.
  const hasOwnPower =
    !basis.isEbike && samples.powerW.some((watts) => watts > 0 && watts <= MAX_REAL_POWER_W);
  let reachedS = 0;
  return plan.steps.map((step) => {
    const from = Math.min(Math.round(reachedS), samples.length);
    reachedS += step.riddenS ?? step.durationS;
    const to = Math.min(Math.round(reachedS), samples.length);
    const riddenS = to - from;
    const powerFrom = (row: number): number | null =>
      hasOwnPower ? meanOf(samples.powerW, MAX_REAL_POWER_W, row, to) : null;
    const avgPowerW = powerFrom(from);
    const settledHr =
      meanOf(samples.heartRate, CHANNELS.heartRate.missing - 1, from + (riddenS >> 1), to) || null;
    const measured = { step, riddenS, avgPowerW, settledHr };
    const timeShare = Math.min(1, riddenS / step.durationS);

    if (avgPowerW !== null) {
      const heldW = riddenS > 2 * RESPONSE_S && !step.ramp ? powerFrom(from + RESPONSE_S) : avgPowerW;
      return { ...measured, judgedBy: 'power', ...judge(timeShare, heldW, powerRangeAt(step, riddenS / 2)) };
    }
    if (settledHr !== null && step.durationS > HR_SETTLES_WITHIN_S) {
      const range = heartRateRange(step, ftpW, basis.riderMaxHr);
      return { ...measured, judgedBy: 'heart_rate', ...judge(timeShare, settledHr, range) };
    }
    return { ...measured, judgedBy: 'effort', ...judge(timeShare, null, null) };
  });
}

/** The share of the plan's key work that was done, from 0 to 1. */
export function completionOf(plan: WorkoutPlan, samples: Samples, basis: Basis): number {
  const key = new Set(keySteps(plan, plan.ftpW ?? basis.ftpW));
  let plannedS = 0;
  let doneS = 0;
  for (const { step, credit } of stepResults(plan, samples, basis)) {
    if (!key.has(step)) continue;
    plannedS += step.durationS;
    doneS += step.durationS * credit;
  }
  return plannedS > 0 ? Math.round((1000 * doneS) / plannedS) / 1000 : 0;
}

/** A ride's copy of its plan with the score in it, so that the coach never needs the samples. */
export function withCompletion(plan: WorkoutPlan | null, samples: Samples, basis: Basis): WorkoutPlan | null {
  return plan && { ...plan, completion: completionOf(plan, samples, basis) };
}

/** A ride's steps on its timer: as long as they were ridden, and as written from where the rider stopped. */
export function stepsOnTimer({ steps }: WorkoutPlan): WorkoutStep[] {
  const stoppedIn = steps.findLastIndex(({ riddenS }) => riddenS !== 0);
  return steps.flatMap((step, index) => {
    const { durationS: writtenS, riddenS = writtenS } = step;
    const durationS = index < stoppedIn ? riddenS : Math.max(riddenS, writtenS);
    return durationS > 0 ? [{ ...step, durationS }] : [];
  });
}
