import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import type { Position } from '../geo';
import type { RoutePoints } from '../route/course';

const LEGS_PER_BOX = 32;

/** A unit vector on the ground. */
export interface Direction {
  east: number;
  north: number;
}

/** The point of one leg that is nearest to a position, and the way that the course runs there. */
export interface CourseMatch extends Direction {
  alongM: number;
  offsetM: number;
}

export interface CourseIndex {
  lengthM: number;
  /** One match for each leg within reach, so a road that the course uses twice appears twice. */
  matchesNear(position: Position, reachM: number): CourseMatch[];
}

type Line = Pick<RoutePoints, 'lat' | 'lon' | 'distanceM' | 'trackBreak'>;

const shortWayRound = (degrees: number): number =>
  degrees > 180 ? degrees - 360 : degrees < -180 ? degrees + 360 : degrees;

function boxLegs({ lat, lon }: Line): Flatbush {
  const lastPoint = lat.length - 1;
  const boxes = new Flatbush(Math.ceil(lastPoint / LEGS_PER_BOX));
  for (let first = 0; first < lastPoint; first += LEGS_PER_BOX) {
    let [west, south, east, north] = [lon[first], lat[first], lon[first], lat[first]];
    for (let point = Math.min(first + LEGS_PER_BOX, lastPoint); point > first; point--) {
      const x = lon[point];
      const y = lat[point];
      if (x < west) west = x;
      else if (x > east) east = x;
      if (y < south) south = y;
      else if (y > north) north = y;
    }
    const crossesDateLine = east - west > 180;
    boxes.add(crossesDateLine ? -180 : west, south, crossesDateLine ? 180 : east, north);
  }
  boxes.finish();
  return boxes;
}

export function indexCourse(line: Line): CourseIndex {
  const { lat, lon, distanceM, trackBreak } = line;
  const lastPoint = lat.length - 1;
  const boxes = boxLegs(line);

  function matchesNear({ lat: ownLat, lon: ownLon }: Position, reachM: number): CourseMatch[] {
    const [west, south, east, north] = new CheapRuler(ownLat, 'meters').bufferPoint([ownLon, ownLat], reachM);
    const metresPerLon = reachM / (east - ownLon);
    const metresPerLat = reachM / (north - ownLat);
    const matches: CourseMatch[] = [];
    for (const box of boxes.search(west, south, east, north)) {
      const end = Math.min((box + 1) * LEGS_PER_BOX, lastPoint);
      for (let from = box * LEGS_PER_BOX, to = from + 1; from < end; from++, to++) {
        const x = shortWayRound(lon[from] - ownLon) * metresPerLon;
        const y = (lat[from] - ownLat) * metresPerLat;
        const legX = shortWayRound(lon[to] - lon[from]) * metresPerLon;
        const legY = (lat[to] - lat[from]) * metresPerLat;
        const legSquared = legX * legX + legY * legY;
        if (legSquared === 0 || trackBreak[to]) continue;
        const projected = -(x * legX + y * legY) / legSquared;
        const share = projected < 0 ? 0 : projected > 1 ? 1 : projected;
        const nearX = x + share * legX;
        const nearY = y + share * legY;
        const offsetSquared = nearX * nearX + nearY * nearY;
        if (offsetSquared > reachM * reachM) continue;
        const legM = Math.sqrt(legSquared);
        matches.push({
          alongM: distanceM[from] + share * (distanceM[to] - distanceM[from]),
          offsetM: Math.sqrt(offsetSquared),
          east: legX / legM,
          north: legY / legM,
        });
      }
    }
    return matches;
  }

  return { lengthM: distanceM[lastPoint], matchesNear };
}
