import { z } from 'zod';
import { POWER_BANDS } from './rider';

export const workoutStepSchema = z.object({
  durationS: z.number().positive(),
  /** Both targets are null in a free step. */
  targetLowW: z.number().nullable(),
  targetHighW: z.number().nullable(),
  type: z.enum(['warmup', 'work', 'rest', 'cooldown']),
  /** The target slides from one end of its range to the other. */
  ramp: z.enum(['up', 'down']).optional(),
  /** What a trainer holds, if not the middle of the range. In a free step, what the rider will likely do. */
  aimW: z.number().optional(),
  /** A free step that is ridden as hard as it can be. */
  allOut: z.boolean().optional(),
  /** These watts are no share of FTP, so they stay when FTP changes. */
  fixedWatts: z.boolean().optional(),
  cadenceRpm: z.number().optional(),
  /** Words to show, by seconds into the step. */
  cues: z.array(z.object({ atS: z.number(), text: z.string() })).optional(),
  /** In a ride's copy: the timer seconds spent in the step, after skips, extensions and an early end. */
  riddenS: z.number().nonnegative().optional(),
  /** In a ride's copy: the mean of the rider's intensity setting over the step, where it was not 1. */
  intensity: z.number().positive().optional(),
});
export type WorkoutStep = z.infer<typeof workoutStepSchema>;

/** What the rider steers by. Steps always hold watts; heart-rate zones and effort words follow from them. */
export const GUIDANCES = ['power', 'heart_rate', 'effort'] as const;
export type Guidance = (typeof GUIDANCES)[number];

/** A workout as it is ridden. A ride keeps its own copy, so it outlives the library's. */
export const workoutPlanSchema = z.object({
  name: z.string(),
  purpose: z.enum([...POWER_BANDS, 'recovery', 'openers', 'effort_test', 'ramp_test', 'custom']),
  steps: z.array(workoutStepSchema),
  /** Power, if absent. */
  guidance: z.enum(GUIDANCES).optional(),
  /** The FTP that the watts were worked out for. */
  ftpW: z.number().positive().optional(),
  /** The progression level that it was generated at. */
  level: z.number().optional(),
  /** In a ride's copy: the share of the planned work that was done, from 0 to 1. */
  completion: z.number().optional(),
});
export type WorkoutPlan = z.infer<typeof workoutPlanSchema>;
export type WorkoutPurpose = WorkoutPlan['purpose'];

export const workoutSchema = workoutPlanSchema
  .pick({ name: true, purpose: true, steps: true, guidance: true, ftpW: true })
  .required()
  .extend({ id: z.string(), createdAt: z.number() });
export type Workout = z.infer<typeof workoutSchema>;
