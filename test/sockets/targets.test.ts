import { socketFileServers } from '@/platform/sockets/file-servers';
import { describeTarget } from '../delivery/target-suite';
import { startOpenSsh } from '../support/servers/openssh';
import { startProftpd } from '../support/servers/proftpd';
import { startVsftpd } from '../support/servers/vsftpd';
import { fixtureOf } from './logins';

describeTarget('SFTP to OpenSSH', async () => fixtureOf(await startOpenSsh(), socketFileServers));
describeTarget('FTP to vsftpd', async () => fixtureOf(await startVsftpd(), socketFileServers));
describeTarget('FTP to ProFTPD', async () => fixtureOf(await startProftpd(), socketFileServers));
