import type { MapContent } from '../../src/domain/map/content';
import type { Camera, Size } from '../../src/domain/map/lens';
import type { MapLine } from '../../src/domain/map/lines';
import { SURFACE_COLORS, type Palette } from '../../src/theme';

/** What the grid and the satellite view both draw. */
export interface MapPicture {
  content: MapContent;
  camera: Camera;
  size: Size;
  isFollowing: boolean;
}

export const RIDDEN_STRENGTH = 0.35;
export const END_RADIUS = 7;
export const RIDER_RADIUS = 12;
export const RIDER_ARROW = [
  [0, -7],
  [5.5, 6],
  [0, 3],
  [-5.5, 6],
] as const;

/** Beside a course, the recorded track is a thin white line that leaves the surface's colour showing. */
export function lineLook(
  kind: MapLine['kind'],
  { hasCourse, isFollowing }: { hasCourse: boolean; isFollowing: boolean },
  palette: Palette,
): { color: string; widthPx: number } {
  if (kind !== 'track') return { color: SURFACE_COLORS[kind], widthPx: isFollowing ? 8 : 5.5 };
  return hasCourse
    ? { color: palette.text, widthPx: 2.5 }
    : { color: palette.primary, widthPx: isFollowing ? 5 : 3.5 };
}
