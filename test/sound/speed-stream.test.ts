import { describe, expect, it } from 'vitest';
import { createSpeedStream } from '@/core/playback/speed-stream';
import { concat, mix, noise, rmsDb, seconds, silence, tone } from './material';
import { occurrences, pitchHz, sharpestBend } from './measures';

async function play(sound: Float32Array, speed: number, start = speed > 0 ? 0 : sound.length) {
  const read = async (from: number, to: number) => {
    expect(from >= 0 && from < to && to <= sound.length).toBe(true);
    return sound.subarray(from, to);
  };
  const stream = createSpeedStream({ length: sound.length, read }, start, speed);
  const parts: Float32Array[] = [];
  let position = start;
  for (let chunk; (chunk = await stream.next()); position = chunk.to) {
    expect(chunk.from).toBe(position);
    parts.push(chunk.samples);
  }
  expect(position).toBe(speed > 0 ? sound.length : 0);
  return concat(...parts);
}

it('plays the source itself at speed 1', async () => {
  const sound = noise('white', 1.1);
  const heard = await play(sound, 1, 777);
  expect(heard.length).toBe(sound.length - 777);
  expect(occurrences(heard, sound.subarray(777))).toBe(1);
});

describe.each([0.5, 0.75, 1.25, 1.5, 2, 4, 8, -2, -4, -8])('at speed %d', (speed) => {
  it('takes the right time, at natural pitch, with no click', async () => {
    const sound = tone(187, 8.3);
    const heard = await play(sound, speed);
    expect(Math.abs(heard.length - sound.length / Math.abs(speed))).toBeLessThan(2);
    expect(pitchHz(heard) / 187).toBeCloseTo(1, 1.4);
    expect(sharpestBend(concat(silence(0.01), heard, silence(0.01)))).toBeLessThan(0.002);
  });

  it.each([70, 115, 240])('holds a voice at %i Hz steady', async (hertz) => {
    const sound = [2, 3, 5, 8].reduce((sum, harmonic) => mix(sum, tone(hertz * harmonic, 1, 0.1)), tone(hertz, 4, 0.1));
    const heard = await play(sound, speed, speed > 0 ? 0 : seconds(3.9));
    const steadyDb = rmsDb(sound);
    const period = seconds(1 / hertz);
    for (let at = seconds(0.05); at < heard.length - seconds(0.2); at += period) {
      expect(Math.abs(rmsDb(heard.subarray(at, at + period)) - steadyDb)).toBeLessThan(0.7);
    }
  });

  it.each([0, 1, 100, 1024, 9000])('plays a source of %i samples', async (length) => {
    const sound = new Float32Array(length).fill(0.1);
    expect((await play(sound, speed)).every(Number.isFinite)).toBe(true);
  });
});

it('rewinds in snippets that run forwards, each from earlier than the last', async () => {
  const ramp = silence(6).map((_, i) => i / seconds(6));
  const heard = await play(ramp, -4);
  const marks = [0.1, 0.3, 0.5, 0.7].map((at) => heard[seconds(at)]);
  expect(marks).toEqual([...marks].sort((a, b) => b - a));
  expect(heard[seconds(0.35)] - heard[seconds(0.25)]).toBeCloseTo(0.1 / 6, 4);
});

it.each([0.5, 1.5, 2])('loses no short sound at speed %d, at either end or between', async (speed) => {
  const beeps = Array.from({ length: 20 }, () => concat(silence(0.113), tone(900, 0.04)));
  const heard = await play(concat(tone(900, 0.04), ...beeps), speed);
  let count = 0;
  for (let i = 0, last = -Infinity; i < heard.length; i++) {
    if (heard[i] < 0.1) continue;
    if (i - last > seconds(0.03)) count++;
    last = i;
  }
  expect(count).toBe(21);
});
