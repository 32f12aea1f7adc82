import { createStore, del, get, set, update } from 'idb-keyval';
import { toAppError } from '@/core/errors';
import type { Secrets } from '@/core/ports/delivery';
import { onceItSucceeds } from '../shared/once-it-succeeds';

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const items = createStore('secrets', 'items');

/** Scripts can use the key, but never read it. */
const pageKey = onceItSucceeds(async (): Promise<CryptoKey> => {
  const fresh = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
  await update<CryptoKey>('key', (stored) => stored ?? fresh, items);
  return (await get('key', items))!;
});

const entryOf = (key: string) => `item ${key}`;

/** Binds a secret to its name, so that it cannot be moved to another preset. */
const cipher = (key: string, iv: Sealed['iv']) => ({
  name: 'AES-GCM',
  iv,
  additionalData: new TextEncoder().encode(key),
});

const guarded = <Result>(work: () => Promise<Result>): Promise<Result> =>
  work().catch((error: unknown) => Promise.reject(toAppError(error, 'storage-failed')));

export const secrets: Secrets = {
  read: (key) =>
    guarded(async () => {
      const sealed = await get<Sealed>(entryOf(key), items);
      if (!sealed) return null;
      return new TextDecoder().decode(
        await crypto.subtle.decrypt(cipher(key, sealed.iv), await pageKey(), sealed.data),
      );
    }),
  write: (key, secret) =>
    guarded(async () => {
      const iv = crypto.getRandomValues(new Uint8Array(12));
      const data = await crypto.subtle.encrypt(cipher(key, iv), await pageKey(), new TextEncoder().encode(secret));
      await set(entryOf(key), { iv, data } satisfies Sealed, items);
    }),
  remove: (key) => guarded(async () => del(entryOf(key), items)),
};
