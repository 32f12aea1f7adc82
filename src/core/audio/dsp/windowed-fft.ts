import { Fft, ROWS } from '../fft';
import { dftOverlapped, dftWindowed } from './windowed-kernels';

const POINTS = 1024;
const COLUMNS = POINTS / ROWS;

/**
 * The FFT of 2,048 real samples as 1,024 pairs of an even and an odd one. The sine window is applied within the pass
 * that reads or writes the samples.
 */
export class WindowedFft extends Fft {
  /** The window's first two rows, from which the kernels work out the rest. */
  private readonly window = new Float64Array(4 * COLUMNS).map((_, i) => Math.sin((Math.PI * (i + 0.5)) / (2 * POINTS)));

  constructor() {
    super(POINTS);
  }

  forward(samples: Float32Array, re: Float32Array, im: Float32Array): void {
    const { window, cos, sin, spareRe, spareIm } = this;
    for (let column = 0; column < COLUMNS; column++) {
      dftWindowed(samples, window, 2 * column, spareRe, spareIm, column, COLUMNS, cos[column]!, sin[column]!);
    }
    this.rowsInto(re, im);
  }

  /** Unscaled. The first half joins `overlap` to give `output`; the second half becomes the new `overlap`. */
  inverse(re: Float32Array, im: Float32Array, overlap: Float32Array, output: Float32Array): void {
    const { window, spareRe, spareIm } = this;
    this.columnsFrom(im, re);
    for (let row = 0; row < ROWS; row++)
      dftOverlapped(spareRe, spareIm, row * COLUMNS, 1, window, overlap, output, 2 * row);
  }
}
