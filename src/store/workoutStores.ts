import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { workoutPlanSchema } from '../domain/records/workout';
import type { LiveWorkout } from '../services/workouts/workoutSession';

export interface LiveWorkoutState {
  workout: LiveWorkout | null;
}

export const createLiveWorkoutStore = (): StoreApi<LiveWorkoutState> =>
  createStore<LiveWorkoutState>(() => ({ workout: null }));

/** Staged plans are kept with the settings, since a browser's address names them across a reload. */
export const stagedPlansSchema = z.object({
  plans: z.array(z.object({ id: z.string(), plan: workoutPlanSchema })).catch([]),
});
