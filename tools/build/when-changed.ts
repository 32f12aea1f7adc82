import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { globSync } from 'tinyglobby';

interface Step {
  /** Globs. */
  inputs: string[];
  settings?: unknown;
  outputs: string[];
  /** Holds the hash of the inputs of the last run that succeeded. */
  stamp: string;
}

/** Does nothing if the last run had the same inputs and its outputs are still there. */
export async function whenChanged({ inputs, settings, outputs, stamp }: Step, run: () => Promise<void>): Promise<void> {
  const hash = createHash('sha256').update(JSON.stringify([settings]));
  for (const path of globSync(inputs, { ignore: ['**/*.test.*', 'src/generated/**'] }).sort()) {
    hash.update(path).update(readFileSync(path));
  }
  const digest = hash.digest('hex');
  if ([...outputs, stamp].every(existsSync) && readFileSync(stamp, 'utf8') === digest) return;
  rmSync(stamp, { force: true });
  await run();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
