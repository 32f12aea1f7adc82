import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const md5Of = (bytes: Uint8Array) => createHash('md5').update(bytes).digest('hex');

/** The checksums of the files in a folder, by name. */
export const filesIn = (folder: string) =>
  Object.fromEntries(
    readdirSync(folder, { withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ name }) => [name, md5Of(readFileSync(join(folder, name)))]),
  );
