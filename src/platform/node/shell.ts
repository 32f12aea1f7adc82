import { copyFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { AppError, messageOf } from '@/core/errors';
import type { NamedFile, PickedFile, Shell } from '@/core/ports/shell';
import { openFile } from './files';

/** Node has no sheets: `choice` is the path that a user would have chosen in the next one. */
export class PathShell implements Shell {
  choice: string | null = null;

  constructor(private readonly root: string) {}

  async share(file: NamedFile): Promise<void> {
    await this.save(file);
  }

  async save(file: NamedFile): Promise<boolean> {
    const { choice } = this;
    if (!choice) return false;
    const source = path.join(this.root, file.path);
    // The file exists only to be handed over, so it moves unless the target is on another disk.
    await rename(source, choice)
      .catch(() => copyFile(source, choice))
      .catch((error: unknown) => {
        throw new AppError('storage-failed', messageOf(error), { cause: error });
      });
    return true;
  }

  async pick(): Promise<PickedFile | null> {
    return this.choice === null ? null : { ...(await openFile(this.choice)), name: path.basename(this.choice) };
  }
}
