import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { viewOf } from '../../audio/bytes';
import { AppError, messageOf } from '../../errors';
import type { FileReader } from '../../ports/files';
import { damaged, type ZipEntry } from './directory';
import { LOCAL, PIECE_BYTES } from './format';

const [STORED, DEFLATED] = [0, 8];

/** Deflate expands by about 1,000 at most, which bounds the memory of one step. */
const PACKED_PIECE_BYTES = 2 ** 14;

type Sink = (bytes: Uint8Array) => Promise<void> | void;

/** Reads entries in pieces, one at a time, and checks their sizes and checksums. */
export class Extractor {
  private readonly scratch = new Uint8Array(PIECE_BYTES);

  constructor(private readonly file: FileReader) {}

  /** What `sink` was given counts only if this resolves. */
  async extract(entry: ZipEntry, sink: Sink): Promise<void> {
    const { name, method, packedSize } = entry;
    if (entry.encrypted || (method !== STORED && method !== DEFLATED)) {
      throw new AppError(
        'backup-repacked',
        `${name} is ${entry.encrypted ? 'encrypted' : `packed by method ${method}`}`,
      );
    }
    const header = viewOf(await this.file.read(entry.offset, LOCAL.bytes));
    if (header.getUint32(0, true) !== LOCAL.signature) throw damaged(`${name} is not in its place`);
    const start = entry.offset + LOCAL.bytes + header.getUint16(26, true) + header.getUint16(28, true);

    let [crc, size] = [0, 0];
    const check: Sink = (bytes) => {
      if ((size += bytes.length) > entry.size) throw damaged(`${name} is longer than stated`);
      crc = crc32(bytes, crc);
      return sink(bytes);
    };
    const unpack = method === STORED ? check : inflating(name, check);
    for (let at = 0; at < packedSize; at += PIECE_BYTES) {
      await unpack(await this.file.read(start + at, Math.min(PIECE_BYTES, packedSize - at), this.scratch));
    }
    if (size !== entry.size || crc !== entry.crc) throw damaged(`${name} fails its checksum`);
  }

  async whole(entry: ZipEntry, maxBytes: number): Promise<Uint8Array> {
    if (entry.size > maxBytes) throw damaged(`${entry.name} is too large`);
    const whole = new Uint8Array(entry.size);
    let end = 0;
    await this.extract(entry, (bytes) => whole.set(bytes, (end += bytes.length) - bytes.length));
    return whole;
  }
}

/** A desktop that zips a backup again compresses it. */
function inflating(name: string, sink: Sink): Sink {
  const output: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => output.push(bytes));
  return async (packed) => {
    for (let at = 0; at < packed.length; at += PACKED_PIECE_BYTES) {
      try {
        inflate.push(packed.subarray(at, at + PACKED_PIECE_BYTES));
      } catch (error) {
        throw damaged(`${name} cannot be unpacked (${messageOf(error)})`);
      }
      for (const bytes of output.splice(0)) await sink(bytes);
    }
  };
}
