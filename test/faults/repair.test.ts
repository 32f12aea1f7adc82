import { cpSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { ffmpeg } from '../sound/material';
import { Device, scratchFolder } from '../support/device';
import { openSender, savePreset } from '../support/sending';
import { currentStamps, expectNoOrphans, filesIn, range, stamped } from '../support/stamps';
import { rewrite, ruinPage } from './harm';
import { observe } from './observe';
import { fillLibrary } from './operations';

const repaired = (dictations, unsentFiles = 0) => ({
  kind: 'library-rebuilt',
  dictations,
  tag: 'Recovered',
  unsentFiles,
});

test.each([
  ['overwritten', (file) => writeFileSync(file, 'x'.repeat(9000)), 1],
  ['damaged behind its header', (file) => rewrite(file, (bytes) => bytes.fill(0xa5, 4096)), 1],
  ['gone', (file) => rmSync(file), 0],
])('with the database %s, the takes come back as dictations', async (_, harm, setAside) => {
  const device = await Device.open();
  await device.dictate('Letter', stamped(range(100, 5)), stamped(range(105, 3)));
  device.clock.time += 60_000;
  await device.dictate('Report', stamped(range(200, 4)));
  await device.close();
  harm(path.join(device.folder, 'library.db'));
  await device.launch();

  const { engine } = device;
  const audio = [];
  for (const { id, name } of engine.library.state.getState().dictations) {
    expect(name).toMatch(/^Recovered 2027-01-0\d \d\d:\d\d$/);
    audio.push(await currentStamps(engine, await engine.editors.open(id)));
  }
  expect(audio).toEqual([range(200, 4), range(100, 8)]);
  expect(device.notices.at(-1)).toEqual(repaired(2));
  expect(readdirSync(device.folder).filter((name) => /^damaged-\d+\.db$/.test(name))).toHaveLength(setAside);
});

test.each([
  ['takes', 'leaf'],
  ['takes', 'overflow'],
  ['takeUses', 'leaf'],
])('a bad page of %s (%s) shows in use, and the next launch repairs it without loss', async (table, kind) => {
  const device = await Device.open();
  await fillLibrary(device);
  const { dictationId } = await device.dictate('Long', stamped(range(1, 9000)));
  const before = await observe(device.engine);
  await ruinPage(device, table, kind);
  await device.launch();
  await expect(device.engine.editors.open(dictationId)).rejects.toMatchObject({ code: 'database-damaged' });

  await device.restart();
  expect([device.notices, await observe(device.engine)]).toEqual([[repaired(0)], before]);
  await device.record(await device.engine.editors.open(dictationId), stamped([106]));
  await device.restart();
  expect(device.notices).toEqual([]);
  await expectNoOrphans(device);
});

test('a bad page of dictations costs only the names on it, and no edit', async () => {
  const device = await Device.open();
  for (const number of range(1, 80)) {
    const editor = await device.dictate(`Letter ${number}`, stamped([number, 100]));
    await device.record(editor, stamped([200]), { at: 1, mode: 'overwrite' });
  }
  const { rows } = await ruinPage(device, 'dictations');
  await device.launch();

  const { library, histories } = device.engine;
  const dictations = library.everything.toReversed();
  expect([rows < 40, device.notices]).toEqual([true, [repaired(rows)]]);
  expect(dictations.map((it) => [it.name, ...library.tagsOf(it).map(({ label }) => label)])).toEqual([
    ...range(1, 80 - rows).map((number) => [`Letter ${number}`]),
    ...Array(rows).fill([expect.stringMatching(/^Recovered 2027/), 'Recovered']),
  ]);
  for (const [index, { id }] of dictations.entries()) {
    expect(await currentStamps(device.engine, { history: await histories.read(id) })).toEqual([index + 1, 200]);
  }
});

test('without their histories, a dictation and its duplicate each get all their takes back, and a tag', async () => {
  const device = await Device.open();
  const { engine } = device;
  const letter = await device.dictate('Letter', stamped(range(100, 5)));
  await letter.marks.add('End');
  await engine.tags.set(letter.dictationId, ['Court']);
  const copy = await engine.editors.open((await engine.dictations.duplicate(letter.dictationId)).id);
  await device.record(copy, stamped([300]));
  await device.record(await engine.editors.open(letter.dictationId), stamped([200]));
  await engine.store.onDamage();
  await ruinPage(device, 'versions');
  await device.launch();

  const kept = { tags: ['Court', 'Recovered'], marks: [[4, 'End']] };
  expect(device.notices).toEqual([repaired(2)]);
  expect((await observe(device.engine)).dictations).toMatchObject({
    Letter: { audio: [[...range(100, 5), 200]], ...kept },
    'Letter (2)': { audio: [[...range(100, 5), 300]], ...kept },
  });
  await expectNoOrphans(device);
});

test('a take that was open when the damage showed still goes to its place', async () => {
  const device = await Device.open();
  const editor = await device.dictate('Letter', stamped([100, 101]));
  await editor.transport.seek(1);
  await editor.transport.record();
  await device.microphone.say(stamped(range(200, 4)));
  await device.engine.store.onDamage();
  const folder = scratchFolder();
  cpSync(device.folder, folder, { recursive: true });
  const { Letter } = (await observe((await Device.open({ folder })).engine)).dictations;
  expect([Letter.audio.at(-1), Letter.tags]).toEqual([[100, ...range(200, 4), 101], []]);
});

test('the only copy of a dictation that waited to be sent outlasts the database', async () => {
  const device = await openSender();
  const letter = await device.letter();
  device.network.switch(false);
  await device.queue(
    letter,
    await savePreset(device, { targetType: 'bucket', bucket: 'office', url: 'http://127.0.0.1:9', token: 't' }),
  );
  await device.engine.dictations.deleteForGood([letter.dictationId]);
  await device.close();
  writeFileSync(path.join(device.folder, 'library.db'), 'x'.repeat(9000));
  await device.launch();

  const [name] = filesIn(path.join(device.folder, 'buckets'), 'unsent');
  expect(device.notices).toEqual([repaired(0, 1)]);
  expect(ffmpeg(['-i', path.join(device.folder, 'buckets/unsent', name)])).toHaveLength(8 * 1024);
});
