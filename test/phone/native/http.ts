import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { AppProcess } from '../device/app-process';
import { codedError, defineExpoModule, SharedObject } from './expo';

/** Only the tests' own servers can be reached. */
export async function send({ phone }: AppProcess, url: string, request: RequestInit) {
  const { hostname, pathname, search } = new URL(url);
  const origin = hostname === '127.0.0.1' ? new URL(url).origin : phone.provider;
  if (!phone.online || !origin) throw codedError('ERR_NETWORK', 'No route to the host');
  // OkHttp allows less in a header than Node does.
  if (phone.os === 'android' && [...new Headers(request.headers).values()].some((value) => /[^\t -~]/.test(value)))
    throw codedError('ERR_UNEXPECTED', 'Unexpected char in a header’s value');
  const response = await fetch(origin + pathname + search, request);
  return { response, body: await response.arrayBuffer() };
}

/** expo-file-system's upload. */
export const uploadTaskOf = (app: AppProcess) =>
  class extends SharedObject {
    #abort = new AbortController();
    start(url, file, { httpMethod: method, headers }) {
      return app.later(async () => {
        const bytes = readFileSync(fileURLToPath(file.uri));
        const request = { method, headers, body: new Blob([bytes]), signal: this.#abort.signal };
        app.post(() => this.emit('progress', { bytesSent: bytes.length, totalBytes: bytes.length }));
        const { response, body } = await send(app, url, request);
        return {
          status: response.status,
          headers: Object.fromEntries(response.headers),
          body: Buffer.from(body).toString(),
        };
      });
    }
    cancel() {
      this.#abort.abort();
    }
  };

/** The native half of Expo's `fetch`. */
export function installFetch(app: AppProcess) {
  const answers = new WeakMap<object, Awaited<ReturnType<typeof send>>>();
  const cookies = new Map<string, string>();

  class NativeResponse extends SharedObject {
    get _rawHeaders() {
      return [...answers.get(this)!.response.headers];
    }
    arrayBuffer() {
      return app.later(() => answers.get(this)!.body);
    }
    text() {
      return app.later(() => Buffer.from(answers.get(this)!.body).toString());
    }
    startStreaming() {
      return app.later(() => new Uint8Array(answers.get(this)!.body));
    }
    cancelStreaming() {}
  }
  for (const name of ['status', 'statusText', 'url', 'redirected']) {
    Object.defineProperty(NativeResponse.prototype, name, {
      get() {
        return answers.get(this)?.response[name];
      },
    });
  }

  class NativeRequest extends SharedObject {
    #abort = new AbortController();
    constructor(private readonly response: NativeResponse) {
      super();
    }
    start(url, { method, headers, redirect, credentials }, body) {
      return app.later(async () => {
        const jar = credentials === 'include' ? cookies : new Map();
        const { host } = new URL(url);
        if (jar.has(host)) headers = [...headers, ['cookie', jar.get(host)]];
        const answer = await send(app, url, { method, headers, redirect, body, signal: this.#abort.signal });
        for (const cookie of answer.response.headers.getSetCookie()) jar.set(host, cookie.split(';')[0]);
        answers.set(this.response, answer);
      });
    }
    cancel() {
      this.#abort.abort();
    }
  }

  defineExpoModule(app, 'ExpoFetchModule', { NativeRequest, NativeResponse });
}
