import { useEffect } from 'react';
import { useStore } from 'zustand';
import { INTENSITY_PCT } from '../../domain/workouts/player/timeline';
import { useLiveRide } from '../recording/useLiveRide';
import { useRideControls } from '../ride/useRideControls';
import { useApp } from '../useApp';

/** Binds a ride's keys for as long as it lasts, on any screen, and says which of them do something now. */
export function useRideKeys(): { isRiding: boolean; isPaused: boolean; hasIntensity: boolean } {
  const { ports, liveWorkout, workoutSession } = useApp();
  const { lap, togglePause } = useRideControls();
  const status = useLiveRide((ride) => ride?.status);
  const isRiding = status === 'riding' || status === 'paused';
  const hasIntensity =
    useStore(
      liveWorkout,
      ({ workout }) => workout?.guidance === 'power' && workout.plan.purpose !== 'ramp_test',
    ) && isRiding;

  useEffect(
    () => (isRiding ? ports.keyboard?.bind({ l: lap, p: togglePause, ' ': togglePause }) : undefined),
    [isRiding, lap, ports, togglePause],
  );

  useEffect(() => {
    if (!hasIntensity) return undefined;
    const raise = (): void => workoutSession.changeIntensity(INTENSITY_PCT.step);
    const lower = (): void => workoutSession.changeIntensity(-INTENSITY_PCT.step);
    // On many keyboards + needs Shift, and = is the same key without it.
    return ports.keyboard?.bind({ '+': raise, '=': raise, '-': lower });
  }, [hasIntensity, ports, workoutSession]);

  return { isRiding, hasIntensity, isPaused: status === 'paused' };
}
