// Trains the noise suppressor's network and writes its weights. See docs/sound.md.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { unpackDebian } from '../../test/support/servers/debian';
import { Listener } from './learner';
import { between } from './random';
import { buildLibrary, type Library } from './scenes';
import { loadVoices } from './voices';
import { splitIntoLayers, WEIGHT_COUNT } from './weights';

const PACKAGES = [
  ...['en', 'fr', 'it', 'ru'].map((language) => `asterisk-core-sounds-${language}-g722`),
  'klettres-data',
  'ktuberling-data',
];
const SCENES_AT_ONCE = 12;
const PEAK_RATE = 0.005;
const WARM_UP_STEPS = 100;
const WEIGHT_DECAY = 0.02;
/** Weights are stored as whole numbers of this many parts. */
const SCALE = 1024;

function initialWeights(): Float32Array {
  const weights = new Float32Array(WEIGHT_COUNT);
  const layers = splitIntoLayers(weights);
  for (const column of layers.flatMap((columns) => columns.slice(0, -1))) {
    column.set(column.map(() => between(-0.1, 0.1)));
  }
  // Half of the memory starts out slow, and gains start out rising with a cell's height above the noise.
  const gateBiases = layers[1]!.at(-1)!;
  gateBiases.fill(-2.5, 0, gateBiases.length / 4);
  const curveBiases = layers[2]!.at(-1)!;
  curveBiases.set(curveBiases.map((_, i) => [-1, 1.2, 0.8][i % 3]!));
  return weights;
}

/** Adam with weight decay. Gradients are scaled to one length, so that no odd scene throws the weights off. */
function* train(library: Library, weights: Float32Array, steps: number): Generator<number> {
  const layers = splitIntoLayers(weights);
  const gradient = new Float32Array(WEIGHT_COUNT);
  const gradientLayers = splitIntoLayers(gradient);
  const mean = new Float64Array(WEIGHT_COUNT);
  const square = new Float64Array(WEIGHT_COUNT);
  let listeners = Array.from({ length: SCENES_AT_ONCE }, () => new Listener(library, layers));
  for (let step = 1; step <= steps; step++) {
    gradient.fill(0);
    listeners = listeners.map((listener) => (listener.finished ? new Listener(library, layers) : listener));
    const loss = listeners.reduce((sum, listener) => sum + listener.learn(gradientLayers), 0);
    const norm = Math.sqrt(gradient.reduce((sum, slope) => sum + slope * slope, 1e-12));
    const rate = PEAK_RATE * Math.min(step / WARM_UP_STEPS, 1 - step / steps);
    const settled = 1 - 0.995 ** step;
    for (let i = 0; i < WEIGHT_COUNT; i++) {
      const slope = gradient[i]! / norm;
      mean[i]! += 0.1 * (slope - mean[i]!);
      square[i]! += 0.005 * (slope * slope - square[i]!);
      weights[i]! -= rate * (mean[i]! / Math.sqrt(square[i]! / settled + 1e-16) + WEIGHT_DECAY * weights[i]!);
    }
    yield loss / SCENES_AT_ONCE;
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      steps: { type: 'string', default: '13000' },
      out: { type: 'string', default: 'src/core/audio/dsp/noise/weights.json' },
    },
  });
  const share = path.join((await unpackDebian(...PACKAGES)).root, 'usr/share');
  const readers = loadVoices(path.join(share, 'asterisk/sounds'), 300);
  const others = ['klettres', 'ktuberling/sounds'].flatMap((folder) => loadVoices(path.join(share, folder), 60));
  console.log(`${readers.length + others.length} voices`);
  const weights = initialWeights();
  let step = 0;
  let recentLoss = 0;
  for (const loss of train(buildLibrary(readers, others), weights, Number(values.steps))) {
    recentLoss += loss / 500;
    if (++step % 500 !== 0 && step < Number(values.steps)) continue;
    console.log(`step ${step}: loss ${recentLoss.toFixed(4)}`);
    recentLoss = 0;
    const parts = Array.from(weights, (weight) => Math.round(weight * SCALE));
    writeFileSync(values.out, JSON.stringify({ scale: SCALE, parts }));
  }
}

void main();
