import { deflateSync, inflateSync } from 'fflate';
import { Refusal } from '../../utils/refusal';
import { packColumns, unpackColumns, type Column } from '../columns';

/**
 * A compressed payload: packed columns as they travel in sync and backups.
 *
 * Bytes, little-endian: u8 version, u32 row count, then sections that each start with their u32 length.
 * The first section is the packed columns with no rows, which names their types. One follows for each
 * column: a u8 count of how often it was differenced, then the differences as deflated zigzag varints.
 * Deflating columns apart gives each its own Huffman code.
 */
const VERSION = 1;
const HEADER_BYTES = 5;
const LENGTH_BYTES = 4;
const MAX_VARINT_BYTES = 5;
const PROBED_ROWS = 256;

const emptyLike = (column: Column, rowCount: number): Column =>
  new (column.constructor as new (length: number) => Column)(rowCount);

const bitsOf = (difference: number): number => 32 - Math.clz32(Math.abs(difference));

/** Positions and distance move at a steady rate, so the change in their step is smaller than the step. */
function movesSteadily(column: Column): boolean {
  const stride = Math.ceil(column.length / PROBED_ROWS);
  let bitsSaved = 0;
  for (let row = 2; row < column.length; row += stride) {
    const step = column[row] - column[row - 1];
    bitsSaved += bitsOf(step) - bitsOf(step - (column[row - 1] - column[row - 2]));
  }
  return bitsSaved > 0;
}

function encodeColumn(column: Column): Uint8Array {
  const isSteady = movesSteadily(column);
  const varints = new Uint8Array(column.length * MAX_VARINT_BYTES);
  let size = 0;
  for (let row = 0, previous = 0, step = 0, rowCount = column.length; row < rowCount; row++) {
    const value = column[row];
    const difference = (value - previous - step) | 0;
    if (isSteady) step = (value - previous) | 0;
    previous = value;
    let zigzag = ((difference << 1) ^ (difference >> 31)) >>> 0;
    for (; zigzag > 127; zigzag >>>= 7) varints[size++] = zigzag | 128;
    varints[size++] = zigzag;
  }
  const deflated = deflateSync(varints.subarray(0, size), { level: 3 });
  const section = new Uint8Array(1 + deflated.length);
  section[0] = isSteady ? 2 : 1;
  section.set(deflated, 1);
  return section;
}

function decodeColumn(section: Uint8Array, type: Column, rowCount: number): Column {
  const isSteady = section[0] === 2;
  const varints = inflateSync(section.subarray(1));
  if (varints.length < rowCount) throw new RangeError('A column is too short');
  const column = emptyLike(type, rowCount);
  let offset = 0;
  for (let row = 0, value = 0, step = 0; row < rowCount; row++) {
    let byte = varints[offset++];
    let zigzag = byte & 127;
    for (let shift = 7; byte > 127; shift += 7) {
      byte = varints[offset++];
      zigzag |= (byte & 127) << shift;
    }
    const change = (step + ((zigzag >>> 1) ^ -(zigzag & 1))) | 0;
    if (isSteady) step = change;
    column[row] = value = (value + change) | 0;
  }
  if (offset !== varints.length) throw new RangeError('A column has the wrong length');
  return column;
}

/** Lossless: `expandPayload` gives back the same bytes. */
export function compressPayload(packed: Uint8Array): Uint8Array {
  const columns = unpackColumns(packed);
  const sections = [
    packColumns(columns.map((column) => column.subarray(0, 0))),
    ...columns.map(encodeColumn),
  ];
  const bytes = new Uint8Array(
    sections.reduce((size, { length }) => size + LENGTH_BYTES + length, HEADER_BYTES),
  );
  const view = new DataView(bytes.buffer);
  view.setUint8(0, VERSION);
  view.setUint32(1, columns[0].length, true);
  let offset = HEADER_BYTES;
  for (const section of sections) {
    view.setUint32(offset, section.length, true);
    bytes.set(section, offset + LENGTH_BYTES);
    offset += LENGTH_BYTES + section.length;
  }
  return bytes;
}

export function expandPayload(compressed: Uint8Array): Uint8Array {
  if (compressed[0] > VERSION) throw new Refusal('errors.newerData');
  const view = new DataView(compressed.buffer, compressed.byteOffset, compressed.length);
  let offset = HEADER_BYTES;
  function nextSection(): Uint8Array {
    const start = offset + LENGTH_BYTES;
    offset = start + view.getUint32(offset, true);
    if (offset > compressed.length) throw new RangeError('A section is cut off');
    return compressed.subarray(start, offset);
  }
  try {
    const rowCount = view.getUint32(1, true);
    return packColumns(
      unpackColumns(nextSection()).map((type) => decodeColumn(nextSection(), type, rowCount)),
    );
  } catch (cause) {
    throw cause instanceof Refusal ? cause : new Refusal('errors.damagedData', {}, { cause });
  }
}

/** Cuts packed columns by rows, into at least one piece. Each is packed columns again. */
export function splitPayload(packed: Uint8Array, maxColumnBytes: number): Uint8Array[] {
  const columns = unpackColumns(packed);
  const rows = Math.floor(
    maxColumnBytes / columns.reduce((sum, column) => sum + column.BYTES_PER_ELEMENT, 0),
  );
  if (columns[0].length <= rows) return [packed];
  return Array.from({ length: Math.ceil(columns[0].length / rows) }, (_, piece) =>
    packColumns(columns.map((column) => column.subarray(piece * rows, (piece + 1) * rows))),
  );
}

export function joinPayload(pieces: readonly Uint8Array[]): Uint8Array {
  if (pieces.length === 1) return pieces[0];
  const unpacked = pieces.map(unpackColumns);
  const rowCount = unpacked.reduce((sum, [first]) => sum + first.length, 0);
  const joined = unpacked[0].map((column) => emptyLike(column, rowCount));
  let row = 0;
  for (const columns of unpacked) {
    columns.forEach((column, index) => joined[index].set(column, row));
    row += columns[0].length;
  }
  return packColumns(joined);
}
