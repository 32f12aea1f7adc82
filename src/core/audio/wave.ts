import { strToU8 } from 'fflate';
import { concatBytes } from './bytes';
import type { FileInfo } from './file-info';
import { FRAME_SAMPLES, SAMPLE_RATE } from './grid';

const u16 = (...values: number[]): Uint8Array => new Uint8Array(new Uint16Array(values).buffer);
const u32 = (...values: number[]): Uint8Array => new Uint8Array(new Uint32Array(values).buffer);

export function riffChunk(name: string, ...content: Uint8Array[]): Uint8Array {
  const body = concatBytes(content);
  return concatBytes([strToU8(name), u32(body.length), body, new Uint8Array(body.length % 2)]);
}

/**
 * What stands around the samples of a mono 16-bit WAVE file. Tags and cue points go behind them, because some
 * transcription players expect the samples at byte 44.
 */
export function waveEnvelope(frames: number, info: FileInfo): { header: Uint8Array; trailer: Uint8Array } {
  const dataBytes = frames * FRAME_SAMPLES * 2;
  const trailer = concatBytes([tags(info), ...cuePoints(info)]);
  const header = concatBytes([
    strToU8('RIFF'),
    u32(36 + dataBytes + trailer.length),
    strToU8('WAVE'),
    riffChunk('fmt ', u16(1, 1), u32(SAMPLE_RATE, SAMPLE_RATE * 2), u16(2, 16)),
    strToU8('data'),
    u32(dataBytes),
  ]);
  return { header, trailer };
}

function tags({ title, author, genre, collection, comment, keywords }: FileInfo): Uint8Array {
  const values = { INAM: title, IART: author, IGNR: genre, IPRD: collection, ICMT: comment, IKEY: keywords };
  const items = Object.entries(values).flatMap(([name, text]) => (text ? riffChunk(name, strToU8(`${text}\0`)) : []));
  return riffChunk('LIST', strToU8('INFO'), ...items);
}

function cuePoints({ chapters }: FileInfo): Uint8Array[] {
  if (chapters.length === 0) return [];
  const points = chapters.map(({ frame }, index) => {
    const sample = frame * FRAME_SAMPLES;
    return concatBytes([u32(index + 1, sample), strToU8('data'), u32(0, 0, sample)]);
  });
  const labels = chapters.map(({ title }, index) => riffChunk('labl', u32(index + 1), strToU8(`${title}\0`)));
  return [
    riffChunk('cue ', u32(chapters.length), concatBytes(points)),
    riffChunk('LIST', strToU8('adtl'), concatBytes(labels)),
  ];
}
