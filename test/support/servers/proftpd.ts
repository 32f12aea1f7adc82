import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type FileServer, startFileServer } from './file-server';

/** Keeps ProFTPD's own defaults, which refuse to overwrite or resume. `config` adds lines to `proftpd.conf`. */
export function startProftpd(config: string[] = []): Promise<FileServer> {
  return startFileServer('proftpd-core', async ({ programs, folder, port, username }) => {
    const lines = [
      'DefaultAddress 127.0.0.1',
      'SocketBindTight on',
      `Port ${port}`,
      `User ${username}`,
      `Group ${username}`,
      'UseIPv6 off',
      'UseReverseDNS off',
      `PidFile ${folder}/pid`,
      `ScoreboardFile ${folder}/scoreboard`,
      'WtmpLog off',
      'DelayEngine off',
      'DelayTable none',
      'ControlsEngine off',
      'AuthOrder mod_auth_file.c',
      `AuthUserFile ${folder}/passwd`,
      ...config,
    ];
    await writeFile(join(folder, 'config'), `${lines.join('\n')}\n`);
    return [join(programs, 'usr/sbin/proftpd'), '--nodaemon', '--config', join(folder, 'config')];
  });
}
