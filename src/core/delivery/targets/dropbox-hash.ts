import type { Http } from '../../ports/http';
import type { OutgoingFile } from '../target';

export const BLOCK_BYTES = 4 * 1024 * 1024;
const DIGEST_BYTES = 32;

/** Dropbox's `content_hash` is the SHA-256 of the SHA-256 digests of 4 MiB blocks. */
export class ContentHashes {
  private readonly blockDigests = new Map<number, Uint8Array>();

  constructor(
    private readonly file: OutgoingFile,
    private readonly sha256: Http['sha256'],
    private readonly onBlock: () => void,
  ) {}

  /** Of the whole file, or of a range that starts at a block and ends at a block or with the file. */
  async of(start = 0, end = this.file.size): Promise<string> {
    const blocks = Math.ceil((end - start) / BLOCK_BYTES);
    const digests = new Uint8Array(blocks * DIGEST_BYTES);
    for (let block = 0; block < blocks; block++) {
      digests.set(await this.blockDigest(start + block * BLOCK_BYTES), block * DIGEST_BYTES);
    }
    return Array.from(await this.sha256(digests), (byte) => byte.toString(16).padStart(2, '0')).join('');
  }

  private async blockDigest(at: number): Promise<Uint8Array> {
    const digest = this.blockDigests.get(at) ?? (await this.sha256(await this.file.read(at, BLOCK_BYTES)));
    this.blockDigests.set(at, digest);
    this.onBlock();
    return digest;
  }
}
