import { AppError } from '../../errors';
import { SAMPLE_RATE } from '../grid';
import { designKernel, TAP_GROUP, type Kernel } from './resampler-kernel';
import { applyTaps } from './resampler-taps';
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
    // The taps read up to a group of samples past those that they use.
    this.input = new Float32Array(BLOCK + (this.kernel?.taps ?? 0) + TAP_GROUP);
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
