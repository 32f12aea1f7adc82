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

/** A capture chain that keeps what it hands on. */
export class Take {
  readonly frames: Float32Array[] = [];
  readonly chain: CaptureChain;
  autoPauses = 0;

  constructor(options: Partial<CaptureOptions> = {}) {
    this.chain = new CaptureChain(
      { ...ALL_OFF, ...options },
      { onFrame: (frame) => this.frames.push(frame.slice()), onAutoPause: () => this.autoPauses++ },
    );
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
