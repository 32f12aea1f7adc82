import { fromUint8Array } from 'js-base64';
import { DeliveryError } from '../delivery-error';
import type { OutgoingFile, Target } from '../target';
import { isBucketName, isObjectName } from './bucket-names';
import { pathSegments } from './http-address';
import { Attempt, damagedInTransit } from './http-attempt';

export interface StoredObject {
  name: string;
  /** In bytes, as a decimal number. */
  size: string;
  /** In base64. */
  md5Hash: string;
}

export interface Transfer {
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

export interface BucketStore {
  /** Null if the name is taken: nothing is ever replaced. */
  put(bucket: string, objectName: string, file: OutgoingFile, transfer: Transfer): Promise<StoredObject | null>;
  find(bucket: string, objectName: string, transfer: Transfer): Promise<StoredObject | null>;
  /** Absent where the app may only add. */
  remove?: (bucket: string, objectName: string) => Promise<void>;
}

export const hexToBase64 = (hex: string): string =>
  fromUint8Array(Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16)));

export function createBucketTarget(options: { store: BucketStore; bucket: string; folder: string }): Target {
  const { store, bucket, folder } = options;
  const { remove } = store;

  function objectName(name: string): string {
    const path = pathSegments(folder, name).join('/');
    if (!isBucketName(bucket)) throw new DeliveryError('no-such-folder', 'That is not the name of a bucket');
    if (!isObjectName(path)) throw new DeliveryError('name-refused', 'A bucket takes no such file or folder name');
    return path;
  }

  return {
    async upload(upload) {
      const attempt = new Attempt(upload);
      const md5 = await upload.file.digest('md5');
      // The store asks for the digest too, and the file is read for it only once.
      const file: OutgoingFile = {
        ...upload.file,
        read: (position, length) => upload.file.read(position, length),
        digest: async (algorithm) => (algorithm === 'md5' ? md5 : upload.file.digest(algorithm)),
      };
      const transfer = { signal: upload.signal, onProgress: attempt.progress };
      const isOurs = ({ size, md5Hash }: StoredObject) => Number(size) === file.size && md5Hash === hexToBase64(md5);

      return attempt.deliverTo<StoredObject>({
        find: (name) => store.find(bucket, objectName(name), transfer),
        isOurs: async (object) => isOurs(object),
        async create(name) {
          const object = await store.put(bucket, objectName(name), file, transfer);
          if (object && !isOurs(object)) throw damagedInTransit('the bucket');
          return object;
        },
        receipt: (object, name) => ({ remoteName: name, size: file.size, details: { ...object } }),
      });
    },
    remove: remove && (({ remoteName }) => remove(bucket, objectName(remoteName))),
  };
}
