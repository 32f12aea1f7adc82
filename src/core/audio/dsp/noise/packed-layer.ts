import { addWeighted, LAYER_SIZES, type Layer } from './network';

/** Inputs are rounded to this many parts, so that every sum is a whole number. */
const INPUT_SCALE = 256;
/** A double holds two signed whole numbers of 26 bits exactly: one times this, plus the other. */
const LANE = 2 ** 27;
/** Adding this and taking it away again rounds a double to a whole number, without a call. */
const ROUNDER = 1.5 * 2 ** 52;

/** The network's layers from the stored weights. */
export function packedLayers({ parts, scale }: { parts: readonly number[]; scale: number }): Layer[] {
  let at = 0;
  return LAYER_SIZES.map(([inputs, outputs]) =>
    packedLayer(parts.slice(at, (at += (inputs + 1) * outputs)), inputs, outputs, scale),
  );
}

/**
 * A layer with whole-number weights that packs two outputs into each double, so that one access and one
 * multiplication serve both. `weights` holds a column for each input and then the biases, all times `scale`.
 */
function packedLayer(weights: readonly number[], inputs: number, outputs: number, scale: number): Layer {
  const pairs = Math.ceil(outputs / 2);
  const columns = Array.from({ length: inputs + 1 }, (_, input) => {
    const column = new Float64Array(pairs);
    for (let output = 0, first = input * outputs; output < outputs; output += 2) {
      column[output / 2] = weights[first + output]! * LANE + (output + 1 < outputs ? weights[first + output + 1]! : 0);
    }
    return column;
  });
  const biases = columns[inputs]!.map((pair) => pair * INPUT_SCALE);
  const rounded = new Float32Array(inputs);
  const sums = new Float64Array(pairs);
  const unit = 1 / (scale * INPUT_SCALE);

  return (input, output) => {
    for (let i = 0; i < inputs; i++) rounded[i] = input[i]! * INPUT_SCALE + ROUNDER - ROUNDER;
    sums.set(biases);
    addWeighted(columns, rounded, sums);
    for (let pair = 0, at = 0; pair < pairs; pair++) {
      const sum = sums[pair]!;
      const high = sum / LANE + ROUNDER - ROUNDER;
      output[at++] = high * unit;
      if (at < outputs) output[at++] = (sum - high * LANE) * unit;
    }
  };
}
