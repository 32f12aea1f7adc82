/** What digital silence reads as. */
export const SILENCE_DB = -100;

/** Full scale for what lies beyond it, and silence for NaN. */
export const clip = (sample: number): number => (sample > 0 ? 1 : sample < 0 ? -1 : 0);

/** Clamps to full scale in place, and returns the RMS level in dBFS. A microphone's DC offset does not count. */
export function limitedLevelDb(samples: Float32Array): number {
  const { length } = samples;
  let sum = 0;
  let squares = 0;
  for (let i = 0; i < length; i++) {
    const sample = +samples[i]!;
    const square = sample * sample;
    if (square <= 1) {
      sum += sample;
      squares += square;
    } else samples[i--] = clip(sample); // and read it again
  }
  const power = squares / length - (sum / length) ** 2;
  return power > 0 ? Math.max(SILENCE_DB, 10 * Math.log10(power)) : SILENCE_DB;
}

/** Clamps to full scale and turns NaN into silence, in place. Returns the peak. */
export function limit(samples: Float32Array): number {
  let highest = 0;
  for (let i = 0, { length } = samples; i < length; i++) {
    const sample = +samples[i]!;
    const square = sample * sample;
    if (square <= highest) continue;
    if (square <= 1) highest = square;
    else samples[i--] = clip(sample); // and read it again
  }
  return Math.sqrt(highest);
}
