import { latin1At, viewOf } from '../audio/bytes';
import type { FileReader } from '../ports/files';

interface Extent {
  start: number;
  end: number;
}

const MAX_BOXES = 1000;
const MAX_CONTENT_BYTES = 2 ** 16;

/** What the demuxer does not tell of an MPEG-4 track: its codec description, and how it was trimmed or cut. */
export async function readMp4Track(file: FileReader, trackId: number) {
  async function contentOf(parent: Extent | undefined, ...path: string[]): Promise<Uint8Array | undefined> {
    for (const name of path) [parent] = parent ? await childrenNamed(file, parent, name, 1) : [];
    return parent && file.read(parent.start, Math.min(parent.end - parent.start, MAX_CONTENT_BYTES));
  }

  const [movie] = await childrenNamed(file, { start: 0, end: file.size }, 'moov', 1);
  for (const track of movie ? await childrenNamed(file, movie, 'trak', MAX_BOXES) : []) {
    if (afterTimes(await contentOf(track, 'tkhd')) !== trackId) continue;
    const description = await contentOf(track, 'mdia', 'minf', 'stbl', 'stsd');
    // In a fragmented file, the edit list may know only of the first fragment.
    const edits = (await contentOf(movie, 'mvex')) ? undefined : await contentOf(track, 'edts', 'elst');
    const timescale = afterTimes(await contentOf(movie, 'mvhd'));
    const { ticks, pieces } = readEditList(edits);
    if (description) return { description, endSeconds: ticks / timescale || Infinity, pieces };
  }
  throw new Error('The sound track has no description');
}

/** The field behind a header's times of creation and change, which are twice as long in version 1. */
const afterTimes = (header?: Uint8Array): number =>
  header ? viewOf(header).getUint32(header[0] === 1 ? 20 : 12) : NaN;

/** The length of all edits, and how many of them play sound. The others are delays. */
function readEditList(list: Uint8Array = new Uint8Array(8)): { ticks: number; pieces: number } {
  const view = viewOf(list);
  const fieldBytes = list[0] === 1 ? 8 : 4;
  const entryBytes = 2 * fieldBytes + 4;
  const end = Math.min(list.length, 8 + view.getUint32(4) * entryBytes);
  let [ticks, pieces] = [0, 0];
  for (let at = 8; at + entryBytes <= end; at += entryBytes) {
    ticks += fieldBytes === 8 ? view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4) : view.getUint32(at);
    if (view.getInt32(at + fieldBytes) !== -1) pieces++;
  }
  return { ticks, pieces };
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
