import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { observe } from '../faults/observe';
import { fillLibrary } from '../faults/operations';
import { rewrite } from '../faults/harm';
import { Device, scratchFolder } from '../support/device';
import { startHeadless } from '../support/headless';
import { savePreset } from '../support/sending';
import { currentStamps, expectNoOrphans, filesIn, range, stamped } from '../support/stamps';
import { backUpTo, cancelAt, pickedBytes, restoreFile, slowly } from './material';

const NOTHING = { added: 0, copies: 0, present: 0, presetsToSignIn: 0, mendedTakes: 0, incompleteTakes: 0 };

const backUp = (device, work?) => backUpTo(device, path.join(scratchFolder(), 'backup.zip'), work);
const blank = (adapt?) => Device.open({ settings: null, adapt });
const idOf = ({ engine }, name) => engine.library.state.getState().dictations.find((it) => it.name === name).id;
const editorOf = (device, name) => device.engine.editors.open(idOf(device, name));
const audioOf = async (device, name) => currentStamps(device.engine, await editorOf(device, name));
const takePathOf = async (device, name) =>
  path.join(device.folder, [...(await editorOf(device, name)).history.takes.values()][0].path);

async function filled() {
  const device = await Device.open();
  await fillLibrary(device);
  await device.engine.dictations.setDetails(idOf(device, 'Letter'), { priority: 'urgent', note: 'Grüße 😀' });
  return { device, ...(await backUp(device)) };
}

/** Two devices with the same dictation. */
async function pair() {
  const [first, second] = [await Device.open(), await Device.open()];
  await first.dictate('Letter', stamped([100, 101]));
  await restoreFile(second, (await backUp(first)).file);
  return [first, second];
}

test('the whole library comes back on another device, and a second restore adds nothing', async () => {
  const { device, file, ...backup } = await filled();
  expect(backup).toMatchObject({
    dictations: 3,
    incompleteTakes: 0,
    name: expect.stringMatching(/^Backup 2027-[\d -]+\.zip$/),
  });
  expect(filesIn(device.folder, 'exports')).toEqual([]);
  const other = await blank();
  expect(await restoreFile(other, file)).toMatchObject({ added: 3, copies: 0, present: 0 });
  const expected = await observe(device.engine);
  expect((await observe(other.engine)).dictations).toEqual(expected.dictations);
  await other.restart();
  for (const target of [other, device]) {
    expect(await restoreFile(target, file)).toEqual({ ...NOTHING, present: 3 });
    expect(await observe(target.engine)).toMatchObject({
      dictations: expected.dictations,
      settings: expected.settings,
    });
    await expectNoOrphans(target);
  }
  expect(other.engine.library.state.getState()).toEqual(device.engine.library.state.getState());
  for (const table of ['takes ORDER BY id', 'takeUses', 'versions', 'marks']) {
    const [here, there] = await Promise.all(
      [device, other].map(({ engine }) => engine.store.read(`SELECT * FROM ${table}`)),
    );
    expect(there).toEqual(here);
  }
});

test('a library of many volumes comes back, with a take that they share stored once', async () => {
  const device = await Device.open();
  const { dictationId } = await device.dictate('Letter', stamped([100]));
  await device.engine.library.update(dictationId, { nextVersion: 1500 });
  for (let copy = 0; copy < 4; copy++) await device.engine.dictations.duplicate(dictationId);
  const { file } = await backUp(device);
  expect(
    Object.keys(unzipSync(readFileSync(file)))
      .map((name) => path.extname(name))
      .sort(),
  ).toEqual([...Array(3).fill('.index'), ...Array(4).fill('.json'), '.pcm']);
  const other = await blank();
  await restoreFile(other, file);
  expect(other.engine.library.state.getState()).toEqual(device.engine.library.state.getState());
  await expectNoOrphans(other);
});

test('settings and presets come along, without secrets and without replacing any that are here', async () => {
  const device = await Device.open({ settings: { quality: 'high', language: 'de', appLock: true } });
  const server = { targetType: 'sftp', host: 'localhost', username: 'u', password: 'hunter2-secret', isDefault: true };
  const office = await savePreset(device, server);
  await device.engine.presets.pinHostKey(office, 'SHA256:abc');
  const { file } = await backUp(device);
  expect(readFileSync(file, 'latin1')).not.toMatch(new RegExp(`hunter2|${office.secretRef}`));

  const other = await Device.open({ settings: { language: 'en' } });
  await savePreset(other, { ...server, name: 'Own' });
  expect(await restoreFile(other, file)).toEqual({ ...NOTHING, presetsToSignIn: 1 });
  expect(await restoreFile(other, file)).toEqual(NOTHING);
  await other.restart();
  const { settings, presets } = other.engine;
  expect(settings.values).toMatchObject({ quality: 'high', language: 'en', appLock: false });
  expect(presets.all.map((it) => [it.name, it.isDefault, presets.needsLogin(it), it.hostKey])).toEqual([
    ['Own', true, false, null],
    ['Office', false, true, 'SHA256:abc'],
  ]);
});

describe('a dictation that is on both sides', () => {
  const record = (stamp) => async (device) => device.record(await editorOf(device, 'Letter'), stamped([stamp]));
  const change =
    (method, ...values) =>
    (device) => {
      device.clock.time += 60_000;
      return device.engine.dictations[method](idOf(device, 'Letter'), ...values);
    };
  const mark = async (device) => (await editorOf(device, 'Letter')).marks.add('Paragraph');
  const untouched = async () => {};

  test.each([
    ['recorded into on both', record(200), record(300), 1],
    ['recorded into there', record(200), untouched, 1],
    ['marked there', mark, record(300), 1],
    ['given a note there', change('setDetails', { note: 'Call' }), change('setDetails', { note: 'Write' }), 1],
    ['renamed there', change('rename', 'Brief'), untouched, 1],
    ['deleted here', untouched, (device) => device.engine.dictations.delete([idOf(device, 'Letter')]), 1],
    ['recorded into here', untouched, record(300), 0],
    ['renamed and marked here', untouched, (device) => mark(device).then(() => change('rename', 'Brief')(device)), 0],
  ])('and was %s loses neither side', async (_, changeThere, changeHere, copies) => {
    const [there, here] = await pair();
    await changeThere(there);
    await changeHere(here);
    const { file } = await backUp(there);
    const before = structuredClone(here.engine.library.state.getState());
    const [own] = Object.values((await observe(here.engine)).dictations);
    expect(await restoreFile(here, file)).toEqual({ ...NOTHING, copies, present: 1 - copies });
    expect(await restoreFile(here, file)).toEqual({ ...NOTHING, present: 1 });

    const { dictations, deleted } = here.engine.library.state.getState();
    expect([...dictations, ...deleted]).toEqual(expect.arrayContaining([...before.dictations, ...before.deleted]));
    expect(new Set(dictations.map(({ name }) => name)).size).toBe(dictations.length);
    for (const { id } of deleted) await here.engine.dictations.rename(id, 'Deleted');
    const backedUp = copies ? Object.values((await observe(there.engine)).dictations) : [];
    expect(new Set(Object.values((await observe(here.engine)).dictations))).toEqual(new Set([own, ...backedUp]));
    await expectNoOrphans(here);
  });

  test('keeps the tags of both, and a label stays unique', async () => {
    const [there, here] = await pair();
    await there.engine.tags.set(idOf(there, 'Letter'), ['court', 'Clinic']);
    await here.engine.tags.set(idOf(here, 'Letter'), ['Court', 'Bank']);
    expect(await restoreFile(here, (await backUp(there)).file)).toEqual({ ...NOTHING, present: 1 });
    const tags = ['Bank', 'Clinic', 'Court'];
    expect(await observe(here.engine)).toMatchObject({ tags, dictations: { Letter: { tags } } });
  });

  test('does not multiply when backups go back and forth', async () => {
    const [there, here] = await pair();
    await record(200)(there);
    await record(300)(here);
    for (const [from, to] of [
      [there, here],
      [here, there],
      [there, here],
      [here, there],
    ]) {
      await restoreFile(to, (await backUp(from)).file);
    }
    expect([here, there].map(({ engine }) => engine.library.state.getState().dictations.length)).toEqual([2, 2]);
  });
});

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

test('a backup includes the take that is open', async () => {
  const [device, other] = [await Device.open(), await blank()];
  await (await device.dictate('Letter')).transport.record();
  await device.microphone.say(stamped(range(100, 4)));
  await restoreFile(other, (await backUp(device)).file);
  expect(await audioOf(other, 'Letter')).toEqual(range(100, 4));
});

test('the headless command restores a stored backup of format 1, and writes one', async () => {
  const [headless, to] = [startHeadless(scratchFolder()), path.join(scratchFolder(), 'b.zip')];
  const file = path.join(__dirname, 'format-1.zip');
  expect(await headless.send({ do: 'restoreBackup', file })).toMatchObject({ ok: true, added: 3 });
  expect(await headless.send({ do: 'backup', to })).toMatchObject({ ok: true, dictations: 3 });
  await headless.end();
  const device = await blank();
  await restoreFile(device, to);
  const contents = JSON.parse(readFileSync(path.join(__dirname, '../engine/formats/1/contents.json'), 'utf8'));
  expect(await observe(device.engine)).toMatchObject(contents);
});
