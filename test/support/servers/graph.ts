import type { Context } from 'hono';
import { randomUUID } from 'node:crypto';
import { answer, CloudProvider } from './cloud-provider';

const CONFLICT_BEHAVIOR = '@microsoft.graph.conflictBehavior';
const FRAGMENT_UNIT = 327_680;

export function graphError(status: number, code: string, headers = {}): never {
  answer(status, { error: { code, message: 'The request was refused.' } }, headers);
}

/** From Microsoft's description of the algorithm, with one 160-bit number. */
export function referenceQuickXorHash(bytes: Uint8Array): string {
  const byRotation = new Uint8Array(160);
  for (let index = 0, bit = 0; index < bytes.length; index++, bit = bit < 149 ? bit + 11 : bit - 149) {
    byRotation[bit] ^= bytes[index];
  }
  const wide = byRotation.reduce((sum, byte, bit) => sum ^ (BigInt(byte) << BigInt(bit)), 0n);
  const block = BigInt.asUintN(160, wide) ^ (wide >> 160n) ^ (BigInt(bytes.length) << 96n);
  return Buffer.from(block.toString(16).padStart(40, '0'), 'hex').reverse().toString('base64');
}

/**
 * Microsoft Graph's drive API as its reference describes it, as far as uploads go. Give `url` to `oneDriveService`.
 * Where accounts differ it is the stricter kind: a session needs its folder, shows an empty file and holds its name.
 */
export async function startGraph() {
  const graph = new CloudProvider({
    authorizePath: '/common/oauth2/v2.0/authorize',
    tokenPath: '/common/oauth2/v2.0/token',
    asksForOffline: (query) => query.scope.includes('offline_access'),
    rotates: true,
    scopes: ['Files.ReadWrite', 'offline_access'],
  });
  const sessions = new Map<string, { path: string; parts: Buffer[]; received: number; total?: number }>();
  const forget = (path: string) => graph.entries.delete(path.toLowerCase());
  const existing = (path: string) => graph.find(path) ?? graphError(404, 'itemNotFound');

  function item({ id, name, bytes }: ReturnType<CloudProvider['store']>) {
    const facet = bytes ? { file: { hashes: { quickXorHash: referenceQuickXorHash(bytes) } } } : { folder: {} };
    return { id, name, size: bytes?.length ?? 0, ...facet };
  }

  /** Graph replaces unless it is told to fail. */
  function claim(path: string, behavior: unknown): string {
    if (/[\\*<>?:|"]|[. ]$/.test(path) || path.length > 400) graphError(400, 'invalidRequest');
    if (graph.find(path) && behavior === 'fail') graphError(409, 'nameAlreadyExists');
    return path;
  }

  function save(c: Context, path: string, bytes: Buffer) {
    if (bytes.length > graph.freeBytes) graphError(507, 'quotaLimitReached');
    return c.json(item(graph.store(path, graph.damage(bytes))), 201);
  }

  function jsonOf(c: Context) {
    return c.req.header('Content-Type') === 'application/json' ? c.req.json() : graphError(400, 'BadRequest');
  }

  graph.app.use('/v1.0/*', async (c, next) => {
    const grant = graph.grantOf(c) ?? graphError(401, 'InvalidAuthenticationToken');
    return grant.scopes.includes('Files.ReadWrite') ? next() : graphError(403, 'accessDenied');
  });

  graph.app.patch('/v1.0/me/drive/items/:id', async (c) => {
    const entry = [...graph.entries.values()].find(({ id }) => id === c.req.param('id'));
    if (!entry) graphError(404, 'itemNotFound');
    const path = entry.path.slice(0, -entry.name.length) + (await jsonOf(c)).name;
    claim(path, c.req.query(CONFLICT_BEHAVIOR));
    forget(entry.path);
    return c.json(item(Object.assign(graph.store(path, entry.bytes), { id: entry.id })));
  });

  graph.app.all('/v1.0/*', async (c) => {
    const address = /^\/v1\.0\/me\/drive\/root(?::(\/[^:]+):?)?(\/\w+)?$/.exec(new URL(c.req.url).pathname);
    const path = decodeURIComponent(address?.[1] ?? '');
    switch (address && `${c.req.method} ${address[2] ?? ''}`) {
      case 'GET ':
        return c.json(item(existing(path)));
      case 'DELETE ':
        forget(existing(path).path);
        return c.body(null, 204);
      case 'PUT /content': {
        const bytes = Buffer.from(await c.req.arrayBuffer());
        if (bytes.length > 4 * 1024 * 1024) graphError(413, 'requestEntityTooLarge');
        return save(c, claim(path, c.req.query(CONFLICT_BEHAVIOR)), bytes);
      }
      case 'POST /children': {
        const { name, folder, [CONFLICT_BEHAVIOR]: behavior } = await jsonOf(c);
        if (path) existing(path);
        return folder
          ? c.json(item(graph.store(claim(`${path}/${name}`, behavior))), 201)
          : graphError(400, 'BadRequest');
      }
      case 'POST /createUploadSession': {
        const parent = path.slice(0, path.lastIndexOf('/'));
        if (parent) existing(parent);
        if ([...sessions.values()].some((open) => open.path === path)) graphError(409, 'nameAlreadyExists');
        graph.store(claim(path, (await jsonOf(c)).item?.[CONFLICT_BEHAVIOR]), Buffer.alloc(0));
        const key = randomUUID();
        sessions.set(key, { path, parts: [], received: 0 });
        return c.json({ uploadUrl: `http://${c.req.header('Host')}/up/session?tempauth=${key}` });
      }
      default:
        graphError(400, 'BadRequest');
    }
  });

  graph.app.on(['GET', 'PUT'], '/up/session', async (c) => {
    if (c.req.header('Authorization')) graphError(401, 'unauthenticated');
    const key = c.req.query('tempauth') ?? '';
    const session = sessions.get(key) ?? graphError(404, 'itemNotFound');
    const status = () => ({ nextExpectedRanges: [`${session.received}-`] });
    if (c.req.method === 'GET') return c.json(status());

    const bytes = Buffer.from(await c.req.arrayBuffer());
    const range = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(c.req.header('Content-Range') ?? '');
    const [first, last, total] = range?.slice(1).map(Number) ?? [];
    const isLast = last + 1 === total;
    if (!c.req.header('Content-Length') || last - first + 1 !== bytes.length) graphError(400, 'invalidRange');
    if (total !== (session.total ??= total)) graphError(400, 'invalidRange');
    if (bytes.length >= 60 * 1024 * 1024 || (!isLast && bytes.length % FRAGMENT_UNIT)) graphError(400, 'invalidRange');
    if (first !== session.received) graphError(416, 'invalidRange');
    session.parts.push(bytes);
    session.received += bytes.length;
    if (!isLast) return c.json(status(), 202);
    sessions.delete(key);
    return save(c, session.path, Buffer.concat(session.parts));
  });

  return Object.assign(await graph.listen(), { expireSessions: () => sessions.clear() });
}
