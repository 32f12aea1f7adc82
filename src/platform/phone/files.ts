import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { AppError, toAppError } from '@/core/errors';
import type { FileReader, Files, FileWriter } from '@/core/ports/files';

/** The system's messages are in the user's language, so a full disk is told by the space that is left. */
const FULL_BELOW_BYTES = 2_000_000;

/** `neededBytes` is for a copy, which may give its room back as it fails. */
export async function guarded<Result>(work: () => Result | Promise<Result>, neededBytes = 0): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const isFull = Paths.availableDiskSpace < FULL_BELOW_BYTES + neededBytes;
    throw toAppError(error, isFull ? 'storage-full' : 'storage-failed');
  }
}

/** The library's own joining leaves `[`, `]` and `^` as they are, which Android refuses in an address. */
const addressIn = (folder: Directory, path: string): string =>
  folder.uri + path.split('/').map(encodeURIComponent).join('/');

export const fileAt = (path: string, folder = Paths.document): File => new File(addressIn(folder, path));
const folderAt = (path: string): Directory => new Directory(addressIn(Paths.document, path));

export function existing(file: File): File {
  if (!file.exists) throw new AppError('not-found', `There is no file ${file.name}`);
  return file;
}

function withFolders(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** A handle has one offset, so reads are synchronous: overlapping ones would move it under each other. */
export function openFile(file: File): Promise<FileReader> {
  return guarded(() => {
    const handle = existing(file).open(FileMode.ReadOnly);
    return {
      size: handle.size ?? file.size,
      read: (position, length) =>
        guarded(() => {
          handle.offset = position;
          return handle.readBytesSync(length);
        }),
      close: () => guarded(() => handle.close()),
    };
  });
}

function createFile(file: File): FileWriter {
  withFolders(file).create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  let size = 0;
  const writeAt = (position: number, bytes: Uint8Array) =>
    guarded(() => {
      if (bytes.length === 0) return;
      handle.offset = position;
      handle.writeBytesSync(bytes);
      size = Math.max(size, position + bytes.length);
    });
  return { append: (bytes) => writeAt(size, bytes), patch: writeAt, close: () => guarded(() => handle.close()) };
}

function entriesIn(path: string): (File | Directory)[] {
  const folder = folderAt(path);
  return folder.exists ? folder.list() : [];
}

export const files: Files = {
  open: (path) => openFile(fileAt(path)),
  create: (path) => guarded(() => createFile(fileAt(path))),
  list: (path) =>
    guarded(() =>
      entriesIn(path)
        .filter((entry) => entry instanceof File)
        .map(({ name, size }) => ({ name, size })),
    ),
  folders: (path) => guarded(() => entriesIn(path).flatMap((entry) => (entry instanceof Directory ? entry.name : []))),
  remove: (path) => guarded(() => [fileAt(path), folderAt(path)].find(({ exists }) => exists)?.delete()),
  move: (from, to) => guarded(() => existing(fileAt(from)).move(withFolders(fileAt(to)), { overwrite: true })),
  digest: (path, algorithm) => guarded(() => existing(fileAt(path)).digest(algorithm === 'md5' ? 'MD5' : 'SHA-256')),
  freeBytes: () => guarded(() => Paths.availableDiskSpace),
};
