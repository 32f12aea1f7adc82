import { BAND_START } from './bands';
import type { BitWriter } from './bit-writer';

/** The loops below are unrolled for this order. */
const ORDER = 6;
/** Below this band (about 700 Hz) lie the strong harmonics, whose noise the filter would smear upward. */
const FIRST_BAND = 8;
/** A filter's length is counted down from the last band of the standard's table. */
const BANDS_IN_STANDARD = 49;
/** A filter that predicts less than this is not worth its bits. */
const LEAST_GAIN = 1.4;
/** Added to the energy as white noise. It bounds the filter's gain, which fixed-point decoders have little room for. */
const DAMPING = 1.01;

/** The decoder's filter amplifies the noise by its gain. Not all is taken back, since the onset masks it. */
const NOISE_EXPONENT = 0.75;

/** Four-bit reflection coefficients are sines of multiples of these angles. */
const angleStep = (sign: number): number => Math.PI / (sign < 0 ? 17 : 15);

/** Raises a prediction filter to `order`. */
function extend(filter: Float64Array, order: number, reflection: number): void {
  for (let low = 0, high = order; low <= high; low++, high--) {
    const lowTap = filter[low]!;
    const highTap = filter[high]!;
    filter[low] = lowTap + reflection * highTap;
    filter[high] = highTap + reflection * lowTap;
  }
}

/**
 * Temporal noise shaping. Prediction along the spectrum makes the quantising noise follow the sound's envelope in
 * time, so that it lies under an onset instead of before it.
 */
export class NoiseShaper {
  private active = false;
  private readonly indices = new Int8Array(ORDER);
  private readonly filter = new Float64Array(ORDER + 1);
  private readonly correlation = new Float64Array(ORDER + 1);

  skip(): void {
    this.active = false;
  }

  /** Replaces the lines by their prediction error if that pays, and lowers `power` and `noise` to match. */
  shape(spectrum: Float32Array, power: Float64Array, noise: Float64Array): void {
    this.correlate(spectrum, power, noise);
    const gain = this.designFilter();
    this.active = gain > LEAST_GAIN;
    if (!this.active) return;
    this.applyFilter(spectrum);
    const lowering = gain ** NOISE_EXPONENT;
    for (let band = FIRST_BAND, bands = noise.length; band < bands; band++) {
      power[band]! /= lowering;
      noise[band]! /= lowering;
    }
  }

  /** Writes tns_data_present and tns_data, for a packet of `bands` bands. */
  write(writer: BitWriter, bands: number): void {
    const present = this.active && bands > FIRST_BAND;
    writer.write(present ? 1 : 0, 1);
    if (!present) return;
    writer.write(1, 2); // one filter
    writer.write(1, 1); // four-bit coefficients
    writer.write(BANDS_IN_STANDARD - FIRST_BAND, 6);
    writer.write(ORDER, 5);
    writer.write(0, 2); // upward, not compressed
    for (const index of this.indices) writer.write(index & 15, 4);
  }

  /** The autocorrelation of the spectrum, with all bands that are coded brought to one level. */
  private correlate(spectrum: Float32Array, power: Float64Array, noise: Float64Array): void {
    let r0 = 0, r1 = 0, r2 = 0, r3 = 0, r4 = 0, r5 = 0, r6 = 0; // prettier-ignore
    let x1 = 0, x2 = 0, x3 = 0, x4 = 0, x5 = 0, x6 = 0; // prettier-ignore
    for (let band = FIRST_BAND, bands = power.length; band < bands; band++) {
      if (power[band]! <= noise[band]!) continue;
      const weight = 1 / Math.sqrt(power[band]!);
      for (let line = BAND_START[band]!, end = BAND_START[band + 1]!; line < end; line++) {
        const x = spectrum[line]! * weight;
        r0 += x * x;
        r1 += x * x1;
        r2 += x * x2;
        r3 += x * x3;
        r4 += x * x4;
        r5 += x * x5;
        r6 += x * x6; // prettier-ignore
        x6 = x5;
        x5 = x4;
        x4 = x3;
        x3 = x2;
        x2 = x1;
        x1 = x; // prettier-ignore
      }
    }
    this.correlation.set([r0, r1, r2, r3, r4, r5, r6]);
  }

  /** Levinson's recursion. Returns the power gain of the decoder's filter, which is also the prediction gain. */
  private designFilter(): number {
    const { correlation, filter, indices } = this;
    const ideal = new Float64Array(ORDER + 1);
    let error = correlation[0]! * DAMPING;
    let gain = 1;
    if (error === 0) return gain;
    ideal[0] = filter.fill(0)[0] = 1;
    for (let order = 1; order <= ORDER; order++) {
      let sum = 0;
      for (let tap = 0; tap < order; tap++) sum += ideal[tap]! * correlation[order - tap]!;
      const reflection = -sum / error;
      extend(ideal, order, reflection);
      error *= 1 - reflection ** 2;

      const index = Math.round(Math.asin(Math.min(Math.max(reflection, -0.95), 0.95)) / angleStep(reflection));
      const coded = Math.sin(index * angleStep(index));
      indices[order - 1] = index;
      extend(filter, order, coded);
      gain /= 1 - coded ** 2;
    }
    return gain;
  }

  private applyFilter(spectrum: Float32Array): void {
    const { filter } = this;
    const a1 = filter[1]!, a2 = filter[2]!, a3 = filter[3]!, a4 = filter[4]!, a5 = filter[5]!, a6 = filter[6]!; // prettier-ignore
    let x1 = 0, x2 = 0, x3 = 0, x4 = 0, x5 = 0, x6 = 0; // prettier-ignore
    for (let line = BAND_START[FIRST_BAND]!, end = spectrum.length; line < end; line++) {
      const x = spectrum[line]!;
      spectrum[line] = x + a1 * x1 + a2 * x2 + a3 * x3 + a4 * x4 + a5 * x5 + a6 * x6;
      x6 = x5;
      x5 = x4;
      x4 = x3;
      x3 = x2;
      x2 = x1;
      x1 = x; // prettier-ignore
    }
  }
}
