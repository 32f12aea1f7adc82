import { AacEncoder } from '../audio/aac/encoder';
import { concatBytes } from '../audio/bytes';
import { FRAME_SAMPLES } from '../audio/grid';
import { merged, type Range } from '../editing/timeline';
import { nullIfNotFound } from '../errors';
import type { FileReader, Files } from '../ports/files';
import { BITRATES_KBPS } from './take-writer';
import { PCM_FRAME_BYTES, type Take } from './take';

/** Hears of frames that are missing or damaged. If it returns, they are read as silence. */
export type OnDamage = (take: Take, frames: Range) => void;

export interface Packets {
  /** ADTS packets, back to back. */
  bytes: Uint8Array;
  sizes: Uint16Array;
}

const MAX_OPEN_FILES = 48;
const OPENED_AT_ONCE = 16;

/** Above this, a frame's peak proves that its 16-bit samples cannot all be zero. */
const AUDIBLE_PEAK = 2;

const packetOffsets = new WeakMap<Take, Uint32Array>();

/** Reads stretches of takes, one call at a time, and checks them against what was recorded. */
export class TakeReader {
  private readonly open = new Map<string, Promise<FileReader | null>>();
  private expected: string[] = [];

  private constructor(
    private readonly files: Files,
    readonly onDamage: OnDamage,
  ) {}

  static async use<Result>(files: Files, onDamage: OnDamage, work: (reader: TakeReader) => Promise<Result>) {
    const reader = new TakeReader(files, onDamage);
    try {
      return await work(reader);
    } finally {
      await reader.closeAll();
    }
  }

  /** Gives `work` a reader of its own, so that it can run beside other reads. */
  beside<Result>(work: (reader: TakeReader) => Promise<Result>): Promise<Result> {
    return TakeReader.use(this.files, this.onDamage, work);
  }

  /** Names the takes that will be read, in their order, so that several files open at once. */
  expect(takes: readonly Take[]): void {
    this.expected = [...new Set(takes.map(({ path }) => path))];
  }

  async packets(take: Take, first: number, count: number, scratch?: Uint8Array): Promise<Packets> {
    const offsets = offsetsOf(take);
    const sizes = take.packetSizes!.subarray(first, first + count);
    const bytes = await this.read(take, offsets[first]!, offsets[first + count]! - offsets[first]!, scratch);
    const damaged: number[] = [];
    for (let index = 0, at = 0; index < count; index++) {
      const end = at + sizes[index]!;
      // The quick form of `isWholePacket`: an export passes here once for every frame.
      if (bytes[at] !== 0xff || !bytes[end - 1]) damaged.push(index);
      at = end;
    }
    if (damaged.length === 0) return { bytes, sizes };

    for (const { from, to } of runsOf(damaged)) {
      this.onDamage(take, { from: Math.max(0, first + from - 1), to: Math.min(take.frames, first + to) });
    }
    const silence = new AacEncoder(BITRATES_KBPS.low).encode(new Float32Array(FRAME_SAMPLES));
    const parts = Array.from(sizes, (size, index) => {
      const at = offsets[first + index]! - offsets[first]!;
      return bytes.subarray(at, at + size);
    });
    for (const index of damaged) parts[index] = silence;
    return { bytes: concatBytes(parts), sizes: new Uint16Array(parts.map((part) => part.length)) };
  }

  async pcm(take: Take, first: number, count: number): Promise<Uint8Array> {
    const length = count * PCM_FRAME_BYTES;
    const bytes = await this.read(take, first * PCM_FRAME_BYTES, length);
    const damaged: number[] = [];
    for (let index = 0; index < count; index++) {
      const end = (index + 1) * PCM_FRAME_BYTES;
      let at = end - PCM_FRAME_BYTES;
      while (at < end && bytes[at] === 0) at++;
      if (end > bytes.length || (at === end && (take.peaks?.[first + index] ?? 0) > AUDIBLE_PEAK)) damaged.push(index);
    }
    for (const { from, to } of runsOf(damaged)) this.onDamage(take, { from: first + from, to: first + to });
    return bytes.length === length ? bytes : concatBytes([bytes, new Uint8Array(length - bytes.length)]);
  }

  /** Packets or frames, as the take stores them. */
  async bytes(take: Take, first: number, count: number): Promise<Uint8Array> {
    return take.format === 'aac' ? (await this.packets(take, first, count)).bytes : this.pcm(take, first, count);
  }

  /** False if the file is missing or cut short. */
  async hasAllBytes(take: Take): Promise<boolean> {
    return ((await this.fileOf(take))?.size ?? 0) >= take.sizeBytes;
  }

  private async read(take: Take, position: number, length: number, scratch?: Uint8Array): Promise<Uint8Array> {
    const file = await this.fileOf(take);
    return file && position < file.size ? file.read(position, length, scratch) : new Uint8Array(0);
  }

  private fileOf({ path }: Take): Promise<FileReader | null> {
    return this.open.get(path) ?? this.openFrom(path);
  }

  private async openFrom(path: string): Promise<FileReader | null> {
    const wanted = this.expected[0] === path ? this.expected.splice(0, OPENED_AT_ONCE) : [path];
    if (this.open.size + wanted.length > MAX_OPEN_FILES) await this.closeAll();
    for (const next of wanted) if (!this.open.has(next)) this.open.set(next, this.openFile(next));
    return this.open.get(path)!;
  }

  private openFile(path: string): Promise<FileReader | null> {
    const file = this.files.open(path).catch(nullIfNotFound);
    // Whoever reads it meets the failure.
    file.catch(() => {});
    return file;
  }

  private async closeAll(): Promise<void> {
    const files = [...this.open.values()];
    this.open.clear();
    await Promise.all(files.map(async (file) => (await file.catch(() => null))?.close()));
  }
}

function offsetsOf(take: Take): Uint32Array {
  let offsets = packetOffsets.get(take);
  if (!offsets) {
    const sizes = take.packetSizes!;
    offsets = new Uint32Array(sizes.length + 1);
    for (let index = 0, end = 0, count = sizes.length; index < count; index++)
      offsets[index + 1] = end += sizes[index]!;
    packetOffsets.set(take, offsets);
  }
  return offsets;
}

const runsOf = (indexes: readonly number[]): Range[] => merged(indexes.map((from) => ({ from, to: from + 1 })));
