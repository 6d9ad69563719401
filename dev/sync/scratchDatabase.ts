import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, type QueryResultRow } from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

export interface ScratchDatabase {
  url: string;
  /** Every row of every table, as the bytes that it holds. */
  dump(): Promise<Buffer>;
  drop(): Promise<void>;
}

/** `DATABASE_URL`, or else the local server as the current user. Its socket needs no password. */
function serverUrl(): string {
  const socket = SOCKET_FOLDERS.find((folder) =>
    existsSync(`${folder}/.s.PGSQL.${process.env.PGPORT ?? 5432}`),
  );
  const local = new URLSearchParams({
    host: process.env.PGHOST ?? socket ?? 'localhost',
    user: process.env.PGUSER ?? userInfo().username,
  });
  return process.env.DATABASE_URL || `postgres:///postgres?${local}`;
}

export async function queryOnce<Row extends QueryResultRow>(url: string, statement: string): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `cobblewatt_scratch_${randomBytes(8).toString('hex')}`;
  await queryOnce(serverUrl(), `CREATE DATABASE ${name}`).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL is needed: start the local server with a role for this user that may create databases, or set DATABASE_URL (${error.message || error.code}).`,
    );
  });
  // Not `URL`, which refuses the user without a host that a socket's address has.
  const url = serverUrl().replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);
  return {
    url,
    drop: async () => void (await queryOnce(serverUrl(), `DROP DATABASE IF EXISTS ${name}`)),
    async dump() {
      const cells: unknown[] = [];
      for (const { tablename } of await queryOnce(
        url,
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
      )) {
        cells.push(
          ...(await queryOnce(url, `TABLE ${tablename}`)).flatMap((row) => Object.values(row).flat()),
        );
      }
      return Buffer.concat(cells.map((cell) => (Buffer.isBuffer(cell) ? cell : Buffer.from(` ${cell} `))));
    },
  };
}
