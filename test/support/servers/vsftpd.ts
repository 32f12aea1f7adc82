import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type FileServer, startFileServer } from './file-server';

/**
 * `config` holds lines of `vsftpd.conf`, which win over the defaults.
 * Without root, vsftpd serves only its own user `ftp`, whose password it checks against a list.
 */
export async function startVsftpd(config: string[] = []): Promise<FileServer> {
  const server = await startFileServer('vsftpd', async ({ programs, folder, port, username, password }) => {
    const lines = [
      'listen=YES',
      'listen_address=127.0.0.1',
      `listen_port=${port}`,
      'run_as_launching_user=YES',
      'isolate=NO',
      'isolate_network=NO',
      'seccomp_sandbox=NO',
      `anon_root=${folder}/home`,
      `ftp_username=${username}`,
      'secure_email_list_enable=YES',
      `email_password_file=${folder}/passwords`,
      'anon_upload_enable=YES',
      'anon_mkdir_write_enable=YES',
      'anon_other_write_enable=YES',
      'anon_world_readable_only=NO',
      'write_enable=YES',
      'delay_failed_login=0',
      ...config,
    ];
    await writeFile(join(folder, 'config'), `${lines.join('\n')}\n`);
    await writeFile(join(folder, 'passwords'), `${password}\n`);
    return [join(programs, 'usr/sbin/vsftpd'), join(folder, 'config')];
  });
  return { ...server, username: 'ftp' };
}
