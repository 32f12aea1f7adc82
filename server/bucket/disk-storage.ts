import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { link, mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { nameTaken, Refusal } from './refusal';
import type { Storage } from './storage';

/** Another backend may share the folder, so only a draft that has long been still is a crash's leftover. */
const ABANDONED_MS = 24 * 3_600_000;

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

function nullIfMissing(error: unknown): null {
  if (codeOf(error) === 'ENOENT' || codeOf(error) === 'ENOTDIR') return null;
  throw error;
}

/** Keeps each object as a plain file under its own name, so that the office can also work from the folder. */
export async function diskStorage(root: string): Promise<Storage> {
  const drafts = join(root, 'incoming');
  await mkdir(drafts, { recursive: true });
  await removeAbandoned(drafts);

  async function sizeOf(key: string): Promise<number | null> {
    const stats = await stat(join(root, key)).catch(nullIfMissing);
    return stats?.isFile() ? stats.size : null;
  }

  return {
    async create(key, { chunks }) {
      const draft = join(drafts, randomUUID());
      try {
        await writeFile(draft, chunks);
        await flush(draft, 'r+');
        await publish(draft, join(root, key));
      } catch (error) {
        const full = codeOf(error) === 'ENOSPC' || codeOf(error) === 'EDQUOT';
        throw full ? new Refusal('storage-full', "The server's disk is full.") : error;
      } finally {
        await rm(draft, { force: true });
      }
    },
    async describe(key) {
      const size = await sizeOf(key);
      if (size === null) return null;
      const hash = createHash('md5');
      await pipeline(createReadStream(join(root, key)), hash);
      return { size, md5Hash: hash.digest('base64') };
    },
    async open(key) {
      const size = await sizeOf(key);
      return size === null ? null : { size, stream: createReadStream(join(root, key)) };
    },
    async list(folder, { after = '', limit }) {
      const top = join(root, folder);
      const entries = (await readdir(top, { recursive: true, withFileTypes: true }).catch(nullIfMissing)) ?? [];
      const names = entries
        .filter((entry) => entry.isFile())
        .map((entry) => relative(top, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
        .filter((name) => name > after)
        .sort();
      const listed = [];
      for (const name of names) {
        // The office may have taken the file away meanwhile.
        const stats = await stat(join(top, name)).catch(nullIfMissing);
        if (stats && listed.push({ name, size: stats.size, updated: stats.mtime }) === limit) break;
      }
      return listed;
    },
    remove: (key) => rm(join(root, key), { force: true }),
  };
}

/** A hard link appears whole and fails on a taken name, in one step. A rename would replace. */
async function publish(draft: string, file: string): Promise<void> {
  await mkdir(dirname(file), { recursive: true }).catch((error: unknown) => {
    const blocked = codeOf(error) === 'EEXIST' || codeOf(error) === 'ENOTDIR';
    throw blocked ? new Refusal('bad-name', 'A folder in that name is an object.') : error;
  });
  await link(draft, file).catch((error: unknown) => {
    throw codeOf(error) === 'EEXIST' ? nameTaken() : error;
  });
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') await flush(dirname(file), 'r');
}

/** The app may free a dictation that is reported as stored, so it has to survive a power cut. */
async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

async function removeAbandoned(drafts: string): Promise<void> {
  for (const name of await readdir(drafts)) {
    const stats = await stat(join(drafts, name)).catch(nullIfMissing);
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_MS) await rm(join(drafts, name), { force: true });
  }
}
