import { Fft } from '../fft';

/** Windows of 46 ms resolve the harmonics of a deep voice. They overlap by half. */
export const HOP = 1024;
export const WINDOW = 2 * HOP;

/** Bins 0 to HOP - 1, each 21.5 Hz wide. Bin 0 stays empty: neither DC nor 22,050 Hz is sound. */
export interface Spectrum {
  re: Float32Array;
  im: Float32Array;
}

export const createSpectrum = (bins = HOP): Spectrum => ({ re: new Float32Array(bins), im: new Float32Array(bins) });

/** The short-time Fourier transform with a sine window. Even and odd samples share one complex FFT of half the size. */
export class Stft {
  private readonly fft = new Fft(HOP);
  private readonly window = new Float32Array(WINDOW).map((_, i) => Math.sin((Math.PI * (i + 0.5)) / WINDOW));
  private readonly cos = new Float32Array(HOP / 2 + 1).map((_, k) => Math.cos((Math.PI * k) / HOP));
  private readonly sin = new Float32Array(HOP / 2 + 1).map((_, k) => -Math.sin((Math.PI * k) / HOP));

  /** Transforms WINDOW samples. */
  analyse(samples: Float32Array, { re, im }: Spectrum): void {
    const { window, cos, sin } = this;
    const hop = +HOP;
    // The window is symmetric, so each weight is read once for both of its samples.
    for (let i = 0, j = hop - 1, early = 0, late = 2 * hop - 1; i < j; i++, j--) {
      const even = window[early]!;
      re[i] = samples[early++]! * even;
      im[j] = samples[late--]! * even;
      const odd = window[early]!;
      im[i] = samples[early++]! * odd;
      re[j] = samples[late--]! * odd;
    }
    this.fft.transform(re, im);
    re[0] = im[0] = 0;
    for (let k = 1, m = hop - 1; k <= m; k++, m--) {
      const kRe = +re[k]!, kIm = +im[k]!, mRe = +re[m]!, mIm = +im[m]!, c = +cos[k]!, s = +sin[k]!; // prettier-ignore
      const evenRe = kRe + mRe, evenIm = kIm - mIm, oddRe = kIm + mIm, oddIm = mRe - kRe; // prettier-ignore
      const turnedRe = oddRe * c - oddIm * s, turnedIm = oddRe * s + oddIm * c; // prettier-ignore
      re[k] = evenRe + turnedRe;
      im[k] = evenIm + turnedIm;
      re[m] = evenRe - turnedRe;
      im[m] = turnedIm - evenIm;
    }
  }

  /**
   * Scales each bin by its gain and transforms back, using the spectrum up. The window's first half joins `overlap`
   * to give the HOP samples of `output`; its second half becomes the new `overlap`.
   */
  synthesise({ re, im }: Spectrum, gains: Float32Array, overlap: Float32Array, output: Float32Array): void {
    const { window, cos, sin } = this;
    const hop = +HOP;
    const scale = 1 / (4 * hop);
    for (let k = 1, m = hop - 1; k <= m; k++, m--) {
      const kGain = gains[k]! * scale, mGain = gains[m]! * scale, c = +cos[k]!, s = +sin[k]!; // prettier-ignore
      const kRe = re[k]! * kGain, kIm = im[k]! * kGain, mRe = re[m]! * mGain, mIm = im[m]! * mGain; // prettier-ignore
      const evenRe = kRe + mRe, evenIm = kIm - mIm, turnedRe = kRe - mRe, turnedIm = kIm + mIm; // prettier-ignore
      const oddRe = turnedRe * c + turnedIm * s, oddIm = turnedIm * c - turnedRe * s; // prettier-ignore
      re[k] = evenRe - oddIm;
      im[k] = evenIm + oddRe;
      re[m] = evenRe + oddIm;
      im[m] = oddRe - evenIm;
    }
    this.fft.transform(im, re);
    const half = hop / 2;
    for (let i = 0, j = half - 1, early = 0, late = hop - 1; i < j; i++, j--, early++, late--) {
      const iLate = i + half, jLate = j + half; // prettier-ignore
      let rising = window[early]!;
      let falling = window[late]!;
      output[early] = overlap[early]! + re[i]! * rising;
      output[late] = overlap[late]! + im[j]! * falling;
      overlap[early] = re[iLate]! * falling;
      overlap[late] = im[jLate]! * rising;
      rising = window[++early]!;
      falling = window[--late]!;
      output[early] = overlap[early]! + im[i]! * rising;
      output[late] = overlap[late]! + re[j]! * falling;
      overlap[early] = im[iLate]! * falling;
      overlap[late] = re[jLate]! * rising;
    }
  }
}
