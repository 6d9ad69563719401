import { hasReadings } from '../activity/stretches';
import type { Ride } from '../records/ride';
import type { Samples } from '../samples';

export type SportType =
  'Ride' | 'GravelRide' | 'MountainBikeRide' | 'EBikeRide' | 'EMountainBikeRide' | 'VirtualRide';

/** Sent beside the file, because some services ignore the sport inside it. */
export function sportTypeOf({ kind, type, isEbike, routeId }: Ride, samples: Samples): SportType {
  if (kind === 'indoor') return routeId || hasReadings(samples, 'lat') ? 'VirtualRide' : 'Ride';
  const isMountain = type === 'mtb' || type === 'enduro';
  if (isEbike) return isMountain ? 'EMountainBikeRide' : 'EBikeRide';
  if (isMountain) return 'MountainBikeRide';
  return type === 'gravel' ? 'GravelRide' : 'Ride';
}
