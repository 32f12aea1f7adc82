import { buf as crc32 } from 'crc-32';
import { strToU8 } from 'fflate';
import { concatBytes, viewOf } from '../../audio/bytes';
import type { FileReader, FileWriter } from '../../ports/files';
import { CENTRAL, END, END_64, LOCAL, LOCATOR_64, MAX_16, MAX_32, PIECE_BYTES, ZIP64_FIELD } from './format';

type Field = readonly [bytes: 2 | 4 | 8, value: number];

const [PLAIN_VERSION, ZIP64_VERSION] = [20, 45];
const CRC_AT = 14;

/** Writes entries of under 4 GiB as they are, without compression, into an archive of any size. */
export class ZipWriter {
  private readonly directory: Uint8Array[] = [];
  private readonly buffer = new Uint8Array(4 * PIECE_BYTES);
  private readonly scratch = new Uint8Array(PIECE_BYTES);
  private readonly time: number;
  private buffered = 0;
  private flushed = 0;

  constructor(
    private readonly output: FileWriter,
    modifiedAt: number,
  ) {
    this.time = dosTime(new Date(modifiedAt));
  }

  addBytes(name: string, bytes: Uint8Array): Promise<void> {
    return this.add(name, bytes.length, async (at, length) => bytes.subarray(at, at + length));
  }

  async add(name: string, size: number, read: FileReader['read']): Promise<void> {
    const offset = this.flushed + this.buffered;
    const nameBytes = strToU8(name);
    const isFar = offset >= MAX_32;
    const shared = (crc: number): Field[] => [
      [2, isFar ? ZIP64_VERSION : PLAIN_VERSION],
      [4, 0],
      [4, this.time],
      [4, crc],
      [4, size],
      [4, size],
      [2, nameBytes.length],
    ];
    await this.write(record([[4, LOCAL.signature], ...shared(0), [2, 0]], nameBytes));
    let crc = 0;
    for (let at = 0; at < size; at += PIECE_BYTES) {
      const length = Math.min(PIECE_BYTES, size - at);
      const piece = await read(at, length, this.scratch);
      if (piece.length < length) throw new RangeError(`${name} ended early`);
      crc = crc32(piece, crc);
      await this.write(piece);
    }
    // In the header and not in a descriptor behind the data, which streaming readers refuse for stored entries.
    if (offset >= this.flushed) viewOf(this.buffer).setInt32(offset - this.flushed + CRC_AT, crc, true);
    else await this.output.patch(offset + CRC_AT, record([[4, crc]]));

    // prettier-ignore
    const extra = record(isFar ? [[2, ZIP64_FIELD], [2, 8], [8, offset]] : []);
    // prettier-ignore
    const place: Field[] = [[2, extra.length], [2, 0], [2, 0], [2, 0], [4, 0], [4, Math.min(offset, MAX_32)]];
    this.directory.push(
      record([[4, CENTRAL.signature], [2, ZIP64_VERSION], ...shared(crc), ...place], nameBytes, extra),
    );
  }

  // prettier-ignore
  async finish(): Promise<void> {
    const start = this.flushed + this.buffered;
    for (const entry of this.directory) await this.write(entry);
    const end = this.flushed + this.buffered;
    const count = this.directory.length;
    if (count >= MAX_16 || end >= MAX_32) {
      await this.write(record([
        [4, END_64.signature], [8, END_64.bytes - 12], [2, ZIP64_VERSION], [2, ZIP64_VERSION], [4, 0], [4, 0],
        [8, count], [8, count], [8, end - start], [8, start],
        [4, LOCATOR_64.signature], [4, 0], [8, end], [4, 1],
      ]));
    }
    await this.write(record([
      [4, END.signature], [2, 0], [2, 0], [2, Math.min(count, MAX_16)], [2, Math.min(count, MAX_16)],
      [4, end - start], [4, Math.min(start, MAX_32)], [2, 0],
    ]));
    await this.flush();
  }

  /** Nothing that is written at once is split, so a header is either in the buffer or in the file. */
  private async write(bytes: Uint8Array): Promise<void> {
    if (this.buffered + bytes.length > this.buffer.length) await this.flush();
    this.buffer.set(bytes, this.buffered);
    this.buffered += bytes.length;
  }

  private async flush(): Promise<void> {
    await this.output.append(this.buffer.subarray(0, this.buffered));
    this.flushed += this.buffered;
    this.buffered = 0;
  }
}

function record(fields: readonly Field[], ...rest: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(fields.reduce((sum, field) => sum + field[0], 0));
  const view = viewOf(bytes);
  let at = 0;
  fields.forEach((field) => {
    if (field[0] === 2) view.setUint16(at, field[1], true);
    else view.setUint32(at, field[1], true);
    if (field[0] === 8) view.setUint32(at + 4, field[1] / 2 ** 32, true);
    at += field[0];
  });
  return concatBytes([bytes, ...rest]);
}

/** Local time in steps of two seconds, from 1980 on. */
function dosTime(date: Date): number {
  const day = (Math.max(0, date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  return (day << 16) | (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
}
