import type { CloudAccount } from '../oauth/cloud-account';
import type { CloudService } from '../oauth/cloud-service';
import type { Target } from '../target';
import { secureAddress } from './http-address';
import { Attempt, damagedInTransit } from './http-attempt';
import { DriveFolder, type DriveItem } from './onedrive-api';
import { quickXorHash } from './onedrive-hash';
import { removeStaged, stageInFragments } from './onedrive-session';

const SIMPLE_UPLOAD_BYTES = 4_000_000;

/** `origin` puts one server, such as a stand-in, in place of all of Microsoft's. */
export function oneDriveService(origin?: string): CloudService {
  const at = (host: string) => secureAddress(origin ?? host);
  return {
    name: 'OneDrive',
    authorizeUrl: `${at('login.microsoftonline.com')}/common/oauth2/v2.0/authorize`,
    tokenUrl: `${at('login.microsoftonline.com')}/common/oauth2/v2.0/token`,
    scopes: ['Files.ReadWrite', 'offline_access'],
    authorizeParams: { prompt: 'select_account' },
    apiUrl: `${at('graph.microsoft.com')}/v1.0`,
  };
}

/** Open upload sessions last as long as their account, since a target may be made anew for each attempt. */
const sessionsByAccount = new WeakMap<CloudAccount, Map<string, string>>();

export function createOneDriveTarget({ account, folder: path }: { account: CloudAccount; folder: string }): Target {
  const { apiUrl } = account.service;
  const sessionUrls = sessionsByAccount.get(account) ?? new Map<string, string>();
  sessionsByAccount.set(account, sessionUrls);
  const folderUntil = (signal: AbortSignal) =>
    new DriveFolder(apiUrl, path, (request) => account.send({ ...request, signal }));

  return {
    async upload(upload) {
      const attempt = new Attempt(upload);
      const { file } = upload;
      const folder = new DriveFolder(apiUrl, path, attempt.watch(account.send));
      let hash: Promise<string> | undefined;

      async function isOurs(item: DriveItem): Promise<boolean> {
        if (!item.file || item.size !== file.size) return false;
        // Graph promises hashes only "if available".
        const theirs = item.file.hashes?.quickXorHash;
        return !theirs || theirs === (await (hash ??= quickXorHash(file, attempt.progress)));
      }

      async function createSmall(name: string): Promise<DriveItem | null> {
        const headers = { 'Content-Type': file.mimeType };
        const item = await folder.put(name, { headers, body: file, onProgress: attempt.progress });
        if (!item || (await isOurs(item))) return item;
        await folder.remove(name);
        throw damagedInTransit('OneDrive');
      }

      async function createLarge(name: string): Promise<DriveItem | null> {
        const sendUnsigned = attempt.watch(account.http.send);
        return folder.rename(await stageInFragments({ folder, attempt, sendUnsigned, sessionUrls, isOurs }), name);
      }

      return attempt.deliverTo<DriveItem>({
        find: (name) => folder.find(name),
        isOurs,
        create: file.size < SIMPLE_UPLOAD_BYTES ? createSmall : createLarge,
        receipt: ({ id, name, size }) => ({ remoteName: name, size, details: { id } }),
      });
    },
    remove: ({ remoteName }, signal) => folderUntil(signal).remove(remoteName),
    abandon: (upload) => removeStaged(folderUntil(upload.signal), upload),
  };
}
