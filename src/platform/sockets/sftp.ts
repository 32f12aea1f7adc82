import { Buffer } from 'buffer';
import type { SFTPWrapper, Stats } from 'ssh2';
import { DeliveryError, type DeliveryErrorCode } from '@/core/delivery/delivery-error';
import type { SftpLogin } from '@/core/ports/file-servers';
import { allowed, readBlock, type RemoteFolder, type Transfer } from './remote-folder';
import type { Session } from './session';
import { signIn } from './ssh';

/** The most that every server must take in one request, less the header. */
const WRITE_BYTES = 32_000;
const BLOCK_BYTES = 8 * WRITE_BYTES;
/** A little more than OpenSSH's 2 MiB window, so that a long round trip never leaves it idle. */
const BLOCKS_IN_FLIGHT = 10;
const CHECKPOINT_BYTES = 4 * BLOCK_BYTES;

/** By SFTP status. Version 3 has only a general failure (4) for most causes, so each call says what that means. */
const STATUS_CODES: Record<number, DeliveryErrorCode> = {
  2: 'no-such-folder',
  3: 'no-permission',
  5: 'name-refused',
  8: 'no-permission',
  14: 'target-full',
  15: 'target-full',
};

export async function openSftpFolder(session: Session, login: SftpLogin): Promise<RemoteFolder> {
  const client = await signIn(session, login);
  const sftp = await new Promise<SFTPWrapper>((resolve, reject) =>
    client.sftp((error, channel) =>
      error ? reject(new DeliveryError('server-error', `SFTP did not start: ${error.message}`)) : resolve(channel),
    ),
  );
  sftp.on('error', (error: Error) => session.fail(new DeliveryError('server-error', error.message)));
  return new SftpFolder(sftp, login.folder);
}

class SftpFolder implements RemoteFolder {
  constructor(
    private readonly sftp: SFTPWrapper,
    private readonly folder: string,
  ) {}

  async sizeOf(name: string): Promise<number | null> {
    const stat = request<Stats>((done) => this.sftp.stat(this.pathOf(name), done), { 2: 'name-refused' });
    return (await allowed(stat)) ? ((await stat).size ?? null) : null;
  }

  async write(name: string, { file, resumeAt, onSolid, onProgress }: Transfer): Promise<void> {
    const handle = await this.open(name, resumeAt);
    let saved = resumeAt ?? 0;
    await onSolid(saved);

    // Servers may answer out of order, so a block counts only once all before it have.
    const inFlight: Promise<number>[] = [];
    let acknowledged = saved;
    const onWritten = (bytes: number) => onProgress((acknowledged += bytes));
    for (let position = saved; position < file.size || inFlight.length > 0;) {
      if (position < file.size && inFlight.length < BLOCKS_IN_FLIGHT) {
        const written = this.writeBlock(handle, await readBlock(file, position, BLOCK_BYTES), position, onWritten);
        written.catch(() => {}); // Thrown when its turn comes.
        inFlight.push(written);
        position += BLOCK_BYTES;
      } else {
        const solid = await inFlight.shift()!;
        if (solid - saved >= CHECKPOINT_BYTES && solid < file.size) await onSolid((saved = solid));
      }
    }
    await request((done) => this.sftp.close(handle, done), { 4: 'target-full' });
    await onSolid(file.size);
  }

  rename(from: string, to: string): Promise<void> {
    return request((done) => this.sftp.rename(this.pathOf(from), this.pathOf(to), done), { 2: 'name-refused' });
  }

  remove(name: string): Promise<void> {
    return request((done) => this.sftp.unlink(this.pathOf(name), done), { 2: 'name-refused' });
  }

  /** Resolves to the offset of the block's end. */
  private async writeBlock(handle: Buffer, block: Uint8Array, position: number, onWritten: (bytes: number) => void) {
    const bytes = Buffer.from(block.buffer, block.byteOffset, block.length);
    const writes: Promise<void>[] = [];
    for (let start = 0; start < bytes.length; start += WRITE_BYTES) {
      const length = Math.min(WRITE_BYTES, bytes.length - start);
      const write = request((done) => this.sftp.write(handle, bytes, start, length, position + start, done), {
        4: 'target-full',
      });
      writes.push(write.then(() => onWritten(length)));
    }
    await Promise.all(writes);
    return position + bytes.length;
  }

  private async open(name: string, resumeAt: number | null): Promise<Buffer> {
    const flags = resumeAt === null ? 'wx' : resumeAt === 0 ? 'w' : 'r+';
    const open = () => request<Buffer>((done) => this.sftp.open(this.pathOf(name), flags, done));
    try {
      return await open();
    } catch (error) {
      if (!(error instanceof DeliveryError && error.code === 'no-such-folder')) throw error;
      await this.makeFolders();
      return open();
    }
  }

  /** Refusals are expected for the folders that exist, so only the next open tells whether it worked. */
  private async makeFolders(): Promise<void> {
    const names = this.folder.split('/');
    for (const [index, name] of names.entries()) {
      const path = names.slice(0, index + 1).join('/');
      if (name) await allowed(request((done) => this.sftp.mkdir(path, done), { 2: 'name-refused' }));
    }
  }

  private pathOf(name: string): string {
    return this.folder ? `${this.folder.replace(/\/$/, '')}/${name}` : name;
  }
}

type Done<T> = (error?: (Error & { code?: unknown }) | null, result?: T) => void;

function request<T = void>(send: (done: Done<T>) => void, meanings: typeof STATUS_CODES = {}): Promise<T> {
  return new Promise((resolve, reject) =>
    send((error, result) => {
      if (!error) return resolve(result as T);
      const { code: status, message } = error;
      const code =
        typeof status === 'number' ? (meanings[status] ?? STATUS_CODES[status] ?? 'no-permission') : 'unreachable';
      reject(new DeliveryError(code, message));
    }),
  );
}
