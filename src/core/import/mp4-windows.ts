import { concatBytes } from '../audio/bytes';
import { box, fullBox, u32 } from '../audio/mp4/box';
import { fileType, media, movieHeader, oneChunk, trackHeader } from '../audio/mp4/movie';
import type { Packet } from './windows';

/**
 * Makes small MPEG-4 files from one track's packets, under a copy of that track's own codec description. Unlike a
 * general muxer, this needs to know no codec, so Apple Lossless and AMR work as AAC does.
 */
export function mp4Windows(description: Uint8Array, timescale: number) {
  return (packets: readonly Packet[]): Uint8Array => {
    const ticks = packets.map(({ duration }) => Math.max(1, Math.round(duration * timescale)));
    const timing = { createdAt: 0, timescale, duration: ticks.reduce((sum, count) => sum + count) };
    const durations = concatBytes(ticks.map((count) => u32(1, count)));
    const sizes = u32(...packets.map(({ data }) => data.length));
    const front = (dataAt: number) => {
      const samples = box(
        'stbl',
        box('stsd', description),
        fullBox('stts', u32(ticks.length), durations),
        oneChunk(sizes, dataAt),
      );
      const track = box('trak', trackHeader(timing, 1, 'soun'), media(timing, 'soun', samples));
      return concatBytes([...fileType(), ...box('moov', movieHeader(timing, 1), track)]);
    };
    return concatBytes([
      front(front(0).length + 8),
      ...box(
        'mdat',
        packets.map(({ data }) => data),
      ),
    ]);
  };
}
