import { z } from 'zod';
import { createWebDavTarget } from '../targets/webdav';
import type { UploadKind } from './kind';
import { agreed, driveFolder, refuse, username, webAddress } from './rules';

const rules = z.object({ url: webAddress, username, folder: driveFolder }).transform((typed, context) => ({
  url: typed.url?.url ?? refuse(context, 'required', 'url'),
  username: agreed(context, 'username', typed.username, typed.url?.username) || refuse(context, 'required', 'username'),
  folder: typed.folder,
}));

export const webdav: UploadKind<z.output<typeof rules>> = {
  fields: () => ['url', 'username', 'password', 'folder'],
  rules: () => rules,
  server: ({ url }) => new URL(url).origin,
  logins: () => ['password'],
  describe: ({ url, folder }) => [new URL(url).host, folder].filter(Boolean).join('/'),
  connect: (config, { platform: { http }, secrets: { password = '' } }) =>
    createWebDavTarget({ ...config, http, password }),
};
