import { expect, it } from 'vitest';
import { createSpectrum, HOP, Stft, WINDOW } from '@/core/audio/dsp/stft';
import { atLevel, concat, filtered, mix, noise, noises, rmsDb, seconds, silence, voices } from './material';
import { denoised, highPassed, noiseScore, sdrDb } from './measures';

const speakers = await voices();
const reader = speakers['a reader'];
const places = noises();
const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

it('transforms there and back without loss', () => {
  const sound = highPassed(filtered(noise('white', 0.5), 'highpass=500,lowpass=15000'));
  const [stft, spectrum, overlap, result] = [new Stft(), createSpectrum(), new Float32Array(HOP), silence(0.5)];
  for (let at = 0; at + WINDOW <= sound.length; at += HOP) {
    stft.analyse(sound.subarray(at, at + WINDOW), spectrum);
    stft.synthesise(spectrum, new Float32Array(HOP).fill(1), overlap, result.subarray(at));
  }
  expect(sdrDb(result.subarray(HOP, 18 * HOP), sound.subarray(HOP, 18 * HOP))).toBeGreaterThan(65);
});

it.each(Object.keys(places))('takes %s away from voices that start at once', (place) => {
  const scores = Object.values(speakers).map((voice) => noiseScore(voice, places[place], 5));
  expect(mean(scores.map((score) => score.gainDb))).toBeGreaterThan(5.5);
  expect(mean(scores.map((score) => score.pauseDropDb))).toBeGreaterThan(15);
});

it.each(Object.keys(speakers))('leaves the clean speech of %s alone, its first word included', (name) => {
  const [result, wanted] = [denoised(speakers[name]), highPassed(speakers[name])];
  // The recordings have some noise of their own, whose removal counts as distortion here.
  expect(sdrDb(result, wanted)).toBeGreaterThan(22);
  expect(rmsDb(result.subarray(0, seconds(0.5))) - rmsDb(wanted.subarray(0, seconds(0.5)))).toBeGreaterThan(-1);
});

it.each([-5, 15, 25])('helps at %i dB SNR', (snrDb) => {
  expect(noiseScore(reader, places.fan, snrDb).gainDb).toBeGreaterThan(0.5);
});

it('does not depend on the level', () => {
  const [soft, loud] = [-60, -20].map((levelDb) => noiseScore(atLevel(reader, levelDb), places.car, 5).gainDb);
  expect(soft).toBeCloseTo(loud, 1);
});

it('keeps a soft sentence after a loud one', () => {
  const soft = atLevel(reader, -46);
  const sound = mix(concat(atLevel(reader, -22), soft), atLevel(places.fan, -62));
  expect(rmsDb(denoised(sound).subarray(reader.length))).toBeGreaterThan(rmsDb(highPassed(soft)) - 1);
});

it('follows a noise that suddenly grows by 25 dB', () => {
  const sound = concat(atLevel(noise('pink', 3), -60), atLevel(noise('pink', 5, 2), -35));
  expect(rmsDb(denoised(sound).subarray(seconds(6)))).toBeLessThan(-35 - 18);
});

it('leaves an even bed of noise, with no musical tones', () => {
  // Stray tones make the power of single bins far more uneven over time than it was.
  const unevenness = (sound: Float32Array) => {
    const [stft, spectrum, powers] = [new Stft(), createSpectrum(), [] as number[]];
    for (let at = seconds(1); at + WINDOW < sound.length; at += HOP) {
      stft.analyse(sound.subarray(at, at + WINDOW), spectrum);
      for (let bin = 10; bin < 350; bin++) powers.push(spectrum.re[bin] ** 2 + spectrum.im[bin] ** 2);
    }
    return mean(powers.map((power) => power ** 2)) / mean(powers) ** 2;
  };
  const hiss = atLevel(places.hiss, -35);
  expect(unevenness(denoised(hiss)) / unevenness(hiss)).toBeLessThan(1.3);
});

it('keeps the highs of a full-band voice', () => {
  // Ring modulation copies the voice's upper octave to 9 to 14 kHz, so that it comes and goes with the consonants.
  const upper = filtered(reader, 'highpass=3500,highpass=3500');
  const voice = mix(
    reader,
    upper.map((sample, i) => sample * Math.cos((2 * Math.PI * 17_000 * i) / seconds(1))),
  );
  const highsDb = (sound: Float32Array) => rmsDb(filtered(sound, 'highpass=9000,highpass=9000,lowpass=15000'));
  expect(highsDb(denoised(mix(voice, atLevel(places.car, -50)))) - highsDb(voice)).toBeGreaterThan(-1.5);
});
