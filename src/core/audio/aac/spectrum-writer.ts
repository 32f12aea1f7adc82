import type { BitWriter } from './bit-writer';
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
  for (let line = start; line < end;) {
    const groupEnd = line + lines;
    let symbol = 0;
    if (signed) {
      for (; line < groupEnd; line++) {
        const magnitude = magnitudes[line]!;
        symbol = symbol * base + (magnitude > 0 && spectrum[line]! < 0 ? largest - magnitude : largest + magnitude);
      }
      writer.write(codes[symbol]!, lengths[symbol]!);
      continue;
    }
    let signs = 0;
    let signCount = 0;
    let escapes = false;
    for (; line < groupEnd; line++) {
      let magnitude = magnitudes[line]!;
      if (magnitude > 0) {
        signs += spectrum[line]! < 0 ? signs + 1 : signs;
        signCount++;
        if (magnitude >= ESCAPE) {
          magnitude = ESCAPE;
          escapes = true;
        }
      }
      symbol = symbol * base + magnitude;
    }
    writer.write((codes[symbol]! << signCount) + signs, lengths[symbol]! + signCount);
    if (escapes) {
      writeEscape(writer, magnitudes[line - 2]!);
      writeEscape(writer, magnitudes[line - 1]!);
    }
  }
}

/** A one for each doubling past 16, a zero, and the magnitude without its top bit. */
function writeEscape(writer: BitWriter, magnitude: number): void {
  if (magnitude < ESCAPE) return;
  const bits = 31 - Math.clz32(magnitude);
  const prefix = (1 << (bits - 3)) - 2;
  writer.write((prefix << bits) + magnitude - (1 << bits), 2 * bits - 3);
}
