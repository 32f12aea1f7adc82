import { viewOf } from '../audio/bytes';
import type { BlockCodec } from './wave-codecs';
import type { WaveFormat } from './wave-header';

// prettier-ignore
const IMA_STEPS = [
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45, 50, 55, 60, 66, 73, 80, 88, 97, 107, 118,
  130, 143, 157, 173, 190, 209, 230, 253, 279, 307, 337, 371, 408, 449, 494, 544, 598, 658, 724, 796, 876, 963, 1060,
  1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499, 2749, 3024, 3327, 3660, 4026, 4428, 4871, 5358, 5894, 6484,
  7132, 7845, 8630, 9493, 10442, 11487, 12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794, 32767,
];
const IMA_MOVES = [-1, -1, -1, -1, 2, 4, 6, 8];

const MS_ADAPTATION = [230, 230, 230, 230, 307, 409, 512, 614, 768, 614, 512, 409, 307, 230, 230, 230];
const MS_PREDICTORS = [256, 0, 512, -256, 0, 0, 192, 64, 240, 0, 460, -208, 392, -232];

const within = (value: number, low: number, high: number) => (value < low ? low : value > high ? high : value);

/** Adds one channel of a block to `sum`. */
type AddChannel = (block: Uint8Array, channel: number, sum: Float32Array) => void;

function blockwise({ blockBytes, channels }: WaveFormat, samplesIn: (bytes: number) => number, add: AddChannel) {
  const blockSamples = samplesIn(blockBytes);
  if (blockSamples === 0) throw new RangeError('A block is too short for its channels');
  const gain = 1 / (32768 * channels);
  function decode(blocks: Uint8Array): Float32Array {
    const whole = Math.floor(blocks.length / blockBytes);
    const mono = new Float32Array(whole * blockSamples + samplesIn(blocks.length % blockBytes));
    for (let from = 0, to = 0; to < mono.length; from += blockBytes, to += blockSamples) {
      const [block, sum] = [blocks.subarray(from, from + blockBytes), mono.subarray(to, to + blockSamples)];
      for (let channel = 0; channel < channels; channel++) add(block, channel, sum);
    }
    for (let index = 0, { length } = mono; index < length; index++) mono[index]! *= gain;
    return mono;
  }
  return { blockBytes, blockSamples, decode };
}

/** Each channel has a header of four bytes, and then takes turns with four bytes of eight samples. */
export function imaAdpcm(format: WaveFormat): BlockCodec {
  const turn = 4 * format.channels;
  const samplesIn = (bytes: number) => Math.max(0, 8 * Math.floor(bytes / turn) - 7);
  return blockwise(format, samplesIn, (block, channel, sum) => {
    let sample = viewOf(block).getInt16(4 * channel, true);
    let index = Math.min(88, block[4 * channel + 2]!);
    sum[0]! += sample;
    for (let n = 0, count = sum.length - 1; n < count; n++) {
      const code = block[turn * (1 + (n >> 3)) + 4 * channel + ((n & 7) >> 1)]! >> (4 * (n & 1));
      // Rounded once, as ffmpeg and Android do. A sum of shifts would drift in their quiet recordings.
      const change = ((2 * (code & 7) + 1) * IMA_STEPS[index]!) >> 3;
      sample = within(code & 8 ? sample - change : sample + change, -32768, 32767);
      index = within(index + IMA_MOVES[code & 7]!, 0, 88);
      sum[n + 1]! += sample;
    }
  });
}

/** The header holds each channel's predictor, step and first two samples; then the channels take turns by nibble. */
export function microsoftAdpcm(format: WaveFormat): BlockCodec {
  const { channels } = format;
  const header = 7 * channels;
  const samplesIn = (bytes: number) => (bytes < header ? 0 : 2 + Math.floor((2 * (bytes - header)) / channels));
  return blockwise(format, samplesIn, (block, channel, sum) => {
    const field = (index: number) => viewOf(block).getInt16(channels * (1 + 2 * index) + 2 * channel, true);
    const predictor = 2 * Math.min(6, block[channel]!);
    const [lastWeight, olderWeight] = [MS_PREDICTORS[predictor]!, MS_PREDICTORS[predictor + 1]!];
    let [step, last, older] = [field(0), field(1), field(2)];
    sum[0]! += older;
    sum[1]! += last;
    for (let n = 2, nibble = channel, { length } = sum; n < length; n++, nibble += channels) {
      const code = (block[header + (nibble >> 1)]! >> (nibble & 1 ? 0 : 4)) & 15;
      const predicted = ((last * lastWeight + older * olderWeight) / 256) | 0;
      older = last;
      last = within(predicted + ((code << 28) >> 28) * step, -32768, 32767);
      step = within((MS_ADAPTATION[code]! * step) >> 8, 16, 2 ** 21);
      sum[n]! += last;
    }
  });
}
