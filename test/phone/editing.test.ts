import { execFileSync } from 'node:child_process';
import { describe, expect, test } from 'vitest';
import { quiet, tone } from './device/audio-hardware';
import { PLATFORMS } from './device/bundle';
import { openPhone } from './device/phone';
import { eventually } from './device/screen';
import * as user from './device/steps';

describe.each(PLATFORMS)('on %s', (os) => {
  test('the list starts empty, and a first recording shows in it with one version, also after a restart', async () => {
    const phone = await openPhone(os);
    await phone.screen.sees('No dictations yet – tap + to record.');
    expect(user.rows(phone)).toEqual([]);

    await user.newDictation(phone);
    await user.record(phone, 10);
    await phone.screen.press(/^Versions/);
    await eventually(() => phone.screen.byTestId('version-row')).toHaveLength(1);
    phone.kill();
    await phone.open();
    await eventually(() => user.rows(phone)).toEqual([expect.stringContaining('0:10')]);
  });

  test('overwrite, insert, undo, redo and restore put each sound in its place', async () => {
    const phone = await openPhone(os);
    const { screen } = phone;
    const lasts = (time: string) => eventually(() => user.totalTime(phone)).toContain(time);
    await user.switchOffNoiseReduction(phone);
    await user.newDictation(phone);
    await user.record(phone, 30, tone(440));

    await screen.press('Overwrite');
    await user.setPlayhead(phone, 5);
    await user.record(phone, 5, tone(880));
    await lasts('0:30');
    expect(user.pitchesAt(await user.sharedSound(phone), [4.6, 5.1, 9.6, 10.2])).toEqual([440, 880, 880, 440]);

    await screen.press('Insert');
    await user.setPlayhead(phone, 5);
    await user.record(phone, 5, tone(1320));
    await lasts('0:35');
    expect(user.pitchesAt(await user.sharedSound(phone), [4.6, 5.1, 9.6, 10.2, 15.2])).toEqual([
      440, 1320, 1320, 880, 440,
    ]);

    await screen.press(/^Undo/);
    await lasts('0:30');
    await screen.press(/^Redo/);
    await lasts('0:35');
    await screen.press(/^Versions/);
    await screen.press(/Version 1\b/);
    await screen.press(/^Restore/);
    await lasts('0:30');
    await user.setPlayhead(phone, 5);
    phone.audio.played.length = 0;
    await screen.press('Play');
    expect(user.pitchesAt(await user.listen(phone, 2), [0.2, 1.5])).toEqual([440, 440]);
  });

  test('voice activation leaves ten seconds of silence out', async () => {
    const phone = await openPhone(os);
    const { screen } = phone;
    await user.switchOffNoiseReduction(phone);
    await screen.press('Settings');
    await screen.press(/^Voice and silence/i);
    await screen.press(/^Voice activation/);
    await screen.slide('Threshold', -30);
    await screen.find('img', /threshold at .30/);
    await screen.press('Back');
    await screen.press('Back');

    await user.newDictation(phone);
    await user.startRecording(phone);
    await phone.pass(5, quiet);
    await phone.pass(5, tone(440, 0.02));
    await phone.pass(3.6, tone(440));
    await user.stopRecording(phone);
    expect(user.totalTime(phone)).toContain('0:04');
  });

  test('a tag filters the list, and search finds part of a name', async () => {
    const phone = await openPhone(os);
    const { screen } = phone;
    for (const name of ['Müller', 'Schmidt', 'Weber']) {
      await user.newDictation(phone, name);
      if (name === 'Schmidt') {
        await screen.press(/^Tags/);
        await screen.fill('Find or add a tag', 'Court');
        await screen.press('Done');
      }
      await screen.press('Back');
    }
    await eventually(() => user.rows(phone)).toHaveLength(3);
    await screen.press('Court');
    await eventually(() => user.rows(phone)).toEqual([expect.stringContaining('Schmidt')]);
    await screen.press('Court');
    await screen.fill('Search', 'muel');
    await eventually(() => user.rows(phone)).toEqual([expect.stringContaining('Müller')]);
    await user.swipeRow(phone, 'Müller');
    await screen.press('Duplicate');
    await eventually(() => user.rows(phone)).toHaveLength(2);
  });

  test('the system’s calendar can choose today', async () => {
    const phone = await openPhone(os);
    await user.newDictation(phone);
    for (const name of ['Back', 'Date', 'From', 'Done']) await phone.screen.press(name);
    await phone.screen.find('button', /^Date: From /);
  });

  test('a shared dictation keeps its name, brackets and all, and its extension', async () => {
    const phone = await openPhone(os);
    await user.newDictation(phone, 'Müller [Akte 12^3]');
    await user.record(phone, 1);
    await user.handOver(phone, 'Share…');
    await eventually(() => phone.shared).toMatchObject([{ name: 'Müller [Akte 12^3].m4a' }]);
  });

  test('the Manual goes to the share sheet as a PDF', async () => {
    const phone = await openPhone(os);
    await phone.screen.press('Settings');
    await phone.screen.press(/^Manual/);
    await phone.screen.press('Share as PDF');
    await eventually(() => phone.shared).toMatchObject([
      { name: expect.stringMatching(/\.pdf$/), mimeType: os === 'ios' ? undefined : 'application/pdf' },
    ]);
    expect(execFileSync('pdftotext', ['-', '-'], { input: phone.shared[0].bytes }).toString()).toContain(
      'Your first dictation',
    );
  });
});
