import { SAMPLE_RATE } from '@/core/audio/grid';
import { below, between, chance, fromDb, logBetween, pick, wander } from './random';
import { talk, type Voice } from './voices';

const WHITE = new Float32Array(1 << 22).map(() => between(-1, 1) + between(-1, 1));

export function hiss(length: number): Float32Array {
  const start = below(WHITE.length - length);
  return WHITE.slice(start, start + length);
}

/** Mains, fans and motors: partials of a note that drifts a little, or unrelated whines. */
export function hum(length: number): Float32Array {
  const sound = new Float32Array(length);
  const base = logBetween(25, 300);
  const drift = wander(length >> 10, between(60, 400));
  const depth = chance(0.5) ? 0 : logBetween(0.003, 0.1);
  const harmonic = chance(0.7);
  for (let partial = 1 + below(10); partial > 0; partial--) {
    const hertz = harmonic ? base * partial : logBetween(80, 6000);
    const gain = fromDb(between(-25, 0));
    for (let block = 0, re = gain, im = 0; block < drift.length; block++) {
      const angle = (2 * Math.PI * hertz * (1 + depth * drift[block]!)) / SAMPLE_RATE;
      const cos = Math.cos(angle);
      const sin = Math.sin(angle);
      for (let i = block << 10; i < (block + 1) << 10; i++) {
        const turned = re * cos - im * sin;
        im = re * sin + im * cos;
        sound[i]! += re = turned;
      }
    }
  }
  return sound;
}

/** Something struck: a burst of noise and a few resonances that die away. */
function strike(): Float32Array {
  const decay = logBetween(0.0015, 0.03) * SAMPLE_RATE;
  const burst = fromDb(between(-20, 10));
  const sound = hiss(Math.ceil(6 * decay) + 4000).map((sample, i) => burst * sample * Math.exp(-i / decay));
  const lowest = logBetween(60, 1500);
  for (let mode = below(7); mode > 0; mode--) {
    const angle = (2 * Math.PI * logBetween(lowest, Math.min(7000, 12 * lowest))) / SAMPLE_RATE;
    const ring = Math.min(sound.length / 6, decay * logBetween(0.5, 4));
    const gain = fromDb(between(-15, 0));
    for (let i = 0; i < 6 * ring; i++) sound[i]! += gain * Math.sin(angle * i) * Math.exp(-i / ring);
  }
  return sound;
}

/** Keys, steps, cutlery and knocks. */
export function clatter(length: number): Float32Array {
  const sound = new Float32Array(length);
  const strikes = Array.from({ length: 2 + below(8) }, strike);
  const meanGap = logBetween(0.05, 0.6) * SAMPLE_RATE;
  for (let at = 0; at < length; at += Math.ceil(meanGap * (chance(0.06) ? between(2, 8) : between(0.15, 1.6)))) {
    mixInto(sound.subarray(at), pick(strikes), fromDb(between(-16, 0)));
  }
  return chance(0.6) ? inRoom(sound, between(-22, -3)) : sound;
}

/** Several people talking at a distance. */
export function babble(length: number, voices: Voice[]): Float32Array {
  const sound = new Float32Array(length);
  for (let talker = 4 + below(12); talker > 0; talker--) {
    mixInto(sound, talk(pick(voices), length, 1.5), fromDb(between(-7, 0)));
  }
  return inRoom(sound, between(-4, 12));
}

/** Adds a room's echoes from a bank of feedback combs, `wetDb` relative to the direct sound. */
export function inRoom(dry: Float32Array, wetDb: number): Float32Array {
  const sound = dry.slice();
  const reverbSec = between(0.2, 0.9);
  const combs = 8;
  for (let comb = 0; comb < combs; comb++) {
    const delay = 300 + below(2200);
    const feedback = fromDb((-60 * delay) / SAMPLE_RATE / reverbSec);
    const echo = new Float32Array(dry.length);
    for (let i = delay; i < dry.length; i++) echo[i] = dry[i - delay]! + feedback * echo[i - delay]!;
    mixInto(sound, echo, (comb % 2 ? 1 : -1) * fromDb(wetDb) * Math.sqrt((1 - feedback ** 2) / combs));
  }
  return sound;
}

function mixInto(sound: Float32Array, added: Float32Array, gain: number): void {
  for (let i = 0, end = Math.min(sound.length, added.length); i < end; i++) sound[i]! += gain * added[i]!;
}
