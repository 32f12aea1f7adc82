import { execFileSync } from 'node:child_process';
import { expect } from 'vitest';
import { RATE, tone, type Sound } from './audio-hardware';
import type { Phone } from './phone';
import { eventually, textOf } from './screen';

// The ways in which a user works the app, in English.

export const rows = ({ screen }: Phone) => screen.byTestId('dictation-row').map(textOf);
export const totalTime = ({ screen }: Phone) => screen.byTestId('total-time').map(textOf).join();
export const transportState = ({ screen }: Phone) => screen.byTestId('transport-state').map(textOf).join();

export async function newDictation({ screen }: Phone, name?: string) {
  await screen.press('New dictation');
  await screen.find('button', 'Record');
  if (!name) return;
  await screen.press(/, Rename$/);
  await screen.fill('Name', name);
  await screen.press('Save');
  await screen.find('button', `${name}, Rename`);
}

export async function startRecording(phone: Phone) {
  await phone.screen.press('Record');
  await eventually(() => phone.audio.microphone).toBeTruthy();
  await phone.settle();
}

export async function stopRecording(phone: Phone) {
  await phone.screen.press('Stop');
  await eventually(() => transportState(phone)).toBe('Total');
}

export async function record(phone: Phone, seconds: number, sound: Sound = tone(440)) {
  await startRecording(phone);
  await phone.pass(seconds, sound);
  await stopRecording(phone);
}

/** With a screen reader's flicks. */
export async function setPlayhead(phone: Phone, seconds: number) {
  const { screen } = phone;
  async function at() {
    await phone.nextFrame();
    return (await screen.find('adjustable', 'Waveform')).props.accessibilityValue.now;
  }
  while ((await at()) > 0) await screen.flick('Waveform', 'decrement');
  while ((await at()) < seconds) await screen.flick('Waveform', 'increment');
  expect(await at()).toBe(seconds);
}

/** It would take the tests' steady tones for noise. */
export async function switchOffNoiseReduction({ screen }: Phone) {
  await screen.press('Settings');
  await screen.press(/^Noise reduction/, 'switch');
  await screen.press('Back');
}

/** Swipes a row of the list to the left, which shows Send, Duplicate and Delete. */
export async function swipeRow(phone: Phone, name: string) {
  const around = () => phone.screen.all().filter((node) => node.props.handlerTags && textOf(node).includes(name));
  await eventually(around).not.toEqual([]);
  phone.emit('pan', around(), -300);
  await phone.screen.find('button', 'Duplicate');
}

/** The open dictation, as MPEG-4. */
export async function handOver({ screen }: Phone, way: 'Share…' | 'Export file') {
  await screen.press('Send');
  await screen.press(way);
  await screen.press(/^MPEG-4 audio/);
}

/** The open dictation as it leaves through the share sheet, decoded by ffmpeg. */
export async function sharedSound(phone: Phone) {
  await handOver(phone, 'Share…');
  await eventually(() => phone.shared).toHaveLength(1);
  if (phone.os === 'ios') for (const name of ['Close', 'Back']) await phone.screen.press(name);
  await phone.screen.find('button', 'Record');
  const options = { input: phone.shared.pop()!.bytes, maxBuffer: Infinity };
  const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', '-', '-f', 'f32le', '-'], options);
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** The pitch of the tone at each of these moments, to the nearest 20 Hz; 0 for silence. */
export function pitchesAt(samples: Float32Array, moments: number[]) {
  return moments.map((seconds) => {
    const window = samples.subarray(seconds * RATE).subarray(0, RATE / 4);
    const rises = window.filter((sample, i) => sample >= 0.02 && window[i - 1] < 0.02).length;
    return Math.round(rises / 5) * 20;
  });
}

/** Lets playback go on, and gives all that the speaker has played. */
export async function listen(phone: Phone, seconds: number) {
  const { audio } = phone;
  const heard = () => audio.played.reduce((sum, { length }) => sum + length / RATE, 0);
  for (const end = heard() + seconds; heard() < end; await phone.pass(0.1))
    await eventually(() => audio.playing).toBe(true);
  return Float32Array.from(audio.played.flatMap((samples) => [...samples]));
}
