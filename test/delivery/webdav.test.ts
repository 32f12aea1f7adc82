import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { globalAgent } from 'node:https';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createWebDavTarget } from '@/core/delivery/targets/webdav';
import type { Http } from '@/core/ports/http';
import { http } from '@/platform/node/http';
import { startApacheDav } from '../support/servers/apache-dav';
import { newUpload, outgoingFile, seededBytes } from '../support/uploads';
import { describeTarget } from './target-suite';

let apache: Awaited<ReturnType<typeof startApacheDav>>;
beforeAll(async () => {
  apache = await startApacheDav();
  globalAgent.options.ca = apache.certificate;
});
afterAll(() => apache?.stop());

const targetWith = (changes: object) =>
  createWebDavTarget({ ...apache, http, url: `https://127.0.0.1:${apache.port}/dav`, folder: '', ...changes });
const letter = (size = 900) => newUpload('Letter.m4a', outgoingFile(seededBytes(size)));

/** Runs `step` once, just before the first request with the method. */
function before(method: string, step: () => unknown): Http {
  const steps = [step];
  return {
    ...http,
    async send(request) {
      if (request.method === method) await steps.pop()?.();
      return http.send(request);
    },
  };
}

describeTarget('WebDAV on Apache over HTTPS', async () => ({
  target: async ({ folder, link, secret = apache.password }) =>
    targetWith({ url: `https://127.0.0.1:${await link.forward(apache.port)}/dav`, folder, password: secret }),
  files: apache.files,
  stop: async () => {},
}));

test('takes the address as it is pasted', async () => {
  await targetWith({ url: ` DAVS://127.0.0.1:${apache.port}/dav/ ` }).upload(letter());
  expect(await apache.files()).toHaveProperty(['Letter.m4a']);
});

test.each([
  ['a folder that takes no files', () => ({ folder: 'read-only' }), 'no-permission'],
  ['a full disk', () => ({ folder: 'small-disk' }), 'target-full'],
  ['a missing home', () => ({ url: `https://127.0.0.1:${apache.port}/dav/gone`, folder: 'In' }), 'no-such-folder'],
  ['an address without WebDAV', () => ({ url: `https://127.0.0.1:${apache.port}` }), 'no-such-folder'],
])('tells %s', async (_, changes, code) => {
  await expect(targetWith(changes()).upload(letter(300_000))).rejects.toMatchObject({ code });
});

test('sends nothing to a server whose certificate is not trusted', async () => {
  globalAgent.options.ca = undefined;
  onTestFinished(() => void (globalAgent.options.ca = apache.certificate));
  await expect(targetWith({ folder: 'untrusted' }).upload(letter())).rejects.toThrow('SELF_SIGNED');
  expect(await apache.files('untrusted')).toEqual({});
});

test('counts up when the name is taken while the file goes out', async () => {
  const theirs = join(apache.root, 'race/Letter.m4a');
  const target = targetWith({ folder: 'race', http: before('MOVE', () => writeFile(theirs, 'Another letter')) });
  expect(await target.upload(letter())).toMatchObject({ remoteName: 'Letter-1.m4a' });
  expect(await readFile(theirs, 'utf8')).toBe('Another letter');
  expect(Object.keys(await apache.files('race'))).toHaveLength(2);
});

test.each(['PUT', 'MOVE'])("does not take a stranger's file for its own after a kill before the %s", async (method) => {
  const target = targetWith({ folder: method, http: before(method, () => Promise.reject(new Error('Killed'))) });
  const upload = letter();
  await expect(target.upload(upload)).rejects.toThrow('Killed');
  await mkdir(join(apache.root, method), { recursive: true });
  await writeFile(join(apache.root, method, 'Letter.m4a'), seededBytes(900, 1));
  expect(await target.upload(upload)).toMatchObject({ remoteName: 'Letter-1.m4a' });
});
