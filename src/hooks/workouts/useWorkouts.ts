import type { WorkoutRider } from '../../domain/workouts';
import type { RiderPlan } from '../../domain/workouts/targets';
import { FITNESS_TABLES } from '../../services/rider/fitnessService';
import { WORKOUT_TABLES } from '../../services/workouts/workoutService';
import { useStored, type Stored } from '../useStored';

/** Null without an id, and for a workout that is gone. */
export function useWorkoutPlan(id: string | undefined): Stored<RiderPlan | null> {
  return useStored({
    key: ['workout', id],
    tables: WORKOUT_TABLES,
    read: async ({ workouts }) => (id === undefined ? null : workouts.get(id)),
  });
}

export function useWorkoutRider(): Stored<WorkoutRider> {
  return useStored({
    key: ['workoutRider'],
    tables: FITNESS_TABLES,
    read: ({ workouts }) => workouts.rider(),
  });
}
