import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { FileBody, Http, HttpRequest } from '@/core/ports/http';
import { sendWithAxios } from '../shared/axios-http';

const CHUNK_BYTES = 256 * 1024;

export const http: Http = {
  async send(request) {
    const transport = transportOf(request.body);
    try {
      // Unlike browsers and phones, Node would not try again when a kept connection turns out to be dead.
      return await sendWithAxios({ ...request, headers: { ...request.headers, Connection: 'close' } }, transport);
    } finally {
      // A server may refuse before it has read the body.
      if (transport.data instanceof Readable) transport.data.destroy();
    }
  },
  sha256: async (bytes) => createHash('sha256').update(bytes).digest(),
};

function transportOf(body: HttpRequest['body']) {
  if (typeof body !== 'object') return { data: body };
  const file: Omit<FileBody, 'path'> =
    body instanceof Uint8Array
      ? { size: body.length, read: async (at, length) => body.subarray(at, at + length) }
      : body;
  return {
    data: Readable.from(chunksOf(file), { objectMode: false }),
    headers: { 'Content-Length': String(file.size) },
  };
}

async function* chunksOf(file: Omit<FileBody, 'path'>) {
  for (let at = 0; at < file.size; at += CHUNK_BYTES) yield await file.read(at, CHUNK_BYTES);
}
