import { FRAMES_PER_SECOND } from '../grid';
import { BAND_START, dbToPower } from './bands';
import { FULL_SCALE_ENERGY } from './mdct';

/** Bands are judged in zones of at least this many lines, over which the power of noise is steady. */
const ZONE_LINES = 32;
/** A zone stands out when it is this much above its recent minimum. */
const STANDS_OUT = dbToPower(7);
/** Rumble and a fan's whine waver by more than that, so it takes more to end a pause. */
const ENDS_PAUSE = dbToPower(11);
const SPEECH_OVER_BACKGROUND = dbToPower(15);
const SMOOTHING = 0.3;
const BACKGROUND_FRAMES = Math.round(FRAMES_PER_SECOND);
const LEVEL_FRAMES = Math.round(3 * FRAMES_PER_SECOND);
const FRAMES_TO_LEARN = 10;
/** Assumed until someone speaks: the loud syllables of an ordinary voice. */
const USUAL_LEVEL = FULL_SCALE_ENERGY * dbToPower(-20);
/** Speech further than this below the level sets its own, so that a soft voice is clear at once after a loud one. */
const SOFTEST_SPEECH = dbToPower(25);
/** A steady sound this near to the speech is no pause. */
const PAUSE_DEPTH = dbToPower(-15);
const FAINT_BEFORE_SPEECH = FULL_SCALE_ENERGY * dbToPower(-52);
/** How far below the speaker a room starts to count as loud, and where it does so fully. */
const QUIET_ROOM_DB = 50;
const LOUD_ROOM_DB = 43;

/** Follows the steady background and the speaker's level, so that nothing in the encoder depends on absolute levels. */
export class SpeechTracker {
  /** By band, 1 where the frame rises above the background. */
  readonly standsOut: Uint8Array;
  /** The energy of the current frame. */
  energy = 0;
  /** For how many frames there has been only faint background. A take starts in a pause. */
  pauseFrames = Infinity;

  private readonly zoneEnds: number[] = [];
  private readonly smoothed: Float64Array;
  private readonly minimum: Float64Array;
  private readonly olderMinimum: Float64Array;
  private background = Infinity;
  private frames = 0;
  private speechFrames = 0;
  /** The energy of the loudest frame in the last seconds of speech. It holds through pauses. */
  private loudest = USUAL_LEVEL;
  private peak = 0;
  private olderPeak = 0;

  constructor(bands: number) {
    for (let first = 0, end = 1; end <= bands; end++) {
      if (BAND_START[end]! - BAND_START[first]! >= ZONE_LINES) this.zoneEnds.push((first = end));
    }
    this.standsOut = new Uint8Array(bands);
    this.smoothed = new Float64Array(this.zoneEnds.length);
    this.minimum = this.smoothed.slice().fill(Infinity);
    this.olderMinimum = this.minimum.slice();
  }

  /** The speaker's level, as the energy of a loud frame. */
  get level(): number {
    return this.pauseFrames > 0 ? this.loudest : Math.min(this.loudest, this.energy * SOFTEST_SPEECH);
  }

  /** From 0 for a room that is hardly heard beside the speaker to 1 for one that is plainly there. */
  get roomLoudness(): number {
    const depthDb = 10 * Math.log10(this.loudest / Math.min(this.background, this.energy));
    return depthDb < QUIET_ROOM_DB ? Math.min(1, (QUIET_ROOM_DB - depthDb) / (QUIET_ROOM_DB - LOUD_ROOM_DB)) : 0;
  }

  update(power: Float64Array): void {
    const changing = this.compareWithBackground(power);
    const faint =
      this.energy < (this.speechFrames < FRAMES_TO_LEARN ? FAINT_BEFORE_SPEECH : this.loudest * PAUSE_DEPTH);
    this.pauseFrames = faint && !changing ? this.pauseFrames + 1 : 0;
    this.followLevel();
    if (++this.frames % BACKGROUND_FRAMES === 0) {
      this.olderMinimum.set(this.minimum);
      this.minimum.fill(Infinity);
    }
  }

  /** Any sound can raise the level, but only speech can lower it. */
  private followLevel(): void {
    if (this.energy > this.background * SPEECH_OVER_BACKGROUND && ++this.speechFrames % LEVEL_FRAMES === 0) {
      this.olderPeak = this.peak;
      this.peak = 0;
    }
    this.peak = Math.max(this.peak, this.energy);
    this.loudest = Math.max(this.peak, this.speechFrames < FRAMES_TO_LEARN ? USUAL_LEVEL : this.olderPeak);
  }

  /** Whether any zone stands out. */
  private compareWithBackground(power: Float64Array): boolean {
    const { zoneEnds, smoothed, minimum, olderMinimum, standsOut } = this;
    // The first window is half empty, so the average starts afresh with the second.
    const smoothing = this.frames < 2 ? 1 : SMOOTHING;
    let any = false;
    let total = 0;
    let background = 0;
    for (let zone = 0, band = 0; zone < zoneEnds.length; zone++) {
      const first = band;
      let energy = 0;
      for (const end = zoneEnds[zone]!; band < end; band++) {
        // The lowest band holds hum and DC, but no voice.
        if (band > 0) energy += power[band]! * (BAND_START[band + 1]! - BAND_START[band]!);
      }
      const average = (smoothed[zone]! += smoothing * (energy - smoothed[zone]!));
      if (average < minimum[zone]! && this.frames > 0) minimum[zone] = average;
      const floor = Math.min(minimum[zone]!, olderMinimum[zone]!);
      const above = energy > STANDS_OUT * floor;
      standsOut.fill(above ? 1 : 0, first, band);
      any ||= energy > ENDS_PAUSE * floor;
      total += energy;
      background += floor;
    }
    this.energy = total;
    this.background = background;
    return any;
  }
}
