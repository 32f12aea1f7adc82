import { SAMPLE_RATE } from '../grid';

/** Below the deepest voice, above DC, wind and handling rumble. */
const CUTOFF_HZ = 60;

const K = Math.tan((Math.PI * CUTOFF_HZ) / SAMPLE_RATE);
const GAIN = 1 / (1 + Math.SQRT2 * K + K * K);
const A1 = 2 * (K * K - 1) * GAIN;
const A2 = (1 - Math.SQRT2 * K + K * K) * GAIN;

/** A second-order Butterworth high-pass. */
export class HighPass {
  private first = 0;
  private second = 0;

  /** Filters in place. */
  apply(samples: Float32Array): void {
    const gain = +GAIN, a1 = +A1, a2 = +A2; // prettier-ignore
    let first = +this.first, second = +this.second; // prettier-ignore
    for (let i = 0, { length } = samples; i < length; i++) {
      const input = samples[i]! * gain;
      const output = input + first;
      first = second - input - input - a1 * output;
      second = input - a2 * output;
      samples[i] = output;
    }
    // In digital silence the state would decay into denormal numbers, which are very slow.
    const settled = Math.abs(first) + Math.abs(second) < 1e-12;
    this.first = settled ? 0 : first;
    this.second = settled ? 0 : second;
  }
}
