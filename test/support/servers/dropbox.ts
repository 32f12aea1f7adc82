import type { Context } from 'hono';
import { createHash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { answer, CloudProvider } from './cloud-provider';

const MIB = 1024 * 1024;
const DISALLOWED_NAME = /\/(desktop\.ini|thumbs\.db|\.ds_store|\.dropbox)$/i;

const path = z.string().regex(/^\/.+/s);
const content_hash = z.string().length(64).optional();
const cursor = z.strictObject({ session_id: z.string(), offset: z.number().int().min(0) });
const commit = z.strictObject({
  path,
  mode: z.enum(['add', 'overwrite']).default('add'),
  autorename: z.boolean().default(false),
  strict_conflict: z.boolean().default(false),
});

function contentHash(bytes: Buffer): string {
  const hash = createHash('sha256');
  for (let at = 0; at < bytes.length; at += 4 * MIB) {
    hash.update(
      createHash('sha256')
        .update(bytes.subarray(at, at + 4 * MIB))
        .digest(),
    );
  }
  return hash.digest('hex');
}

/** Answers with a union of `files.stone` or `auth.stone`, given as its tags from the outside in. */
export function dropboxError(summary: string, { status = 409, ...fields }: Record<string, number> = {}): never {
  answer(status, { error_summary: `${summary}/..`, error: { '.tag': summary.split('/')[0], ...fields } });
}

/** Dropbox's API v2 as dropbox/dropbox-api-spec describes it, as far as uploads go. Give `url` to `dropboxService`. */
export async function startDropbox() {
  const dropbox = new CloudProvider({
    authorizePath: '/oauth2/authorize',
    tokenPath: '/oauth2/token',
    asksForOffline: (query) => query.token_access_type === 'offline',
    rotates: false,
    scopes: ['files.content.write', 'files.metadata.read'],
  });
  const sessions = new Map<string, { parts: Buffer[]; size: number; closed?: true }>();

  function argumentOf<T>(c: Context, scope: string, type: string, text: string, shape: z.ZodType<T>): T {
    const grant = dropbox.grantOf(c) ?? dropboxError('expired_access_token', { status: 401 });
    if (!grant.scopes.includes(scope)) dropboxError('missing_scope', { status: 401 });
    if (c.req.header('Content-Type') !== type) answer(400, 'Bad HTTP "Content-Type" header');
    const argument = shape.safeParse(JSON.parse(text));
    return argument.success ? argument.data : answer(400, `Error in call to API function: ${argument.error.message}`);
  }

  function rpc<T>(route: string, scope: string, shape: z.ZodType<T>, run: (argument: T, c: Context) => unknown) {
    dropbox.app.post(`/2/${route}`, async (c) =>
      c.json(run(argumentOf(c, scope, 'application/json', await c.req.text(), shape), c) ?? null),
    );
  }

  function upload<T extends object>(route: string, shape: z.ZodType<T>, run: (argument: T, bytes: Buffer) => unknown) {
    dropbox.app.post(`/2/files/${route}`, async (c) => {
      const header = c.req.header('Dropbox-API-Arg') ?? '';
      if (!/^[ -~]+$/.test(header)) answer(400, 'HTTP header "Dropbox-API-Arg": could not decode input as JSON');
      const argument = argumentOf(c, 'files.content.write', 'application/octet-stream', header, shape);
      const bytes = dropbox.damage(Buffer.from(await c.req.arrayBuffer()));
      if (bytes.length > 150 * MIB) dropboxError('payload_too_large');
      const named = 'content_hash' in argument && argument.content_hash;
      if (named && named !== contentHash(bytes)) dropboxError('content_hash_mismatch');
      return c.json(run(argument, bytes) ?? null);
    });
  }

  function metadata({ id, name, path, bytes }: ReturnType<CloudProvider['store']>) {
    const file = bytes && { size: bytes.length, content_hash: contentHash(bytes) };
    return { '.tag': file ? 'file' : 'folder', id: `id:${id}`, name, path_display: path, ...file };
  }

  function save({ path, mode, autorename, strict_conflict }: z.infer<typeof commit>, bytes: Buffer) {
    if (/\\|\/\/|[\s/]$/.test(path)) dropboxError('path/malformed_path');
    if (DISALLOWED_NAME.test(path)) dropboxError('path/disallowed_name');
    const ancestors = [...path.matchAll(/\//g)].map(({ index }) => dropbox.find(path.slice(0, index)));
    if (ancestors.some((entry) => entry?.bytes)) dropboxError('path/conflict/file_ancestor');
    if (bytes.length > dropbox.freeBytes) dropboxError('path/insufficient_space');
    const there = dropbox.find(path);
    if (!there || (there.bytes && mode === 'overwrite')) return metadata(dropbox.store(path, bytes));
    if (there.bytes?.equals(bytes) && !strict_conflict) return metadata(there);
    if (autorename) return metadata(dropbox.store(path.replace(/(\.[^./]*)?$/, ' (2)$1'), bytes));
    dropboxError(`path/conflict/${there.bytes ? 'file' : 'folder'}`);
  }

  function append({ session_id, offset }: z.infer<typeof cursor>, bytes: Buffer, outerTag = '') {
    const session = sessions.get(session_id) ?? dropboxError(`${outerTag}not_found`);
    if (session.closed) dropboxError(`${outerTag}closed`);
    if (offset !== session.size) dropboxError(`${outerTag}incorrect_offset`, { correct_offset: session.size });
    session.parts.push(bytes);
    session.size += bytes.length;
    return session;
  }

  upload('upload', commit.extend({ content_hash }), save);
  upload('upload_session/start', z.strictObject({ close: z.literal(false).optional(), content_hash }), (_, bytes) => {
    const session_id = randomUUID();
    sessions.set(session_id, { parts: [bytes], size: bytes.length });
    return { session_id };
  });
  upload('upload_session/append_v2', z.strictObject({ cursor, content_hash }), (call, bytes) => {
    append(call.cursor, bytes);
  });
  upload('upload_session/finish', z.strictObject({ cursor, commit, content_hash }), (call, bytes) => {
    const session = append(call.cursor, bytes, 'lookup_failed/');
    session.closed = true;
    return save(call.commit, Buffer.concat(session.parts.splice(0)));
  });
  rpc('files/get_metadata', 'files.metadata.read', z.strictObject({ path }), (call) =>
    metadata(dropbox.find(call.path) ?? dropboxError('path/not_found')),
  );
  rpc('files/delete_v2', 'files.content.write', z.strictObject({ path }), (call) => {
    const entry = dropbox.find(call.path) ?? dropboxError('path_lookup/not_found');
    dropbox.entries.delete(call.path.toLowerCase());
    return { metadata: metadata(entry) };
  });
  rpc('auth/token/revoke', 'files.content.write', z.null(), (_, c) => {
    dropbox.revoke(dropbox.grantOf(c)!.refreshToken);
  });

  return Object.assign(await dropbox.listen(), { expireSessions: () => sessions.clear() });
}
