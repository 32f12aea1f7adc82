import { makeKey } from '../sockets/keys';
import { loginTo } from '../sockets/logins';
import { startOpenSsh } from '../support/servers/openssh';
import { startVsftpd } from '../support/servers/vsftpd';
import type { Office } from './ports/stage';
import { filesIn } from './received-files';
import { startWebServers } from './web-server';

export async function startOffice(): Promise<Office & { stop(): Promise<void> }> {
  const [web, ftp, sftp] = await Promise.all([startWebServers(), startVsftpd(), startOpenSsh()]);
  const passphrase = 'gehéim';
  const key = makeKey('ed25519', passphrase);
  await sftp.authorize(key.publicKey);
  return {
    ...web,
    logins: async () => JSON.parse(JSON.stringify({ ftp: loginTo(ftp), sftp: loginTo(sftp) })),
    key: async () => ({ ...key, passphrase }),
    filesOn: async (protocol) => filesIn({ ftp, sftp }[protocol].root),
    stop: async () => void (await Promise.all([web.stop(), ftp.stop(), sftp.stop()])),
  };
}
