import { AppError } from '../../errors';
import { SAMPLE_RATE } from '../grid';
import { designKernel, TAP_GROUP, type Kernel, type Taps } from './resampler-kernel';
import type { SampleSink, Stage } from './stage';

export const MIN_RATE = 1000;
export const MAX_RATE = 384_000;
const BLOCK = 2048;

/** Converts any rate to 44.1 kHz with no delay: n samples in give n × 44,100 / rate out, rounded up. */
export class Resampler implements Stage {
  private readonly kernel: Kernel | null;
  private readonly input: Float32Array;
  private readonly output: Float32Array;
  private filled = 0;
  /** Where the next output sample lies between two input samples, in steps of 1 / kernel.up. */
  private phase = 0;

  constructor(
    readonly inputRate: number,
    private readonly sink: SampleSink,
  ) {
    if (!(inputRate >= MIN_RATE && inputRate <= MAX_RATE)) {
      throw new AppError('invalid-input', `Sample rate ${inputRate} is outside ${MIN_RATE} to ${MAX_RATE} Hz`);
    }
    const rate = Math.round(inputRate);
    this.kernel = rate === SAMPLE_RATE ? null : designKernel(rate);
    this.input = new Float32Array(BLOCK + (this.kernel?.taps ?? 0));
    this.output = new Float32Array(Math.ceil((this.input.length * SAMPLE_RATE) / rate) + 1);
  }

  push(samples: Float32Array): void {
    const { kernel, input } = this;
    if (samples.length === 0) return;
    if (!kernel) return this.sink(samples);
    // Holding the first and last sample beyond the ends keeps a change of rate from leaving a dip.
    if (this.filled === 0) {
      this.filled = kernel.taps / 2 - 1;
      input.fill(samples[0]!, 0, this.filled);
    }
    for (let at = 0; at < samples.length; at += BLOCK) {
      const block = samples.subarray(at, at + BLOCK);
      input.set(block, this.filled);
      this.filled += block.length;
      this.convert(kernel);
    }
  }

  flush(): void {
    if (!this.kernel || this.filled === 0) return;
    this.push(new Float32Array(this.kernel.taps / 2).fill(this.input[this.filled - 1]!));
    this.filled = 0;
    this.phase = 0;
  }

  private convert(kernel: Kernel): void {
    const { input, filled, phase } = this;
    const { up, down, taps } = kernel;
    const count = Math.ceil(((filled - taps + 1) * up - phase) / down);
    if (count <= 0) return;
    const output = this.output.subarray(0, count);
    kernel.groups.forEach((rows, group) => {
      applyTaps(kernel, rows, phase, input.subarray(group * TAP_GROUP), output, group > 0);
    });
    const used = Math.floor((phase + count * down) / up);
    input.set(input.subarray(used, filled));
    this.filled -= used;
    this.phase = phase + count * down - used * up;
    this.sink(output);
  }
}

/**
 * Twelve taps with their samples in variables: on an interpreter, moving one costs far less than reading it again.
 * The phases repeat, so an early and a late part of the block are filtered side by side and share each row.
 */
// prettier-ignore
function applyTaps(
  kernel: Kernel, rows: Taps[], firstPhase: number, input: Float32Array, output: Float32Array, add: boolean,
): void {
  const up = +kernel.up, down = +kernel.down, count = +output.length;
  const rowsPerPhase = (rows.length - 1) / up;
  const periods = +Math.floor(count / up / 2), earlyCount = periods * up, lead = periods * down;
  let a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0, i = 0, j = 0, k = 0, l = 0;
  let m = 0, n = 0, o = 0, p = 0, q = 0, r = 0, s = 0, t = 0, u = 0, v = 0, w = 0, x = 0;
  let phase = +firstPhase + (+TAP_GROUP - 1) * up;
  for (let from = 0, early = 0, late = earlyCount; late < count; from++, phase -= up) {
    a = b; b = c; c = d; d = e; e = f; f = g; g = h; h = i; i = j; j = k; k = l; l = +input[from + lead]!;
    m = n; n = o; o = p; p = q; q = r; r = s; s = t; t = u; u = v; v = w; w = x; x = +input[from]!;
    for (; phase < up && late < count; early++, late++, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } =
        rows[rowsPerPhase === 1 ? phase : Math.round(phase * rowsPerPhase)]!;
      let sum = a * t0 + b * t1 + c * t2 + d * t3 + e * t4 + f * t5 + g * t6 + h * t7 + i * t8 + j * t9 + k * t10 + l * t11;
      output[late] = add ? output[late]! + sum : sum;
      if (early >= earlyCount) continue;
      sum = m * t0 + n * t1 + o * t2 + p * t3 + q * t4 + r * t5 + s * t6 + t * t7 + u * t8 + v * t9 + w * t10 + x * t11;
      output[early] = add ? output[early]! + sum : sum;
    }
  }
}
