import type { Features } from './features';
import { BAND_CELLS, BANDS, CELL_BINS, CELLS, SPEECH_CELLS } from './layout';

/** Noise is turned down by 26 dB at most. An even bed of it remains, which masks stray peaks and keeps a room alive. */
export const MIN_GAIN = 0.05;

/** The cells from 5.9 to 7.5 kHz, which tell whether the sound above them is a voice. */
const TOP_CELL = BAND_CELLS[BANDS - 2]!;

/** Fills the gains of the cells up to 7.5 kHz. The network's three curves run straight from one band edge to the next. */
export function speechGains(curves: Float32Array, { height, heightAround }: Features, gains: Float32Array): void {
  const { exp } = Math;
  const floor = MIN_GAIN;
  for (let band = 0, cell = 0; band < BANDS; band++) {
    const end = BAND_CELLS[band + 1]!;
    const width = end - cell;
    let offset = curves[3 * band]!;
    let own = curves[3 * band + 1]!;
    let around = curves[3 * band + 2]!;
    const offsetStep = (curves[3 * band + 3]! - offset) / width;
    const ownStep = (curves[3 * band + 4]! - own) / width;
    const aroundStep = (curves[3 * band + 5]! - around) / width;
    for (; cell < end; cell++, offset += offsetStep, own += ownStep, around += aroundStep) {
      gains[cell] = floor + (1 - floor) / (1 + exp(-offset - own * height[cell]! - around * heightAround[cell]!));
    }
  }
}

/** Above the network's range a cell passes as far as the voice just below it does, and it stands above its own noise. */
export function trebleGains({ power, noise }: Features, gains: Float32Array): void {
  let voice = 0;
  for (let cell = TOP_CELL; cell < SPEECH_CELLS; cell++) voice += gains[cell]! / (SPEECH_CELLS - TOP_CELL);
  for (let cell = SPEECH_CELLS; cell < CELLS; cell++) {
    gains[cell] = Math.max(MIN_GAIN, voice * (1 - noise[cell]! / Math.max(power[cell]!, noise[cell]!)));
  }
}

export function spreadOverBins(cellGains: Float32Array, binGains: Float32Array): void {
  const edges = CELL_BINS;
  for (let cell = 0, bin = edges[0]!; cell < CELLS; cell++) {
    const gain = cellGains[cell]!;
    const end = edges[cell + 1]!;
    if (cell >= SPEECH_CELLS) binGains.fill(gain, bin, (bin = end));
    while (bin < end) binGains[bin++] = gain;
  }
}
