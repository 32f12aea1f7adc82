import type { DeliveryPorts } from '@/core/ports/delivery';

/** Each variable is spelt out, because the bundler puts its value in place of the name. */
export const cloudApps: DeliveryPorts['cloudApps'] = {
  dropbox: {
    clientId: process.env.EXPO_PUBLIC_DROPBOX_CLIENT_ID?.trim() || undefined,
    origin: process.env.EXPO_PUBLIC_DROPBOX_ORIGIN || undefined,
  },
  onedrive: {
    clientId: process.env.EXPO_PUBLIC_ONEDRIVE_CLIENT_ID?.trim() || undefined,
    origin: process.env.EXPO_PUBLIC_ONEDRIVE_ORIGIN || undefined,
  },
};
