import type { Database, SqlValue, Statement } from '../ports/database';

export type Row = Record<string, SqlValue>;

export const rowsOrNone = (database: Database, ...statement: Statement): Promise<Row[]> =>
  database.query<Row>(...statement).catch(() => []);

/** Where a table cannot be read through, its index still names the rows, so a bad page costs only those on it. */
export async function readableRows(database: Database, table: string, columns: string): Promise<Row[]> {
  const select = `SELECT ${columns} FROM ${table}`;
  const whole = await database.query<Row>(select).catch(() => null);
  if (whole) return whole;
  const indexed = await rowsOrNone(database, `SELECT rowid FROM ${table} ORDER BY id`);
  const rows: Row[] = [];
  for (const rowid of indexed.map((row) => Number(row.rowid)).sort((a, b) => a - b)) {
    rows.push(...(await rowsOrNone(database, `${select} WHERE rowid = ?`, rowid)));
  }
  return rows;
}

/** A row with an empty cell or a key that is taken is left out. */
export function insert(table: string, row: Row): Statement {
  const columns = Object.keys(row);
  return [
    `INSERT OR IGNORE INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    ...Object.values(row),
  ];
}
