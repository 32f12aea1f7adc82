import { execFileSync } from 'node:child_process';
import { closeSync, openSync, writeSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { readDirectory } from '@/core/backup/zip/directory';
import { Extractor } from '@/core/backup/zip/extract';
import { ZipWriter } from '@/core/backup/zip/writer';
import { openFile } from '@/platform/node/files';
import { scratchFolder } from '../support/device';

const ZEROS = Buffer.alloc(2 ** 20);

/** Leaves holes where the bytes are zeros, so that gigabytes need no disk. The archive begins at `end`. */
async function writeZip(fill, end = 0) {
  const file = path.join(scratchFolder(), 'a.zip');
  const descriptor = openSync(file, 'w');
  const patch = async (at, bytes) => {
    if (!ZEROS.subarray(0, bytes.length).equals(bytes)) writeSync(descriptor, bytes, 0, bytes.length, at);
  };
  const zip = new ZipWriter(
    { patch, append: (bytes) => patch((end += bytes.length) - bytes.length, bytes) },
    new Date(2027, 0, 6, 9, 30).getTime(),
  );
  zip.flushed = end;
  await fill(zip);
  await zip.addBytes('last.txt', strToU8('The end'));
  await zip.finish();
  closeSync(descriptor);
  return file;
}

async function expectAllRead(file, count) {
  const script = `import sys, zipfile
z = zipfile.ZipFile(sys.argv[1]); print(len(z.infolist()), z.read('last.txt').decode(), z.getinfo('last.txt').date_time)`;
  const output = (...command) => execFileSync(command[0], command.slice(1), { encoding: 'utf8' });
  expect(output('python3', '-c', script, file)).toBe(`${count} The end (2027, 1, 6, 9, 30, 0)\n`);
  expect(output('unzip', '-p', file, 'last.txt')).toBe('The end');
  const reader = await openFile(file);
  const entries = await readDirectory(reader, async () => {});
  expect([entries.size, strFromU8(await new Extractor(reader).whole(entries.get('last.txt'), 99))]).toEqual([
    count,
    'The end',
  ]);
  await reader.close();
}

test('entries of any size pass the checks of unzip and Python', async () => {
  const sizes = [0, 1, 2 ** 18, 2 ** 20 - 100, 3_000_001];
  const file = await writeZip(async (zip) => {
    for (const size of sizes) await zip.addBytes(`takes/${size}`, Buffer.alloc(size, 'dictation'));
  });
  expect(String(execFileSync('unzip', ['-tq', file]))).toMatch(/^No errors/);
  expect(String(execFileSync('python3', ['-m', 'zipfile', '-t', file]))).toBe('Done testing\n');
  await expectAllRead(file, sizes.length + 1);
});

test('more than 65,535 entries are all there', async () => {
  const file = await writeZip(async (zip) => {
    for (let index = 0; index < 66_000; index++) await zip.addBytes(String(index), ZEROS.subarray(0, 1));
  });
  await expectAllRead(file, 66_001);
});

test('entries that begin past 4 GiB are found', async () => {
  await expectAllRead(await writeZip((zip) => zip.addBytes('a', ZEROS), 2 ** 32 - 1000), 2);
});

test.runIf(process.env.THOROUGH)('4.4 GB of entries are written', async () => {
  const file = await writeZip(async (zip) => {
    for (const name of ['a', 'b']) await zip.add(name, 2_200_000_000, async (_, length) => ZEROS.subarray(0, length));
  });
  await expectAllRead(file, 3);
});
