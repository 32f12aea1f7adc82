import { MAX_PACKET_BYTES } from '../audio/aac/adts';
import { AacEncoder } from '../audio/aac/encoder';
import { concatBytes } from '../audio/bytes';
import { FRAME_SAMPLES } from '../audio/grid';
import { Mp4Writer } from '../audio/mp4/writer';
import { fromPcm16 } from '../audio/pcm';
import { framesOf, placedSlices, type Slice } from '../editing/timeline';
import type { Take } from '../takes/take';
import type { Packets, TakeReader } from '../takes/take-reader';
import { BITRATES_KBPS } from '../takes/take-writer';
import type { Rendering } from './formats';

const COPIED_FRAMES = 4096;
const ENCODED_FRAMES = 32;

/** AAC slices are copied; only PCM slices are encoded. */
export async function writeMp4({ sound, info, reader, output, pace }: Rendering): Promise<void> {
  const frames = framesOf(sound.timeline);
  const writer = await Mp4Writer.begin(output, frames, info);
  const scratch = new Uint8Array(COPIED_FRAMES * MAX_PACKET_BYTES);
  const slices = placedSlices(sound.timeline);
  reader.expect(slices.map(({ slice }) => sound.takes.get(slice.takeId)!));
  for (const { slice, at } of slices) {
    const take = sound.takes.get(slice.takeId)!;
    const copied = take.format === 'aac';
    const packets = copied
      ? (first: number, count: number) => reader.packets(take, first, count, scratch)
      : encoding(take, slice, reader);
    const step = copied ? COPIED_FRAMES : ENCODED_FRAMES;
    const end = slice.offset + slice.frames + 1;
    for (let first = at === 0 ? slice.offset : slice.offset + 1; first < end; first += step) {
      const { bytes, sizes } = await packets(first, Math.min(step, end - first));
      await writer.add(bytes, sizes);
      await pace((at + first - slice.offset) / frames);
    }
  }
  await writer.finish();
}

/** Gives a PCM slice's packets, asked for in order, as if its take had been recorded as AAC. */
function encoding(take: Take, slice: Slice, reader: TakeReader): (first: number, count: number) => Promise<Packets> {
  const encoder = new AacEncoder(BITRATES_KBPS.high);
  const end = slice.offset + slice.frames;
  let next = slice.offset;
  return async (first, count) => {
    const samples = fromPcm16(await reader.pcm(take, next, Math.min(first + count, end) - next));
    const packets: Uint8Array[] = [];
    for (let at = 0; at < samples.length; at += FRAME_SAMPLES) {
      const packet = encoder.encode(samples.subarray(at, at + FRAME_SAMPLES));
      if (next++ >= first) packets.push(packet);
    }
    if (first + count > end) packets.push(encoder.finish());
    return { bytes: concatBytes(packets), sizes: new Uint16Array(packets.map(({ length }) => length)) };
  };
}
