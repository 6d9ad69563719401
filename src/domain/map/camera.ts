import { clamp } from '../../utils/numbers';
import { RADIANS } from '../geo';
import { riderPlace, type MapContent } from './content';
import { createLens, type Camera, type Size } from './lens';
import { eastOf, metresPerUnitAt, type Place } from './mercator';
import { heightAlong, placeAt, type TrailView } from './trail';

const FLAT = { anchor: 0.5, headingDeg: 0, pitchDeg: 0, lift: 0, floorM: 0 };
const FOLLOW = { metresAcross: 900, maxMetresPerPx: 3 };
const CHASE = { anchor: 0.68, pitchDeg: 67, metresAcross: 260, exaggeration: 2, clearance: 0.1 };
const CHASE_LOOKS_AT_M = [-80, 100, 200, 300, 450, 600];
const OVERVIEW = { pitchDeg: 54, reliefShare: 0.24, fullReliefM: 160, minMetresAcross: 300 };
// Keeps a whole course clear of the buttons and the scale.
const INSET_PX = { x: 56, y: 40 };
const FIT_POINTS = 96;
const FIT_ROUNDS = 4;

/** What fingers and buttons have done: the picture is scaled about its focus, then moved, in pixels. */
export interface Adjustment {
  x: number;
  y: number;
  zoom: number;
}
export const UNADJUSTED: Adjustment = { x: 0, y: 0, zoom: 1 };

export function adjusted(camera: Camera, { x, y, zoom }: Adjustment): Camera {
  const { focus, headingDeg, pitchDeg } = camera;
  const unitsPerPx = camera.unitsPerPx / zoom;
  const right = -x * unitsPerPx;
  const ahead = (y * unitsPerPx) / Math.cos(pitchDeg * RADIANS);
  const [sin, cos] = [Math.sin(headingDeg * RADIANS), Math.cos(headingDeg * RADIANS)];
  return {
    ...camera,
    unitsPerPx,
    // Close up, hills at full exaggeration would leave the frame.
    lift: camera.lift * Math.min(zoom, 1.5),
    focus: { ...focus, x: focus.x + right * cos + ahead * sin, y: focus.y - right * sin + ahead * cos },
  };
}

/** North up in 2D. In 3D, behind and above the rider. Null without a marker. */
export function followCamera(content: MapContent, size: Size, isTilted: boolean): Camera | null {
  const focus = riderPlace(content);
  if (!focus) return null;
  const unitsPerMetre = 1 / metresPerUnitAt(focus.y);
  if (!isTilted) {
    const metresPerPx = Math.min(
      FOLLOW.maxMetresPerPx,
      FOLLOW.metresAcross / Math.min(size.width, size.height),
    );
    return { ...FLAT, focus, unitsPerPx: metresPerPx * unitsPerMetre };
  }
  const { course, progressM, marker } = content;
  const metresPerPx = CHASE.metresAcross / size.height;
  const lift = CHASE.exaggeration / metresPerPx;
  const nearby = course ? CHASE_LOOKS_AT_M.map((m) => heightAlong(course, (progressM ?? 0) + m)) : [];
  return {
    focus,
    lift,
    anchor: CHASE.anchor,
    pitchDeg: CHASE.pitchDeg,
    headingDeg: marker?.headingDeg ?? 0,
    unitsPerPx: metresPerPx * unitsPerMetre,
    floorM: Math.min(focus.z, ...nearby) - (CHASE.clearance * size.height) / lift,
  };
}

const extent = (values: number[]): { middle: number; span: number; low: number } => {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { low, middle: (low + high) / 2, span: high - low };
};

function spreadPlaces(trail: TrailView): Place[] {
  return Array.from({ length: FIT_POINTS + 1 }, (_, step) =>
    placeAt(trail, Math.round((step * (trail.length - 1)) / FIT_POINTS)),
  );
}

/** Perspective has no closed form for the best framing, so the picture is measured and corrected. */
function fitTilted(first: Camera, places: Place[], size: Size, room: Size, minUnitsPerPx: number): Camera {
  let camera = first;
  for (let round = 0; round < FIT_ROUNDS; round++) {
    const { see, project } = createLens(camera, size);
    const shown = places.flatMap(({ x, y, z }) => [project(see(x, y, z)), project(see(x, y, first.floorM))]);
    const across = extent(shown.map(({ x }) => x));
    const down = extent(shown.map(({ y }) => y));
    const fitting = Math.min(room.width / across.span, room.height / down.span);
    const zoom = clamp(Math.min(fitting, camera.unitsPerPx / minUnitsPerPx), 0.7, 1.15);
    camera = adjusted(camera, { zoom, x: size.width / 2 - across.middle, y: size.height / 2 - down.middle });
  }
  return camera;
}

/** Shows all of the trails. */
export function overviewCamera(trails: readonly TrailView[], size: Size, isTilted: boolean): Camera {
  const corners = trails.flatMap(({ low, high }) => [low, high]);
  if (corners.length === 0) return { ...FLAT, focus: { x: 0, y: 0, z: 0 }, unitsPerPx: 2 };
  const across = extent(corners.map(({ x }) => eastOf(x, corners[0].x)));
  const up = extent(corners.map(({ y }) => y));
  const relief = extent([trails[0].low.z, trails[0].high.z]);
  const room = {
    width: Math.max(size.width / 2, size.width - 2 * INSET_PX.x),
    height: Math.max(size.height / 2, size.height - 2 * INSET_PX.y),
  };
  const minUnitsPerPx = OVERVIEW.minMetresAcross / metresPerUnitAt(up.middle) / room.width;
  const flat = {
    ...FLAT,
    focus: { x: corners[0].x + across.middle, y: up.middle, z: relief.middle },
    unitsPerPx: Math.max(minUnitsPerPx, across.span / room.width, up.span / room.height),
  };
  if (!isTilted) return flat;
  const fullReliefM = Math.max(relief.span, OVERVIEW.fullReliefM);
  const tilted = {
    ...flat,
    pitchDeg: OVERVIEW.pitchDeg,
    lift: (OVERVIEW.reliefShare * Math.min(room.width, room.height)) / fullReliefM,
    floorM: relief.low - fullReliefM / 6,
  };
  return fitTilted(tilted, trails.flatMap(spreadPlaces), size, room, minUnitsPerPx);
}
