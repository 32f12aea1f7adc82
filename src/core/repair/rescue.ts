import type { Statement } from '../ports/database';
import type { Platform } from '../ports/platform';
import { isJob, isPreset, parsedCell } from '../store/intact';
import { insert, readableRows, type Row } from './readable-rows';
import { rescueDictations } from './rescue-dictations';

/** The tables that refer to no other, each with its columns and the test of a row that is worth keeping. */
const PLAIN_TABLES: Record<string, [columns: string, isIntact: (row: Row) => boolean]> = {
  settings: ['key, value', ({ value }) => parsedCell(value) !== undefined],
  tags: ['id, label', ({ id, label }) => typeof id === 'string' && typeof label === 'string'],
  presets: ['id, body', ({ body }) => isPreset(parsedCell(body))],
  jobs: ['id, body', ({ body }) => isJob(parsedCell(body))],
  looseSecrets: ['ref', () => true],
};

/** Reads what a damaged database still gives, as statements that a new one takes, and takes again. */
export async function rescueRows({ database: file, files }: Platform): Promise<Statement[]> {
  const database = await file.open().catch(() => null);
  if (!database) return [];
  try {
    const statements = await rescueDictations(database, files);
    for (const [table, [columns, isIntact]] of Object.entries(PLAIN_TABLES)) {
      const rows = await readableRows(database, table, columns);
      for (const row of rows.filter(isIntact)) statements.push(insert(table, row));
    }
    return statements;
  } finally {
    await database.close().catch(() => {});
  }
}
