import { strFromU8 } from 'fflate';
import type { EncodedPacket, InputAudioTrack, InputFormat } from 'mediabunny';
import type { FileReader } from '../ports/files';
import { inputOf, isBare, type Library } from './mediabunny';

const TAIL_BYTES = 2 ** 14;
const OGG_PAGE_BYTES = 2 ** 16;
const TOLERATED_SECONDS = 1;

/** The demuxer stops without a word at what it cannot follow. The rest must not be dropped unnoticed. */
export async function endsEarly(library: Library, file: FileReader, track: InputAudioTrack, last: EncodedPacket) {
  const format = await track.input.getFormat();
  if (isBare(library, format)) return hasLaterPackets(library, file, format, last);
  if (format === library.OGG) return hasLaterStream(file);
  // Matroska states the length of its longest track only.
  if (format instanceof library.MatroskaInputFormat) return false;
  return ((await track.getDurationFromMetadata()) ?? 0) - (last.timestamp + last.duration) > TOLERATED_SECONDS;
}

/** Behind a long hole, or at another rate. */
async function hasLaterPackets(library: Library, file: FileReader, format: InputFormat, last: EncodedPacket) {
  const tail = inputOf(library, file, [format], Math.max(0, file.size - TAIL_BYTES));
  const track = (await tail.canRead()) && (await tail.getPrimaryAudioTrack());
  const final = track && (await new library.EncodedPacketSink(track).getPacket(Infinity));
  return !!final && final.data.join() !== last.data.join();
}

/** Ogg files can be chained. The last page then has a serial number that the first pages lack. */
async function hasLaterStream(file: FileReader): Promise<boolean> {
  const text = async (at: number, length: number) => strFromU8(await file.read(Math.max(0, at), length), true);
  const tail = await text(file.size - OGG_PAGE_BYTES, OGG_PAGE_BYTES);
  const page = tail.lastIndexOf('OggS\0');
  return page >= 0 && !(await text(0, 1024)).includes(tail.slice(page + 14, page + 18));
}
