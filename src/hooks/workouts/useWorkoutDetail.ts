import { useNavigation } from '@react-navigation/native';
import type { WorkoutRider } from '../../domain/workouts';
import type { RiderPlan } from '../../domain/workouts/targets';
import { i18n } from '../../i18n';
import { WORKOUT_TABLES } from '../../services/workouts/workoutService';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';

export interface WorkoutDetailModel {
  stored: Stored<{ plan: RiderPlan | null; rider: WorkoutRider }>;
  isInLibrary: boolean;
  start(setup: 'IndoorSetup' | 'OutdoorSetup'): void;
  save: Action<[RiderPlan]>;
  exportFit: Action<[RiderPlan]>;
  rename: Action<[string]>;
  remove: Action;
}

/** Adds a plan to the library, and hands on the id that it has there. */
export function useSaveWorkout(onSaved: (id: string) => void): Action<[RiderPlan]> {
  const { workouts, notify } = useApp();
  return useAction(async (plan: RiderPlan) => {
    const { id } = await workouts.save(plan);
    notify({ kind: 'success', title: i18n.t('workouts.detail.saved') });
    onSaved(id);
  });
}

/** `onMoved` is given the workout's new id once it is saved, and null once it is deleted. */
export function useWorkoutDetail(
  workoutId: string,
  onMoved: (id: string | null) => void,
): WorkoutDetailModel {
  const { workouts } = useApp();
  const navigation = useNavigation();
  return {
    stored: useStored({
      key: ['workoutDetail', workoutId],
      tables: WORKOUT_TABLES,
      read: async () => ({ plan: await workouts.get(workoutId), rider: await workouts.rider() }),
    }),
    isInLibrary: !workouts.isStaged(workoutId),
    start: (setup) => navigation.navigate(setup, { workoutId }),
    save: useSaveWorkout(onMoved),
    exportFit: useAction(workouts.exportFit),
    rename: useAction((name: string) => workouts.rename(workoutId, name)),
    remove: useAction(async () => {
      await workouts.remove(workoutId);
      onMoved(null);
    }),
  };
}
