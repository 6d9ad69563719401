import type { Stamp } from '../domain/records/versions';
import type { SqlConnection, SqlValue } from '../ports/sql';
import { createEmitter, type Unsubscribe } from '../utils/emitter';
import { Refusal } from '../utils/refusal';
import { createSerialQueue } from '../utils/serialQueue';

export interface Reader {
  all<Row>(query: string, values?: readonly SqlValue[]): Promise<Row[]>;
  first<Row>(query: string, values?: readonly SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends Reader {
  run(statement: string, values?: readonly SqlValue[]): Promise<void>;
  /** Names a table whose readers must look again once this commits. */
  changed(table: string): void;
  /** Now, on this device: what edits in this transaction are stamped with. */
  stamp: Stamp;
}

/**
 * One queue holds every read and write, so nothing sees half a transaction. Inside `read` and `write`,
 * use the argument: a call on the database itself would wait for the job that made it.
 */
export interface Database extends Reader {
  read<Result>(job: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(job: (tx: Transaction) => Promise<Result>): Promise<Result>;
  onChange(listener: (tables: ReadonlySet<string>) => void): Unsubscribe;
  close(): Promise<void>;
}

interface DatabaseOptions {
  stampNow(): Stamp;
  /** Brings derived tables up to date inside the transaction that outdated them. */
  beforeCommit(tx: Transaction, tables: ReadonlySet<string>): Promise<void>;
}

const refuseWrite = (cause: unknown): never => {
  throw new Refusal('errors.writeFailed', {}, { cause });
};

export async function inTransaction<Result>(
  connection: SqlConnection,
  job: () => Promise<Result>,
): Promise<Result> {
  await connection.exec('BEGIN IMMEDIATE').catch(refuseWrite);
  try {
    const result = await job();
    await connection.exec('COMMIT').catch(refuseWrite);
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do so twice.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection, options: DatabaseOptions): Database {
  const enqueue = createSerialQueue();
  const changes = createEmitter<ReadonlySet<string>>();
  const reader: Reader = {
    all: (query, values = []) => connection.all(query, values),
    first: async <Row>(query: string, values: readonly SqlValue[] = []) =>
      (await connection.all<Row>(query, values))[0] ?? null,
  };

  async function write<Result>(job: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const tables = new Set<string>();
    const tx: Transaction = {
      ...reader,
      run: (statement, values = []) => connection.run(statement, values).catch(refuseWrite),
      changed: (table) => void tables.add(table),
      stamp: options.stampNow(),
    };
    const result = await inTransaction(connection, async () => {
      const outcome = await job(tx);
      await options.beforeCommit(tx, tables);
      return outcome;
    });
    if (tables.size > 0) changes.emit(tables);
    return result;
  }

  return {
    all: (query, values) => enqueue(() => reader.all(query, values)),
    first: (query, values) => enqueue(() => reader.first(query, values)),
    read: (job) => enqueue(() => job(reader)),
    write: (job) => enqueue(() => write(job)),
    onChange: changes.subscribe,
    close: () => enqueue(() => connection.close()),
  };
}
