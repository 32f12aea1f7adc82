import { expect, test } from 'vitest';
import { exactLayer, splitIntoLayers } from '../../../../../tools/noise-model/weights';
import { LAYER_SIZES } from './network';
import { packedLayers } from './packed-layer';
import trained from './weights.json';

const exact = splitIntoLayers(new Float32Array(trained.parts).map((part) => part / trained.scale));

test.each([0, 1, 2])(
  'layer %i gives the sums that it was trained with, also for the inputs that drive it hardest',
  (layer) => {
    const [inputs, outputs] = LAYER_SIZES[layer];
    const packed = packedLayers(trained)[layer];
    // Features stay within a few units, and the later layers' inputs within one.
    const strength = layer === 0 ? 4 : 1;
    for (let hardest = 0; hardest < outputs; hardest++) {
      const input = new Float32Array(inputs).map((_, i) => strength * Math.tanh(30 * exact[layer][i][hardest]));
      const [got, wanted] = [new Float32Array(outputs), new Float32Array(outputs)];
      packed(input, got);
      exactLayer(exact[layer])(input, wanted);
      expect(Math.max(...got.map((sum, i) => Math.abs(sum - wanted[i])))).toBeLessThan(0.03);
    }
  },
);
