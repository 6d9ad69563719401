import { lastIndexAtMost } from '../../utils/numbers';
import type { Surface } from '../records/route';
import { riderPlace, type MapContent } from './content';
import { clipToView, seenBetween, shareInView, type Lens, type Seen } from './lens';
import type { TrailView } from './trail';

const TOLERANCE_PX = 1;
/** Only lap upon lap of one circuit puts this many steps in a followed view, and the rest lie beneath them. */
const FOLLOW_STEP_LIMIT = 1500;

export interface MapLine {
  kind: Surface | 'track';
  isRidden: boolean;
  points: Seen[];
}

interface Reading {
  /** Only steps that overlap this range of `along` are read. */
  from: number;
  to: number;
  /** Starts at the far end, so that the step limit drops the oldest. */
  backwards?: boolean;
  stepLimit: number;
  raiseM?: number;
}

/** The unbroken stretches of a trail that are in view, with as few points as the eye can tell apart. */
function runsInView(trail: TrailView, lens: Lens, reading: Reading): Seen[][] {
  const { x, y, z, along, part, stray } = trail;
  const { backwards = false, raiseM = 0 } = reading;
  const last = trail.length - 1;
  const pxPerUnit = Math.max(1 / lens.camera.unitsPerPx, lens.camera.lift);
  const see = (index: number): Seen => lens.see(x[index], y[index], z[index] + raiseM, along[index]);
  const steps: [Seen, Seen][] = [];

  function visit(start: number, size: number, from: Seen, to: Seen): void {
    if (steps.length >= reading.stepLimit || to.along <= reading.from || from.along >= reading.to) return;
    const half = size >> 1;
    const middle = start + half;
    if (start + size > last) {
      if (middle >= last) return visit(start, half, from, to);
    } else {
      const strayPx = size === 1 ? 0 : stray[middle] * pxPerUnit;
      const nearest = Math.max(lens.near, Math.min(from.depth, to.depth));
      if (strayPx * lens.focal <= TOLERANCE_PX * nearest && part[start] === part[start + size]) {
        const step = clipToView(lens, from, to);
        if (step) steps.push(step);
        return;
      }
      if (size === 1 || !shareInView(lens, from, to, strayPx)) return;
    }
    const between = see(middle);
    if (backwards) visit(middle, half, between, to);
    visit(start, half, from, between);
    if (!backwards) visit(middle, half, between, to);
  }

  if (last > 0) visit(0, 2 ** Math.ceil(Math.log2(last)), see(0), see(last));
  if (backwards) steps.reverse();
  const runs: Seen[][] = [];
  let run: Seen[] = [];
  for (const step of steps) {
    if (run[run.length - 1] === step[0]) run.push(step[1]);
    else runs.push((run = step));
  }
  return runs;
}

/** Cuts a run wherever the surface changes, keeping what lies from `fromM` to `toM`. */
function bySurface(
  run: Seen[],
  { surfaces: { startsM, kinds } }: MapContent,
  lens: Lens,
  { from: fromM, to: toM, backwards: isRidden = false }: Reading,
): MapLine[] {
  const lines: MapLine[] = [];
  let next = 1;
  const advanceTo = (metres: number, passed: Seen[] = []): Seen => {
    while (next < run.length - 1 && run[next].along < metres) passed.push(run[next++]);
    const [before, after] = [run[next - 1], run[next]];
    return seenBetween(lens, before, after, (metres - before.along) / (after.along - before.along || 1));
  };
  const endM = Math.min(toM, run[run.length - 1].along);
  let atM = Math.max(fromM, run[0].along);
  for (let span = Math.max(0, lastIndexAtMost(startsM, atM)); atM < endM; span++) {
    const points = [advanceTo(atM)];
    atM = Math.min(endM, startsM[span + 1] ?? Infinity);
    points.push(advanceTo(atM, points));
    lines.push({ kind: kinds[span] ?? 'unknown', isRidden, points });
  }
  return lines;
}

/** The lines in view, lowest first: the ridden course, the course ahead, then the recorded track. */
export function linesInView(content: MapContent, lens: Lens, isFollowing: boolean): MapLine[] {
  const { course, track } = content;
  const progressM = content.progressM ?? 0;
  const stepLimit = isFollowing ? FOLLOW_STEP_LIMIT : Infinity;
  const ofCourse = (trail: TrailView, reading: Reading): MapLine[] =>
    runsInView(trail, lens, reading).flatMap((run) => bySurface(run, content, lens, reading));
  const lines = course
    ? [
        ...ofCourse(course, { from: 0, to: progressM, backwards: true, stepLimit }),
        ...ofCourse(course, { from: progressM, to: Infinity, stepLimit }),
      ]
    : [];
  if (!track) return lines;
  // A barometer and a route file disagree by tens of metres, which would float the track off the road.
  const rider = course && riderPlace(content);
  const raiseM = rider ? rider.z - track.z[track.length - 1] : 0;
  const runs = runsInView(track, lens, { from: -Infinity, to: Infinity, backwards: true, stepLimit, raiseM });
  return lines.concat(runs.map((points) => ({ kind: 'track', isRidden: false, points })));
}
