import { Framer } from '../audio/dsp/framer';
import { limit, limitedLevelDb, SILENCE_DB } from '../audio/dsp/levels';
import { NoiseSuppressor } from '../audio/dsp/noise/suppressor';
import { Resampler } from '../audio/dsp/resampler';
import type { Stage } from '../audio/dsp/stage';
import { msToFrames } from '../audio/grid';
import { VoiceDetector } from './voice-detector';
import { VoiceGate, type FrameQueue } from './voice-gate';

export interface CaptureOptions {
  noiseReduction: boolean;
  voiceActivation: boolean;
  thresholdDb: number;
  autoPause: boolean;
  autoPauseDelaySec: number;
}

export interface InputReading {
  /** The same measure that the threshold is compared with. */
  levelDb: number;
  /** Held for a moment. */
  clipping: boolean;
  /** Nothing but zeros for about 2 s. */
  dead: boolean;
  waitingForVoice: boolean;
  /** A pause that may yet stay, so that the clock and waveform keep moving. */
  heldFrames: number;
}

const CLIPPING_PEAK = 0.99;
const CLIPPING_HOLD_SEC = 1;
const DEAD_SEC = 2;

/** From the microphone's buffers to the frames of a take: resampler, noise suppressor, level and voice gate. */
export class CaptureChain {
  private resampler: Resampler | null = null;
  private readonly suppressor: Stage | null = null;
  private readonly framer = new Framer((frame) => this.route(frame));
  /** Sees nothing of what is heard during Pause, so it can smooth the join. */
  private readonly output = new Framer((frame) => this.queue.hold(frame));
  private readonly gate: VoiceGate | null = null;
  private readonly autoPause: VoiceDetector | null = null;
  private paused = false;
  private levelDb = SILENCE_DB;
  private secSinceClipping = Infinity;
  private secSinceSignal = 0;

  constructor(
    options: CaptureOptions,
    private readonly queue: FrameQueue,
    /** The chain has paused itself. */
    private readonly onAutoPause?: () => void,
  ) {
    if (options.noiseReduction) this.suppressor = new NoiseSuppressor((samples) => this.framer.push(samples));
    const delayFrames = msToFrames(options.autoPauseDelaySec * 1000);
    if (options.voiceActivation) {
      this.gate = new VoiceGate(options.thresholdDb, delayFrames, queue);
    } else if (options.autoPause) {
      this.autoPause = new VoiceDetector(options.thresholdDb, delayFrames, true);
    }
  }

  get reading(): InputReading {
    return {
      levelDb: this.levelDb,
      clipping: this.secSinceClipping < CLIPPING_HOLD_SEC,
      dead: this.secSinceSignal >= DEAD_SEC,
      waitingForVoice: !this.paused && (this.gate?.waiting ?? false),
      heldFrames: this.gate?.heldFrames ?? 0,
    };
  }

  push(samples: Float32Array, sampleRate: number): void {
    if (this.resampler?.inputRate !== sampleRate) {
      this.resampler?.flush();
      this.resampler = new Resampler(sampleRate, (converted) => (this.suppressor ?? this.framer).push(converted));
    }
    const safe = samples.slice();
    const peak = limit(safe);
    const seconds = samples.length / sampleRate;
    this.secSinceClipping = peak >= CLIPPING_PEAK ? 0 : this.secSinceClipping + seconds;
    this.secSinceSignal = peak > 0 ? 0 : this.secSinceSignal + seconds;
    this.resampler.push(safe);
  }

  /** While paused the chain still measures. All sound from before a pause is handed on at once. */
  setPaused(paused: boolean): void {
    if (paused === this.paused) return;
    this.flush();
    this.paused = paused;
    this.autoPause?.restart(true);
  }

  /** Hands on everything, padded to a whole frame. */
  flush(): void {
    this.resampler?.flush();
    this.suppressor?.flush();
    this.framer.flush();
    this.gate?.flush();
    this.output.seam();
  }

  private route(frame: Float32Array): void {
    // Filters overshoot on input that is clipped already.
    this.levelDb = limitedLevelDb(frame);
    if (this.paused) return;
    this.output.push(frame);
    if (this.gate) return this.gate.hear(this.levelDb);
    this.queue.keep(1);
    this.autoPause?.hear(this.levelDb);
    if (this.autoPause?.speaking === false) {
      this.paused = true;
      this.onAutoPause?.();
    }
  }
}
