import { SAMPLE_RATE } from '@/core/audio/grid';
import { CaptureChain, type CaptureOptions } from '@/core/recording/capture-chain';
import { concat } from './material';

const ALL_OFF: CaptureOptions = {
  noiseReduction: false,
  voiceActivation: false,
  thresholdDb: -30,
  autoPause: false,
  autoPauseDelaySec: 3,
};

/** A capture chain that keeps what it hands on, as it is. */
export class Take {
  readonly frames: Float32Array[] = [];
  readonly chain: CaptureChain;
  private readonly held: Float32Array[] = [];
  autoPauses = 0;

  constructor(options: Partial<CaptureOptions> = {}) {
    const queue = {
      hold: (frame: Float32Array) => this.held.push(frame.slice()),
      keep: (count: number) => this.frames.push(...this.held.splice(0, count)),
      drop: (count: number) => this.held.splice(0, count),
    };
    this.chain = new CaptureChain({ ...ALL_OFF, ...options }, queue, () => this.autoPauses++);
  }

  /** Cuts the sound into buffers of the given sizes, in turn. */
  hear(sound: Float32Array, rate = SAMPLE_RATE, sizes = [2048]): this {
    for (let at = 0, turn = 0; at < sound.length;) {
      this.chain.push(sound.subarray(at, (at += sizes[turn++ % sizes.length]!)), rate);
    }
    return this;
  }

  stop(): Float32Array {
    this.chain.flush();
    return concat(...this.frames);
  }
}
