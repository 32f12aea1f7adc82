import { z } from 'zod';
import type { Http, HttpResponse } from '../../ports/http';
import { DeliveryError } from '../delivery-error';
import type { AbandonedUpload } from '../target';
import { parseHttpAddress } from './http-address';
import { resultOf } from './http-answers';
import { type Attempt, damagedInTransit, parseCheckpoint } from './http-attempt';
import { type DriveFolder, type DriveItem, graphRefusal, itemShape } from './onedrive-api';

/** Graph takes multiples of 320 KiB, and advises 5 to 10 MiB. */
const FRAGMENT_BYTES = 16 * 327_680;

const statusShape = z.object({ nextExpectedRanges: z.array(z.string()) });

interface Staging {
  folder: DriveFolder;
  attempt: Attempt;
  /** Adds no Authorization header, which a session's address refuses. */
  sendUnsigned: Http['send'];
  /** By upload. An address carries a token of its own, so it stays in memory and out of the checkpoint. */
  sessionUrls: Map<string, string>;
  isOurs(item: DriveItem): Promise<boolean>;
}

/**
 * Sends a large file under a temporary name and checks it. On business accounts a session shows an empty file and
 * holds its name until it expires, so no session gets the final name, or the name of one before it.
 */
export async function stageInFragments(staging: Staging): Promise<DriveItem> {
  const { folder, attempt, sessionUrls, isOurs } = staging;
  const item = (await resume(staging)) ?? (await sendFragments(staging, await startSession(staging), 0));
  sessionUrls.delete(attempt.id);
  if (await isOurs(item)) return item;
  await folder.remove(item.name);
  throw damagedInTransit('OneDrive');
}

/** The attempt's note counts its sessions. */
const temporaryName = ({ id, note }: Pick<Attempt, 'id' | 'note'>) => `${id}-${note}.part`;

/** A session that is still open expires by itself. */
export async function removeStaged(folder: DriveFolder, { id, checkpoint }: AbandonedUpload): Promise<boolean> {
  const { note } = parseCheckpoint(checkpoint);
  const left = note ? await folder.find(temporaryName({ id, note })) : null;
  if (left) await folder.remove(left.name);
  return left !== null;
}

async function resume(staging: Staging): Promise<DriveItem | null> {
  const { folder, attempt, sendUnsigned, sessionUrls } = staging;
  if (!attempt.note) return null;
  const url = sessionUrls.get(attempt.id);
  if (url) {
    const status = await sendUnsigned({ method: 'GET', url });
    const offset = isOver(status) ? null : nextOffset(status);
    if (offset !== null) return sendFragments(staging, url, offset);
    sessionUrls.delete(attempt.id);
  }
  const left = await folder.find(temporaryName(attempt));
  if (!left || left.size === attempt.file.size) return left;
  // OneDrive may keep a session's empty file locked, and then drops it by itself.
  await folder.remove(left.name).catch(() => {});
  return null;
}

async function startSession({ folder, attempt, sessionUrls }: Staging): Promise<string> {
  await attempt.saveNote(String((Number(attempt.note) || 0) + 1));
  const url = await folder.startSession(temporaryName(attempt));
  if (!url || 'problem' in parseHttpAddress(url)) throw new DeliveryError('server-error', 'OneDrive began no upload');
  sessionUrls.set(attempt.id, url);
  return url;
}

async function sendFragments({ attempt, sendUnsigned }: Staging, url: string, start: number): Promise<DriveItem> {
  const { file } = attempt;
  for (let offset = start; ;) {
    const body = await file.read(offset, FRAGMENT_BYTES);
    let response = await sendUnsigned({
      method: 'PUT',
      url,
      headers: {
        'Content-Type': 'application/octet-stream',
        'Content-Range': `bytes ${offset}-${offset + body.length - 1}/${file.size}`,
      },
      body,
      onProgress: (sent) => attempt.progress(offset + sent),
    });
    if (response.status === 200 || response.status === 201) return resultOf(response, itemShape, graphRefusal);
    // 416 means that this fragment had arrived before.
    if (response.status === 416) response = await sendUnsigned({ method: 'GET', url });
    const next = isOver(response) ? null : nextOffset(response);
    if (next === null || next <= offset) throw new DeliveryError('server-error', 'OneDrive broke off the upload');
    offset = next;
  }
}

/** A 401 here is about the address's own token, not about the user's sign-in. */
const isOver = ({ status }: HttpResponse) => status === 401 || status === 404 || status === 410;

function nextOffset(response: HttpResponse): number | null {
  const offset = parseInt(resultOf(response, statusShape, graphRefusal).nextExpectedRanges[0] ?? '', 10);
  return Number.isNaN(offset) ? null : offset;
}
