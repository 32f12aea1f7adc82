import { strToU8 } from 'fflate';
import { concatBytes } from '../bytes';
import type { FileInfo } from '../file-info';
import { FRAME_SAMPLES, FRAMES_PER_SECOND, SAMPLE_RATE } from '../grid';
import { box, descriptor, fourCc, fullBox, u16, u32, u8 } from './box';
import { fileType, handler, media, movieHeader, oneChunk, trackHeader } from './movie';

export interface Mp4Content {
  /** Each packet's size as a big-endian 32-bit number. The first packet only primes the decoder. */
  sizeTable: Uint8Array;
  audioBytes: number;
  info: FileInfo;
}

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const AUDIO_TRACK = 1;
const CHAPTER_TRACK = 2;

/** All that stands before the audio packets. Its length depends only on their number and on `info`. */
export function mp4Header(content: Mp4Content): Uint8Array {
  const texts = chapterTexts(content.info);
  const textBytes = texts.reduce((sum, { bytes }) => sum + bytes.length, 0);
  const front = (dataAt: number) => [
    ...fileType(),
    ...movie(content, texts, dataAt, dataAt + textBytes),
    u32(8 + textBytes + content.audioBytes),
    fourCc('mdat'),
  ];
  const dataAt = front(0).reduce((sum, part) => sum + part.length, 0);
  return concatBytes([...front(dataAt), ...texts.map(({ bytes }) => bytes)]);
}

interface ChapterText {
  frame: number;
  bytes: Uint8Array;
}

/** A chapter track has no holes, so the title covers the stretch before the first mark. */
function chapterTexts({ chapters, title }: FileInfo): ChapterText[] {
  const all = chapters[0]?.frame ? [{ frame: 0, title }, ...chapters] : chapters;
  return all.map(({ frame, title }) => {
    const text = strToU8(title);
    return { frame, bytes: concatBytes([u16(text.length), text, ...box('encd', u32(0x100))]) };
  });
}

function movie(content: Mp4Content, texts: ChapterText[], textsAt: number, audioAt: number): Uint8Array[] {
  const packets = content.sizeTable.length / 4;
  const duration = (packets - 1) * FRAME_SAMPLES;
  const createdAt = Math.floor(content.info.createdAt / 1000) + SECONDS_FROM_1904_TO_1970;
  const timing = { createdAt, timescale: SAMPLE_RATE, duration };
  const audioTrack = box(
    'trak',
    trackHeader(timing, AUDIO_TRACK, 'soun'),
    // One entry only, to skip the priming: ffmpeg and Chromium misread several.
    box('edts', fullBox('elst', u32(1, duration, FRAME_SAMPLES, 0x10000))),
    texts.length ? box('tref', box('chap', u32(CHAPTER_TRACK))) : [],
    media({ ...timing, duration: packets * FRAME_SAMPLES }, 'soun', audioSamples(content, packets, audioAt)),
  );
  const chapterTrack = () =>
    box(
      'trak',
      trackHeader(timing, CHAPTER_TRACK, 'text'),
      media(timing, 'text', textSamples(texts, packets - 1, textsAt)),
    );
  return box(
    'moov',
    movieHeader(timing, CHAPTER_TRACK),
    audioTrack,
    texts.length ? chapterTrack() : [],
    tags(content.info),
  );
}

function audioSamples({ sizeTable, audioBytes }: Mp4Content, packets: number, at: number): Uint8Array[] {
  const bitrate = Math.round((audioBytes * 8 * FRAMES_PER_SECOND) / packets);
  const aacLcMono44100 = descriptor(5, u8(0x12, 0x08));
  const decoderConfig = descriptor(4, u8(0x40, 0x15, 0), u16(768), u32(bitrate, bitrate), aacLcMono44100);
  const stream = fullBox('esds', descriptor(3, u16(0), u8(0), decoderConfig, descriptor(6, u8(2))));
  return box(
    'stbl',
    fullBox('stsd', u32(1), box('mp4a', u32(0, 1, 0, 0), u16(1, 16, 0, 0, SAMPLE_RATE, 0), stream)),
    fullBox('stts', u32(1, packets, FRAME_SAMPLES)),
    oneChunk(sizeTable, at),
    // Says that a packet needs the one before it. Without this, Apple's players assume a priming of their own.
    box('sgpd', u32(0x1000000), fourCc('roll'), u32(2, 1), u16(-1)),
    fullBox('sbgp', fourCc('roll'), u32(1, packets, 1)),
  );
}

function textSamples(texts: ChapterText[], frames: number, at: number): Uint8Array[] {
  const durations = texts.map(({ frame }, index) =>
    u32(1, ((texts[index + 1]?.frame ?? frames) - frame) * FRAME_SAMPLES),
  );
  return box(
    'stbl',
    fullBox('stsd', u32(1), box('text', u32(0, 1, 1, 1), new Uint8Array(36))),
    fullBox('stts', u32(texts.length), durations),
    oneChunk(concatBytes(texts.map(({ bytes }) => u32(bytes.length))), at),
  );
}

function tags({ title, author, genre, collection, comment, keywords }: FileInfo): Uint8Array[] {
  const values = { '©nam': title, '©ART': author, '©gen': genre, '©alb': collection, '©cmt': comment, keyw: keywords };
  const items = Object.entries(values).flatMap(([name, text]) =>
    text ? box(name, box('data', u32(1, 0), strToU8(text))) : [],
  );
  return box('udta', fullBox('meta', handler('mdir', 'appl'), box('ilst', items)));
}
