import { z } from 'zod';
import type { Http, HttpRequest, HttpResponse } from '../../ports/http';
import { DeliveryError, type DeliveryErrorCode } from '../delivery-error';
import { type BucketStore, hexToBase64 } from './bucket';
import { encodedPath, secureAddress } from './http-address';
import { bodyOf, refusal, resultOf } from './http-answers';

const objectShape = z.object({ name: z.string(), size: z.string(), md5Hash: z.string() });

const CODES: Record<string, DeliveryErrorCode> = { 'bad-name': 'name-refused', 'md5-mismatch': 'verification-failed' };

const reasonOf = (response: HttpResponse) => bodyOf(response, z.object({ error: z.string() }))?.error;

function bucketRefusal(response: HttpResponse): DeliveryError {
  const reason = reasonOf(response);
  return refusal('The bucket server', response, { reason, code: CODES[reason ?? ''] });
}

/** The app's own backend (`server/bucket`). */
export function backendBucketStore({ http, url, token }: { http: Http; url: string; token: string }): BucketStore {
  let maxBytes = Infinity;

  function send(path: string, request: Omit<HttpRequest, 'url'>): Promise<HttpResponse> {
    const address = `${secureAddress(url)}/buckets/${encodedPath(path)}`;
    const bearer = token.trim();
    if (!/^[!-~]+$/.test(bearer)) throw new DeliveryError('sign-in-needed', 'That is not a token for a bucket');
    return http.send({ ...request, url: address, headers: { ...request.headers, Authorization: `Bearer ${bearer}` } });
  }

  return {
    async put(bucket, objectName, file, transfer) {
      if (file.size > maxBytes) throw new DeliveryError('too-large', `The bucket takes ${maxBytes} bytes at most`);
      const headers = { 'Content-Type': file.mimeType, 'Content-MD5': hexToBase64(await file.digest('md5')) };
      const response = await send(`${bucket}/objects/${objectName}`, {
        method: 'PUT',
        headers,
        body: file,
        ...transfer,
      });
      return reasonOf(response) === 'name-taken' ? null : resultOf(response, objectShape, bucketRefusal);
    },
    async find(bucket, objectName, { signal, onProgress }) {
      const response = await send(`${bucket}/metadata/${objectName}`, { method: 'GET', signal });
      onProgress(0);
      maxBytes = bodyOf(response, z.object({ maxBytes: z.number() }))?.maxBytes ?? maxBytes;
      return reasonOf(response) === 'no-such-object' ? null : resultOf(response, objectShape, bucketRefusal);
    },
  };
}
