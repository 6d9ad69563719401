import { readWholeVersion } from '../../db/absorbVersion';
import type { Reader } from '../../db/database';
import { ftpRepository } from '../../db/repositories/riderRepository';
import { syncBlobRepository, type RecordBlob } from '../../db/repositories/syncBlobRepository';
import { syncPendingRepository, type PendingRecord } from '../../db/repositories/syncPendingRepository';
import { versionRepository } from '../../db/repositories/versionRepository';
import { splitPayload } from '../../domain/records/payload';
import { HEADER, partsToSend, type RecordKey } from '../../domain/sync/parts';
import { isFailure, type SyncFailure } from './api';
import { blobIdOf, CHUNK_COLUMN_BYTES, sealPart, type Part } from './blobs';
import { SYNCED_REPOSITORIES, type Link } from './link';
import { withheldTypes } from './profiles';

const RECORDS_PER_COMMIT = 20;
const PARALLEL_UPLOADS = 4;

/** The FTP log goes before the rider, so that a joiner that sees the rider has the whole profile. */
const TYPE_ORDER = [ftpRepository, ...SYNCED_REPOSITORIES].map(({ type }) => type);

/** Tombstones go first, because they make room. */
const inSendingOrder = (one: PendingRecord, other: PendingRecord): number =>
  other.deleted - one.deleted || TYPE_ORDER.indexOf(one.type) - TYPE_ORDER.indexOf(other.type);

/** What the server has accepted and the database has yet to learn. If it is lost, the next pull shows it. */
interface Accepted {
  blobs: { record: RecordKey; blob: RecordBlob; seq: number; replacedTag?: string }[];
  revisions: number[];
}

export interface Pushed {
  /** Whether there was anything to send, so that a pull must follow. */
  hasSent: boolean;
  /** Why a record found no room. The others were sent all the same. */
  refusal?: SyncFailure;
}

async function readOutgoing(
  reader: Reader,
  { type, id }: RecordKey,
): Promise<{ revision: number; parts: Part[] } | null> {
  const repository = SYNCED_REPOSITORIES.find((candidate) => candidate.type === type);
  const local = await versionRepository.get(reader, type, id);
  const version = repository && (await readWholeVersion(reader, repository, id));
  if (!local || !version) return null;
  const payload = await repository.readPayload(reader, id);
  const chunks = payload ? splitPayload(payload, CHUNK_COLUMN_BYTES) : [];
  const known = await syncBlobRepository.ofRecord(reader, version);
  const parts = partsToSend(local, known, chunks.length).map((part) => ({
    ...{ type, id, part, chunkCount: chunks.length },
    ...(part === HEADER || local.deleted ? { version } : { chunk: chunks[part - 1] }),
  }));
  return { revision: local.revision, parts };
}

/** False if the record must wait for an update of the app. A stale record stays pending for the next round. */
async function sendRecord(link: Link, record: RecordKey, accepted: Accepted): Promise<boolean> {
  const { db, keys, api, random } = link;
  const outgoing = await db.read((reader) => readOutgoing(reader, record));
  if (!outgoing) return false;
  const { revision, parts } = outgoing;
  const ids = parts.map(({ part }) => blobIdOf(keys, record, part));
  const known = await syncBlobRepository.find(db, ids);
  if (ids.some((id) => known.get(id)?.state === 'newer')) return false;

  for (const [index, id] of ids.entries()) {
    const { part, chunkCount, version, chunk } = parts[index];
    if (chunk) await link.pause();
    const replacedTag = known.get(id)?.tag;
    const receipt = await api.put(id, sealPart(keys, parts[index], random), replacedTag);
    if (!receipt) return true;
    const state = version?.fields === null ? 'erased' : 'stored';
    const blob: RecordBlob = { id, tag: receipt.tag, state, part, chunkCount, revision, body: null };
    accepted.blobs.push({ record, blob, seq: receipt.seq, replacedTag });
    link.movedBlobs++;
  }
  accepted.revisions.push(revision);
  return true;
}

function commit({ db }: Link, { blobs, revisions }: Accepted): Promise<void> {
  blobs.sort((one, other) => one.seq - other.seq);
  return db.write(async (tx) => {
    for (const { record, blob } of blobs) await syncBlobRepository.put(tx, record, blob);
    for (const revision of revisions) await syncPendingRepository.markSent(tx, revision);
    await syncBlobRepository.advance(
      tx,
      blobs.map(({ blob, replacedTag }) => ({ from: replacedTag, to: blob.tag })),
      // Passing over writes that directly follow the cursor saves downloading what was just uploaded.
      (cursor) => blobs.reduce((reached, { seq }) => (seq === reached + 1 ? seq : reached), cursor),
    );
  });
}

/** Each batch is of one type, so that sending its records side by side keeps the types in order. */
function batchesOf(records: readonly PendingRecord[]): PendingRecord[][] {
  const batches: PendingRecord[][] = [];
  for (const record of records) {
    const last = batches.at(-1);
    const isAlike = last?.[0].type === record.type && last[0].deleted === record.deleted;
    if (isAlike && last.length < RECORDS_PER_COMMIT) last.push(record);
    else batches.push([record]);
  }
  return batches;
}

async function sendBatch(link: Link, waiting: PendingRecord[], pushed: Pushed): Promise<void> {
  const accepted: Accepted = { blobs: [], revisions: [] };
  const failures: unknown[] = [];
  async function sendInTurn(): Promise<void> {
    for (let record = waiting.shift(); record && failures.length === 0; record = waiting.shift()) {
      try {
        if (await sendRecord(link, record, accepted)) pushed.hasSent = true;
      } catch (error) {
        if (isFailure(error, 'quota', 'tooLarge')) pushed.refusal = error;
        else failures.push(error);
      }
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_UPLOADS }, sendInTurn));
  await commit(link, accepted);
  if (failures.length > 0) throw failures[0];
}

export async function sendRecords(link: Link, records: readonly PendingRecord[]): Promise<Pushed> {
  const pushed: Pushed = { hasSent: false };
  for (const batch of batchesOf(records)) {
    await sendBatch(link, [...batch], pushed);
    if (pushed.refusal?.problem === 'quota' && !batch[0].deleted) break;
  }
  return pushed;
}

export async function push(link: Link): Promise<Pushed> {
  const unsent = await syncPendingRepository.unsent(link.db);
  const withheld = unsent.length > 0 ? await withheldTypes(link.db) : [];
  return sendRecords(link, unsent.filter(({ type }) => !withheld.includes(type)).sort(inSendingOrder));
}
