// Only a worker gets sync handles, and only they write in place: a writable stream keeps nothing until it is closed.
import { expose, transfer } from 'comlink';
import { createMD5, createSHA256 } from 'hash-wasm';
import type { FileEntry } from '@/core/ports/files';
import './hold-handles';
import { fileAt, folderAt, placeOf, writeWhole, type SyncHandle } from './opfs';
import { Turns } from './turns';

/** A written byte survives a killed browser at once, and a power cut once it is flushed. */
const FLUSH_EVERY_MS = 2000;
const HASH_CHUNK_BYTES = 2 ** 20;

/** A sync handle locks its file, so all readers and the writer of a path share one. */
interface OpenFile {
  path: string;
  handle: SyncHandle;
  unflushedSince?: number;
}

const filesByUser = new Map<number, OpenFile>();
let nextUser = 0;
const turns = new Turns();

function fileOf(user: number): OpenFile {
  const file = filesByUser.get(user);
  if (!file) throw new DOMException('The file was closed, moved or removed', 'NotFoundError');
  return file;
}

function flush(file: OpenFile): void {
  if (file.unflushedSince !== undefined) file.handle.flush();
  file.unflushedSince = undefined;
}

function close(user: number): void {
  const file = filesByUser.get(user);
  if (!file) return;
  filesByUser.delete(user);
  try {
    flush(file);
  } finally {
    if (![...filesByUser.values()].includes(file)) file.handle.close();
  }
}

function closeAllUnder(path: string): void {
  for (const [user, file] of filesByUser) if (`${file.path}/`.startsWith(`${path}/`)) close(user);
}

async function join(path: string, create: boolean): Promise<number> {
  const shared = [...filesByUser.values()].find((file) => file.path === path);
  const file = shared ?? { path, handle: await (await fileAt(path, create)).createSyncAccessHandle() };
  filesByUser.set(++nextUser, file);
  return nextUser;
}

function write(user: number, position: number, bytes: Uint8Array): void {
  const file = fileOf(user);
  writeWhole(file.handle, bytes, position);
  file.unflushedSince ??= performance.now();
  if (performance.now() - file.unflushedSince > FLUSH_EVERY_MS) flush(file);
}

function unlessMissing(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

async function list(path: string): Promise<FileEntry[]> {
  const files: Promise<File | undefined>[] = [];
  for await (const entry of (await folderAt(path)).values()) {
    if (entry.kind === 'file') files.push(entry.getFile().catch(unlessMissing));
  }
  return (await Promise.all(files)).flatMap((file) => (file ? [{ name: file.name, size: file.size }] : []));
}

async function folders(path: string): Promise<string[]> {
  const names: string[] = [];
  for await (const { kind, name } of (await folderAt(path)).values()) if (kind === 'directory') names.push(name);
  return names;
}

const worker = {
  open: (path: string) =>
    turns.onPath(path, async () => {
      const user = await join(path, false);
      return { user, size: fileOf(user).handle.getSize() };
    }),

  create: (path: string) =>
    turns.alone(async () => {
      closeAllUnder(path);
      const user = await join(path, true);
      fileOf(user).handle.truncate(0);
      return user;
    }),

  read(user: number, position: number, length: number): Uint8Array {
    const { handle } = fileOf(user);
    const bytes = new Uint8Array(Math.max(0, Math.min(length, handle.getSize() - position)));
    return transfer(bytes.subarray(0, handle.read(bytes, { at: position })), [bytes.buffer]);
  },

  write,
  close,

  list: async (path: string) => (await list(path).catch(unlessMissing)) ?? [],

  folders: async (path: string) => (await folders(path).catch(unlessMissing)) ?? [],

  remove: (path: string) =>
    turns
      .alone(async () => {
        closeAllUnder(path);
        const [folder, name] = await placeOf(path);
        await folder.removeEntry(name, { recursive: true });
      })
      .catch(unlessMissing),

  move: (from: string, to: string) =>
    turns.alone(async () => {
      const file = await fileAt(from);
      closeAllUnder(from);
      closeAllUnder(to);
      await file.move(...(await placeOf(to, true)));
    }),

  /** WebCrypto has no MD5 and cannot hash in pieces. */
  async digest(path: string, algorithm: 'md5' | 'sha256'): Promise<string> {
    const hash = await (algorithm === 'md5' ? createMD5() : createSHA256());
    const file = await (await fileAt(path)).getFile();
    for (let at = 0; at < file.size; at += HASH_CHUNK_BYTES) {
      hash.update(new Uint8Array(await file.slice(at, at + HASH_CHUNK_BYTES).arrayBuffer()));
    }
    return hash.digest('hex');
  },
};

export type FilesWorker = typeof worker;

expose(worker);
