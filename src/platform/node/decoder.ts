import { packetSizeAt } from '@/core/audio/aac/adts';
import { concatBytes } from '@/core/audio/bytes';
import type { Decoder } from '@/core/ports/audio';
import { decodedByFfmpeg } from './ffmpeg';

export const nodeDecoder: Decoder = {
  async decode(file, sampleRate) {
    // A few packets are too little for ffmpeg to guess the format from; other formats may need to seek.
    const input = packetSizeAt(file, 0)
      ? ['-f', 'aac', '-i', 'pipe:0']
      : ['-read_ahead_limit', '-1', '-i', 'cache:pipe:0'];
    const pieces: Uint8Array[] = [];
    for await (const samples of decodedByFfmpeg(input, sampleRate, file)) pieces.push(new Uint8Array(samples.buffer));
    return new Float32Array(concatBytes(pieces).buffer);
  },
};
