import { FRAME_SAMPLES, SAMPLE_RATE } from '../grid';

/** The first spectral line of each scale-factor band of a long window at 44.1 kHz, as far as the encoder goes. */
export const BAND_START = Int32Array.from([
  0, 4, 8, 12, 16, 20, 24, 28, 32, 36, 40, 48, 56, 64, 72, 80, 88, 96, 108, 120, 132, 144, 160, 176, 196, 216, 240, 264,
  292, 320, 352, 384, 416, 448, 480, 512, 544, 576, 608, 640, 672, 704, 736,
]);

export const LINE_HZ = SAMPLE_RATE / 2 / FRAME_SAMPLES;

export const bandWidth = (band: number): number => BAND_START[band + 1]! - BAND_START[band]!;

export const bandCentreHz = (band: number): number => (BAND_START[band]! + bandWidth(band) / 2) * LINE_HZ;

/** How many bands it takes to reach `hertz`. */
export const bandsUpTo = (hertz: number): number => BAND_START.findIndex((line) => line * LINE_HZ >= hertz);

export const dbToPower = (db: number): number => 10 ** (db / 10);

/** Fades the highest lines out, down the rising `curve`. A sheer edge would ring before an onset. */
export function rollOff(spectrum: Float32Array, curve: Float32Array): void {
  for (let step = 0, line = spectrum.length - 1, { length } = curve; step < length; step++, line--) {
    spectrum[line]! *= curve[step]!;
  }
}

/** Writes the mean power of a line in each band. */
export function measureBands(spectrum: Float32Array, power: Float64Array): void {
  for (let band = 0, line = 0, bands = power.length; band < bands; band++) {
    const start = line;
    let sum = 0;
    for (const end = BAND_START[band + 1]!; line < end; line += 2) {
      const first = +spectrum[line]!;
      const second = +spectrum[line + 1]!;
      sum += first * first + second * second;
    }
    power[band] = sum / (line - start);
  }
}
