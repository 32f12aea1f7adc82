import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { type BucketAppOptions, createBucketApp } from './app';

export interface BucketServerOptions extends BucketAppOptions {
  host: string;
  port: number;
  tls?: { cert: Buffer; key: Buffer };
}

const IDLE_MS = 120_000;

/** Resolves once the backend listens. */
export async function startBucketServer({ host, port, tls, ...options }: BucketServerOptions): Promise<http.Server> {
  const listener = getRequestListener(createBucketApp(options).fetch, { overrideGlobalObjects: false });
  // Node would end any upload after five minutes. One over a weak signal takes longer, so only silence ends it.
  const limits = { requestTimeout: 0, headersTimeout: 60_000 };
  const server = tls ? https.createServer({ ...limits, ...tls }, listener) : http.createServer(limits, listener);
  server.setTimeout(IDLE_MS);
  await once(server.listen(port, host), 'listening');
  return server;
}
