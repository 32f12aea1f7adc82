/** The coarse search looks at the sound at about 5.5 kHz, which still holds pitch and the first formants. */
const COARSE = 8;
/** The fine search compares every few samples only; neighbours add little. */
const FINE_STRIDE = 4;

/** About 6 ms, over which a cut or a pause is smoothed. */
export const SEAM_CURVE = fadeCurve(256);

/**
 * Where, from `earliest` to `latest`, the sound best resembles the `length` samples at `model`, so that a crossfade
 * between the two meets in phase.
 */
export function bestSplice(sound: Float32Array, model: Float32Array, earliest: number, latest: number): number {
  const coarseModel = decimate(model);
  const coarseSound = decimate(sound.subarray(earliest, latest + model.length));
  const rough = earliest + COARSE * bestMatch(coarseSound, coarseModel, 0, coarseSound.length - coarseModel.length, 1);
  return bestMatch(sound, model, Math.max(earliest, rough - COARSE), Math.min(latest, rough + COARSE), FINE_STRIDE);
}

/** Fades `target` in over `outgoing`, along the rising `curve`. */
export function crossfade(target: Float32Array, outgoing: Float32Array, curve: Float32Array): void {
  const length = Math.min(target.length, curve.length);
  for (let i = 0; i < length; i++) {
    const old = outgoing[i]!;
    target[i] = old + (target[i]! - old) * curve[i]!;
  }
}

/** A raised cosine from 0 to 1. */
export function fadeCurve(length: number): Float32Array {
  const curve = new Float32Array(length);
  for (let i = 0; i < length; i++) curve[i] = Math.sin((Math.PI * (i + 0.5)) / (2 * length)) ** 2;
  return curve;
}

function decimate(samples: Float32Array): Float32Array {
  const result = new Float32Array(Math.floor(samples.length / COARSE));
  for (let i = 0, at = 0, { length } = result; i < length; i++, at += COARSE) {
    result[i] = samples[at]! + samples[at + 2]! + samples[at + 4]! + samples[at + 6]!;
  }
  return result;
}

/** The offset with the highest normalised correlation. In silence, the middle. */
function bestMatch(sound: Float32Array, model: Float32Array, first: number, last: number, stride: number): number {
  const { length } = model;
  let best = (first + last) >> 1;
  let bestScore = 0;
  for (let offset = first; offset <= last; offset++) {
    let product = 0;
    let energy = 1e-12;
    for (let i = 0; i < length; i += stride) {
      const sample = sound[offset + i]!;
      product += sample * model[i]!;
      energy += sample * sample;
    }
    const score = product / Math.sqrt(energy);
    if (score > bestScore) {
      bestScore = score;
      best = offset;
    }
  }
  return best;
}
