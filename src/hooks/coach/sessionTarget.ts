import type { WorkoutPlan } from '../../domain/records/workout';
import { keySteps, type WorkoutRider } from '../../domain/workouts';
import type { Formatter } from '../../i18n/formatter';
import { describeTarget } from '../workouts/describeTarget';

/** One range that spans the steps which a session is about, in the terms that the rider steers by. */
export function sessionTarget(workout: WorkoutPlan, rider: WorkoutRider, format: Formatter): string {
  const span = keySteps(workout, rider.ftpW).reduce((widest, { targetLowW, targetHighW }) => ({
    ...widest,
    targetLowW: widest.targetLowW && Math.min(widest.targetLowW, targetLowW ?? Infinity),
    targetHighW: widest.targetHighW && Math.max(widest.targetHighW, targetHighW ?? 0),
  }));
  return describeTarget(span, rider, format);
}
