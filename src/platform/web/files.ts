import { transfer } from 'comlink';
import type { Files } from '@/core/ports/files';
import { startStorageWorker, throwStorageError } from './storage-worker';
import type { FilesWorker } from './workers/files';
import { fileAt } from './workers/opfs';

const inAppFolder = (path: string): string => `files/${path}`;

/** A file of the app's folder as the browser's own object, which stops being readable once the file changes. */
export function browserFileAt(path: string): Promise<File> {
  return fileAt(inAppFolder(path))
    .then((handle) => handle.getFile())
    .catch(throwStorageError);
}

export function createFiles(): Files {
  const call = startStorageWorker<FilesWorker>('files');

  function write(user: number, position: number, bytes: Uint8Array): Promise<void> {
    // Posting a view would copy the whole buffer behind it.
    const copy = new Uint8Array(bytes);
    return call((worker) => worker.write(user, position, transfer(copy, [copy.buffer])));
  }

  return {
    async open(path) {
      const { user, size } = await call((worker) => worker.open(inAppFolder(path)));
      return {
        size,
        read: (position, length) => call((worker) => worker.read(user, position, length)),
        close: () => call((worker) => worker.close(user)),
      };
    },

    async create(path) {
      const user = await call((worker) => worker.create(inAppFolder(path)));
      let size = 0;
      return {
        async append(bytes) {
          await write(user, size, bytes);
          size += bytes.length;
        },
        patch: (position, bytes) => write(user, position, bytes),
        close: () => call((worker) => worker.close(user)),
      };
    },

    list: (folder) => call((worker) => worker.list(inAppFolder(folder))),
    folders: (folder) => call((worker) => worker.folders(inAppFolder(folder))),
    remove: (path) => call((worker) => worker.remove(inAppFolder(path))),
    move: (from, to) => call((worker) => worker.move(inAppFolder(from), inAppFolder(to))),
    digest: (path, algorithm) => call((worker) => worker.digest(inAppFolder(path), algorithm)),

    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate().catch(throwStorageError);
      return Math.max(0, quota - usage);
    },
  };
}
