import { expect, test } from 'vitest';
import { eventually, LOCAL_BUCKET, MINUTE, savePreset } from '../support/sending';
import { answer } from '../support/servers/cloud-provider';
import { filesIn } from '../support/stamps';
import { isAwake, setUp } from './dropbox-office';

test('offline costs no attempt, over a restart too, and urgent dictations go first', async () => {
  const { device, preset, letter, names } = await setUp();
  const [urgent, last] = [await device.letter('Urgent'), await device.letter('Last')];
  await device.engine.dictations.setDetails(urgent.dictationId, { priority: 'urgent' });
  device.network.switch(false);
  const ids = await device.engine.deliveries.send(
    [letter, urgent, last].map((e) => e.dictationId),
    preset.id,
  );
  await device.wait(600 * MINUTE);
  await device.restart();
  expect(ids.map(device.job)).toMatchObject(ids.map(() => ({ status: 'pending', attempts: 0 })));
  expect(device.statusOf(letter)).toBe('queued');

  device.network.switch(true);
  await eventually(names).toEqual(['Urgent.m4a', 'Letter.m4a', 'Last.m4a']);
});

test.each(['tells', 'does not tell'])('a network that goes in mid-upload and %s costs no attempt', async (kind) => {
  const { device, preset, letter, link, names, holdUpload } = await setUp();
  const held = holdUpload();
  const id = await device.queue(letter, preset);
  const release = await held;
  if (kind === 'tells') device.network.switch(false);
  else [device.network.online] = [false, link.cut()];
  await eventually(() => device.job(id).status).toBe('pending');
  release();
  expect([device.job(id).attempts, isAwake(device)]).toEqual([0, false]);
  link.restore();
  device.network.switch(true);
  await device.settle();
  expect([device.job(id).status, await names()]).toEqual(['done', ['Letter.m4a']]);
});

test('it backs off 1, 5, 15 and 60 minutes, fails the fifth time, says so once, and can be retried', async () => {
  const { device, preset, letter, link, names } = await setUp();
  link.cut();
  const { id } = await device.send(letter, preset);
  await device.restart();
  const failures = [];
  device.engine.deliveries.onFailed((job) => failures.push(job.id));
  for (const [index, minutes] of [1, 5, 15, 60].entries()) {
    await device.wait(minutes * MINUTE - 1);
    expect(device.job(id)).toMatchObject({ status: 'pending', attempts: index + 1 });
    expect(filesIn(device.folder, 'outbox')).toEqual([]);
    await device.clock.advance(1);
    await eventually(() => device.job(id).attempts).toBe(index + 2);
  }
  expect(device.job(id)).toMatchObject({ status: 'failed', lastError: { code: 'unreachable' } });
  expect([failures, device.statusOf(letter)]).toEqual([[id], 'failed']);
  link.restore();
  await device.wait(600 * MINUTE);
  expect(await names()).toEqual([]);
  await device.engine.deliveries.retry([id]);
  await device.settle();
  expect([device.statusOf(letter), await names()]).toEqual(['sent', ['Letter.m4a']]);
});

test('a clock that is put back does not strand a job', async () => {
  const { device, preset, letter, link } = await setUp();
  link.cut();
  const { id } = await device.send(letter, preset);
  link.restore();
  device.clock.time -= 120 * MINUTE;
  await device.settle();
  expect(device.job(id).status).toBe('done');
});

test('a new network is tried at once, and a flapping one uses up no attempts', async () => {
  const { device, preset, letter, link } = await setUp();
  link.cut();
  const { id } = await device.send(letter, preset);
  for (let flap = 0; flap < 6; flap++) {
    device.network.switch(true);
    await device.settle();
  }
  expect(device.job(id)).toMatchObject({ status: 'pending', attempts: 1 });
  link.restore();
  device.network.switch(true);
  await device.settle();
  expect(device.job(id).status).toBe('done');
});

test('Retry-After holds back all jobs of the preset, later ones too', async () => {
  const { device, preset, letter, server, names } = await setUp();
  const [second, third] = [await device.letter('Second'), await device.letter('Third')];
  server.before(/upload/, () => answer(429, 'Slow down', { 'Retry-After': '600' }));
  await device.engine.deliveries.send([letter.dictationId, second.dictationId], preset.id);
  await device.settle();
  await device.send(third, preset);
  device.network.switch(true);
  await device.wait(10 * MINUTE - 1);
  expect(await names()).toEqual([]);
  await device.wait(1);
  expect(await names()).toEqual(['Letter.m4a', 'Second.m4a', 'Third.m4a']);
});

test('a refused sign-in stops all jobs of the preset after one request, and none is repeated', async () => {
  const { device, preset, letter, server, refreshToken } = await setUp();
  server.revoke(refreshToken);
  const ids = await device.engine.deliveries.send(
    [letter, await device.letter('Second')].map((e) => e.dictationId),
    preset.id,
  );
  await device.settle();
  await device.wait(600 * MINUTE);
  expect(ids.map(device.job)).toMatchObject(
    ids.map(() => ({ status: 'failed', lastError: { code: 'sign-in-needed' } })),
  );
  expect(server.requests).toHaveLength(1);
});

test('a silent server holds up no other preset, and is given up after a minute', async () => {
  const { device, preset, letter, holdUpload } = await setUp();
  const held = holdUpload();
  const stuck = await device.queue(letter, preset);
  await held;
  const other = await device.queue(letter, await savePreset(device, LOCAL_BUCKET));
  await eventually(() => device.job(other).outcome).toBe('saved-locally');
  await device.clock.advance(MINUTE - 1);
  expect([device.job(stuck).status, isAwake(device)]).toEqual(['uploading', true]);
  await device.wait(1);
  expect(device.job(stuck)).toMatchObject({ status: 'pending', attempts: 1, lastError: { code: 'timed-out' } });
  expect(isAwake(device)).toBe(false);
});

test('being paused or suspended by the system costs no attempt', async () => {
  const { device, preset, letter, link, names, holdUpload } = await setUp();
  let held = holdUpload();
  const id = await device.queue(letter, preset);
  await held;
  await device.engine.deliveries.pause();
  expect(device.engine.deliveries.state.getState()).toMatchObject({ busy: false, jobs: [{ status: 'pending' }] });

  held = holdUpload();
  const settled = device.settle();
  await held;
  device.clock.time += 30 * MINUTE;
  link.cut();
  link.restore();
  await settled;
  expect([device.job(id).attempts, await names()]).toEqual([0, ['Letter.m4a']]);
});
