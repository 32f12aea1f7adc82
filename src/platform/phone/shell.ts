import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { numberedName } from '@/core/delivery/target';
import type { NamedFile, Shell } from '@/core/ports/shell';
import { existing, fileAt, guarded, openFile } from './files';

const outbox = () => new Directory(Paths.cache, 'shared');

/**
 * Android's receiver may read a shared file long after the sheet has closed, so copies stay until the next launch.
 * The picker's copy of a file is left over only by a kill.
 */
export function clearSharedCopies(): void {
  for (const folder of [outbox(), new Directory(Paths.cache, 'DocumentPicker')]) if (folder.exists) folder.delete();
}

export async function namedCopy({ path, name }: NamedFile): Promise<File> {
  const source = existing(fileAt(path));
  return guarded(async () => {
    const folder = new Directory(outbox(), String(Date.now()));
    folder.create({ intermediates: true, idempotent: true });
    const copy = fileAt(name, folder);
    await source.copy(copy, { overwrite: true });
    return copy;
  }, source.size);
}

const codeOf = (error: unknown): string => (error as { code?: string }).code ?? '';

/** Never replaces a file. Android's folders cannot be asked for a name, and iOS does not say why it refuses a copy. */
async function copyInto(folder: Directory, copy: File): Promise<void> {
  const { name } = copy;
  for (let collisions = 1; ; collisions++) {
    try {
      return await copy.copy(folder);
    } catch (error) {
      const isTaken = Platform.OS === 'ios' ? fileAt(copy.name, folder).exists : /ALREADY_EXISTS/.test(codeOf(error));
      if (!isTaken) throw error;
    }
    copy.rename(numberedName(name, collisions));
  }
}

function nullIfCancelled(error: unknown): null {
  if (/PICK.*CANCEL/.test(codeOf(error))) return null;
  throw error;
}

export const shell: Shell = {
  async share(file) {
    // iOS would add the extension that it prefers for the type, which makes `.m4a.mp4`.
    await shareAsync((await namedCopy(file)).uri, Platform.OS === 'ios' ? {} : { mimeType: file.mimeType });
  },
  async save(file) {
    const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
    if (!folder) return false;
    const copy = await namedCopy(file);
    await guarded(() => copyInto(folder, copy), copy.size).finally(() => copy.delete());
    return true;
  },
  async pick(kind) {
    const { assets } = await getDocumentAsync({ type: kind === 'audio' ? 'audio/*' : '*/*' });
    const picked = assets?.[0];
    if (!picked) return null;
    const copy = new File(picked.uri);
    const reader = await openFile(copy);
    return { ...reader, name: picked.name, close: () => reader.close().finally(() => copy.delete()) };
  },
  openSystemSettings: () => Linking.openSettings(),
};
