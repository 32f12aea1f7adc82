import type { HttpBindings } from '@hono/node-server';
import { type Context, Hono } from 'hono';
import { cors } from 'hono/cors';
import { Readable } from 'node:stream';
import { isBucketName, isObjectName } from '@/core/delivery/targets/bucket-names';
import { messageOf } from '@/core/errors';
import { CheckedBody } from './checked-body';
import { nameTaken, Refusal } from './refusal';
import type { Storage } from './storage';
import { type Grant, Tokens } from './tokens';

type Env = { Bindings: HttpBindings };

export interface BucketAppOptions {
  storage: Storage;
  maxBytes: number;
  /** Told of failures that only the operator can mend. */
  log(message: string): void;
}

const PAGE_SIZE = 1000;

export function createBucketApp({ storage, maxBytes, log }: BucketAppOptions): Hono<Env> {
  const tokens = new Tokens(storage);
  const app = new Hono<Env>();

  /** The storage's folder for the request's bucket, if its token has one of the roles there. */
  async function folderFor(c: Context<Env>, ...roles: Grant['role'][]): Promise<string> {
    const bucket = c.req.param('bucket') ?? '';
    if (!isBucketName(bucket)) throw new Refusal('bad-name', 'That is not the name of a bucket.');
    const token = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
    const grant = token && (await tokens.grantOf(bucket, token));
    if (!grant) throw new Refusal('bad-token', 'This needs a token of this bucket.');
    if (!roles.includes(grant.role)) throw new Refusal('wrong-role', `This needs a ${roles[0]} token.`);
    return `buckets/${bucket}`;
  }

  async function objectFor(c: Context<Env>, ...roles: Grant['role'][]): Promise<{ name: string; key: string }> {
    const folder = await folderFor(c, ...roles);
    const name = c.req.param('object') ?? '';
    if (!isObjectName(name)) throw new Refusal('bad-name', 'That is not a name that every disk can hold.');
    return { name, key: `${folder}/${name}` };
  }

  function sizeOf(c: Context<Env>): number {
    const size = Number(c.req.header('Content-Length'));
    if (Number.isNaN(size)) throw new Refusal('length-required', 'Send a Content-Length.');
    if (size > maxBytes) throw new Refusal('too-large', `An object may have ${maxBytes} bytes at most.`);
    return size;
  }

  // Any page may call, because a token is never sent unasked, as a cookie would be.
  app.use(cors({ allowMethods: ['GET', 'PUT'], exposeHeaders: ['Retry-After'], maxAge: 7200 }));

  app.get('/health', (c) => c.json({ ok: true }));

  app.put('/buckets/:bucket/objects/:object{.+}', async (c) => {
    const { name, key } = await objectFor(c, 'write');
    const body = new CheckedBody(c.env.incoming, sizeOf(c), c.req.header('Content-MD5'));
    // The storage has the last word; this spares the upload.
    if (await storage.describe(key)) throw nameTaken();
    await storage.create(key, body);
    return c.json({ name, size: String(body.size), md5Hash: body.md5Hash }, 201);
  });

  // Open to writers, who have to learn whether an upload arrived when its answer is lost.
  app.get('/buckets/:bucket/metadata/:object{.+}', async (c) => {
    const { name, key } = await objectFor(c, 'read', 'write');
    const { size, md5Hash } = found(await storage.describe(key));
    return c.json({ name, size: String(size), md5Hash }, 200, { 'Cache-Control': 'no-store' });
  });

  app.get('/buckets/:bucket/objects', async (c) => {
    const page = await storage.list(await folderFor(c, 'read'), { after: c.req.query('after'), limit: PAGE_SIZE });
    const items = page.map(({ name, size, updated }) => ({ name, size: String(size), updated }));
    return c.json({ items, next: page[PAGE_SIZE - 1]?.name }, 200, { 'Cache-Control': 'no-store' });
  });

  app.get('/buckets/:bucket/objects/:object{.+}', async (c) => {
    const { size, stream } = found(await storage.open((await objectFor(c, 'read')).key));
    // Nothing reads the stream of a HEAD request.
    c.env.outgoing.once('close', () => stream.destroy());
    return c.body(Readable.toWeb(stream) as ReadableStream, 200, {
      'Content-Length': String(size),
      'Content-Type': 'application/octet-stream',
      'Content-Disposition': 'attachment',
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': 'no-store',
    });
  });

  app.notFound(() => {
    throw new Refusal('no-such-route', 'Use /buckets/{bucket}/objects/{object}.');
  });

  app.onError((error, c) => {
    if (!(error instanceof Refusal)) log(`${c.req.method} failed: ${messageOf(error)}`);
    const { code, message, status } =
      error instanceof Refusal ? error : new Refusal('storage-failed', 'The storage failed. Try again later.');
    if (status === 401) c.header('WWW-Authenticate', 'Bearer');
    // The limit is told early, because a sender seldom reads an answer that comes in the middle of its body.
    return c.json({ error: code, message, maxBytes }, status, { 'Cache-Control': 'no-store' });
  });

  return app;
}

function found<T>(object: T | null): T {
  if (!object) throw new Refusal('no-such-object', 'The bucket has no such object.');
  return object;
}
