import { absorbVersion, type Absorbed } from '../../db/absorbVersion';
import type { Transaction } from '../../db/database';
import {
  syncBlobRepository,
  type KnownBlob,
  type RecordBlob,
} from '../../db/repositories/syncBlobRepository';
import { syncPendingRepository } from '../../db/repositories/syncPendingRepository';
import { versionRepository } from '../../db/repositories/versionRepository';
import { isSameVersion } from '../../domain/records/merge';
import { joinPayload } from '../../domain/records/payload';
import { chunkParts, HEADER, partsToSend, type BlobState } from '../../domain/sync/parts';
import { openBlob, type Part } from './blobs';
import { SYNCED_REPOSITORIES, type Link } from './link';
import { noteGroupProfile } from './profiles';

export interface SealedBlob {
  id: string;
  tag: string;
  body: Uint8Array;
}

interface OpenedPart extends Part {
  blob: SealedBlob;
}

function payloadOf(parts: readonly OpenedPart[]): Uint8Array | undefined {
  const chunkCount = parts.find(({ part }) => part === HEADER)?.chunkCount ?? 0;
  const chunks = chunkParts(chunkCount).flatMap(
    (wanted) => parts.find(({ part }) => part === wanted)?.chunk ?? [],
  );
  return chunkCount > 0 && chunks.length === chunkCount ? joinPayload(chunks) : undefined;
}

function stateOf({ version }: OpenedPart, absorbed: Absorbed | undefined, isRecordHere: boolean): BlobState {
  if (!absorbed) return isRecordHere ? 'stored' : 'waiting';
  if (absorbed.merged) return version?.fields ? 'stored' : 'erased';
  return absorbed.outcome === 'needsPayload' ? 'waiting' : 'newer';
}

/** Joins the parts of one record that just arrived with those that were waiting for them. */
async function storeRecord(tx: Transaction, { keys }: Link, arrived: OpenedPart[]): Promise<void> {
  const [record] = arrived;
  const known = new Map((await syncBlobRepository.ofRecord(tx, record)).map((blob) => [blob.part, blob]));
  const waiting = [...known.values()].flatMap(({ id, tag, body }) => {
    if (!body || arrived.some(({ blob }) => blob.id === id)) return [];
    const opened = openBlob(keys, id, body);
    return typeof opened === 'string' ? [] : { ...opened, blob: { id, tag, body } };
  });
  // The header goes last, so that it is compared with the record as it ends up.
  const parts = [...waiting, ...arrived].sort((one, other) => other.part - one.part);

  const payload = payloadOf(parts);
  const outcomes: (Absorbed | undefined)[] = [];
  for (const { version } of parts) {
    outcomes.push(version && (await absorbVersion(tx, version, payload, SYNCED_REPOSITORIES)));
    if (version) await noteGroupProfile(tx, version);
  }

  const local = await versionRepository.get(tx, record.type, record.id);
  for (const [index, opened] of parts.entries()) {
    const { blob, part, chunkCount, version } = opened;
    const state = stateOf(opened, outcomes[index], local !== null);
    const merged = outcomes[index]?.merged;
    const revision = local && version && merged && isSameVersion(merged, version) ? local.revision : null;
    const body = state === 'waiting' || state === 'newer' ? blob.body : null;
    const row: RecordBlob = { ...blob, body, part, chunkCount, state, revision };
    await syncBlobRepository.put(tx, record, row);
    known.set(part, row);
  }
  if (!local) return;
  const missing = partsToSend(local, [...known.values()], known.get(HEADER)?.chunkCount ?? 0);
  await syncPendingRepository.set(tx, record, missing.length > 0);
}

/** Opens blobs while the database stays free, then stores them in one transaction with `alongside`. */
export async function receiveBlobs(
  link: Link,
  blobs: readonly SealedBlob[],
  alongside?: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const byRecord = new Map<string, OpenedPart[]>();
  const unopened: KnownBlob[] = [];
  for (const blob of blobs) {
    const opened = openBlob(link.keys, blob.id, blob.body);
    if (typeof opened === 'string') {
      unopened.push({ ...blob, state: opened, body: opened === 'newer' ? blob.body : null });
      continue;
    }
    const name = `${opened.type} ${opened.id}`;
    byRecord.set(name, [...(byRecord.get(name) ?? []), { ...opened, blob }]);
    if (opened.chunk) await link.pause();
  }

  if (byRecord.size > 0) await link.onContact();
  await link.db.write(async (tx) => {
    for (const blob of unopened) {
      const record = await syncBlobRepository.putUnopened(tx, blob);
      const canMend =
        record && blob.state === 'unreadable' && (await versionRepository.get(tx, record.type, record.id));
      if (canMend) await syncPendingRepository.set(tx, record, true);
    }
    for (const parts of byRecord.values()) await storeRecord(tx, link, parts);
    await alongside?.(tx);
  });
}
