import { Refusal } from '../../../utils/refusal';
import { MAX_REAL_POWER_W } from '../../metrics/power';
import type { WorkoutStep } from '../../records/workout';

export const WORKOUT_FILE_LIMITS = {
  megabytes: 1,
  hours: 24,
  steps: 2000,
  repeats: 200,
  cues: 2000,
  watts: MAX_REAL_POWER_W,
  percentOfFtp: 600,
  nameCharacters: 120,
  cueCharacters: 240,
} as const;

/** Two figures in the file's unit: a ramp's start and end, or else a range. */
export interface FileTarget {
  from: number;
  to: number;
  isRamp: boolean;
}

export interface FileStep extends Pick<WorkoutStep, 'durationS' | 'cadenceRpm' | 'allOut'> {
  target: FileTarget | null;
  /** Where the file says so. */
  type?: WorkoutStep['type'];
}

/** A workout as its file gives it, before it is fitted to a rider. */
export interface FileWorkout {
  name: string;
  unit: 'watts' | 'percentOfFtp';
  steps: FileStep[];
  /** By seconds from the workout's start. */
  cues: { atS: number; text: string }[];
}

export function checkStepCount(count: number): void {
  if (count > WORKOUT_FILE_LIMITS.steps) {
    throw new Refusal('workoutFiles.tooManySteps', { limit: WORKOUT_FILE_LIMITS.steps });
  }
}

export function checkCueCount(count: number): void {
  if (count > WORKOUT_FILE_LIMITS.cues)
    throw new Refusal('workoutFiles.tooManyCues', { limit: WORKOUT_FILE_LIMITS.cues });
}
