import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { RELAY_PATH } from '@/platform/shared/relay-protocol';
import { createRelay } from '../relay/relay';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1)(:\d+)?$/i;

/** A site that points its own name at 127.0.0.1 gets nothing. */
const loopbackOnly: MiddlewareHandler = async (c, next) =>
  LOOPBACK_HOST.test(c.req.header('host') ?? '') ? next() : c.text('Open this app at http://localhost.', 403);

const securityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    mediaSrc: ["'self'", 'blob:'],
    // Users name their own delivery hosts.
    connectSrc: ["'self'", 'https:', 'http:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
  // It would cut a sign-in pop-up off from the page that waits for it.
  crossOriginOpenerPolicy: false,
  strictTransportSecurity: false,
  xFrameOptions: 'DENY',
});

const cacheHeaders: MiddlewareHandler = async (c, next) => {
  await next();
  const namedByContent = c.res.ok && c.req.path.startsWith('/_expo/static/');
  c.header('Cache-Control', namedByContent ? 'max-age=31536000, immutable' : 'no-cache');
};

/** Serves the built browser app in the folder `root`. */
export function createApp(root: string): Hono {
  const app = new Hono();
  const page = serveStatic({ root, path: 'index.html' });
  app.use(loopbackOnly, securityHeaders);
  app.route(RELAY_PATH, createRelay());
  app.get('*', cacheHeaders, serveStatic({ root }));
  // The app routes its own screens; a missing script or font must stay a 404.
  app.get('*', (c, next) => (/\.\w+$/.test(c.req.path) ? next() : page(c, next)));
  return app;
}
