import type { StoreApi } from 'zustand/vanilla';
import { createWorkoutService, type WorkoutService } from '../services/workouts/workoutService';
import { createWorkoutSession, type WorkoutSession } from '../services/workouts/workoutSession';
import { createLiveWorkoutStore, stagedPlansSchema, type LiveWorkoutState } from '../store/workoutStores';
import type { Core } from './core';
import type { RecordingParts } from './recording';

export interface WorkoutsParts {
  workouts: WorkoutService;
  workoutSession: WorkoutSession;
  liveWorkout: StoreApi<LiveWorkoutState>;
}

export async function wireWorkouts(app: Core & RecordingParts): Promise<WorkoutsParts> {
  const { db, today, recording } = app;
  const { clock, random, files, feedback } = app.ports;
  const staged = await app.persistedStore('stagedWorkouts', stagedPlansSchema);
  const liveWorkout = createLiveWorkoutStore();
  const workoutSession = createWorkoutSession({ recording, feedback, publish: liveWorkout.setState });
  app.onStop(workoutSession.stop);
  return {
    liveWorkout: app.shownCopyOf(liveWorkout),
    workoutSession,
    workouts: createWorkoutService({ db, clock, random, files, staged, today }),
  };
}
