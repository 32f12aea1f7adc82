import type { DeliveryPorts, Mail, Network } from '@/core/ports/delivery';
import { cloudApps } from '../shared/cloud-apps';
import { isLoopbackHost } from '../shared/relay-protocol';
import { webFileServers } from './file-servers';
import { http } from './http';
import { secrets } from './secrets';
import { detachedCopy, download } from './shell';
import { signIn } from './sign-in';

const network: Network = {
  isOnline: async () => navigator.onLine,
  onChange(listener) {
    const listening = new AbortController();
    const { signal } = listening;
    for (const event of ['online', 'offline']) addEventListener(event, () => listener(navigator.onLine), { signal });
    return () => listening.abort();
  },
};

/** A `mailto:` link takes no attachment. */
const mail: Mail = {
  attaches: false,
  async compose({ recipients, subject, attachments }) {
    for (const attachment of attachments) download(await detachedCopy(attachment));
    const to = recipients.map((address) => encodeURIComponent(address).replace('%40', '@')).join();
    // A web mail app would otherwise take the page's place.
    const link = { href: `mailto:${to}?subject=${encodeURIComponent(subject)}`, target: '_blank', rel: 'noreferrer' };
    Object.assign(document.createElement('a'), link).click();
    return 'handed-over';
  },
};

export function createDeliveryPorts(): DeliveryPorts {
  const fileServers = isLoopbackHost(location.hostname) ? webFileServers : null;
  return { http, signIn, cloudApps, fileServers, iCloud: null, mail, network, secrets };
}
