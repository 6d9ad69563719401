import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { heartRateRange, powerRangeAt, type Range } from '../../domain/workouts/targets';
import type { LiveWorkout, WorkoutSession } from '../../services/workouts/workoutSession';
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
  const { liveWorkout, liveRide, workoutSession: session } = useApp();
  const { workout } = useStore(liveWorkout);
  const [powerW, heartRate] = useStore(
    liveRide,
    useShallow(({ ride }) => [ride?.powerW, ride?.heartRate]),
  );
  const rider = useWorkoutRider().data;
  if (!workout || !rider) return null;
  const { guidance, plan } = workout;
  const basis = { guidance, ftpW: plan.ftpW ?? rider.ftpW, maxHr: rider.maxHr };
  const actual = (guidance === 'power' ? powerW : heartRate) ?? null;
  return { workout, session, basis, actual, range: rangeNow(workout, basis) };
}
