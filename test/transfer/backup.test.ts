import { readFileSync } from 'node:fs';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { observe } from '../faults/observe';
import { Device, scratchFolder } from '../support/device';
import { startHeadless } from '../support/headless';
import { savePreset } from '../support/sending';
import { expectNoOrphans, filesIn, range, stamped } from '../support/stamps';
import { restoreFile } from './material';
import { audioOf, backUp, blank, editorOf, filled, idOf, NOTHING, pair } from './libraries';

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
