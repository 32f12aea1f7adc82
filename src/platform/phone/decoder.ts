import { decodeAudioData } from 'react-native-audio-api';
import { packetSizeAt } from '@/core/audio/aac/adts';
import { concatBytes } from '@/core/audio/bytes';
import { AppError, toAppError } from '@/core/errors';
import type { Decoder } from '@/core/ports/audio';
import { mixToMono } from '../shared/mono';

/** The library reads a whole buffer on another thread, through a pointer that does not keep it from being collected. */
const beingRead = new Set<ArrayBuffer>();

/** The library has FFmpeg guess the format, which takes some ADTS of fewer packets than this for MPEG-TS. */
const SURE_PACKETS = 3;

function isTooShortToGuess(file: Uint8Array): boolean {
  const first = packetSizeAt(file, 0);
  return first + packetSizeAt(file, first) === file.length;
}

async function decodeCopy(file: Uint8Array, sampleRate: number): Promise<Float32Array> {
  const copy = new Uint8Array(file).buffer;
  beingRead.add(copy);
  try {
    return mixToMono(await decodeAudioData(copy, sampleRate));
  } catch (error) {
    throw toAppError(error, 'undecodable');
  } finally {
    beingRead.delete(copy);
  }
}

export const decoder: Decoder = {
  async decode(file, sampleRate) {
    if (file.length === 0) throw new AppError('undecodable', 'The file is empty');
    if (!isTooShortToGuess(file)) return decodeCopy(file, sampleRate);
    const repeated = await decodeCopy(concatBytes(Array.from({ length: SURE_PACKETS }, () => file)), sampleRate);
    return repeated.subarray(0, Math.round(repeated.length / SURE_PACKETS));
  },
};
