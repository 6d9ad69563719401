import type { Ride } from '../records/ride';
import type { Guidance } from '../records/workout';

export const GUIDANCE_RIDES = 10;

/** The best targets that the rider's last rides show they can use. The rides come oldest first. */
export function guidanceFrom(rides: readonly Pick<Ride, 'tssSource'>[]): Guidance {
  const sources = rides.slice(-GUIDANCE_RIDES).map(({ tssSource }) => tssSource);
  if (sources.length === 0 || sources.includes('power')) return 'power';
  return sources.includes('hr') ? 'heart_rate' : 'effort';
}
