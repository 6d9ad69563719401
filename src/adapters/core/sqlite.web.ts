import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '../../ports/sql';
import { connectionTo } from './sqliteConnection';

const LOCK_NAME = 'cobblewatt-database';
// Long enough for the page before a reload to let go.
const PATIENCE_MS = 700;
let ownership: Promise<void> | undefined;

/** Only one tab can have the database's files open. The lock is held until this tab closes. */
function ownDatabase(onWaiting: () => void): Promise<void> {
  return (ownership ??= new Promise((resolve, reject) => {
    const impatience = setTimeout(onWaiting, PATIENCE_MS);
    navigator.locks
      .request(LOCK_NAME, () => {
        clearTimeout(impatience);
        resolve();
        return new Promise(() => undefined);
      })
      .catch(reject);
  }));
}

const hasBlob = (row: object): boolean => Object.values(row).some((cell) => cell instanceof Uint8Array);

/** In a browser `getAllAsync` corrupts blobs when there are several rows, so those are read one by one. */
async function allRows<Row>(
  database: SQLiteDatabase,
  query: string,
  values: readonly SqlValue[],
): Promise<Row[]> {
  const rows = await database.getAllAsync<Row & object>(query, [...values]);
  if (rows.length < 2 || !rows.some(hasBlob)) return rows;
  const intact: Row[] = [];
  for await (const row of database.getEachAsync<Row>(query, [...values])) intact.push(row);
  return intact;
}

export const sqliteDriver: SqlDriver = {
  async open(fileName, onWaiting) {
    await ownDatabase(onWaiting);
    const database = await openDatabaseAsync(fileName);
    return { ...connectionTo(database), all: (query, values) => allRows(database, query, values) };
  },
  remove: (fileName) => deleteDatabaseAsync(fileName),
};
