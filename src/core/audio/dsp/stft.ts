import { WindowedFft } from './windowed-fft';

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
  private readonly fft = new WindowedFft();
  private readonly cosines = new Float32Array(HOP / 2 + 1).map((_, k) => Math.cos((Math.PI * k) / HOP));
  private readonly sines = new Float32Array(HOP / 2 + 1).map((_, k) => -Math.sin((Math.PI * k) / HOP));

  /** Transforms WINDOW samples. */
  // prettier-ignore
  analyse(samples: Float32Array, { re, im }: Spectrum): void {
    this.fft.forward(samples, re, im);
    re[0] = im[0] = 0;
    const { cosines, sines } = this;
    for (let k = 1, m = +HOP - 1; k <= m; k++, m--) {
      const cos = cosines[k]!, sin = sines[k]!;
      const kRe = +re[k]!, kIm = +im[k]!, mRe = +re[m]!, mIm = +im[m]!;
      const evenRe = kRe + mRe, evenIm = kIm - mIm, oddRe = kIm + mIm, oddIm = mRe - kRe;
      const turnedRe = oddRe * cos - oddIm * sin, turnedIm = oddRe * sin + oddIm * cos;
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
  // prettier-ignore
  synthesise({ re, im }: Spectrum, gains: Float32Array, overlap: Float32Array, output: Float32Array): void {
    const { cosines, sines } = this;
    const scale = 1 / (4 * +HOP);
    for (let k = 1, m = +HOP - 1; k <= m; k++, m--) {
      const cos = cosines[k]!, sin = sines[k]!;
      const kGain = gains[k]! * scale, mGain = gains[m]! * scale;
      const kRe = re[k]! * kGain, kIm = im[k]! * kGain, mRe = re[m]! * mGain, mIm = im[m]! * mGain;
      const evenRe = kRe + mRe, evenIm = kIm - mIm, turnedRe = kRe - mRe, turnedIm = kIm + mIm;
      const oddRe = turnedRe * cos + turnedIm * sin, oddIm = turnedIm * cos - turnedRe * sin;
      re[k] = evenRe - oddIm;
      im[k] = evenIm + oddRe;
      re[m] = evenRe + oddIm;
      im[m] = oddRe - evenIm;
    }
    this.fft.inverse(re, im, overlap, output);
  }
}
