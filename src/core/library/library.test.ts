import { describe, expect, test } from 'vitest';
import { Device } from '../../../test/support/device';
import { currentStamps, filesIn, range, stamped } from '../../../test/support/stamps';
import { KEPT_AFTER_DELETION_MS } from './dictations';
import { nextNumberedName } from './names';
import { filterDictations } from './search';

function listed({ engine }, filter = {}) {
  const { dictations, tags } = engine.library.state.getState();
  return filterDictations(dictations, filter, tags).map(({ name }) => name);
}
const labels = ({ engine }) => engine.library.state.getState().tags.map(({ label }) => label);

describe('search', () => {
  test.each([
    ['mueller', ['Dr. Mueller', 'Müller ./. Öz']],
    ['muller', ['Müller ./. Öz']],
    ['MÜLLER', ['Dr. Mueller', 'Müller ./. Öz']],
    ['Mu\u0308l', ['Dr. Mueller', 'Müller ./. Öz']],
    ['  oez   müll ', ['Müller ./. Öz']],
    ['strasse', ['Café Hauptstraße']],
    ['CAFE', ['Café Hauptstraße']],
    ['345/26', ['Café Hauptstraße']],
    ['12o345', ['Café Hauptstraße']],
    ['raeumung haupt', ['Café Hauptstraße']],
    ['.*', []],
  ])('%j finds %j', async (text, names) => {
    const device = await Device.open();
    for (const name of ['Müller ./. Öz', 'Dr. Mueller']) await device.dictate(name);
    const { dictationId } = await device.dictate('Café Hauptstraße');
    await device.engine.dictations.setDetails(dictationId, { reference: '12 O 345/26' });
    await device.engine.tags.add([dictationId], 'Räumung');
    await device.restart();
    expect(listed(device, { text })).toEqual(names);
  });

  test('dates, tags and delivery combine', async () => {
    const device = await Device.open();
    const ids = [];
    for (const name of ['A', 'B', 'C']) ids.push((await device.dictate(name, stamped([100]))).dictationId);
    const { library, tags } = device.engine;
    await tags.add(ids.slice(0, 2), 'Court');
    await library.update(ids[0], { deliveryStatus: 'sent', sentVersion: 0 });
    const tagIds = library.get(ids[0]).tagIds;
    expect(listed(device, { tagIds })).toEqual(['B', 'A']);
    expect(listed(device, { tagIds, from: library.get(ids[1]).createdAt })).toEqual(['B']);
    expect(listed(device, { to: library.get(ids[1]).createdAt })).toEqual(['A']);
    expect(listed(device, { tagIds, delivery: 'unsent' })).toEqual(['B']);
    await device.record(await device.engine.editors.open(ids[0]), stamped([200]));
    expect(listed(device, { tagIds, delivery: 'unsent' })).toEqual(['B', 'A']);
  });
});

describe('names and tags', () => {
  test('are trimmed and checked, and stay text', async () => {
    const device = await Device.open();
    const { dictations, tags } = device.engine;
    const { id } = await dictations.create(` Robert'); DROP TABLE dictations;--\n"🎉" `);
    await dictations.create('🎉'.repeat(120));
    await dictations.create('007');
    await expect(dictations.rename(id, ' \n')).rejects.toMatchObject({ code: 'invalid-name' });
    await expect(dictations.rename(id, 'x'.repeat(121))).rejects.toMatchObject({ code: 'invalid-name' });
    await expect(tags.set(id, ['fine', 'x'.repeat(41)])).rejects.toMatchObject({ code: 'invalid-tag' });
    await device.restart();
    expect(listed(device)).toEqual(['007', '🎉'.repeat(120), `Robert'); DROP TABLE dictations;-- "🎉"`]);
    expect(labels(device)).toEqual([]);
  });

  test('tags are unique ignoring case, and merge when one is renamed to another', async () => {
    const device = await Device.open();
    const { tags, library } = device.engine;
    const { dictationId } = await device.dictate('Letter');
    await tags.set(dictationId, ['Ärzte', ' ärzte', 'Court']);
    expect(labels(device)).toEqual(['Ärzte', 'Court']);
    expect(tags.suggest('aerz').map(({ label }) => label)).toEqual(['Ärzte']);
    expect(tags.find(' A\u0308RZTE').label).toBe('Ärzte');
    const [doctors, court] = library.get(dictationId).tagIds;
    await tags.rename(doctors, 'COURT');
    expect(library.get(dictationId).tagIds).toEqual([court]);
    await tags.remove(court);
    await device.restart();
    expect([labels(device), device.engine.library.get(dictationId).tagIds]).toEqual([[], []]);
  });

  test.each([
    ['Letter', 'Letter (3)'],
    ['Letter (3)', 'Letter (4)'],
    ['Report (2027)', 'Report (2027) (2)'],
    ['x'.repeat(120), `${'x'.repeat(116)} (2)`],
  ])('%j is followed by %j', (name, next) => {
    expect(nextNumberedName(name, new Set(['Letter (2)']))).toBe(next);
  });
});

test('a deleted dictation can come back for 30 days', async () => {
  const device = await Device.open();
  const { dictationId } = await device.dictate('Letter', stamped(range(100, 5)));
  await device.engine.dictations.delete([dictationId]);
  device.clock.time += KEPT_AFTER_DELETION_MS - 1;
  await device.restart();
  expect(listed(device)).toEqual([]);
  await device.engine.dictations.undelete([dictationId]);
  expect(await currentStamps(device.engine, await device.engine.editors.open(dictationId))).toEqual(range(100, 5));

  await device.engine.dictations.delete([dictationId]);
  device.clock.time += KEPT_AFTER_DELETION_MS + 1;
  await device.restart();
  expect([device.engine.library.state.getState().deleted, filesIn(device.folder, 'takes')]).toEqual([[], []]);
});

test('storage use tells current audio from history, and clearing frees what it promised', async () => {
  const device = await Device.open();
  const { storage, dictations } = device.engine;
  const inFrames = async () => {
    const { currentBytes, historyBytes, deletedBytes } = await storage.use();
    return [currentBytes, historyBytes, deletedBytes].map((bytes) => bytes / 2048);
  };
  await dictations.delete([(await device.dictate('Old', stamped(range(500, 7)))).dictationId]);
  const editor = await device.dictate('Letter', stamped(range(100, 100)));
  await device.record(editor, stamped(range(300, 30)), { at: 10, mode: 'overwrite' });
  const copy = await dictations.duplicate(editor.dictationId);
  expect(await inFrames()).toEqual([100, 30, 7]);
  expect(await dictations.historyCost(editor.dictationId)).toEqual({ freedBytes: 0, lostVersions: 1 });

  await dictations.deleteForGood([copy.id]);
  expect(await storage.mostHistory(5)).toEqual([{ id: editor.dictationId, bytes: 30 * 2048 }]);
  expect(await dictations.historyCost(editor.dictationId)).toEqual({ freedBytes: 29 * 2048, lostVersions: 1 });
  await dictations.clearHistory(editor.dictationId);
  expect(await inFrames()).toEqual([100, 1, 7]);
  expect(await storage.mostHistory(5)).toEqual([]);
  expect(await dictations.historyCost(editor.dictationId)).toEqual({ freedBytes: 0, lostVersions: 0 });
});

test('settings are checked and stored', async () => {
  const device = await Device.open({ settings: { thresholdDb: -30, defaultDetails: { author: 'AB' } } });
  await expect(device.engine.settings.update({ thresholdDb: 0 })).rejects.toThrow(/thresholdDb/);
  await expect(device.engine.settings.update({ qualty: 'low' })).rejects.toThrow(/qualty/);
  await device.restart();
  expect(device.engine.settings.values).toMatchObject({ thresholdDb: -30, quality: 'standard', defaultMode: 'insert' });
  expect((await device.engine.dictations.create('Letter')).details).toEqual({ author: 'AB' });
});

test('default details that are saved at the same moment all arrive', async () => {
  const { settings } = (await Device.open()).engine;
  await Promise.all([settings.setDefaultDetails({ author: 'AB' }), settings.setDefaultDetails({ workType: 'Letter' })]);
  expect(settings.values.defaultDetails).toEqual({ author: 'AB', workType: 'Letter' });
});

test('tagging or deleting several changes all of them or none', async () => {
  const device = await Device.open();
  const { dictations, tags } = device.engine;
  const ids = [(await dictations.create('A')).id, (await dictations.create('B')).id];
  await expect(tags.add([...ids, 'gone'], 'Court')).rejects.toMatchObject({ code: 'not-found' });
  await expect(dictations.delete([...ids, 'gone'])).rejects.toMatchObject({ code: 'not-found' });
  await device.restart();
  expect([listed(device), labels(device)]).toEqual([['B', 'A'], []]);
});
