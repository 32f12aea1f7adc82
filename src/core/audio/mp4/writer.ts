import type { FileWriter } from '../../ports/files';
import { ADTS_HEADER_BYTES } from '../aac/adts';
import type { FileInfo } from '../file-info';
import { mp4Header } from './header';

/** Copies ADTS packets into an MPEG-4 file with its index in front, where players that stream want it. */
export class Mp4Writer {
  private readonly sizeTable: Uint8Array;
  private payloads = new Uint8Array(0);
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

  add(bytes: Uint8Array, sizes: ArrayLike<number>): Promise<void> {
    if (this.payloads.length < bytes.length) this.payloads = new Uint8Array(bytes.length * 2);
    const { sizeTable, payloads } = this;
    const { buffer } = bytes;
    const View = Uint8Array;
    const headerBytes = ADTS_HEADER_BYTES;
    let { tableEnd } = this;
    let kept = 0;
    for (let index = 0, at = bytes.byteOffset, count = sizes.length; index < count; index++) {
      const size = sizes[index]! - headerBytes;
      // On Hermes `copyWithin` moves single bytes and `subarray` is slow: each takes over twice as long as this.
      payloads.set(new View(buffer, at + headerBytes, size), kept);
      at += headerBytes + size;
      kept += size;
      sizeTable[tableEnd + 2] = size >> 8;
      sizeTable[tableEnd + 3] = size;
      tableEnd += 4;
    }
    this.tableEnd = tableEnd;
    this.audioBytes += kept;
    return this.output.append(payloads.subarray(0, kept));
  }

  finish(): Promise<void> {
    return this.output.patch(0, this.header());
  }

  private header(): Uint8Array {
    return mp4Header({ sizeTable: this.sizeTable, audioBytes: this.audioBytes, info: this.info });
  }
}
