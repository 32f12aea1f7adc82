import { z } from 'zod';
import type { UploadKind } from './kind';
import { agreed, hasUsername, problem, refuse, required, serverFolder, text, username } from './rules';
import { isPort, parseServerAddress } from './server-address';

export const DEFAULT_PORTS = { ftp: 21, sftp: 22 } as const;

interface Config {
  host: string;
  port: number;
  username: string;
  folder: string;
}

function fileServer(protocol: 'ftp' | 'sftp'): Omit<UploadKind<Config>, 'fields' | 'connect'> {
  const usualPort = DEFAULT_PORTS[protocol];
  const rules = z
    .object({
      host: required().transform((typed, context) => {
        const address = parseServerAddress(typed, protocol);
        return typeof address === 'string' ? refuse(context, address) : address;
      }),
      port: text().refine((typed) => !typed || (/^\d+$/.test(typed) && isPort(Number(typed))), problem('invalid-port')),
      username,
      folder: serverFolder,
    })
    .check(hasUsername('host'))
    .transform(({ host: address, ...typed }, context) => {
      const port = Number(typed.port) === usualPort ? 0 : Number(typed.port);
      return {
        host: address.host,
        port: agreed(context, 'port', port, address.port) || usualPort,
        username: agreed(context, 'username', typed.username, address.username)!,
        folder: agreed(context, 'folder', typed.folder, address.folder) ?? '',
      };
    });
  return {
    rules: () => rules,
    isAvailable: ({ fileServers }) => fileServers !== null,
    server: ({ host, port }) => `${host} ${port}`,
    describe: ({ host, folder }) => [host, folder.replace(/^\//, '')].filter(Boolean).join('/'),
  };
}

export const sftp: UploadKind<Config> = {
  ...fileServer('sftp'),
  fields: () => ['host', 'port', 'username', 'password', 'privateKey', 'folder'],
  logins: () => ['password', 'privateKey'],
  connect: (config, { platform, secrets: { password, privateKey }, hostKey, pinHostKey }) =>
    platform.fileServers!.target({ ...config, protocol: 'sftp', password, privateKey, hostKey, pinHostKey }),
};

export const ftp: UploadKind<Config> = {
  ...fileServer('ftp'),
  fields: () => ['host', 'port', 'username', 'password', 'folder'],
  logins: ({ username }) => (/^(anonymous|ftp)$/i.test(username) ? [] : ['password']),
  connect: (config, { platform, secrets: { password = '' } }) =>
    platform.fileServers!.target({ ...config, protocol: 'ftp', password }),
};
