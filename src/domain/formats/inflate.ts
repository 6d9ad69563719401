import { buf as crc32 } from 'crc-32';
import { Gunzip, Inflate } from 'fflate';
import { Refusal } from '../../utils/refusal';
import type { Sliced } from '../../utils/sliced';

/** Bytes that are read in ranges. A picked file is one. */
export interface ByteSource {
  sizeBytes: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

interface Piece {
  start: number;
  bytes: Uint8Array;
}

// Deflate packs about 1,000 to 1 at most, which bounds what one step can unpack.
const STEP_BYTES = 2 ** 16;
// Enough that a ZIP's directory is still at hand once its last bytes have been read.
const LOOK_BACK_BYTES = 2 ** 22;

function feed(stream: Inflate | Gunzip, bytes: Uint8Array, isLast: boolean): void {
  try {
    stream.push(bytes, isLast);
  } catch (cause) {
    throw new Refusal('files.damaged', {}, { cause });
  }
}

function joined(pieces: readonly Piece[], start: number, end: number): Uint8Array {
  const whole = new Uint8Array(end - start);
  for (const piece of pieces) {
    const from = Math.max(start, piece.start);
    if (from < end) whole.set(piece.bytes.subarray(from - piece.start, end - piece.start), from - start);
  }
  return whole;
}

/** Deflated bytes as if unpacked, holding only what lies near the last read. Reading far back starts over. */
export function inflatedSource(packed: ByteSource, sizeBytes: number): ByteSource {
  let pieces: Piece[] = [];
  let consumed = 0;
  let produced = 0;
  let stream: Inflate | null = null;
  const collect = (bytes: Uint8Array): void => {
    pieces.push({ start: produced, bytes });
    produced += bytes.length;
  };
  return {
    sizeBytes,
    async read(start, wantedEnd) {
      const end = Math.min(wantedEnd, sizeBytes);
      if (end <= start) return new Uint8Array(0);
      if (!stream || start < pieces[0]?.start) {
        [stream, pieces, consumed, produced] = [new Inflate(collect), [], 0, 0];
      }
      while (produced < end) {
        if (consumed >= packed.sizeBytes) throw new Refusal('files.damaged');
        const bytes = await packed.read(consumed, consumed + STEP_BYTES);
        consumed += STEP_BYTES;
        feed(stream, bytes, consumed >= packed.sizeBytes);
        if (produced > sizeBytes) throw new Refusal('files.damaged');
        while (pieces[1]?.start < start - LOOK_BACK_BYTES) pieces.shift();
      }
      return joined(pieces, start, end);
    },
  };
}

export const isGzip = (bytes: Uint8Array): boolean => bytes[0] === 0x1f && bytes[1] === 0x8b;

/** Null as soon as it unpacks to more than `maxBytes`. */
export function* gunzip(packed: Uint8Array, maxBytes: number): Sliced<Uint8Array | null> {
  const pieces: Piece[] = [];
  let produced = 0;
  let checksum = 0;
  const stream = new Gunzip((bytes) => {
    pieces.push({ start: produced, bytes });
    produced += bytes.length;
    checksum = crc32(bytes, checksum);
  });
  stream.onmember = (): void => void (checksum = 0);
  for (let start = 0; start < packed.length; start += STEP_BYTES) {
    feed(stream, packed.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= packed.length);
    if (produced > maxBytes) return null;
    yield start / packed.length;
  }
  // fflate does not compare the checksum that ends the file.
  const view = new DataView(packed.buffer, packed.byteOffset, packed.length);
  if (packed.length < 8 || view.getInt32(packed.length - 8, true) !== checksum)
    throw new Refusal('files.damaged');
  return joined(pieces, 0, produced);
}
