import pLimit from 'p-limit';
import { AppError, hasCode } from '../../errors';
import { writeWhole } from '../../file-access';
import type { Files } from '../../ports/files';
import { DeliveryError } from '../delivery-error';
import type { OutgoingFile } from '../target';
import { type BucketStore, hexToBase64, type Transfer } from './bucket';
import { damagedInTransit } from './http-attempt';

export const BUCKETS_FOLDER = 'buckets';
/** No bucket's name starts with a dot, and the next attempt replaces what a crash leaves here. */
export const DRAFTS_FOLDER = `${BUCKETS_FOLDER}/.incoming`;

const CHUNK_BYTES = 1024 * 1024;

/** A move replaces, so two presets for one bucket must not look and move at the same time. */
const inTurn = pLimit(1);

/** Buckets as folders of the app's own. */
export function localBucketStore(files: Files): BucketStore {
  const pathOf = (bucket: string, objectName: string) => `${BUCKETS_FOLDER}/${bucket}/${objectName}`;

  /** iOS tells no upper case from lower, so neither does this. */
  async function entryAt(path: string) {
    const cut = path.lastIndexOf('/');
    const name = path.slice(cut + 1).toLowerCase();
    const entry = (await files.list(path.slice(0, cut))).find((entry) => entry.name.toLowerCase() === name);
    return entry && { path: path.slice(0, cut + 1) + entry.name, size: entry.size };
  }

  function copy(file: OutgoingFile, to: string, { signal, onProgress }: Transfer): Promise<void> {
    return writeWhole(files, to, async (writer) => {
      for (let at = 0; at < file.size; at += CHUNK_BYTES) {
        if (signal.aborted) throw new AppError('cancelled');
        await writer.append(await file.read(at, CHUNK_BYTES));
        onProgress(Math.min(at + CHUNK_BYTES, file.size));
      }
    });
  }

  return {
    async put(bucket, name, file, transfer) {
      const md5 = await file.digest('md5');
      const draft = `${DRAFTS_FOLDER}/${file.path.replace(/\W/g, '-')}`;
      try {
        await copy(file, draft, transfer);
        if ((await files.digest(draft, 'md5')) !== md5) throw damagedInTransit('the folder');
        const moved = await inTurn(async () => {
          if (await entryAt(pathOf(bucket, name))) return false;
          await files.move(draft, pathOf(bucket, name));
          return true;
        });
        return moved ? { name, size: String(file.size), md5Hash: hexToBase64(md5) } : null;
      } catch (error) {
        throw hasCode(error, 'storage-full') ? new DeliveryError('target-full', 'This device is full') : error;
      } finally {
        await files.remove(draft);
      }
    },
    async find(bucket, name) {
      const entry = await entryAt(pathOf(bucket, name));
      if (!entry) return null;
      return { name, size: String(entry.size), md5Hash: hexToBase64(await files.digest(entry.path, 'md5')) };
    },
    remove: (bucket, name) => files.remove(pathOf(bucket, name)),
  };
}
