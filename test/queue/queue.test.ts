import { rmSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { AppError } from '@/core/errors';
import { isSentAsItIs } from '@/core/library/search';
import { eventually, LOCAL_BUCKET, MINUTE, savePreset } from '../support/sending';
import { answer } from '../support/servers/cloud-provider';
import { filesIn, stamped, stampsInWave } from '../support/stamps';
import { isAwake, setUp } from './dropbox-office';

test('a job passes through its states, keeps the screen on only while it uploads, and leaves no file', async () => {
  const { device, preset, letter, names } = await setUp();
  const { deliveries, awake, library } = device.engine;
  const seen = new Set();
  const note = () => seen.add(`${deliveries.state.getState().jobs[0]?.status} ${isAwake(device)}`);
  for (const store of [deliveries.state, awake.state]) store.subscribe(note);
  const progress = [];
  deliveries.progress.subscribe((byJob) => progress.push(...Object.values(byJob)));

  expect(await device.send(letter, preset)).toMatchObject({ outcome: 'sent', receipt: { remoteName: 'Letter.m4a' } });
  expect([...seen]).toEqual(['pending false', 'rendering false', 'uploading false', 'uploading true', 'done false']);
  expect([progress.at(-1), deliveries.progress.getState()]).toEqual([1, {}]);
  expect(library.get(letter.dictationId)).toMatchObject({ deliveryStatus: 'sent', sentVersion: 0 });
  expect([await names(), filesIn(device.folder, 'outbox')]).toEqual([['Letter.m4a'], []]);
});

test.each([
  ['a new mark', false, (_, letter) => letter.marks.add('Enclosure')],
  ['urgency', false, ({ dictations }, { dictationId }) => dictations.setDetails(dictationId, { priority: 'urgent' })],
  ['an unchanged form', true, ({ dictations }, { dictationId }) => dictations.setDetails(dictationId, { note: '' })],
  ['a tag', true, ({ tags }, { dictationId }) => tags.add([dictationId], 'Billed')],
])('after %s, it is %s that the office has the dictation as it is', async (_, isSent, change) => {
  const { device, preset, letter } = await setUp();
  await device.send(letter, preset);
  await change(device.engine, letter);
  expect(isSentAsItIs(device.engine.library.get(letter.dictationId))).toBe(isSent);
  await device.send(letter, preset);
  expect(isSentAsItIs(device.engine.library.get(letter.dictationId))).toBe(true);
});

describe('tapping twice', () => {
  test('sends once, even if the first job is already done, and a later tap sends again', async () => {
    const { device, preset, letter, names } = await setUp();
    const ids = await Promise.all([device.queue(letter, preset), device.queue(letter, preset)]);
    await device.settle();
    ids.push((await device.send(letter, preset)).id);
    expect([new Set(ids).size, await names()]).toEqual([1, ['Letter.m4a']]);
    await device.wait(MINUTE);
    await device.send(letter, preset);
    expect(await names()).toEqual(['Letter.m4a', 'Letter-1.m4a']);
  });

  test('a corrected version takes the place of the failed one', async () => {
    const { device, preset, letter, server } = await setUp();
    server.freeBytes = 0;
    const first = await device.send(letter, preset);
    expect(first.lastError.code).toBe('target-full');
    server.freeBytes = Infinity;
    await device.record(letter, stamped([1]));
    expect(await device.send(letter, preset)).toMatchObject({ status: 'done', version: 1 });
    expect([device.job(first.id).status, device.statusOf(letter)]).toEqual(['cancelled', 'sent']);
  });

  test('a version that fails while its correction waits is given up once that arrives', async () => {
    const { device, preset, letter, server, names } = await setUp();
    device.network.switch(false);
    const first = await device.queue(letter, preset);
    await device.record(letter, stamped([1]));
    await device.queue(letter, preset);
    server.freeBytes = 0;
    device.engine.deliveries.onFailed(() => (server.freeBytes = Infinity));
    device.network.switch(true);
    await device.settle();
    expect(device.job(first)).toMatchObject({ status: 'cancelled', lastError: { code: 'target-full' } });
    expect([device.statusOf(letter), await names()]).toEqual(['sent', ['Letter.m4a']]);
  });

  test('a mark that is set while the file uploads goes out with the next tap', async () => {
    const { device, preset, letter, server, holdUpload } = await setUp({ format: 'wav' });
    const held = holdUpload();
    await device.queue(letter, preset);
    const release = await held;
    await letter.marks.add('Enclosure');
    await device.queue(letter, preset);
    release();
    await device.settle();
    const files = Object.entries(await server.files());
    expect(files.map(([name, bytes]) => [name, bytes.includes('Enclosure')])).toEqual([
      ['Letter.wav', false],
      ['Letter-1.wav', true],
    ]);
  });

  test('a corrected version never overtakes the one that waits, and its job sheet names that', async () => {
    const { device, preset, letter, server } = await setUp({ format: 'wav', jobSheet: 'en' });
    server.before(/upload/, () => answer(500, 'Down'));
    expect(await device.send(letter, preset)).toMatchObject({ status: 'pending', attempts: 1 });
    await device.record(letter, stamped([1]));
    await device.engine.dictations.setDetails(letter.dictationId, { priority: 'urgent' });
    await device.send(letter, preset);
    const files = await server.files();
    expect([files['Letter.wav'], files['Letter-1.wav']].map((wave) => stampsInWave(wave).length)).toEqual([8, 9]);
    expect(files['Letter-1.txt'].toString()).toContain('Sent before as: Letter.wav\r\n');
  });

  test('file name, tags and job sheet all hold the details of the last tap', async () => {
    const { device, preset, letter, server } = await setUp({ filenamePattern: '{ref}', jobSheet: 'en' });
    const file = (reference) => device.engine.dictations.setDetails(letter.dictationId, { reference });
    device.network.switch(false);
    for (const reference of ['Wrong case', 'Right case'])
      await file(reference).then(() => device.queue(letter, preset));
    await file('Never sent');
    device.network.switch(true);
    await device.settle();
    const cases = Object.entries(await server.files()).map(([name, bytes]) => [name, bytes.includes('Right case')]);
    expect(Object.fromEntries(cases)).toEqual({ 'Right case.m4a': true, 'Right case.txt': true });
  });
});

test('cancelling stops the upload and shows the earlier status again; Retry sends one file', async () => {
  const { device, preset, letter, names, holdUpload } = await setUp();
  await device.send(letter, await savePreset(device, LOCAL_BUCKET));
  await device.engine.deliveries.clearFinished();
  const held = holdUpload();
  const id = await device.queue(letter, preset);
  const release = await held;
  await device.engine.deliveries.cancel(id);
  await device.settle();
  expect([device.job(id).status, device.statusOf(letter)]).toEqual(['cancelled', 'saved-locally']);
  expect(filesIn(device.folder, 'outbox')).toEqual([]);
  release();
  await eventually(names).toEqual(['Letter.m4a']);
  await device.engine.deliveries.retry([id]);
  await device.settle();
  expect([device.statusOf(letter), await names()]).toEqual(['sent', ['Letter.m4a']]);
});

test("one preset's success does not hide another's failure, unless it was sent in its stead", async () => {
  const { device, preset, letter, server } = await setUp();
  const here = await savePreset(device, LOCAL_BUCKET);
  server.freeBytes = 0;
  await Promise.all([device.send(letter, preset), device.send(letter, here)]);
  expect(device.statusOf(letter)).toBe('failed');
  await device.wait(MINUTE);
  await device.send(letter, here);
  expect(device.statusOf(letter)).toBe('saved-locally');
});

test.each([
  ['edited', () => {}],
  ['renamed', ({ dictations }, id) => dictations.rename(id, 'Other')],
  ['cleared of its history', ({ dictations }, id) => dictations.clearHistory(id)],
  ['deleted', ({ dictations }, id) => dictations.delete([id])],
  ['deleted for good', ({ dictations }, id) => dictations.deleteForGood([id])],
])('the version of the tap arrives although the dictation is then %s', async (_, change) => {
  const { device, preset, letter, server } = await setUp({ format: 'wav' });
  device.network.switch(false);
  await device.queue(letter, preset);
  await device.record(letter, stamped([1, 2, 3]), { at: 0, mode: 'overwrite' });
  await change(device.engine, letter.dictationId);
  device.network.online = true;
  await device.restart();
  await device.settle();
  expect(stampsInWave((await server.files())['Letter.wav'])).toEqual([100, 101, 102, 103, 104, 105, 106, 107]);
  expect([filesIn(device.folder, 'outbox'), device.notices]).toEqual([[], []]);
});

test('deleting for good takes failed and finished jobs along, but keeps the only copy of a later failure', async () => {
  const { device, preset, letter, server } = await setUp();
  const waiting = await device.letter('Waiting');
  server.freeBytes = 0;
  await device.send(letter, preset);
  device.network.switch(false);
  const id = await device.queue(waiting, preset);
  await device.engine.dictations.deleteForGood([letter.dictationId, waiting.dictationId]);
  device.network.switch(true);
  await device.settle();
  await device.restart();
  expect(device.engine.deliveries.state.getState().jobs).toMatchObject([{ id, status: 'failed', isOnlyCopy: true }]);
  expect(filesIn(device.folder, 'outbox')).toEqual([`${id}.m4a`]);
  await device.engine.deliveries.cancel(id);
  expect(filesIn(device.folder, 'outbox')).toEqual([]);
});

test('an open take is closed and sent, and dictations without audio are left out', async () => {
  const { device, preset, letter, server } = await setUp({ format: 'wav' });
  const empty = await device.dictate('Empty');
  await expect(device.queue(empty, preset)).rejects.toMatchObject({ code: 'empty-dictation' });
  await letter.transport.record();
  await device.microphone.say(stamped([7, 7, 7, 7]));
  expect(await device.engine.deliveries.send([empty.dictationId, letter.dictationId], preset.id)).toHaveLength(1);
  await device.settle();
  expect(stampsInWave((await server.files())['Letter.wav'])).toHaveLength(12);
});

test('a retry follows the mended preset, and a deleted preset fails its jobs', async () => {
  const { device, preset, letter, server } = await setUp({ format: 'wav' });
  server.freeBytes = 0;
  const { id } = await device.send(letter, preset);
  server.freeBytes = Infinity;
  await savePreset(device, { format: 'm4a', folder: 'New', filenamePattern: 'A {name}' }, preset.id);
  await device.engine.deliveries.retry([id]);
  await device.settle();
  expect(Object.keys(await server.files('New'))).toEqual(['A Letter.m4a']);

  device.network.switch(false);
  const orphan = await device.queue(await device.letter('Second'), preset);
  await device.engine.presets.remove(preset.id);
  await eventually(() => device.job(orphan)).toMatchObject({ status: 'failed', lastError: { code: 'preset-removed' } });
});

test('the job sheet takes the name that the audio got, and its failure sends no second audio', async () => {
  const { device, preset, letter, server, names } = await setUp({ jobSheet: 'de' });
  const details = { priority: 'urgent', reference: '12 O 345/26', note: 'Bitte\nzweifach' };
  await device.engine.dictations.setDetails(letter.dictationId, details);
  await letter.marks.add('Absatz prüfen');
  server.store('/Letter.m4a', Buffer.from('older'));
  server.before(/upload/, () => {});
  server.before(/upload/, () => answer(500, 'Down'));
  expect(await device.send(letter, preset)).toMatchObject({ status: 'pending', attempts: 1 });
  await device.wait(MINUTE);
  expect(await names()).toEqual(['Letter.m4a', 'Letter-1.m4a', 'Letter-1.txt']);
  expect((await server.files())['Letter-1.txt'].toString().split('\r\n')).toEqual([
    '\ufeffDiktat: Letter',
    expect.stringMatching(/^Aufgenommen: 0\d\.01\.2027 \d\d:\d\d$/),
    'Länge: 00:00:00',
    'Priorität: EILT',
    'Aktenzeichen: 12 O 345/26',
    'Hinweis: Bitte',
    '  zweifach',
    'Marke 1: 00:00:00 Absatz prüfen',
    '',
  ]);
});

describe('damage', () => {
  test('audio with a gap is not sent', async () => {
    const { device, preset, letter, names } = await setUp();
    rmSync(path.join(device.folder, 'takes'), { recursive: true });
    expect(await device.send(letter, preset)).toMatchObject({ status: 'failed', lastError: { code: 'audio-damaged' } });
    expect(await names()).toEqual([]);
  });

  test('a repair of the database keeps presets and jobs', async () => {
    const { device, preset, letter, names } = await setUp();
    device.network.switch(false);
    await device.queue(letter, preset);
    await device.engine.store.onDamage();
    device.network.online = true;
    await device.restart();
    await device.settle();
    expect([device.notices, await names()]).toMatchObject([[{ kind: 'library-rebuilt' }], ['Letter.m4a']]);
  });

  test.each([`'{"id":'`, `json_set(body, '$.targetType', 'fax')`])(
    'a job that rots to %s shows as failed',
    async (rot) => {
      const { device, preset, letter } = await setUp();
      device.network.switch(false);
      await device.queue(letter, preset);
      await device.engine.store.commit([[`UPDATE jobs SET body = ${rot}`]]);
      await device.restart();
      expect(device.statusOf(letter)).toBe('failed');
    },
  );

  test('a keychain that cannot be read yet is tried again later', async () => {
    const { device, preset, letter } = await setUp();
    const { read } = device.secrets;
    device.secrets.read = () => Promise.reject(new AppError('storage-failed'));
    const { id } = await device.send(letter, preset);
    device.secrets.read = read;
    await device.wait(MINUTE);
    expect(device.job(id).status).toBe('done');
  });
});
