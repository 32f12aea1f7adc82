import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { appendFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type FileServer, startFileServer } from './file-server';

export interface OpenSsh extends FileServer {
  /** The host key's fingerprint, from `ssh-keygen`. */
  hostKey: string;
  /** Lets the account sign in with this key, given as a line of `authorized_keys`. */
  authorize(publicKey: string): Promise<void>;
}

interface Options {
  hostKeyType?: 'ed25519' | 'ecdsa' | 'rsa';
  /** Lines of `sshd_config`, which win over the defaults. */
  config?: string[];
  /** SFTP requests to refuse, such as `rename`. */
  forbid?: string[];
}

/** Programs that sshd starts, from OpenSSH 9.8 and 10.0 on. */
const HELPERS = { SshdSessionPath: 'sshd-session', SshdAuthPath: 'sshd-auth' };

export async function startOpenSsh({ hostKeyType = 'ed25519', config = [], forbid }: Options = {}): Promise<OpenSsh> {
  let hostKey = '';
  let authorizedKeys = '';
  const server = await startFileServer('openssh-server', async ({ programs, folder, port }) => {
    const keyFile = join(folder, 'host-key');
    const made = execFileSync('ssh-keygen', ['-t', hostKeyType, '-N', '', '-f', keyFile], { encoding: 'utf8' });
    hostKey = made.match(/SHA256:\S+/)![0];
    authorizedKeys = join(folder, 'authorized-keys');
    const lines = [
      ...config,
      ...Object.entries(HELPERS).flatMap(([option, name]) => {
        const path = join(programs, 'usr/lib/openssh', name);
        return existsSync(path) ? [`${option} ${path}`] : [];
      }),
      `ListenAddress 127.0.0.1:${port}`,
      `HostKey ${keyFile}`,
      `AuthorizedKeysFile ${authorizedKeys}`,
      'StrictModes no',
      'PidFile none',
      'UsePAM yes',
      'KbdInteractiveAuthentication no',
      'MaxStartups 100',
      `Subsystem sftp internal-sftp ${forbid ? `-P ${forbid.join(',')}` : ''}`,
    ];
    await writeFile(join(folder, 'config'), lines.join('\n'));
    return [join(programs, 'usr/sbin/sshd'), '-D', '-e', '-f', join(folder, 'config')];
  });
  return { ...server, hostKey, authorize: (publicKey) => appendFile(authorizedKeys, `${publicKey}\n`) };
}
