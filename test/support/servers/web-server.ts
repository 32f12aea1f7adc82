import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export const loopbackUrl = (port: number) => `http://127.0.0.1:${port}`;

/** The address of a listening server, and the way to end it. */
export function handleOf(server: Server) {
  const { port } = server.address() as AddressInfo;
  const stop = async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  };
  return { port, url: loopbackUrl(port), stop };
}

/** Serves a Hono app, or anything with its `fetch`, on a free port of loopback. */
export async function serveOnLoopback({ fetch }: { fetch: Parameters<typeof getRequestListener>[0] }) {
  const server = createServer(getRequestListener(fetch, { overrideGlobalObjects: false }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return handleOf(server);
}
