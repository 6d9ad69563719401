import { sum } from '../../utils/numbers';
import type { Ride } from '../records/ride';

export type TimedRide = Pick<
  Ride,
  'id' | 'startAt' | 'elapsedS' | 'durationS' | 'tssSource' | 'breaksS' | 'isEbike' | 'workout'
>;

// Below this share the two are neighbours, such as a timer left running into the next ride.
const MIN_SHARED = 0.5;
// A recording that stopped early says less than a whole one, whatever its sensors.
const COMPARABLE_DURATION = 0.8;
const SOURCE_RANK = { power: 2, hr: 1, estimate: 0 } as const;

type Outing = Pick<Ride, 'startAt' | 'elapsedS'> & Partial<Pick<Ride, 'breaksS'>>;
type Span = [fromMs: number, toMs: number];

function spansOf({ startAt, elapsedS, breaksS = [] }: Outing): Span[] {
  const edges = [0, ...breaksS.flat(), elapsedS].map((second) => startAt + second * 1000);
  return Array.from({ length: edges.length / 2 }, (_, index) => [edges[2 * index], edges[2 * index + 1]]);
}

const lengthOf = (spans: Span[]): number => sum(spans.map(([from, to]) => Math.max(0, to - from)));
const endOf = ({ startAt, elapsedS }: Outing): number => startAt + elapsedS * 1000;

export function areSameOuting(one: Outing, other: Outing): boolean {
  if (one.startAt >= endOf(other) || other.startAt >= endOf(one)) return false;
  const [own, others] = [spansOf(one), spansOf(other)];
  const shared = own.flatMap(([from, to]) =>
    others.map(([start, end]): Span => [Math.max(from, start), Math.min(to, end)]),
  );
  return lengthOf(shared) > MIN_SHARED * Math.min(lengthOf(own), lengthOf(others));
}

/** A motor outweighs any sensor. Between equal sensors, the coach needs the recording that knows its workout. */
const rankOf = ({ isEbike, tssSource, workout }: TimedRide): number =>
  (isEbike ? 10 : 0) + 2 * SOURCE_RANK[tssSource] + (workout ? 1 : 0);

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
      .reduce((best, ride) => (rankOf(ride) > rankOf(best) ? ride : best));
    for (const ride of outing) if (ride !== counted) copies.set(ride.id, counted.id);
    undecided = undecided.filter((ride) => !outing.includes(ride));
  }
  return copies;
}
