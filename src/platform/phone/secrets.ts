import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { AppError, toAppError } from '@/core/errors';
import type { Secrets } from '@/core/ports/delivery';

const itemOf = (key: string) => ({ service: `preset.${key}` });

/** A locked phone must be able to upload, and no backup or other device may get the item. */
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const storageFailed = (error: unknown) => Promise.reject(toAppError(error, 'storage-failed'));

export const secrets: Secrets = {
  async read(key) {
    const item = await getGenericPassword(itemOf(key)).catch(storageFailed);
    return item ? item.password : null;
  },
  async write(key, secret) {
    const stored = await setGenericPassword('preset', secret, { ...itemOf(key), ...PROTECTION }).catch(storageFailed);
    if (!stored) throw new AppError('storage-failed', 'The keychain refused the item');
  },
  remove: async (key) => void (await resetGenericPassword(itemOf(key)).catch(storageFailed)),
};
