import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from '../../ports/sql';

export function connectionTo(database: SQLiteDatabase): SqlConnection {
  return {
    exec: (statements) => database.execAsync(statements),
    run: async (statement, values) => void (await database.runAsync(statement, [...values])),
    all: (query, values) => database.getAllAsync(query, [...values]),
    close: () => database.closeAsync(),
  };
}
