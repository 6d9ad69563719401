import type { Stamp } from '../domain/records/versions';
import type { SqlConnection } from '../ports/sql';
import { Refusal } from '../utils/refusal';
import { createDatabase, inTransaction, type Database } from './database';
import { SCHEMA_STEPS } from './migrations';
import { refreshRideRollups } from './rideRollups';

/** Each step commits together with its number, so an interrupted upgrade resumes where it stopped. */
export async function migrate(connection: SqlConnection, steps: readonly string[]): Promise<void> {
  const [{ user_version: applied }] = await connection.all<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (applied > steps.length) throw new Refusal('errors.newerData');
  for (let version = applied + 1; version <= steps.length; version++) {
    await inTransaction(connection, () =>
      connection.exec(`${steps[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}

/** A database that will not open is closed and left exactly as it was. */
export async function openDatabase(connection: SqlConnection, stampNow: () => Stamp): Promise<Database> {
  try {
    await connection.exec('PRAGMA busy_timeout = 10000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await migrate(connection, SCHEMA_STEPS);
  } catch (cause) {
    await connection.close();
    throw cause instanceof Refusal ? cause : new Refusal('errors.databaseUnreadable', {}, { cause });
  }
  return createDatabase(connection, {
    stampNow,
    async beforeCommit(tx, tables) {
      if (tables.has('rides')) await refreshRideRollups(tx);
    },
  });
}
