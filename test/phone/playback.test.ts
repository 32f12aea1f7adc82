import { describe, expect, test } from 'vitest';
import { tone } from './device/audio-hardware';
import { PLATFORMS, type Os } from './device/bundle';
import { openPhone, type Phone } from './device/phone';
import { eventually } from './device/screen';
import * as user from './device/steps';

/** Plays 15 s of one tone and 10 s of another, from the start, with the phone locked and its timers stopped. */
async function playingPhone(os: Os) {
  const phone = await openPhone(os, ({ audio }) => audio.setHeadset(true));
  await user.switchOffNoiseReduction(phone);
  await user.newDictation(phone, 'Müller');
  await user.startRecording(phone);
  await phone.pass(15, tone(440), 5);
  await phone.pass(10, tone(880), 5);
  await user.stopRecording(phone);
  await phone.screen.press('Play');
  await user.listen(phone, 0.5);
  await phone.leave();
  phone.holdsTimers = true;
  return phone;
}

const pauses = (phone: Phone) =>
  eventually(() => phone.audio.shown.playback).toMatchObject({ state: 'paused', speed: 0 });

async function pitchNow(phone: Phone) {
  await phone.settle();
  phone.audio.played.length = 0;
  return user.pitchesAt(await user.listen(phone, 0.5), [0.1])[0];
}

describe.each(PLATFORMS)('on %s', (os) => {
  test('playback goes on when locked, and the lock screen pauses, plays and skips, naming no client', async () => {
    const phone = await playingPhone(os);
    const { audio } = phone;
    await user.listen(phone, 6);
    expect(audio).toMatchObject({ throughEarpiece: false, shown: { playback: { state: 'playing' } } });
    expect(JSON.stringify(audio.shown)).not.toContain('Müller');

    audio.pressMediaKey('pause');
    await pauses(phone);
    await eventually(() => audio.claimed).toBe(false);
    await phone.pass(60, undefined, 30);
    audio.pressMediaKey('play');
    expect(await pitchNow(phone)).toBe(440);
    audio.pressMediaKey('skipForward');
    expect(await pitchNow(phone)).toBe(880);
    audio.pressMediaKey('skipBackward');
    expect(await pitchNow(phone)).toBe(440);
  });

  test('playback goes on after the headset was changed during a pause', async () => {
    const phone = await playingPhone(os);
    const { audio } = phone;
    audio.pressMediaKey('pause');
    await eventually(() => audio.outputOpen).toBe(false);
    audio.setHeadset(false);
    audio.pressMediaKey('play');
    expect(await pitchNow(phone)).toBe(440);
  });

  test('a call pauses playback for good, and so does pulling the headset out', async () => {
    const phone = await playingPhone(os);
    const { audio } = phone;
    audio.setCall(true);
    await pauses(phone);
    audio.setCall(false);
    await phone.pass(1);
    expect(audio).toMatchObject({ playing: false, outputOpen: false });

    audio.pressMediaKey('play');
    await user.listen(phone, 0.5);
    audio.setHeadset(false);
    await phone.pass(0.3, undefined, 0.1);
    await pauses(phone);
    expect(audio.playing).toBe(false);
  });
});

test('swiping Android’s paused player away ends its service', async () => {
  const phone = await playingPhone('android');
  phone.audio.pressMediaKey('pause');
  await pauses(phone);
  expect(phone.app.keptAliveBy).toContain('playback');
  phone.emit('playbackSwipedAway');
  await eventually(() => phone.app.keptAliveBy).not.toContain('playback');
});
