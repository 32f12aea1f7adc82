import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import type { AppProcess } from '../device/app-process';
import { codedError, defineExpoModule } from './expo';

/** expo-sqlite over real SQLite. Both platforms give the result code in the text only (SQLiteResult.swift, SQLiteError.h). */
export function installSqlite(app: AppProcess) {
  const call = <Result>(work: () => Result) =>
    app.later(() => {
      try {
        return work();
      } catch (error) {
        const cause = `Error code ${error.errcode & 0xff}: ${error.message}`;
        throw codedError('ERR_INTERNAL_SQLITE_ERROR', `Call to function has been rejected.\n→ Caused by: ${cause}`);
      }
    });

  class NativeDatabase {
    connection: InstanceType<typeof DatabaseSync>;
    constructor(private readonly path: string) {}
    initAsync() {
      return call(() => {
        this.connection = new DatabaseSync(this.path, { defensive: false, enableForeignKeyConstraints: false });
        app.openedDatabases++;
        app.onKill(() => this.connection.isOpen && this.connection.close());
      });
    }
    prepareAsync(statement: NativeStatement, sql: string) {
      return call(() => void (statement.prepared = this.connection.prepare(sql)));
    }
    closeAsync() {
      return call(() => this.connection.close());
    }
  }

  class NativeStatement {
    prepared;
    rows: unknown[][] = [];
    failure = null;
    runAsync(_database, values, blobs) {
      return call(() => {
        this.prepared.setReturnArrays(true);
        try {
          this.rows = this.prepared.all(...Object.assign([], values, blobs));
        } catch (error) {
          throw (this.failure = error);
        }
        return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
      });
    }
    getAllAsync() {
      return call(() => this.rows.splice(0));
    }
    getColumnNamesAsync() {
      return call(() => this.prepared.columns().map(({ name }) => name));
    }
    /** `sqlite3_finalize` repeats the last step's error. */
    finalizeAsync() {
      return call(() => {
        if (this.failure) throw this.failure;
      });
    }
  }

  defineExpoModule(app, 'ExpoSQLite', {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: join(app.phone.documents, 'SQLite'),
    ...app.promised({ ensureDatabasePathExistsAsync: (path) => void mkdirSync(dirname(path), { recursive: true }) }),
  });
}
