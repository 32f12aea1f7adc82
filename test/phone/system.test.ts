import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { contracts } from '@/core/ports/contracts';
import { cipherContract } from '@/platform/sockets/cipher-contract';
import { BUILT_IN, tone, WIRED } from './device/audio-hardware';
import { PLATFORMS } from './device/bundle';
import { openPhone } from './device/phone';
import { eventually } from './device/screen';
import * as user from './device/steps';

describe.each(PLATFORMS)('on %s', (os) => {
  test('the adapters keep every contract, as “Check this device” reports, and the dictations stay', async () => {
    const phone = await openPhone(os);
    const { screen } = phone;
    await user.newDictation(phone, 'Müller');
    await user.record(phone, 2);
    await screen.press('Back');
    await screen.press('Settings');
    await screen.press('Check this device');
    phone.audio.keepHearing(tone(440));
    await screen.press('Start the check');
    await screen.press('Share the report');

    await eventually(() => phone.shared).toHaveLength(1);
    const report = phone.shared[0].bytes.toString();
    const checks = [...Object.values(contracts), cipherContract].flatMap(Object.keys);
    for (const name of checks) expect(report).toContain(`ok      ${name}`);
    expect(report).toMatch(/speed: [\d.]+%/);
    expect(report).not.toContain('Müller');
    expect(phone.keychain.size).toBe(0);
    phone.kill();
    await phone.open();
    await eventually(() => user.rows(phone)).toEqual([expect.stringMatching(/Müller.*0:02/)]);
  });

  test('an export goes into a chosen folder under its own name, beside an earlier one, and comes back in', async () => {
    const phone = await openPhone(os);
    const folder = join(phone.folder, 'Chosen');
    mkdirSync(folder);
    await user.newDictation(phone, 'Öz & Söhne [2]');
    await user.record(phone, 3);
    phone.picks = folder;
    for (const count of [1, 2]) {
      await user.handOver(phone, 'Export file');
      await eventually(() => readdirSync(folder)).toHaveLength(count);
    }
    expect(readdirSync(folder).sort()).toEqual(['Öz & Söhne [2]-1.m4a', 'Öz & Söhne [2].m4a']);

    await phone.screen.find('button', 'Record');
    await phone.screen.press('Back');
    phone.picks = join(folder, 'Öz & Söhne [2].m4a');
    await phone.screen.press(/^Import/);
    await eventually(() => user.totalTime(phone)).toContain('0:03');
  });

  test('the locked app shows no dictation until the owner is confirmed, and records on', async () => {
    const phone = await openPhone(os);
    const { screen } = phone;
    await screen.press('Settings');
    await screen.press('App lock');
    await screen.press('Lock the app');
    await eventually(() => phone.hiddenInSwitcher).toBe(true);
    await screen.press('Back');
    await screen.press('Back');
    await user.newDictation(phone, 'Müller');
    await user.startRecording(phone);
    await phone.pass(1, tone(440));

    phone.answers.identity = false;
    await phone.leave();
    await phone.pass(2, tone(440));
    await phone.open();
    await screen.sees('Your dictations are locked.');
    expect(screen.describe()).not.toContain('Müller');
    phone.answers.identity = true;
    await screen.press('Unlock');
    await user.stopRecording(phone);
    expect(user.totalTime(phone)).toContain('0:03');
  });

  test('the link of the home screen’s shortcut launches into a new dictation, and records nothing', async () => {
    const phone = await openPhone(os, (phone) => (phone.launchUrl = 'dictation://new'));
    await phone.screen.find('button', 'Record');
    expect(phone.audio.microphone).toBeNull();
    await phone.screen.press('Back');
    await eventually(() => user.rows(phone)).toHaveLength(1);
  });

  test('Settings shows the microphone in use', async () => {
    const phone = await openPhone(os);
    await phone.screen.press('Settings');
    await phone.screen.press('Microphone');
    await phone.screen.sees(`In use\n${BUILT_IN.name}`);
    phone.audio.setHeadset(true);
    await phone.screen.sees(`In use\n${WIRED.name}`);
    expect(phone.screen.byRole('radio')).toHaveLength(os === 'ios' ? 3 : 0);
  });
});

test('iOS records with the chosen microphone, also after a restart', async () => {
  const phone = await openPhone('ios', ({ audio }) => audio.setHeadset(true));
  await phone.screen.press('Settings');
  await phone.screen.press('Microphone');
  await phone.screen.press(BUILT_IN.name, 'radio');
  await eventually(() => phone.audio.input).toBe(BUILT_IN);
  phone.kill();
  phone.audio.setHeadset(true);
  await phone.open();
  await user.newDictation(phone);
  await user.startRecording(phone);
  expect(phone.audio.input).toBe(BUILT_IN);
});

test('iOS offers a quick action in the user’s language, which opens a new dictation', async () => {
  const phone = await openPhone('ios', (phone) => (phone.language = 'de-DE'));
  await eventually(() => phone.quickActions).toMatchObject([{ title: 'Neues Diktat' }]);
  phone.emit('quickAction', phone.quickActions[0]);
  await phone.screen.find('button', 'Aufnehmen');
});
