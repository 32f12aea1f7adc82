import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { AppError, messageOf } from '@/core/errors';
import type { DatabaseFile, SqlValue } from '@/core/ports/database';
import { sqliteErrorCode } from '../shared/sqlite-errors';
import { fileAt, files } from './files';

/** Where expo-sqlite keeps its files, inside the app's folder. */
const FOLDER = 'SQLite';

function rethrow(error: unknown): never {
  const message = messageOf(error);
  const code = Number(/Error code (\d+)/.exec(message)?.[1]);
  throw new AppError(sqliteErrorCode(code), message, { cause: error });
}

async function query<Row>(database: SQLiteDatabase, sql: string, params: SqlValue[]): Promise<Row[]> {
  const statement = await database.prepareAsync(sql);
  try {
    return await (await statement.executeAsync<Row>(params)).getAllAsync();
  } finally {
    // Finalizing a failed statement fails too, which would hide the cause.
    await statement.finalizeAsync().catch(() => {});
  }
}

export function createDatabaseFile(name: string): DatabaseFile {
  return {
    async open() {
      const database = await openDatabaseAsync(name, { useNewConnection: true }).catch(rethrow);
      return {
        query: <Row>(sql: string, ...params: SqlValue[]) => query<Row>(database, sql, params).catch(rethrow),
        close: () => database.closeAsync().catch(rethrow),
      };
    },
    async setAside() {
      const aside = `${FOLDER}/damaged-${Date.now()}-${name}`;
      for (const suffix of ['-wal', '-shm', '-journal', '']) {
        const path = `${FOLDER}/${name}${suffix}`;
        if (fileAt(path).exists) await files.move(path, aside + suffix);
      }
    },
  };
}
