import { concatBytes } from '../audio/bytes';
import { riffChunk } from '../audio/wave';
import { fourCc } from '../audio/mp4/box';
import type { Decoder } from '../ports/audio';
import type { FileReader } from '../ports/files';
import { openContainer } from './containers';
import { ImportRefusal, type ImportSource } from './source';
import { blockCodecOf, type BlockCodec } from './wave-codecs';
import { readWaveLayout, type WaveFormat } from './wave-header';
import { windowedSource } from './windows';

const MPEG_TAGS = [0x50, 0x55];
const CODEC_NAMES: Record<number, string> = {
  0x01: 'PCM',
  0x02: 'ADPCM',
  0x03: 'float',
  0x11: 'IMA ADPCM',
  0x22: 'TrueSpeech',
  0x31: 'GSM 6.10',
  0x45: 'G.726',
  0x64: 'G.726',
  0x28f: 'G.722',
};
const PIECE_SAMPLES = 2 ** 16;
const MAX_PIECE_BYTES = 2 ** 20;

export async function openWave(file: FileReader, decoder: Decoder): Promise<ImportSource> {
  const { format, start, length } = await readWaveLayout(file);
  if (format.channels === 0) throw new ImportRefusal('damaged', 'WAVE');
  const data: FileReader = {
    size: length,
    read: (at, count) => file.read(start + at, Math.max(0, Math.min(count, length - at))),
    close: async () => {},
  };
  const codec = blockCodecOf(format);
  if (codec) return blockSource(data, format, codec);
  return (
    (MPEG_TAGS.includes(format.tag) && (await openContainer(data, decoder))) || platformSource(data, format, decoder)
  );
}

function blockSource(data: FileReader, { sampleRate }: WaveFormat, codec: BlockCodec): ImportSource {
  const { blockBytes, blockSamples } = codec;
  const step = blockBytes * Math.ceil(Math.min(PIECE_SAMPLES / blockSamples, MAX_PIECE_BYTES / blockBytes));
  return {
    format: 'WAVE',
    seconds: ((data.size / blockBytes) * blockSamples) / sampleRate,
    sampleRate,
    async decode(sink) {
      for (let at = 0; at < data.size; at += step) await sink(codec.decode(await data.read(at, step)));
    },
  };
}

/** Any other codec goes to the platform, as small WAVE files of the same format. */
function platformSource(data: FileReader, wave: WaveFormat, decoder: Decoder): ImportSource {
  const { tag, blockBytes, bytesPerSecond, chunk } = wave;
  const format = `WAVE (${CODEC_NAMES[tag] ?? `codec 0x${tag.toString(16)}`})`;
  if (blockBytes === 0 || bytesPerSecond === 0) throw new ImportRefusal('unsupported', format);
  const step = blockBytes * Math.ceil(Math.min(bytesPerSecond, MAX_PIECE_BYTES) / blockBytes);
  let at = 0;
  return windowedSource(decoder, {
    format,
    seconds: data.size / bytesPerSecond,
    primingSeconds: 0,
    async next() {
      if (at >= data.size) return null;
      const bytes = await data.read(at, step);
      at += step;
      return { data: bytes, duration: bytes.length / bytesPerSecond };
    },
    fileOf: (packets) =>
      riffChunk(
        'RIFF',
        fourCc('WAVE'),
        riffChunk('fmt ', chunk),
        riffChunk('data', concatBytes(packets.map((it) => it.data))),
      ),
  });
}
