import { z } from 'zod';
import type { Http, HttpRequest, HttpResponse } from '../../ports/http';
import type { DeliveryError, DeliveryErrorCode } from '../delivery-error';
import type { CloudService } from '../oauth/cloud-service';
import { bodyOf, refusal } from './http-answers';

const errorShape = z.object({
  error_summary: z.string(),
  error: z.object({ retry_after: z.number().optional(), correct_offset: z.number().optional() }),
});

const CODES: [reason: string, code: DeliveryErrorCode][] = [
  ['insufficient_space', 'target-full'],
  ['malformed_path', 'name-refused'],
  ['disallowed_name', 'name-refused'],
  ['no_write_permission', 'no-permission'],
  ['team_folder', 'no-permission'],
  ['file_ancestor', 'no-such-folder'],
  ['not_folder', 'no-such-folder'],
  ['too_many_write_operations', 'server-busy'],
  ['content_hash_mismatch', 'verification-failed'],
  ['too_large', 'too-large'],
];

export interface DropboxApi {
  /** A route that takes JSON. */
  call(route: string, argument: object): Promise<HttpResponse>;
  /** A route that takes bytes, with its argument in a header. */
  upload(route: string, argument: object, content?: Pick<HttpRequest, 'body' | 'onProgress'>): Promise<HttpResponse>;
}

export function dropboxApi({ apiUrl, contentUrl }: CloudService, send: Http['send']): DropboxApi {
  return {
    call: (route, argument) =>
      send({
        method: 'POST',
        url: `${apiUrl}/files/${route}`,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(argument),
      }),
    upload: (route, argument, content = { body: '' }) =>
      send({
        method: 'POST',
        url: `${contentUrl}/files/${route}`,
        headers: { 'Content-Type': 'application/octet-stream', 'Dropbox-API-Arg': asciiJson(argument) },
        ...content,
      }),
  };
}

const asciiJson = (value: object) =>
  JSON.stringify(value).replace(/[\u007f-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** An error's tags from the outside in, such as `path`, `conflict`, `file`. */
export function reasonsOf(response: HttpResponse): string[] {
  return bodyOf(response, errorShape)?.error_summary.match(/\w+/g) ?? [];
}

export const correctOffsetOf = (response: HttpResponse): number | undefined =>
  bodyOf(response, errorShape)?.error.correct_offset;

export function dropboxRefusal(response: HttpResponse): DeliveryError {
  const reasons = reasonsOf(response);
  return refusal('Dropbox', response, {
    reason: reasons.join('/'),
    code: CODES.find(([reason]) => reasons.includes(reason))?.[1],
    retryAfterSeconds: bodyOf(response, errorShape)?.error.retry_after,
  });
}
