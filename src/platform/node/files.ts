import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { AppError, messageOf, type ErrorCode } from '@/core/errors';
import type { FileReader, Files, FileWriter } from '@/core/ports/files';

const ERROR_CODES: Record<string, ErrorCode> = { ENOENT: 'not-found', ENOSPC: 'storage-full', EDQUOT: 'storage-full' };

async function guarded<Result>(work: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const code = ERROR_CODES[(error as NodeJS.ErrnoException).code ?? ''] ?? 'storage-failed';
    throw new AppError(code, messageOf(error), { cause: error });
  }
}

/** The calls are synchronous underneath: the thread pool would cost more than these small reads and writes. */
export function openFile(file: string): Promise<FileReader> {
  return guarded(() => {
    const descriptor = fs.openSync(file, 'r');
    return {
      size: fs.fstatSync(descriptor).size,
      read: (position, length, scratch) =>
        guarded(() => {
          const bytes = scratch ?? new Uint8Array(Buffer.allocUnsafeSlow(length).buffer);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, position));
        }),
      close: () => guarded(() => fs.closeSync(descriptor)),
    };
  });
}

function createFile(file: string): FileWriter {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  const descriptor = fs.openSync(file, 'w');
  return {
    append: (bytes) => guarded(() => fs.writeFileSync(descriptor, bytes)),
    patch: (position, bytes) => guarded(() => void fs.writeSync(descriptor, bytes, 0, bytes.length, position)),
    close: () => guarded(() => fs.closeSync(descriptor)),
  };
}

export function nodeFiles(root: string): Files {
  const inRoot = (relative: string): string => path.join(root, relative);
  function namesIn(folder: string, is: 'isFile' | 'isDirectory'): string[] {
    const entries = fs.existsSync(inRoot(folder)) ? fs.readdirSync(inRoot(folder), { withFileTypes: true }) : [];
    return entries.filter((entry) => entry[is]()).map(({ name }) => name);
  }

  return {
    open: (file) => openFile(inRoot(file)),
    create: (file) => guarded(() => createFile(inRoot(file))),
    list: (folder) =>
      guarded(() =>
        namesIn(folder, 'isFile').map((name) => ({ name, size: fs.statSync(path.join(root, folder, name)).size })),
      ),
    folders: (folder) => guarded(() => namesIn(folder, 'isDirectory')),
    remove: (file) => guarded(() => fs.rmSync(inRoot(file), { recursive: true, force: true })),
    move: (from, to) =>
      guarded(() => {
        fs.mkdirSync(path.dirname(inRoot(to)), { recursive: true });
        fs.renameSync(inRoot(from), inRoot(to));
      }),
    digest: (file, algorithm) =>
      guarded(async () => {
        const hash = createHash(algorithm);
        await pipeline(fs.createReadStream(inRoot(file)), hash);
        return hash.digest('hex');
      }),
    freeBytes: () =>
      guarded(() => {
        const { bavail, bsize } = fs.statfsSync(root);
        return bavail * bsize;
      }),
  };
}
