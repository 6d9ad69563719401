import CheapRuler from 'cheap-ruler';

export interface Position {
  lat: number;
  lon: number;
}

/** On the WGS84 ellipsoid; within 0.1% for points up to 500 km apart. */
export function metresBetween(from: Position, to: Position): number {
  return new CheapRuler((from.lat + to.lat) / 2, 'meters').distance([from.lon, from.lat], [to.lon, to.lat]);
}

export const RADIANS = Math.PI / 180;

/** The same angle or longitude, from −180 up to 180. */
export const wrapDegrees = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

/** Degrees clockwise from north, from 0 up to 360. */
export const compassHeading = (east: number, north: number): number =>
  (Math.atan2(east, north) / RADIANS + 360) % 360;
