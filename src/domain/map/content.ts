import { wrapDegrees, type Position } from '../geo';
import type { Segment, Surface } from '../records/route';
import { eastingOf, northingOf, type Place } from './mercator';
import { heightAlong, type TrailView } from './trail';

export interface MapMarker extends Position {
  /** Degrees clockwise from north. Without it the marker is a dot. */
  headingDeg?: number | null;
  /** Taken from the course or the end of the track where it is not given. */
  elevationM?: number | null;
}

export interface SurfaceRuns {
  startsM: number[];
  kinds: Surface[];
}

/** All that a map shows. */
export interface MapContent {
  course: TrailView | null;
  surfaces: SurfaceRuns;
  progressM: number | null;
  track: TrailView | null;
  marker: MapMarker | null;
}

/** Neighbouring segments that differ only in grade are one line on a map. */
export function surfaceRuns(segments: readonly Segment[]): SurfaceRuns {
  const firsts = segments.filter(({ surface }, index) => surface !== segments[index - 1]?.surface);
  return { startsM: firsts.map(({ startM }) => startM), kinds: firsts.map(({ surface }) => surface) };
}

export function riderPlace({ course, progressM, track, marker }: MapContent): Place | null {
  if (!marker) return null;
  const onCourseM = course && progressM !== null ? heightAlong(course, progressM) : null;
  const z = onCourseM ?? marker.elevationM ?? course?.z[0] ?? track?.z[track.length - 1];
  return { x: eastingOf(marker.lon), y: northingOf(marker.lat), z: z ?? 0 };
}

const turnBetween = (fromDeg: number, toDeg: number): number => wrapDegrees(toDeg - fromDeg);

/** Part of the way from one fix to the next, turning the short way round. */
export function markerBetween(from: MapMarker, to: MapMarker, share: number): MapMarker {
  const fromDeg = from.headingDeg ?? to.headingDeg ?? null;
  return {
    ...to,
    lat: from.lat + share * (to.lat - from.lat),
    lon: from.lon + share * turnBetween(from.lon, to.lon),
    headingDeg: fromDeg === null ? null : fromDeg + share * turnBetween(fromDeg, to.headingDeg ?? fromDeg),
  };
}
