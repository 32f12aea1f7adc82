import pLimit from 'p-limit';
import { AppError, hasCode, messageOf } from '../errors';
import type { Database, DatabaseFile, Statement } from '../ports/database';
import { MIGRATIONS } from './schema';

/** The database, one caller at a time, so that nobody reads half of another's transaction. */
export class Store {
  onDamage: () => Promise<void> = async () => {};
  private readonly queue = pLimit(1);
  private rollbackOwed = false;

  private constructor(private readonly database: Database) {}

  static async open(file: DatabaseFile, migrations = MIGRATIONS): Promise<Store> {
    const store = new Store(await file.open());
    try {
      await store.migrate(migrations);
      return store;
    } catch (error) {
      await store.close().catch(() => {});
      throw error;
    }
  }

  read<Row>(...statement: Statement): Promise<Row[]> {
    return this.turn(async () => {
      await this.rollBack();
      return this.database.query<Row>(...statement);
    });
  }

  /** For a query that gives one JSON value: many rows cross from SQLite far faster as one string. */
  async readJson<Value>(...statement: Statement): Promise<Value> {
    const [row] = await this.read<Record<string, string>>(...statement).catch((error: unknown) => {
      if (/malformed JSON/i.test(messageOf(error))) return this.reportDamage('JSON');
      throw error;
    });
    return JSON.parse(Object.values(row!)[0]!) as Value;
  }

  /** For damage that SQLite itself does not see. It is repaired like any other. */
  async reportDamage(what: string): Promise<never> {
    await this.onDamage();
    throw new AppError('database-damaged', `The database holds damaged ${what}`);
  }

  /** All of the statements are stored when this resolves, and none when it rejects. */
  commit(statements: readonly Statement[]): Promise<void> {
    return this.turn(async () => {
      await this.rollBack();
      // One statement is a transaction by itself, and a take's first sound waits for each trip to the database.
      if (statements.length === 1) return void (await this.database.query(...statements[0]!));
      await this.database.query('BEGIN IMMEDIATE');
      try {
        for (const statement of statements) await this.database.query(...statement);
        await this.database.query('COMMIT');
      } catch (error) {
        this.rollbackOwed = true;
        await this.rollBack().catch(() => {});
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.turn(() => this.database.close());
  }

  private turn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.queue(work).catch(async (error: unknown) => {
      if (hasCode(error, 'database-damaged')) await this.onDamage();
      throw error;
    });
  }

  private async rollBack(): Promise<void> {
    if (!this.rollbackOwed) return;
    // After some failures SQLite has rolled back by itself, and a bare ROLLBACK would then be an error.
    await this.database.query('SAVEPOINT ensureTransaction');
    await this.database.query('ROLLBACK');
    this.rollbackOwed = false;
  }

  private async migrate(migrations: typeof MIGRATIONS): Promise<void> {
    const [header] = await this.read<{ user_version: number }>('PRAGMA user_version');
    const format = header!.user_version;
    if (format > migrations.length) {
      throw new AppError('newer-format', `The library has format ${format}; this app reads up to ${migrations.length}`);
    }
    for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON']) {
      await this.read(`PRAGMA ${pragma}`);
    }
    for (let step = format; step < migrations.length; step++) {
      await this.commit([...migrations[step]!, `PRAGMA user_version = ${step + 1}`].map((sql) => [sql]));
    }
  }
}
