import { concatBytes } from '../audio/bytes';
import { FRAME_SAMPLES, SAMPLE_RATE } from '../audio/grid';
import { fromPcm16 } from '../audio/pcm';
import { framesOf, slicesOf, type Range, type Slice, type Timeline } from '../editing/timeline';
import { hasCode } from '../errors';
import type { Decoder } from '../ports/audio';
import type { Take } from './take';
import type { TakeReader } from './take-reader';

/** A version's audio: its slices, and the takes that they lie in. */
export interface Sound {
  timeline: Timeline;
  takes: ReadonlyMap<string, Take>;
}

export const soundOfTake = (take: Take): Sound => ({
  timeline: { takeId: take.id, offset: 0, frames: take.frames },
  takes: new Map([[take.id, take]]),
});

/** Out over 5 ms and in over 5 ms. Between AAC slices the decoder's own overlap does this. */
const FADE_SAMPLES = 220;

/** Decodes a range to the same samples wherever the range is cut, so that what is heard is what is exported. */
export async function decodeRange(sound: Sound, range: Range, reader: TakeReader, decoder: Decoder) {
  // A frame more on each side carries the overlap and the fades of joins at the range's edges.
  const from = Math.max(0, range.from - 1);
  const to = Math.min(framesOf(sound.timeline), range.to + 1);
  const parts: Float32Array[] = [];
  for (const run of runsOf(sound, slicesOf(sound.timeline, from, to))) {
    const { takeId, offset, frames } = run[0]!;
    const take = sound.takes.get(takeId)!;
    if (take.format === 'pcm') parts.push(fromPcm16(await reader.pcm(take, offset, frames)));
    else parts.push(await decodeAacRun(sound, run, reader, decoder));
  }
  const samples = parts.length === 1 ? parts[0]! : fadedTogether(parts, (to - from) * FRAME_SAMPLES);
  return samples.subarray((range.from - from) * FRAME_SAMPLES, (range.to - from) * FRAME_SAMPLES);
}

/** Neighbouring AAC slices form one stream, as in an export. A PCM slice stands alone. */
function runsOf({ takes }: Sound, slices: readonly Slice[]): Slice[][] {
  const isAac = (slice?: Slice) => slice !== undefined && takes.get(slice.takeId)!.format === 'aac';
  const runs: Slice[][] = [];
  slices.forEach((slice, index) => {
    if (isAac(slice) && isAac(slices[index - 1])) runs[runs.length - 1]!.push(slice);
    else runs.push([slice]);
  });
  return runs;
}

async function decodeAacRun({ takes }: Sound, run: readonly Slice[], reader: TakeReader, decoder: Decoder) {
  const stream: Uint8Array[] = [];
  for (const { takeId, offset, frames } of run) {
    const priming = stream.length === 0 ? 1 : 0;
    stream.push((await reader.packets(takes.get(takeId)!, offset + 1 - priming, frames + priming)).bytes);
  }
  const length = run.reduce((sum, { frames }) => sum + frames, 0) * FRAME_SAMPLES;
  const samples = await decoder.decode(concatBytes(stream), SAMPLE_RATE).catch((error: unknown) => {
    if (hasCode(error, 'undecodable')) return null;
    throw error;
  });
  if (samples?.length === length + FRAME_SAMPLES) return samples.subarray(FRAME_SAMPLES);
  for (const { takeId, offset, frames } of run)
    reader.onDamage(takes.get(takeId)!, { from: offset, to: offset + frames });
  return new Float32Array(length);
}

function fadedTogether(parts: readonly Float32Array[], length: number): Float32Array {
  const samples = new Float32Array(length);
  let join = 0;
  for (const part of parts) {
    samples.set(part, join);
    for (let distance = 0; join > 0 && distance < FADE_SAMPLES; distance++) {
      const gain = Math.sin(((distance + 0.5) / FADE_SAMPLES) * (Math.PI / 2)) ** 2;
      samples[join + distance]! *= gain;
      samples[join - 1 - distance]! *= gain;
    }
    join += part.length;
  }
  return samples;
}
