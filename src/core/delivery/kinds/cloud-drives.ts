import { z } from 'zod';
import type { DeliveryPorts } from '../../ports/delivery';
import type { CloudAccount } from '../oauth/cloud-account';
import type { CloudService } from '../oauth/cloud-service';
import type { Target } from '../target';
import { createDropboxTarget, dropboxService } from '../targets/dropbox';
import { createOneDriveTarget, oneDriveService } from '../targets/onedrive';
import type { UploadKind } from './kind';
import { driveFolder, problem, required, text } from './rules';

function cloudDrive(
  provider: keyof DeliveryPorts['cloudApps'],
  serviceAt: (origin?: string) => CloudService,
  createTarget: (options: { account: CloudAccount; folder: string }) => Target,
): UploadKind<{ clientId: string; folder: string }> {
  return {
    fields: ({ cloudApps }) => [
      ...(cloudApps[provider].clientId ? [] : ['clientId' as const]),
      'refreshToken',
      'folder',
    ],
    rules: ({ cloudApps }) =>
      z.object({
        clientId: (cloudApps[provider].clientId ? text() : required()).regex(/^[\w.-]*$/, problem('invalid-client-id')),
        folder: driveFolder,
      }),
    server: ({ clientId }) => clientId,
    cloud({ clientId }, { cloudApps }) {
      const app = cloudApps[provider];
      return { service: serviceAt(app.origin), clientId: clientId || (app.clientId ?? '') };
    },
    describe: ({ folder }) => folder,
    connect: ({ folder }, { account }) => createTarget({ account: account(), folder }),
  };
}

export const dropbox = cloudDrive('dropbox', dropboxService, createDropboxTarget);
export const onedrive = cloudDrive('onedrive', oneDriveService, createOneDriveTarget);
