import { clip } from '../dsp/levels';
import { Fft } from '../fft';
import { FRAME_SAMPLES } from '../grid';

const HALF = FRAME_SAMPLES / 2;
/** The standard's transform has a factor of 2, and its samples are 16-bit numbers. */
const GAIN = 2 * 32768;

/** The sum of the squared lines for a signal whose mean square is 1. */
export const FULL_SCALE_ENERGY = (GAIN * FRAME_SAMPLES) ** 2 / 2;

/** The window and the twiddles are sines of evenly growing angles. Turning a pair costs less than reading it. */
const STEP = Math.PI / FRAME_SAMPLES;
const twiddleAngle = (index: number): number => STEP * (index + 0.125);

/** The sine-windowed MDCT of each frame together with the one before it. */
export class Mdct {
  private readonly fft = new Fft(512);
  private readonly overlap = new Float32Array(HALF);
  private readonly re = new Float32Array(HALF);
  private readonly im = new Float32Array(HALF);

  /** Fills `spectrum`, which may be shorter than a frame. */
  // prettier-ignore
  transform(frame: Float32Array, spectrum: Float32Array): void {
    const { re, im } = this;
    const { cos, sin } = Math;
    this.fold(frame);
    this.fft.transform(re, im);
    const stepCos = +cos(STEP), stepSin = +sin(STEP);
    let upCos = +cos(twiddleAngle(0)), upSin = +sin(twiddleAngle(0));
    let downCos = +cos(twiddleAngle(HALF - 1)), downSin = +sin(twiddleAngle(HALF - 1));
    for (let line = 0, up = 0, down = HALF - 1, end = spectrum.length; line < end; up++, down--) {
      spectrum[line++] = re[up]! * upCos + im[up]! * upSin;
      spectrum[line++] = re[down]! * downSin - im[down]! * downCos;
      const nextUp = upCos * stepCos - upSin * stepSin, nextDown = downCos * stepCos + downSin * stepSin;
      upSin = upSin * stepCos + upCos * stepSin; upCos = nextUp;
      downSin = downSin * stepCos - downCos * stepSin; downCos = nextDown;
    }
  }

  /** Windows, folds and turns the samples in one pass, keeping the half that the next transform needs. */
  // prettier-ignore
  private fold(frame: Float32Array): void {
    const { re, im, overlap } = this;
    const { cos, sin } = Math;
    const stepCos = +cos(STEP / 2), stepSin = +sin(STEP / 2);
    let low = GAIN * +sin(STEP / 4), high = GAIN * +cos(STEP / 4);
    // The points are filled from the middle outwards, by turns above and below it.
    let up = HALF / 2, down = up - 1, upward = true;
    const turnCos = +cos(STEP), turnSin = +sin(STEP);
    let upCos = +cos(twiddleAngle(up)), upSin = +sin(twiddleAngle(up));
    let downCos = +cos(twiddleAngle(down)), downSin = +sin(twiddleAngle(down));
    for (let index = 0, mirror = FRAME_SAMPLES - 1; index < mirror; index++, mirror--, upward = !upward) {
      let early = +frame[index]!, late = +frame[mirror]!;
      if (!(early * early <= 1)) early = +clip(early);
      if (!(late * late <= 1)) late = +clip(late);
      const current = -(early * high + late * low), previous = +overlap[index]!;
      overlap[index] = early * low - late * high;
      const nextHigh = high * stepCos - low * stepSin;
      low = low * stepCos + high * stepSin; high = nextHigh;
      if (upward) {
        re[up] = previous * upCos + current * upSin;
        im[up++] = current * upCos - previous * upSin;
        const next = upCos * turnCos - upSin * turnSin;
        upSin = upSin * turnCos + upCos * turnSin; upCos = next;
      } else {
        re[down] = current * downCos + previous * downSin;
        im[down--] = previous * downCos - current * downSin;
        const next = downCos * turnCos + downSin * turnSin;
        downSin = downSin * turnCos - downCos * turnSin; downCos = next;
      }
    }
  }
}
