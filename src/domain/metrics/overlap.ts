import type { Ride } from '../records/ride';

export type TimedRide = Pick<Ride, 'id' | 'startAt' | 'elapsedS' | 'durationS' | 'tssSource'>;

// Below this share the two are neighbours, such as a timer left running into the next ride.
const MIN_SHARED = 0.5;
// A recording that stopped early says less than a whole one, whatever its sensors.
const COMPARABLE_DURATION = 0.8;
const SOURCE_RANK = { power: 2, hr: 1, estimate: 0 } as const;

export function areSameOuting(
  one: Pick<Ride, 'startAt' | 'elapsedS'>,
  other: Pick<Ride, 'startAt' | 'elapsedS'>,
): boolean {
  const sharedMs =
    Math.min(one.startAt + one.elapsedS * 1000, other.startAt + other.elapsedS * 1000) -
    Math.max(one.startAt, other.startAt);
  return sharedMs > MIN_SHARED * Math.min(one.elapsedS, other.elapsedS) * 1000;
}

const byId = (one: TimedRide, other: TimedRide): number => (one.id < other.id ? -1 : 1);

/**
 * Two devices may record one outing. This maps each extra recording to the one that counts, using only
 * the rides' own fields, so that every device reaches the same answer.
 */
export function findCopies(rides: readonly TimedRide[]): Map<string, string> {
  const copies = new Map<string, string>();
  let undecided = [...rides].sort((one, other) => other.durationS - one.durationS || byId(one, other));
  while (undecided.length > 0) {
    const [longest] = undecided;
    const outing = undecided.filter((ride) => ride === longest || areSameOuting(ride, longest));
    const counted = outing
      .filter((ride) => ride.durationS >= COMPARABLE_DURATION * longest.durationS)
      .reduce((best, ride) => (SOURCE_RANK[ride.tssSource] > SOURCE_RANK[best.tssSource] ? ride : best));
    for (const ride of outing) if (ride !== counted) copies.set(ride.id, counted.id);
    undecided = undecided.filter((ride) => !outing.includes(ride));
  }
  return copies;
}
