export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs one or more statements that take no values. */
  exec(statements: string): Promise<void>;
  run(statement: string, values: readonly SqlValue[]): Promise<void>;
  all<Row>(query: string, values: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** `onWaiting` is called if another window holds the database; this one opens it once that closes. */
  open(fileName: string, onWaiting: () => void): Promise<SqlConnection>;
  /** Deletes a database that is closed. */
  remove(fileName: string): Promise<void>;
}
