import { dft16, dft32 } from './fft-kernels';

export const ROWS = 32;

/**
 * A complex FFT laid out for an interpreter, where an array access costs as much as four multiplications: it passes
 * over the data only twice, with kernels that keep a whole column or row of it in variables.
 */
export class Fft {
  protected readonly cos: Float64Array;
  protected readonly sin: Float64Array;
  protected readonly spareRe: Float32Array;
  protected readonly spareIm: Float32Array;

  constructor(readonly size: 512 | 1024) {
    this.cos = new Float64Array(size / ROWS).map((_, column) => Math.cos((2 * Math.PI * column) / size));
    this.sin = new Float64Array(size / ROWS).map((_, column) => Math.sin((2 * Math.PI * column) / size));
    this.spareRe = new Float32Array(size);
    this.spareIm = new Float32Array(size);
  }

  /** The forward transform, in place and unscaled. `transform(im, re)` is the inverse, times `size`. */
  transform(re: Float32Array, im: Float32Array): void {
    this.columnsFrom(re, im);
    this.rowsInto(re, im);
  }

  protected columnsFrom(re: Float32Array, im: Float32Array): void {
    const { cos, sin, spareRe, spareIm } = this;
    const columns = this.size / ROWS;
    for (let column = 0; column < columns; column++) {
      dft32(re, im, column, columns, spareRe, spareIm, column, columns, cos[column]!, sin[column]!);
    }
  }

  protected rowsInto(re: Float32Array, im: Float32Array): void {
    const { spareRe, spareIm } = this;
    const columns = this.size / ROWS;
    const dft = columns === 32 ? dft32 : dft16;
    for (let row = 0; row < ROWS; row++) dft(spareRe, spareIm, row * columns, 1, re, im, row, ROWS, 1, 0);
  }
}
