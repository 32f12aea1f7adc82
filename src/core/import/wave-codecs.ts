import { imaAdpcm, microsoftAdpcm } from './adpcm';
import type { WaveFormat } from './wave-header';

/** Decodes a WAVE file's blocks, each of which stands alone. */
export interface BlockCodec {
  blockBytes: number;
  blockSamples: number;
  /** To mono. Only the file's last block may be short. */
  decode(blocks: Uint8Array): Float32Array;
}

/** A view of one value for each sample of each channel. */
type Values = (bytes: Uint8Array) => ArrayLike<number>;

interface Encoding {
  values: Values;
  fullScale: number;
}

const int16: Values = ({ buffer }) => new Int16Array(buffer);
const byTable = (valueOf: (byte: number) => number): Encoding => {
  const table = Int16Array.from({ length: 256 }, (_, byte) => valueOf(byte));
  return { values: (bytes) => lookUp(bytes, table), fullScale: 2 ** 15 };
};

/** By format tag, then by a sample's width in bytes. */
const ENCODINGS: Record<number, Record<number, Encoding>> = {
  1: {
    1: byTable((byte) => (byte - 128) << 8),
    2: { values: int16, fullScale: 2 ** 15 },
    3: { values: int24, fullScale: 2 ** 31 },
    4: { values: ({ buffer }) => new Int32Array(buffer), fullScale: 2 ** 31 },
  },
  3: {
    4: { values: ({ buffer }) => new Float32Array(buffer), fullScale: 1 },
    8: { values: ({ buffer }) => new Float64Array(buffer), fullScale: 1 },
  },
  6: { 1: byTable(aLaw) },
  7: { 1: byTable(muLaw) },
};

/** Null for the codecs that are left to the platform. Chromium has no ADPCM, and phones resample coarsely. */
export function blockCodecOf(format: WaveFormat): BlockCodec | null {
  const { tag, channels, bits, littleEndian } = format;
  if (tag === 0x11 && bits === 4) return imaAdpcm(format);
  if (tag === 2 && bits === 4) return microsoftAdpcm(format);
  // 24 bits may sit in 32, and some writers leave the block size at 0.
  const width = format.blockBytes === 4 * channels && bits > 16 ? 4 : Math.ceil(bits / 8);
  const encoding = ENCODINGS[tag]?.[width];
  if (!encoding) return null;
  const blockBytes = width * channels;
  return {
    blockBytes,
    blockSamples: 1,
    decode(blocks) {
      const aligned = new Uint8Array(blocks.subarray(0, blocks.length - (blocks.length % blockBytes)));
      if (littleEndian) return mixed(encoding.values(aligned), channels, encoding.fullScale);
      // Reversing all the bytes swaps each sample's, and the order of the samples too.
      return mixed(encoding.values(aligned.reverse()), channels, encoding.fullScale).reverse();
    },
  };
}

function mixed(values: ArrayLike<number>, channels: number, fullScale: number): Float32Array {
  const mono = new Float32Array(values.length / channels);
  const gain = 1 / (fullScale * channels);
  for (let to = 0, from = 0, { length } = mono; to < length; to++) {
    let sum = values[from++]!;
    for (let channel = 1; channel < channels; channel++) sum += values[from++]!;
    mono[to] = sum * gain;
  }
  return mono;
}

function lookUp(bytes: Uint8Array, table: Int16Array): Int16Array {
  const values = new Int16Array(bytes.length);
  for (let index = 0, { length } = bytes; index < length; index++) values[index] = table[bytes[index]!]!;
  return values;
}

function int24(bytes: Uint8Array): Int32Array {
  const values = new Int32Array(bytes.length / 3);
  for (let to = 0, from = 0, { length } = values; to < length; to++, from += 3) {
    values[to] = (bytes[from]! << 8) | (bytes[from + 1]! << 16) | (bytes[from + 2]! << 24);
  }
  return values;
}

/** The two laws of G.711: a sign, three bits of exponent and four of mantissa. */
function aLaw(byte: number): number {
  const code = byte ^ 0x55;
  const exponent = (code >> 4) & 7;
  const step = ((code & 15) << 4) + 8;
  return (code & 0x80 ? 1 : -1) * (exponent ? (step + 256) << (exponent - 1) : step);
}

function muLaw(byte: number): number {
  const code = ~byte;
  return (code & 0x80 ? -1 : 1) * (((((code & 15) << 3) + 132) << ((code >> 4) & 7)) - 132);
}
