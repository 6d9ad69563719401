import { EMPTY_DIGEST, xorTags } from '../../contracts/sync';
import { HEADER, type BlobState, type KnownPart, type RecordKey } from '../../domain/sync/parts';
import type { SyncState } from '../../domain/sync/state';
import type { Reader, Transaction } from '../database';
import { syncStateRepository } from './syncStateRepository';

export interface KnownBlob {
  id: string;
  tag: string;
  state: BlobState;
  /** The sealed bytes, kept only until they can be used. */
  body: Uint8Array | null;
}

export interface RecordBlob extends KnownBlob, KnownPart {
  chunkCount: number;
}

export interface TagChange {
  from: string | undefined;
  to: string;
}

const feedOf = async (reader: Reader): Promise<SyncState['feed']> =>
  (await syncStateRepository.get(reader, 'feed')) ?? { cursor: 0, digest: EMPTY_DIGEST };

const countWhere = async (
  reader: Reader,
  column: 'state' | 'part',
  value: string | number,
): Promise<number> =>
  (
    await reader.all<{ count: number }>(`SELECT count(*) AS count FROM sync_blobs WHERE ${column} = ?`, [
      value,
    ])
  )[0].count;

/** What the server holds, as far as this device knows. */
export const syncBlobRepository = {
  feed: feedOf,
  countIn: (reader: Reader, state: BlobState): Promise<number> => countWhere(reader, 'state', state),
  countRecords: (reader: Reader): Promise<number> => countWhere(reader, 'part', HEADER),

  async find(reader: Reader, ids: readonly string[]): Promise<Map<string, Omit<KnownBlob, 'body'>>> {
    const rows = await reader.all<Omit<KnownBlob, 'body'>>(
      `SELECT id, tag, state FROM sync_blobs WHERE id IN (${ids.map(() => '?').join()})`,
      ids,
    );
    return new Map(rows.map((row) => [row.id, row]));
  },

  ofRecord: (reader: Reader, { type, id }: RecordKey): Promise<RecordBlob[]> =>
    reader.all(
      'SELECT id, tag, state, part, revision, chunk_count AS chunkCount, body FROM sync_blobs WHERE type = ? AND record_id = ?',
      [type, id],
    ),

  parked: (reader: Reader): Promise<(KnownBlob & { body: Uint8Array })[]> =>
    reader.all("SELECT id, tag, state, body FROM sync_blobs WHERE state = 'newer'"),

  put: (tx: Transaction, record: RecordKey, blob: RecordBlob): Promise<void> =>
    tx.run(
      `INSERT OR REPLACE INTO sync_blobs (id, tag, state, body, type, record_id, part, revision, chunk_count)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        blob.id,
        blob.tag,
        blob.state,
        blob.body,
        record.type,
        record.id,
        blob.part,
        blob.revision,
        blob.chunkCount,
      ],
    ),

  /** Notes a blob that would not open. Gives the record that its id stood for before, if that is known. */
  async putUnopened(tx: Transaction, { id, tag, state, body }: KnownBlob): Promise<RecordKey | null> {
    await tx.run(
      `INSERT INTO sync_blobs (id, tag, state, body) VALUES (?, ?, ?, ?) ON CONFLICT (id)
       DO UPDATE SET tag = excluded.tag, state = excluded.state, body = excluded.body, revision = NULL`,
      [id, tag, state, body],
    );
    return tx.first(
      'SELECT type, record_id AS id FROM sync_blobs WHERE sync_blobs.id = ? AND type IS NOT NULL',
      [id],
    );
  },

  /** Moves the cursor, and keeps the digest in step with the tags that this transaction stored. */
  async advance(
    tx: Transaction,
    changes: readonly TagChange[],
    moveCursor: (cursor: number) => number,
  ): Promise<void> {
    const { cursor, digest } = await feedOf(tx);
    await syncStateRepository.set(tx, 'feed', {
      cursor: moveCursor(cursor),
      digest: changes.reduce((sum, { from = EMPTY_DIGEST, to }) => xorTags(sum, xorTags(from, to)), digest),
    });
  },

  async forgetAll(tx: Transaction): Promise<void> {
    await tx.run('DELETE FROM sync_blobs');
    await syncStateRepository.set(tx, 'feed', null);
  },
};
