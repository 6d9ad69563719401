import { checkRideFileSize } from '../../domain/formats/rideFile';
import { isZip, listZip, openZipEntry, readZipEntry, type ByteSource } from '../../domain/formats/zip';
import type { PickedFile } from '../../ports/files';
import { sum } from '../../utils/numbers';
import { Refusal } from '../../utils/refusal';

/** The part of a picked file's progress that one file within it fills. */
export type Shares = [from: number, to: number];

export interface FileVisitor {
  /** Runs one file's work, and deals with its failure. */
  attempt(name: string, shares: Shares, work: () => Promise<void>): Promise<void>;
  take(name: string, shares: Shares, bytes: Uint8Array): Promise<void>;
  /** Photos, spreadsheets and whatever else a service puts in its export. */
  passOver(count: number): void;
}

const MAX_UNPACKED_GB = 50;
const MAX_ZIP_DEPTH = 3;
const RIDE_OR_ZIP = /\.((fit|tcx|gpx)(\.gz)?|zip)$/i;
// macOS adds a hidden twin of each file to the archives that it makes.
const HIDDEN_TWIN = /(^|\/)\._/;

/** Hands over a picked file, or each ride file in it if it is a ZIP. Only one is in memory at a time. */
export function visitRideFiles(picked: PickedFile, visitor: FileVisitor): Promise<void> {
  let unpackedBytes = 0;

  async function visitArchive(zip: ByteSource, [from, to]: Shares, depth: number): Promise<void> {
    if (depth > MAX_ZIP_DEPTH) throw new Refusal('rideFiles.nestedTooDeep', { depth: MAX_ZIP_DEPTH });
    const listed = (await listZip(zip)).filter(({ name }) => !HIDDEN_TWIN.test(name));
    const entries = listed.filter(({ name }) => RIDE_OR_ZIP.test(name));
    if (depth === 1 && entries.length === 0) throw new Refusal('rideFiles.noRideFiles');
    unpackedBytes += sum(entries.map(({ sizeBytes }) => sizeBytes));
    if (unpackedBytes > MAX_UNPACKED_GB * 2 ** 30)
      throw new Refusal('rideFiles.archiveTooLarge', { gb: MAX_UNPACKED_GB });
    visitor.passOver(listed.length - entries.length);
    const sharePerByte = (to - from) / Math.max(1, sum(entries.map(({ packedBytes }) => packedBytes)));
    let reached = from;
    for (const entry of entries) {
      const name = entry.name.slice(entry.name.lastIndexOf('/') + 1);
      const shares: Shares = [reached, (reached += entry.packedBytes * sharePerByte)];
      await visitor.attempt(name, shares, async () => {
        if (/\.zip$/i.test(name)) return visitArchive(await openZipEntry(zip, entry), shares, depth + 1);
        checkRideFileSize(entry.sizeBytes);
        return visitor.take(name, shares, await readZipEntry(zip, entry));
      });
    }
  }

  return visitor.attempt(picked.name, [0, 1], async () => {
    if (isZip(await picked.read(0, 4))) return visitArchive(picked, [0, 1], 1);
    checkRideFileSize(picked.sizeBytes);
    return visitor.take(picked.name, [0, 1], await picked.read());
  });
}
