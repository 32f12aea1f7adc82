import type * as Mediabunny from 'mediabunny';
import { concatBytes } from '../audio/bytes';
import { framesToMs } from '../audio/grid';
import type { Decoder } from '../ports/audio';
import type { FileReader } from '../ports/files';
import { MAX_DICTATION_FRAMES } from '../takes/take';
import { endsEarly } from './early-end';
import { inputOf, isBare, loadLibrary, type Library } from './mediabunny';
import { readMp4Track } from './mp4-track';
import { mp4Windows } from './mp4-windows';
import { ImportRefusal, refuseAs, type ImportSource } from './source';
import { windowedSource, type PacketStream } from './windows';

type Stream = PacketStream<Mediabunny.EncodedPacket>;

const CODEC_NAMES: Record<string, string> = {
  opus: 'Opus',
  vorbis: 'Vorbis',
  samr: 'AMR',
  sawb: 'AMR-WB',
  drms: 'DRM',
};

/** MPEG-4, QuickTime, MP3, ADTS, Ogg, FLAC, Matroska or WebM. Null if the file is none of them. */
export async function openContainer(file: FileReader, decoder: Decoder): Promise<ImportSource | null> {
  const library = await loadLibrary();
  const { MP4, QTFF, MATROSKA, WEBM, OGG, FLAC, MP3, ADTS } = library;
  const input = inputOf(library, file, [MP4, QTFF, MATROSKA, WEBM, OGG, FLAC, MP3, ADTS]);
  if (!(await input.canRead())) return null;
  const container = await input.getFormat();
  const name =
    container === MP4 ? 'MPEG-4' : container === QTFF ? 'QuickTime' : container === ADTS ? 'AAC' : container.name;
  return windowedSource(decoder, await streamOf(library, file, input, name).catch(refuseAs('damaged', name)));
}

async function streamOf(library: Library, file: FileReader, input: Mediabunny.Input, name: string): Promise<Stream> {
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new ImportRefusal('no-sound', name);
  const container = await input.getFormat();
  const codec = await track.getCodec();
  const codecId =
    codec ??
    String((await track.getInternalCodecId()) ?? '?')
      .trim()
      .slice(0, 20);
  const codecName = CODEC_NAMES[codecId] ?? codecId.toUpperCase();
  const format = codecName === name ? name : `${name} (${codecName})`;

  const mp4 = container instanceof library.IsobmffInputFormat ? await readMp4Track(file, track.id) : null;
  // The demuxer follows only the first edit, so passages that were cut out would come back.
  if (mp4 && mp4.pieces > 1) throw new ImportRefusal('unsupported', `${name} (Edit List)`);
  const fileOf: Stream['fileOf'] = isBare(library, container)
    ? (packets) => concatBytes(packets.map(({ data }) => data))
    : mp4 && !codec?.startsWith('pcm')
      ? mp4Windows(mp4.description, await track.getTimeResolution())
      : await remuxer(library, track, format);

  const sink = new library.EncodedPacketSink(track);
  let upcoming = await sink.getFirstPacket();
  const stated = await track.getDurationFromMetadata();
  // Without a header, the duration is a guess from the first frame. A refusal needs more than that.
  const isPlausible = stated && stated * 1000 <= framesToMs(MAX_DICTATION_FRAMES);
  return {
    format,
    seconds: isPlausible ? stated : await track.computeDuration(),
    // Opus names its priming in its own header, which the decoder follows.
    primingSeconds: codec === 'opus' ? 0 : Math.max(0, -(upcoming?.timestamp ?? 0)),
    async next() {
      const packet = upcoming;
      // What was trimmed off is still in the file, and must not be sent on.
      if (mp4 && packet && packet.timestamp >= mp4.endSeconds) return null;
      upcoming = packet && (await sink.getNextPacket(packet));
      if (packet && !upcoming && (await endsEarly(library, file, track, packet)))
        throw new ImportRefusal('damaged', format);
      return packet;
    },
    fileOf,
  };
}

async function remuxer(library: Library, track: Mediabunny.InputAudioTrack, name: string): Promise<Stream['fileOf']> {
  const { OggOutputFormat, FlacOutputFormat, WavOutputFormat, Mp4OutputFormat } = library;
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  const format = [new OggOutputFormat(), new FlacOutputFormat(), new WavOutputFormat(), new Mp4OutputFormat()].find(
    (candidate) => codec && candidate.getSupportedAudioCodecs().includes(codec),
  );
  if (!codec || !decoderConfig || !format) throw new ImportRefusal('unsupported', name);
  return async (packets) => {
    const output = new library.Output({ format, target: new library.BufferTarget() });
    const source = new library.EncodedAudioPacketSource(codec);
    output.addAudioTrack(source);
    await output.start();
    let timestamp = 0;
    for (const packet of packets) {
      await source.add(packet.clone({ timestamp }), timestamp === 0 ? { decoderConfig } : undefined);
      timestamp += packet.duration;
    }
    await output.finalize();
    return new Uint8Array(output.target.buffer!);
  };
}
