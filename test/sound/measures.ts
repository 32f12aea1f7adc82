import { HighPass } from '@/core/audio/dsp/high-pass';
import { SAMPLE_RATE } from '@/core/audio/grid';
import { Take } from './capture';
import { atLevel, concat, mix, rmsDb, seconds, silence } from './material';

export const denoised = (sound: Float32Array): Float32Array =>
  new Take({ noiseReduction: true }).hear(sound).stop().subarray(0, sound.length);

export function highPassed(sound: Float32Array): Float32Array {
  const copy = sound.slice();
  new HighPass().apply(copy);
  return copy;
}

/** Scale-invariant signal-to-distortion ratio. */
export function sdrDb(sound: Float32Array, clean: Float32Array): number {
  const along = (other: Float32Array) => clean.reduce((sum, sample, i) => sum + sample * other[i]!, 0);
  const scale = along(sound) / along(clean);
  const target = clean.map((sample) => sample * scale);
  return rmsDb(target) - rmsDb(target.map((sample, i) => sample - sound[i]!));
}

/** What noise reduction gains over the high-pass alone, for a voice that starts at once and is followed by a pause. */
export function noiseScore(voice: Float32Array, noise: Float32Array, snrDb: number) {
  const clean = concat(voice, silence(2));
  const noisy = mix(clean, atLevel(noise, rmsDb(voice) - snrDb));
  const [wanted, before, after] = [highPassed(clean), highPassed(noisy), denoised(noisy)];
  const drop = (from: number, to?: number) => rmsDb(before.subarray(from, to)) - rmsDb(after.subarray(from, to));
  return {
    gainDb: sdrDb(after, wanted) - sdrDb(before, wanted),
    pauseDropDb: drop(-seconds(1.7)) - drop(0, voice.length),
  };
}

/** The sharpest bend in the waveform. A click is a bend far sharper than the sound's own. */
export function sharpestBend(sound: Float32Array): number {
  return sound
    .subarray(2)
    .reduce((most, sample, i) => Math.max(most, Math.abs(sample - 2 * sound[i + 1]! + sound[i]!)), 0);
}

/** The pitch of a single tone, from its rising zero crossings. */
export function pitchHz(sound: Float32Array): number {
  const crossings = sound.subarray(1).reduce((count, sample, i) => count + Number(sample > 0 && sound[i]! <= 0), 0);
  return (crossings * SAMPLE_RATE) / sound.length;
}

/** How often `part` stands in `sound`, sample for sample. */
export function occurrences(sound: Float32Array, part: Float32Array): number {
  let count = 0;
  for (let at = sound.indexOf(part[0]!); at >= 0; at = sound.indexOf(part[0]!, at + 1)) {
    if (part.every((sample, i) => sound[at + i] === sample)) count++;
  }
  return count;
}
