import { latin1At, viewOf } from '../audio/bytes';
import type { FileReader } from '../ports/files';
import { ImportRefusal } from './source';

export interface WaveFormat {
  /** Such as 1 for PCM; for an extensible file, that of its subformat. */
  tag: number;
  channels: number;
  sampleRate: number;
  bytesPerSecond: number;
  blockBytes: number;
  bits: number;
  littleEndian: boolean;
  /** The whole `fmt ` chunk's content. */
  chunk: Uint8Array;
}

export interface WaveLayout {
  format: WaveFormat;
  start: number;
  length: number;
}

const EXTENSIBLE = 0xfffe;
const UNKNOWN_SIZE = 0xffffffff;
const MAX_CHUNKS = 1000;
const MAX_FORMAT_BYTES = 4096;
/** What programs append to a file without counting it in its size. */
const TRAILER = /^\0?(LIST|id3|cue |TAG|APET|JUNK|RIFF)/i;
/** Less than this behind the stated end is padding. */
const MAX_PADDING_BYTES = 4096;

export const isWave = (head: Uint8Array): boolean => /^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/.test(latin1At(head, 0, 12));

/** Finds the format and the samples, which may stand in either order among any other chunks. */
export async function readWaveLayout(file: FileReader): Promise<WaveLayout> {
  const head = await file.read(0, 8);
  const littleEndian = latin1At(head, 0, 4) !== 'RIFX';
  const statedEnd = 8 + viewOf(head).getUint32(4, littleEndian);
  let format: WaveFormat | undefined;
  let data: Omit<WaveLayout, 'format'> | undefined;
  let longSize: number | undefined;
  for (let at = 12, count = 0; at + 8 <= file.size && count < MAX_CHUNKS; count++) {
    const bytes = await file.read(at, 24);
    const view = viewOf(bytes);
    const name = latin1At(bytes, 0, 4);
    const start = at + 8;
    let size = view.getUint32(4, littleEndian);
    if (name === 'ds64') longSize = view.getUint32(16, true) + view.getUint32(20, true) * 2 ** 32;
    if (name === 'fmt ') format = formatOf(await file.read(start, Math.min(size, MAX_FORMAT_BYTES)), littleEndian);
    if (name === 'data') {
      // A recorder that was cut off left no size or an outdated one, and past 4 GiB the size cannot be right.
      const end = start + size;
      const goesOn = size === 0 || (end >= statedEnd && file.size - end > MAX_PADDING_BYTES);
      const unfinished = goesOn && !TRAILER.test(latin1At(await file.read(end, 5), 0, 5));
      if (unfinished || size === UNKNOWN_SIZE || file.size > UNKNOWN_SIZE) size = longSize || Infinity;
      data = { start, length: Math.min(size, file.size - start) };
    }
    if (format && data) return { format, ...data };
    at = start + size + (size % 2);
  }
  throw new ImportRefusal('damaged', 'WAVE');
}

function formatOf(chunk: Uint8Array, littleEndian: boolean): WaveFormat {
  const view = viewOf(chunk);
  const u16 = (at: number) => view.getUint16(at, littleEndian);
  const u32 = (at: number) => view.getUint32(at, littleEndian);
  return {
    tag: u16(0) === EXTENSIBLE ? u32(24) : u16(0),
    channels: u16(2),
    sampleRate: u32(4),
    bytesPerSecond: u32(8),
    blockBytes: u16(12),
    bits: u16(14),
    littleEndian,
    chunk,
  };
}
