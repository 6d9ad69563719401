import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { readWholeVersion } from '../../db/absorbVersion';
import type { Database } from '../../db/database';
import { listRecordsToBackUp } from '../../db/repositories/backupRepository';
import {
  BACKUP_VERSION,
  MANIFEST_ENTRY,
  pageEntry,
  payloadEntry,
  type BackupManifest,
} from '../../domain/backupFormat';
import { compressPayload } from '../../domain/records/payload';
import type { RecordVersion } from '../../domain/records/versions';
import { Refusal } from '../../utils/refusal';

const RECORDS_PER_PAGE = 25;
// What a ZIP file can address without the ZIP64 extension, which fflate does not write.
const MAX_ENTRIES = 65_000;
const MAX_BYTES = 2 ** 32;

/** Told how far the work has come. The work waits for it, which is when the screen paints. */
export type OnShare = (share: number) => Promise<void>;

/** Streams every record into `append`, a page at a time. */
export async function writeBackup(
  db: Database,
  createdAt: number,
  append: (bytes: Uint8Array) => void,
  onShare: OnShare,
): Promise<void> {
  const ready: Uint8Array[] = [];
  let entryCount = 0;
  let byteCount = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
    byteCount += bytes.length;
  });
  function add(entry: ZipDeflate | ZipPassThrough, content: Uint8Array): void {
    if (++entryCount > MAX_ENTRIES || byteCount + content.length >= MAX_BYTES)
      throw new Refusal('backup.tooLarge');
    zip.add(entry);
    entry.push(content, true);
  }
  const addJson = (name: string, value: unknown): void =>
    add(new ZipDeflate(name, { level: 3 }), strToU8(JSON.stringify(value)));

  const addresses = await db.read(listRecordsToBackUp);
  const pageCount = Math.ceil(addresses.length / RECORDS_PER_PAGE);
  for (let page = 0, done = 0; page < pageCount; page++) {
    const records: RecordVersion[] = [];
    for (const { repository, id } of addresses.slice(done, done + RECORDS_PER_PAGE)) {
      const [version, payload] = await db.read(
        async (reader) =>
          [await readWholeVersion(reader, repository, id), await repository.readPayload(reader, id)] as const,
      );
      if (payload) add(new ZipPassThrough(payloadEntry(page, records.length)), compressPayload(payload));
      // A sync may have deleted it since it was listed.
      if (version?.fields) records.push(version);
      await onShare(++done / addresses.length);
    }
    addJson(pageEntry(page), records);
    append(concatBytes(...ready.splice(0)));
  }
  addJson(MANIFEST_ENTRY, { version: BACKUP_VERSION, createdAt, pageCount } satisfies BackupManifest);
  zip.end();
  append(concatBytes(...ready.splice(0)));
}
