import type { Core } from './core';

export type WorkoutsParts = object;

export async function wireWorkouts(_app: Core): Promise<WorkoutsParts> {
  return {};
}
