import { FRAME_SAMPLES, FRAMES_PER_SECOND } from '../grid';
import { bandCentreHz, bandsUpTo, bandWidth, dbToPower, LINE_HZ } from './bands';
import { FULL_SCALE_ENERGY } from './mdct';
import { SpeechTracker } from './speech-tracker';

export interface Fidelity {
  /** The ratio of sound to noise up to 1 kHz, when bits are plentiful. */
  snrDb: number;
  /** How much of it each octave above gives up. */
  tiltDb: number;
  /** How far below the speaker's level speech is still coded. */
  rangeDb: number;
  /** At an onset the noise is held down to the sound that came before, but by no more than this. */
  onsetDb: number;
}

/** The power of a line in the rounding noise of 16-bit samples. Nothing finer is coded. */
const FINEST_NOISE = (FULL_SCALE_ENERGY * dbToPower(-101)) / FRAME_SAMPLES;
/** Even when bits are short, a band that is not masked stays. */
const LARGEST_SHARE = dbToPower(-1.5);
/** How fast masking falls, for each filter of the ear. */
const UPWARD_SLOPE_DB = 15;
const DOWNWARD_SLOPE_DB = 30;
/** A band with a tenth of the frame's energy gets the nominal ratio. Stronger bands get more, weaker ones less. */
const NOMINAL_ENERGY_SHARE = 0.1;
const STRENGTH_EXPONENT = 0.2;
/** The lowest band holds hum, but no voice. */
const HUM_PENALTY_DB = 12;

const ONSET_RISE = dbToPower(15);
const ONSET_BANDS = 6;

/** The steady background is coded over a range this much smaller than speech, and its hiss over less still. */
const BACKGROUND_PENALTY_DB = 16;
const HISS_PENALTY_DB = 20;
const HISS_FROM_HZ = 8000;
const PAUSE_RANGE_DB = 53;
/** What is left of a room's sound in a pause is coded roughly, but not cut, which would pump. */
const PAUSE_SNR_DB = 12;
/** A pause begins after this long, and takes as long again to set in. */
const PAUSE_HOLD_FRAMES = 0.4 * FRAMES_PER_SECOND;
/** Each decibel above the edge of the range earns a band this many decibels of sound to noise. */
const FADE_IN_SPEECH = 4;
const FADE_IN_PAUSE = 1.3;
const BACKGROUND_SMOOTHING = 0.15;
/**
 * A loud room can hide soft words, and is heard to pump when its bands come and go. So up to this frequency it is
 * coded over a wider range than speech, and gives up only this share of what a quiet pause does.
 */
const WORDS_UP_TO_HZ = 4400;
const LOUD_PAUSE_SHARE = 0.6;
const LOUD_ROOM_BONUS_DB = 15;

const WORD_BANDS = bandsUpTo(WORDS_UP_TO_HZ);

/** How many lines the ear hears as one around a band: a third of an octave. */
const earLines = (band: number): number => Math.max(4, (0.23 * bandCentreHz(band)) / LINE_HZ);

/** Decides how much quantising noise each band of a frame may carry. */
export class NoiseAllowance {
  /** By band, the allowed power of a line's noise. */
  readonly noise: Float64Array;
  /** Whether the frame is much louder than the sound before it, in many bands. */
  onset = false;

  private readonly tracker: SpeechTracker;
  private readonly upward: Float64Array;
  private readonly downward: Float64Array;
  private readonly share: Float64Array;
  private readonly heardLines: Float64Array;
  private readonly hiss: Float64Array;
  private readonly mask: Float64Array;
  private readonly previousMask: Float64Array;
  /** The lower of the last two masks, since an onset lies in two windows. */
  private readonly maskBefore: Float64Array;
  private readonly steadyMask: Float64Array;

  constructor(
    bands: number,
    private readonly fidelity: Fidelity,
  ) {
    const byBand = (value: (band: number) => number) => new Float64Array(bands).map((_, band) => value(band));
    const slope = (db: number) => byBand((band) => dbToPower((-db * bandWidth(band)) / earLines(band)));
    const penaltyDb = (band: number) =>
      band === 0 ? HUM_PENALTY_DB : fidelity.tiltDb * Math.max(0, Math.log2(bandCentreHz(band) / 1000));
    this.tracker = new SpeechTracker(bands);
    this.upward = slope(UPWARD_SLOPE_DB);
    this.downward = slope(DOWNWARD_SLOPE_DB);
    this.share = byBand((band) => dbToPower(penaltyDb(band) - fidelity.snrDb));
    // Above 6 kHz the ear's filters widen, but it loses as much in sensitivity.
    this.heardLines = byBand((band) => Math.min(earLines(band), 64));
    this.hiss = byBand((band) => dbToPower(bandCentreHz(band) > HISS_FROM_HZ ? HISS_PENALTY_DB : 0));
    this.noise = new Float64Array(bands);
    this.mask = new Float64Array(bands);
    // The second packet starts a take at a join, where other sound comes before it, not silence.
    this.previousMask = new Float64Array(bands).fill(Infinity);
    this.maskBefore = new Float64Array(bands);
    this.steadyMask = new Float64Array(bands);
  }

  update(power: Float64Array, coarsenessDb: number): void {
    this.tracker.update(power);
    this.spreadMask(power);
    const pause = Math.min(1, Math.max(0, this.tracker.pauseFrames / PAUSE_HOLD_FRAMES - 1));
    const { roomLoudness } = this.tracker;
    const roughnessDb = pause * (this.fidelity.snrDb - PAUSE_SNR_DB);
    const wordRoughnessDb = roughnessDb * (1 - roomLoudness * (1 - LOUD_PAUSE_SHARE));
    const wordPenaltyDb = BACKGROUND_PENALTY_DB * (1 - roomLoudness) - LOUD_ROOM_BONUS_DB * roomLoudness;
    // The strong bands of a loud pause are rumble, which must not take the bits from those where words may lie.
    const wordExponent = STRENGTH_EXPONENT * (1 - pause * roomLoudness);
    const bands = power.length;
    this.allowUnderMask(0, WORD_BANDS, dbToPower(Math.max(coarsenessDb, wordRoughnessDb)), wordExponent);
    this.allowUnderMask(WORD_BANDS, bands, dbToPower(Math.max(coarsenessDb, roughnessDb)), STRENGTH_EXPONENT);
    this.fadeFaintBands(0, WORD_BANDS, pause * (1 - roomLoudness), wordPenaltyDb);
    this.fadeFaintBands(WORD_BANDS, bands, pause, BACKGROUND_PENALTY_DB);
    this.onset = this.compareWithBefore(power) >= ONSET_BANDS;
  }

  private spreadMask(power: Float64Array): void {
    const { mask, upward, downward } = this;
    const { max } = Math;
    const bands = mask.length;
    for (let band = 0, carried = FINEST_NOISE; band < bands; band++) {
      mask[band] = carried = max(power[band]!, carried * upward[band]!, FINEST_NOISE);
    }
    for (let band = bands - 1, carried = 0; band >= 0; band--) {
      mask[band] = carried = max(mask[band]!, carried * downward[band]!);
    }
  }

  private allowUnderMask(from: number, to: number, coarseness: number, strengthExponent: number): void {
    const { noise, mask, maskBefore, share, heardLines } = this;
    const { min, max, pow } = Math;
    const nominalEnergy = this.tracker.energy * NOMINAL_ENERGY_SHARE;
    const onsetShare = dbToPower(-this.fidelity.onsetDb);
    for (let band = from; band < to; band++) {
      const masker = mask[band]!;
      const weakness = pow(nominalEnergy / (masker * heardLines[band]!), strengthExponent);
      const allowed = masker * min(share[band]! * coarseness * weakness, LARGEST_SHARE);
      const before = maskBefore[band]!;
      noise[band] = allowed <= before ? allowed : max(allowed * onsetShare, before);
    }
  }

  /** Spends less and less on what lies far below the speaker's level, and nothing beyond the range. */
  private fadeFaintBands(from: number, to: number, pause: number, backgroundPenaltyDb: number): void {
    const { noise, mask, steadyMask, heardLines, hiss } = this;
    const { standsOut, level } = this.tracker;
    const { rangeDb } = this.fidelity;
    const { min, max, pow } = Math;
    const speechEdge = level * dbToPower(-rangeDb);
    const backgroundEdge = level * dbToPower((pause - 1) * (rangeDb - backgroundPenaltyDb) - pause * PAUSE_RANGE_DB);
    const fade = FADE_IN_SPEECH + pause * (FADE_IN_PAUSE - FADE_IN_SPEECH);
    for (let band = from; band < to; band++) {
      const masker = mask[band]!;
      // The background is judged by its average, or bands near the edge would twitter on and off.
      const before = steadyMask[band]!;
      const steady = (steadyMask[band] = min(before + BACKGROUND_SMOOTHING * (masker - before), 3 * masker));
      const faintness = standsOut[band] ? speechEdge / masker : (backgroundEdge * hiss[band]!) / steady;
      noise[band] = max(noise[band]!, masker * pow(faintness / heardLines[band]!, fade), FINEST_NOISE);
    }
  }

  /** Counts the bands that have leapt up, and remembers the frame. */
  private compareWithBefore(power: Float64Array): number {
    const { noise, mask, previousMask, maskBefore } = this;
    let risen = 0;
    for (let band = 0, bands = noise.length; band < bands; band++) {
      const heard = power[band]!;
      if (heard > maskBefore[band]! * ONSET_RISE && heard > noise[band]!) risen++;
      const now = mask[band]!;
      const previous = previousMask[band]!;
      maskBefore[band] = now < previous ? now : previous;
    }
    previousMask.set(mask);
    return risen;
  }
}
