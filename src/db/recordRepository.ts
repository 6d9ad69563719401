import type { ZodType } from 'zod';
import { restamp, type RecordVersion, type Stamp } from '../domain/records/versions';
import type { SqlValue } from '../ports/sql';
import { Refusal } from '../utils/refusal';
import type { Reader, Transaction } from './database';
import { versionRepository } from './repositories/versionRepository';
import { columnName, fromCell, selectExpression, toCell, type ColumnKind, type Row } from './rowMapping';

interface Identified {
  id: string;
}

export interface RecordTable<Item extends Identified> {
  /** The record's name in sync and backups. */
  type: string;
  table: string;
  schema: ZodType<Item>;
  columns: Record<Exclude<keyof Item, 'id'>, ColumnKind>;
  /** A table of `(id, packed)` for the record's packed columns, which never change once written. */
  payloadTable?: string;
}

/** The one write path of a synced entity: every change is stamped, and every delete leaves a tombstone. */
export interface RecordRepository<Item extends Identified> extends RecordTable<Item> {
  get(reader: Reader, id: string): Promise<Item | null>;
  /** `clause` is what follows `FROM <table>`. */
  select(reader: Reader, clause: string, values?: readonly SqlValue[]): Promise<Item[]>;
  selectFields<Field extends keyof Item & string>(
    reader: Reader,
    fields: readonly Field[],
    clause: string,
    values?: readonly SqlValue[],
  ): Promise<Pick<Item, Field>[]>;
  readPayload(reader: Reader, id: string): Promise<Uint8Array | null>;
  insert(tx: Transaction, item: Item, extras?: { payload?: Uint8Array; stamp?: Stamp }): Promise<void>;
  /** Stamps only the fields that really differ. */
  update(tx: Transaction, id: string, changes: Partial<Omit<Item, 'id'>>): Promise<void>;
  remove(tx: Transaction, id: string): Promise<void>;
  /** The record as stored, for sync and backups. */
  readVersion(reader: Reader, id: string): Promise<RecordVersion | null>;
  /** Stores a version with the stamps that it came with. The caller has merged and validated it. */
  writeVersion(tx: Transaction, version: RecordVersion, payload?: Uint8Array): Promise<void>;
}

/** What sync and backups use of a repository, whatever its entity. */
export type AnyRecordRepository = Pick<
  RecordRepository<Identified>,
  'type' | 'table' | 'schema' | 'payloadTable' | 'readPayload' | 'readVersion' | 'writeVersion'
>;

export function createRecordRepository<Item extends Identified>(
  spec: RecordTable<Item>,
): RecordRepository<Item> {
  const { type, table, payloadTable } = spec;
  const kinds: Record<string, ColumnKind> = { id: 'plain', ...spec.columns };
  const allFields = Object.keys(kinds);
  const dataFields = Object.keys(spec.columns);
  const upsert = `INSERT INTO ${table} (${allFields.map(columnName).join()}) VALUES (${allFields.map(() => '?').join()})
    ON CONFLICT (id) DO UPDATE SET ${dataFields
      .map(columnName)
      .map((name) => `${name} = excluded.${name}`)
      .join()}`;

  async function selectFields<Result>(
    reader: Reader,
    fields: readonly string[],
    clause: string,
    values: readonly SqlValue[] = [],
    asStored = false,
  ): Promise<Result[]> {
    const expressions = fields.map((field) =>
      selectExpression(table, field, asStored ? 'plain' : kinds[field]),
    );
    const rows = await reader.all<Row>(`SELECT ${expressions.join()} FROM ${table} ${clause}`, values);
    return rows.map((row) => {
      const item: Record<string, unknown> = {};
      for (const field of fields) item[field] = fromCell(kinds[field], row[field]);
      return item as Result;
    });
  }

  async function readVersion(reader: Reader, id: string): Promise<RecordVersion | null> {
    const stored = await versionRepository.get(reader, type, id);
    if (!stored) return null;
    const [fields = null] = await selectFields<RecordVersion['fields']>(
      reader,
      dataFields,
      'WHERE id = ?',
      [id],
      true,
    );
    return { type, id, fields, stamps: stored.stamps };
  }

  async function writeVersion(
    tx: Transaction,
    { id, fields, stamps }: RecordVersion,
    payload?: Uint8Array,
  ): Promise<void> {
    if (fields) await tx.run(upsert, [id, ...dataFields.map((field) => toCell(kinds[field], fields[field]))]);
    else await tx.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
    if (fields && payload)
      await tx.run(`INSERT OR REPLACE INTO ${payloadTable} (id, packed) VALUES (?, ?)`, [id, payload]);
    await versionRepository.put(tx, type, id, { stamps, deleted: !fields });
    tx.changed(table);
  }

  return {
    ...spec,
    selectFields,
    readVersion,
    writeVersion,
    select: (reader, clause, values) => selectFields(reader, allFields, clause, values),
    get: async (reader, id) => (await selectFields<Item>(reader, allFields, 'WHERE id = ?', [id]))[0] ?? null,

    async readPayload(reader, id) {
      if (!payloadTable) return null;
      const row = await reader.first<{ packed: Uint8Array }>(
        `SELECT packed FROM ${payloadTable} WHERE id = ?`,
        [id],
      );
      return row?.packed ?? null;
    },

    async insert(tx, { id, ...fields }, { payload, stamp = tx.stamp } = {}) {
      if (await versionRepository.get(tx, type, id))
        throw new Error(`The ${type} id ${id} has been used before`);
      await writeVersion(tx, { type, id, fields, stamps: { created: stamp, fields: {} } }, payload);
    },

    async update(tx, id, changes) {
      const current = await readVersion(tx, id);
      if (!current?.fields) throw new Refusal('errors.gone');
      const { fields } = current;
      const differing = Object.entries(changes).filter(
        ([field, value]) =>
          value !== undefined && toCell(kinds[field], value) !== toCell(kinds[field], fields[field]),
      );
      if (differing.length === 0) return;
      const stamps = restamp(
        current.stamps,
        differing.map(([field]) => field),
        tx.stamp,
      );
      await writeVersion(tx, { type, id, fields: { ...fields, ...Object.fromEntries(differing) }, stamps });
    },

    remove: (tx, id) =>
      writeVersion(tx, { type, id, fields: null, stamps: { created: tx.stamp, fields: {} } }),
  };
}
