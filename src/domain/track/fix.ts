import type { Position } from '../geo';

/** One position from the receiver. Null is a value that it did not know. */
export interface Fix extends Position {
  /** When it was measured, in epoch milliseconds. It may arrive much later. */
  at: number;
  accuracyM: number | null;
  altitudeM: number | null;
  speedMs: number | null;
  headingDeg: number | null;
}

/** `searching` has had no usable fix yet, and `lost` has had none for five seconds. */
export type GpsQuality = 'searching' | 'good' | 'weak' | 'lost';

export const WORST_ACCURACY_M = 30;
const GOOD_ACCURACY_M = 12;

/** Longer than this without a usable fix is a gap. */
export const GAP_S = 5;

export function isUsable({ lat, lon, accuracyM }: Omit<Fix, 'at'>): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (accuracyM ?? 0) <= WORST_ACCURACY_M;
}

export function qualityOf(accuracyM: number | null): GpsQuality {
  return accuracyM !== null && accuracyM <= GOOD_ACCURACY_M ? 'good' : 'weak';
}
