import { concatBytes } from '../audio/bytes';
import { box, fourCc, fullBox, u16, u32 } from '../audio/mp4/box';
import { handler, IDENTITY_MATRIX, oneChunk } from '../audio/mp4/header';
import type { Packet } from './windows';

/**
 * Makes small MPEG-4 files from one track's packets, under a copy of that track's own codec description. Unlike a
 * general muxer, this needs to know no codec, so Apple Lossless and AMR work as AAC does.
 */
export function mp4Windows(description: Uint8Array, timescale: number) {
  return (packets: readonly Packet[]): Uint8Array => {
    const ticks = packets.map(({ duration }) => Math.max(1, Math.round(duration * timescale)));
    const times = u32(
      0,
      0,
      timescale,
      ticks.reduce((sum, count) => sum + count),
    );
    const durations = concatBytes(ticks.map((count) => u32(1, count)));
    const sizes = u32(...packets.map(({ data }) => data.length));
    const front = (dataAt: number) => {
      const samples = box(
        'stbl',
        box('stsd', description),
        fullBox('stts', u32(ticks.length), durations),
        oneChunk(sizes, dataAt),
      );
      const place = box('dinf', fullBox('dref', u32(1), box('url ', u32(1))));
      const media = box(
        'mdia',
        fullBox('mdhd', times, u32(0)),
        handler('soun'),
        box('minf', fullBox('smhd', u32(0)), place, samples),
      );
      const track = box(
        'tkhd',
        u32(3, 0, 0, 1, 0),
        times.subarray(12),
        u32(0, 0),
        u16(0, 0, 0x100, 0),
        IDENTITY_MATRIX,
        u32(0, 0),
      );
      const movie = fullBox('mvhd', times, u32(0x10000, 0x1000000, 0, 0), IDENTITY_MATRIX, u32(0, 0, 0, 0, 0, 0, 2));
      return concatBytes([
        ...box('ftyp', fourCc('M4A '), u32(0), fourCc('M4A isom')),
        ...box('moov', movie, box('trak', track, media)),
      ]);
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
