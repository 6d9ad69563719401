import type { WorkoutParams } from '../../src/types/navigation/workouts';
import type { ScreenGroup } from '../screenGroup';
import WorkoutsScreen from './library';

export const WORKOUT_SCREENS: ScreenGroup<WorkoutParams> = {
  Workouts: { component: WorkoutsScreen, path: 'workouts', title: 'workouts.title' },
};
