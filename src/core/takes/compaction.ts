import type { Range } from '../editing/timeline';
import { AppError } from '../errors';
import { writeWhole } from '../file-access';
import type { Pace } from '../pace';
import type { Files } from '../ports/files';
import { PCM_FRAME_BYTES, type Take, type TakeFile } from './take';
import { TakeReader } from './take-reader';

const COPIED_FRAMES = 1024;

/**
 * A copy of a take with only some of its ranges, bit for bit. One frame that nobody hears stands between them: AAC
 * needs its packet, and it keeps two ranges from passing for one.
 */
export class Compaction {
  readonly frames: number;
  readonly sizeBytes: number;
  private readonly packetSizes: Uint16Array | null;
  private readonly starts: number[] = [];

  /** `kept` is in order, and no two ranges touch. */
  constructor(
    readonly source: Take,
    private readonly kept: readonly Range[],
  ) {
    let end = 0;
    for (const { from, to } of kept) {
      this.starts.push(end);
      end += to - from + 1;
    }
    this.frames = end - 1;
    this.packetSizes = source.packetSizes && this.gather(source.packetSizes, new Uint16Array(end), 1);
    this.sizeBytes = this.packetSizes?.reduce((sum, size) => sum + size, 0) ?? this.frames * PCM_FRAME_BYTES;
  }

  /** Where a kept frame of the source lies in the copy. */
  moved(frame: number): number {
    const index = this.kept.findIndex(({ to }) => frame < to);
    return this.starts[index]! + frame - this.kept[index]!.from;
  }

  async write(file: TakeFile, files: Files, pace: Pace): Promise<Take> {
    const { source, frames, sizeBytes, packetSizes } = this;
    const refuse = (): never => {
      throw new AppError('audio-damaged', 'Part of the audio is missing or damaged');
    };
    await writeWhole(files, file.path, (output) =>
      TakeReader.use(files, refuse, async (reader) => {
        for (const [index, { from, to }] of this.kept.entries()) {
          if (index > 0 && !packetSizes) await output.append(new Uint8Array(PCM_FRAME_BYTES));
          const end = packetSizes ? to + 1 : to;
          for (let first = from; first < end; first += COPIED_FRAMES) {
            const count = Math.min(COPIED_FRAMES, end - first);
            await output.append(await reader.bytes(source, first, count));
            await pace(first / source.frames);
          }
        }
      }),
    );
    const peaks = source.peaks && this.gather(source.peaks, new Uint8Array(frames), 0);
    return { ...file, frames, sizeBytes, packetSizes, peaks };
  }

  private gather<Values extends Uint8Array | Uint16Array>(values: Values, into: Values, extra: number): Values {
    this.kept.forEach(({ from, to }, index) => into.set(values.subarray(from, to + extra), this.starts[index]));
    return into;
  }
}
