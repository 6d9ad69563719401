import { RADIANS, type Position } from '../geo';
import { adjusted } from './camera';
import type { MapContent } from './content';
import { createLens, type Camera, type Size } from './lens';
import { linesInView, type MapLine } from './lines';
import { metresPerUnitAt, positionOf, WORLD_WIDTH, type Place } from './mercator';

const TILE_PX = 256;
const MAX_PITCH_DEG = 60;
const FIELD_OF_VIEW_DEG = 35;
// Google's perspective is not ours and its camera lags, so lines are given for more than the frame.
const FRAMES_OF_LINE = { flat: 1.5, tilted: 8 };

export interface SatelliteCamera {
  center: Position;
  headingDeg: number;
  pitchDeg: number;
  /** At 0 the world is one tile wide. */
  zoom: number;
  /** From the camera to the centre, for a view that has no zoom levels. */
  rangeM: number;
}

export function satelliteCamera(camera: Camera, { height }: Size): SatelliteCamera {
  const { headingDeg, unitsPerPx } = camera;
  const pitchDeg = Math.min(camera.pitchDeg, MAX_PITCH_DEG);
  const { focus } = adjusted({ ...camera, pitchDeg }, { x: 0, y: (camera.anchor - 0.5) * height, zoom: 1 });
  const halfHeightM = (unitsPerPx * metresPerUnitAt(focus.y) * height) / 2;
  return {
    headingDeg,
    pitchDeg,
    center: positionOf(focus),
    zoom: Math.log2(WORLD_WIDTH / TILE_PX / unitsPerPx),
    rangeM: halfHeightM / Math.tan((FIELD_OF_VIEW_DEG / 2) * RADIANS),
  };
}

export function satelliteLines(
  content: MapContent,
  camera: Camera,
  size: Size,
  isFollowing: boolean,
): MapLine[] {
  const frames = FRAMES_OF_LINE[camera.pitchDeg > 0 ? 'tilted' : 'flat'];
  const fromAbove = { ...camera, anchor: 0.5, pitchDeg: 0, lift: 0 };
  const lens = createLens(fromAbove, { width: size.width * frames, height: size.height * frames });
  return linesInView(content, lens, isFollowing);
}

/** Lays an outline given in pixels on the ground at a place, so that it keeps its size at any zoom. */
export function outlineAt(
  outline: readonly (readonly [right: number, down: number])[],
  { x, y }: Place,
  unitsPerPx: number,
  headingDeg = 0,
): Position[] {
  const sin = Math.sin(headingDeg * RADIANS) * unitsPerPx;
  const cos = Math.cos(headingDeg * RADIANS) * unitsPerPx;
  return outline.map(([right, down]) =>
    positionOf({ x: x + right * cos - down * sin, y: y - right * sin - down * cos }),
  );
}
