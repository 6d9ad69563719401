import { Refusal } from '../utils/refusal';

/**
 * Packed columns: how samples and route points are stored.
 *
 * Bytes, little-endian: u8 version, u8 column count, two zeros, u32 row count, one byte per column naming
 * its type, then the columns. Each part starts on a multiple of 4, so reading makes views and no loop.
 */
const VERSION = 1;
const FIXED_HEADER_BYTES = 8;
const COLUMN_TYPES = [Uint8Array, Uint16Array, Uint32Array, Int32Array] as const;

export type Column = Uint8Array | Uint16Array | Uint32Array | Int32Array;

const padded = (byteCount: number): number => Math.ceil(byteCount / 4) * 4;

/** All columns must be equally long. */
export function packColumns(columns: readonly Column[]): Uint8Array {
  let offset = padded(FIXED_HEADER_BYTES + columns.length);
  const packed = new Uint8Array(columns.reduce((size, column) => size + padded(column.byteLength), offset));
  packed.set([VERSION, columns.length]);
  new DataView(packed.buffer).setUint32(4, columns[0].length, true);
  columns.forEach((column, index) => {
    packed[FIXED_HEADER_BYTES + index] = COLUMN_TYPES.findIndex((type) => column instanceof type);
    packed.set(new Uint8Array(column.buffer, column.byteOffset, column.byteLength), offset);
    offset += padded(column.byteLength);
  });
  return packed;
}

export function unpackColumns(packed: Uint8Array): Column[] {
  if (packed[0] > VERSION) throw new Refusal('errors.newerData');
  if (packed.length < FIXED_HEADER_BYTES) throw new Refusal('errors.damagedData');
  const aligned = packed.byteOffset % 4 === 0 ? packed : new Uint8Array(packed);
  const buffer = aligned.buffer as ArrayBuffer;
  const rowCount = new DataView(buffer, aligned.byteOffset).getUint32(4, true);
  let offset = padded(FIXED_HEADER_BYTES + aligned[1]);
  return Array.from({ length: aligned[1] }, (_, index) => {
    const Type = COLUMN_TYPES[aligned[FIXED_HEADER_BYTES + index]];
    if (!Type || offset + rowCount * Type.BYTES_PER_ELEMENT > aligned.length) {
      throw new Refusal('errors.damagedData');
    }
    const column = new Type(buffer, aligned.byteOffset + offset, rowCount);
    offset += padded(column.byteLength);
    return column;
  });
}
