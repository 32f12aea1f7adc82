import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { SAMPLE_RATE } from '@/core/audio/grid';
import { unpackDebian } from '../support/servers/debian';

export const seconds = (count: number): number => Math.round(count * SAMPLE_RATE);
export const silence = (lengthSec: number): Float32Array => new Float32Array(seconds(lengthSec));

export function tone(hertz: number, lengthSec: number, amplitude = 0.25, rate = SAMPLE_RATE): Float32Array {
  const length = Math.round(lengthSec * rate);
  return new Float32Array(length).map((_, i) => amplitude * Math.sin((2 * Math.PI * hertz * i) / rate));
}

export function concat(...parts: Float32Array[]): Float32Array {
  const whole = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}

/** `added` is repeated or cut to the length of `sound`. */
export const mix = (sound: Float32Array, added: Float32Array): Float32Array =>
  sound.map((sample, i) => sample + added[i % added.length]!);

export const rmsDb = (sound: Float32Array): number =>
  10 * Math.log10(sound.reduce((sum, sample) => sum + sample * sample, 1e-20) / sound.length);

export function atLevel(sound: Float32Array, levelDb: number): Float32Array {
  const gain = 10 ** ((levelDb - rmsDb(sound)) / 20);
  return sound.map((sample) => sample * gain);
}

export function ffmpeg(args: string[], input?: Uint8Array, rate = SAMPLE_RATE): Float32Array {
  const output = ['-ac', '1', '-ar', String(rate), '-f', 'f32le', '-'];
  const bytes = execFileSync('ffmpeg', ['-v', 'error', ...args, ...output], { input, maxBuffer: Infinity });
  return new Float32Array(new Uint8Array(bytes).buffer);
}

export function filtered(sound: Float32Array, filter: string): Float32Array {
  const bytes = new Uint8Array(sound.slice().buffer);
  return ffmpeg(['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-i', '-', '-af', filter], bytes);
}

/** Synthetic speech at -26 dBFS. */
export function spoken(text: string, voice = 'en', rate = SAMPLE_RATE): Float32Array {
  return atLevel(ffmpeg(['-i', '-'], execFileSync('espeak-ng', ['-v', voice, '--stdout', text]), rate), -26);
}

export const LETTER =
  'Dear Sir, further to our meeting on Thursday, please find the signed settlement attached. Yours faithfully.';

/** Two recorded and two synthetic voices at -26 dBFS, none of which the noise suppressor was trained on. */
export async function voices(): Promise<Record<string, Float32Array>> {
  const { root } = await unpackDebian('pocketsphinx-testdata');
  const recorded = (...files: string[]) =>
    atLevel(concat(...files.map((file) => ffmpeg(['-i', join(root, 'usr/share/pocketsphinx/test/data', file)]))), -26);
  return {
    'a reader': recorded('librivox/sense_and_sensibility_01_austen_64kb-0870.wav'),
    'a card player': recorded('cards/002.wav', 'cards/005.wav'),
    'an English synthesiser': spoken(LETTER, 'en+f3'),
    'a German synthesiser': spoken('Sehr geehrte Frau Schuster, die Frist läuft am sechsten Februar ab.', 'de'),
  };
}

export function noise(colour: 'white' | 'pink' | 'brown', lengthSec: number, seed = 1): Float32Array {
  return ffmpeg(['-f', 'lavfi', '-i', `anoisesrc=c=${colour}:d=${lengthSec}:r=${SAMPLE_RATE}:seed=${seed}`]);
}

export function noises(): Record<string, Float32Array> {
  const pink = noise('pink', 12);
  const keyAge = (i: number) => Math.min(i % 9001, i % 14_503) / SAMPLE_RATE;
  return {
    hiss: noise('white', 12),
    fan: mix(mix(atLevel(filtered(pink, 'highpass=100'), -20), tone(100, 12, 0.08)), tone(300, 12, 0.05)),
    car: filtered(noise('brown', 12), 'highpass=80'),
    traffic: filtered(pink, 'highpass=80').map((sample, i) => sample * (1 + 0.6 * Math.sin(i / seconds(0.7)))),
    typing: filtered(pink, 'highpass=200').map((sample, i) => sample * (0.01 + Math.exp(-keyAge(i) / 0.008))),
  };
}
