import type { Readable } from 'node:stream';

/** Where the backend keeps all that it knows: objects and token hashes. Keys are checked names joined by `/`. */
export interface Storage {
  /** Stores all of the content or nothing, and rejects with `name-taken` rather than replace anything. */
  create(key: string, content: Content): Promise<void>;
  describe(key: string): Promise<{ size: number; md5Hash: string } | null>;
  open(key: string): Promise<{ size: number; stream: Readable } | null>;
  /** Up to `limit` entries below `folder`, in a fixed order, that follow the name `after`. */
  list(folder: string, page: { after?: string; limit: number }): Promise<Listed[]>;
  remove(key: string): Promise<void>;
}

export interface Content {
  size: number;
  /** In base64, if the sender named it. */
  md5Hash?: string;
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

export interface Listed {
  /** Relative to the listed folder. */
  name: string;
  size: number;
  updated: Date;
}
