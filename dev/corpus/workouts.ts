import { parse } from 'node:path';
import type { WorkoutStep } from '../../src/domain/records/workout';
import { plannedDurationS, targetWattsAt } from '../../src/domain/workouts';
import { isFree } from '../../src/domain/workouts/targets';
import { planFromFile } from '../../src/services/workouts/workoutFiles';
import { sum } from '../../src/utils/numbers';
import { fileAt } from '../inspect/inspector';
import { checkEntries, faultsIn, type CorpusCheck } from './expectations';

const FTP_W = 250;

interface ListedStep {
  duration_s: number;
  start: number | null;
  end: number | null;
}

/** Within what rounding to whole seconds and watts can change. */
function matches(step: WorkoutStep | undefined, listed: ListedStep, wattsPerUnit: number): boolean {
  if (!step) return false;
  const isNear = (watts: number | null, figure: number | null): boolean =>
    watts === null || figure === null ? watts === figure : Math.abs(watts - figure * wattsPerUnit) <= 1;
  return (
    Math.abs(step.durationS - listed.duration_s) <= 1 &&
    isNear(targetWattsAt(step, 0), listed.start) &&
    isNear(targetWattsAt(step, step.durationS), listed.end)
  );
}

export const check: CorpusCheck = (folder) =>
  checkEntries(folder, async (path, entry) => {
    const { name, steps } = await planFromFile(fileAt(path), FTP_W);
    const isInWatts = steps.some(({ fixedWatts }) => fixedWatts);
    const wattsPerUnit = isInWatts ? 1 : FTP_W / 100;
    const durationS = plannedDurationS({ steps });
    const freeS = plannedDurationS({ steps: steps.filter(isFree) });
    const workJ = sum(steps.map((step) => step.durationS * (targetWattsAt(step, step.durationS / 2) ?? 0)));
    const figures = {
      name: name === parse(path).name ? null : name,
      unit: isInWatts ? 'watts' : 'percent_ftp',
      duration_s: durationS,
      step_count: steps.length,
      free_ride_s: freeS,
      mean_target: workJ / (durationS - freeS) / wattsPerUnit,
    };
    const stepFaults = ((entry.info.steps ?? []) as ListedStep[]).flatMap((listed, index) =>
      matches(steps[index], listed, wattsPerUnit)
        ? []
        : [`step ${index + 1} is not ${JSON.stringify(listed)}`],
    );
    return [...faultsIn(figures, entry), ...stepFaults];
  });
