import type { Segment, Surface } from '../../records/route';
import type { Section } from '../../route/profile';

const ROUGH_SURFACES: readonly Surface[] = ['gravel', 'dirt', 'cobbles'];
const SHORTEST_ROUGH_M = 100;
const CLIMB = { risingFromPct: 2, meanPct: 3, gainM: 15 };
/** A let-up stays within a climb while it is short beside the climbing on both sides of it. */
const LET_UP = { shareOfLength: 0.3, lengthM: 1500, shareOfGain: 0.15 };

export interface Sector extends Section {
  kind: 'climb' | 'rough';
  /** End height less start height. */
  riseM: number;
  steepestPct: number;
  /** The one that covers most of it. */
  surface: Surface;
  /** Its segments are those from `first` to `last`, both included. */
  first: number;
  last: number;
}

export const isRough = (surface: Surface): boolean => ROUGH_SURFACES.includes(surface);
export const meanGradePctOf = ({ riseM, fromM, toM }: Sector): number => (100 * riseM) / (toM - fromM);

function sectorOver(segments: readonly Segment[], kind: Sector['kind'], first: number, last: number): Sector {
  const lengthsM = new Map<Surface, number>();
  let riseM = 0;
  let steepestPct = -Infinity;
  for (let index = first; index <= last; index++) {
    const { startM, endM, gradePct, surface } = segments[index];
    lengthsM.set(surface, (lengthsM.get(surface) ?? 0) + endM - startM);
    riseM += ((endM - startM) * gradePct) / 100;
    steepestPct = Math.max(steepestPct, gradePct);
  }
  const [[surface]] = [...lengthsM].sort((a, b) => b[1] - a[1]);
  return {
    kind,
    first,
    last,
    riseM,
    steepestPct,
    surface,
    fromM: segments[first].startM,
    toM: segments[last].endM,
  };
}

type Run = Pick<Sector, 'first' | 'last'>;

/** Each unbroken run of segments with one key, leaving out those that have none. */
function runsOf(segments: readonly Segment[], keyOf: (segment: Segment) => unknown): Run[] {
  const runs: Run[] = [];
  segments.forEach((segment, index) => {
    const key = keyOf(segment);
    if (!key) return;
    if (index > 0 && keyOf(segments[index - 1]) === key) runs[runs.length - 1].last = index;
    else runs.push({ first: index, last: index });
  });
  return runs;
}

function findClimbs(segments: readonly Segment[]): Sector[] {
  const heightsM = [0];
  segments.forEach(({ startM, endM, gradePct }, index) =>
    heightsM.push(heightsM[index] + ((endM - startM) * gradePct) / 100),
  );
  const riseOf = ({ first, last }: Run): number => heightsM[last + 1] - heightsM[first];
  const lengthOf = ({ first, last }: Run): number => segments[last].endM - segments[first].startM;
  const isSteep = (run: Run): boolean => 100 * riseOf(run) >= CLIMB.meanPct * lengthOf(run);

  const climbs: Run[] = [];
  for (const run of runsOf(segments, ({ gradePct }) => gradePct >= CLIMB.risingFromPct)) {
    for (let before = climbs.at(-1); before; before = climbs.at(-1)) {
      const letUp = { first: before.last + 1, last: run.first - 1 };
      const joined = { first: before.first, last: run.last };
      const isBrief = lengthOf(letUp) <= Math.min(LET_UP.lengthM, LET_UP.shareOfLength * lengthOf(joined));
      if (!isBrief || -riseOf(letUp) > LET_UP.shareOfGain * riseOf(joined) || !isSteep(joined)) break;
      run.first = before.first;
      climbs.pop();
    }
    climbs.push(run);
  }
  return climbs
    .filter((run) => riseOf(run) >= CLIMB.gainM && isSteep(run))
    .map(({ first, last }) => sectorOver(segments, 'climb', first, last));
}

/** A course's climbs and rough sectors, in the order that they begin. A cobbled climb is one of each. */
export function findSectors(segments: readonly Segment[]): Sector[] {
  const rough = runsOf(segments, ({ surface }) => isRough(surface) && surface)
    .map(({ first, last }) => sectorOver(segments, 'rough', first, last))
    .filter(({ fromM, toM }) => toM - fromM >= SHORTEST_ROUGH_M);
  return [...findClimbs(segments), ...rough].sort((a, b) => a.fromM - b.fromM);
}
