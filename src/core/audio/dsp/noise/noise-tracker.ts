/** Far below the quantisation noise of 16 bits. Keeps ratios and logarithms finite. */
export const TINY_POWER = 1e-9;

/** The signal-to-noise ratio that speech is taken to have where it is present (15 dB). */
const SPEECH_RATIO = 31;
/** Per window: the noise follows within about a third of a second. */
const RATE = 0.07;
const PRESENCE_RATE = 0.06;
/** "Speech" that stays this certain for seconds is a noise that has grown. */
const STUCK = 0.99;

/** Follows each cell's noise power by the probability that it holds no speech (after Gerkmann and Hendriks, 2012). */
export class NoiseTracker {
  readonly noise: Float32Array;
  private readonly presence: Float32Array;
  private windows = 0;

  constructor(cells: number) {
    this.noise = new Float32Array(cells);
    this.presence = new Float32Array(cells);
  }

  update(power: Float32Array): void {
    const { noise, presence } = this;
    const { exp } = Math;
    // The first windows are simply averaged, so a take needs no silent start.
    const starting = ++this.windows <= 4;
    const rate = Math.max(RATE, 1 / this.windows);
    const odds = 1 + SPEECH_RATIO;
    const slope = -SPEECH_RATIO / odds;
    for (let cell = 0, { length } = noise; cell < length; cell++) {
      const heard = power[cell]!;
      const known = noise[cell]!;
      let speech = starting ? 0 : 1 / (1 + odds * exp((slope * heard) / known));
      const before = presence[cell]!;
      presence[cell] = before + PRESENCE_RATE * (speech - before);
      if (before > STUCK && speech > STUCK) speech = STUCK;
      noise[cell] = known + rate * (1 - speech) * (heard - known);
    }
  }
}
