import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '@/core/ports/database';
import { sqliteErrorCode } from '../../shared/sqlite-errors';
import './hold-handles';
import { fileAt, writeWhole } from './opfs';

const connections = new Map<string, Database>();
let overQuota = false;

Object.assign(globalThis, {
  sqlite3ApiConfig: {
    disable: { vfs: { kvvfs: true, opfs: true, 'opfs-wl': true } },
    // SQLite reports a full quota as any other I/O error; only its log has the cause.
    error: (...logged: unknown[]) => {
      overQuota ||= logged.some((item) => item instanceof DOMException && item.name === 'QuotaExceededError');
    },
  },
});

const sqlite = initSqlite();

async function openPool(): Promise<SAHPoolUtil> {
  // By default a failed start, such as on a file that is still locked, deletes every database in the pool.
  const options = { directory: 'database', preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };
  const pool = await (await sqlite).installOpfsSAHPoolVfs(options);
  await pool.reserveMinimumCapacity(6);
  return pool;
}

function naming<T>(work: () => T): T {
  overQuota = false;
  try {
    return work();
  } catch (error) {
    // Only an error's name and message reach the page.
    const code = overQuota ? 'storage-full' : sqliteErrorCode((error as { resultCode?: number }).resultCode);
    throw new DOMException((error as Error).message, code);
  }
}

const worker = {
  async open(name: string): Promise<void> {
    const pool = await openPool();
    const database = naming(() => new pool.OpfsSAHPoolDb(`/${name}`));
    connections.set(name, database);
    // There is no shared memory here, and without it SQLite allows a write-ahead log only in this mode.
    naming(() => database.exec('PRAGMA locking_mode = EXCLUSIVE'));
  },

  query(name: string, sql: string, params: SqlValue[]): unknown[] {
    const database = connections.get(name);
    if (!database) throw new Error('The database is closed');
    return naming(() => database.selectObjects(sql, params.length > 0 ? params : undefined));
  },

  close(name: string): void {
    connections.get(name)?.close();
    connections.delete(name);
  },

  async setAside(name: string): Promise<void> {
    worker.close(name);
    const pool = await openPool();
    const folder = `damaged/${Date.now()}`;
    const paths = pool.getFileNames().filter((path) => `${path}-`.startsWith(`/${name}-`));
    for (const path of paths) {
      const copy = await (await fileAt(folder + path, true)).createSyncAccessHandle();
      try {
        writeWhole(copy, pool.exportFile(path), 0);
        copy.flush();
      } finally {
        copy.close();
      }
    }
    for (const path of paths) pool.unlink(path);
  },
};

export type DatabaseWorker = typeof worker;

expose(worker);
