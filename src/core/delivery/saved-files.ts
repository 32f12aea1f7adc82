import { EXPORT_FORMATS, FORMATS } from '../export/formats';
import type { Files } from '../ports/files';
import type { NamedFile } from '../ports/shell';
import { BUCKETS_FOLDER, DRAFTS_FOLDER } from './targets/bucket-local';

export interface SavedFile extends NamedFile {
  /** The bucket, and the folders in it. */
  place: string;
  size: number;
}

function mimeTypeOf(name: string): string {
  const format = EXPORT_FORMATS.find((extension) => name.endsWith(`.${extension}`));
  return format ? FORMATS[format].mimeType : 'text/plain';
}

/** What the buckets on this device hold. No other app can reach it, and deleting a dictation leaves it there. */
export async function listSavedFiles(files: Files): Promise<SavedFile[]> {
  const saved: SavedFile[] = [];
  const folders = [BUCKETS_FOLDER];
  for (let folder; (folder = folders.pop());) {
    if (folder === DRAFTS_FOLDER) continue;
    const place = folder.slice(BUCKETS_FOLDER.length + 1);
    for (const name of await files.folders(folder)) folders.push(`${folder}/${name}`);
    for (const { name, size } of await files.list(folder)) {
      saved.push({ path: `${folder}/${name}`, name, mimeType: mimeTypeOf(name), place, size });
    }
  }
  return saved.sort((a, b) => a.path.localeCompare(b.path));
}
