import { FEATURES } from './features';
import { BANDS, LOOKAHEAD } from './layout';

export const SUMMARY = 40;
export const MEMORY = 48;
/** At each band edge: an offset, and a weight for each of a cell's two heights. */
export const CURVES = 3 * (BANDS + 1);

/** Inputs and outputs of the three layers. Inputs come in multiples of eight. */
export const LAYER_SIZES = [
  [FEATURES, SUMMARY],
  [SUMMARY + MEMORY, 2 * MEMORY],
  [SUMMARY + MEMORY, CURVES],
] as const;

/** Fills `output` with the biases and the weighted sums of `input`. */
export type Layer = (input: Float32Array, output: Float32Array) => void;

type Floats = Float32Array | Float64Array;

/**
 * A small recurrent network. It sums each window up, mixes that into a gated memory, and from the memory and the
 * summary of LOOKAHEAD windows ago draws the curves that set that earlier window's gains.
 */
export class Network {
  readonly curves = new Float32Array(CURVES);
  /** The layers' inputs, a summary and then the memory, and the gates with their candidates. Training reads them. */
  readonly recurrentInput = new Float32Array(SUMMARY + MEMORY);
  readonly outputInput = new Float32Array(SUMMARY + MEMORY);
  readonly gates = new Float32Array(2 * MEMORY);
  private readonly memory = this.outputInput.subarray(SUMMARY);
  /** Newest first. */
  private readonly summaries = Array.from({ length: LOOKAHEAD + 1 }, () => new Float32Array(SUMMARY));

  constructor(private readonly layers: Layer[]) {}

  step(features: Float32Array): void {
    const { layers, gates, memory, summaries } = this;
    const { exp } = Math;
    const summary = summaries.pop()!;
    summaries.unshift(summary);
    layers[0]!(features, summary);
    for (let i = 0; i < SUMMARY; i++) summary[i] = 2 / (1 + exp(-2 * summary[i]!)) - 1;

    this.recurrentInput.set(summary);
    this.recurrentInput.set(memory, SUMMARY);
    layers[1]!(this.recurrentInput, gates);
    for (let i = 0; i < MEMORY; i++) {
      const gate = (gates[i] = 1 / (1 + exp(-gates[i]!)));
      const candidate = (gates[MEMORY + i] = 2 / (1 + exp(-2 * gates[MEMORY + i]!)) - 1);
      memory[i]! += gate * (candidate - memory[i]!);
    }

    this.outputInput.set(summaries[LOOKAHEAD]!);
    layers[2]!(this.outputInput, this.curves);
  }
}

/** Adds each column, times its factor, to `sum`. Eight at a time, because an interpreter pays for every access. */
export function addWeighted(columns: Floats[], factors: Float32Array, sum: Floats): void {
  const { length } = sum;
  // prettier-ignore
  for (let i = 0, count = factors.length; i < count; i += 8) {
    const a = columns[i]!, b = columns[i + 1]!, c = columns[i + 2]!, d = columns[i + 3]!;
    const e = columns[i + 4]!, f = columns[i + 5]!, g = columns[i + 6]!, h = columns[i + 7]!;
    const fa = +factors[i]!, fb = +factors[i + 1]!, fc = +factors[i + 2]!, fd = +factors[i + 3]!;
    const fe = +factors[i + 4]!, ff = +factors[i + 5]!, fg = +factors[i + 6]!, fh = +factors[i + 7]!;
    for (let j = 0; j < length; j++) {
      sum[j]! += a[j]! * fa + b[j]! * fb + (c[j]! * fc + d[j]! * fd) + (e[j]! * fe + f[j]! * ff + (g[j]! * fg + h[j]! * fh));
    }
  }
}
