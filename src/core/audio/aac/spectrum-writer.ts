import { LONGEST_WRITE, type BitWriter } from './bit-writer';
import { ESCAPE, type Codebook } from './codebooks';

/** Huffman-codes the lines from `start` to `end`. Their signs are those of `spectrum`. */
export function writeLines(
  writer: BitWriter,
  { lines, signed, largest, base, codes, lengths }: Codebook,
  magnitudes: Int32Array,
  spectrum: Float32Array,
  start: number,
  end: number,
): void {
  const escape = +ESCAPE, longest = +LONGEST_WRITE, quads = lines === 4; // prettier-ignore
  // Codewords are gathered, because a call costs more than coding a pair.
  let gathered = 0, gatheredBits = 0; // prettier-ignore
  let symbol = 0, signs = 0, signCount = 0; // prettier-ignore
  for (let line = +start; line < end; line += 2) {
    const first = +magnitudes[line]!, second = +magnitudes[line + 1]!; // prettier-ignore
    if (signed) {
      const high = first > 0 && spectrum[line]! < 0 ? largest - first : largest + first;
      const low = second > 0 && spectrum[line + 1]! < 0 ? largest - second : largest + second;
      symbol = (symbol * base + high) * base + low;
    } else {
      symbol = (symbol * base + (first < escape ? first : escape)) * base + (second < escape ? second : escape);
      if (first > 0) {
        signs += spectrum[line]! < 0 ? signs + 1 : signs;
        signCount += 1;
      }
      if (second > 0) {
        signs += spectrum[line + 1]! < 0 ? signs + 1 : signs;
        signCount += 1;
      }
    }
    // Bands start at multiples of four, so this is the first half of a codeword.
    if (quads && (line & 2) === 0) continue;

    const bits = +lengths[symbol]! + signCount;
    if (gatheredBits + bits > longest) {
      writer.write(gathered, gatheredBits);
      gathered = gatheredBits = 0;
    }
    gathered = (((gathered << (bits - signCount)) + codes[symbol]!) << signCount) + signs;
    gatheredBits += bits;
    symbol = signs = signCount = 0;
    if (first < escape && second < escape) continue;
    writer.write(gathered, gatheredBits);
    gathered = gatheredBits = 0;
    if (first >= escape) writeEscape(writer, first);
    if (second >= escape) writeEscape(writer, second);
  }
  writer.write(gathered, gatheredBits);
}

/** A one for each doubling past 16, a zero, and the magnitude without its top bit. */
function writeEscape(writer: BitWriter, magnitude: number): void {
  const bits = 31 - Math.clz32(magnitude);
  const prefix = (1 << (bits - 3)) - 2;
  writer.write((prefix << bits) + magnitude - (1 << bits), 2 * bits - 3);
}
