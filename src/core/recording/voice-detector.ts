import { msToFrames } from '../audio/grid';

/** Once a voice is there, it may sink this far below the threshold and still count. */
const HYSTERESIS_DB = 6;
/** Sound down to this far below the threshold may be a soft word, if it stands out from the room and lasts. */
const SOFT_RANGE_DB = 22;
const ABOVE_ROOM_DB = 9;
export const SOFT_FRAMES = 3;
/** The room is the quietest frame of this span, so that a steady hum never passes for a soft voice. */
const ROOM_FRAMES = msToFrames(1000);
/** A silence does not end in the middle of soft words, unless they go on for this long past the delay. */
const GRACE_FRAMES = msToFrames(2000);
const WORD_GAP_FRAMES = msToFrames(250);

/** Tells from each frame's level whether someone speaks, and when they have been silent for the delay. */
export class VoiceDetector {
  /** The last frame is part of a voice or of a soft word. */
  heard = false;
  private readonly recentDb: number[] = [];
  private softRun = 0;
  private sinceVoice = 0;
  private sinceHeard = Infinity;

  constructor(
    private readonly thresholdDb: number,
    private readonly delayFrames: number,
    /** From a frame at the threshold until a silence reaches the delay. */
    public speaking: boolean,
  ) {}

  /** Starts the delay afresh. */
  restart(speaking: boolean): void {
    this.speaking = speaking;
    this.sinceVoice = 0;
  }

  hear(levelDb: number): void {
    const { recentDb, thresholdDb, delayFrames } = this;
    if (recentDb.push(levelDb) > ROOM_FRAMES) recentDb.shift();
    const soft = levelDb >= Math.max(thresholdDb - SOFT_RANGE_DB, Math.min(...recentDb) + ABOVE_ROOM_DB);
    const voice = levelDb >= (this.speaking && soft ? thresholdDb - HYSTERESIS_DB : thresholdDb);
    this.softRun = soft ? this.softRun + 1 : 0;
    this.heard = voice || this.softRun >= SOFT_FRAMES;
    this.sinceVoice = voice ? 0 : this.sinceVoice + 1;
    this.sinceHeard = this.heard ? 0 : this.sinceHeard + 1;
    const grace = this.sinceHeard < WORD_GAP_FRAMES ? GRACE_FRAMES : 0;
    this.speaking = voice || (this.speaking && this.sinceVoice < delayFrames + grace);
  }
}
