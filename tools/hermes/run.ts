import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { bundle, ROOT } from './bundle';
import { OUTCOME_MARK, type Outcome } from './guest';
import { pack, unpack } from './wire';

const BUILD = { darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' }[process.platform as string];
export const HERMES = path.join(ROOT, 'node_modules/hermes-engine-cli', BUILD ?? 'linux64-bin/hermes');

export interface HermesOptions {
  /** Packages to swap for others, or for files given by absolute path. */
  alias?: Record<string, string>;
}

/**
 * Calls the default export of the TypeScript file `entry` (absolute, or from the project's root) on the phone's
 * JavaScript engine, and returns what it returns or resolves to. Input and result are JSON with typed arrays.
 * What the entry passes to `print` is shown.
 */
export async function runOnHermes<Result>(
  entry: string,
  input?: unknown,
  options: HermesOptions = {},
): Promise<Result> {
  const code = await bundle(entry, options.alias ?? {});
  const folder = await mkdtemp(path.join(tmpdir(), 'hermes-'));
  try {
    const script = path.join(folder, 'bundle.js');
    await writeFile(script, `var packedInput = ${JSON.stringify(pack(input))}; ${code}`);
    const { stdout } = await promisify(execFile)(HERMES, ['-w', '-O', script], { maxBuffer: Infinity });
    return readOutcome<Result>(stdout);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export function readOutcome<Result>(stdout: string): Result {
  let outcome: Outcome<Result> = { error: 'The entry waits for something that never happens.' };
  for (const line of stdout.split(/\r?\n/)) {
    if (line.startsWith(OUTCOME_MARK)) outcome = unpack(line.slice(OUTCOME_MARK.length));
    else if (line) console.log(line);
  }
  if ('error' in outcome) throw new Error(`On Hermes: ${outcome.error}`);
  return outcome.result;
}
