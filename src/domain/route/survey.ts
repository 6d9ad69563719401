import { sum } from '../../utils/numbers';
import { Refusal } from '../../utils/refusal';
import type { Sliced } from '../../utils/sliced';
import { metresBetween, type Position } from '../geo';
import type { Route, SurfaceSpan } from '../records/route';
import { outlineThumbnail } from '../thumbnails';
import { mendHeights } from './heights';
import { isOnEarth, isRealHeight, type PlottedPoint, type PlottedRoute } from './plotted';
import { roundMetres, type RoutePoints } from './points';
import { gainAlong } from './relief';
import { coverWith } from './surfaces';

/** A plotted route, checked and measured. */
export interface SurveyedRoute {
  name: string | null;
  points: RoutePoints;
  hasElevation: boolean;
  /** As the file gives them, however short. */
  surfaceRuns: readonly SurfaceSpan[];
}

export const MAX_ROUTE_KM = 25_000;
// A few bad fixes are passed over. More than this, and what is left would be another route.
const MAX_STRAY_SHARE = 0.1;
const WILD_DEGREES = 0.004;
const WILD_RATIO = 20;
// Surfaces are part of the route's record, which must fit in one sync blob and a backup's page.
const MAX_SURFACE_CHANGES = 20_000;
const POINTS_PER_SLICE = 10_000;
const THUMBNAIL_POINTS = 600;

const isOrigin = ({ lat, lon }: Position): boolean => lat === 0 && lon === 0;
const isFarFromOrigin = ({ lat, lon }: Position): boolean => Math.abs(lat) > 1 || Math.abs(lon) > 1;

/** A fix far from two neighbours that lie close together, on a line that is dense either side of them. */
function isWild(point: PlottedPoint, index: number, part: PlottedPoint[]): boolean {
  if (index < 2 || index > part.length - 3) return false;
  const before = part[index - 1];
  const after = part[index + 1];
  if (Math.abs(point.lat - before.lat) + Math.abs(point.lon - before.lon) < WILD_DEGREES) return false;
  // A planner's dead end comes back through the very same point, and is no fault.
  const acrossM = metresBetween(before, after);
  const aroundM = metresBetween(part[index - 2], before) + acrossM + metresBetween(after, part[index + 2]);
  return acrossM > 0 && metresBetween(before, point) > WILD_RATIO * aroundM;
}

function soundParts({ parts }: PlottedRoute): PlottedPoint[][] {
  const countOf = (lines: PlottedRoute['parts']): number => sum(lines.map((line) => line.length));
  const possible = parts.map((part) => part.filter(isOnEarth));
  if (countOf(possible) < countOf(parts) * (1 - MAX_STRAY_SHARE)) throw new Refusal('routeFiles.impossible');
  return possible.map((part) => {
    // A receiver without a fix writes 0, 0.
    const fixed = part.filter((point) => !isOrigin(point));
    const real =
      fixed.length > 1 && fixed.length < part.length && fixed.every(isFarFromOrigin) ? fixed : part;
    return real.filter((point, index) => !isWild(point, index, real));
  });
}

function* measure(parts: PlottedPoint[][]): Sliced<Pick<SurveyedRoute, 'points' | 'surfaceRuns'>> {
  const capacity = sum(parts.map((part) => part.length));
  const [lat, lon, elevationM, distanceM] = Array.from({ length: 4 }, () => new Float64Array(capacity));
  const trackBreak = new Uint8Array(capacity);
  const surfaceRuns: SurfaceSpan[] = [];
  let run: SurfaceSpan | undefined;
  let length = 0;
  let totalM = 0;
  for (const part of parts) {
    for (let index = 0; index < part.length; index++) {
      const point = part[index];
      if (index > 0) {
        const before = part[index - 1];
        if (before.lat === point.lat && before.lon === point.lon) continue;
        totalM += metresBetween(before, point);
        const { surface = 'unknown' } = before;
        if (run?.surface !== surface) surfaceRuns.push((run = { startM: run?.endM ?? 0, endM: 0, surface }));
        run.endM = roundMetres(totalM);
      } else if (length > 0) trackBreak[length] = 1;
      lat[length] = point.lat;
      lon[length] = point.lon;
      elevationM[length] = isRealHeight(point.elevationM) ? point.elevationM : NaN;
      distanceM[length] = run?.endM ?? 0;
      if (++length % POINTS_PER_SLICE === 0) yield length / capacity;
    }
  }
  if (totalM < 1) throw new Refusal('routeFiles.noTrack');
  if (totalM > MAX_ROUTE_KM * 1000) throw new Refusal('routeFiles.tooLong', { km: MAX_ROUTE_KM });
  const points = {
    length,
    lat: lat.subarray(0, length),
    lon: lon.subarray(0, length),
    elevationM: elevationM.subarray(0, length),
    distanceM: distanceM.subarray(0, length),
    trackBreak: trackBreak.subarray(0, length),
  };
  return { points, surfaceRuns };
}

export function* surveyRoute(plotted: PlottedRoute): Sliced<SurveyedRoute> {
  const { points, surfaceRuns } = yield* measure(soundParts(plotted));
  return { name: plotted.name, points, surfaceRuns, hasElevation: mendHeights(points) };
}

function sparseOutline({ length, lat, lon, trackBreak }: RoutePoints): Position[][] {
  const stride = Math.ceil(length / THUMBNAIL_POINTS);
  const parts: Position[][] = [[]];
  for (let index = 0; index < length; index++) {
    if (trackBreak[index] === 1) parts.push([]);
    if (index % stride === 0 || index === length - 1) {
      parts[parts.length - 1].push({ lat: lat[index], lon: lon[index] });
    }
  }
  return parts;
}

/** The record of a surveyed route. */
export function describeRoute(
  { points, hasElevation, surfaceRuns }: SurveyedRoute,
  identity: Pick<Route, 'id' | 'name' | 'source' | 'externalId' | 'createdAt'>,
): Route {
  const distanceM = points.distanceM[points.length - 1];
  const surfaces = coverWith(surfaceRuns, distanceM);
  if (surfaces.length > MAX_SURFACE_CHANGES)
    throw new Refusal('routeFiles.tooManySurfaces', { limit: MAX_SURFACE_CHANGES });
  return {
    ...identity,
    distanceM,
    hasElevation,
    gainM: roundMetres(gainAlong(points)),
    surfaces,
    thumbnailSvg: outlineThumbnail(sparseOutline(points)),
  };
}
