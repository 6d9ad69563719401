import { clamp } from '../../utils/numbers';
import { useLiveRide } from '../recording/useLiveRide';
import { useLayout } from '../useLayout';

/** How much larger than on a phone the ride screen's lettering is: a bigger screen stands further away. */
export function useRideScale(): number {
  const { isWide, width, height } = useLayout();
  return isWide ? clamp(Math.min(width / 1024, height / 576), 1, 2) : 1;
}

/** How much room the figures and profile can take, once a workout and a map have had theirs. */
export function useRideRoom(): 'tight' | 'usual' | 'ample' {
  const { isWide, height } = useLayout();
  const hasWorkout = useLiveRide((ride) => Boolean(ride?.setup.workout));
  const hasMap = useLiveRide((ride) => Boolean(ride?.outdoor ?? ride?.setup.routeId));
  if (isWide) return 'ample';
  if (!hasMap) return hasWorkout ? 'usual' : 'ample';
  return hasWorkout || height < 700 ? 'tight' : 'usual';
}
