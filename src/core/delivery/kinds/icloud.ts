import { z } from 'zod';
import type { ICloud } from '../../ports/delivery';
import type { Target } from '../target';
import { pathSegments } from '../targets/http-address';
import { Attempt, damagedInTransit } from '../targets/http-attempt';
import type { UploadKind } from './kind';
import { driveFolder } from './rules';

const rules = z.object({ folder: driveFolder });

/** The container is on the app's own disk, where a copy is a clone that is made in one step. */
function createICloudTarget(iCloud: ICloud, folder: string): Target {
  const pathOf = (name: string) => pathSegments(folder, name).join('/');
  return {
    upload(upload) {
      const { path, size, mimeType } = upload.file;
      return new Attempt(upload).deliverTo<{ size: number }>({
        async find(name) {
          const found = await iCloud.sizeOf(pathOf(name));
          return found === null ? null : { size: found };
        },
        isOurs: async (entry) => entry.size === size,
        async create(name) {
          await iCloud.copyIn(path, pathOf(name), mimeType);
          if ((await iCloud.sizeOf(pathOf(name))) === size) return { size };
          await iCloud.remove(pathOf(name));
          throw damagedInTransit('iCloud Drive');
        },
        receipt: (_, remoteName) => ({ remoteName, size }),
      });
    },
    remove: ({ remoteName }) => iCloud.remove(pathOf(remoteName)),
  };
}

export const icloud: UploadKind<z.output<typeof rules>> = {
  fields: () => ['folder'],
  rules: () => rules,
  isAvailable: ({ iCloud }) => iCloud !== null,
  isLocal: () => true,
  describe: ({ folder }) => folder,
  connect: ({ folder }, { platform }) => createICloudTarget(platform.iCloud!, folder),
};
