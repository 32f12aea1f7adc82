import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { webFileServers } from '@/platform/web/file-servers';
import { createRelay } from '../../server/relay/relay';
import { describeTarget } from '../delivery/target-suite';
import { startOpenSsh } from '../support/servers/openssh';
import { startVsftpd } from '../support/servers/vsftpd';
import { fixtureOf, loginTo, newLetter } from './logins';

async function listen(app: Hono) {
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const stop = () => void server.close().closeAllConnections();
  return { origin: `http://127.0.0.1:${server.address().port}`, stop };
}

const nodeFetch = fetch;

/** What a browser adds to Node: a location, which it names in every POST. */
function openPageAt(origin: string) {
  vi.stubGlobal('location', new URL(origin));
  vi.stubGlobal('fetch', (url, options) => nodeFetch(url, { ...options, headers: { origin } }));
}

let relay, openSsh;
beforeAll(async () => {
  relay = await listen(new Hono().route('/relay', createRelay()));
  openSsh = await startOpenSsh();
});
beforeEach(() => openPageAt(relay.origin));
afterAll(async () => {
  relay.stop();
  await openSsh.stop();
});

const fewer = { cuts: 10, awkwardNames: ['Diktat 🎙️ für Zoë.m4a'] };
describeTarget('SFTP through the relay', async () => fixtureOf(await startOpenSsh(), webFileServers), fewer);
describeTarget('FTP through the relay', async () => fixtureOf(await startVsftpd(), webFileServers), fewer);

const send = (changes = {}) => webFileServers.target(loginTo(openSsh, changes)).upload(newLetter());

test('carries host keys back to the page', async () => {
  const { hostKey } = openSsh;
  const pinHostKey = vi.fn(async () => {});
  await send({ hostKey: null, pinHostKey });
  expect(pinHostKey.mock.calls).toEqual([[hostKey]]);
  expect(await webFileServers.readHostKey(openSsh, new AbortController().signal)).toBe(hostKey);
  await expect(send({ hostKey: 'SHA256:old' })).rejects.toMatchObject({ code: 'host-key-changed', hints: { hostKey } });
});

test('carries the reason for refusing a key back to the page', async () => {
  await expect(webFileServers.importKey('Dear Sir', '')).rejects.toMatchObject({ name: 'KeyError', code: 'not-a-key' });
});

test('sends no password to a host without the relay', async () => {
  const bodies: string[] = [];
  const plainHost = await listen(new Hono().all('*', async (c) => (bodies.push(await c.req.text()), c.html('<p>'))));
  onTestFinished(plainHost.stop);
  openPageAt(plainHost.origin);
  await expect(send()).rejects.toMatchObject({ code: 'not-available-here' });
  expect(bodies).toEqual(['']);
});

test('asks nothing of a host other than this machine', async () => {
  vi.stubGlobal('location', new URL('https://app.example'));
  vi.stubGlobal('fetch', vi.fn());
  await expect(send()).rejects.toMatchObject({ code: 'not-available-here' });
  expect(fetch).not.toHaveBeenCalled();
});

test('waits for a local server that was stopped', async () => {
  const stopped = await listen(new Hono());
  stopped.stop();
  openPageAt(stopped.origin);
  await expect(send()).rejects.toMatchObject({ code: 'unreachable' });
});

async function statusOf(path: string, headers: object, body = '') {
  const [response] = await once(
    request(`${relay.origin}/relay/${path}`, { method: 'POST', headers }).end(body),
    'response',
  );
  return response.resume().statusCode;
}

test('serves its own page only', async () => {
  expect(await statusOf('greeting', { origin: relay.origin })).toBe(200);
  expect(await statusOf('greeting', {})).toBe(403);
  expect(await statusOf('greeting', { origin: 'null' })).toBe(403);
  expect(await statusOf('greeting', { origin: 'http://127.0.0.1:1' })).toBe(403);
  expect(await statusOf('jobs', { origin: 'http://app.example', host: 'app.example' })).toBe(403);
});

test('refuses malformed calls, unknown jobs and large bodies', async () => {
  const headers = { origin: relay.origin };
  expect(await statusOf('jobs', headers, '{')).toBe(400);
  expect(await statusOf('jobs', headers, '{"call":"readHostKey","address":{"host":"127.0.0.1","port":0}}')).toBe(400);
  expect(await statusOf('jobs/none', headers)).toBe(404);
  expect(await statusOf('jobs', { ...headers, 'content-length': 2_000_000 })).toBe(413);
});
