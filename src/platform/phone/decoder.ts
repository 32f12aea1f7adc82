import { decodeAudioData } from 'react-native-audio-api';
import { AppError, toAppError } from '@/core/errors';
import type { Decoder } from '@/core/ports/audio';
import { mixToMono } from '../shared/mono';

/** The library reads a whole buffer on another thread, through a pointer that does not keep it from being collected. */
const beingRead = new Set<ArrayBuffer>();

export const decoder: Decoder = {
  async decode(file, sampleRate) {
    if (file.length === 0) throw new AppError('undecodable', 'The file is empty');
    const copy = new Uint8Array(file).buffer;
    beingRead.add(copy);
    try {
      return mixToMono(await decodeAudioData(copy, sampleRate));
    } catch (error) {
      throw toAppError(error, 'undecodable');
    } finally {
      beingRead.delete(copy);
    }
  },
};
