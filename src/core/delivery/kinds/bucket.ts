import { z } from 'zod';
import { createBucketTarget } from '../targets/bucket';
import { backendBucketStore } from '../targets/bucket-backend';
import { localBucketStore } from '../targets/bucket-local';
import { isBucketName } from '../targets/bucket-names';
import type { UploadKind } from './kind';
import { driveFolder, problem, refuse, required, webAddress } from './rules';

const rules = z
  .object({
    url: webAddress,
    bucket: required().toLowerCase().refine(isBucketName, problem('invalid-bucket')),
    folder: driveFolder,
    token: z.string(),
  })
  .transform(({ url, bucket, folder, token }, context) => ({
    // Whoever has a token means a server.
    url: url?.url ?? (token.trim() ? refuse(context, 'required', 'url') : ''),
    bucket,
    folder,
  }));

/** Without an address, the bucket is a folder on this device. */
export const bucket: UploadKind<z.output<typeof rules>> = {
  fields: () => ['url', 'bucket', 'token', 'folder'],
  rules: () => rules,
  isLocal: ({ url }) => !url,
  staysHere: ({ url }) => !url,
  server: ({ url }) => url && new URL(url).origin,
  logins: ({ url }) => (url ? ['token'] : []),
  describe: ({ url, bucket, folder }) => [url && new URL(url).host, bucket, folder].filter(Boolean).join('/'),
  connect: ({ url, ...place }, { platform: { http, files }, secrets: { token = '' } }) =>
    createBucketTarget({ ...place, store: url ? backendBucketStore({ http, url, token }) : localBucketStore(files) }),
};
