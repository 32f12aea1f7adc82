import type { Database, DatabaseFile, SqlValue } from '../database';
import { ensureEqual, ensureRejects, type Contract } from './contract';

async function using(file: DatabaseFile, work: (database: Database) => Promise<void>): Promise<void> {
  const database = await file.open();
  try {
    await work(database);
  } finally {
    await database.close();
  }
}

const withEmptyTable =
  (check: (database: Database) => Promise<void>): Contract[string] =>
  ({ database: file }) =>
    using(file, async (database) => {
      await database.query('DROP TABLE IF EXISTS checks');
      await database.query('CREATE TABLE checks (id INTEGER PRIMARY KEY, value)');
      await check(database);
    });

const insert = (database: Database, value: SqlValue) => database.query('INSERT INTO checks (value) VALUES (?)', value);

async function valuesIn(database: Database): Promise<SqlValue[]> {
  const rows = await database.query<{ value: SqlValue }>('SELECT value FROM checks ORDER BY id');
  return rows.map(({ value }) => value);
}

export const databaseContract: Contract = {
  'gives back every kind of value': withEmptyTable(async (database) => {
    const blobs = [Uint8Array.of(9, 0, 255, 9).subarray(1, 3), Uint8Array.of(3, 4)];
    const values = [null, 0, -1.5, 1_800_000_000_000, Number.MAX_SAFE_INTEGER, '', `Öz "'; -- 🎙`, ...blobs];
    for (const value of values) ensureEqual(await insert(database, value), []);
    ensureEqual(await valuesIn(database), values);
  }),

  async 'keeps what was committed, and only that'(ports) {
    await withEmptyTable(async (database) => {
      for (const end of ['ROLLBACK', 'COMMIT', null]) {
        await database.query('BEGIN');
        await insert(database, end);
        if (end) await database.query(end);
      }
    })(ports);
    await using(ports.database, async (database) => ensureEqual(await valuesIn(database), ['COMMIT']));
  },

  'goes on after a failed statement': withEmptyTable(async (database) => {
    await insert(database, 'first');
    await ensureRejects(database.query('INSERT INTO checks VALUES (1, 0)'), 'storage-failed');
    await ensureRejects(database.query('SELECT * FROM missing'), 'storage-failed');
    ensureEqual(await valuesIn(database), ['first']);
  }),

  'names a full disk': withEmptyTable(async (database) => {
    // This stops the file from growing, until the connection closes.
    await database.query('PRAGMA max_page_count = 1');
    await ensureRejects(insert(database, new Uint8Array(1_000_000)), 'storage-full');
    ensureEqual(await valuesIn(database), []);
  }),

  async 'names damage, and starts empty once the file is set aside'(ports) {
    await withEmptyTable(async (database) => {
      await database.query('PRAGMA writable_schema = ON');
      await database.query("UPDATE sqlite_master SET sql = 'CREATE nonsense'");
    })(ports);
    try {
      const read = using(ports.database, async (database) => void (await valuesIn(database)));
      await ensureRejects(read, 'database-damaged');
    } finally {
      await ports.database.setAside();
    }
    await using(ports.database, async (database) =>
      ensureEqual(await database.query('SELECT * FROM sqlite_master'), []),
    );
  },
};
