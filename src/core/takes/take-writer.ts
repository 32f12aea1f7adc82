import { AacEncoder } from '../audio/aac/encoder';
import { concatBytes } from '../audio/bytes';
import { crossfade, SEAM_CURVE } from '../audio/dsp/splice';
import { fromPcm16, toPcm16 } from '../audio/pcm';
import { peakOf, Peaks } from '../audio/peaks';
import { toAppError, type AppError } from '../errors';
import type { Quality } from '../library/settings';
import type { FileWriter } from '../ports/files';
import { MAX_TAKE_FRAMES, type Take, type TakeFile, type TakeFormat } from './take';

export const BITRATES_KBPS = { low: 32, standard: 64, high: 128 } as const;

export const takeFormatOf = (quality: Quality): TakeFormat => (quality === 'wav' ? 'pcm' : 'aac');

/** Encodes frames and appends them to a take as they come, so that any prefix of the file is playable. */
export class TakeWriter {
  frames = 0;
  readonly peaks: Peaks;
  private readonly encoder: AacEncoder | null;
  private readonly packetSizes: number[] = [];
  /** Encoded frames that are neither kept nor dropped yet. */
  private readonly held: { bytes: Uint8Array; peak: number }[] = [];
  /** The frame behind the last kept one, if it was dropped: how the sound would have gone on. */
  private sequel: Uint8Array | null = null;
  private sizeBytes = 0;
  private unwritten: Uint8Array[] = [];
  private writing: Promise<void> | null = null;
  private output: FileWriter | null = null;
  private failure: AppError | null = null;

  constructor(
    readonly file: TakeFile,
    quality: Quality,
    private readonly createFile: () => Promise<FileWriter>,
    private readonly onFailure?: (error: AppError) => void,
    private readonly maxFrames = MAX_TAKE_FRAMES,
  ) {
    this.peaks = new Peaks(new Uint8Array(maxFrames));
    this.encoder = quality === 'wav' ? null : new AacEncoder(BITRATES_KBPS[quality]);
  }

  get full(): boolean {
    return this.frames >= this.maxFrames;
  }

  /** Makes the file, and writes what is waiting. Called early, it spares the first frames that wait. */
  prepare(): void {
    this.writing ??= this.writeAll();
  }

  /** The caller checks `full` first. */
  write(frame: Float32Array): void {
    this.hold(frame);
    this.keep(1);
  }

  hold(frame: Float32Array): void {
    this.held.push({ bytes: this.encoder ? this.encoder.encode(frame) : toPcm16(frame), peak: peakOf(frame) });
  }

  /** Appends the oldest held frames, as far as the take has room. */
  keep(count: number): void {
    const fitting = Math.min(count, this.maxFrames - this.frames);
    for (const { bytes, peak } of this.held.splice(0, fitting)) {
      this.peaks.values[this.frames++] = peak;
      // Between AAC packets the decoder's overlap is the crossfade.
      this.append(this.sequel && !this.encoder ? fadedIn(bytes, this.sequel) : bytes);
      this.sequel = null;
    }
    if (fitting < count) this.drop(count - fitting);
  }

  drop(count: number): void {
    for (const { bytes } of this.held.splice(0, count)) {
      if (this.frames > 0) this.sequel ??= bytes;
      this.encoder?.discard(bytes);
    }
  }

  /** Resolves when all frames so far are in the file. */
  async drained(): Promise<void> {
    await this.writing;
    if (this.failure) throw this.failure;
  }

  /** Null if there was no frame. After a rejection the file holds whatever reached it. */
  async finish(): Promise<Take | null> {
    if (this.encoder && this.frames > 0) this.append(this.sequel ?? this.encoder.finish());
    try {
      await this.drained();
    } finally {
      await this.output?.close();
    }
    const { frames, sizeBytes } = this;
    if (frames === 0) return null;
    const packetSizes = this.encoder && new Uint16Array(this.packetSizes);
    return { ...this.file, frames, sizeBytes, packetSizes, peaks: this.peaks.values.slice(0, frames) };
  }

  private append(bytes: Uint8Array): void {
    if (this.failure) return;
    this.packetSizes.push(bytes.length);
    this.sizeBytes += bytes.length;
    this.unwritten.push(bytes);
    this.prepare();
  }

  private async writeAll(): Promise<void> {
    try {
      // The wait also lets the other frames of this buffer join the same write.
      this.output = await (this.output ?? this.createFile());
      while (this.unwritten.length) await this.output.append(concatBytes(this.unwritten.splice(0)));
    } catch (error) {
      this.failure = toAppError(error, 'storage-failed');
      this.unwritten = [];
      this.onFailure?.(this.failure);
    }
    this.writing = null;
  }
}

function fadedIn(pcm: Uint8Array, outgoing: Uint8Array): Uint8Array {
  const samples = fromPcm16(pcm);
  crossfade(samples, fromPcm16(outgoing), SEAM_CURVE);
  return toPcm16(samples);
}
