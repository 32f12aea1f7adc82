import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { html } from 'hono/html';
import { once } from 'node:events';
import { serveOnLoopback } from '../support/servers/web-server';
import { md5Of } from './received-files';

/** Allows a page its cookies too, so that only the adapter keeps them out. */
function openToPages() {
  const allowMethods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE', 'PROPFIND', 'MKCOL', 'MOVE'];
  const rules = cors({ origin: (origin) => origin, credentials: true, allowMethods, exposeHeaders: ['Retry-After'] });
  return new Hono<{ Bindings: HttpBindings }>().use(rules);
}

/** A server with a path for each way to answer, another that it redirects to, and an address where none listens. */
export async function startWebServers() {
  const strays: object[] = [];
  let [count, hanging] = [0, 0];
  const elsewhere = await serveOnLoopback(openToPages().all('*', (c) => (strays.push(c.req.header()), c.text(''))));

  const app = openToPages();
  app.all('/echo/*', async (c) => {
    const body = Buffer.from(await c.req.arrayBuffer());
    const request = { method: c.req.method, path: c.env.incoming.url, headers: c.req.header() };
    const seen = { ...request, text: body.toString('utf8', 0, 100), md5: md5Of(body), count: ++count };
    return c.json(seen, 200, { 'Set-Cookie': 'session=1; Path=/', 'Last-Modified': new Date(0).toUTCString() });
  });
  app.all('/status/:status', (c) => {
    const status = Number(c.req.param('status'));
    const headers = { 'Retry-After': '7', 'WWW-Authenticate': 'Basic realm="Office"', 'Content-Type': 'text/xml' };
    return new Response(status === 204 ? null : c.req.query('text'), { status, headers });
  });
  app.all('/redirect', (c) => c.redirect(elsewhere.url, 307));
  app.all('/drop', ({ env }) => (env.incoming.socket.destroy(), RESPONSE_ALREADY_SENT));
  app.all('/cut', ({ env: { incoming, outgoing } }) => {
    outgoing.writeHead(200, { 'Content-Length': 100, 'Access-Control-Allow-Origin': '*' });
    outgoing.write('{', () => incoming.socket.end());
    return RESPONSE_ALREADY_SENT;
  });
  app.all('/hang', async ({ env }) => {
    hanging++;
    await once(env.outgoing, 'close');
    hanging--;
    return RESPONSE_ALREADY_SENT;
  });
  app.get('/authorize', (c) => {
    const { outcome, state, redirect_uri } = c.req.query();
    const code = JSON.stringify(c.req.query());
    const answer = { code: { code, state }, 'other-state': { code, state: 'other' } }[outcome];
    return c.html(
      html`<a href="${redirect_uri}?${new URLSearchParams(answer ?? { error: outcome, state })}">Allow</a>`,
    );
  });
  const web = await serveOnLoopback(app);

  const closed = await serveOnLoopback(app);
  await closed.stop();
  return {
    addresses: async () => ({ web: web.url, closed: closed.url }),
    hanging: async () => hanging,
    strayRequests: async () => strays.splice(0),
    stop: () => Promise.all([web.stop(), elsewhere.stop()]),
  };
}
