import { AacEncoder } from '@/core/audio/aac/encoder';
import { concatBytes } from '@/core/audio/bytes';
import { Mp4Writer } from '@/core/audio/mp4/writer';

export default async function encodeToMp4({ samples, bitrateKbps }) {
  let file = new Uint8Array(0);
  const output = {
    append: async (bytes) => void (file = concatBytes([file, bytes])),
    patch: async (position, bytes) => file.set(bytes, position),
  };
  const frames = Math.floor(samples.length / 1024) - 1;
  const info = { title: 'Müller', createdAt: 0, chapters: [{ frame: 9, title: 'Absatz' }] };
  const writer = await Mp4Writer.begin(output, frames, info);
  const encoder = new AacEncoder(bitrateKbps);
  const packets = Array.from({ length: frames + 1 }, (_, at) =>
    encoder.encode(samples.subarray(at * 1024, (at + 1) * 1024)),
  );
  await writer.add(
    concatBytes(packets),
    packets.map(({ length }) => length),
  );
  await writer.finish();
  return file;
}
