import type { Statement } from '../ports/database';

/** SQL that moves any number of a table's rows as one JSON array, in one statement. */
export function jsonTable<Row>(table: string, columns: Record<keyof Row & string, 'key' | 'value' | 'json'>) {
  const entries = Object.entries<string>(columns);
  const names = entries.map(([name]) => name);
  const fields = entries.map(([name, kind]) => `'${name}', ${kind === 'json' ? `json(${name})` : name}`);
  const updates = entries.filter(([, kind]) => kind !== 'key').map(([name]) => `${name} = excluded.${name}`);
  const upsert = `INSERT INTO ${table} (${names.join()})
    SELECT ${names.map((name) => `value ->> '${name}'`).join()} FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET ${updates.join()}`;
  return {
    /** Read it with `Store.readJson`. */
    select: (rest = '') =>
      `SELECT json_group_array(json_object(${fields.join()})) FROM (SELECT * FROM ${table} ${rest})`,
    put: (rows: readonly Row[]): Statement => [upsert, JSON.stringify(rows)],
  };
}
