import type { NamedFile, PickedFile, Shell } from '@/core/ports/shell';
import { listenForDrops } from './drop';
import { browserFileAt } from './files';
import { throwStorageError } from './storage-worker';

const ACCEPTED = {
  audio: 'audio/*,.m4a,.mp4,.aac,.3gp,.amr,.opus,.webm,.mov,.dss,.ds2',
  backup: '.zip,application/zip',
  key: '',
};
/** A page never learns that its download has begun. */
const DOWNLOAD_URL_LIFE_MS = 60_000;

/** A copy that stays readable when the engine removes its own. The browser keeps a large one on disk. */
export async function detachedCopy({ path, name, mimeType }: NamedFile): Promise<File> {
  const copy = await new Response((await browserFileAt(path)).stream()).blob().catch(throwStorageError);
  return new File([copy], name, { type: mimeType });
}

export function download(file: File): void {
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFE_MS);
}

function picked(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    read: async (position, length) =>
      new Uint8Array(
        await file
          .slice(position, position + length)
          .arrayBuffer()
          .catch(throwStorageError),
      ),
    close: async () => {},
  };
}

export const shell: Shell = {
  async share(named) {
    const file = await detachedCopy(named);
    if (!navigator.canShare?.({ files: [file] })) return download(file);
    // The browser also refuses when the tap was too long ago.
    await navigator.share({ files: [file] }).catch((error: Error) => error.name !== 'AbortError' && download(file));
  },

  async save(named) {
    download(await detachedCopy(named));
    return true;
  },

  listenForDrops: (listener) => listenForDrops(listener, picked),

  pick: (kind) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: ACCEPTED[kind],
        hidden: true,
      });
      const finish = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? picked(file) : null);
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      document.body.append(input);
      input.click();
    }),
};
