import type { Files } from '../files';
import { ensure, ensureEqual, ensureRejects, type Contract } from './contract';

const FOLDER = 'contract-checks';
const A = `${FOLDER}/a.bin`;
const NESTED = `${FOLDER}/deep/er/b.bin`;

const bytes = (...values: number[]) => Uint8Array.from(values);

async function write(files: Files, path: string, content: Uint8Array): Promise<void> {
  const writer = await files.create(path);
  await writer.append(content);
  await writer.close();
}

async function ensureHolds(files: Files, path: string, content: Uint8Array): Promise<void> {
  const reader = await files.open(path);
  try {
    ensureEqual([reader.size, await reader.read(0, reader.size)], [content.length, content]);
  } finally {
    await reader.close();
  }
}

const inScratchFolder =
  (check: (files: Files) => Promise<void>): Contract[string] =>
  async ({ files }) => {
    await files.remove(FOLDER);
    try {
      await check(files);
    } finally {
      await files.remove(FOLDER);
    }
  };

export const filesContract: Contract = {
  'appends after a patch, and lets the caller reuse its bytes': inScratchFolder(async (files) => {
    const writer = await files.create(NESTED);
    const buffer = bytes(9, 1, 2, 3, 9);
    await writer.append(buffer.subarray(1, 4));
    await writer.patch(1, bytes(7));
    await writer.append(buffer.fill(4).subarray(0, 2));
    await writer.append(bytes());
    await writer.close();
    await ensureHolds(files, NESTED, bytes(1, 7, 3, 4, 4));
  }),

  'shows what was appended before the writer closes': inScratchFolder(async (files) => {
    const writer = await files.create(A);
    await writer.append(bytes(1, 2));
    await ensureHolds(files, A, bytes(1, 2));
    ensureEqual(await files.list(FOLDER), [{ name: 'a.bin', size: 2 }]);
    await writer.append(bytes(3));
    await writer.close();
    await ensureHolds(files, A, bytes(1, 2, 3));
  }),

  'creates an empty file in place of an old one': inScratchFolder(async (files) => {
    await write(files, A, bytes(1, 2, 3));
    await (await files.create(A)).close();
    await ensureHolds(files, A, bytes());
  }),

  'serves overlapping reads, short only at the end': inScratchFolder(async (files) => {
    const content = Uint8Array.from({ length: 1000 }, (_, i) => i % 251);
    await write(files, A, content);
    const [first, second] = await Promise.all([files.open(A), files.open(A)]);
    await first.close();
    const positions = [700, 0, 990, 300, 1000, 2000];
    const parts = await Promise.all(positions.map((position) => second.read(position, 20)));
    await second.close();
    ensureEqual(
      parts,
      positions.map((position) => content.subarray(position, position + 20)),
    );
  }),

  'lists the files and the folders directly inside a folder': inScratchFolder(async (files) => {
    ensureEqual([await files.list(FOLDER), await files.folders(FOLDER)], [[], []]);
    await write(files, NESTED, bytes(1));
    await write(files, `${FOLDER}/Öz 100% #1 [^].m4a`, bytes(1, 2));
    const entries = await files.list(FOLDER);
    ensureEqual(
      entries.map(({ name, size }) => [name.normalize(), size]),
      [['Öz 100% #1 [^].m4a', 2]],
    );
    ensureEqual(await files.folders(FOLDER), ['deep']);
  }),

  'removes files, whole folders and missing paths': inScratchFolder(async (files) => {
    await write(files, NESTED, bytes(1));
    await write(files, `${FOLDER}/deeper`, bytes(2));
    await write(files, A, bytes(3));
    const stillOpen = await files.open(A);
    for (const path of [A, `${FOLDER}/deep`, `${FOLDER}/no/such/path`]) await files.remove(path);
    await stillOpen.close();
    await ensureRejects(files.open(NESTED), 'not-found');
    ensureEqual(await files.list(FOLDER), [{ name: 'deeper', size: 1 }]);
  }),

  'moves into a new folder and over another file': inScratchFolder(async (files) => {
    for (const content of [bytes(1, 2, 3), bytes(4)]) {
      await write(files, A, content);
      await files.move(A, NESTED);
      await ensureHolds(files, NESTED, content);
      await ensureRejects(files.open(A), 'not-found');
    }
  }),

  'names a missing file, and harms no other': inScratchFolder(async (files) => {
    await write(files, A, bytes(1));
    await ensureRejects(files.digest(NESTED, 'md5'), 'not-found');
    await ensureRejects(files.move(NESTED, A), 'not-found');
    await ensureHolds(files, A, bytes(1));
  }),

  'hashes two million times the letter a': inScratchFolder(async (files) => {
    await write(files, A, new Uint8Array(2_000_000).fill(0x61));
    ensureEqual(await files.digest(A, 'md5'), '2a915e52d86d42e58e580f4073120a6b');
    ensureEqual(await files.digest(A, 'sha256'), 'bcf7f9d1b4311c3352e60502255ce09a6744df84e8f2c89f79c4b5d74933a95a');
  }),

  async 'knows the free space'({ files }) {
    const free = await files.freeBytes();
    ensure(Number.isFinite(free) && free > 0, `Found ${free} free bytes`);
  },
};
