import { bucket } from './bucket';
import { dropbox, onedrive } from './cloud-drives';
import { email } from './email';
import { ftp, sftp } from './file-servers';
import { icloud } from './icloud';
import type { TargetKind } from './kind';
import { webdav } from './webdav';

/** In the editor's order. A new target is one line here. */
const KINDS = { sftp, email, icloud, dropbox, onedrive, webdav, bucket, ftp };

export type TargetType = keyof typeof KINDS;

export const TARGET_TYPES = Object.keys(KINDS) as TargetType[];

export const kindOf = ({ targetType }: { targetType: TargetType }): TargetKind => KINDS[targetType];
