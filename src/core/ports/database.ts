export type SqlValue = string | number | Uint8Array | null;

export type Statement = readonly [sql: string, ...params: SqlValue[]];

/**
 * One SQLite connection. The engine makes one call at a time and runs its own transactions.
 * Calls reject with `storage-full`, `database-damaged` or `storage-failed`.
 */
export interface Database {
  /** Runs one statement and gives its rows, if it has any. */
  query<Row>(...statement: Statement): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  /** Creates the database if there is none. */
  open(): Promise<Database>;
  /** Keeps the closed, damaged database under another name, so that the next `open` starts an empty one. */
  setAside(): Promise<void>;
}
