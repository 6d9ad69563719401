import { UNITS, type UnitSystem } from '../../utils/units';
import type { Camera, Size } from './lens';
import { metresPerUnitAt } from './mercator';

const MAX_BAR_SHARE = 0.28;

/** A round length in the rider's units: the scale bar, and the side of a grid square. */
export interface MapScale {
  metres: number;
  px: number;
  /** Short lengths are told in metres or feet, as heights are. */
  quantity: 'distance' | 'height';
}

export function scaleOf({ focus, unitsPerPx }: Camera, { width, height }: Size, units: UnitSystem): MapScale {
  const metresPerPx = unitsPerPx * metresPerUnitAt(focus.y);
  const roomM = MAX_BAR_SHARE * Math.min(width, height) * metresPerPx;
  const quantity = roomM >= UNITS[units].distance.size ? 'distance' : 'height';
  const unitM = UNITS[units][quantity].size;
  const decadeM = unitM * 10 ** Math.floor(Math.log10(roomM / unitM));
  const metres = decadeM * ([5, 2].find((step) => step * decadeM <= roomM) ?? 1);
  return { metres, quantity, px: metres / metresPerPx };
}
