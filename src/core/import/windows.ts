import { crossfade, fadeCurve } from '../audio/dsp/splice';
import { SAMPLE_RATE } from '../audio/grid';
import type { Decoder } from '../ports/audio';
import { ImportRefusal, refuseAs, type ImportSource, type Sink } from './source';

export interface Packet {
  data: Uint8Array;
  /** In seconds. */
  duration: number;
}

/** Compressed sound, any run of which can be made a file of its own. */
export interface PacketStream<Item extends Packet> {
  format: string;
  seconds: number;
  /** What the encoder put before the sound. */
  primingSeconds: number;
  next(): Promise<Item | null>;
  fileOf(packets: readonly Item[]): Promise<Uint8Array> | Uint8Array;
}

const WINDOW_SECONDS = 40;
/** Long enough for any codec to settle, MP3's bit reservoir included. */
const LEAD_SECONDS = 1;
/** These two hold where a file lies about its packets' durations. */
const MAX_WINDOW_BYTES = 8_000_000;
const MAX_WINDOW_PACKETS = 4000;
/** At the usual rates, a multiple of five packets is a whole number of samples at 44.1 kHz. */
const PACKET_GROUP = 5;

/** A decoder's resampler blurs the last samples of a window, so the next window takes over before them. */
const HELD_SAMPLES = 512;
const TAKE_OVER = fadeCurve(HELD_SAMPLES / 2);

const TOLERATED_LOSS_SECONDS = 0.5;

/** The platform decodes only whole files, so it gets the stream as a series of small ones. */
export function windowedSource<Item extends Packet>(decoder: Decoder, stream: PacketStream<Item>): ImportSource {
  const { format, seconds } = stream;
  return { format, seconds, sampleRate: SAMPLE_RATE, decode: (sink) => decodeWindows(decoder, stream, sink) };
}

async function decodeWindows<Item extends Packet>(decoder: Decoder, stream: PacketStream<Item>, sink: Sink) {
  const decode = async (packets: readonly Item[]) => decoder.decode(await stream.fileOf(packets), SAMPLE_RATE);

  /** Decoders differ in what they drop at a file's start. Decoding the lead alone tells where the new sound begins. */
  async function nextWindow(lead: readonly Item[]) {
    const body = await readWindow(stream);
    if (body.length === 0) return null;
    const [samples, start] = await Promise.all([
      decode([...lead, ...body]),
      lead.length > 0 ? decode(lead).then(({ length }) => length) : 0,
    ]).catch(refuseAs(lead.length > 0 ? 'damaged' : 'unsupported', stream.format));
    // Some decoders stop at damage without a word.
    const lostSeconds = soundingSeconds(body) - (samples.length - start) / SAMPLE_RATE;
    if (lostSeconds > TOLERATED_LOSS_SECONDS) throw new ImportRefusal('damaged', stream.format);
    return { samples, start, lostSeconds, lead: leadOf(body) };
  }

  let window = await nextWindow([]);
  // Some decoders drop a priming by themselves. Less than a millisecond is only their rounding.
  const dropped = window && window.lostSeconds > 0.001 ? window.lostSeconds : 0;
  let priming = Math.round((stream.primingSeconds - dropped) * SAMPLE_RATE);
  let held: Float32Array = new Float32Array(0);
  while (window) {
    // The platform decodes the next window while this one is encoded.
    const following = nextWindow(window.lead);
    following.catch(() => {});
    const samples = window.samples.subarray(Math.max(0, window.start - held.length));
    crossfade(samples.subarray(0, held.length), held, TAKE_OVER);
    const end = Math.max(0, samples.length - HELD_SAMPLES);
    held = samples.slice(end);
    await sink(samples.subarray(Math.max(0, priming), end));
    priming -= end;
    window = await following;
  }
  await sink(held);
}

async function readWindow<Item extends Packet>(stream: PacketStream<Item>): Promise<Item[]> {
  const packets: Item[] = [];
  let [seconds, bytes] = [0, 0];
  const isFull = () => seconds >= WINDOW_SECONDS || bytes >= MAX_WINDOW_BYTES || packets.length >= MAX_WINDOW_PACKETS;
  while (!isFull() || packets.length % PACKET_GROUP !== 0) {
    const packet = await stream.next();
    if (!packet) break;
    packets.push(packet);
    seconds += packet.duration;
    bytes += packet.data.length;
  }
  return packets;
}

function leadOf<Item extends Packet>(packets: readonly Item[]): Item[] {
  const count = PACKET_GROUP * Math.ceil(LEAD_SECONDS / usualDuration(packets) / PACKET_GROUP);
  return packets.slice(-count);
}

function usualDuration(packets: readonly Packet[]): number {
  return Float64Array.from(packets, ({ duration }) => duration).sort()[packets.length >> 1]!;
}

/** A recorder that was paused may have stretched one packet over the pause. */
function soundingSeconds(packets: readonly Packet[]): number {
  const longest = 2 * usualDuration(packets);
  return packets.reduce((sum, { duration }) => sum + Math.min(duration, longest), 0);
}
