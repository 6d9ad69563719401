import { useStore } from 'zustand';
import { heartRateRange, powerRangeAt, type Range } from '../../domain/workouts/targets';
import type { LiveWorkout, WorkoutSession } from '../../services/workouts/workoutSession';
import { useLiveRide } from '../recording/useLiveRide';
import { useApp } from '../useApp';
import type { TargetBasis } from './describeTarget';
import { useWorkoutRider } from './useWorkouts';

export interface TargetStripModel {
  workout: LiveWorkout;
  session: WorkoutSession;
  basis: TargetBasis;
  /** What is on target now, in watts or beats. Null where the step has no such target. */
  range: Range | null;
  actual: number | null;
}

function rangeNow({ current }: LiveWorkout, { guidance, ftpW, maxHr }: TargetBasis): Range | null {
  if (!current || guidance === 'effort') return null;
  return guidance === 'power'
    ? powerRangeAt(current.step, current.offsetS)
    : heartRateRange(current.step, ftpW, maxHr);
}

/** Null while the ride has no workout. */
export function useTargetStrip(): TargetStripModel | null {
  const { liveWorkout, workoutSession: session } = useApp();
  const { workout } = useStore(liveWorkout);
  const heartRate = useLiveRide((ride) => ride?.heartRate ?? null);
  const rider = useWorkoutRider().data;
  if (!workout || !rider) return null;
  const { guidance, plan } = workout;
  const basis = { guidance, ftpW: plan.ftpW ?? rider.ftpW, maxHr: rider.maxHr };
  const actual = guidance === 'power' ? workout.smoothPowerW : heartRate;
  return { workout, session, basis, actual, range: rangeNow(workout, basis) };
}
