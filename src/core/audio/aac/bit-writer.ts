export const LONGEST_WRITE = 24;

/** Packs bits, the highest first. */
export class BitWriter {
  readonly bytes: Uint8Array;
  private length = 0;
  private pending = 0;
  private pendingBits = 0;

  constructor(capacity: number) {
    this.bytes = new Uint8Array(capacity);
  }

  restartAt(byte: number): void {
    this.length = byte;
    this.pendingBits = 0;
  }

  /** `value` must fit in `bits`, which is at most LONGEST_WRITE. */
  write(value: number, bits: number): void {
    const pending = (this.pending << bits) | value;
    let left = this.pendingBits + bits;
    while (left >= 8) this.bytes[this.length++] = pending >> (left -= 8);
    this.pending = pending;
    this.pendingBits = left;
  }

  /** Pads to a whole byte, and returns the length. */
  finish(): number {
    if (this.pendingBits > 0) this.write(0, 8 - this.pendingBits);
    return this.length;
  }
}
