import type { Spectrum } from '../stft';
import { BAND_BINS, BAND_CELLS, BANDS, CELL_BINS, CELLS, LOOKAHEAD, SPEECH_CELLS } from './layout';
import { NoiseTracker, TINY_POWER } from './noise-tracker';

export const FEATURES = 4 * BANDS;

/** The loudest recent window, against which levels are taken, is forgotten at about 1 dB a second. */
const PEAK_DECAY = 0.995;

/** Describes each window to the network. Everything is a ratio, so the microphone's gain makes no difference. */
export class Features {
  /** For each band of the newest window: its level, its height above the noise, how tonal and how sudden it is. */
  readonly bands = new Float32Array(FEATURES);
  /** For each cell of the window LOOKAHEAD back: its height above the noise, and that of its neighbours in time. */
  readonly height = new Float32Array(SPEECH_CELLS);
  readonly heightAround = new Float32Array(SPEECH_CELLS);
  private readonly tracker = new NoiseTracker(CELLS);
  /** Cell powers, newest first. */
  private readonly history = Array.from({ length: LOOKAHEAD + 2 }, () => new Float32Array(CELLS));
  private peak = 0;

  /** Cell powers of the window LOOKAHEAD back. */
  get power(): Float32Array {
    return this.history[LOOKAHEAD]!;
  }

  get noise(): Float32Array {
    return this.tracker.noise;
  }

  update(spectrum: Spectrum): void {
    const power = this.history.pop()!;
    this.history.unshift(power);
    const total = measureCells(spectrum, power);
    // Digital silence says nothing about the room.
    if (total > 0 || this.peak === 0) this.tracker.update(power);
    this.peak = Math.max(total, this.peak * PEAK_DECAY, TINY_POWER);
    this.describeBands(spectrum, power);
    this.describeCells();
  }

  private describeBands({ re, im }: Spectrum, power: Float32Array): void {
    const { bands, noise, peak } = this;
    const { log, sqrt } = Math;
    for (let band = 0; band < BANDS; band++) {
      const firstCell = BAND_CELLS[band]!;
      const endCell = BAND_CELLS[band + 1]!;
      let sum = 0;
      let squares = 0;
      let noiseSum = 0;
      for (let cell = firstCell; cell < endCell; cell++) {
        const value = power[cell]!;
        sum += value;
        squares += value * value;
        noiseSum += noise[cell]!;
      }
      // A click turns the phase by the same step from each bin to the next; lasting sound does not.
      let stepRe = 0;
      let stepIm = 0;
      let bin = BAND_BINS[band]!;
      for (let end = BAND_BINS[band + 1]!, lastRe = +re[bin]!, lastIm = +im[bin]!; ++bin < end;) {
        const binRe = +re[bin]!;
        const binIm = +im[bin]!;
        stepRe += binRe * lastRe + binIm * lastIm;
        stepIm += binIm * lastRe - binRe * lastIm;
        lastRe = binRe;
        lastIm = binIm;
      }
      bands[band] = 0.25 * log(sum / peak + 1e-7) + 2;
      bands[BANDS + band] = 0.4 * log(sum / noiseSum + 0.2) - 0.4;
      bands[2 * BANDS + band] = 2 * log(((endCell - firstCell) * squares) / (sum * sum)) - 1;
      bands[3 * BANDS + band] = (4 * sqrt(stepRe * stepRe + stepIm * stepIm)) / sum - 2;
    }
  }

  private describeCells(): void {
    const { height, heightAround, noise, power } = this;
    const { log } = Math;
    const after = this.history[LOOKAHEAD - 1]!;
    const before = this.history[LOOKAHEAD + 1]!;
    for (let cell = 0, { length } = height; cell < length; cell++) {
      const floor = noise[cell]!;
      height[cell] = 0.5 * log(power[cell]! / floor + 0.5) - 0.5;
      heightAround[cell] = 0.5 * log((before[cell]! + after[cell]!) / floor + 0.5) - 0.8;
    }
  }
}

/** Fills `power` for as many cells as the spectrum reaches, and returns the sum. */
function measureCells({ re, im }: Spectrum, power: Float32Array): number {
  const edges = CELL_BINS;
  let total = 0;
  for (let cell = 0, bin = edges[0]!, { length } = re; bin < length; cell++) {
    let sum = 0;
    for (const end = edges[cell + 1]!; bin < end; bin++) {
      const binRe = +re[bin]!;
      const binIm = +im[bin]!;
      sum += binRe * binRe + binIm * binIm;
    }
    power[cell] = sum + TINY_POWER;
    total += sum;
  }
  return total;
}
