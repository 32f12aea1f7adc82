import { PLAIN_KERNELS, WINDOWED_KERNELS } from './fft';
import { RESAMPLER_KERNEL } from './resampler';

const NOTE = '// Written by `npm run generate:dsp`. Change tools/dsp-kernels/ instead.\n';

/** The text of each generated file, by its path. */
export const KERNEL_FILES = {
  'src/core/audio/fft-kernels.ts': NOTE + PLAIN_KERNELS,
  'src/core/audio/dsp/windowed-kernels.ts': NOTE + WINDOWED_KERNELS,
  'src/core/audio/dsp/resampler-taps.ts': NOTE + RESAMPLER_KERNEL,
};
