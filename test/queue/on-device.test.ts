import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { DeliveryError } from '@/core/delivery/delivery-error';
import { eventually, MINUTE, openSender, savePreset } from '../support/sending';
import { isAwake } from './dropbox-office';

describe('mail', () => {
  const MAIL = { targetType: 'email', recipients: 'a@example.org; b@example.org', subject: '{priority:EILT|} {name}' };

  async function mailWith(compose) {
    const device = await openSender({ mail: { attaches: true, compose } });
    device.network.switch(false);
    return {
      device,
      letter: await device.letter('Müller: eilt?'),
      preset: await savePreset(device, { ...MAIL, jobSheet: 'en' }),
    };
  }

  test.each([
    ['sent', 'done', 'sent'],
    ['handed-over', 'done', 'handed-over'],
    ['cancelled', 'cancelled', 'none'],
  ])('a composer that says %s is believed and no more, offline too', async (said, status, shown) => {
    const drafts = [];
    const { device, letter, preset } = await mailWith(async (draft) => {
      const sizes = draft.attachments.map((file) => readFileSync(path.join(device.folder, file.path)).length);
      drafts.push({ ...draft, hasBytes: sizes.every(Boolean), isAwake: isAwake(device) });
      return said;
    });
    expect([(await device.send(letter, preset)).status, device.statusOf(letter)]).toEqual([status, shown]);
    const attachments = [{ name: 'Müller eilt.m4a', mimeType: 'audio/mp4' }, { name: 'Müller eilt.txt' }];
    const recipients = ['a@example.org', 'b@example.org'];
    expect(drafts).toMatchObject([
      { recipients, subject: 'Müller: eilt?', attachments, hasBytes: true, isAwake: false },
    ]);
  });

  test('without an account it says so, and the share sheet can take the file', async () => {
    const { device, letter, preset } = await mailWith(() => Promise.reject(new DeliveryError('no-mail-account')));
    const { id, lastError } = await device.send(letter, preset);
    expect(lastError.code).toBe('no-mail-account');
    const shared = (device.engine.platform.shell.choice = path.join(device.folder, 'shared.m4a'));
    await device.engine.deliveries.shareInstead(id);
    expect([device.statusOf(letter), readFileSync(shared).includes('moov')]).toEqual(['handed-over', true]);
  });

  test('a composer that the end of the app cut short is neither claimed as sent nor opened unasked', async () => {
    let opened = 0;
    const { device, letter, preset } = await mailWith(() => new Promise(() => opened++));
    const id = await device.queue(letter, preset);
    await eventually(() => opened).toBe(1);
    await device.restart();
    await device.wait(MINUTE);
    expect([opened, device.job(id)]).toMatchObject([1, { status: 'failed', lastError: { code: 'mail-interrupted' } }]);
  });
});

test('iCloud Drive takes a file offline and replaces none, where the platform has it', async () => {
  const container = new Map([['In/Letter.m4a', NaN]]);
  const iCloud = {
    sizeOf: async (name) => container.get(name) ?? null,
    copyIn: async (from, to) => void container.set(to, readFileSync(path.join(device.folder, from)).length),
  };
  const [device, other] = [await openSender({ iCloud }), await openSender()];
  device.network.switch(false);
  const draft = { targetType: 'icloud', folder: 'In' };
  const job = await device.send(await device.letter(), await savePreset(device, draft));
  expect([job.outcome, [...container.keys()]]).toEqual(['sent', ['In/Letter.m4a', 'In/Letter-1.m4a']]);

  expect(other.engine.presets.targets()).toContainEqual({ targetType: 'icloud', isAvailable: false });
  const refused = await other.send(await other.letter(), await savePreset(other, draft));
  expect(refused.lastError.code).toBe('not-available-here');
});
