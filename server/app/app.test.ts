import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createApp } from './app';

const folder = mkdtempSync(join(tmpdir(), 'dictation-server-'));
mkdirSync(join(folder, 'web/_expo/static'), { recursive: true });
writeFileSync(join(folder, 'web/index.html'), 'the page');
writeFileSync(join(folder, 'web/_expo/static/entry-1.js'), 'the script');
writeFileSync(join(folder, 'private.txt'), 'not for the page');
afterAll(() => rmSync(folder, { recursive: true }));

const app = createApp(join(folder, 'web'));
const get = (path, host = 'localhost:4410') => app.request(path, { headers: { host } });

test.each(['/', '/dictation/17', '/settings?tab=a.b'])('%s gives the page, never from a stale cache', async (path) => {
  const response = await get(path);
  expect(await response.text()).toBe('the page');
  expect(response.headers.get('cache-control')).toBe('no-cache');
});

test('a script is cached for good, and a missing one is a 404 that is not', async () => {
  const [found, missing] = [await get('/_expo/static/entry-1.js'), await get('/_expo/static/entry-2.js')];
  expect([await found.text(), found.headers.get('cache-control')]).toEqual([
    'the script',
    'max-age=31536000, immutable',
  ]);
  expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-cache']);
});

test.each(['/..%2fprivate.txt', '/%2e%2e/private.txt', '/..%5cprivate.txt'])('%s stays in the folder', async (path) => {
  expect((await get(path)).status).toBe(404);
});

test.each(['example.test', 'localhost.example.test:4410', ''])('the Host "%s" is refused', async (host) => {
  expect((await get('/', host)).status).toBe(403);
});

test('the page runs only its own scripts, in no frame, and keeps its sign-in pop-ups', async () => {
  const { headers } = await get('/', '127.0.0.1:4410');
  expect(headers.get('content-security-policy')).toMatch(
    /script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
  );
  expect(headers.has('cross-origin-opener-policy')).toBe(false);
});
