import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

/**
 * Unpacks Debian packages into `.cache/`, once, and installs nothing. Safe to call from several processes.
 * Run their programs from `root` (such as `usr/sbin/sshd`) with `env`, which finds the libraries.
 */
export async function unpackDebian(...packages: string[]): Promise<{ root: string; env: Record<string, string> }> {
  const root = resolve('.cache/debian', packages.join('+'));
  await promisify(execFile)('bash', [resolve('test/support/servers/unpack-debian.sh'), root, ...packages]);
  const architectures = (await readdir('/usr/lib')).filter((name) => name.includes('-linux-'));
  const libraries = architectures.flatMap((name) => [join(root, 'lib', name), join(root, 'usr/lib', name)]);
  return { root, env: { LD_LIBRARY_PATH: libraries.join(':') } };
}
