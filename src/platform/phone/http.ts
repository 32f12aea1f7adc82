import type { AxiosRequestConfig } from 'axios';
import { File, Paths } from 'expo-file-system';
import { createHash, randomUUID } from 'react-native-quick-crypto';
import type { Http, HttpRequest, HttpResponse } from '@/core/ports/http';
import { carriesBytes, lowerCased, noAnswer, sendWithAxios } from '../shared/axios-http';
import { fileAt } from './files';

/** Expo's fetch can decline a redirect, which React Native's XMLHttpRequest cannot. */
const BY_FETCH: AxiosRequestConfig = {
  adapter: 'fetch',
  // axios would pass these two in a `Request`, where React Native's class loses them.
  env: { fetch: (request, options) => fetch(request, { ...options, redirect: 'manual', credentials: 'omit' }) },
  // Both systems would keep answers, with the names of files in them, and give them again.
  headers: { 'Cache-Control': 'no-cache, no-store' },
};

export const http: Http = {
  send(request) {
    if (!carriesBytes(request)) return sendWithAxios(request, { ...BY_FETCH, data: request.body });
    const { body } = request;
    return body instanceof Uint8Array ? uploadBytes(request, body) : upload(request, fileAt(body.path));
  },
  sha256: async (bytes) => createHash('sha256').update(bytes).digest(),
};

/** Through a file, because fetch reports no progress and XMLHttpRequest turns bytes into base64 in JavaScript. */
async function uploadBytes(request: HttpRequest, bytes: Uint8Array): Promise<HttpResponse> {
  const part = new File(Paths.cache, `upload-${randomUUID()}`);
  try {
    part.create();
    await part.write(bytes);
    return await upload(request, part);
  } finally {
    if (part.exists) part.delete();
  }
}

async function upload({ method, url, headers, signal, onProgress }: HttpRequest, file: File): Promise<HttpResponse> {
  try {
    const result = await file.upload(url, {
      httpMethod: method === 'POST' ? 'POST' : 'PUT',
      // A background session would go on after the app is killed, unseen by the queue.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
    });
    return { status: result.status, headers: lowerCased(result.headers), text: result.body };
  } catch {
    // The system's message may quote a header or an address that holds a token.
    throw noAnswer(url);
  }
}
