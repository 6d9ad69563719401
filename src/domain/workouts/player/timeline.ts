import { z } from 'zod';
import { clamp, lastIndexAtMost } from '../../../utils/numbers';
import type { WorkoutPlan, WorkoutStep } from '../../records/workout';
import { rampRiseW, rampStep } from '../rampTest';

export const INTENSITY_PCT = { min: 50, max: 150, step: 5 } as const;
export const EXTENSION_S = 60;

/** What has been changed in the saddle. With the timer, it decides where a workout stands. */
export const adjustmentsSchema = z.object({
  version: z.literal(1),
  /** New lengths of skipped and extended steps, by index. */
  lengthsS: z.record(z.string(), z.number().nonnegative()),
  /** In the order set, by timer seconds. */
  intensities: z.array(z.object({ fromS: z.number(), percent: z.number() })),
  addedRampSteps: z.number().int().nonnegative(),
  isErgOn: z.boolean(),
});
export type Adjustments = z.infer<typeof adjustmentsSchema>;

export const AS_WRITTEN: Adjustments = {
  version: 1,
  lengthsS: {},
  intensities: [],
  addedRampSteps: 0,
  isErgOn: true,
};

export interface Timeline {
  steps: WorkoutStep[];
  /** The timer second at which each step starts, and then the workout's end. */
  startsS: number[];
}

function withAddedRampSteps({ steps, ftpW = Infinity }: WorkoutPlan, count: number): WorkoutStep[] {
  if (count === 0) return steps;
  const top = steps.findLastIndex(({ type }) => type === 'work');
  const topW = steps[top].targetHighW ?? 0;
  const added = Array.from({ length: count }, (_, index) => rampStep(topW + (index + 1) * rampRiseW(ftpW)));
  return [...steps.slice(0, top + 1), ...added, ...steps.slice(top + 1)];
}

export function timelineOf(plan: WorkoutPlan, { lengthsS, addedRampSteps }: Adjustments): Timeline {
  const steps = withAddedRampSteps(plan, addedRampSteps);
  const startsS = [0];
  steps.forEach((step, index) => startsS.push(startsS[index] + (lengthsS[index] ?? step.durationS)));
  return { steps, startsS };
}

/** The steps at the lengths that they now have, for drawing. */
export function stepsAsTimed({ steps, startsS }: Timeline): WorkoutStep[] {
  return steps
    .map((step, index) => ({ ...step, durationS: startsS[index + 1] - startsS[index] }))
    .filter(({ durationS }) => durationS > 0);
}

/** Equals the number of steps once the workout is over. */
export const stepIndexAt = ({ startsS }: Timeline, timerS: number): number =>
  lastIndexAtMost(startsS, timerS);

export const intensityPctOf = ({ intensities }: Adjustments): number => intensities.at(-1)?.percent ?? 100;

export function changeIntensity(adjustments: Adjustments, byPct: number, timerS: number): Adjustments {
  const percent = clamp(intensityPctOf(adjustments) + byPct, INTENSITY_PCT.min, INTENSITY_PCT.max);
  const earlier = adjustments.intensities.filter(({ fromS }) => fromS < timerS);
  return { ...adjustments, intensities: [...earlier, { fromS: timerS, percent }] };
}

/** Ends the current step now, and drops any others before `nextIndex`. */
export function skipTo(
  adjustments: Adjustments,
  timeline: Timeline,
  timerS: number,
  nextIndex: number,
): Adjustments {
  const lengthsS = { ...adjustments.lengthsS };
  for (
    let index = stepIndexAt(timeline, timerS);
    index < Math.min(nextIndex, timeline.steps.length);
    index++
  ) {
    lengthsS[index] = Math.max(0, timerS - timeline.startsS[index]);
  }
  return { ...adjustments, lengthsS };
}

export function extendStep(adjustments: Adjustments, timeline: Timeline, timerS: number): Adjustments {
  const index = stepIndexAt(timeline, timerS);
  if (index === timeline.steps.length) return adjustments;
  const lengthS = timeline.startsS[index + 1] - timeline.startsS[index] + EXTENSION_S;
  return { ...adjustments, lengthsS: { ...adjustments.lengthsS, [index]: lengthS } };
}

function meanIntensity({ intensities }: Adjustments, fromS: number, toS: number): number {
  let excess = 0;
  intensities.forEach((setting, index) => {
    const heldS = Math.min(toS, intensities[index + 1]?.fromS ?? toS) - Math.max(fromS, setting.fromS);
    if (heldS > 0) excess += ((setting.percent - 100) * heldS) / (toS - fromS);
  });
  return Math.round(1000 + 10 * excess) / 1000;
}

/** The ride's copy of its plan: the steps without their words, each with how long and how hard it was set. */
export function planAsRidden(plan: WorkoutPlan, adjustments: Adjustments, timerS: number): WorkoutPlan {
  const { steps, startsS } = timelineOf(plan, adjustments);
  return {
    ...plan,
    steps: steps.map(({ cues: _cues, ...step }, index) => {
      const fromS = Math.min(startsS[index], timerS);
      const toS = Math.min(startsS[index + 1], timerS);
      const intensity = meanIntensity(adjustments, fromS, toS);
      return { ...step, riddenS: toS - fromS, ...(intensity !== 1 && { intensity }) };
    }),
  };
}
