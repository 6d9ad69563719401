import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../../ports/sql';
import { withBlobsAsHex } from './blobsAsHex';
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

export const sqliteDriver: SqlDriver = {
  async open(fileName, onWaiting) {
    await ownDatabase(onWaiting);
    return withBlobsAsHex(connectionTo(await openDatabaseAsync(fileName)));
  },
  remove: (fileName) => deleteDatabaseAsync(fileName),
};
