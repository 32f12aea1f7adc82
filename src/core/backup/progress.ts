import { AppError } from '../errors';
import { STOP_BELOW_BYTES } from '../library/storage';
import type { Pace } from '../pace';
import type { Files } from '../ports/files';

/** Rows, indexes and the archive's own records, as a share of the audio. */
const OVERHEAD = 1.05;

/** Refuses at once what would fill the disk in the end. Its last megabytes are kept for recording. */
export async function ensureRoom(files: Files, audioBytes: number): Promise<void> {
  const needed = audioBytes * OVERHEAD + STOP_BELOW_BYTES;
  if (audioBytes > 0 && (await files.freeBytes()) < needed) {
    throw new AppError('storage-full', `${Math.ceil(needed / 1e6)} MB of free space are needed`);
  }
}

/** Paces work by the bytes that it has moved. */
export function byteCounter(total: number, pace: Pace): (bytes: number) => Promise<void> {
  let done = 0;
  return (bytes) => pace(Math.min(1, (done += bytes) / (total || 1)));
}
