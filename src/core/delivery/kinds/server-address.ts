import type { Problem } from '../presets/preset';
import { cleanFolder } from './rules';

export interface TypedAddress {
  host: string;
  port?: number;
  username?: string;
  folder?: string;
}

const PARTS = /^(?:([a-z+]+):\/\/)?(?:([^/]*)@)?(\[[^\]]*\]|[^/:]*)(?::(\d+)(?=\/|$))?:?(.*)$/is;
const HOST_NAME = /^[\p{L}\d_-]+(\.[\p{L}\d_-]+)*$/u;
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
  const [, scheme = protocol, user = '', name = '', port, path = ''] = PARTS.exec(typed.replace(/\\/g, '/')) ?? [];
  if (scheme.toLowerCase().replace('ssh', 'sftp') !== protocol) return 'wrong-protocol';
  if (user.includes(':')) return 'password-in-address';
  const host = name.toLowerCase().replace(/^\[|[\].]$/g, '');
  const folder = cleanFolder(decoded(path).replace(/^\/~(\/|$)/, ''));
  const username = decoded(user).trim();
  if (!(HOST_NAME.test(host) || IP_V6.test(host)) || /\p{Cc}/u.test(username)) return 'invalid-host';
  if (folder === null) return 'invalid-folder';
  if (port && !isPort(Number(port))) return 'invalid-port';
  return { host, port: port ? Number(port) : undefined, username, folder: folder === '/' ? '' : folder };
}
