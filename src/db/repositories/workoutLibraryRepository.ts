import { TELLING_RIDE_S, type Ride } from '../../domain/records/ride';
import { workoutSchema, type Workout } from '../../domain/records/workout';
import { GUIDANCE_RIDES } from '../../domain/workouts/guidance';
import type { Reader } from '../database';
import { createRecordRepository } from '../recordRepository';

const workouts = createRecordRepository<Workout>({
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

export const workoutLibraryRepository = {
  ...workouts,
  list: (reader: Reader): Promise<Workout[]> => workouts.select(reader, 'ORDER BY created_at DESC, id'),
  named: (reader: Reader, name: string): Promise<Workout[]> =>
    workouts.select(reader, 'WHERE name = ?', [name]),

  /** How the last rides were scored, oldest first: it shows which sensors the rider has. */
  async lastRideSources(reader: Reader): Promise<Pick<Ride, 'tssSource'>[]> {
    const newestFirst = await reader.all<Pick<Ride, 'tssSource'>>(
      `SELECT tss_source AS tssSource FROM rides WHERE moving_s >= ${TELLING_RIDE_S} ORDER BY start_at DESC LIMIT ?`,
      [GUIDANCE_RIDES],
    );
    return newestFirst.reverse();
  },
};
