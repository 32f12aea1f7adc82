import type { FileReader } from '../ports/files';

/** A place that takes files, already set up with one preset's fields and secret. Rejects with `DeliveryError`. */
export interface Target {
  /**
   * Delivers exactly one whole file, however often the same upload is tried, and checks it before it resolves.
   * A half file never has the final name, and a file that is there is never replaced.
   */
  upload(upload: Upload): Promise<Receipt>;
  /** Removes a delivered file, for the connection test. Absent where the target cannot. */
  remove?: (receipt: Receipt, signal: AbortSignal) => Promise<void>;
  /**
   * Removes what an upload that is given up left under a temporary name, and tells whether there was anything.
   * Absent where uploads leave nothing.
   */
  abandon?: (upload: AbandonedUpload) => Promise<boolean>;
}

export type AbandonedUpload = Pick<Upload, 'id' | 'checkpoint' | 'signal'>;

export interface Upload {
  /** The same on every attempt, and safe in a file name. */
  id: string;
  /** Already safe for every target. Collisions count up through `numberedName`. */
  name: string;
  /** A job sheet follows, so a name also counts as taken while its `sheetName` is. */
  hasSheet?: boolean;
  file: OutgoingFile;
  /** What the last attempt saved, or null on the first. */
  checkpoint: string | null;
  /** Stored before it resolves, so that an attempt after a crash can tell its own file from a stranger's. */
  saveCheckpoint(checkpoint: string): Promise<void>;
  /** Call at every sign of life, too: the queue aborts an upload that stays silent for a minute. */
  onProgress(sentBytes: number): void;
  signal: AbortSignal;
}

/** Has the same bytes on every attempt. */
export interface OutgoingFile extends Pick<FileReader, 'size' | 'read'> {
  /** In the app's folder. */
  path: string;
  mimeType: string;
  digest(algorithm: 'md5' | 'sha256'): Promise<string>;
}

export interface Receipt {
  /** The name that the file got, after any collision. */
  remoteName: string;
  size: number;
  /** What the provider said of it, such as a path, an id or a hash. */
  details?: Record<string, string>;
}

export const sheetName = (audioName: string): string => audioName.replace(/\.[^.]*$/, '.txt');

/** `Letter.m4a`, then `Letter-1.m4a`, `Letter-2.m4a`. */
export function numberedName(name: string, collisions: number): string {
  return collisions === 0 ? name : name.replace(/(\.[^.]*)?$/, `-${collisions}$1`);
}
