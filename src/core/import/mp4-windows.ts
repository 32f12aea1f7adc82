import { concatBytes, latin1At, viewOf } from '../audio/bytes';
import { box, fourCc, fullBox, u16, u32 } from '../audio/mp4/box';
import { handler, IDENTITY_MATRIX, oneChunk } from '../audio/mp4/header';
import type { FileReader } from '../ports/files';
import type { Packet } from './windows';

interface Extent {
  start: number;
  end: number;
}

const MAX_BOXES = 1000;
const MAX_DESCRIPTION_BYTES = 2 ** 16;

/**
 * Makes small MPEG-4 files from one track's packets, under a copy of that track's own codec description. Unlike a
 * general muxer, this needs to know no codec, so Apple Lossless and AMR work as AAC does.
 */
export async function mp4Windows(file: FileReader, trackId: number, timescale: number) {
  const description = await descriptionOf(file, trackId);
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

async function descriptionOf(file: FileReader, trackId: number): Promise<Uint8Array> {
  const content = ({ start, end }: Extent) => file.read(start, Math.min(end - start, MAX_DESCRIPTION_BYTES));
  async function descend(parent: Extent, ...path: string[]): Promise<Extent> {
    for (const name of path) {
      const [child] = await childrenNamed(file, parent, name, 1);
      if (!child) throw new Error(`There is no ${name} box`);
      parent = child;
    }
    return parent;
  }

  for (const track of await childrenNamed(
    file,
    await descend({ start: 0, end: file.size }, 'moov'),
    'trak',
    MAX_BOXES,
  )) {
    const header = await content(await descend(track, 'tkhd'));
    if (viewOf(header).getUint32(header[0] === 1 ? 20 : 12) !== trackId) continue;
    return content(await descend(track, 'mdia', 'minf', 'stbl', 'stsd'));
  }
  throw new Error('The sound track has no description');
}

async function childrenNamed(file: FileReader, parent: Extent, name: string, wanted: number): Promise<Extent[]> {
  const found: Extent[] = [];
  for (let at = parent.start, count = 0; at + 8 <= parent.end && count < MAX_BOXES && found.length < wanted; count++) {
    const header = await file.read(at, 16);
    const view = viewOf(header);
    const isLong = view.getUint32(0) === 1;
    const size = isLong ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : view.getUint32(0) || Infinity;
    const extent = { start: at + (isLong ? 16 : 8), end: Math.min(at + size, parent.end) };
    if (extent.end < extent.start) break;
    if (latin1At(header, 4, 4) === name) found.push(extent);
    at = extent.end;
  }
  return found;
}
