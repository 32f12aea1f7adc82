import { toAppError } from '@/core/errors';
import type { Decoder } from '@/core/ports/audio';
import { mixToMono } from '../shared/mono';

export const decoder: Decoder = {
  async decode(file, sampleRate) {
    try {
      // The browser takes the buffer away from its caller, so it gets a copy.
      return mixToMono(await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(new Uint8Array(file).buffer));
    } catch (error) {
      throw toAppError(error, 'undecodable');
    }
  },
};
