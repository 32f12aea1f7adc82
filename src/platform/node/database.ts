import fs from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import { toAppError } from '@/core/errors';
import type { DatabaseFile } from '@/core/ports/database';
import { sqliteErrorCode } from '../shared/sqlite-errors';

const SQLITE_BUSY = 5;

async function guarded<Result>(work: () => Result): Promise<Result> {
  try {
    return work();
  } catch (error) {
    const { errcode = 0 } = error as { errcode?: number };
    throw toAppError(error, (errcode & 0xff) === SQLITE_BUSY ? 'open-elsewhere' : sqliteErrorCode(errcode));
  }
}

export function nodeDatabase(folder: string): DatabaseFile {
  const file = path.join(folder, 'library.db');
  return {
    open: () =>
      guarded(() => {
        // As on the other platforms, where the contract damages a scratch database through its schema.
        const database = new DatabaseSync(file, { defensive: false });
        // A second process would take this one's open take for a crashed one.
        database.exec('PRAGMA locking_mode = EXCLUSIVE');
        return {
          query: <Row>(sql: string, ...params: unknown[]) =>
            guarded(() => database.prepare(sql).all(...params) as Row[]),
          close: () => guarded(() => database.close()),
        };
      }),
    setAside: () =>
      guarded(() => {
        const aside = path.join(folder, `damaged-${Date.now()}.db`);
        for (const suffix of ['-wal', '-journal', '']) {
          if (fs.existsSync(file + suffix)) fs.renameSync(file + suffix, aside + suffix);
        }
      }),
  };
}
