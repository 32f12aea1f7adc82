import { bestSplice, crossfade, fadeCurve } from '../audio/dsp/splice';
import { AppError } from '../errors';

export interface SoundSource {
  /** In samples. */
  readonly length: number;
  /** Within 0..length. The result must not be changed. */
  read(from: number, to: number): Promise<Float32Array>;
}

export interface SoundChunk {
  samples: Float32Array;
  /** The source samples that this chunk travels; `to` is below `from` when rewinding. */
  from: number;
  to: number;
}

export interface SpeedStream {
  /** About 0.2 s of sound, or null at either end. Wait for one chunk before asking for the next. */
  next(): Promise<SoundChunk | null>;
}

const CHUNK = 8820;
const MAX_STRETCH = 2;
/** A grain may start this far to either side of its place: half a period of the deepest voice. */
const SEARCH = 352;
const OVERLAP = 576;
const SPLICE_CURVE = fadeCurve(OVERLAP);
const EDGE_CURVE = fadeCurve(128);
const SILENCE = new Float32Array(OVERLAP);

/** Grains of a pitch period or two sound like faster or slower speech; winding needs whole syllables. */
function grainLength(speed: number): number {
  if (speed < 0) return CHUNK;
  return speed > MAX_STRETCH ? CHUNK / 2 : CHUNK / 15;
}

/** Plays from `start` at natural pitch. Speed 1 is the source itself; a negative speed rewinds. */
export function createSpeedStream(source: SoundSource, start: number, speed: number): SpeedStream {
  if (!Number.isFinite(speed) || speed === 0) throw new AppError('invalid-input', `Cannot play at speed ${speed}`);
  const clamp = (at: number) => Math.max(0, Math.min(source.length, Math.round(at)));
  const render = speed === 1 ? copier(source) : splicer(source, speed);
  let position = clamp(start);
  return {
    async next() {
      const from = position;
      const to = clamp(from + CHUNK * speed);
      if (to === from) return null;
      const samples = await render(from, to);
      position = to;
      return { samples, from, to };
    },
  };
}

type Render = (from: number, to: number) => Promise<Float32Array>;

function copier(source: SoundSource): Render {
  return async (from, to) => (await source.read(from, to)).slice();
}

/** Waveform-similarity overlap-add: every grain plays forwards, and starts where it best continues the last one. */
function splicer(source: SoundSource, speed: number): Render {
  const grain = grainLength(speed);
  // A rewinding grain ends at the playhead, so that it plays what is being passed.
  const lead = speed < 0 ? grain : 0;
  let continuation: Float32Array = SILENCE;

  return async (from, to) => {
    const atEnd = to === 0 || to === source.length;
    const samples = new Float32Array(atEnd ? Math.ceil((to - from) / speed) : CHUNK);
    const first = Math.max(0, from - lead);
    const origin = first - SEARCH;
    const placeOf = (at: number) => SEARCH + Math.round(at * speed);
    const lastGrainAt = grain * Math.floor((samples.length - 1) / grain);
    const sound = await readPadded(source, origin, origin + placeOf(lastGrainAt) + SEARCH + grain + OVERLAP);

    for (let at = 0; at < samples.length; at += grain) {
      const start = bestSplice(sound, continuation, placeOf(at) - SEARCH, placeOf(at) + SEARCH);
      const target = samples.subarray(at, at + grain);
      target.set(sound.subarray(start, start + target.length));
      crossfade(target, continuation, SPLICE_CURVE);
      continuation = sound.subarray(start + grain, start + grain + OVERLAP);
    }
    if (atEnd) fadeOut(samples);
    return samples;
  };
}

/** Beyond its ends the source fades to silence. */
async function readPadded(source: SoundSource, from: number, to: number): Promise<Float32Array> {
  const sound = new Float32Array(to - from);
  const first = Math.max(0, from);
  const last = Math.min(source.length, to);
  const inside = sound.subarray(first - from, last - from);
  inside.set(await source.read(first, last));
  if (first > from) crossfade(inside, SILENCE, EDGE_CURVE);
  if (last < to) fadeOut(inside);
  return sound;
}

function fadeOut(samples: Float32Array): void {
  const end = samples.subarray(-EDGE_CURVE.length);
  crossfade(end.reverse(), SILENCE, EDGE_CURVE);
  end.reverse();
}
