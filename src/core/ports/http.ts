import type { OutgoingFile } from '../delivery/target';

export interface Http {
  /**
   * Resolves with any status, and rejects with a `DeliveryError` only when no answer came.
   * Only bytes and files may follow a redirect, and then take no credentials to another origin.
   * Caches are left out, and so are cookies, except between iOS's uploads, whose library has no switch for them.
   */
  send(request: HttpRequest): Promise<HttpResponse>;
  /** Native, because the providers' checksums of parts of a file would take seconds on Hermes. */
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE' | 'PROPFIND' | 'MKCOL' | 'MOVE';
  url: string;
  headers?: Record<string, string>;
  /** Bytes and files go with POST or PUT. A file streams from disk. */
  body?: string | Uint8Array | FileBody;
  /** Called while bytes or a file go out. */
  onProgress?: (sentBytes: number) => void;
  signal?: AbortSignal;
}

export type FileBody = Pick<OutgoingFile, 'path' | 'size' | 'read'>;

export interface HttpResponse {
  status: number;
  /** By lower-case name. */
  headers: Record<string, string | undefined>;
  text: string;
}
