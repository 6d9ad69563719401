import { clamp, lastIndexAtMost } from '../../utils/numbers';
import { compassHeading, RADIANS, wrapDegrees, type Position } from '../geo';
import type { Route, Segment } from '../records/route';
import type { RoutePoints } from './points';
import { climbOver, heightsForGrades, riddenHeights, valueAt, type Graph } from './relief';
import { cutSegments } from './segments';

export type { RoutePoints };

/** A route with all that it takes to draw or ride it. */
export interface Course {
  route: Route;
  points: RoutePoints;
  /** End to end, with no gaps; never empty. */
  segments: Segment[];
  /** Metres climbed since the start: see `gainBetween`. */
  climb: Graph;
}

export interface CoursePoint extends Position {
  elevationM: number;
  /** Clockwise from north, 0 up to 360. */
  headingDeg: number;
}

export function buildCourse(route: Route, points: RoutePoints): Course {
  const heights = riddenHeights(points);
  return {
    route,
    points,
    segments: cutSegments(heightsForGrades(heights), route.surfaces),
    climb: climbOver(heights),
  };
}

/** The place that far along. Distances beyond either end give that end. */
export function pointAt({ length, lat, lon, elevationM, distanceM }: RoutePoints, atM: number): CoursePoint {
  const from = clamp(lastIndexAtMost(distanceM, atM), 0, length - 2);
  const to = from + 1;
  const spanM = distanceM[to] - distanceM[from];
  const share = spanM > 0 ? clamp((atM - distanceM[from]) / spanM, 0, 1) : 0;
  const north = lat[to] - lat[from];
  const east = wrapDegrees(lon[to] - lon[from]);
  return {
    lat: lat[from] + north * share,
    lon: wrapDegrees(lon[from] + east * share),
    elevationM: elevationM[from] + (elevationM[to] - elevationM[from]) * share,
    headingDeg: compassHeading(east * Math.cos(lat[from] * RADIANS), north),
  };
}

/** A boundary belongs to the segment that starts there. Distances beyond either end give that end's. */
export function segmentIndexAt(segments: readonly Segment[], atM: number): number {
  let low = 0;
  let high = segments.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (segments[middle].endM <= atM) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function segmentAt(segments: readonly Segment[], atM: number): Segment {
  return segments[segmentIndexAt(segments, atM)];
}

/** Sections add up to the route's own gain. */
export function gainBetween({ climb }: Course, fromM: number, toM: number): number {
  return Math.max(0, valueAt(climb, toM) - valueAt(climb, fromM));
}
