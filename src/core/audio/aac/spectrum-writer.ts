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
  const escape = +ESCAPE;
  // Codewords are gathered, because a call costs more than coding a line.
  let gathered = 0;
  let gatheredBits = 0;
  for (let line = +start; line < end;) {
    const groupEnd = line + +lines;
    let symbol = 0;
    let signs = 0;
    let signCount = 0;
    let escapes = false;
    for (; line < groupEnd; line++) {
      let digit = +magnitudes[line]!;
      if (signed) digit = digit > 0 && spectrum[line]! < 0 ? largest - digit : +largest + digit;
      else if (digit > 0) {
        signs += spectrum[line]! < 0 ? signs + 1 : signs;
        signCount++;
        if (digit >= escape) {
          digit = escape;
          escapes = true;
        }
      }
      symbol = symbol * base + digit;
    }
    const bits = +lengths[symbol]! + signCount;
    if (gatheredBits + bits > LONGEST_WRITE) {
      writer.write(gathered, gatheredBits);
      gathered = gatheredBits = 0;
    }
    gathered = (gathered << bits) + (codes[symbol]! << signCount) + signs;
    gatheredBits += bits;
    if (escapes) {
      writer.write(gathered, gatheredBits);
      gathered = gatheredBits = 0;
      writeEscape(writer, magnitudes[line - 2]!);
      writeEscape(writer, magnitudes[line - 1]!);
    }
  }
  writer.write(gathered, gatheredBits);
}

/** A one for each doubling past 16, a zero, and the magnitude without its top bit. */
function writeEscape(writer: BitWriter, magnitude: number): void {
  if (magnitude < ESCAPE) return;
  const bits = 31 - Math.clz32(magnitude);
  const prefix = (1 << (bits - 3)) - 2;
  writer.write((prefix << bits) + magnitude - (1 << bits), 2 * bits - 3);
}
