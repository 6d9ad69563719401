import type { WorkoutStep } from '../records/workout';
import { keySteps } from './targets';

/** Where a key step stands. Key steps with nothing between them are the parts of one interval. */
export interface IntervalPlace {
  interval: number;
  intervals: number;
  part: number;
  parts: number;
}

/** One for each step, counted from 1. Null for the steps around the key work. */
export function intervalPlaces(steps: WorkoutStep[], ftpW: number): (IntervalPlace | null)[] {
  const key = new Set(keySteps({ steps }, ftpW));
  const runs: number[][] = [];
  steps.forEach((step, index) => {
    if (!key.has(step) || step.type !== 'work') return;
    const run = runs.at(-1);
    if (run?.at(-1) === index - 1) run.push(index);
    else runs.push([index]);
  });
  const places = new Array<IntervalPlace | null>(steps.length).fill(null);
  runs.forEach((run, interval) =>
    run.forEach((index, part) => {
      places[index] = { interval: interval + 1, intervals: runs.length, part: part + 1, parts: run.length };
    }),
  );
  return places;
}

export interface StepSet {
  /** Of the set's first step in the workout. */
  index: number;
  steps: WorkoutStep[];
  repeats: number;
  /** The last step is a rest that comes only between repeats. */
  restsOnlyBetween: boolean;
}

const LONGEST_PATTERN = 8;

/** Folds repeated patterns into sets, as a coach writes them. */
export function stepSets(steps: WorkoutStep[]): StepSet[] {
  const looks = steps.map((step) => JSON.stringify({ ...step, cues: undefined }));
  const sets: StepSet[] = [];
  for (let index = 0; index < steps.length;) {
    let best = { period: 1, repeats: 1, covered: 1 };
    for (let period = 1; period <= LONGEST_PATTERN && steps[index].type !== 'rest'; period++) {
      let run = period;
      while (index + run < steps.length && looks[index + run] === looks[index + run - period]) run++;
      const mayLackLast = steps[index + period - 1]?.type === 'rest' ? 1 : 0;
      const repeats = Math.floor((run + mayLackLast) / period);
      const covered = Math.min(run, repeats * period);
      if (repeats > 1 && covered > best.covered) best = { period, repeats, covered };
    }
    const { period, repeats, covered } = best;
    sets.push({
      index,
      repeats,
      steps: steps.slice(index, index + period),
      restsOnlyBetween: covered < repeats * period,
    });
    index += covered;
  }
  return sets;
}
