import { FRAME_SAMPLES } from '../grid';
import { limit } from './levels';
import { crossfade, SEAM_CURVE } from './splice';
import type { SampleSink, Stage } from './stage';

const SEAM = SEAM_CURVE.length;

/**
 * Cuts a stream into whole frames and hides its seams. Sound before a seam has been handed on and cannot be faded,
 * so its reflection rings out under the fade-in of whatever follows.
 */
export class Framer implements Stage {
  /** The end of the previous frame, then the frame being filled. */
  private readonly buffer = new Float32Array(SEAM + FRAME_SAMPLES);
  private readonly frame = this.buffer.subarray(SEAM);
  private readonly reflection = new Float32Array(SEAM);
  private filled = 0;
  private sinceSeam = SEAM;
  private started = false;

  constructor(private readonly sink: SampleSink) {}

  push(samples: Float32Array): void {
    const { buffer, frame } = this;
    for (let at = 0, { length } = samples; at < length;) {
      const count = Math.min(length - at, FRAME_SAMPLES - this.filled);
      frame.set(samples.subarray(at, (at += count)), this.filled);
      if (this.sinceSeam < SEAM) this.blend(frame.subarray(this.filled, this.filled + count));
      this.started = true;
      this.filled += count;
      if (this.filled < FRAME_SAMPLES) return;
      this.filled = 0;
      buffer.set(buffer.subarray(FRAME_SAMPLES));
      this.sink(frame);
    }
  }

  /** What comes next does not continue what came before. */
  seam(): void {
    if (!this.started) return;
    const { buffer, reflection } = this;
    const last = SEAM + this.filled - 1;
    for (let i = 0; i < SEAM; i++) reflection[i] = 2 * buffer[last]! - buffer[Math.max(0, last - 1 - i)]!;
    limit(reflection);
    this.sinceSeam = 0;
  }

  /** Pads the open frame with silence. */
  flush(): void {
    this.seam();
    if (this.filled === 0) return;
    this.push(new Float32Array(FRAME_SAMPLES - this.filled));
    this.seam();
  }

  private blend(samples: Float32Array): void {
    crossfade(samples, this.reflection.subarray(this.sinceSeam), SEAM_CURVE.subarray(this.sinceSeam));
    this.sinceSeam += samples.length;
  }
}
