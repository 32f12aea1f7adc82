import { existsSync } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { toAppError } from '@/core/errors';
import type { NamedFile, PickedFile, Shell } from '@/core/ports/shell';
import { openFile } from './files';

/** Node has no sheets: `choice` is the path that a user would have chosen in the next one. */
export class PathShell implements Shell {
  choice: string | null = null;

  constructor(private readonly root: string) {}

  async share(file: NamedFile): Promise<void> {
    await this.handOver(file, copyFile);
  }

  /** Moves the file, unless the target is on another disk. */
  save(file: NamedFile): Promise<boolean> {
    return this.handOver(file, (from, to) => rename(from, to).catch(() => copyFile(from, to)));
  }

  async pick(): Promise<PickedFile | null> {
    return this.choice === null ? null : { ...(await openFile(this.choice)), name: path.basename(this.choice) };
  }

  private async handOver(file: NamedFile, put: (from: string, to: string) => Promise<void>): Promise<boolean> {
    if (!this.choice) return false;
    const source = path.join(this.root, file.path);
    await put(source, this.choice).catch((error: unknown) => {
      throw toAppError(error, existsSync(source) ? 'storage-failed' : 'not-found');
    });
    return true;
  }
}
