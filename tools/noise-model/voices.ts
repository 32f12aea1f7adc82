import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { limitedLevelDb } from '@/core/audio/dsp/levels';
import { FRAME_SAMPLES, SAMPLE_RATE } from '@/core/audio/grid';
import { below, between, chance, fromDb, pick } from './random';

/** One speaker's recordings, trimmed and at the same level. */
export type Voice = Float32Array[];

const SILENT_BETWEEN = SAMPLE_RATE / 10;

/** Every folder in `parent` is one speaker. Of each, `count` files are used. */
export function loadVoices(parent: string, count: number): Voice[] {
  return readdirSync(parent)
    .sort()
    .filter((name) => !name.includes('@') && statSync(path.join(parent, name)).isDirectory())
    .map((name) => speechFiles(path.join(parent, name)))
    .filter((files) => files.length >= 25)
    .map((files) => decode(files.filter((_, i) => i % Math.ceil(files.length / count) === 0)))
    .filter((voice) => voice.length > 0);
}

function speechFiles(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(g722|ogg|opus)$/.test(name) && !/silence|beep|tone|monkeys/.test(name))
    .sort()
    .map((name) => path.join(folder, name));
}

/** One ffmpeg decodes all the files, with a mark of exact zeros after each. */
function decode(files: string[]): Voice {
  const format = `aresample=${SAMPLE_RATE},aformat=flt:channel_layouts=mono,atrim=end=15,apad=pad_len=${SILENT_BETWEEN}`;
  const chains = files.map((_, i) => `[${i}]${format}[a${i}];`).join('');
  const graph = `${chains}${files.map((_, i) => `[a${i}]`).join('')}concat=${files.length}:0:1`;
  const inputs = files.flatMap((file) => ['-i', file]);
  const args = ['-v', 'error', ...inputs, '-filter_complex', graph, '-f', 'f32le', '-'];
  const all = new Float32Array(new Uint8Array(execFileSync('ffmpeg', args, { maxBuffer: Infinity })).buffer);
  const clips: Voice = [];
  for (let start = 0, zeros = 0, i = 0; i < all.length; i++) {
    zeros = all[i] === 0 ? zeros + 1 : 0;
    if (zeros < SILENT_BETWEEN) continue;
    if (i - start > 3 * SILENT_BETWEEN) clips.push(trim(all.subarray(start, i)));
    start = i;
  }
  return clips;
}

function trim(clip: Float32Array): Float32Array {
  const levels = Array.from({ length: Math.floor(clip.length / FRAME_SAMPLES) }, (_, frame) =>
    limitedLevelDb(clip.subarray(frame * FRAME_SAMPLES, (frame + 1) * FRAME_SAMPLES)),
  );
  const loudest = Math.max(...levels);
  const spoken = levels.map((level) => level > loudest - 32);
  const start = Math.max(0, spoken.indexOf(true) - 1) * FRAME_SAMPLES;
  const kept = clip.subarray(start, (spoken.lastIndexOf(true) + 2) * FRAME_SAMPLES);
  const gain = fromDb(-loudest);
  return kept.map((sample, i) => sample * gain * Math.min(1, i / 400, (kept.length - i) / 800));
}

/** Phrases and pauses of one speaker, pitched down or up so that few speakers stand for many. */
export function talk(voice: Voice, length: number, longestPauseSec: number): Float32Array {
  const sound = new Float32Array(length);
  const speed = between(0.72, 1.12);
  for (let at = 0, phraseEnd = 0; at < length;) {
    if (at >= phraseEnd) {
      at += below(SAMPLE_RATE * (chance(0.3) ? longestPauseSec : 0.3));
      phraseEnd = at + between(1, 6) * SAMPLE_RATE;
    }
    const clip = pick(voice);
    const gain = fromDb(chance(0.07) ? between(-14, -4) : between(-5, 2));
    for (let from = 0; from < clip.length - 1 && at < length; from += speed) {
      const whole = Math.floor(from);
      sound[at++]! += gain * (clip[whole]! + (clip[whole + 1]! - clip[whole]!) * (from - whole));
    }
    if (clip.length < SAMPLE_RATE && at < length) at -= below(3000);
  }
  return sound;
}
