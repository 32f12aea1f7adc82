/** TypeScript declares sync handles only for workers, and this project is checked as a page. */
export interface SyncHandle {
  read(into: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  getSize(): number;
  flush(): void;
  close(): void;
}

export interface PrivateFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<SyncHandle>;
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** Each step down a path is a trip to another process. A handle only names its folder, so it never goes stale. */
const knownFolders = new Map<string, FileSystemDirectoryHandle>();

export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  const known = knownFolders.get(path);
  if (known && !create) return known;
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) folder = await folder.getDirectoryHandle(name, { create });
  knownFolders.set(path, folder);
  return folder;
}

export async function placeOf(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const nameStart = path.lastIndexOf('/') + 1;
  return [await folderAt(path.slice(0, nameStart), create), path.slice(nameStart)];
}

export async function fileAt(path: string, create = false): Promise<PrivateFileHandle> {
  const find = async (withFolders: boolean) => {
    const [folder, name] = await placeOf(path, withFolders);
    return (await folder.getFileHandle(name, { create })) as PrivateFileHandle;
  };
  return create ? find(false).catch(() => find(true)) : find(false);
}

export function writeWhole(handle: SyncHandle, bytes: Uint8Array, at: number): void {
  // The count is short, or an error number, when the disk itself is full.
  if (handle.write(bytes, { at }) !== bytes.length) throw new DOMException('The disk is full', 'QuotaExceededError');
}
