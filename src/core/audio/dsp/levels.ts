/** What digital silence reads as. */
export const SILENCE_DB = -100;

/** RMS level in dBFS. A microphone's DC offset is no sound and does not count. */
export function levelDb(samples: Float32Array): number {
  const { length } = samples;
  let sum = 0;
  let squares = 0;
  for (let i = 0; i < length; i++) {
    const sample = samples[i]!;
    sum += sample;
    squares += sample * sample;
  }
  const power = squares / length - (sum / length) ** 2;
  return power > 0 ? Math.max(SILENCE_DB, 10 * Math.log10(power)) : SILENCE_DB;
}

/** Clamps to full scale and turns NaN into silence, in place. Returns the peak. */
export function limit(samples: Float32Array): number {
  const { length } = samples;
  let high = 0;
  let low = 0;
  for (let i = 0; i < length; i++) {
    const sample = samples[i]!;
    if (sample <= high && sample >= low) continue;
    const safe = Math.max(-1, Math.min(1, sample)) || 0;
    samples[i] = safe;
    high = Math.max(high, Math.abs(safe));
    low = -high;
  }
  return high;
}
