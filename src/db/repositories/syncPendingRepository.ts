import type { RecordKey } from '../../domain/sync/parts';
import type { Reader, Transaction } from '../database';

export interface PendingRecord extends RecordKey {
  /** 1 for a tombstone. */
  deleted: number;
}

/** Records that differ from what the feed last showed. While linked, a trigger adds each one that is written. */
export const syncPendingRepository = {
  count: async (reader: Reader): Promise<number> =>
    (await reader.all<{ count: number }>('SELECT count(*) AS count FROM sync_pending'))[0].count,

  /** The latest written come first. */
  unsent: (reader: Reader): Promise<PendingRecord[]> =>
    // CROSS JOIN makes SQLite start from the few pending rows, not from every record.
    reader.all(
      'SELECT type, id, deleted FROM sync_pending CROSS JOIN record_versions USING (type, id) WHERE NOT is_sent ORDER BY revision DESC',
    ),

  set: (tx: Transaction, { type, id }: RecordKey, isPending: boolean): Promise<void> =>
    tx.run(
      isPending
        ? 'INSERT OR REPLACE INTO sync_pending (type, id) VALUES (?, ?)'
        : 'DELETE FROM sync_pending WHERE type = ? AND id = ?',
      [type, id],
    ),

  /** Does nothing if the record has been edited since that revision. */
  markSent: (tx: Transaction, revision: number): Promise<void> =>
    tx.run(
      'UPDATE sync_pending SET is_sent = 1 WHERE (type, id) = (SELECT type, id FROM record_versions WHERE revision = ?)',
      [revision],
    ),

  clearSent: (tx: Transaction): Promise<void> => tx.run('DELETE FROM sync_pending WHERE is_sent'),
  clear: (tx: Transaction): Promise<void> => tx.run('DELETE FROM sync_pending'),
  addEverything: (tx: Transaction): Promise<void> =>
    tx.run('INSERT OR REPLACE INTO sync_pending (type, id) SELECT type, id FROM record_versions'),
};
