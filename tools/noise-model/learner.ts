import { FEATURES, Features } from '@/core/audio/dsp/noise/features';
import { LOOKAHEAD, SPEECH_BINS } from '@/core/audio/dsp/noise/layout';
import { addWeighted, CURVES, MEMORY, Network, SUMMARY } from '@/core/audio/dsp/noise/network';
import { createSpectrum } from '@/core/audio/dsp/stft';
import { judge } from './loss';
import { Scene, type Library } from './scenes';
import { exactLayer, type Columns } from './weights';

/** Errors are traced back through this many windows, about a second. */
const SPAN = 40;
const WIDTH = SUMMARY + MEMORY;

const rows = (count: number, width: number) => Array.from({ length: count }, () => new Float32Array(width));

/** What each layer was given in each window of a span, and the loss's slope for each of its outputs. */
const inputs = [rows(SPAN, FEATURES), rows(SPAN, WIDTH), rows(SPAN, WIDTH)] as const;
const slopes = [rows(SPAN, SUMMARY), rows(SPAN, 2 * MEMORY), rows(SPAN, CURVES)] as const;
const gates = rows(SPAN, 2 * MEMORY);

/** Listens to one scene with the app's own features and network, and works out how the weights should change. */
export class Listener {
  private readonly scene: Scene;
  private readonly features = new Features();
  private readonly network: Network;
  /** Newest first. */
  private readonly windows = Array.from({ length: LOOKAHEAD + 1 }, () => ({
    speech: createSpectrum(SPEECH_BINS),
    mix: createSpectrum(SPEECH_BINS),
  }));
  private position = 0;

  constructor(
    library: Library,
    private readonly layers: Columns[],
  ) {
    this.scene = new Scene(library);
    this.network = new Network(layers.map(exactLayer));
  }

  get finished(): boolean {
    return this.position + SPAN > this.scene.length;
  }

  /** Hears the next span, adds to `gradient`, and returns the mean loss. */
  learn(gradient: Columns[]): number {
    const loss = this.forward();
    this.backward();
    gradient.forEach((columns, layer) => accumulate(columns, inputs[layer]!, slopes[layer]!));
    return loss / SPAN;
  }

  private forward(): number {
    const { scene, features, network, windows } = this;
    let loss = 0;
    for (let t = 0; t < SPAN; t++) {
      const newest = windows.pop()!;
      windows.unshift(newest);
      scene.render(this.position++, newest.speech, newest.mix);
      features.update(newest.mix);
      network.step(features.bands);
      inputs[0][t]!.set(features.bands);
      inputs[1][t]!.set(network.recurrentInput);
      inputs[2][t]!.set(network.outputInput);
      gates[t]!.set(network.gates);
      if (this.position <= LOOKAHEAD) slopes[2][t]!.fill(0);
      else loss += judge(network.curves, features, windows[LOOKAHEAD]!, scene.snrDb, slopes[2][t]!);
    }
    return loss;
  }

  private backward(): void {
    const byMemory = new Float32Array(MEMORY);
    const byInput = new Float32Array(WIDTH);
    for (const row of slopes[0]) row.fill(0);
    for (let t = SPAN - 1; t >= 0; t--) {
      traceBack(this.layers[2]!, slopes[2][t]!, byInput);
      if (t >= LOOKAHEAD) slopes[0][t - LOOKAHEAD]!.set(byInput.subarray(0, SUMMARY));
      const [given, gated, byGates, bySummary] = [inputs[1][t]!, gates[t]!, slopes[1][t]!, slopes[0][t]!];
      for (let i = 0; i < MEMORY; i++) {
        const slope = byMemory[i]! + byInput[SUMMARY + i]!;
        const gate = gated[i]!;
        const candidate = gated[MEMORY + i]!;
        byGates[i] = slope * (candidate - given[SUMMARY + i]!) * gate * (1 - gate);
        byGates[MEMORY + i] = slope * gate * (1 - candidate * candidate);
        byMemory[i] = slope * (1 - gate);
      }
      traceBack(this.layers[1]!, byGates, byInput);
      for (let i = 0; i < MEMORY; i++) byMemory[i]! += byInput[SUMMARY + i]!;
      for (let i = 0; i < SUMMARY; i++) bySummary[i] = (bySummary[i]! + byInput[i]!) * (1 - given[i]! * given[i]!);
    }
  }
}

function traceBack(columns: Columns, byOutput: Float32Array, byInput: Float32Array): void {
  // prettier-ignore
  for (let i = 0; i < byInput.length; i += 4) {
    const a = columns[i]!, b = columns[i + 1]!, c = columns[i + 2]!, d = columns[i + 3]!;
    let sumA = 0, sumB = 0, sumC = 0, sumD = 0;
    for (let j = 0; j < byOutput.length; j++) {
      const slope = byOutput[j]!;
      sumA += a[j]! * slope; sumB += b[j]! * slope; sumC += c[j]! * slope; sumD += d[j]! * slope;
    }
    byInput[i] = sumA; byInput[i + 1] = sumB; byInput[i + 2] = sumC; byInput[i + 3] = sumD;
  }
}

function accumulate(columns: Columns, given: Float32Array[], byOutput: Float32Array[]): void {
  const overTime = new Float32Array(SPAN);
  columns.forEach((column, input) => {
    const isBias = input === columns.length - 1;
    for (let t = 0; t < SPAN; t++) overTime[t] = isBias ? 1 : given[t]![input]!;
    addWeighted(byOutput, overTime, column);
  });
}
