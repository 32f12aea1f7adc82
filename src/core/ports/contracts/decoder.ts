import { AacEncoder } from '../../audio/aac/encoder';
import { concatBytes } from '../../audio/bytes';
import { FRAME_SAMPLES, SAMPLE_RATE } from '../../audio/grid';
import { ensure, ensureEqual, ensureRejects, type Contract } from './contract';

const PACKETS = 44;

/** A rising tone, which matches itself at no other offset. */
const sweepAt = (sample: number): number => 0.3 * Math.sin(0.03 * sample + 1e-6 * sample * sample);

function encodedSweep(): Uint8Array[] {
  const encoder = new AacEncoder(128);
  const frameAt = (start: number) => Float32Array.from({ length: FRAME_SAMPLES }, (_, i) => sweepAt(start + i));
  return Array.from({ length: PACKETS }, (_, frame) => encoder.encode(frameAt(frame * FRAME_SAMPLES)));
}

export const decoderContract: Contract = {
  async 'gives each packet its 1,024 samples, in the right place'({ decoder }) {
    const packets = encodedSweep();
    for (const first of [0, 10, PACKETS - 2]) {
      const samples = await decoder.decode(concatBytes(packets.slice(first)), SAMPLE_RATE);
      ensureEqual(samples.length, (PACKETS - first) * FRAME_SAMPLES);
      // The first packet only primes the decoder.
      const sound = samples.subarray(FRAME_SAMPLES);
      const squares = sound.reduce((sum, sample, i) => sum + (sample - sweepAt(first * FRAME_SAMPLES + i)) ** 2, 0);
      const error = Math.sqrt(squares / sound.length);
      ensure(error < 0.02, `From packet ${first} on, the sound is off by ${error.toFixed(3)}`);
    }
  },

  async 'converts the rate'({ decoder }) {
    const { length } = await decoder.decode(concatBytes(encodedSweep()), SAMPLE_RATE / 2);
    ensure(Math.abs(length - (PACKETS * FRAME_SAMPLES) / 2) < 100, `Found ${length} samples at half the rate`);
  },

  async 'reads a view into a larger buffer, and leaves it usable'({ decoder }) {
    const packets = encodedSweep();
    const view = concatBytes(packets).subarray(packets[0]!.length);
    ensureEqual((await decoder.decode(view, SAMPLE_RATE)).length, (PACKETS - 1) * FRAME_SAMPLES);
    ensureEqual(view, concatBytes(packets.slice(1)));
  },

  async 'refuses what is not sound'({ decoder }) {
    await ensureRejects(decoder.decode(new Uint8Array(5000).fill(0x41), SAMPLE_RATE), 'undecodable');
    await ensureRejects(decoder.decode(new Uint8Array(0), SAMPLE_RATE), 'undecodable');
  },
};
