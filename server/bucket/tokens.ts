import { createHash, randomBytes } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import type { Storage } from './storage';

const grantShape = z.object({ role: z.enum(['write', 'read']), label: z.string() });
export type Grant = z.infer<typeof grantShape>;

const ID_LENGTH = 12;
const PAGE = 1000;

/** 256 random bits cannot be guessed from their hash, so a fast hash will do. */
const hashOf = (token: string) => createHash('sha256').update(token).digest('hex');

/** Each bucket's tokens, kept by their hashes beside the objects, so that all backends on a storage agree at once. */
export class Tokens {
  constructor(private readonly storage: Storage) {}

  /** The token is returned this once. Its id is the start of its hash. */
  async create(bucket: string, grant: Grant): Promise<{ token: string; id: string }> {
    const token = randomBytes(32).toString('hex');
    const hash = hashOf(token);
    const bytes = Buffer.from(JSON.stringify(grant));
    await this.storage.create(`tokens/${bucket}/${hash}`, { size: bytes.length, chunks: [bytes] });
    return { token, id: hash.slice(0, ID_LENGTH) };
  }

  grantOf(bucket: string, token: string): Promise<Grant | null> {
    return this.read(bucket, hashOf(token));
  }

  async *list(bucket: string): AsyncGenerator<Grant & { id: string; created: Date }> {
    for await (const { name, updated } of this.entries(bucket)) {
      const grant = await this.read(bucket, name);
      if (grant) yield { ...grant, id: name.slice(0, ID_LENGTH), created: updated };
    }
  }

  /** False if the bucket has no token of that id. */
  async revoke(bucket: string, id: string): Promise<boolean> {
    for await (const { name } of this.entries(bucket)) {
      if (name.slice(0, ID_LENGTH) !== id) continue;
      await this.storage.remove(`tokens/${bucket}/${name}`);
      return true;
    }
    return false;
  }

  private async read(bucket: string, hash: string): Promise<Grant | null> {
    const stored = await this.storage.open(`tokens/${bucket}/${hash}`);
    return stored && grantShape.parse(await json(stored.stream));
  }

  private async *entries(bucket: string) {
    let after: string | undefined;
    do {
      const page = await this.storage.list(`tokens/${bucket}`, { after, limit: PAGE });
      yield* page;
      after = page[PAGE - 1]?.name;
    } while (after);
  }
}
