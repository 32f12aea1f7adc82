import { latin1At, viewOf } from '../audio/bytes';
import type { FileReader } from '../ports/files';

interface Extent {
  start: number;
  end: number;
}

const MAX_BOXES = 1000;
const MAX_CONTENT_BYTES = 2 ** 16;

/** What the demuxer does not tell of an MPEG-4 track: its codec description, and the second at which it was trimmed. */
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
    if (description) return { description, endSeconds: (edits && onlyEditsLength(edits) / timescale) || Infinity };
  }
  throw new Error('The sound track has no description');
}

/** The field behind a header's times of creation and change, which are twice as long in version 1. */
const afterTimes = (header?: Uint8Array): number =>
  header ? viewOf(header).getUint32(header[0] === 1 ? 20 : 12) : NaN;

/** 0 if there are several edits. */
function onlyEditsLength(edits: Uint8Array): number {
  const view = viewOf(edits);
  if (view.getUint32(4) !== 1) return 0;
  return edits[0] === 1 ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : view.getUint32(8);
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
