import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createBucketTarget } from '@/core/delivery/targets/bucket';
import { backendBucketStore } from '@/core/delivery/targets/bucket-backend';
import { http } from '@/platform/node/http';
import { startBucketBackend } from '../support/servers/bucket-backend';
import { loopbackUrl } from '../support/servers/web-server';
import { seededBytes } from '../support/uploads';
import { describeTarget } from './target-suite';

const md5Of = (bytes: Buffer) => createHash('md5').update(bytes).digest('base64');

/** What the backend must do on any storage, through the app's target and to plain requests. */
export function describeBackend(title: string, env: () => Record<string, string>): void {
  describeTarget(title, async () => {
    const backend = await startBucketBackend({ env: env() });
    return {
      ...backend,
      async target({ folder, link, secret = backend.writeToken }) {
        const store = backendBucketStore({ http, url: loopbackUrl(await link.forward(backend.port)), token: secret });
        return createBucketTarget({ store, bucket: backend.bucket, folder });
      },
    };
  });

  describe(`${title}: its API`, () => {
    let backend: Awaited<ReturnType<typeof startBucketBackend>>;
    beforeAll(async () => void (backend = await startBucketBackend({ env: env(), maxBytes: 1e6, bucket: 'api' })));
    afterAll(async () => {
      await backend.stop();
      expect(backend.logged).toEqual([]);
    });

    const bytes = seededBytes(300_000);
    const call = (path: string, token: string, init: RequestInit = {}) =>
      fetch(`${backend.url}/buckets/${path}`, {
        ...init,
        headers: { Authorization: `Bearer ${token}`, ...init.headers },
      });
    const put = (name: string, body = bytes, headers = {}) =>
      call(`api/objects/${name}`, backend.writeToken, { method: 'PUT', body, headers });

    /** Sends the path as it is written, and leaves the body to the caller. */
    function open(name: string, headers: object) {
      const all = { Authorization: `Bearer ${backend.writeToken}`, ...headers };
      const options = { method: 'PUT', path: `/buckets/api/objects/${name}`, headers: all, agent: false };
      const sending = request(backend.url, options).on('error', () => {});
      const answer = async () => json((await once(sending, 'response'))[0]).finally(() => sending.destroy());
      return { sending, answer };
    }

    test.each(['a/Brief Müller.m4a', 'a/100%41 %2F+#.m4a'])('stores and returns %s', async (name) => {
      const object = { name, size: '300000', md5Hash: md5Of(bytes) };
      const stored = await put(encodeURIComponent(name));
      expect([stored.status, await stored.json()]).toEqual([201, object]);
      const path = name.split('/').map(encodeURIComponent).join('/');
      expect(await (await call(`api/metadata/${path}`, backend.writeToken)).json()).toEqual(object);
      expect(md5Of((await backend.files())[name])).toBe(object.md5Hash);
    });

    test('lets one of ten uploads to a name win, whole', async () => {
      const bodies = Array.from({ length: 10 }, (_, seed) => seededBytes(100_000, seed));
      const statuses = await Promise.all(bodies.map(async (body) => (await put('race/x', body)).status));
      expect(statuses.toSorted()).toEqual([201, ...Array(9).fill(409)]);
      expect(md5Of((await backend.files('race')).x)).toBe(md5Of(bodies[statuses.indexOf(201)]));
    });

    test('stores nothing of a body that is damaged or breaks off', async () => {
      const damaged = await put('bad/x', bytes, { 'Content-MD5': md5Of(seededBytes(9)) });
      expect([damaged.status, (await damaged.json()).error]).toEqual([400, 'md5-mismatch']);
      const { sending } = open('bad/x', { 'Content-Length': bytes.length + 1 });
      sending.write(bytes, () => sending.socket!.end());
      await new Promise((resolve) => sending.on('close', resolve));
      expect(await backend.files('bad')).toEqual({});
      expect((await put('bad/x')).status).toBe(201);
    });

    test.each([
      [{ 'Content-Length': 1e6 + 1 }, 'too-large'],
      [{ 'Transfer-Encoding': 'chunked' }, 'length-required'],
    ])('refuses %o before the body is sent', async (headers, error) => {
      const { sending, answer } = open('refused', headers);
      sending.flushHeaders();
      expect(await answer()).toMatchObject({ error });
    });

    test.each([
      '..%2F..%2Ftokens%2Fapi%2Fx',
      'a%2F%2Fb',
      'a/',
      'a%5Cb',
      'a%00b',
      'a:b',
      'CON.m4a',
      'a.',
      'ä'.repeat(128),
    ])('refuses the name %s', async (name) => {
      const { sending, answer } = open(name.replaceAll('ä', '%C3%A4'), { 'Content-Length': 1 });
      sending.end('x');
      expect(await answer()).toMatchObject({ error: 'bad-name' });
    });

    test('gives each token its own bucket and role, until it is revoked', async () => {
      const { writeToken, readToken, tokens } = backend;
      const other = await tokens.create('api-2', { role: 'read', label: '' });
      await put('roles');
      const status = async (...args: Parameters<typeof call>) => (await call(...args)).status;
      expect(await status('api/objects/roles', readToken, { method: 'HEAD' })).toBe(200);
      expect(await status('api/objects/missing', readToken)).toBe(404);
      expect(await status('api/objects/roles', writeToken)).toBe(403);
      expect(await status('api/objects', writeToken)).toBe(403);
      expect(await status('api/objects/new', readToken, { method: 'PUT', body: 'x' })).toBe(403);
      expect(await status('api/objects/roles', other.token)).toBe(401);
      expect(await status('api/metadata/roles', '')).toBe(401);
      expect(await status('..%2Ftokens/objects', readToken)).toBe(400);
      expect(await (await call('api-2/objects', other.token)).json()).toEqual({ items: [] });
      expect(await tokens.revoke('api-2', other.id)).toBe(true);
      expect(await status('api-2/objects', other.token)).toBe(401);
    });

    test('lists in pages that miss nothing', async () => {
      const folder = `buckets/${randomUUID()}`;
      const names = ['a-b', 'a/b', 'a/c/d', 'b', 'ö'];
      for (const name of names)
        await backend.storage.create(`${folder}/${name}`, { size: 9, chunks: [seededBytes(9)] });
      const listed: string[] = [];
      for (let page = 0; page < 4; page++) {
        listed.push(
          ...(await backend.storage.list(folder, { after: listed.at(-1), limit: 2 })).map(({ name }) => name),
        );
      }
      expect(listed.toSorted()).toEqual(names);
    });
  });
}
