// Written by `npm run generate:dsp`. Change tools/dsp-kernels/ instead.
import type { Kernel, Taps } from './resampler-kernel';

/**
 * Applies one group of taps, to replace `output` or add to it. The samples stay in a ring of variables, so each is read
 * once. The phases repeat, so an early (a) and a late (b) part of the block are filtered side by side and share each row.
 */
// prettier-ignore
export function applyTaps(kernel: Kernel, rows: Taps[], firstPhase: number, input: Float32Array, output: Float32Array, add: boolean): void {
  const up = +kernel.up, down = +kernel.down, count = +output.length;
  const rowsPerPhase = (rows.length - 1) / up, exact = rowsPerPhase === 1;
  const periods = +Math.floor(count / up / 2), gap = periods * up, lead = periods * down, steps = count - gap;
  let a1 = 0, b1 = 0, a2 = 0, b2 = 0, a3 = 0, b3 = 0, a4 = 0, b4 = 0, a5 = 0, b5 = 0, a6 = 0, b6 = 0, a7 = 0, b7 = 0, a8 = 0, b8 = 0, a9 = 0, b9 = 0, a10 = 0, b10 = 0, a11 = 0, b11 = 0;
  for (let from = 0, early = 0, phase = +firstPhase + 12 * up; early < steps;) {
    const a0 = +input[from]!, b0 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a1 * t0 + a2 * t1 + a3 * t2 + a4 * t3 + a5 * t4 + a6 * t5 + a7 * t6 + a8 * t7 + a9 * t8 + a10 * t9 + a11 * t10 + a0 * t11;
      const b = b1 * t0 + b2 * t1 + b3 * t2 + b4 * t3 + b5 * t4 + b6 * t5 + b7 * t6 + b8 * t7 + b9 * t8 + b10 * t9 + b11 * t10 + b0 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
    a1 = +input[from]!; b1 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a2 * t0 + a3 * t1 + a4 * t2 + a5 * t3 + a6 * t4 + a7 * t5 + a8 * t6 + a9 * t7 + a10 * t8 + a11 * t9 + a0 * t10 + a1 * t11;
      const b = b2 * t0 + b3 * t1 + b4 * t2 + b5 * t3 + b6 * t4 + b7 * t5 + b8 * t6 + b9 * t7 + b10 * t8 + b11 * t9 + b0 * t10 + b1 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
    a2 = +input[from]!; b2 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a3 * t0 + a4 * t1 + a5 * t2 + a6 * t3 + a7 * t4 + a8 * t5 + a9 * t6 + a10 * t7 + a11 * t8 + a0 * t9 + a1 * t10 + a2 * t11;
      const b = b3 * t0 + b4 * t1 + b5 * t2 + b6 * t3 + b7 * t4 + b8 * t5 + b9 * t6 + b10 * t7 + b11 * t8 + b0 * t9 + b1 * t10 + b2 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
    a3 = +input[from]!; b3 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a4 * t0 + a5 * t1 + a6 * t2 + a7 * t3 + a8 * t4 + a9 * t5 + a10 * t6 + a11 * t7 + a0 * t8 + a1 * t9 + a2 * t10 + a3 * t11;
      const b = b4 * t0 + b5 * t1 + b6 * t2 + b7 * t3 + b8 * t4 + b9 * t5 + b10 * t6 + b11 * t7 + b0 * t8 + b1 * t9 + b2 * t10 + b3 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
    a4 = +input[from]!; b4 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a5 * t0 + a6 * t1 + a7 * t2 + a8 * t3 + a9 * t4 + a10 * t5 + a11 * t6 + a0 * t7 + a1 * t8 + a2 * t9 + a3 * t10 + a4 * t11;
      const b = b5 * t0 + b6 * t1 + b7 * t2 + b8 * t3 + b9 * t4 + b10 * t5 + b11 * t6 + b0 * t7 + b1 * t8 + b2 * t9 + b3 * t10 + b4 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
    a5 = +input[from]!; b5 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a6 * t0 + a7 * t1 + a8 * t2 + a9 * t3 + a10 * t4 + a11 * t5 + a0 * t6 + a1 * t7 + a2 * t8 + a3 * t9 + a4 * t10 + a5 * t11;
      const b = b6 * t0 + b7 * t1 + b8 * t2 + b9 * t3 + b10 * t4 + b11 * t5 + b0 * t6 + b1 * t7 + b2 * t8 + b3 * t9 + b4 * t10 + b5 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
    a6 = +input[from]!; b6 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a7 * t0 + a8 * t1 + a9 * t2 + a10 * t3 + a11 * t4 + a0 * t5 + a1 * t6 + a2 * t7 + a3 * t8 + a4 * t9 + a5 * t10 + a6 * t11;
      const b = b7 * t0 + b8 * t1 + b9 * t2 + b10 * t3 + b11 * t4 + b0 * t5 + b1 * t6 + b2 * t7 + b3 * t8 + b4 * t9 + b5 * t10 + b6 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
    a7 = +input[from]!; b7 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a8 * t0 + a9 * t1 + a10 * t2 + a11 * t3 + a0 * t4 + a1 * t5 + a2 * t6 + a3 * t7 + a4 * t8 + a5 * t9 + a6 * t10 + a7 * t11;
      const b = b8 * t0 + b9 * t1 + b10 * t2 + b11 * t3 + b0 * t4 + b1 * t5 + b2 * t6 + b3 * t7 + b4 * t8 + b5 * t9 + b6 * t10 + b7 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
    a8 = +input[from]!; b8 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a9 * t0 + a10 * t1 + a11 * t2 + a0 * t3 + a1 * t4 + a2 * t5 + a3 * t6 + a4 * t7 + a5 * t8 + a6 * t9 + a7 * t10 + a8 * t11;
      const b = b9 * t0 + b10 * t1 + b11 * t2 + b0 * t3 + b1 * t4 + b2 * t5 + b3 * t6 + b4 * t7 + b5 * t8 + b6 * t9 + b7 * t10 + b8 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
    a9 = +input[from]!; b9 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a10 * t0 + a11 * t1 + a0 * t2 + a1 * t3 + a2 * t4 + a3 * t5 + a4 * t6 + a5 * t7 + a6 * t8 + a7 * t9 + a8 * t10 + a9 * t11;
      const b = b10 * t0 + b11 * t1 + b0 * t2 + b1 * t3 + b2 * t4 + b3 * t5 + b4 * t6 + b5 * t7 + b6 * t8 + b7 * t9 + b8 * t10 + b9 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
    a10 = +input[from]!; b10 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a11 * t0 + a0 * t1 + a1 * t2 + a2 * t3 + a3 * t4 + a4 * t5 + a5 * t6 + a6 * t7 + a7 * t8 + a8 * t9 + a9 * t10 + a10 * t11;
      const b = b11 * t0 + b0 * t1 + b1 * t2 + b2 * t3 + b3 * t4 + b4 * t5 + b5 * t6 + b6 * t7 + b7 * t8 + b8 * t9 + b9 * t10 + b10 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
    a11 = +input[from]!; b11 = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { t0, t1, t2, t3, t4, t5, t6, t7, t8, t9, t10, t11 } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = a0 * t0 + a1 * t1 + a2 * t2 + a3 * t3 + a4 * t4 + a5 * t5 + a6 * t6 + a7 * t7 + a8 * t8 + a9 * t9 + a10 * t10 + a11 * t11;
      const b = b0 * t0 + b1 * t1 + b2 * t2 + b3 * t3 + b4 * t4 + b5 * t5 + b6 * t6 + b7 * t7 + b8 * t8 + b9 * t9 + b10 * t10 + b11 * t11;
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }
  }
}
