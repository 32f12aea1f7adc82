import { strToU8 } from 'fflate';
import { concatBytes } from '../bytes';

function bigEndian(width: number, values: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(values.length * width);
  for (let at = 0; at < bytes.length; at++)
    bytes[at] = values[Math.floor(at / width)]! >>> (8 * (width - 1 - (at % width)));
  return bytes;
}

export const u8 = (...values: number[]): Uint8Array => bigEndian(1, values);
export const u16 = (...values: number[]): Uint8Array => bigEndian(2, values);
export const u32 = (...values: number[]): Uint8Array => bigEndian(4, values);

/** Box names are Latin-1, as in `©nam`. */
export const fourCc = (name: string): Uint8Array => strToU8(name, true);

/** A box as its parts, so that a large table is copied once and not at every level. */
export function box(name: string, ...content: (Uint8Array | Uint8Array[])[]): Uint8Array[] {
  const parts = content.flat();
  return [u32(parts.reduce((size, part) => size + part.length, 8)), fourCc(name), ...parts];
}

/** A box of version 0 without flags. */
export const fullBox: typeof box = (name, ...content) => box(name, u32(0), ...content);

/** An MPEG-4 systems descriptor of under 128 bytes. */
export function descriptor(tag: number, ...content: Uint8Array[]): Uint8Array {
  const body = concatBytes(content);
  return concatBytes([u8(tag, body.length), body]);
}
