import { buf as crc32 } from 'crc-32';
import { strFromU8 } from 'fflate';
import { Refusal } from '../../utils/refusal';
import { inflatedSource, type ByteSource } from './inflate';

export type { ByteSource };

export interface ZipEntry {
  /** Its path in the archive. */
  name: string;
  /** Unpacked, as the directory states it. Check this before reading an entry whole. */
  sizeBytes: number;
  packedBytes: number;
  headerAt: number;
  method: number;
  isEncrypted: boolean;
  checksum: number;
}

export const MAX_ZIP_ENTRIES = 200_000;
const MAX_DIRECTORY_BYTES = 2 ** 26;

// Record layouts are from PKWARE's APPNOTE, section 4.3.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
const END_64 = { signature: 0x06064b50, length: 56 };
const LOCATOR_64 = { signature: 0x07064b50, length: 20 };
const MAX_COMMENT_BYTES = 0xffff;
const SEE_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;
const METHODS = { stored: 0, deflated: 8 };

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const uint64At = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
const holds = (view: DataView, at: number, { signature, length }: typeof END): boolean =>
  at >= 0 && at + length <= view.byteLength && view.getUint32(at, true) === signature;

/** From a file's first four bytes. */
export function isZip(head: Uint8Array): boolean {
  return (
    head.length >= 4 && [LOCAL_HEADER.signature, END.signature].includes(viewOf(head).getUint32(0, true))
  );
}

async function readRecord(zip: ByteSource, at: number, record: typeof END): Promise<DataView> {
  const view = at < zip.sizeBytes ? viewOf(await zip.read(at, at + record.length)) : null;
  if (!view || !holds(view, 0, record)) throw new Refusal('files.damaged');
  return view;
}

async function locateDirectory(zip: ByteSource): Promise<{ start: number; length: number }> {
  const tailStart = Math.max(0, zip.sizeBytes - LOCATOR_64.length - END.length - MAX_COMMENT_BYTES);
  const tail = viewOf(await zip.read(tailStart, zip.sizeBytes));
  let at = tail.byteLength - END.length;
  while (at >= 0 && !holds(tail, at, END)) at--;
  if (at < 0) throw new Refusal('files.cutOff');
  const locatorAt = at - LOCATOR_64.length;
  if (!holds(tail, locatorAt, LOCATOR_64)) {
    return { length: tail.getUint32(at + 12, true), start: tail.getUint32(at + 16, true) };
  }
  const end = await readRecord(zip, uint64At(tail, locatorAt + 8), END_64);
  return { length: uint64At(end, 40), start: uint64At(end, 48) };
}

/** Figures too large for the header follow in an extra field, in this order. */
function widen(entry: ZipEntry, extra: DataView): ZipEntry {
  for (let at = 0; at + 4 <= extra.byteLength; at += 4 + extra.getUint16(at + 2, true)) {
    if (extra.getUint16(at, true) !== ZIP64_FIELD) continue;
    const wide = (['sizeBytes', 'packedBytes', 'headerAt'] as const).filter(
      (key) => entry[key] === SEE_ZIP64,
    );
    if (at + 4 + 8 * wide.length > extra.byteLength) throw new Refusal('files.damaged');
    wide.forEach((key, index) => (entry[key] = uint64At(extra, at + 4 + 8 * index)));
  }
  return entry;
}

/** The files of an archive in the order stored, without its folders. Only the directory is read. */
export async function listZip(zip: ByteSource): Promise<ZipEntry[]> {
  const tooMany = new Refusal('files.tooManyEntries', { max: MAX_ZIP_ENTRIES });
  const { start, length } = await locateDirectory(zip);
  if (start + length > zip.sizeBytes) throw new Refusal('files.damaged');
  if (length > MAX_DIRECTORY_BYTES) throw tooMany;
  const directory = await zip.read(start, start + length);
  const view = viewOf(directory);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < length;) {
    if (!holds(view, at, DIRECTORY_HEADER)) throw new Refusal('files.damaged');
    const nameAt = at + DIRECTORY_HEADER.length;
    const extraAt = nameAt + view.getUint16(at + 28, true);
    const commentAt = extraAt + view.getUint16(at + 30, true);
    const entry = {
      name: strFromU8(directory.subarray(nameAt, extraAt)).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(at + 8, true) & 1) === 1,
      method: view.getUint16(at + 10, true),
      checksum: view.getInt32(at + 16, true),
      packedBytes: view.getUint32(at + 20, true),
      sizeBytes: view.getUint32(at + 24, true),
      headerAt: view.getUint32(at + 42, true),
    };
    if (!entry.name.endsWith('/')) entries.push(widen(entry, viewOf(directory.subarray(extraAt, commentAt))));
    if (entries.length > MAX_ZIP_ENTRIES) throw tooMany;
    at = commentAt + view.getUint16(at + 32, true);
  }
  return entries.sort((one, other) => one.headerAt - other.headerAt);
}

/** An entry to read in ranges, such as a ZIP inside the ZIP. Its checksum is not compared. */
export async function openZipEntry(zip: ByteSource, entry: ZipEntry): Promise<ByteSource> {
  const { headerAt, packedBytes, method } = entry;
  if (entry.isEncrypted) throw new Refusal('files.locked');
  if (method !== METHODS.stored && method !== METHODS.deflated) throw new Refusal('files.unknownPacking');
  const header = await readRecord(zip, headerAt, LOCAL_HEADER);
  const dataAt = headerAt + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  if (dataAt + packedBytes > zip.sizeBytes) throw new Refusal('files.damaged');
  const packed: ByteSource = {
    sizeBytes: packedBytes,
    read: (start, end) =>
      zip.read(dataAt + Math.min(start, packedBytes), dataAt + Math.min(end, packedBytes)),
  };
  return method === METHODS.stored ? packed : inflatedSource(packed, entry.sizeBytes);
}

/** A whole entry. One whose size or CRC-32 is not what the directory states is refused. */
export async function readZipEntry(zip: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const source = await openZipEntry(zip, entry);
  if (source.sizeBytes !== entry.sizeBytes) throw new Refusal('files.damaged');
  const bytes = await source.read(0, entry.sizeBytes);
  if (crc32(bytes) !== entry.checksum) throw new Refusal('files.damaged');
  return bytes;
}
