import { SAMPLE_RATE } from '../grid';

/** Filters are a multiple of this long. */
export const TAP_GROUP = 12;

/** Odd rates would need tens of thousands of phases; the nearest of these is within -60 dB across the speech band. */
const MAX_PHASES = 1024;
/** Flat up to here, and 0.4 dB down at 16 kHz; aliases land above it. One group of taps does this from 48 kHz. */
const PASS_HZ = 14_000;
/** Rates too low for that keep this share of their band flat. */
const PASS_SHARE = 0.87;
/** The window's shape (about 65 dB of rejection) and the transition width that it needs, in input rates × taps. */
const BETA = 6.2;
const TRANSITION = 4;

/** Named, because an interpreter reads a property in half the time of an array's element. */
export type Taps = Record<`t${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11}`, number>;

// prettier-ignore
const tapsAt = (row: Float32Array, at: number): Taps => ({
  t0: row[at++]!, t1: row[at++]!, t2: row[at++]!, t3: row[at++]!, t4: row[at++]!, t5: row[at++]!,
  t6: row[at++]!, t7: row[at++]!, t8: row[at++]!, t9: row[at++]!, t10: row[at++]!, t11: row[at]!,
});

/** A windowed-sinc low-pass for the ratio up / down. */
export interface Kernel {
  up: number;
  down: number;
  taps: number;
  /** For each group of taps, n + 1 rows. Row r interpolates r / n of a sample past the filter's middle. */
  groups: Taps[][];
}

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

export function designKernel(inputRate: number): Kernel {
  const divisor = gcd(inputRate, SAMPLE_RATE);
  const up = SAMPLE_RATE / divisor;
  const cutoffHz = Math.min(inputRate, SAMPLE_RATE) / 2;
  const transitionHz = 2 * (cutoffHz - Math.min(PASS_HZ, PASS_SHARE * cutoffHz));
  const taps = TAP_GROUP * Math.ceil((TRANSITION * inputRate) / transitionHz / TAP_GROUP);
  const phases = Math.min(up, MAX_PHASES);
  const rows: Float32Array[] = [];
  for (let phase = 0; phase <= phases; phase++) {
    const mirrored = rows[phases - phase];
    rows.push(mirrored ? mirrored.slice().reverse() : designRow(taps, phase / phases, cutoffHz / inputRate));
  }
  const groups = Array.from({ length: taps / TAP_GROUP }, (_, group) =>
    rows.map((row) => tapsAt(row, group * TAP_GROUP)),
  );
  return { up, down: inputRate / divisor, taps, groups };
}

function designRow(taps: number, offset: number, cutoff: number): Float32Array {
  const { PI, exp, sin, sqrt } = Math;
  const half = taps / 2;
  const row = new Float32Array(taps);
  let sum = 0;
  for (let tap = 0; tap < taps; tap++) {
    const distance = tap - half + 1 - offset;
    const angle = 2 * PI * cutoff * distance;
    // The exponential window is within a decibel of Kaiser's and needs no Bessel function.
    const weight = exp(BETA * sqrt(1 - (distance * distance) / (half * half))) * (angle === 0 ? 1 : sin(angle) / angle);
    row[tap] = weight;
    sum += weight;
  }
  for (let tap = 0; tap < taps; tap++) row[tap]! /= sum;
  return row;
}
