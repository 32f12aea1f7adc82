import type { z } from 'zod';
import type { HttpResponse } from '../../ports/http';
import { DeliveryError, type DeliveryErrorCode } from '../delivery-error';

const CODES: Record<number, DeliveryErrorCode> = {
  401: 'sign-in-needed',
  403: 'no-permission',
  404: 'no-such-folder',
  408: 'timed-out',
  413: 'too-large',
  414: 'name-refused',
  423: 'server-busy',
  429: 'server-busy',
  503: 'server-busy',
  507: 'target-full',
};

export const succeeded = ({ status }: HttpResponse): boolean => status >= 200 && status < 300;

/** The body in the given shape, or null if it has another. */
export function bodyOf<T>(response: HttpResponse, shape: z.ZodType<T>): T | null {
  try {
    return shape.parse(JSON.parse(response.text));
  } catch {
    return null;
  }
}

/** The body of a successful answer. `refuse` explains any other status. */
export function resultOf<T>(response: HttpResponse, shape: z.ZodType<T>, refuse: (response: HttpResponse) => Error): T {
  if (!succeeded(response)) throw refuse(response);
  const body = bodyOf(response, shape);
  if (body === null) throw new DeliveryError('server-error', "The server's answer was not understood");
  return body;
}

/** What a provider's own error format adds to the status. */
interface Explanation {
  reason?: string;
  code?: DeliveryErrorCode;
  retryAfterSeconds?: number;
}

/** Quotes nothing of the answer but a short keyword, because a server may echo credentials. */
export function refusal(server: string, response: HttpResponse, explanation: Explanation = {}): DeliveryError {
  const { status, headers } = response;
  // A browser reports a redirect that it did not follow as status 0.
  if (status === 0 || (status >= 300 && status < 400)) {
    return new DeliveryError('no-such-folder', `${server} redirects to another address, which is not followed`);
  }
  const { reason = '', code = CODES[status] ?? 'server-error', retryAfterSeconds } = explanation;
  const keyword = /^[a-z_/-]{1,60}$/i.test(reason) ? ` (${reason})` : '';
  const retryAfterMs = waitOf(headers['retry-after'] ?? String(retryAfterSeconds), headers.date);
  return new DeliveryError(code, `${server} answered ${status}${keyword}`, retryAfterMs > 0 ? { retryAfterMs } : {});
}

/** Retry-After holds seconds, or a date that is best compared with the server's own clock. */
function waitOf(retryAfter: string, serverDate: string | undefined): number {
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * 1000;
  return Date.parse(retryAfter) - (serverDate ? Date.parse(serverDate) : Date.now());
}
