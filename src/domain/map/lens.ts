import { RADIANS } from '../geo';
import { eastOf, type Place } from './mercator';

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  focus: Place;
  /** Where the focus appears, as a share of the height from the top. */
  anchor: number;
  headingDeg: number;
  /** 0 looks straight down. */
  pitchDeg: number;
  unitsPerPx: number;
  /** Pixels of height for a metre of elevation. Hills are exaggerated, or a road would look flat. */
  lift: number;
  /** The elevation of the grid. */
  floorM: number;
}

/** A place as the camera sees it, in pixels at the focus's distance and before perspective. */
export interface Seen extends Place {
  along: number;
  right: number;
  up: number;
  depth: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
  /** How large things look here: 1 at the focus. */
  scale: number;
}

export interface Lens extends Size {
  camera: Camera;
  /** The depths of the focus and of the nearest and farthest things drawn. */
  focal: number;
  near: number;
  far: number;
  focusY: number;
  horizonY: number;
  see(x: number, y: number, z: number, along?: number): Seen;
  project(seen: Seen): ScreenPoint;
}

const FOCAL_HEIGHTS = 1.3;
const NEAR_SHARE = 0.3;
const FAR_MULTIPLE = 9;

export function createLens(camera: Camera, { width, height }: Size): Lens {
  const { focus, unitsPerPx, lift } = camera;
  const sinHeading = Math.sin(camera.headingDeg * RADIANS) / unitsPerPx;
  const cosHeading = Math.cos(camera.headingDeg * RADIANS) / unitsPerPx;
  const sinPitch = Math.sin(camera.pitchDeg * RADIANS);
  const cosPitch = Math.cos(camera.pitchDeg * RADIANS);
  const focal = FOCAL_HEIGHTS * height;
  const focusY = camera.anchor * height;
  return {
    ...{ camera, width, height, focal, focusY },
    near: NEAR_SHARE * focal,
    far: FAR_MULTIPLE * focal,
    horizonY: focusY - (focal * cosPitch) / sinPitch,
    see(x, y, z, along = 0) {
      const east = eastOf(x, focus.x);
      const north = y - focus.y;
      const ahead = east * sinHeading + north * cosHeading;
      const above = (z - focus.z) * lift;
      const right = east * cosHeading - north * sinHeading;
      const up = ahead * cosPitch + above * sinPitch;
      return { x, y, z, along, right, up, depth: focal + ahead * sinPitch - above * cosPitch };
    },
    project({ right, up, depth }) {
      const scale = focal / depth;
      return { x: width / 2 + right * scale, y: focusY - up * scale, scale };
    },
  };
}

export function seenBetween(lens: Lens, from: Seen, to: Seen, share: number): Seen {
  return lens.see(
    from.x + share * (to.x - from.x),
    from.y + share * (to.y - from.y),
    from.z + share * (to.z - from.z),
    from.along + share * (to.along - from.along),
  );
}

/** Null where the place is behind the camera or too far to draw. */
export function screenPointOf(lens: Lens, { x, y, z }: Place): ScreenPoint | null {
  const seen = lens.see(x, y, z);
  return seen.depth >= lens.near && seen.depth <= lens.far ? lens.project(seen) : null;
}

// Lines run on a little past the frame, so that their ends never show.
const BLEED_PX = 24;

/**
 * The part of a straight line that is in view, as shares of its length; null if none is. With a
 * `marginPx`, whatever lies that near the line counts too.
 */
export function shareInView(lens: Lens, from: Seen, to: Seen, marginPx = 0): [number, number] | null {
  const { focal, focusY, near, far } = lens;
  const side = (lens.width / 2 + BLEED_PX) / focal;
  const bottom = (lens.height - focusY + BLEED_PX) / focal;
  // In 3D a road above the frame still hangs its wall into it.
  const top = (focusY + (lens.camera.pitchDeg > 0 ? lens.height : BLEED_PX)) / focal;
  let first = 0;
  let last = 1;
  const keepInside = (fromInside: number, toInside: number, slack: number): boolean => {
    const start = fromInside + slack;
    const end = toInside + slack;
    if (start < 0 && end < 0) return false;
    if (start < 0) first = Math.max(first, start / (start - end));
    if (end < 0) last = Math.min(last, start / (start - end));
    return first <= last;
  };
  return keepInside(side * from.depth - from.right, side * to.depth - to.right, marginPx * (1 + side)) &&
    keepInside(side * from.depth + from.right, side * to.depth + to.right, marginPx * (1 + side)) &&
    keepInside(bottom * from.depth + from.up, bottom * to.depth + to.up, marginPx * (1 + bottom)) &&
    keepInside(top * from.depth - from.up, top * to.depth - to.up, marginPx * (1 + top)) &&
    keepInside(from.depth - near, to.depth - near, marginPx) &&
    keepInside(far - from.depth, far - to.depth, marginPx)
    ? [first, last]
    : null;
}

/** A straight line cut to the view. An end that needs no cut keeps its identity. */
export function clipToView(lens: Lens, from: Seen, to: Seen): [Seen, Seen] | null {
  const shares = shareInView(lens, from, to);
  return (
    shares && [
      shares[0] > 0 ? seenBetween(lens, from, to, shares[0]) : from,
      shares[1] < 1 ? seenBetween(lens, from, to, shares[1]) : to,
    ]
  );
}
