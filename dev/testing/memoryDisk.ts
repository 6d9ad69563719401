import initSqlJs, { type Database } from 'sql.js';
import type { SqlConnection, SqlDriver, SqlValue } from '../../src/ports/sql';

/** Real SQLite in memory. Its databases outlive the app, as files do. */
export interface MemoryDisk extends SqlDriver {
  /** Sees each statement first. Throw from it to play a full disk, or call `cutOff` to play a kill. */
  beforeStatement?(statement: string): void;
  /** Open transactions are lost, and no connection made so far ever answers again. */
  cutOff(): void;
  bytesOf(fileName: string): Uint8Array;
}

const engine = initSqlJs();

function rowsOf<Row>(database: Database, query: string, values: readonly SqlValue[]): Row[] {
  const statement = database.prepare(query, [...values]);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

export function createMemoryDisk(contents: Record<string, Uint8Array> = {}): MemoryDisk {
  const databases = new Map<string, Database>();
  let life = 0;

  function connect(database: Database): SqlConnection {
    const ownLife = life;
    async function attempt<Result>(statement: string, job: () => Result): Promise<Result> {
      if (ownLife === life) disk.beforeStatement?.(statement);
      return ownLife === life ? job() : new Promise(() => undefined);
    }
    return {
      exec: (statements) => attempt(statements, () => void database.exec(statements)),
      run: (statement, values) => attempt(statement, () => void database.run(statement, [...values])),
      all: (query, values) => attempt(query, () => rowsOf(database, query, values)),
      close: async () => undefined,
    };
  }

  const disk: MemoryDisk = {
    async open(fileName) {
      const database = databases.get(fileName) ?? new (await engine).Database(contents[fileName]);
      databases.set(fileName, database);
      return connect(database);
    },
    remove: async (fileName) => void databases.delete(fileName),
    bytesOf: (fileName) => databases.get(fileName)?.export() ?? new Uint8Array(),
    cutOff() {
      life++;
      // The savepoint opens a transaction if there is none, so that the rollback always has one.
      for (const database of databases.values()) database.exec('SAVEPOINT cut_off; ROLLBACK');
    },
  };
  return disk;
}
