import type { Stamps } from '../../domain/records/versions';
import type { Reader, Transaction } from '../database';

export interface StoredVersion {
  stamps: Stamps;
  deleted: boolean;
}

export interface RecordChange {
  type: string;
  id: string;
  /** Rises with every write on this device. */
  revision: number;
}

/** The stamps of every record, and the tombstones of those deleted. */
export const versionRepository = {
  async get(
    reader: Reader,
    type: string,
    id: string,
  ): Promise<(StoredVersion & { revision: number }) | null> {
    const row = await reader.first<{ stamps: string; deleted: number; revision: number }>(
      'SELECT stamps, deleted, revision FROM record_versions WHERE type = ? AND id = ?',
      [type, id],
    );
    return (
      row && { stamps: JSON.parse(row.stamps) as Stamps, deleted: row.deleted === 1, revision: row.revision }
    );
  },

  async put(tx: Transaction, type: string, id: string, { stamps, deleted }: StoredVersion): Promise<void> {
    await tx.run('INSERT OR REPLACE INTO record_versions (type, id, stamps, deleted) VALUES (?, ?, ?, ?)', [
      type,
      id,
      JSON.stringify(stamps),
      deleted ? 1 : 0,
    ]);
    tx.changed('record_versions');
  },

  async unknownFields(reader: Reader, type: string, id: string): Promise<Record<string, unknown>> {
    const row = await reader.first<{ fields: string }>(
      'SELECT fields FROM unknown_fields WHERE type = ? AND id = ?',
      [type, id],
    );
    return row ? (JSON.parse(row.fields) as Record<string, unknown>) : {};
  },

  keepUnknownFields: (
    tx: Transaction,
    type: string,
    id: string,
    fields: Record<string, unknown>,
  ): Promise<void> =>
    tx.run('INSERT OR REPLACE INTO unknown_fields (type, id, fields) VALUES (?, ?, ?)', [
      type,
      id,
      JSON.stringify(fields),
    ]),

  count: async (reader: Reader): Promise<number> =>
    (await reader.all<{ count: number }>('SELECT count(*) AS count FROM record_versions'))[0].count,

  changedSince(reader: Reader, revision: number, limit: number): Promise<RecordChange[]> {
    return reader.all(
      'SELECT type, id, revision FROM record_versions WHERE revision > ? ORDER BY revision LIMIT ?',
      [revision, limit],
    );
  },
};
