const BLOCK = 32;

/** A frame's height in the waveform, 0 to 255. The root lets quiet speech show. */
export function peakOf(frame: Float32Array): number {
  let high = 0;
  let low = 0;
  // Speech peaks are broad, so every fourth sample draws the same picture.
  for (let index = 0, length = frame.length; index < length; index += 4) {
    const sample = +frame[index]!;
    if (sample > high) high = sample;
    else if (sample < low) low = sample;
  }
  return Math.round(255 * Math.sqrt(Math.min(1, Math.max(high, -low))));
}

/** One peak a frame, with the maxima of whole blocks remembered so that an hour draws as fast as a minute. */
export class Peaks {
  private readonly blocks: Int16Array;

  /** `values` may still be filling up from the front, as long as `max` is asked only for what is there. */
  constructor(readonly values: Uint8Array) {
    this.blocks = new Int16Array(Math.floor(values.length / BLOCK)).fill(-1);
  }

  max(from: number, to: number): number {
    const start = Math.max(0, Math.floor(from));
    const end = Math.min(this.values.length, Math.ceil(to));
    const firstBlock = Math.ceil(start / BLOCK);
    const endBlock = Math.floor(end / BLOCK);
    if (firstBlock >= endBlock) return this.scan(start, end);
    let max = Math.max(this.scan(start, firstBlock * BLOCK), this.scan(endBlock * BLOCK, end));
    for (let block = firstBlock; block < endBlock; block++) {
      let value = this.blocks[block]!;
      if (value < 0) value = this.blocks[block] = this.scan(block * BLOCK, (block + 1) * BLOCK);
      if (value > max) max = value;
    }
    return max;
  }

  private scan(from: number, to: number): number {
    const { values } = this;
    let max = 0;
    for (let index = from; index < to; index++) if (values[index]! > max) max = values[index]!;
    return max;
  }
}
