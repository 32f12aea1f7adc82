import { inspect } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createWebDavTarget } from '@/core/delivery/targets/webdav';
import { http } from '@/platform/node/http';
import { serveOnLoopback } from '../support/servers/web-server';
import { newUpload, outgoingFile, seededBytes } from '../support/uploads';

test('follows no redirect, and says so', async () => {
  const reached = vi.fn(() => new Response());
  const elsewhere = await serveOnLoopback({ fetch: reached });
  const server = await serveOnLoopback({ fetch: () => Response.redirect(elsewhere.url, 307) });
  onTestFinished(async () => void (await Promise.all([elsewhere.stop(), server.stop()])));
  const target = createWebDavTarget({ http, url: server.url, username: 'u', password: 'p', folder: '' });
  await expect(target.upload(newUpload('a.m4a', outgoingFile(seededBytes(9))))).rejects.toThrow('redirects');
  expect(reached).not.toHaveBeenCalled();
});

test('keeps what a failed request held out of its error', async () => {
  const server = await serveOnLoopback({ fetch: (_, { incoming }) => void incoming.destroy() });
  onTestFinished(server.stop);
  const request = { url: `${server.url}/?key=s3cret`, headers: { Authorization: 's3cret' }, body: 's3cret' };
  const error = await http.send({ method: 'POST', ...request }).catch((error) => error);
  expect(error.code).toBe('unreachable');
  expect(inspect(error, { depth: null })).not.toContain('s3cret');
});
