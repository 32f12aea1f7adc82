import type { FileWriter } from '../../ports/files';
import { ADTS_HEADER_BYTES } from '../aac/adts';
import type { FileInfo } from '../file-info';
import { mp4Header } from './header';

/** Short slices share a write, which in a browser is a trip to another thread. */
const WRITE_BYTES = 2 ** 20;

/** Copies ADTS packets into an MPEG-4 file with its index in front, where players that stream want it. */
export class Mp4Writer {
  private readonly sizeTable: Uint8Array;
  private payloads = new Uint8Array(WRITE_BYTES);
  private unwritten = 0;
  private tableEnd = 0;
  private audioBytes = 0;

  private constructor(
    private readonly output: FileWriter,
    frames: number,
    private readonly info: FileInfo,
  ) {
    this.sizeTable = new Uint8Array((frames + 1) * 4);
  }

  /** The caller then adds one priming packet and one packet a frame. */
  static async begin(output: FileWriter, frames: number, info: FileInfo): Promise<Mp4Writer> {
    const writer = new Mp4Writer(output, frames, info);
    await output.append(writer.header());
    return writer;
  }

  async add(bytes: Uint8Array, sizes: ArrayLike<number>): Promise<void> {
    if (this.unwritten + bytes.length > this.payloads.length) await this.write();
    if (this.payloads.length < bytes.length) this.payloads = new Uint8Array(bytes.length * 2);
    this.gather(bytes, sizes);
  }

  async finish(): Promise<void> {
    await this.write();
    await this.output.patch(0, this.header());
  }

  private gather(bytes: Uint8Array, sizes: ArrayLike<number>): void {
    const { sizeTable, payloads } = this;
    const { buffer } = bytes;
    const View = Uint8Array;
    const headerBytes = ADTS_HEADER_BYTES;
    let { tableEnd } = this;
    let kept = this.unwritten;
    for (let index = 0, at = bytes.byteOffset, count = sizes.length; index < count; index++) {
      const size = sizes[index]! - headerBytes;
      // On Hermes `copyWithin` moves single bytes and `subarray` is slow: each takes over twice as long as this.
      payloads.set(new View(buffer, at + headerBytes, size), kept);
      at += headerBytes + size;
      kept += size;
      if (size > 0xff) sizeTable[tableEnd + 2] = size >> 8;
      sizeTable[tableEnd + 3] = size;
      tableEnd += 4;
    }
    this.tableEnd = tableEnd;
    this.unwritten = kept;
  }

  private async write(): Promise<void> {
    await this.output.append(this.payloads.subarray(0, this.unwritten));
    this.audioBytes += this.unwritten;
    this.unwritten = 0;
  }

  private header(): Uint8Array {
    return mp4Header({ sizeTable: this.sizeTable, audioBytes: this.audioBytes, info: this.info });
  }
}
