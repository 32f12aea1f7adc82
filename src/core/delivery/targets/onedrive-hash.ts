import { fromUint8Array } from 'js-base64';
import type { OutgoingFile } from '../target';

const HASH_BYTES = 20;
const WIDTH_BITS = HASH_BYTES * 8;
const SHIFT_BITS = 11;
/** The rotation repeats after as many bytes as the hash has bits. */
const PERIOD_BYTES = WIDTH_BITS;
const CHUNK_BYTES = PERIOD_BYTES * 2048;

/**
 * OneDrive's QuickXorHash: each byte is rotated 11 bits further than the one before, and all are XORed.
 * No phone library has it, so the file is first folded into one period, a word at a time, which Hermes can afford.
 */
export async function quickXorHash(file: Pick<OutgoingFile, 'size' | 'read'>, onChunk: () => void): Promise<string> {
  const folded = new Int32Array(PERIOD_BYTES / 4);
  const chunk = new Uint8Array(CHUNK_BYTES);
  for (let at = 0; at < file.size; at += CHUNK_BYTES) {
    const bytes = await file.read(at, CHUNK_BYTES);
    chunk.set(bytes);
    chunk.fill(0, bytes.length);
    fold(new Int32Array(chunk.buffer, 0, Math.ceil(bytes.length / 4)), folded);
    onChunk();
  }

  const hash = new Uint8Array(HASH_BYTES);
  new Uint8Array(folded.buffer).forEach((byte, index) => {
    const bit = (index * SHIFT_BITS) % WIDTH_BITS;
    hash[bit >> 3]! ^= byte << (bit & 7);
    hash[((bit >> 3) + 1) % HASH_BYTES]! ^= byte >> (8 - (bit & 7));
  });
  for (let index = HASH_BYTES - 8, rest = file.size; rest > 0; index++, rest = Math.floor(rest / 256)) {
    hash[index]! ^= rest % 256;
  }
  return fromUint8Array(hash);
}

function fold(words: Int32Array, folded: Int32Array): void {
  const count = words.length;
  const period = folded.length;
  for (let column = 0; column < period; column++) {
    let sum = folded[column]!;
    for (let index = column; index < count; index += period) sum ^= words[index]!;
    folded[column] = sum;
  }
}
