import { DeliveryError } from '../delivery-error';

export type HttpAddress = { url: string; username?: string } | { problem: 'invalid-address' | 'insecure-address' };

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Starts that would pass for a host and be sent the password: a mistyped scheme, a drive letter or a path. */
export const NO_HOST = /^((https?|s?ftps?|ssh|scp)[:\s/]+[^/]*\.|[a-z]:[/\\]|[/\\])/i;

/** Devices show addresses as `192.168.001.010`, which resolvers would read as octal. */
export const withoutLeadingZeros = (address: string): string =>
  address.replace(/^(\d+\.){3}\d+(?=$|[:/])/, (ip) => ip.split('.').map(Number).join('.'));

/** Takes a server's address as people type or paste it. The result has no password, query or closing slash. */
export function parseHttpAddress(typed: string): HttpAddress {
  const [, scheme, place = ''] = /^(?:([a-z]+):\/\/)?(.*)$/is.exec(typed.trim().replace(/\\/g, '/')) ?? [];
  if ((scheme && !/^(https?|(web)?davs?)$/i.test(scheme)) || NO_HOST.test(place)) return { problem: 'invalid-address' };
  const rest = withoutLeadingZeros(place);
  try {
    const { hostname } = new URL(`https://${rest}`);
    const plain = scheme ? !/s$/i.test(scheme) : LOOPBACK.test(hostname);
    if (plain && !LOOPBACK.test(hostname)) return { problem: 'insecure-address' };
    const { origin, pathname, username } = new URL(`${plain ? 'http' : 'https'}://${rest}`);
    return { url: origin + pathname.replace(/\/+$/, ''), ...(username && { username: decodeURIComponent(username) }) };
  } catch {
    return { problem: 'invalid-address' };
  }
}

/** The clean form of an address that credentials may be sent to. */
export function secureAddress(typed: string): string {
  const address = parseHttpAddress(typed);
  if ('url' in address) return address.url;
  throw address.problem === 'insecure-address'
    ? new DeliveryError('insecure-address', 'The address must start with https://')
    : new DeliveryError('no-such-folder', 'The address is not a web address');
}

export const pathSegments = (...paths: string[]): string[] => paths.flatMap((path) => path.split('/')).filter(Boolean);

export const encodedPath = (...paths: string[]): string =>
  pathSegments(...paths)
    .map(encodeURIComponent)
    .join('/');
