import type { Problem } from '../presets/preset';
import { NO_HOST, withoutLeadingZeros } from '../targets/http-address';
import { cleanFolder } from './rules';

export interface TypedAddress {
  host: string;
  port?: number;
  username?: string;
  folder?: string;
}

const SCHEME = /^(?:([a-z+]+):[/\\]{2})?(.*)$/is;
/** A user's name may hold a Windows domain. */
const PARTS = /^(?:([^/]*)@)?(\[[^\]]*\]|[^/\\:]*)(?::\s*(\d[^/\\:]*))?:?(.*)$/s;
const HOST_NAME = /^(?![\d.]*$)[\p{L}\d_-]+(\.[\p{L}\d_-]+)*$/u;
const IP_V4 = /^(\d{1,3}\.){3}\d{1,3}$/;
const IP_V6 = /^[\da-f]*(:[\da-f.]*){2,7}$/i;

export const isPort = (port: number): boolean => Number.isInteger(port) && port >= 1 && port <= 65535;

function decoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Takes a bare host, a URL such as `SFTP://User@Host:2222/in/`, or `user@host:folder` as `scp` does. */
export function parseServerAddress(typed: string, protocol: 'ftp' | 'sftp'): TypedAddress | Problem {
  if (IP_V6.test(typed)) return { host: typed.toLowerCase() };
  const [, scheme = protocol, place = ''] = SCHEME.exec(typed) ?? [];
  const [, user = '', name = '', port, path = ''] = PARTS.exec(place) ?? [];
  if (scheme.toLowerCase().replace('ssh', 'sftp') !== protocol) return 'wrong-protocol';
  if (user.includes(':')) return 'password-in-address';
  // A space after the colon makes what stands before it a label, as in `Server: nas`.
  if (NO_HOST.test(place) || /^\s/.test(path)) return 'invalid-host';
  const host = withoutLeadingZeros(
    name
      .trim()
      .toLowerCase()
      .replace(/^\[|[\].]$/g, ''),
  );
  const folder = cleanFolder(decoded(path).replace(/^\/~(\/|$)/, ''));
  // WinSCP appends the host key to the user's name.
  const username = decoded(user.replace(/;fingerprint=.*/, '')).trim();
  if (![HOST_NAME, IP_V4, IP_V6].some((form) => form.test(host)) || /\p{Cc}/u.test(username)) return 'invalid-host';
  if (folder === null) return 'invalid-folder';
  if (port && !isPort(Number(port))) return 'invalid-port';
  return { host, port: port ? Number(port) : undefined, username, folder: folder === '/' ? '' : folder };
}
