import { Refusal } from '../../utils/refusal';
import { packColumns, unpackColumns, type Column } from '../columns';

/** A route's line as columns, with two rows or more. */
export interface RoutePoints {
  length: number;
  /** Degrees. */
  lat: Float64Array;
  lon: Float64Array;
  /** Never missing: gaps are filled at import, and a route without elevation is 0 throughout. */
  elevationM: Float64Array;
  /** From the start. It does not grow across a break. */
  distanceM: Float64Array;
  /** 1 where no line joins a point to the one before it. */
  trackBreak: Uint8Array;
}

const PER_DEGREE = 1e7;
const PER_METRE = 100;

/** Distances are kept at the precision that is stored, so a route reads back exactly as it was measured. */
export const roundMetres = (metres: number): number => Math.round(metres * PER_METRE) / PER_METRE;

function scaledInto(column: Column, values: Float64Array, scale: number): Column {
  for (let index = 0; index < values.length; index++) column[index] = Math.round(values[index] * scale);
  return column;
}

function unscaled(column: Column, scale: number): Float64Array {
  const values = new Float64Array(column.length);
  for (let index = 0; index < column.length; index++) values[index] = column[index] / scale;
  return values;
}

export function packPoints({ length, lat, lon, elevationM, distanceM, trackBreak }: RoutePoints): Uint8Array {
  return packColumns([
    scaledInto(new Int32Array(length), lat, PER_DEGREE),
    scaledInto(new Int32Array(length), lon, PER_DEGREE),
    scaledInto(new Int32Array(length), elevationM, PER_METRE),
    scaledInto(new Uint32Array(length), distanceM, PER_METRE),
    trackBreak,
  ]);
}

export function unpackPoints(packed: Uint8Array): RoutePoints {
  const [lat, lon, elevation, distance, trackBreak] = unpackColumns(packed);
  if (!(trackBreak instanceof Uint8Array) || trackBreak.length < 2) throw new Refusal('errors.damagedData');
  return {
    length: trackBreak.length,
    lat: unscaled(lat, PER_DEGREE),
    lon: unscaled(lon, PER_DEGREE),
    elevationM: unscaled(elevation, PER_METRE),
    distanceM: unscaled(distance, PER_METRE),
    trackBreak,
  };
}
