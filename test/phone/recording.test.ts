import { describe, expect, test } from 'vitest';
import { RATE, tone } from './device/audio-hardware';
import { PLATFORMS, type Os } from './device/bundle';
import { openPhone, type Phone } from './device/phone';
import { eventually } from './device/screen';
import * as user from './device/steps';

const VOICE = tone(440);

/** A take that has run for a second, in a dictation with a client's name. */
async function recordingPhone(os: Os, prepare?: (phone: Phone) => void) {
  const phone = await openPhone(os, prepare);
  await user.switchOffNoiseReduction(phone);
  await user.newDictation(phone, 'Müller');
  await user.startRecording(phone);
  await phone.pass(1, VOICE);
  return phone;
}

async function lock(phone: Phone) {
  await phone.leave();
  // iOS would let timers run while it records. Nothing may depend on that.
  phone.holdsTimers = true;
}

const microphoneCloses = (phone: Phone) => eventually(() => phone.audio.microphone).toBeNull();

describe.each(PLATFORMS)('on %s', (os) => {
  test('a take grows by all that is said while the phone is locked, down to its last samples', async () => {
    const phone = await recordingPhone(os);
    await lock(phone);
    await phone.pass(30, tone(880));
    await phone.open();
    phone.audio.hear(0.02, VOICE);
    await user.stopRecording(phone);

    const sound = await user.sharedSound(phone);
    expect(user.pitchesAt(sound, [0.5, 1.1, 15, 30.7])).toEqual([440, 880, 880, 880]);
    expect(sound.length / 1024).toBe(Math.ceil((31.02 * RATE) / 1024));
  });

  test('a take goes on at its true pitch when a microphone is plugged in', async () => {
    const phone = await recordingPhone(os);
    await lock(phone);
    phone.audio.setHeadset(true);
    await phone.pass(4, VOICE, 0.1);
    await phone.open();
    await user.stopRecording(phone);
    expect(user.pitchesAt(await user.sharedSound(phone), [0.5, 2.5, 3.5])).toEqual([440, 440, 440]);
  });

  test('the screen stays awake exactly while it records', async () => {
    const phone = await recordingPhone(os);
    const awake = () => eventually(() => phone.awakeTags.size > 0);
    await awake().toBe(true);
    await phone.screen.press('Pause');
    await awake().toBe(false);
    await phone.screen.press(/^(Record|Resume)$/);
    await awake().toBe(true);
    await user.stopRecording(phone);
    await awake().toBe(false);
  });

  test('a call saves the take and gives the audio back, and nothing resumes', async () => {
    const phone = await recordingPhone(os);
    await lock(phone);
    await phone.pass(2, VOICE);
    phone.audio.setCall(true);
    await microphoneCloses(phone);
    await phone.pass(1, VOICE);
    phone.audio.setCall(false);
    await phone.open();
    await phone.screen.sees('A call or another app took the microphone');
    expect(user.totalTime(phone)).toContain('0:03');
    expect(phone.audio).toMatchObject({ microphone: null, claimed: false });
    expect(phone.audio.shown).toEqual({});
  });

  test('a take that the system kills is there at the next launch', async () => {
    const phone = await recordingPhone(os);
    await lock(phone);
    await phone.pass(6.2, VOICE);
    phone.kill();
    await phone.open();
    await phone.screen.sees('Recording recovered');
    await eventually(() => user.rows(phone)).toEqual([expect.stringContaining('0:07')]);
  });

  test('a refused microphone leads to the system settings', async () => {
    const phone = await openPhone(os, ({ answers }) => (answers.microphone = false));
    let opened = false;
    phone.on('settingsOpened', () => (opened = true));
    await user.newDictation(phone);
    await phone.screen.press('Record');
    await phone.screen.press('Open system settings');
    await eventually(() => opened).toBe(true);
  });

  test('with timers stopped, a take ends at 15 minutes and goes on in a new part', async () => {
    const phone = await recordingPhone(os, ({ granted }) => (granted.notifications = true));
    await phone.screen.press('Back');
    await lock(phone);
    await phone.pass(901, VOICE, 10);
    await microphoneCloses(phone);
    await eventually(() => phone.notifications).toMatchObject([{ title: 'The recording has stopped' }]);
    await phone.open();
    await eventually(() => user.rows(phone)).toEqual([expect.stringContaining('15:00')]);
    await phone.screen.press('Continue in new part');
    await phone.screen.find('button', 'Müller (2), Rename');
    await eventually(() => phone.audio.microphone).toBeTruthy();
  });

  test('it warns below 50 MB, and with timers stopped saves the take at 10 MB', async () => {
    const phone = await recordingPhone(os, (phone) => (phone.freeBytes = 45e6));
    await phone.screen.sees('Less than 50 MB');
    await lock(phone);
    await phone.pass(4, VOICE);
    phone.freeBytes = 9e6;
    await phone.pass(2.5, VOICE);
    await microphoneCloses(phone);
    await phone.open();
    await phone.screen.sees('Less than 10 MB');
    expect(user.totalTime(phone)).toMatch(/0:0[5-8]/);
  });

  test('with timers stopped, it saves the take before the battery dies', async () => {
    const phone = await recordingPhone(os);
    await lock(phone);
    phone.battery = 0.02;
    await phone.pass(10, VOICE);
    await microphoneCloses(phone);
    await phone.open();
    await phone.screen.sees('The battery is almost empty');
    expect(user.totalTime(phone)).toMatch(/0:1[01]/);
  });
});

test('Android’s notification names no client, and pauses and resumes the take', async () => {
  const phone = await recordingPhone('android');
  const { audio } = phone;
  await lock(phone);
  expect(audio.shown.recording).toMatchObject({ contentText: 'Recording', paused: false });
  expect(JSON.stringify(audio.shown)).not.toContain('Müller');

  audio.pressInRecordingNotification('Pause');
  await eventually(() => audio.shown.recording).toMatchObject({ contentText: 'Recording paused', paused: true });
  await phone.pass(20, tone(1320));
  audio.pressInRecordingNotification('Resume');
  await eventually(() => audio.shown.recording).toMatchObject({ contentText: 'Recording', paused: false });
  await phone.pass(2, tone(880));
  await phone.open();
  await user.stopRecording(phone);
  expect(user.totalTime(phone)).toContain('0:03');
  expect(user.pitchesAt(await user.sharedSound(phone), [0.5, 1.2, 2.5])).toEqual([440, 880, 880]);
  expect(audio.shown).toEqual({});
});

test('the screen stays awake when Android makes a new window in mid-take, as for a new text size', async () => {
  const phone = await recordingPhone('android');
  await phone.leave();
  phone.emit('newWindow');
  await phone.open();
  await eventually(() => phone.awakeTags.size).toBe(1);
});
