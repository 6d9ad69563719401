import type { Position } from '../geo';
import type { Surface } from '../records/route';
import { readingAt, type Samples } from '../samples';

/** A point as a file gives it, not yet checked. NaN stands for a figure that is absent. */
export interface PlottedPoint extends Position {
  elevationM: number;
  /** Of the stretch that leaves this point. */
  surface?: Surface;
}

export interface PlottedRoute {
  name: string | null;
  /** No line joins one part to the next. */
  parts: readonly (readonly PlottedPoint[])[];
}

export const isOnEarth = ({ lat, lon }: Position): boolean =>
  lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;

/** Files mark an unknown height with values such as −32768. */
export const isRealHeight = (metres: number): boolean => metres > -1000 && metres < 9000;

export function plotRide(samples: Samples): PlottedRoute {
  const parts: PlottedPoint[][] = [[]];
  for (let index = 0; index < samples.length; index++) {
    if (samples.trackBreak[index] === 1) parts.push([]);
    const lat = readingAt(samples, 'lat', index);
    const lon = readingAt(samples, 'lon', index);
    if (lat === null || lon === null) continue;
    parts[parts.length - 1].push({ lat, lon, elevationM: readingAt(samples, 'elevationM', index) ?? NaN });
  }
  return { name: null, parts };
}
