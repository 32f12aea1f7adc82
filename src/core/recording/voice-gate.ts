import { msToFrames } from '../audio/grid';
import { SOFT_FRAMES, VoiceDetector } from './voice-detector';

const PRE_ROLL_FRAMES = msToFrames(500);
/** The pre-roll reaches back this far for soft words that lead up to the first loud one. */
const LONGEST_PRE_ROLL_FRAMES = msToFrames(2000);
/** What stays on either side of a word when the silence around it is cut. */
const MARGIN_FRAMES = msToFrames(400);

/**
 * Takes frames before their fate is known, so that they are encoded as they come. Keeping a long pause then costs one
 * write, and the words behind it do not wait for the encoder.
 */
export interface FrameQueue {
  /** 1,024 samples at 44.1 kHz, valid during the call only. */
  hold(frame: Float32Array): void;
  /** The oldest `count` held frames join the take. */
  keep(count: number): void;
  /** The oldest `count` held frames are left out. */
  drop(count: number): void;
}

/**
 * Voice activation: keeps speech and the pauses within it, and cuts a silence that reaches the delay. It holds only
 * what Stop would drop, so a kill loses no more than Stop does.
 */
export class VoiceGate {
  private readonly detector: VoiceDetector;
  /** For each held frame, whether it lies within the margin of a word. */
  private readonly nearWord: boolean[] = [];
  private marginLeft = 0;

  constructor(
    thresholdDb: number,
    delayFrames: number,
    private readonly queue: FrameQueue,
  ) {
    this.detector = new VoiceDetector(thresholdDb, delayFrames, false);
  }

  get waiting(): boolean {
    return !this.detector.speaking;
  }

  /** The length of a pause that may yet stay. */
  get heldFrames(): number {
    return this.waiting ? 0 : this.nearWord.length;
  }

  /** Takes the level of the frame that was just held. */
  hear(levelDb: number): void {
    const { detector, nearWord } = this;
    const wasSpeaking = detector.speaking;
    detector.hear(levelDb);
    this.marginLeft = detector.heard ? MARGIN_FRAMES : this.marginLeft - 1;
    nearWord.push(this.marginLeft > 0);
    if (detector.heard) nearWord.fill(true, -(MARGIN_FRAMES + SOFT_FRAMES));

    if (!detector.speaking) return this.drop(nearWord.length - LONGEST_PRE_ROLL_FRAMES);
    if (!wasSpeaking) this.drop(this.preRollStart());
    if (this.marginLeft > 0) this.queue.keep(nearWord.splice(0).length);
  }

  /** Ends the sound: an unfinished silence is cut like a whole one. */
  flush(): void {
    this.drop(this.nearWord.length);
    this.detector.restart(false);
  }

  private preRollStart(): number {
    let start = Math.max(0, this.nearWord.length - 1 - PRE_ROLL_FRAMES);
    while (this.nearWord[start - 1]) start--;
    return start;
  }

  private drop(count: number): void {
    if (count > 0) this.queue.drop(this.nearWord.splice(0, count).length);
  }
}
