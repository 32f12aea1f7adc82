import { AppError } from '../../errors';
import { SAMPLE_RATE } from '../grid';
import { designKernel, TAP_GROUP, type Kernel } from './resampler-kernel';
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

/** Twelve taps with their samples in variables: on an interpreter, moving one costs far less than reading it again. */
// prettier-ignore
function applyTaps(
  { up, down }: Kernel, rows: Float32Array[], phase: number, input: Float32Array, output: Float32Array, add: boolean,
): void {
  const rowsPerPhase = (rows.length - 1) / up;
  let a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0, i = 0, j = 0, k = 0, l = 0;
  phase += TAP_GROUP * up;
  for (let from = 0, to = 0, { length } = output; to < length; to++, phase += down) {
    for (; phase >= up; phase -= up) {
      a = b; b = c; c = d; d = e; e = f; f = g; g = h; h = i; i = j; j = k; k = l; l = input[from++]!;
    }
    const row = rows[rowsPerPhase === 1 ? phase : Math.round(phase * rowsPerPhase)]!;
    const sum =
      a * row[0]! + b * row[1]! + c * row[2]! + d * row[3]! + e * row[4]! + f * row[5]! +
      g * row[6]! + h * row[7]! + i * row[8]! + j * row[9]! + k * row[10]! + l * row[11]!;
    output[to] = add ? output[to]! + sum : sum;
  }
}
