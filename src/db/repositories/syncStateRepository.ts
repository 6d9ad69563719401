import type { SyncState } from '../../domain/sync/state';
import type { Reader, Transaction } from '../database';

export const syncStateRepository = {
  async get<Key extends keyof SyncState>(reader: Reader, key: Key): Promise<SyncState[Key] | null> {
    const row = await reader.first<{ value: string }>('SELECT value FROM sync_state WHERE key = ?', [key]);
    return row && (JSON.parse(row.value) as SyncState[Key]);
  },

  async set<Key extends keyof SyncState>(
    tx: Transaction,
    key: Key,
    value: SyncState[Key] | null,
  ): Promise<void> {
    if (value === null) await tx.run('DELETE FROM sync_state WHERE key = ?', [key]);
    else
      await tx.run('INSERT OR REPLACE INTO sync_state (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    tx.changed('sync_state');
  },
};
