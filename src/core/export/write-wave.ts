import { FRAME_SAMPLES } from '../audio/grid';
import { toPcm16 } from '../audio/pcm';
import { waveEnvelope } from '../audio/wave';
import { framesOf, slicesOf, type Range } from '../editing/timeline';
import { decodeRange } from '../takes/sound';
import type { Rendering } from './formats';

const WINDOW_FRAMES = 2048;
/** Decoders run on other threads, so several windows are decoded while one is written. */
const WINDOWS_AHEAD = 3;
/** Converted between two chances to breathe. */
const STEP_SAMPLES = 256 * FRAME_SAMPLES;

/** 16-bit bytes, or samples that are still to be converted. */
type Window = Uint8Array | Float32Array;

export async function writeWave(rendering: Rendering): Promise<void> {
  const { sound, info, output, pace } = rendering;
  const frames = framesOf(sound.timeline);
  const { header, trailer } = waveEnvelope(frames, info);
  await output.append(header);
  const ahead: Promise<Window>[] = [];
  try {
    for (let from = 0, asked = 0; from < frames; from += WINDOW_FRAMES) {
      for (; asked < frames && ahead.length < WINDOWS_AHEAD; asked += WINDOW_FRAMES) {
        const range = { from: asked, to: Math.min(frames, asked + WINDOW_FRAMES) };
        const window = rendering.reader.beside((reader) => readWindow({ ...rendering, reader }, range));
        window.catch(() => {});
        ahead.push(window);
      }
      for (const bytes of stepsOf(await ahead.shift()!)) {
        await output.append(bytes);
        await pace(from / frames);
      }
    }
  } finally {
    // No take stays open after a failure or a cancel.
    await Promise.all(ahead.map((window) => window.catch(() => {})));
  }
  await output.append(trailer);
}

function readWindow({ sound, reader, decoder }: Rendering, { from, to }: Range): Promise<Window> {
  const [only, other] = slicesOf(sound.timeline, from - 1, to + 1);
  const take = sound.takes.get(only!.takeId)!;
  // Far from any join, PCM is already what the file needs.
  if (take.format === 'pcm' && !other) return reader.pcm(take, only!.offset + Math.min(1, from), to - from);
  return decodeRange(sound, { from, to }, reader, decoder);
}

function* stepsOf(window: Window): Generator<Uint8Array> {
  if (window instanceof Uint8Array) return yield window;
  for (let at = 0; at < window.length; at += STEP_SAMPLES) yield toPcm16(window.subarray(at, at + STEP_SAMPLES));
}
