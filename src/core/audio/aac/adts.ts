export const ADTS_HEADER_BYTES = 7;

/** The standard's limit for one channel. */
export const MAX_PACKET_BYTES = ADTS_HEADER_BYTES + 768;

/** The size of the packet that starts at `at`, or 0 if none of ours (AAC-LC, mono, 44.1 kHz, no CRC) does. */
export function packetSizeAt(bytes: Uint8Array, at: number): number {
  if (at + ADTS_HEADER_BYTES > bytes.length) return 0;
  if (bytes[at] !== 0xff || (bytes[at + 1]! & 0xf7) !== 0xf1 || bytes[at + 2] !== 0x50) return 0;
  const size = ((bytes[at + 3]! & 3) << 11) | (bytes[at + 4]! << 3) | (bytes[at + 5]! >> 5);
  return size > ADTS_HEADER_BYTES && size <= MAX_PACKET_BYTES ? size : 0;
}

/** A packet ends with the three set bits of its end marker and at most seven of padding, so never with zero. */
export function isWholePacket(bytes: Uint8Array, at: number, size: number): boolean {
  return size > 0 && at + size <= bytes.length && packetSizeAt(bytes, at) === size && bytes[at + size - 1] !== 0;
}
