import { HR_ZONE_FLOORS, powerZoneOf } from '../metrics/zones';
import type { WorkoutPlan, WorkoutStep } from '../records/workout';

/** What a free step is assumed to be ridden at, as a share of FTP. */
const FREE_STEP_SHARE = 0.6;
// Nobody holds one exact figure, so a single target is given this much room to each side.
const EXACT_TARGET_REACH = 0.04;
export const ENDURANCE_ZONE = 1;
export const HR_SETTLES_WITHIN_S = 120;
const HR_ZONE_EDGES = [0.5, ...HR_ZONE_FLOORS, 1];

/** One word for each power zone. */
const EFFORTS = ['very_easy', 'easy', 'moderate', 'hard', 'very_hard', 'near_max', 'near_max'] as const;
export type Effort = (typeof EFFORTS)[number] | 'all_out' | 'free';

export interface Range {
  low: number;
  high: number;
}

export const isFree = (step: WorkoutStep): boolean => step.targetLowW === null || step.targetHighW === null;

/** The watts that a trainer holds this far into a step. Null in a free step. */
export function targetWattsAt(step: WorkoutStep, offsetS: number): number | null {
  const { targetLowW: low, targetHighW: high, ramp } = step;
  if (low === null || high === null) return null;
  if (ramp === undefined) return step.aimW ?? (low + high) / 2;
  const risen = (high - low) * Math.min(1, offsetS / step.durationS);
  return ramp === 'up' ? low + risen : high - risen;
}

/** The watts that count as on target this far into a step. Null in a free step. */
export function powerRangeAt(step: WorkoutStep, offsetS: number): Range | null {
  const { targetLowW: low, targetHighW: high } = step;
  const watts = targetWattsAt(step, offsetS);
  if (low === null || high === null || watts === null) return null;
  if (!step.ramp && low < high) return { low, high };
  return {
    low: Math.round(watts * (1 - EXACT_TARGET_REACH)),
    high: Math.round(watts * (1 + EXACT_TARGET_REACH)),
  };
}

/** As `targetWattsAt`, with a likely figure for a free step, for sums and drawings. */
export function likelyWattsAt(step: WorkoutStep, offsetS: number, ftpW: number): number {
  return targetWattsAt(step, offsetS) ?? step.aimW ?? FREE_STEP_SHARE * ftpW;
}

/** The power zone of a step's middle. Zero-based. */
export function stepZone(step: WorkoutStep, ftpW: number): number {
  return powerZoneOf(likelyWattsAt(step, step.durationS / 2, ftpW), ftpW);
}

/** The five heart-rate zones answer the first five power zones. Zero-based. */
export function stepHrZone(step: WorkoutStep, ftpW: number): number {
  return Math.min(stepZone(step, ftpW), HR_ZONE_FLOORS.length);
}

export function heartRateRange(step: WorkoutStep, ftpW: number, maxHr: number): Range | null {
  if (isFree(step)) return null;
  const zone = stepHrZone(step, ftpW);
  return { low: Math.ceil(HR_ZONE_EDGES[zone] * maxHr), high: Math.floor(HR_ZONE_EDGES[zone + 1] * maxHr) };
}

export function effortOf(step: WorkoutStep, ftpW: number): Effort {
  if (isFree(step)) return step.allOut ? 'all_out' : 'free';
  return EFFORTS[stepZone(step, ftpW)];
}

export function scaleStep(step: WorkoutStep, factor: number): WorkoutStep {
  if (factor === 1) return step;
  const { targetLowW, targetHighW, aimW } = step;
  return {
    ...step,
    targetLowW: targetLowW === null ? null : Math.round(targetLowW * factor),
    targetHighW: targetHighW === null ? null : Math.round(targetHighW * factor),
    ...(aimW !== undefined && { aimW: Math.round(aimW * factor) }),
  };
}

/** A plan whose watts are for a known FTP. */
export type RiderPlan = WorkoutPlan & { ftpW: number };

/** Moves the steps that are shares of FTP to a new FTP. */
export function atFtp<Plan extends WorkoutPlan>(plan: Plan, ftpW: number): Plan & RiderPlan {
  const factor = ftpW / (plan.ftpW ?? ftpW);
  return {
    ...plan,
    ftpW,
    steps: plan.steps.map((step) => (step.fixedWatts ? step : scaleStep(step, factor))),
  };
}

/** The steps that a session is about: its work above endurance, else all its work, else everything. */
export function keySteps({ steps }: Pick<WorkoutPlan, 'steps'>, ftpW: number): WorkoutStep[] {
  const work = steps.filter(({ type }) => type === 'work');
  const hard = work.filter((step) => stepZone(step, ftpW) > ENDURANCE_ZONE);
  return [hard, work].find(({ length }) => length > 0) ?? steps;
}
