import type { Framer } from '../audio/dsp/framer';
import { msToFrames } from '../audio/grid';
import { SOFT_FRAMES, VoiceDetector } from './voice-detector';

const PRE_ROLL_FRAMES = msToFrames(500);
/** The pre-roll reaches back this far for soft words that lead up to the first loud one. */
const LONGEST_PRE_ROLL_FRAMES = msToFrames(2000);
/** What stays on either side of a word when the silence around it is cut. */
const MARGIN_FRAMES = msToFrames(400);
/**
 * A pause that turns out to stay is handed on over this many frames: all at once would stall the encoder's thread,
 * and any slower would leave the words behind it unsaved for too long.
 */
const CATCH_UP_FRAMES = 10;

interface HeldFrame {
  samples: Float32Array;
  keep: boolean;
  /** Frames were dropped right before this one. */
  afterCut: boolean;
}

/** Voice activation: keeps speech and the pauses within it, and cuts a silence that reaches the delay. */
export class VoiceGate {
  private readonly detector: VoiceDetector;
  /** Frames that are sure to stay, in order, and behind them those whose fate is open. */
  private readonly ready: HeldFrame[] = [];
  private readonly pending: HeldFrame[] = [];
  private cutPending = false;
  private marginLeft = 0;
  private pace = 1;

  constructor(
    thresholdDb: number,
    delayFrames: number,
    private readonly output: Framer,
  ) {
    this.detector = new VoiceDetector(thresholdDb, delayFrames, false);
  }

  get waiting(): boolean {
    return !this.detector.speaking;
  }

  get heldFrames(): number {
    return this.ready.length + (this.waiting ? 0 : this.pending.length);
  }

  push(frame: Float32Array, levelDb: number): void {
    const { detector } = this;
    const wasSpeaking = detector.speaking;
    detector.hear(levelDb);
    this.marginLeft = detector.heard ? MARGIN_FRAMES : this.marginLeft - 1;
    this.pending.push({ samples: frame.slice(), keep: this.marginLeft > 0, afterCut: false });
    if (detector.heard) this.keepLast(MARGIN_FRAMES + SOFT_FRAMES);

    if (!detector.speaking) {
      if (wasSpeaking) this.close();
      if (this.pending.length > LONGEST_PRE_ROLL_FRAMES) this.drop(1);
    } else {
      if (!wasSpeaking) this.open();
      if (detector.voiced) this.keepLast(this.pending.length);
      const firstOpen = this.pending.findIndex((held) => !held.keep);
      this.accept(firstOpen < 0 ? this.pending.length : firstOpen);
    }
    this.handOn(this.pace);
  }

  /** Ends the sound: an unfinished silence is cut like a whole one. */
  flush(): void {
    if (!this.waiting) this.close();
    this.drop(this.pending.length);
    this.detector.restart(false);
    this.handOn(this.ready.length);
  }

  private open(): void {
    let start = Math.max(0, this.pending.length - 1 - PRE_ROLL_FRAMES);
    while (this.pending[start - 1]?.keep) start--;
    this.drop(start);
  }

  /** Keeps the soft words of a long silence. What follows the last of them may yet become the next pre-roll. */
  private close(): void {
    for (let next; (next = this.pending.findIndex((held) => held.keep)) >= 0; this.accept(1)) this.drop(next);
    this.drop(Math.max(0, this.pending.length - LONGEST_PRE_ROLL_FRAMES));
  }

  private keepLast(count: number): void {
    for (const held of this.pending.slice(-count)) held.keep = true;
  }

  private drop(count: number): void {
    if (this.pending.splice(0, count).length > 0) this.cutPending = true;
  }

  private accept(count: number): void {
    for (const held of this.pending.splice(0, count)) {
      held.afterCut = this.cutPending;
      this.cutPending = false;
      this.ready.push(held);
    }
    this.pace = Math.max(this.pace, 1 + Math.ceil(this.ready.length / CATCH_UP_FRAMES));
  }

  private handOn(count: number): void {
    for (let held; count-- > 0 && (held = this.ready.shift());) {
      if (held.afterCut) this.output.seam();
      this.output.push(held.samples);
    }
    if (this.ready.length === 0) this.pace = 1;
  }
}
