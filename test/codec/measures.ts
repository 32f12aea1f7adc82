import { execFileSync } from 'node:child_process';
import { AacEncoder } from '@/core/audio/aac/encoder';
import { concatBytes } from '@/core/audio/bytes';
import { Fft } from '@/core/audio/fft';
import { FRAME_SAMPLES, SAMPLE_RATE } from '@/core/audio/grid';
import { atLevel, concat, ffmpeg, filtered, mix, noise, rmsDb, seconds, silence, voices } from '../sound/material';

const RAW = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-i', '-'];
const bytesOf = (sound: Float32Array) => new Uint8Array(sound.slice().buffer);
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const mean = (values: number[]) => sum(values) / values.length;

export function packetsOf(sound: Float32Array, kbps: number): Uint8Array[] {
  const encoder = new AacEncoder(kbps);
  const padded = concat(sound, new Float32Array(FRAME_SAMPLES - 1));
  const packets = Array.from({ length: Math.floor(padded.length / FRAME_SAMPLES) }, (_, frame) =>
    encoder.encode(padded.subarray(frame * FRAME_SAMPLES, (frame + 1) * FRAME_SAMPLES)),
  );
  return [...packets, encoder.finish()];
}

/** The size of ADTS packets, and the sound that ffmpeg decodes from them. */
const decoded = (adts: Uint8Array, { length }: Float32Array) => ({
  bytes: adts.length,
  heard: ffmpeg(['-f', 'aac', '-i', '-'], adts).subarray(FRAME_SAMPLES, FRAME_SAMPLES + length),
});

export const throughOurs = (sound: Float32Array, kbps: number) => decoded(concatBytes(packetsOf(sound, kbps)), sound);

export function throughBoth(sound: Float32Array, kbps: number) {
  const args = ['-v', 'error', ...RAW, '-b:a', `${kbps}k`, '-f', 'adts', '-'];
  const theirs = execFileSync('ffmpeg', args, { input: bytesOf(sound), maxBuffer: Infinity });
  return { ours: throughOurs(sound, kbps), peer: decoded(theirs, sound) };
}

const ROOMS = {
  quiet: () => atLevel(noise('pink', 20), -70),
  loud: () => atLevel(noise('pink', 20), -42),
  rumbling: () => atLevel(filtered(noise('brown', 20), 'highpass=150,lowpass=400:poles=1'), -42),
};

/** The two recorded voices at -26 dBFS, each followed by a pause of 3 s. */
export async function dictation(room: keyof typeof ROOMS): Promise<Float32Array> {
  const spoken = Object.values(await voices()).slice(0, 2);
  return mix(concat(...spoken.flatMap((voice) => [voice, silence(3)])), ROOMS[room]());
}

/** For each window of 25.6 ms, the amplitudes of the 15 third-octave bands from 150 Hz. */
function envelopes(sound: Float32Array): number[][] {
  const samples = ffmpeg(RAW, bytesOf(sound), 10_000);
  const fft = new Fft(512);
  const edge = (band: number) => Math.ceil((150 * 2 ** ((band - 0.5) / 3) * 512) / 10_000);
  return Array.from({ length: Math.floor(samples.length / 128) - 1 }, (_, window) => {
    const [re, im] = [new Float32Array(512), new Float32Array(512)];
    for (let i = 0; i < 256; i++) re[i] = samples[window * 128 + i]! * Math.sin((Math.PI * i) / 256) ** 2;
    fft.transform(re, im);
    return Array.from({ length: 15 }, (_, band) =>
      Math.hypot(...re.subarray(edge(band), edge(band + 1)), ...im.subarray(edge(band), edge(band + 1))),
    );
  });
}

/** Short-time objective intelligibility (Taal et al., 2011), from 0 to 1. */
export function stoi(heard: Float32Array, said: Float32Array): number {
  const [all, allHeard] = [envelopes(said), envelopes(heard)];
  const levels = all.map((bands) => Math.hypot(...bands));
  const faintest = Math.max(...levels) / 100;
  const audible = [...levels.keys()].filter((window) => levels[window]! > faintest);
  const centred = (values: number[], middle = mean(values)) => values.map((value) => value - middle);
  const scores: number[] = [];
  for (let first = 0; first + 30 <= audible.length; first += 5) {
    for (let band = 0; band < 15; band++) {
      const span = (windows: number[][]) => audible.slice(first, first + 30).map((window) => windows[window]![band]!);
      const [clean, coded] = [span(all), span(allHeard)];
      const gain = Math.hypot(...clean) / (Math.hypot(...coded) + 1e-15);
      const [x, y] = [centred(clean), centred(coded.map((value, i) => Math.min(value * gain, 6.62 * clean[i]!)))];
      scores.push(sum(x.map((value, i) => value * y[i]!)) / (Math.hypot(...x) * Math.hypot(...y) + 1e-15));
    }
  }
  return mean(scores);
}

/** They fall on all parts of a frame. */
const ONSETS = Array.from({ length: 12 }, (_, index) => seconds(0.5) + index * 14_421);

/** Sounds that start at full strength out of silence. A snap reaches beyond the encoder's bandwidth. */
export function onsets(kind: 'knock' | 'snap' | 'vowel'): Float32Array {
  const white = noise('white', 0.2);
  const hiss = atLevel(kind === 'snap' ? white : filtered(white, 'lowpass=5000,lowpass=5000,lowpass=5000'), -16);
  const harmonics = Array.from({ length: 50 }, (_, index) => index + 1);
  const event = hiss.map((sample, i) =>
    kind !== 'vowel'
      ? sample * Math.exp(-i / 400)
      : sum(harmonics.map((n) => (0.15 / n) * Math.sin((2 * Math.PI * 130 * n * i) / SAMPLE_RATE))) *
        Math.exp(-i / 1500),
  );
  const sound = atLevel(noise('white', 4.5, 2), -85);
  for (const at of ONSETS) sound.set(event, at);
  return sound;
}

/** The mean level from 20 to 2 ms before the onsets, against the 10 ms after them. */
export function preEchoDb(heard: Float32Array): number {
  const level = (from: number, to: number) => rmsDb(heard.subarray(from, to));
  return mean(ONSETS.map((at) => level(at - seconds(0.02), at - seconds(0.002)) - level(at, at + seconds(0.01))));
}
