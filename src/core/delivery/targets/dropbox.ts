import { z } from 'zod';
import type { CloudAccount } from '../oauth/cloud-account';
import type { CloudService } from '../oauth/cloud-service';
import type { Target } from '../target';
import { type DropboxApi, dropboxApi, dropboxRefusal, reasonsOf } from './dropbox-api';
import { ContentHashes } from './dropbox-hash';
import { PART_BYTES, uploadInParts } from './dropbox-session';
import { pathSegments, secureAddress } from './http-address';
import { resultOf, succeeded } from './http-answers';
import { Attempt, damagedInTransit } from './http-attempt';

/** `origin` puts one server, such as a stand-in, in place of all of Dropbox's. */
export function dropboxService(origin?: string): CloudService {
  const at = (host: string) => secureAddress(origin ?? host);
  return {
    name: 'Dropbox',
    authorizeUrl: `${at('www.dropbox.com')}/oauth2/authorize`,
    tokenUrl: `${at('api.dropboxapi.com')}/oauth2/token`,
    revokeUrl: `${at('api.dropboxapi.com')}/2/auth/token/revoke`,
    scopes: ['files.content.write', 'files.metadata.read'],
    authorizeParams: { token_access_type: 'offline' },
    apiUrl: `${at('api.dropboxapi.com')}/2`,
    contentUrl: `${at('content.dropboxapi.com')}/2`,
  };
}

/** A folder has neither size nor hash. */
const entryShape = z.object({
  id: z.string(),
  name: z.string(),
  path_display: z.string(),
  size: z.number().optional(),
  content_hash: z.string().optional(),
});
type Entry = z.infer<typeof entryShape>;

export function createDropboxTarget({ account, folder }: { account: CloudAccount; folder: string }): Target {
  const pathOf = (name: string) => `/${pathSegments(folder, name).join('/')}`;

  async function remove(api: DropboxApi, name: string): Promise<void> {
    const response = await api.call('delete_v2', { path: pathOf(name) });
    if (!succeeded(response)) throw dropboxRefusal(response);
  }

  return {
    async upload(upload) {
      const attempt = new Attempt(upload);
      const { file } = upload;
      const api = dropboxApi(account.service, attempt.watch(account.send));
      const hashes = new ContentHashes(file, account.http.sha256, attempt.progress);
      const isOurs = async (entry: Entry) => entry.size === file.size && entry.content_hash === (await hashes.of());

      return attempt.deliverTo<Entry>({
        isOurs,
        async find(name) {
          const response = await api.call('get_metadata', { path: pathOf(name) });
          return reasonsOf(response).includes('not_found') ? null : resultOf(response, entryShape, dropboxRefusal);
        },
        async create(name) {
          // Dropbox's own renaming would give " (2)".
          const commit = { path: pathOf(name), mode: 'add', autorename: false, strict_conflict: true };
          const response =
            file.size > PART_BYTES
              ? await uploadInParts(api, attempt, hashes, commit)
              : await api.upload(
                  'upload',
                  { ...commit, content_hash: await hashes.of() },
                  { body: file, onProgress: attempt.progress },
                );
          const reasons = reasonsOf(response);
          if (reasons.includes('conflict') && !reasons.includes('file_ancestor')) return null;
          const entry = resultOf(response, entryShape, dropboxRefusal);
          if (await isOurs(entry)) return entry;
          await remove(api, name);
          throw damagedInTransit('Dropbox');
        },
        receipt: ({ id, name, path_display }) => ({ remoteName: name, size: file.size, details: { id, path_display } }),
      });
    },
    remove: ({ remoteName }, signal) =>
      remove(
        dropboxApi(account.service, (request) => account.send({ ...request, signal })),
        remoteName,
      ),
  };
}
