/**
 * The app's private folder. Paths are relative and use `/`, because iOS moves the folder at updates.
 * Calls reject with `storage-full`, `not-found` or `storage-failed`.
 */
export interface Files {
  open(path: string): Promise<FileReader>;
  /** Makes an empty file, and its folders, in place of any file that is there. */
  create(path: string): Promise<FileWriter>;
  /** The files directly inside a folder; none if the folder is missing. */
  list(folder: string): Promise<FileEntry[]>;
  /** The names of the folders directly inside a folder; none if it is missing. */
  folders(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all it holds. A missing path is no error. */
  remove(path: string): Promise<void>;
  /** Replaces any file at `to`, and makes its folders. */
  move(from: string, to: string): Promise<void>;
  /** Lower-case hex, computed natively where the platform can. */
  digest(path: string, algorithm: 'md5' | 'sha256'): Promise<string>;
  freeBytes(): Promise<number>;
}

export interface FileEntry {
  name: string;
  size: number;
}

export interface FileReader {
  /** The size when the file was opened. */
  readonly size: number;
  /**
   * Bytes that the caller owns; fewer than `length` only at the end of the file. Calls may overlap.
   * An adapter may put them into `scratch`, which is long enough, instead of new memory.
   */
  read(position: number, length: number, scratch?: Uint8Array): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** One call at a time. Once a call resolves, its bytes survive a kill of the app, and the caller may reuse them. */
export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  /** Replaces bytes that were appended before, such as a header. */
  patch(position: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}
