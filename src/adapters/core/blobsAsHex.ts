import { hex } from '@scure/base';
import type { SqlConnection, SqlValue } from '../../ports/sql';

type Cells = Record<string, SqlValue>;

interface HexReading {
  query: string;
  blobColumns: string[];
}

function hexReadingOf(query: string, rows: readonly Cells[]): HexReading | null {
  const columns = Object.keys(rows[0] ?? {});
  const blobColumns = columns.filter((name) => rows.some((row) => row[name] instanceof Uint8Array));
  if (blobColumns.length === 0) return null;
  const selected = columns.map((name) =>
    blobColumns.includes(name) ? `hex("${name}") AS "${name}"` : `"${name}"`,
  );
  return { query: `SELECT ${selected.join()} FROM (${query})`, blobColumns };
}

/**
 * In a browser, expo-sqlite hands back a blob as a view of SQLite's whole heap. Later rows overwrite it,
 * and each reply copies all 17 MB. So a query that is seen to give blobs is read as hex from then on.
 */
export function withBlobsAsHex(connection: SqlConnection): SqlConnection {
  const readings = new Map<string, HexReading>();

  async function all(query: string, values: readonly SqlValue[]): Promise<Cells[]> {
    const known = readings.get(query);
    const rows = await connection.all<Cells>(known?.query ?? query, values);
    if (known) {
      for (const row of rows) {
        for (const name of known.blobColumns) row[name] = row[name] ? hex.decode(row[name] as string) : null;
      }
      return rows;
    }
    const reading = hexReadingOf(query, rows);
    if (!reading) return rows;
    readings.set(query, reading);
    return all(query, values);
  }

  return { ...connection, all: all as SqlConnection['all'] };
}
