import { workoutSchema, type Workout } from '../../domain/records/workout';
import { createRecordRepository } from '../recordRepository';

export const workoutLibraryRepository = createRecordRepository<Workout>({
  type: 'workout',
  table: 'workouts',
  schema: workoutSchema,
  columns: {
    name: 'plain',
    purpose: 'plain',
    guidance: 'plain',
    ftpW: 'plain',
    createdAt: 'plain',
    steps: 'json',
  },
});
