import type { DatabaseFile, Statement } from '@/core/ports/database';
import { startStorageWorker, type StorageCall } from './storage-worker';
import type { DatabaseWorker } from './workers/database';

/** One worker locks the files of all databases. */
let sharedWorker: StorageCall<DatabaseWorker> | undefined;

export function createDatabaseFile(name: string): DatabaseFile {
  const call = (sharedWorker ??= startStorageWorker<DatabaseWorker>('database'));
  return {
    async open() {
      await call((worker) => worker.open(name));
      return {
        query: <Row>(...[sql, ...params]: Statement) =>
          call((worker) => worker.query(name, sql, params)) as Promise<Row[]>,
        close: () => call((worker) => worker.close(name)),
      };
    },
    setAside: () => call((worker) => worker.setAside(name)),
  };
}
