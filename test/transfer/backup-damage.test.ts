import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { observe } from '../faults/observe';
import { rewrite } from '../faults/harm';
import { Device, scratchFolder } from '../support/device';
import { expectNoOrphans, filesIn, range, stamped } from '../support/stamps';
import { cancelAt, pickedBytes, restoreFile, slowly } from './material';
import { audioOf, backUp, blank, editorOf, filled, idOf, NOTHING, pair, takePathOf } from './libraries';

describe('after damage', () => {
  test('a take that is lost here is mended', async () => {
    const device = await Device.open();
    await device.dictate('Letter', stamped(range(100, 4)));
    const { file } = await backUp(device);
    rmSync(await takePathOf(device, 'Letter'));
    await device.restart();
    const editor = await editorOf(device, 'Letter');
    await device.engine.backgroundDone();
    expect(editor.state.getState().gaps).toHaveLength(1);
    expect(await restoreFile(device, file)).toEqual({ ...NOTHING, present: 1, mendedTakes: 1 });
    expect([editor.state.getState().gaps, await audioOf(device, 'Letter')]).toEqual([[], range(100, 4)]);
  });

  test('a take that is zeroed in part is mended, and never from a backup that has less of it', async () => {
    const device = await Device.open();
    const editor = await device.dictate('Letter', stamped(range(100, 4)));
    const take = await takePathOf(device, 'Letter');
    const zero = (from, to) => rewrite(take, (bytes) => bytes.fill(0, from * 2048, to * 2048));
    const whole = await backUp(device);
    zero(0, 2);
    await expect(device.export(editor, 'wav')).rejects.toMatchObject({ code: 'audio-damaged' });
    const holed = await backUp(device);
    expect([whole.incompleteTakes, holed.incompleteTakes]).toEqual([0, 1]);
    await device.restart();
    expect(await restoreFile(device, whole.file)).toEqual({ ...NOTHING, present: 1, mendedTakes: 1 });
    expect(await audioOf(device, 'Letter')).toEqual(range(100, 4));
    zero(3, 4);
    expect(await restoreFile(device, holed.file)).toEqual({ ...NOTHING, present: 1 });
  });

  test('mending leaves the last of the disk for recording', async () => {
    const device = await Device.open();
    await device.dictate('Letter', stamped(range(100, 4)));
    const { file } = await backUp(device);
    rmSync(await takePathOf(device, 'Letter'));
    device.engine.platform.files.freeBytes = async () => 10_000_000;
    await expect(restoreFile(device, file)).rejects.toMatchObject({ code: 'storage-full' });
    expect(filesIn(device.folder, 'takes')).toEqual([]);
  });

  test('a take that is cut short is reported at both ends, and comes back as the same gap', async () => {
    const [device, other] = [await Device.open(), await blank()];
    await device.dictate('Letter', stamped(range(100, 4)));
    truncateSync(await takePathOf(device, 'Letter'), 2 * 2048);
    const { file, incompleteTakes } = await backUp(device);
    expect([incompleteTakes, await restoreFile(other, file)]).toEqual([
      1,
      { ...NOTHING, added: 1, incompleteTakes: 1 },
    ]);
    const editor = await editorOf(other, 'Letter');
    await other.engine.backgroundDone();
    expect(editor.state.getState().gaps).toEqual([{ from: 2, to: 4 }]);
  });

  test('a library that was rebuilt from shortened takes gets the whole ones beside them, once', async () => {
    const device = await Device.open();
    await device.dictate('Letter', stamped(range(100, 4)));
    const { file } = await backUp(device);
    truncateSync(await takePathOf(device, 'Letter'), 2 * 2048);
    await device.close();
    rmSync(path.join(device.folder, 'library.db'));
    await device.launch();
    expect(await restoreFile(device, file)).toEqual({ ...NOTHING, copies: 1 });
    expect(await restoreFile(device, file)).toEqual({ ...NOTHING, present: 1 });
    const audio = Object.values((await observe(device.engine)).dictations).map((it) => it.audio);
    expect(new Set(audio)).toEqual(new Set([[range(100, 2)], [range(100, 4)]]));
    await expectNoOrphans(device);
  });
});

describe('on a desktop', () => {
  const run = (cwd, command, ...args) => execFileSync(command, args, { cwd });
  const withBackslashes = (folder) => {
    run(folder, 'zip', '-qr', 'again.zip', 'Sicherung März');
    const entries = Object.entries(unzipSync(readFileSync(path.join(folder, 'again.zip'))));
    writeFileSync(
      path.join(folder, 'again.zip'),
      zipSync(Object.fromEntries(entries.map(([name, bytes]) => [name.replaceAll('/', '\\'), bytes]))),
    );
  };

  test.each([
    ['zip, with its folder', (folder) => run(folder, 'zip', '-qr', 'again.zip', '.')],
    ['zip, as zip64', (folder) => run(path.join(folder, 'Sicherung März'), 'zip', '-qr', '-fz', '../again.zip', '.')],
    [
      'zip, through a pipe',
      (folder) => writeFileSync(path.join(folder, 'again.zip'), run(folder, 'zip', '-qr', '-', '.')),
    ],
    ['Python', (folder) => run(folder, 'python3', '-m', 'zipfile', '-c', 'again.zip', 'Sicherung März', '__MACOSX')],
    ['a tool that writes backslashes', withBackslashes],
  ])('a backup is unzipped, zipped again by %s, and restored', async (_, zipAgain) => {
    const { device, file } = await filled();
    const folder = scratchFolder();
    run(folder, 'unzip', '-q', file, '-d', 'Sicherung März');
    mkdirSync(path.join(folder, '__MACOSX'));
    writeFileSync(path.join(folder, '__MACOSX/._dictation-backup.json'), 'Mac OS X');
    zipAgain(folder);
    const other = await blank();
    await restoreFile(other, path.join(folder, 'again.zip'));
    expect((await observe(other.engine)).dictations).toEqual((await observe(device.engine)).dictations);
  });
});

describe('with nothing changed', () => {
  const repacked = (name, change) => (bytes) => {
    const entries = unzipSync(bytes);
    const json = JSON.parse(Buffer.from(entries[name]).toString());
    change(json);
    return zipSync({ ...entries, [name]: strToU8(JSON.stringify(json)) });
  };
  function encrypted(bytes) {
    const folder = scratchFolder();
    writeFileSync(path.join(folder, 'dictation-backup.json'), bytes);
    return execFileSync('zip', ['-q', '-P', 'secret', '-', 'dictation-backup.json'], { cwd: folder });
  }
  const flipped = (bytes) => ((bytes[bytes.lastIndexOf(Buffer.from([145, 1, 145, 1]))] ^= 1), bytes);

  async function expectUnchanged(device) {
    expect(await observe(device.engine)).toEqual(await observe((await blank()).engine));
    expect([filesIn(device.folder, 'takes'), filesIn(device.folder, 'exports')]).toEqual([[], []]);
    await expectNoOrphans(device);
  }

  test.each([
    ['not-a-backup', 'no zip file', () => Buffer.from('RIFF')],
    ['not-a-backup', 'another zip file', () => zipSync({ 'letter.txt': strToU8('Dear') })],
    [
      'newer-format',
      'from a newer app',
      repacked('dictation-backup.json', (json) => Object.assign(json, { format: 2, tags: 0 })),
    ],
    ['backup-repacked', 'encrypted', encrypted],
    ['backup-damaged', 'cut short', (bytes) => bytes.subarray(0, bytes.length - 100)],
    ['backup-damaged', 'wrong in one bit of audio', flipped],
    [
      'backup-damaged',
      'aimed outside the library',
      repacked('library/1.json', ({ takes }) => (takes[0].path = `takes/../${takes[0].path}`)),
    ],
    [
      'backup-damaged',
      'circular',
      repacked('library/1.json', ({ versions }) => (versions[1].parent = versions[1].number)),
    ],
  ])('%s is the answer to a file that is %s', async (code, _, change) => {
    const file = pickedBytes(change(readFileSync((await filled()).file)));
    const device = await blank();
    await expect(device.engine.transfers.restore(file)).rejects.toMatchObject({ code });
    await expectUnchanged(device);
  });

  test('both can be cancelled half-way, and neither starts without room', async () => {
    const { file } = await filled();
    let free = 1e9;
    const device = await blank((platform) =>
      slowly({ ...platform, files: { ...platform.files, freeBytes: async () => free } }),
    );
    const refusals = async (job) => {
      await expect(job(cancelAt(0.5))).rejects.toMatchObject({ code: 'cancelled' });
      free = 1e7;
      await expect(job()).rejects.toMatchObject({ code: 'storage-full' });
      free = 1e9;
    };
    await refusals((work) => restoreFile(device, file, work));
    await expectUnchanged(device);
    await restoreFile(device, file);
    await refusals((work) => backUp(device, work));
    expect(filesIn(device.folder, 'exports')).toEqual([]);
  });

  test('a restore fails whole if audio that it counted on is deleted meanwhile', async () => {
    const [there, here] = await pair();
    await there.record(await editorOf(there, 'Letter'), stamped([200]));
    const { file } = await backUp(there);
    const { files } = here.engine.platform;
    const { create } = files;
    files.create = (name) => here.engine.dictations.deleteForGood([idOf(here, 'Letter')]).then(() => create(name));
    await expect(restoreFile(here, file)).rejects.toMatchObject({ code: 'storage-failed' });
    expect(filesIn(here.folder, 'takes')).toEqual([]);
  });
});
