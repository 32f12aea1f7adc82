import { expect, it } from 'vitest';
import { Resampler } from '@/core/audio/dsp/resampler';
import { concat, rmsDb, seconds, tone } from './material';

function resample(sound: Float32Array, rate: number) {
  const parts: Float32Array[] = [];
  const resampler = new Resampler(rate, (samples) => parts.push(samples.slice()));
  resampler.push(sound);
  resampler.flush();
  return concat(...parts);
}

const middle = (sound: Float32Array) => sound.subarray(1000, -1000);

it.each([8000, 11_025, 16_000, 22_050, 32_000, 44_101, 48_000, 88_200, 96_000, 192_000])(
  'gives the same tone, in time and of the same length, from %i Hz',
  (rate) => {
    for (const hertz of [100, 1000, Math.min(14_000, Math.floor(0.42 * rate))]) {
      const result = resample(tone(hertz, 1, 0.5, rate), rate);
      const ideal = tone(hertz, 1, 0.5);
      expect(result.length).toBe(seconds(1));
      expect(rmsDb(middle(result.map((sample, i) => sample - ideal[i]))) - rmsDb(ideal)).toBeLessThan(-55);
    }
  },
);

it('keeps 16 kHz from 48 kHz', () => {
  expect(rmsDb(middle(resample(tone(16_000, 0.2, Math.SQRT2, 48_000), 48_000)))).toBeGreaterThan(-0.4);
});

it.each([88_200, 96_000, 192_000])('folds no ultrasound below 14 kHz from %i Hz', (rate) => {
  for (let hertz = 30_500; hertz < rate / 2; hertz += 3700) {
    expect(rmsDb(middle(resample(tone(hertz, 0.1, Math.SQRT2, rate), rate)))).toBeLessThan(-58);
  }
});

it.each([0, -1, NaN, 1e7])('refuses the rate %d', (rate) => {
  expect(() => new Resampler(rate, () => {})).toThrow(expect.objectContaining({ code: 'invalid-input' }));
});
