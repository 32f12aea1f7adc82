import { box, fourCc, fullBox, u16, u32, u8 } from './box';

// The boxes that describe any movie and its tracks.

export interface Timing {
  /** In seconds since 1904. */
  createdAt: number;
  /** Ticks a second, for the movie and its tracks alike. */
  timescale: number;
  duration: number;
}

const IDENTITY_MATRIX = u32(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000);
const UNDETERMINED_LANGUAGE = 0x55c4;

export const fileType = (): Uint8Array[] => box('ftyp', fourCc('M4A '), u32(0), fourCc('M4A mp42isom'));

export function movieHeader({ createdAt, timescale, duration }: Timing, lastTrack: number): Uint8Array[] {
  const start = u32(createdAt, createdAt, timescale, duration, 0x10000, 0x1000000, 0, 0);
  return fullBox('mvhd', start, IDENTITY_MATRIX, u32(0, 0, 0, 0, 0, 0, lastTrack + 1));
}

/** Only a sound track is enabled and audible. */
export function trackHeader({ createdAt, duration }: Timing, id: number, kind: 'soun' | 'text'): Uint8Array[] {
  const [flags, volume] = kind === 'soun' ? [3, 0x100] : [2, 0];
  const start = u32(flags, createdAt, createdAt, id, 0, duration, 0, 0);
  return box('tkhd', start, u16(0, 0, volume, 0), IDENTITY_MATRIX, u32(0, 0));
}

export function media(
  { createdAt, timescale, duration }: Timing,
  kind: 'soun' | 'text',
  samples: Uint8Array[],
): Uint8Array[] {
  const header =
    kind === 'soun'
      ? fullBox('smhd', u32(0))
      : box('gmhd', fullBox('gmin', u16(0x40, 0x8000, 0x8000, 0x8000, 0, 0)), box('text', IDENTITY_MATRIX));
  return box(
    'mdia',
    fullBox('mdhd', u32(createdAt, createdAt, timescale, duration), u16(UNDETERMINED_LANGUAGE, 0)),
    handler(kind),
    box('minf', header, box('dinf', fullBox('dref', u32(1), box('url ', u32(1)))), samples),
  );
}

export function oneChunk(sizeTable: Uint8Array, at: number): Uint8Array[] {
  const count = sizeTable.length / 4;
  return [
    ...fullBox('stsc', u32(1, 1, count, 1)),
    ...fullBox('stsz', u32(0, count), sizeTable),
    ...fullBox('stco', u32(1, at)),
  ];
}

export function handler(kind: string, maker = '\0\0\0\0'): Uint8Array[] {
  return fullBox('hdlr', u32(0), fourCc(kind), fourCc(maker), u32(0, 0), u8(0));
}
