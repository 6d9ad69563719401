import { hex } from '@scure/base';
import { clamp } from '../../utils/numbers';

const SIZES = { u8: 1, u16: 2, s16: 2, u24: 3, u32: 4 } as const;
type Width = keyof typeof SIZES;

/** A little-endian number in a packet. */
export interface Field<Name extends string = string> {
  name: Name;
  width: Width;
  /** Steps on the wire per unit of the value. */
  per?: number;
  /** The flag bit that announces it. */
  bit?: number;
  /** The wire value that means "unavailable". */
  none?: number;
}

export type Decoded<Fields extends readonly Field[]> = Partial<Record<Fields[number]['name'], number>> & {
  truncated?: true;
};

export const hasBit = (flags: number, bit: number): boolean => ((flags >>> bit) & 1) === 1;

/** Bytes past the end count as 0. */
export function numberAt(bytes: Uint8Array, offset: number, width: Width): number {
  let value = 0;
  for (let index = SIZES[width] - 1; index >= 0; index--) value = value * 256 + (bytes[offset + index] ?? 0);
  return width === 's16' && value >= 0x8000 ? value - 0x10000 : value;
}

/** Reads the announced fields in order. A short packet gives those that fit, and extra bytes are ignored. */
export function readFields<const Fields extends readonly Field[]>(
  bytes: Uint8Array,
  start: number,
  fields: Fields,
  flags = 0,
): Decoded<Fields> {
  const values: Record<string, number | true> = {};
  let offset = start;
  for (const { name, width, per = 1, bit, none } of fields) {
    if (bit !== undefined && !hasBit(flags, bit)) continue;
    const raw = numberAt(bytes, offset, width);
    offset += SIZES[width];
    if (offset > bytes.length) values.truncated = true;
    else if (raw !== none) values[name] = raw / per;
  }
  return values as Decoded<Fields>;
}

/** Rounds before it clamps, since 1.15 × 100 falls just short of 115. */
function packer(width: Width): (value: number) => number[] {
  const span = 256 ** SIZES[width];
  const lowest = width === 's16' ? -span / 2 : 0;
  return (value) => {
    const whole = clamp(Math.round(value), lowest, lowest + span - 1);
    return Array.from({ length: SIZES[width] }, (_, index) => (whole >> (8 * index)) & 0xff);
  };
}

export const u8 = packer('u8');
export const u16 = packer('u16');
export const s16 = packer('s16');

/** As protocol documents print bytes: `05 C8 00`. */
export const spacedHex = (bytes: Uint8Array): string =>
  hex
    .encode(bytes)
    .toUpperCase()
    .replace(/..(?!$)/g, '$& ');
