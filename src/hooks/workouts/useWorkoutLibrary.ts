import { useState } from 'react';
import type { Workout } from '../../domain/records/workout';
import { readySessions } from '../../domain/workouts/generateWorkout';
import type { RiderPlan } from '../../domain/workouts/targets';
import { i18n } from '../../i18n';
import { explain } from '../../i18n/explain';
import { WORKOUT_TABLES } from '../../services/workouts/workoutService';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';

export interface WorkoutChoices {
  saved: Workout[];
  ready: RiderPlan[];
}

/** The library and the ready sessions. `idOf` gives either kind an id that screens can pass along. */
export function useWorkoutChoices(): {
  choices: Stored<WorkoutChoices>;
  idOf(plan: RiderPlan | Workout): string;
} {
  const { workouts } = useApp();
  return {
    idOf: (plan) => ('id' in plan ? plan.id : workouts.stage(plan)),
    choices: useStored({
      key: ['workoutChoices'],
      tables: WORKOUT_TABLES,
      read: async () => ({ saved: await workouts.list(), ready: readySessions(await workouts.rider()) }),
    }),
  };
}

interface WorkoutImport {
  pick: Action;
  /** The files of the last pick that were refused. */
  refusals: { fileName: string; reason: string }[];
}

export function useWorkoutImport(): WorkoutImport {
  const { workouts, ports, notify } = useApp();
  const [refusals, setRefusals] = useState<WorkoutImport['refusals']>([]);
  const pick = useAction(async () => {
    const names: string[] = [];
    const refused: WorkoutImport['refusals'] = [];
    for (const file of (await ports.files?.pick({ multiple: true })) ?? []) {
      await workouts.importFile(file).then(
        ({ name }) => names.push(name),
        (error) => refused.push({ fileName: file.name, reason: explain(error) }),
      );
    }
    setRefusals(refused);
    if (names.length > 0) {
      notify({
        kind: 'success',
        title: i18n.t('workouts.library.imported', { count: names.length, name: names[0] }),
      });
    }
  });
  return { pick, refusals };
}
