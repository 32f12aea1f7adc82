import type { Http } from '../../ports/http';
import type { Target } from '../target';
import { Attempt, damagedInTransit } from './http-attempt';
import { WebDavFolder, type WebDavLogin } from './webdav-folder';

/** The note that the whole file has been seen under its temporary name. */
const STAGED = 'staged';

/** Nextcloud refuses names that end in ".part". */
const temporaryNameOf = (uploadId: string) => `${uploadId}.uploading`;

/** A PUT is neither atomic nor safe from overwriting on every server, so a MOVE gives the file its name. */
export function createWebDavTarget({ http, ...login }: WebDavLogin & { http: Http }): Target {
  const folderUntil = (signal: AbortSignal) => new WebDavFolder(login, (request) => http.send({ ...request, signal }));
  return {
    async upload(upload) {
      const attempt = new Attempt(upload);
      const { file } = upload;
      const folder = new WebDavFolder(login, attempt.watch(http.send));
      const temporaryName = temporaryNameOf(upload.id);
      const isStaged = async () => (await folder.find(temporaryName))?.size === file.size;

      async function stage(): Promise<void> {
        if (attempt.note === STAGED) {
          if (await isStaged()) return;
          await attempt.saveNote('');
        }
        await folder.make();
        const headers = { 'Content-Type': file.mimeType };
        await folder.put(temporaryName, { headers, body: file, onProgress: attempt.progress });
        if (await isStaged()) return attempt.saveNote(STAGED);
        await folder.remove(temporaryName);
        throw damagedInTransit('the WebDAV server');
      }

      return attempt.deliverTo<{ size: number }>({
        find: (name) => folder.find(name),
        // WebDAV has no checksum. A staged file that is gone shows that the MOVE was carried out.
        isOurs: async ({ size }) =>
          attempt.note === STAGED && size === file.size && !(await folder.find(temporaryName)),
        async create(name) {
          await stage();
          return (await folder.rename(temporaryName, name)) ? { size: file.size } : null;
        },
        receipt: ({ size }, name) => ({ remoteName: name, size }),
      });
    },
    remove: async ({ remoteName }, signal) => void (await folderUntil(signal).remove(remoteName)),
    abandon: ({ id, signal }) => folderUntil(signal).remove(temporaryNameOf(id)),
  };
}
