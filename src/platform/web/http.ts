import type { FileBody, Http } from '@/core/ports/http';
import { carriesBytes, sendWithAxios } from '../shared/axios-http';

const CHUNK_BYTES = 4 * 1024 * 1024;
const UNCACHED = { adapter: 'fetch', fetchOptions: { cache: 'no-store' } } as const;

export const http: Http = {
  async send(request) {
    // Only fetch can decline a redirect, which matters for a token in a form, and only XHR reports progress.
    if (!carriesBytes(request)) return sendWithAxios(request, { ...UNCACHED, data: request.body });
    const { body } = request;
    const data = body instanceof Uint8Array ? blobOf(body) : await blobOfFile(body, () => request.onProgress?.(0));
    return sendWithAxios(request, { adapter: 'xhr', data });
  },
  sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>)),
};

const blobOf = (bytes: Uint8Array) => new Blob([bytes as Uint8Array<ArrayBuffer>]);

/** The browser keeps blobs outside the page's memory and moves large ones to disk. */
async function blobOfFile(file: FileBody, onChunk: () => void): Promise<Blob> {
  const parts: Blob[] = [];
  for (let at = 0; at < file.size; at += CHUNK_BYTES) {
    parts.push(blobOf(await file.read(at, CHUNK_BYTES)));
    onChunk();
  }
  return new Blob(parts);
}
