import { pointAt, type Course, type CoursePoint } from '../../src/domain/route/course';
import { moved, velocityOf } from '../../src/domain/track/kalman';

export interface Path {
  lengthM: number;
  at(distanceM: number): CoursePoint;
}

export const HOME = { lat: 50.82, lon: 3.6 };
const LOOP_RADIUS_M = 800;

/** An invented circuit of 5 km with two hills, ridden clockwise without end. */
export const HOME_LOOP: Path = {
  lengthM: Infinity,
  at(distanceM) {
    const angle = distanceM / LOOP_RADIUS_M;
    return {
      ...moved(HOME, LOOP_RADIUS_M * (1 - Math.cos(angle)), LOOP_RADIUS_M * Math.sin(angle)),
      elevationM: 60 - 20 * Math.cos(2 * angle),
      headingDeg: ((angle * 180) / Math.PI) % 360,
    };
  },
};

export function pathAlong({ route, points }: Course): Path {
  return { lengthM: route.distanceM, at: (distanceM) => pointAt(points, distanceM) };
}

/** That far down a side road on the right. */
export function asideFrom(point: CoursePoint, asideM: number, isLeaving: boolean): CoursePoint {
  const { eastMs: east, northMs: north } = velocityOf(asideM, point.headingDeg + 90);
  return {
    ...point,
    ...moved(point, east, north),
    headingDeg: (point.headingDeg + (isLeaving ? 90 : 270)) % 360,
  };
}
