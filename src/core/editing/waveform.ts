import { FRAME_SAMPLES } from '../audio/grid';
import { peakOf, Peaks } from '../audio/peaks';
import type { Parts } from '../parts';
import { paceOf } from '../pace';
import type { LiveTake } from '../recording/recorder';
import { decodeRange, soundOfTake, type Sound } from '../takes/sound';
import type { Take } from '../takes/take';
import { TakeReader } from '../takes/take-reader';
import { framesOf, placedSlices, type Range } from './timeline';

/** One moment's picture of a dictation. Heights run from 0 to 255. */
export interface Waveform {
  frames: number;
  /** Where the open take lies. */
  recording: Range | null;
  /** The highest peak of a range of frames; 0 outside the dictation. */
  peak(from: number, to: number): number;
  /** The same for the audio that the open take is overwriting. */
  replacedPeak(from: number, to: number): number;
}

export function peaksOf({ timeline, takes }: Sound): Peaks {
  const values = new Uint8Array(framesOf(timeline));
  for (const { slice, at } of placedSlices(timeline)) {
    const { peaks } = takes.get(slice.takeId)!;
    if (peaks) values.set(peaks.subarray(slice.offset, slice.offset + slice.frames), at);
  }
  return new Peaks(values);
}

/** The dictation as it will be once the open take, if there is one, is saved. */
export function waveformOf(saved: Peaks, take: LiveTake | null): Waveform {
  const length = saved.values.length;
  if (!take) return { frames: length, recording: null, peak: (from, to) => saved.max(from, to), replacedPeak: () => 0 };
  const { at, mode, frames, storedFrames, peaks } = take;
  const end = at + frames;
  const pushedBy = mode === 'insert' ? frames : 0;
  return {
    frames: Math.max(length + pushedBy, end),
    recording: { from: at, to: end },
    peak: (from, to) =>
      Math.max(
        saved.max(from, Math.min(to, at)),
        peaks.max(from - at, Math.min(to - at, storedFrames)),
        saved.max(Math.max(from, end) - pushedBy, to - pushedBy),
      ),
    replacedPeak: (from, to) => (mode === 'overwrite' ? saved.max(Math.max(from, at), Math.min(to, end)) : 0),
  };
}

const REBUILT_FRAMES = 512;

/** A recovered take has no peaks, so that a launch never waits for a decoder. */
export async function rebuildPeaks(take: Take, { platform, store, damage }: Parts): Promise<void> {
  const peaks = new Uint8Array(take.frames);
  const pace = paceOf(platform.clock);
  await TakeReader.use(platform.files, damage.note, async (reader) => {
    for (let from = 0; from < take.frames; from += REBUILT_FRAMES) {
      const to = Math.min(take.frames, from + REBUILT_FRAMES);
      const samples = await decodeRange(soundOfTake(take), { from, to }, reader, platform.decoder);
      for (let frame = 0; frame < to - from; frame++) {
        peaks[from + frame] = peakOf(samples.subarray(frame * FRAME_SAMPLES, (frame + 1) * FRAME_SAMPLES));
      }
      await pace(to / take.frames);
    }
  });
  take.peaks = peaks;
  await store.commit([['UPDATE takes SET peaks = ? WHERE id = ?', peaks, take.id]]);
}
