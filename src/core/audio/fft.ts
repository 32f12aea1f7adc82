type Floats = Float32Array | Float64Array;

/**
 * A complex FFT laid out for an interpreter, where every array access costs as much as three multiplications:
 * radix 4, self-sorting (Stockham), with twiddles read once for all butterflies that share them.
 */
export class Fft {
  private readonly cos: Float64Array;
  private readonly sin: Float64Array;
  private readonly spareRe: Float32Array;
  private readonly spareIm: Float32Array;

  /** `size` is a power of two, at least 2. */
  constructor(readonly size: number) {
    if (size < 2 || size & (size - 1)) throw new RangeError(`An FFT needs a power of two, not ${size}.`);
    this.cos = new Float64Array(size).map((_, k) => Math.cos((2 * Math.PI * k) / size));
    this.sin = new Float64Array(size).map((_, k) => -Math.sin((2 * Math.PI * k) / size));
    this.spareRe = new Float32Array(size);
    this.spareIm = new Float32Array(size);
  }

  /** The forward transform, in place and unscaled. `transform(im, re)` is the inverse, times `size`. */
  transform(re: Floats, im: Floats): void {
    const { size, spareRe, spareIm } = this;
    let inSpare = false;
    let stride = 1;
    for (; stride * 4 < size; stride *= 4) {
      if (inSpare) this.pass(spareRe, spareIm, re, im, stride);
      else this.pass(re, im, spareRe, spareIm, stride);
      inSpare = !inSpare;
    }
    const lastPass = stride * 4 === size ? lastPassOfFour : lastPassOfTwo;
    lastPass(inSpare ? spareRe : re, inSpare ? spareIm : im, re, im, stride);
  }

  private pass(re: Floats, im: Floats, toRe: Floats, toIm: Floats, stride: number): void {
    const { cos, sin } = this;
    const quarter = this.size / 4;
    for (let first = 0; first < quarter; first += stride) {
      const cos1 = cos[first]!;
      const sin1 = sin[first]!;
      const cos2 = cos1 * cos1 - sin1 * sin1;
      const sin2 = 2 * cos1 * sin1;
      const cos3 = cos1 * cos2 - sin1 * sin2;
      const sin3 = cos1 * sin2 + sin1 * cos2;
      const shift = 3 * first;
      for (let a = first, end = first + stride; a < end; a++) {
        const b = a + quarter;
        const c = b + quarter;
        const d = c + quarter;
        const aRe = re[a]!, aIm = im[a]!, bRe = re[b]!, bIm = im[b]!; // prettier-ignore
        const cRe = re[c]!, cIm = im[c]!, dRe = re[d]!, dIm = im[d]!; // prettier-ignore
        const evenRe = aRe + cRe, evenIm = aIm + cIm, oddRe = bRe + dRe, oddIm = bIm + dIm; // prettier-ignore
        const lessRe = aRe - cRe, lessIm = aIm - cIm, turnedRe = bIm - dIm, turnedIm = dRe - bRe; // prettier-ignore
        let to = a + shift;
        toRe[to] = evenRe + oddRe;
        toIm[to] = evenIm + oddIm;
        let x = lessRe + turnedRe;
        let y = lessIm + turnedIm;
        toRe[(to += stride)] = x * cos1 - y * sin1;
        toIm[to] = x * sin1 + y * cos1;
        x = evenRe - oddRe;
        y = evenIm - oddIm;
        toRe[(to += stride)] = x * cos2 - y * sin2;
        toIm[to] = x * sin2 + y * cos2;
        x = lessRe - turnedRe;
        y = lessIm - turnedIm;
        toRe[(to += stride)] = x * cos3 - y * sin3;
        toIm[to] = x * sin3 + y * cos3;
      }
    }
  }
}

// A last pass needs no twiddles and writes where it read, so it may work in place.

function lastPassOfFour(re: Floats, im: Floats, toRe: Floats, toIm: Floats, quarter: number): void {
  for (let a = 0, b = quarter, c = 2 * quarter, d = 3 * quarter; a < quarter; a++, b++, c++, d++) {
    const aRe = re[a]!, aIm = im[a]!, bRe = re[b]!, bIm = im[b]!; // prettier-ignore
    const cRe = re[c]!, cIm = im[c]!, dRe = re[d]!, dIm = im[d]!; // prettier-ignore
    toRe[a] = aRe + cRe + (bRe + dRe);
    toIm[a] = aIm + cIm + (bIm + dIm);
    toRe[b] = aRe - cRe + (bIm - dIm);
    toIm[b] = aIm - cIm - (bRe - dRe);
    toRe[c] = aRe + cRe - (bRe + dRe);
    toIm[c] = aIm + cIm - (bIm + dIm);
    toRe[d] = aRe - cRe - (bIm - dIm);
    toIm[d] = aIm - cIm + (bRe - dRe);
  }
}

function lastPassOfTwo(re: Floats, im: Floats, toRe: Floats, toIm: Floats, half: number): void {
  for (let a = 0, b = half; a < half; a++, b++) {
    const aRe = re[a]!, aIm = im[a]!, bRe = re[b]!, bIm = im[b]!; // prettier-ignore
    toRe[a] = aRe + bRe;
    toIm[a] = aIm + bIm;
    toRe[b] = aRe - bRe;
    toIm[b] = aIm - bIm;
  }
}
