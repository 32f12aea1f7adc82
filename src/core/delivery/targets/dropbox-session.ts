import { z } from 'zod';
import type { HttpResponse } from '../../ports/http';
import { correctOffsetOf, type DropboxApi, dropboxRefusal, reasonsOf } from './dropbox-api';
import { BLOCK_BYTES, type ContentHashes } from './dropbox-hash';
import { resultOf, succeeded } from './http-answers';
import type { Attempt } from './http-attempt';

/** The most that one request carries, and so the most that a dropped link costs. */
export const PART_BYTES = 2 * BLOCK_BYTES;

interface Cursor {
  session_id: string;
  offset: number;
}

/** Sends what an earlier attempt's session lacks, or all to a new one, and answers as `files/upload` does. */
export async function uploadInParts(
  api: DropboxApi,
  attempt: Attempt,
  hashes: ContentHashes,
  commit: object,
): Promise<HttpResponse> {
  const { file } = attempt;
  const cursor = (await earlierSession(api, attempt)) ?? (await newSession(api, attempt));
  while (cursor.offset < file.size) {
    const { offset } = cursor;
    const end = Math.min(offset + PART_BYTES, file.size);
    const response = await api.upload(
      'upload_session/append_v2',
      { cursor, content_hash: await hashes.of(offset, end) },
      { body: await file.read(offset, end - offset), onProgress: (sent) => attempt.progress(offset + sent) },
    );
    if (!succeeded(response)) throw dropboxRefusal(response);
    cursor.offset = end;
  }
  return api.upload('upload_session/finish', { cursor, commit });
}

/** Dropbox has no call for a session's state, but names the right offset when it is given a wrong one. */
async function earlierSession(api: DropboxApi, { note }: Attempt): Promise<Cursor | null> {
  if (!note) return null;
  const response = await api.upload('upload_session/append_v2', { cursor: { session_id: note, offset: 0 } });
  const offset = succeeded(response) ? 0 : correctOffsetOf(response);
  if (offset !== undefined) return { session_id: note, offset };
  if (reasonsOf(response).some((reason) => reason === 'not_found' || reason === 'closed')) return null;
  throw dropboxRefusal(response);
}

async function newSession(api: DropboxApi, attempt: Attempt): Promise<Cursor> {
  const response = await api.upload('upload_session/start', { close: false });
  const { session_id } = resultOf(response, z.object({ session_id: z.string() }), dropboxRefusal);
  await attempt.saveNote(session_id);
  return { session_id, offset: 0 };
}
