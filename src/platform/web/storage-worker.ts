import { wrap, type Remote } from 'comlink';
import { AppError, messageOf, type ErrorCode } from '@/core/errors';

/** By an error's name: the browser's own, or the code that the database's worker gave it. */
const CODES: Record<string, ErrorCode> = {
  QuotaExceededError: 'storage-full',
  NotFoundError: 'not-found',
  'storage-full': 'storage-full',
  'database-damaged': 'database-damaged',
};

export function throwStorageError(error: unknown): never {
  throw new AppError(CODES[(error as Error).name] ?? 'storage-failed', messageOf(error), { cause: error });
}

export type StorageCall<Api> = <T>(use: (worker: Remote<Api>) => Promise<T>) => Promise<T>;

/** Starts a worker. Calls to it reject with the ports' codes, also if it fails to load. */
export function startStorageWorker<Api>(name: 'files' | 'database'): StorageCall<Api> {
  const worker = new Worker(`/workers/${name}.js`, { type: 'module' });
  const remote = wrap<Api>(worker);
  const waiting = new Set<(error: Error) => void>();
  let failure: Error | undefined;
  worker.onerror = () => {
    failure = new Error(`The ${name} worker has stopped`);
    for (const reject of waiting) reject(failure);
  };
  return <T>(use: (worker: Remote<Api>) => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      if (failure) throw failure;
      waiting.add(reject);
      void use(remote)
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    }).catch(throwStorageError);
}
