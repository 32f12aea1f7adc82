import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from 'vitest';
import { memorySecrets } from '@/platform/node/delivery';
import { Device } from './device';
import { filesIn, range, stamped } from './stamps';

export const MINUTE = 60_000;
export const LOCAL_BUCKET = { name: 'Here', targetType: 'bucket', bucket: 'here' };

/** Patient enough for a busy machine. */
export const eventually = (read) => expect.poll(read, { timeout: 60_000, interval: 10 });

/** Flight mode. */
export class TestNetwork {
  online = true;
  listeners = new Set();
  isOnline = async () => this.online;

  onChange(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  switch(online) {
    this.online = online;
    for (const listener of this.listeners) listener(online);
  }
}

export function formWith({ engine }, draft, id = undefined) {
  const form = engine.presets.edit(id);
  form.set(id ? draft : { name: 'Office', ...draft });
  return form;
}

export const savePreset = (device, draft, id = undefined) => formWith(device, draft, id).save();

/** A device whose keychain outlasts a restart, with a network to switch. `ports` replace those of Node. */
export async function openSender(ports = {}) {
  const [network, secrets] = [new TestNetwork(), memorySecrets()];
  const device = await Device.open({ adapt: (platform) => ({ ...platform, network, secrets, ...ports }) });
  const job = (id) => device.engine.deliveries.find(id);
  const queue = async (editor, preset) => (await device.engine.deliveries.send([editor.dictationId], preset.id))[0];
  const settle = () => device.engine.deliveries.runDue();
  return Object.assign(device, {
    network,
    secrets,
    job,
    queue,
    settle,
    letter: (name = 'Letter', frames = 8) => device.dictate(name, stamped(range(100, frames))),
    statusOf: ({ dictationId }) => device.engine.library.get(dictationId).deliveryStatus,
    /** One attempt. Gives the job. */
    async send(editor, preset) {
      const id = await queue(editor, preset);
      await settle();
      return job(id);
    },
    async wait(ms) {
      await device.clock.advance(ms);
      await settle();
    },
  });
}

/** Once the user has retried what failed, the local bucket holds one whole file for each job, and the outbox none. */
export async function expectEachDeliveredOnce({ engine: { deliveries }, folder }) {
  const wanted = () => deliveries.state.getState().jobs.filter(({ status }) => status !== 'cancelled');
  await deliveries.runDue();
  await deliveries.retry(wanted().map(({ id }) => id));
  await deliveries.runDue();
  const bucket = path.join(folder, 'buckets', LOCAL_BUCKET.bucket);
  const names = filesIn(folder, 'buckets').length > 0 ? filesIn(path.dirname(bucket), LOCAL_BUCKET.bucket) : [];
  const md5Of = (name) =>
    createHash('md5')
      .update(readFileSync(path.join(bucket, name)))
      .digest('hex');
  expect(names.map((name) => [name, md5Of(name)])).toEqual(
    wanted().map(({ receipt, rendered }) => [receipt?.remoteName, rendered?.md5]),
  );
  expect(filesIn(folder, 'outbox')).toEqual([]);
}
