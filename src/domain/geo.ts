import CheapRuler from 'cheap-ruler';

export interface Position {
  lat: number;
  lon: number;
}

/** On the WGS84 ellipsoid; within 0.1% for points up to 500 km apart. */
export function metresBetween(from: Position, to: Position): number {
  return new CheapRuler((from.lat + to.lat) / 2, 'meters').distance([from.lon, from.lat], [to.lon, to.lat]);
}
