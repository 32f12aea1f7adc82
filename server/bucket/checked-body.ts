import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { Refusal } from './refusal';
import type { Content } from './storage';

/** A request's body on its way to storage, which gets the last chunk only if the whole is right. */
export class CheckedBody implements Content {
  readonly chunks = this.check();
  /** What the sender named, and once the body is through, what was received. */
  md5Hash: string | undefined;

  constructor(
    private readonly incoming: Readable,
    readonly size: number,
    namedMd5: string | undefined,
  ) {
    this.md5Hash = namedMd5;
  }

  private async *check(): AsyncGenerator<Uint8Array> {
    const hash = createHash('md5');
    let received = 0;
    let last: Buffer | undefined;
    try {
      // If the storage gives up, the connection is still needed for the answer.
      for await (const chunk of this.incoming.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
        hash.update(chunk);
        received += chunk.length;
        if (received < this.size) yield chunk;
        else last = chunk;
      }
    } catch {
      throw new Refusal('body-incomplete', 'The body broke off.');
    }
    const actual = hash.digest('base64');
    if (actual !== (this.md5Hash ?? actual)) throw new Refusal('md5-mismatch', 'The body does not match Content-MD5.');
    this.md5Hash = actual;
    if (last) yield last;
  }
}
