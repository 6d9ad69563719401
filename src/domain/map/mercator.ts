import { clamp } from '../../utils/numbers';
import { compassHeading, RADIANS, type Position } from '../geo';

// The map's plane is Web Mercator, as satellite tiles are. One unit is a metre at the equator.
const EARTH_RADIUS_M = 6_378_137;
const MAX_LAT = 85;
export const WORLD_WIDTH = 2 * Math.PI * EARTH_RADIUS_M;

/** East, north, and metres above the sea. */
export interface Place {
  x: number;
  y: number;
  z: number;
}

export const eastingOf = (lon: number): number => EARTH_RADIUS_M * lon * RADIANS;

export const northingOf = (lat: number): number =>
  EARTH_RADIUS_M * Math.atanh(Math.sin(clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS));

/** The short way round, so that a line can cross the date line. */
export const eastOf = (x: number, fromX: number): number =>
  x - fromX - WORLD_WIDTH * Math.round((x - fromX) / WORLD_WIDTH);

export const metresPerUnitAt = (y: number): number => 1 / Math.cosh(y / EARTH_RADIUS_M);

export function positionOf({ x, y }: Pick<Place, 'x' | 'y'>): Position {
  return {
    lat: Math.atan(Math.sinh(y / EARTH_RADIUS_M)) / RADIANS,
    lon: eastOf(x, 0) / EARTH_RADIUS_M / RADIANS,
  };
}

/** Degrees clockwise from north. */
export function bearingBetween(from: Position, to: Position): number {
  const east = eastOf(eastingOf(to.lon), eastingOf(from.lon));
  return compassHeading(east, northingOf(to.lat) - northingOf(from.lat));
}
