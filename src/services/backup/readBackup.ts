import { strFromU8 } from 'fflate';
import { RECORD_REPOSITORIES } from '../../db/repositories';
import {
  BACKUP_VERSION,
  backupVersionSchema,
  MANIFEST_ENTRY,
  manifestSchema,
  pageEntry,
  pageSchema,
  payloadEntry,
  type BackupRecord,
} from '../../domain/backupFormat';
import { isZip, listZip, readZipEntry } from '../../domain/formats/zip';
import type { PickedFile } from '../../ports/files';
import { Refusal } from '../../utils/refusal';
import type { OnShare } from './writeBackup';

const MAX_ENTRY_BYTES = 64 * 2 ** 20;

export interface PagedRecord {
  record: BackupRecord;
  compressedPayload?: Uint8Array;
}

/** A backup whose every entry has been read and found whole. */
export interface VerifiedBackup {
  fileName: string;
  createdAt: number;
  pageCount: number;
  /** How many records it holds of each type. */
  counts: Partial<Record<string, number>>;
  readPage(page: number): Promise<PagedRecord[]>;
}

type EntryReader = (name: string) => Promise<Uint8Array>;

async function entriesOf(file: PickedFile): Promise<EntryReader> {
  const listed = isZip(await file.read(0, 4)) ? await listZip(file) : [];
  // Safari unpacks a downloaded ZIP, and packing it again puts everything inside a folder.
  const manifest = listed.find(({ name }) => name.split('/').at(-1) === MANIFEST_ENTRY);
  if (!manifest) throw new Refusal('backup.notABackup');
  const folder = manifest.name.slice(0, -MANIFEST_ENTRY.length);
  const entries = new Map(listed.map((entry) => [entry.name, entry]));
  return async (name) => {
    const entry = entries.get(folder + name);
    if (!entry || entry.sizeBytes > MAX_ENTRY_BYTES) throw new Refusal('backup.damaged');
    return readZipEntry(file, entry);
  };
}

const readJson = async (read: EntryReader, name: string): Promise<unknown> =>
  JSON.parse(strFromU8(await read(name)));

async function readPage(read: EntryReader, page: number): Promise<PagedRecord[]> {
  const paged: PagedRecord[] = [];
  for (const record of pageSchema.parse(await readJson(read, pageEntry(page)))) {
    const repository = RECORD_REPOSITORIES.find(({ type }) => type === record.type);
    if (!repository) throw new Refusal('errors.newerData');
    repository.schema.parse({ ...record.fields, id: record.id });
    paged.push({
      record,
      compressedPayload: repository.payloadTable ? await read(payloadEntry(page, paged.length)) : undefined,
    });
  }
  return paged;
}

/** Reads the whole file and stores nothing, so that a restore never starts on a backup that it cannot finish. */
export async function verifyBackup(file: PickedFile, onShare: OnShare): Promise<VerifiedBackup> {
  const read = await entriesOf(file);
  try {
    const manifest = await readJson(read, MANIFEST_ENTRY);
    if (backupVersionSchema.parse(manifest).version > BACKUP_VERSION) throw new Refusal('errors.newerData');
    const { createdAt, pageCount } = manifestSchema.parse(manifest);
    const counts: VerifiedBackup['counts'] = {};
    for (let page = 0; page < pageCount; page++) {
      for (const { record } of await readPage(read, page))
        counts[record.type] = (counts[record.type] ?? 0) + 1;
      await onShare((page + 1) / pageCount);
    }
    return { fileName: file.name, createdAt, pageCount, counts, readPage: (page) => readPage(read, page) };
  } catch (cause) {
    throw cause instanceof Refusal ? cause : new Refusal('backup.damaged', {}, { cause });
  }
}
