import QuickLRU from 'quick-lru';
import { FRAME_SAMPLES } from '../audio/grid';
import { framesOf, slicesOf } from '../editing/timeline';
import type { Platform } from '../ports/platform';
import { decodeRange, type Sound } from '../takes/sound';
import { TakeReader, type OnDamage } from '../takes/take-reader';
import type { SoundSource } from './speed-stream';

const WINDOW_FRAMES = 96;
const WINDOW_SAMPLES = WINDOW_FRAMES * FRAME_SAMPLES;

/** Decodes a version in windows of about two seconds, as far as `endFrame`, and keeps the last few. */
export function soundSource(sound: Sound, platform: Platform, onDamage: OnDamage, endFrame = Infinity): SoundSource {
  const frames = Math.min(endFrame, framesOf(sound.timeline));
  const windows = new QuickLRU<number, Promise<Float32Array>>({ maxSize: 4 });

  function windowAt(index: number): Promise<Float32Array> {
    const range = { from: index * WINDOW_FRAMES, to: Math.min(frames, (index + 1) * WINDOW_FRAMES) };
    const samples =
      windows.get(index) ??
      TakeReader.use(platform.files, onDamage, (reader) => {
        reader.expect(slicesOf(sound.timeline, range.from, range.to).map(({ takeId }) => sound.takes.get(takeId)!));
        return decodeRange(sound, range, reader, platform.decoder);
      });
    windows.set(index, samples);
    return samples;
  }

  return {
    length: frames * FRAME_SAMPLES,
    async read(from, to) {
      const samples = new Float32Array(to - from);
      for (let at = from; at < to;) {
        const index = Math.floor(at / WINDOW_SAMPLES);
        const start = index * WINDOW_SAMPLES;
        samples.set((await windowAt(index)).subarray(at - start, to - start), at - from);
        at = start + WINDOW_SAMPLES;
      }
      return samples;
    },
  };
}
