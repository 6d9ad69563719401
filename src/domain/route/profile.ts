import { clamp } from '../../utils/numbers';
import { pointAt, segmentIndexAt, type Course } from './course';

/** Each band reaches up to its grade. */
export const GRADE_BANDS = [
  { band: 'descent', belowPct: -2 },
  { band: 'flat', belowPct: 3 },
  { band: 'rising', belowPct: 6 },
  { band: 'steep', belowPct: 10 },
  { band: 'wall', belowPct: Infinity },
] as const;
export type GradeBand = (typeof GRADE_BANDS)[number]['band'];

export interface Section {
  fromM: number;
  toM: number;
}

/** A stretch of one grade band. It shares its end points with its neighbours. */
export interface ProfileRun {
  band: GradeBand;
  points: [atM: number, elevationM: number][];
}

const COLUMNS = 160;

export function gradeBandOf(gradePct: number): GradeBand {
  return GRADE_BANDS.find(({ belowPct }) => gradePct < belowPct)?.band ?? 'flat';
}

function meanGradePct({ segments }: Course, fromM: number, toM: number): number {
  let total = 0;
  for (let index = segmentIndexAt(segments, fromM); segments[index]?.startM < toM; index++) {
    const { startM, endM, gradePct } = segments[index];
    total += gradePct * (Math.min(endM, toM) - Math.max(startM, fromM));
  }
  return total / (toM - fromM);
}

/** A section's outline, at a cost that the number of points does not change. */
export function profileRuns(course: Course, { fromM, toM }: Section): ProfileRun[] {
  const runs: ProfileRun[] = [];
  const columnM = (toM - fromM) / COLUMNS;
  const endM = Math.min(toM, course.route.distanceM);
  const outlineAt = (atM: number): [number, number] => [atM, pointAt(course.points, atM).elevationM];
  let last = outlineAt(Math.max(0, fromM));
  // Columns are counted from the route's start, so the outline keeps its shape as a window slides along.
  for (let column = Math.floor(last[0] / columnM) + 1; last[0] < endM; column++) {
    const next = outlineAt(clamp(column * columnM, last[0], endM));
    const band = gradeBandOf(meanGradePct(course, last[0], next[0]));
    if (runs.at(-1)?.band !== band) runs.push({ band, points: [last] });
    runs[runs.length - 1].points.push(next);
    last = next;
  }
  return runs;
}

export function steepestPct({ segments }: Course): number {
  return segments.reduce((steepest, { gradePct }) => Math.max(steepest, gradePct), 0);
}
