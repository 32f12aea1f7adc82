import { addWeighted, LAYER_SIZES, type Layer } from '@/core/audio/dsp/noise/network';

export const WEIGHT_COUNT = LAYER_SIZES.reduce((count, [inputs, outputs]) => count + (inputs + 1) * outputs, 0);

/** A layer's weights: one column for each input, and the biases last. */
export type Columns = Float32Array[];

export function splitIntoLayers(weights: Float32Array): Columns[] {
  let at = 0;
  return LAYER_SIZES.map(([inputs, outputs]) =>
    Array.from({ length: inputs + 1 }, () => weights.subarray(at, (at += outputs))),
  );
}

/** Follows the weights as they are trained, and rounds nothing. */
export function exactLayer(columns: Columns): Layer {
  return (input, output) => {
    output.set(columns[input.length]!);
    addWeighted(columns, input, output);
  };
}
