import { AppError } from '@/core/errors';

/** After a reload the page that is going away may hold the lock for a moment. */
const WAIT_MS = 1000;

/** Gives the library to this tab until it closes, so that two tabs never write to it. */
export function claimLibrary(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdForGood = () => new Promise(() => resolve());
    navigator.locks
      .request('library', { signal: AbortSignal.timeout(WAIT_MS) }, holdForGood)
      .catch((error: Error) => reject(error.name === 'TimeoutError' ? new AppError('open-elsewhere') : error));
  });
}
