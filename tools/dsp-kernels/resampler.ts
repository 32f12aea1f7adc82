import { TAP_GROUP } from '@/core/audio/dsp/resampler-kernel';

const taps = Array.from({ length: TAP_GROUP }, (_, tap) => tap);

/** The newest sample goes into `slot`, so the oldest is in the slot behind it. */
const weightedSum = (lane: string, slot: number) =>
  taps.map((tap) => `${lane}${(slot + 1 + tap) % TAP_GROUP} * t${tap}`).join(' + ');

const takeSample = (slot: number) => `
    a${slot} = +input[from]!; b${slot} = +input[from + lead]!; from += 1;
    for (phase -= up; phase < up && early < steps; early += 1, phase += down) {
      const { ${taps.map((tap) => `t${tap}`).join(', ')} } = rows[exact ? phase : Math.round(phase * rowsPerPhase)]!;
      const a = ${weightedSum('a', slot)};
      const b = ${weightedSum('b', slot)};
      if (!add) { output[early] = a; output[early + gap] = b; }
      else { output[early + gap]! += b; if (early < gap) output[early]! += a; }
    }`;

export const RESAMPLER_KERNEL = `import type { Kernel, Taps } from './resampler-kernel';

/**
 * Applies one group of taps, to replace \`output\` or add to it. The samples stay in a ring of variables, so each is read
 * once. The phases repeat, so an early (a) and a late (b) part of the block are filtered side by side and share each row.
 */
// prettier-ignore
export function applyTaps(kernel: Kernel, rows: Taps[], firstPhase: number, input: Float32Array, output: Float32Array, add: boolean): void {
  const up = +kernel.up, down = +kernel.down, count = +output.length;
  const rowsPerPhase = (rows.length - 1) / up, exact = rowsPerPhase === 1;
  const periods = +Math.floor(count / up / 2), gap = periods * up, lead = periods * down, steps = count - gap;
  let ${taps
    .slice(1)
    .map((tap) => `a${tap} = 0, b${tap} = 0`)
    .join(', ')};
  for (let from = 0, early = 0, phase = +firstPhase + ${TAP_GROUP} * up; early < steps;) {${taps
    .map(takeSample)
    .join('')
    .replace(/a0 = (.*?); b0 =/, 'const a0 = $1, b0 =')}
  }
}
`;
