import type { Database, DatabaseFile, SqlValue, Statement } from '../ports/database';
import { isDetails, isJob, isPreset, isTagList, liesInTakes, parsedCell } from './intact';

type Row = Record<string, SqlValue>;

/** In the order in which they refer to each other, each with the test of a row that is worth keeping. */
const SHARED_TABLES: Record<string, (row: Row) => boolean> = {
  settings: ({ value }) => parsedCell(value) !== undefined,
  tags: () => true,
  presets: ({ body }) => isPreset(parsedCell(body)),
  jobs: ({ body }) => isJob(parsedCell(body)),
  looseSecrets: () => true,
};
const TABLES_BY_DICTATION = ['versions', 'takeUses', 'marks'];

const WITHOUT_HISTORY = { version: null, redoTip: null, frames: 0, sentVersion: null };

/**
 * Reads what a damaged database still gives, as statements for a new one. A dictation whose history cannot be read
 * in full keeps its name and tags, and gets its takes back from the rebuild.
 */
export async function rescueRows(file: DatabaseFile): Promise<Statement[]> {
  const database = await file.open().catch(() => null);
  if (!database) return [];
  try {
    const statements: Statement[] = [];
    for (const [table, isIntact] of Object.entries(SHARED_TABLES)) {
      for (const row of await rowsOf(database, table)) if (isIntact(row)) statements.push(insert(table, row));
    }
    for (const dictation of await rowsOf(database, 'dictations')) {
      const history = await historyOf(database, dictation.id!).catch(() => null);
      const tagIds = isTagList(parsedCell(dictation.tagIds)) ? dictation.tagIds! : '[]';
      const details = isDetails(parsedCell(dictation.details)) ? dictation.details! : '{}';
      statements.push(insert('dictations', { ...dictation, tagIds, details, ...(history ? {} : WITHOUT_HISTORY) }));
      for (const statement of history ?? []) statements.push(statement);
    }
    return statements;
  } finally {
    await database.close().catch(() => {});
  }
}

async function historyOf(database: Database, id: SqlValue): Promise<Statement[] | null> {
  const takes = await database.query<Row>(
    'SELECT takes.* FROM takeUses JOIN takes ON id = takeId WHERE dictationId = ?',
    id,
  );
  const lengths = new Map(takes.map((take) => [String(take.id), { frames: Number(take.frames) }]));
  let statements = takes.map((row) => insert('takes', row));
  for (const table of TABLES_BY_DICTATION) {
    const rows = await database.query<Row>(`SELECT * FROM ${table} WHERE dictationId = ?`, id);
    if (table === 'versions' && !rows.every(({ added }) => liesInTakes(parsedCell(added), lengths))) return null;
    statements = statements.concat(rows.map((row) => insert(table, row)));
  }
  return statements;
}

function rowsOf(database: Database, table: string): Promise<Row[]> {
  return database.query<Row>(`SELECT * FROM ${table}`).catch(() => []);
}

/** Duplicates share takes, so a row can come twice. */
function insert(table: string, row: Row): Statement {
  const columns = Object.keys(row);
  return [
    `INSERT OR IGNORE INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    ...Object.values(row),
  ];
}
