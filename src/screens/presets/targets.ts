import Archive from 'lucide-react-native/icons/archive';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Mail from 'lucide-react-native/icons/mail';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Server from 'lucide-react-native/icons/server';
import type { TargetType } from '@/core/delivery/kinds';
import { defineMessages, type Language } from '@/i18n';
import type { Glyph } from '@/ui';

type ForEachTarget = Record<TargetType, Record<Language, string>>;

export const TARGET_ICONS: Record<TargetType, Glyph> = {
  sftp: Server,
  email: Mail,
  icloud: Cloud,
  dropbox: PackageOpen,
  onedrive: CloudUpload,
  webdav: FolderSync,
  bucket: Archive,
  ftp: LockOpen,
};

export const targetNames = defineMessages({
  sftp: { en: 'SFTP', de: 'SFTP' },
  email: { en: 'E-mail', de: 'E-Mail' },
  icloud: { en: 'iCloud Drive', de: 'iCloud Drive' },
  dropbox: { en: 'Dropbox', de: 'Dropbox' },
  onedrive: { en: 'OneDrive', de: 'OneDrive' },
  webdav: { en: 'WebDAV', de: 'WebDAV' },
  bucket: { en: 'Cloud Bucket', de: 'Cloud-Bucket' },
  ftp: { en: 'FTP', de: 'FTP' },
}) satisfies ForEachTarget;

export const targetDetails = defineMessages({
  sftp: {
    en: 'Encrypted, to a server, computer or transcription service',
    de: 'Verschlüsselt an Server, Computer oder Schreibdienst',
  },
  email: { en: 'Opens a finished mail in your mail app', de: 'Öffnet eine fertige E-Mail in Ihrer Mail-App' },
  icloud: { en: 'Into the app’s folder, offline too', de: 'In den Ordner der App, auch offline' },
  dropbox: { en: 'Into a folder of your account', de: 'In einen Ordner Ihres Kontos' },
  onedrive: { en: 'A personal, work or school account', de: 'Privates, Geschäfts- oder Schulkonto' },
  webdav: { en: 'Nextcloud, or the office’s NAS', de: 'Nextcloud oder das NAS im Büro' },
  bucket: { en: 'This app’s own server, or this device', de: 'Der eigene Server dieser App oder dieses Gerät' },
  ftp: { en: 'Unencrypted. Only if SFTP is not on offer', de: 'Unverschlüsselt. Nur, wenn SFTP nicht angeboten wird' },
}) satisfies ForEachTarget;
