import { SPEECH_BINS } from '@/core/audio/dsp/noise/layout';
import { createSpectrum, HOP, Stft, WINDOW, type Spectrum } from '@/core/audio/dsp/stft';
import { below, between, chance, fromDb, logBetween, pick, wander } from './random';
import { babble, clatter, hiss, hum, inRoom } from './sounds';
import { talk, type Voice } from './voices';

/** About 12 s. */
const TRACK_WINDOWS = 512;
const TRACK_SAMPLES = (TRACK_WINDOWS + 1) * HOP;

/** A sound, transformed once. Scenes are mixed from such spectra, which is far cheaper than mixing samples. */
interface Track {
  windows: Spectrum[];
  meanPower: Float32Array;
}

export type Library = Record<'speech' | 'hiss' | 'hum' | 'clatter' | 'babble', Track[]>;

export function buildLibrary(readers: Voice[], others: Voice[]): Library {
  const stft = new Stft();
  const tracks = (count: number, make: () => Float32Array) => Array.from({ length: count }, () => track(stft, make()));
  return {
    speech: tracks(700, () => {
      const dry = talk(pick(chance(0.6) ? readers : others), TRACK_SAMPLES, 3);
      return chance(0.5) ? inRoom(dry, between(-25, -6)) : dry;
    }),
    hiss: tracks(10, () => hiss(TRACK_SAMPLES)),
    hum: tracks(60, () => hum(TRACK_SAMPLES)),
    clatter: tracks(160, () => clatter(TRACK_SAMPLES)),
    babble: tracks(60, () => babble(TRACK_SAMPLES, [...readers, ...readers, ...readers, ...others])),
  };
}

function track(stft: Stft, sound: Float32Array): Track {
  const meanPower = new Float32Array(SPEECH_BINS);
  const whole = createSpectrum();
  const windows = Array.from({ length: TRACK_WINDOWS }, (_, index) => {
    stft.analyse(sound.subarray(index * HOP, index * HOP + WINDOW), whole);
    const { re, im } = whole;
    for (let bin = 0; bin < SPEECH_BINS; bin++) meanPower[bin]! += (re[bin]! ** 2 + im[bin]! ** 2) / TRACK_WINDOWS;
    return { re: re.slice(0, SPEECH_BINS), im: im.slice(0, SPEECH_BINS) };
  });
  return { windows, meanPower };
}

/** A track with a tone colour, a level and a course of its own. */
interface Source {
  track: Track;
  start: number;
  colour: Float32Array;
  course: Float32Array;
}

/** A tilt in decibels an octave above a corner, with hills and dips, scaled to a mean power of `levelDb`. */
function source(track: Track, course: Float32Array, levelDb: number, tiltDb: number, rippleDb: number): Source {
  const ripple = wander(100, logBetween(3, 20));
  const corner = logBetween(2, 50);
  const lowCut = logBetween(2.8, 11);
  const highCut = chance(0.15) ? between(155, 340) : Infinity;
  const colour = track.meanPower.map((_, bin) => {
    const shapeDb =
      (tiltDb / 2) * Math.log2(1 + (bin / corner) ** 2) + rippleDb * ripple[Math.floor(11 * Math.log2(1 + bin))]!;
    return fromDb(shapeDb) / Math.sqrt(1 + (lowCut / bin) ** 4) / (1 + (bin / highCut) ** 30);
  });
  const power = colour.reduce((sum, gain, bin) => sum + gain * gain * track.meanPower[bin]!, 1e-12);
  const gain = fromDb(levelDb) / Math.sqrt(power);
  return { track, start: below(TRACK_WINDOWS), colour: colour.map((value) => value * gain), course };
}

/** A random voice in a random place, window by window. The voice has a mean power of about 1. */
export class Scene {
  readonly length = 150 + below(700);
  readonly snrDb = chance(0.17) ? between(14, 50) : between(-4, 14);
  private readonly voice: Source;
  private readonly noises: Source[];

  constructor(library: Library) {
    const steady = new Float32Array(this.length).fill(1);
    const silentStart = chance(0.5) ? below(120) : 0;
    const speaking = steady.map((_, i) => Math.max(0, Math.min(1, (i - silentStart + 2) / 3)));
    this.voice = source(pick(library.speech), speaking, 0, between(-1.5, 3), between(0, 8));

    const main = pick(['hiss', 'hiss', 'hiss', 'hiss', 'babble', 'babble', 'clatter', 'clatter', 'hum'] as const);
    const extras = (['hiss', 'hum', 'clatter', 'babble'] as const).filter(() => chance(0.3));
    this.noises = [main, ...extras].map((kind, index) => {
      const levelDb = -this.snrDb - (index === 0 ? 0 : between(2, 20));
      const tiltDb = kind === 'hiss' ? between(-11, 1) : kind === 'clatter' ? between(-4, 4) : between(-4, 1);
      return source(pick(library[kind]), this.changingLevel(), levelDb, tiltDb, between(0, 10));
    });
    this.noises.push(source(pick(library.hiss), steady, -this.snrDb - between(15, 45), between(-6, 0), 3));
  }

  render(index: number, speech: Spectrum, mix: Spectrum): void {
    speech.re.fill(0);
    speech.im.fill(0);
    add(this.voice, index, speech);
    mix.re.set(speech.re);
    mix.im.set(speech.im);
    for (const noise of this.noises) add(noise, index, mix);
  }

  /** Swells like passing traffic, flutters like wind, and now and then starts or stops at once. */
  private changingLevel(): Float32Array {
    const swellDb = chance(0.6) ? between(0, 2) : between(2, 9);
    const flutterDb = chance(0.8) ? between(0, 1.5) : between(1, 5);
    const flutter = wander(this.length, between(2, 12));
    const stepAt = chance(0.15) ? below(this.length) : 0;
    const fallsSilent = stepAt > 0 && chance(0.3);
    return wander(this.length, logBetween(25, 250)).map((swell, i) =>
      fromDb(swellDb * (swell - 0.2) + flutterDb * flutter[i]! - (i < stepAt === fallsSilent ? 0 : 20)),
    );
  }
}

function add({ track, start, colour, course }: Source, index: number, sum: Spectrum): void {
  const { re, im } = track.windows[(start + index) % TRACK_WINDOWS]!;
  const level = course[index]!;
  for (let bin = 0; bin < SPEECH_BINS; bin++) {
    const gain = colour[bin]! * level;
    sum.re[bin]! += gain * re[bin]!;
    sum.im[bin]! += gain * im[bin]!;
  }
}
