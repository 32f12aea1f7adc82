import { concatBytes } from '@/core/audio/bytes';
import { decodedByFfmpeg } from '@/platform/node/ffmpeg';
import { bufferOf } from './audio-events';

const ADTS_OR_MPEG_4 = /^(?=[^]{12})(\xff[\xf0\xf1\xf8\xf9]|[^]{4}ftyp(?!qt {2}))/;

const AS_ITS_FFMPEG = ['-codec_whitelist', 'aac,mp3float,flac,alac'];
const AS_MINIAUDIO = ['-format_whitelist', 'wav,w64,aiff,mp3,flac,ogg'];

/** AudioDecoding.cpp chooses one of two decoders by the first bytes, and leaves it to guess the format again. */
export async function decodeWithMemoryBlock(bytes: Uint8Array, rate: number) {
  const abilities = ADTS_OR_MPEG_4.test(String.fromCharCode(...bytes.subarray(0, 12))) ? AS_ITS_FFMPEG : AS_MINIAUDIO;
  const input = [...abilities, '-read_ahead_limit', '-1', '-i', 'cache:pipe:0'];
  const pieces: Uint8Array[] = [];
  for await (const samples of decodedByFfmpeg(input, rate, bytes)) pieces.push(new Uint8Array(samples.buffer));
  return bufferOf(new Float32Array(concatBytes(pieces).buffer), rate);
}
