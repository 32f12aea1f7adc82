import { ADTS_HEADER_BYTES, MAX_PACKET_BYTES } from '../audio/aac/adts';
import { concatBytes } from '../audio/bytes';
import { PCM_FRAME_BYTES, type TakeFile, type TakeRow } from '../takes/take';
import { damaged } from './zip/directory';

export interface ListedTake extends TakeFile {
  /** The one that it was recorded for. */
  dictationId: string;
  frames: number;
  sizeBytes: number;
  hasPeaks: boolean;
}

type Index = Pick<TakeRow, 'packetSizes' | 'peaks'>;

/** Each take's packet sizes, then its peaks. With them a restore decodes nothing, and a damaged take keeps its length. */
export const packIndexes = (takes: readonly Index[]): Uint8Array =>
  concatBytes(takes.flatMap(({ packetSizes, peaks }) => [packetSizes, peaks].filter((part) => part !== null)));

export function unpackIndexes(takes: readonly ListedTake[], bytes: Uint8Array): Index[] {
  let end = 0;
  const next = (length: number): Uint8Array => {
    if ((end += length) > bytes.length) throw damaged('an index is cut short');
    return bytes.slice(end - length, end);
  };
  return takes.map(({ id, format, frames, sizeBytes, hasPeaks }) => {
    const packetSizes = format === 'aac' ? next(2 * (frames + 1)) : null;
    if (sizeBytes !== (packetSizes ? totalOf(packetSizes) : frames * PCM_FRAME_BYTES)) {
      throw damaged(`the index of take ${id} does not fit its size`);
    }
    return { packetSizes, peaks: hasPeaks ? next(frames) : null };
  });
}

function totalOf(packetSizes: Uint8Array): number {
  const sizes = new Uint16Array(packetSizes.buffer);
  let total = 0;
  for (let index = 0, { length } = sizes; index < length; index++) {
    const size = sizes[index]!;
    total += size > ADTS_HEADER_BYTES && size <= MAX_PACKET_BYTES ? size : NaN;
  }
  return total;
}
