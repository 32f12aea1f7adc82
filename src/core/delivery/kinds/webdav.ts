import { z } from 'zod';
import { createWebDavTarget } from '../targets/webdav';
import type { UploadKind } from './kind';
import { agreed, driveFolder, hasUsername, refuse, username, webAddress } from './rules';

const rules = z
  .object({
    url: webAddress.transform((address, context) => address ?? refuse(context, 'required')),
    username,
    folder: driveFolder,
  })
  .check(hasUsername('url'))
  .transform(({ url: address, folder, ...typed }, context) => ({
    url: address.url,
    username: agreed(context, 'username', typed.username, address.username)!,
    folder,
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
