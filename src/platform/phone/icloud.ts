import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';
import { DeliveryError } from '@/core/delivery/delivery-error';
import type { ICloud } from '@/core/ports/delivery';
import { fileAt } from './files';

/** The part of the container that shows in the Files app. */
const SCOPE = CloudStorageScope.Documents;

async function guarded<Result>(work: () => Promise<Result>): Promise<Result> {
  const signedOut = new DeliveryError('sign-in-needed', 'iCloud Drive is off, or nobody is signed in to iCloud');
  if (!(await CloudStorage.isCloudAvailable())) throw signedOut;
  return work().catch(({ code }: { code?: string }) => {
    throw code === 'ERR_DIRECTORY_NOT_FOUND' ? signedOut : new DeliveryError('server-error', `iCloud Drive: ${code}`);
  });
}

export const iCloud: ICloud = {
  sizeOf: (path) =>
    guarded(async () => {
      if (await CloudStorage.exists(path, SCOPE)) return (await CloudStorage.stat(path, SCOPE)).size;
      // A file that is not downloaded can have a hidden placeholder in its stead.
      return (await CloudStorage.exists(path.replace(/[^/]+$/, '.$&.icloud'), SCOPE)) ? NaN : null;
    }),
  copyIn(from, to, mimeType) {
    const localPath = decodeURIComponent(fileAt(from).uri.replace(/^file:\/\//, ''));
    return guarded(() => CloudStorage.uploadFile(to, localPath, { mimeType }, SCOPE));
  },
  remove: (path) => guarded(() => CloudStorage.unlink(path, SCOPE)),
};
