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
