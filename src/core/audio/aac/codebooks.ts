import { SCALE_STEP_CODE, SPECTRUM_CODES, type CanonicalCode } from './huffman-codes';

export interface HuffmanTable {
  codes: Int32Array;
  lengths: Uint8Array;
}

export interface Codebook extends HuffmanTable {
  /** Spectral lines per codeword. */
  lines: 2 | 4;
  /** An unsigned book codes magnitudes, and a sign bit follows for each that is not zero. */
  signed: boolean;
  largest: number;
  /** A symbol is its lines read as the digits of a number in this base. */
  base: number;
}

export const ZERO_BOOK = 0;
export const ESCAPE_BOOK = 11;
/** In the escape book this magnitude says that the true one follows. */
export const ESCAPE = 16;
export const LARGEST_LINE = 8191;
export const LARGEST_SCALE_STEP = 60;

function expand({ codesOfLength, symbols }: CanonicalCode): HuffmanTable {
  const codes = new Int32Array(symbols.length);
  const lengths = new Uint8Array(symbols.length);
  let code = 0;
  let done = 0;
  codesOfLength.forEach((count, index) => {
    for (const symbol of symbols.slice(done, done + count)) {
      codes[symbol] = code++;
      lengths[symbol] = index + 1;
    }
    done += count;
    code *= 2;
  });
  return { codes, lengths };
}

/** By the difference of two scale factors, plus `LARGEST_SCALE_STEP`. */
export const SCALE_STEPS = expand(SCALE_STEP_CODE);

const LARGEST = [1, 1, 2, 2, 4, 4, 7, 7, 12, 12, ESCAPE];
const SIGNED_BOOKS = [1, 2, 5, 6];

const CODEBOOKS = SPECTRUM_CODES.map((code, index): Codebook => {
  const largest = LARGEST[index]!;
  const signed = SIGNED_BOOKS.includes(index + 1);
  return { ...expand(code), lines: index < 4 ? 4 : 2, signed, largest, base: (signed ? 2 : 1) * largest + 1 };
});

export const codebook = (book: number): Codebook => CODEBOOKS[book - 1]!;
