import { DeliveryError } from '@/core/delivery/delivery-error';
import type { DeliveryPorts, Secrets } from '@/core/ports/delivery';
import { cloudApps } from '../shared/cloud-apps';
import { socketFileServers } from '../sockets/file-servers';
import { http } from './http';
import { signIn } from './sign-in';

/** Node has no keychain, and a file beside the database would be none. Secrets last as long as the process. */
export function memorySecrets(): Secrets {
  const items = new Map<string, string>();
  return {
    read: async (key) => items.get(key) ?? null,
    write: async (key, secret) => void items.set(key, secret),
    remove: async (key) => void items.delete(key),
  };
}

export function createDeliveryPorts(): DeliveryPorts {
  return {
    http,
    signIn,
    cloudApps,
    fileServers: socketFileServers,
    iCloud: null,
    mail: {
      attaches: true,
      compose: () => Promise.reject(new DeliveryError('no-mail-account', 'Node has no mail app')),
    },
    network: { isOnline: async () => true, onChange: () => () => {} },
    secrets: memorySecrets(),
  };
}
