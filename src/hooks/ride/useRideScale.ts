import { clamp } from '../../utils/numbers';
import { useLayout } from '../useLayout';

/** How much larger than on a phone the ride screen's lettering is: a bigger screen stands further away. */
export function useRideScale(): number {
  const { isWide, width, height } = useLayout();
  return isWide ? clamp(Math.min(width / 1024, height / 576), 1, 2) : 1;
}
