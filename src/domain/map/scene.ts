import { RADIANS } from '../geo';
import { riderPlace, type MapContent } from './content';
import { screenPointOf, type Lens, type ScreenPoint } from './lens';
import { linesInView, type MapLine } from './lines';
import { type Place } from './mercator';
import { chevronsPath, footOf, gridPath, linePath, postsPath, ribbonPath, wallPath } from './paths';
import { placeAt } from './trail';

const CHASE_ROAD_SHARE = 0.075;
const OVERVIEW_ROAD_PX = 6;
const TRACK_ON_ROAD_SHARE = 0.3;

/** Every line of one colour, as SVG paths. */
export interface SceneLayer extends Omit<MapLine, 'points'> {
  /** A line to stroke in 2D, and an outline to fill in 3D. */
  road: string;
  /** Chevrons in 2D, and posts in 3D. */
  marks: string;
  wall: string;
  shadow: string;
}

export interface Scene {
  grid: string;
  layers: SceneLayer[];
  start: ScreenPoint | null;
  finish: ScreenPoint | null;
}

export interface SceneOptions {
  isFollowing: boolean;
  gridM: number;
}

/** A followed track has no finish, since it may still be growing. */
export function endsOf(
  { course, track }: MapContent,
  isFollowing: boolean,
): Record<'start' | 'finish', Place | null> {
  const trail = course ?? track;
  return {
    start: trail && placeAt(trail, 0),
    finish: trail && (course || !isFollowing) ? placeAt(trail, trail.length - 1) : null,
  };
}

export function drawScene(content: MapContent, lens: Lens, { isFollowing, gridM }: SceneOptions): Scene {
  const roadPx = isFollowing ? CHASE_ROAD_SHARE * lens.height : OVERVIEW_ROAD_PX;
  const layers: SceneLayer[] = [];
  for (const { kind, isRidden, points } of linesInView(content, lens, isFollowing)) {
    let layer = layers.find((other) => other.kind === kind && other.isRidden === isRidden);
    if (!layer) layers.push((layer = { kind, isRidden, road: '', marks: '', wall: '', shadow: '' }));
    const tops = points.map(lens.project);
    if (lens.camera.pitchDeg === 0) {
      layer.road += linePath(tops);
      if (kind !== 'track' && !isRidden) layer.marks += chevronsPath(lens, points, gridM);
    } else if (kind === 'track' && content.course) {
      layer.road += ribbonPath(tops, TRACK_ON_ROAD_SHARE * roadPx);
    } else {
      const feet = points.map((point) => footOf(lens, point));
      layer.road += ribbonPath(tops, roadPx);
      layer.wall += wallPath(tops, feet);
      layer.shadow += linePath(feet);
      if (kind !== 'track') layer.marks += postsPath(lens, points, isFollowing ? gridM : gridM / 4);
    }
  }
  const { start, finish } = endsOf(content, isFollowing);
  return {
    layers,
    grid: gridPath(lens, gridM, start ?? lens.camera.focus),
    start: start && screenPointOf(lens, start),
    finish: finish && screenPointOf(lens, finish),
  };
}

export interface RiderMark extends ScreenPoint {
  /** Clockwise from the top of the screen. */
  turnDeg: number | null;
}

/** Apart from the scene, so that a marker moving over a still map redraws nothing else. */
export function riderMark(content: MapContent, lens: Lens): RiderMark | null {
  const place = riderPlace(content);
  const point = place && screenPointOf(lens, place);
  const headingDeg = content.marker?.headingDeg ?? null;
  if (!point || headingDeg === null) return point && { ...point, turnDeg: null };
  const turn = (headingDeg - lens.camera.headingDeg) * RADIANS;
  const upwards = Math.cos(turn) * Math.cos(lens.camera.pitchDeg * RADIANS);
  return { ...point, turnDeg: Math.atan2(Math.sin(turn), upwards) / RADIANS };
}
