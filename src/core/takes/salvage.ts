import { isWholePacket, packetSizeAt } from '../audio/aac/adts';
import { nullIfNotFound } from '../errors';
import { withReader } from '../file-access';
import type { FileReader, Files } from '../ports/files';
import { PCM_FRAME_BYTES, type Take, type TakeFile } from './take';

const READ_BYTES = 512 * PCM_FRAME_BYTES;

type Extent = Pick<Take, 'frames' | 'sizeBytes' | 'packetSizes'>;

/** Reads an unfinished take up to its last whole frame. Null if it has none. */
export async function salvageTake(files: Files, file: TakeFile): Promise<Take | null> {
  const { id, path, format, createdAt } = file;
  const extent = await withReader(files, path, format === 'aac' ? measureAac : measurePcm).catch(nullIfNotFound);
  return extent && extent.frames > 0 ? { id, path, format, createdAt, ...extent, peaks: null } : null;
}

async function measureAac(reader: FileReader): Promise<Extent> {
  const sizes: number[] = [];
  let sizeBytes = 0;
  for (;;) {
    const bytes = await reader.read(sizeBytes, READ_BYTES);
    let at = 0;
    for (let size; isWholePacket(bytes, at, (size = packetSizeAt(bytes, at))); at += size) sizes.push(size);
    if (at === 0) return { frames: sizes.length - 1, sizeBytes, packetSizes: new Uint16Array(sizes) };
    sizeBytes += at;
  }
}

/** After a power cut a file can end in zeros that were never recorded. */
async function measurePcm(reader: FileReader): Promise<Extent> {
  let end = reader.size - (reader.size % PCM_FRAME_BYTES);
  while (end > 0) {
    const start = Math.max(0, end - READ_BYTES);
    const bytes = await reader.read(start, end - start);
    while (end > start && bytes[end - start - 1] === 0) end--;
    if (end > start) break;
  }
  const frames = Math.ceil(end / PCM_FRAME_BYTES);
  return { frames, sizeBytes: frames * PCM_FRAME_BYTES, packetSizes: null };
}
