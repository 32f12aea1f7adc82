import { BAND_START } from './bands';
import { LARGEST_LINE, LARGEST_SCALE_STEP } from './codebooks';

/** One scale factor more makes the quantising noise this much louder. */
export const DB_PER_SCALE = 1.13;

/** The scale factor at which a step is 1. */
const UNIT_SCALE = 100;
const UNUSED = -1;
/** Below a half, since a value that is rounded down is cheaper to code. */
const ROUNDING = 0.44;
/** A zero is cheaper still, so all below this becomes zero. */
const DEAD_ZONE = 0.7;
/** A band gets a scale factor of its own once sharing would miss the wishes by this much: squared, times the lines. */
const LARGEST_MISFIT = 800;

/** Turns a spectrum into whole numbers, with a step size (scale factor) for each band. */
export class Quantizer {
  readonly magnitudes: Int32Array;
  readonly scales: Int32Array;
  /** The largest magnitude in each band. */
  readonly peaks: Int32Array;
  private readonly compressed: Float32Array;
  private readonly wanted: Float64Array;

  constructor(bands: number) {
    this.magnitudes = new Int32Array(BAND_START[bands]!);
    this.compressed = new Float32Array(this.magnitudes.length);
    this.scales = new Int32Array(bands);
    this.peaks = new Int32Array(bands);
    this.wanted = new Float64Array(bands);
  }

  /** Finds the scale factors that give each band its allowed `noise`. A band with less `power` than that is dropped. */
  prepare(spectrum: Float32Array, power: Float64Array, noise: Float64Array): void {
    const { compressed, wanted } = this;
    const { sqrt, log2 } = Math;
    let highest = 0;
    for (let band = 0, bands = wanted.length; band < bands; band++) {
      wanted[band] = UNUSED;
      if (power[band]! <= noise[band]!) continue;
      const start = +BAND_START[band]!;
      const end = +BAND_START[band + 1]!;
      let roots = 0;
      for (let line = start; line < end; line++) {
        const value = +spectrum[line]!;
        const root = +sqrt(value < 0 ? -value : value);
        roots += root;
        compressed[line] = root * sqrt(root);
      }
      // Under the standard's 3/4 power law, a line's noise is 4/27 · √|value| · step^1.5.
      const scale = UNIT_SCALE + (8 / 3) * log2((6.75 * noise[band]! * (end - start)) / roots);
      wanted[band] = scale;
      if (scale > highest) highest = scale;
    }
    const lowest = highest - LARGEST_SCALE_STEP + 2;
    for (let band = 0, bands = wanted.length; band < bands; band++) {
      if (wanted[band] !== UNUSED && wanted[band]! < lowest) wanted[band] = lowest;
    }
  }

  /** Quantises the prepared spectrum, `coarser` scale factors above the wanted ones. */
  quantize(coarser: number): void {
    const { compressed, wanted, magnitudes, scales, peaks } = this;
    const { exp, LN2 } = Math;
    this.chooseScales(coarser);
    for (let band = 0, bands = wanted.length; band < bands; band++) {
      const start = +BAND_START[band]!;
      const end = +BAND_START[band + 1]!;
      let peak = 0;
      if (wanted[band] === UNUSED) magnitudes.fill(0, start, end);
      else {
        const gain = +exp(0.1875 * LN2 * (UNIT_SCALE - scales[band]!));
        for (let line = start; line < end; line++) {
          const exact = compressed[line]! * gain;
          let magnitude = exact < DEAD_ZONE ? 0 : (exact + ROUNDING) | 0;
          if (magnitude > peak) peak = magnitude = magnitude > LARGEST_LINE ? LARGEST_LINE : magnitude;
          magnitudes[line] = magnitude;
        }
      }
      peaks[band] = peak;
    }
  }

  /** Repeating a scale factor costs one bit and changing it about five, so bands with like wishes share one. */
  private chooseScales(coarser: number): void {
    const { wanted, scales } = this;
    for (let first = 0, end = 0, bands = wanted.length; first < bands; first = end) {
      let lines = 0;
      let mean = 0;
      for (; end < bands; end++) {
        const wish = wanted[end]!;
        if (wish === UNUSED) continue;
        const width = BAND_START[end + 1]! - BAND_START[end]!;
        const share = width / (lines + width);
        const gap = wish - mean;
        if (gap * gap * lines * share > LARGEST_MISFIT) break;
        mean += gap * share;
        lines += width;
      }
      scales.fill(Math.round(mean) + coarser, first, end);
    }
  }
}
