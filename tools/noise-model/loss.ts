import type { Features } from '@/core/audio/dsp/noise/features';
import { MIN_GAIN, speechGains } from '@/core/audio/dsp/noise/gains';
import { BAND_CELLS, BANDS, CELL_BINS, SPEECH_CELLS } from '@/core/audio/dsp/noise/layout';
import type { Spectrum } from '@/core/audio/dsp/stft';

/** The weight of the error in loudness, which cares for soft sounds and pauses, beside the error in the waveform. */
const LOUDNESS_WEIGHT = 0.045;
/** Taking speech away counts this much more than leaving noise in. */
const LOST_SPEECH_WEIGHT = 1.5;

const gains = new Float32Array(SPEECH_CELLS);

/** Returns how far one window's result is from the clean speech, and writes the slope for each of the curves. */
export function judge(
  curves: Float32Array,
  features: Features,
  { speech, mix }: { speech: Spectrum; mix: Spectrum },
  snrDb: number,
  slopes: Float32Array,
): number {
  const { power, height, heightAround } = features;
  // Quiet rooms have small errors. Scaled like this, they matter as much as loud ones.
  const ease = 10 ** (Math.min(snrDb, 24) / 10);
  const waveWeight = ease ** 0.75;
  const loudnessWeight = LOUDNESS_WEIGHT * ease ** 0.4;
  speechGains(curves, features, gains);
  slopes.fill(0);
  let loss = 0;
  for (let band = 0; band < BANDS; band++) {
    const first = BAND_CELLS[band]!;
    const end = BAND_CELLS[band + 1]!;
    for (let cell = first; cell < end; cell++) {
      let clean = 0;
      let shared = 0;
      for (let bin = CELL_BINS[cell]!; bin < CELL_BINS[cell + 1]!; bin++) {
        clean += speech.re[bin]! * speech.re[bin]! + speech.im[bin]! * speech.im[bin]!;
        shared += speech.re[bin]! * mix.re[bin]! + speech.im[bin]! * mix.im[bin]!;
      }
      const gain = gains[cell]!;
      const noisy = power[cell]!;
      const loudness = Math.sqrt(gain * Math.sqrt(noisy));
      const excess = loudness - Math.sqrt(Math.sqrt(clean));
      const weight = loudnessWeight * (excess < 0 ? LOST_SPEECH_WEIGHT : 1);
      loss += waveWeight * (gain * gain * noisy - 2 * gain * shared + clean) + weight * excess * excess;

      const byGain = 2 * waveWeight * (gain * noisy - shared) + (weight * excess * loudness) / gain;
      const slope = (byGain * (gain - MIN_GAIN) * (1 - gain)) / (1 - MIN_GAIN);
      const upper = (slope * (cell - first)) / (end - first);
      for (let side = 0, share = slope - upper; side < 2; side++, share = upper) {
        const at = 3 * (band + side);
        slopes[at]! += share;
        slopes[at + 1]! += share * height[cell]!;
        slopes[at + 2]! += share * heightAround[cell]!;
      }
    }
  }
  return loss;
}
