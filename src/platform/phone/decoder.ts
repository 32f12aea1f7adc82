import { decodeAudioData } from 'react-native-audio-api';
import { AppError, toAppError } from '@/core/errors';
import type { Decoder } from '@/core/ports/audio';
import { mixToMono } from '../shared/mono';

export const decoder: Decoder = {
  async decode(file, sampleRate) {
    if (file.length === 0) throw new AppError('undecodable', 'The file is empty');
    try {
      // The library reads a whole buffer, on another thread, so it gets a copy of the view.
      return mixToMono(await decodeAudioData(new Uint8Array(file).buffer, sampleRate));
    } catch (error) {
      throw toAppError(error, 'undecodable');
    }
  },
};
