import { HighPass } from '../high-pass';
import type { SampleSink, Stage } from '../stage';
import { createSpectrum, HOP, Stft, WINDOW } from '../stft';
import { Features } from './features';
import { speechGains, spreadOverBins, trebleGains } from './gains';
import { CELLS, LOOKAHEAD } from './layout';
import { Network } from './network';
import { packedLayers } from './packed-layer';
import trained from './weights.json';

/** One hop of overlap and the look-ahead. This much of the output lies before the input's start and is left out. */
const DELAY = (1 + LOOKAHEAD) * HOP;

/** Noise reduction: a high-pass, then a gain for every part of the spectrum. It holds back 93 ms at most. */
export class NoiseSuppressor implements Stage {
  private readonly highPass = new HighPass();
  private readonly stft = new Stft();
  private readonly features = new Features();
  private readonly network = new Network(packedLayers(trained));
  private readonly window = new Float32Array(WINDOW);
  /** Newest first. */
  private readonly spectra = Array.from({ length: LOOKAHEAD + 1 }, () => createSpectrum());
  private readonly cellGains = new Float32Array(CELLS);
  private readonly binGains = new Float32Array(HOP);
  private readonly overlap = new Float32Array(HOP);
  private readonly output = new Float32Array(HOP);
  private received = 0;
  private produced = -DELAY;

  constructor(private readonly sink: SampleSink) {}

  push(samples: Float32Array): void {
    for (let at = 0; at < samples.length;) {
      const filled = HOP + (this.received % HOP);
      const part = this.window.subarray(filled, filled + samples.length - at);
      part.set(samples.subarray(at, (at += part.length)));
      this.highPass.apply(part);
      this.received += part.length;
      if (this.received % HOP === 0) this.step();
    }
  }

  /** What has been learnt about the noise stays. */
  flush(): void {
    if (this.received === 0) return;
    while (this.produced < this.received) this.step();
    this.received = 0;
    this.produced = -DELAY;
  }

  private step(): void {
    const { window, spectra, features, cellGains, binGains, output } = this;
    const newest = spectra.pop()!;
    spectra.unshift(newest);
    this.stft.analyse(window, newest);
    window.set(window.subarray(HOP));
    window.fill(0, HOP);

    features.update(newest);
    this.network.step(features.bands);
    speechGains(this.network.curves, features, cellGains);
    trebleGains(features, cellGains);
    spreadOverBins(cellGains, binGains);
    this.stft.synthesise(spectra[LOOKAHEAD]!, binGains, this.overlap, output);

    const start = this.produced;
    this.produced += HOP;
    if (start >= 0) this.sink(output.subarray(0, this.received - start));
  }
}
