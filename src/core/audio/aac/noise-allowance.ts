import { FRAME_SAMPLES, FRAMES_PER_SECOND } from '../grid';
import { bandCentreHz, bandWidth, dbToPower } from './bands';
import { FULL_SCALE_ENERGY } from './mdct';
import { SpeechTracker } from './speech-tracker';

/** The power of a line in the rounding noise of 16-bit samples. Nothing finer is coded. */
const FINEST_NOISE = (FULL_SCALE_ENERGY * dbToPower(-101)) / FRAME_SAMPLES;
const PAUSE_HOLD_FRAMES = 0.3 * FRAMES_PER_SECOND;

export interface Fidelity {
  snrDb: number;
  tilt: number;
  range: number;
}

/** Decides how much quantising noise each band of a frame may carry. */
export class NoiseAllowance {
  readonly noise: Float64Array;
  private readonly tracker: SpeechTracker;
  private readonly noiseShare: Float64Array;
  private readonly spread: Float64Array;
  private readonly earLines: Float64Array;
  private readonly mask: Float64Array;
  private readonly before: Float64Array;

  constructor(
    bands: number,
    private readonly f: Fidelity,
  ) {
    const byBand = (value: (band: number) => number) => new Float64Array(bands).map((_, band) => value(band));
    const earWidth = (band: number) => Math.max(4, (bandCentreHz(band) * 0.23) / 21.5);
    this.tracker = new SpeechTracker(bands);
    this.noise = new Float64Array(bands);
    this.mask = new Float64Array(bands);
    this.before = new Float64Array(bands);
    this.earLines = byBand((band) => Math.min(earWidth(band), 64));
    this.spread = byBand((band) => dbToPower((-15 * bandWidth(band)) / earWidth(band)));
    this.noiseShare = byBand((band) =>
      dbToPower(Math.max(0, f.tilt * Math.log2(bandCentreHz(band) / 1000)) + (band === 0 ? 12 : 0) - f.snrDb),
    );
  }

  update(power: Float64Array, coarsenessDb: number): void {
    const { tracker, noise, mask, before, spread, earLines, noiseShare } = this;
    const bands = noise.length;
    tracker.update(power);
    const { standsOut } = tracker;
    const pause = Math.min(1, Math.max(0, tracker.pauseFrames / PAUSE_HOLD_FRAMES - 1));
    const level = tracker.pauseFrames === 0 ? Math.min(tracker.level, tracker.energy * dbToPower(25)) : tracker.level;
    const backgroundGate = level * dbToPower(-54 + pause * 4);
    const speechGate = level * dbToPower(-this.f.range);
    const coarseness = dbToPower(coarsenessDb + pause * 12);
    const maxShare = dbToPower(-5);
    const pe = dbToPower(-0),
      boost = dbToPower(-10);
    for (let band = 0, carried = 0; band < bands; band++)
      mask[band] = carried = Math.max(power[band]!, carried * spread[band]!);
    for (let band = bands - 1, carried = 0; band >= 0; band--) {
      const masker = (carried = Math.max(mask[band]!, carried * spread[band]! ** 1.5));
      const share = Math.min(noiseShare[band]! * coarseness, maxShare);
      let allowed = masker * share;
      allowed = Math.max(allowed * boost, Math.min(allowed, before[band]! * pe));
      before[band] = masker;
      const gate = (standsOut[band] ? speechGate : backgroundGate) / earLines[band]!;
      const over = masker / gate;
      // Sound fades in over the gate.
      allowed = Math.max(allowed, masker / over ** 3, FINEST_NOISE);
      noise[band] = allowed === allowed ? allowed : 1e30;
    }
  }
}
