import { Fft } from '../fft';
import { FRAME_SAMPLES } from '../grid';

const HALF = FRAME_SAMPLES / 2;
/** The standard's transform has a factor of 2, and its samples are 16-bit numbers. */
const GAIN = 2 * 32768;

/** The sum of the squared lines for a signal whose mean square is 1. */
export const FULL_SCALE_ENERGY = (GAIN * FRAME_SAMPLES) ** 2 / 2;

const table = (value: (index: number) => number): Float64Array =>
  new Float64Array(HALF).map((_, index) => value(index));
const windowAngle = (index: number): number => (Math.PI * (index + 0.5)) / (2 * FRAME_SAMPLES);
const twiddleAngle = (index: number): number => (Math.PI * (index + 0.125)) / FRAME_SAMPLES;

const createTables = () => ({
  fft: new Fft(HALF),
  windowLow: table((index) => GAIN * Math.sin(windowAngle(index))),
  windowHigh: table((index) => GAIN * Math.cos(windowAngle(index))),
  cos: table((index) => Math.cos(twiddleAngle(index))),
  sin: table((index) => Math.sin(twiddleAngle(index))),
});
let sharedTables: ReturnType<typeof createTables> | undefined;

/** NaN becomes silence. */
const clip = (sample: number): number => (sample > 0 ? 1 : sample < 0 ? -1 : 0);

/** The sine-windowed MDCT of each frame together with the one before it. */
export class Mdct {
  private readonly tables = (sharedTables ??= createTables());
  private readonly overlap = new Float32Array(HALF);
  private readonly re = new Float32Array(HALF);
  private readonly im = new Float32Array(HALF);

  /** Fills `spectrum`, which may be shorter than a frame. */
  transform(frame: Float32Array, spectrum: Float32Array): void {
    const { re, im } = this;
    const { fft, cos, sin } = this.tables;
    this.fold(frame);
    fft.transform(re, im);
    for (let line = 0, up = 0, down = HALF - 1, end = spectrum.length; line < end; line += 2, up++, down--) {
      spectrum[line] = re[up]! * cos[up]! + im[up]! * sin[up]!;
      spectrum[line + 1] = re[down]! * sin[down]! - im[down]! * cos[down]!;
    }
  }

  /** Windows, folds and turns the samples in one pass, keeping the half that the next transform needs. */
  private fold(frame: Float32Array): void {
    const { re, im, overlap } = this;
    const { windowLow, windowHigh, cos, sin } = this.tables;
    let even = true;
    for (let index = 0, mirror = FRAME_SAMPLES - 1, up = HALF / 2, down = up - 1; index < mirror; index++, mirror--) {
      let early = frame[index]!;
      let late = frame[mirror]!;
      if (!(early * early <= 1)) early = clip(early);
      if (!(late * late <= 1)) late = clip(late);
      const low = windowLow[index]!;
      const high = windowHigh[index]!;
      const current = -(early * high + late * low);
      const previous = overlap[index]!;
      overlap[index] = early * low - late * high;

      const to = even ? up++ : down--;
      const x = even ? previous : current;
      const y = even ? current : previous;
      const c = cos[to]!;
      const s = sin[to]!;
      re[to] = x * c + y * s;
      im[to] = y * c - x * s;
      even = !even;
    }
  }
}
