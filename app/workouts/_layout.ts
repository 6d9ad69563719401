import type { WorkoutParams } from '../../src/types/navigation/workouts';
import type { ScreenGroup } from '../screenGroup';
import WorkoutBuilderScreen from './builder';
import WorkoutDetailScreen from './detail';
import WorkoutsScreen from './library';

export const WORKOUT_SCREENS: ScreenGroup<WorkoutParams> = {
  Workouts: { component: WorkoutsScreen, path: 'workouts', title: 'workouts.title' },
  WorkoutBuilder: {
    component: WorkoutBuilderScreen,
    path: 'workouts/build',
    title: 'workouts.library.build',
  },
  WorkoutDetail: {
    component: WorkoutDetailScreen,
    path: 'workouts/:workoutId',
    title: 'workouts.detail.title',
  },
};
