import { statSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { faad, ffmpeg } from '../export/decoders';
import { LETTER, spoken } from '../sound/material';
import { Device } from '../support/device';

const RATE = 44100;
const sound = (seconds, sampleAt) => Float32Array.from({ length: seconds * RATE }, (_, i) => sampleAt(i / RATE));
const power = (samples) => samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
const snrDb = (heard, said) => 10 * Math.log10(power(said) / power(said.map((sample, i) => sample - heard[i])));

function amplitudeAt(samples, hertz) {
  const part = (wave) => samples.reduce((sum, sample, i) => sum + sample * wave((2 * Math.PI * hertz * i) / RATE), 0);
  return (2 * Math.hypot(part(Math.sin), part(Math.cos))) / samples.length;
}

describe.each([
  ['low', 32, 7000],
  ['standard', 64, 11_000],
  ['high', 128, 15_000],
])('at %s quality', (quality, ceilingKbps, bandwidth) => {
  async function encoded(samples) {
    const device = await Device.open({ settings: { quality, noiseReduction: false } });
    const file = await device.export(await device.dictate('Take', samples), 'm4a');
    return { file, heard: ffmpeg(file), kbps: (statSync(file).size * 8 * RATE) / samples.length / 1000 };
  }

  test('speech stays under the ceiling, and a speaker 20 dB quieter is as clear', async () => {
    const loud = spoken(LETTER, 'en', RATE);
    const quiet = loud.map((sample) => sample / 10);
    const [ofLoud, ofQuiet] = [await encoded(loud), await encoded(quiet)];
    expect(Math.max(ofLoud.kbps, ofQuiet.kbps)).toBeLessThan(ceilingKbps);
    // Beyond 30 dB, coding noise lies under the speech either way.
    const asClear = Math.min(30, snrDb(ofLoud.heard, loud) - 1.5);
    expect(snrDb(ofQuiet.heard, quiet)).toBeGreaterThan(Math.max(12, asClear));
  });

  test(`a full-band voice keeps ${bandwidth} Hz`, async () => {
    const harmonics = Array.from({ length: 90 }, (_, index) => index + 1);
    const syllables = (t) => Math.sin(3 * Math.PI * t) ** 2;
    const voice = sound(
      3,
      (t) =>
        syllables(t) * harmonics.reduce((sum, n) => sum + (0.1 / n) * Math.sin(2 * Math.PI * 200 * n * t + n * n), 0),
    );
    const { heard } = await encoded(voice);
    expect(amplitudeAt(heard, bandwidth) / amplitudeAt(voice, bandwidth)).toBeGreaterThan(0.5);
  });

  test.each([
    ['silence', () => 0, 5],
    ['a full-scale square wave', (t) => (Math.sin(2000 * t) > 0 ? 1 : -1), ceilingKbps + 5],
    ['DC', () => 1, ceilingKbps + 5],
    ['NaN and infinity', (t) => (t < 2 ? NaN : Infinity * Math.sin(2000 * t)), ceilingKbps + 5],
  ])('%s gives a valid file', async (_, sampleAt, mostKbps) => {
    const { file, heard, kbps } = await encoded(sound(4, sampleAt));
    expect([heard.length, faad(file).length]).toEqual([173 * 1024, 173 * 1024]);
    expect(heard.every(Number.isFinite)).toBe(true);
    expect(kbps).toBeLessThan(mostKbps);
  });
});
