import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makeCertificate } from '../../support/servers/certificate';
import type { CloudProvider } from '../../support/servers/cloud-provider';
import { handleOf } from '../../support/servers/web-server';

/**
 * A proxy for the browser that answers these host names with a stand-in and refuses all others. It connects nowhere.
 * Unlike intercepted requests, these go through the service worker and real CORS checks.
 */
export async function startProviderProxy(hosts: string[], { app }: Pick<CloudProvider, 'app'>) {
  const folder = mkdtempSync(join(tmpdir(), 'provider-proxy-'));
  const { cert, key } = makeCertificate(folder);
  const listener = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const provider = createTlsServer({ cert: readFileSync(cert), key: readFileSync(key) }, listener);
  rmSync(folder, { recursive: true });

  const proxy = createServer((_, response) => response.writeHead(403).end());
  proxy.on('connect', ({ url }, socket: Socket) => {
    socket.on('error', () => socket.destroy());
    if (!hosts.some((host) => url === `${host}:443`)) return void socket.destroy();
    socket.write('HTTP/1.1 200 Connection established\r\n\r\n');
    provider.emit('connection', socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return handleOf(proxy);
}
