import { z } from 'zod';
import { POWER_BANDS } from './rider';

export const workoutStepSchema = z.object({
  durationS: z.number().positive(),
  /** Both targets are null in a free step. */
  targetLowW: z.number().nullable(),
  targetHighW: z.number().nullable(),
  type: z.enum(['warmup', 'work', 'rest', 'cooldown']),
});
export type WorkoutStep = z.infer<typeof workoutStepSchema>;

/** A workout as it is ridden. A ride keeps its own copy, so it outlives the library's. */
export const workoutPlanSchema = z.object({
  name: z.string(),
  purpose: z.enum([...POWER_BANDS, 'recovery', 'openers', 'effort_test', 'ramp_test', 'custom']),
  steps: z.array(workoutStepSchema),
});
export type WorkoutPlan = z.infer<typeof workoutPlanSchema>;

export const workoutSchema = workoutPlanSchema.extend({ id: z.string(), createdAt: z.number() });
export type Workout = z.infer<typeof workoutSchema>;
