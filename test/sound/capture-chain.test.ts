import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FRAME_SAMPLES } from '@/core/audio/grid';
import { Take } from './capture';
import { atLevel, concat, mix, noise, seconds, silence, spoken, tone } from './material';
import { pitchHz, sharpestBend } from './measures';

const wholeFrames = (samples: number) => Math.ceil(samples / FRAME_SAMPLES) * FRAME_SAMPLES;
const bytes = (sound: Float32Array) => Buffer.from(sound.slice().buffer);

it('passes 44.1 kHz unchanged with everything off, and leaves the buffer alone', () => {
  const sound = noise('white', 1);
  const take = new Take().hear(sound).stop();
  expect(take.length).toBe(wholeFrames(sound.length));
  expect(bytes(take.subarray(0, sound.length)).equals(bytes(noise('white', 1)))).toBe(true);

  const wild = Float32Array.of(NaN, 3, -Infinity, 0.5);
  expect([...new Take().hear(wild).stop().subarray(0, 4)]).toEqual([0, 1, -1, 0.5]);
  expect(wild[1]).toBe(3);
});

it('gives the same take however the buffers are cut', () => {
  const word = spoken('Full stop.');
  const sound = mix(concat(silence(0.8), word, silence(1.6), word), atLevel(noise('pink', 5), -55));
  const options = fc.record({ noiseReduction: fc.boolean(), voiceActivation: fc.boolean(), autoPause: fc.boolean() });
  const sizes = fc.array(fc.integer({ min: 1, max: 9000 }), { minLength: 3 });
  const property = fc.property(options, fc.constantFrom(16_000, 44_100, 48_000), sizes, (options, rate, sizes) => {
    const record = (cuts: number[]) => new Take({ ...options, autoPauseDelaySec: 1 }).hear(sound, rate, cuts).stop();
    return bytes(record([0, ...sizes])).equals(bytes(record([sound.length])));
  });
  fc.assert(property, { seed: 5, numRuns: process.env.THOROUGH ? 300 : 16 });
});

it('keeps pitch and length, without a click, when a headset changes the rate', () => {
  const take = new Take()
    .hear(tone(200, 1, 0.25, 48_000), 48_000)
    .hear(tone(200, 1, 0.25, 16_000), 16_000)
    .stop();
  expect(take.length).toBe(wholeFrames(seconds(2)));
  expect(pitchHz(take.subarray(seconds(1), seconds(2)))).toBeCloseTo(200, -0.5);
  expect(sharpestBend(take)).toBeLessThan(0.01);
});

describe.each([false, true])('with noise reduction %s', (noiseReduction) => {
  it.each([0, 1, 1023, 1024, 1025, 5000])('a take of %i samples is rounded up to a whole frame', (length) => {
    expect(new Take({ noiseReduction }).hear(new Float32Array(length).fill(0.1)).stop().length).toBe(
      wholeFrames(length),
    );
  });

  it.each([
    ['silence', () => 0],
    ['DC', () => 0.9],
    ['a full-scale square wave', (i: number) => (i % 100 < 50 ? 1 : -1)],
    ['a square wave just below clipping', (i: number) => (i % 100 < 50 ? 0.98 : -0.98)],
    ['NaN and infinity', (i: number) => [NaN, Infinity, 0.1, -Infinity, 1e30, 1e-40][i % 6]],
  ])('%s gives valid samples, and speech after it is heard', (_, sample) => {
    const odd = new Float32Array(48_000).map((_, i) => sample(i));
    const take = new Take({ noiseReduction }).hear(concat(odd, spoken('Next paragraph.', 'en', 48_000)), 48_000).stop();
    expect(take.every((value) => Math.abs(value) <= 1)).toBe(true);
    expect(take.subarray(seconds(1.3)).some((value) => value > 0.1)).toBe(true);
  });

  it('hands everything on at a pause, measures during it, and resumes without a click', () => {
    const take = new Take({ noiseReduction });
    const sound = tone(220, 3);
    let frames = 0;
    for (const [from, to] of [
      [0, 10_240],
      [20_050, 30_287],
      [40_111, 55_000],
    ]) {
      take.chain.setPaused(false);
      take.hear(sound.subarray(from, to)).chain.setPaused(true);
      expect(take.frames.length).toBe((frames += Math.ceil((to - from) / FRAME_SAMPLES)));
      take.hear(sound.subarray(to, to + 9000));
      expect(take.frames.length).toBe(frames);
      expect(take.chain.reading.levelDb).toBeGreaterThan(-45);
    }
    expect(sharpestBend(take.stop().subarray(100))).toBeLessThan(0.02);
  });
});

it('reads the RMS level without DC, and warns of clipping for a moment', () => {
  const take = new Take().hear(tone(1000, 0.2, 0.1).map((sample) => sample + 0.3));
  expect(take.chain.reading).toMatchObject({ levelDb: expect.closeTo(-23, 0), clipping: false });
  expect(take.hear(tone(1000, 0.01, 1.2)).hear(tone(1000, 0.5)).chain.reading.clipping).toBe(true);
  expect(take.hear(tone(1000, 0.7)).chain.reading.clipping).toBe(false);
});

it('calls a microphone dead after 2 s of zeros, but not in the quietest room', () => {
  const take = new Take({ noiseReduction: true });
  expect(take.hear(atLevel(noise('white', 3), -100)).chain.reading.dead).toBe(false);
  expect(take.hear(silence(1.8)).chain.reading.dead).toBe(false);
  expect(take.hear(silence(0.3)).chain.reading.dead).toBe(true);
  expect(take.hear(tone(300, 0.05)).chain.reading.dead).toBe(false);
});
