import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../../ports/sql';
import { connectionTo } from './sqliteConnection';

export const sqliteDriver: SqlDriver = {
  open: async (fileName) => connectionTo(await openDatabaseAsync(fileName)),
  remove: (fileName) => deleteDatabaseAsync(fileName),
};
