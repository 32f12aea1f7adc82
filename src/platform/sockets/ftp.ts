import { Client, FTPError } from 'basic-ftp';
import { DeliveryError, type DeliveryErrorCode } from '@/core/delivery/delivery-error';
import type { FtpLogin } from '@/core/ports/file-servers';
import { ftpError, signInError } from './ftp-errors';
import { store } from './ftp-store';
import { allowed, type RemoteFolder } from './remote-folder';
import type { Session } from './session';

const failAs = (refusal?: DeliveryErrorCode) => (error: unknown) => Promise.reject(ftpError(error, refusal));

export async function openFtpFolder(session: Session, login: FtpLogin): Promise<RemoteFolder> {
  // A line break would end the command and start another.
  if (/[\r\n\0]/.test(login.username + login.password)) {
    throw new DeliveryError('sign-in-needed', 'The user name or password holds a line break');
  }
  if (/[\r\n\0]/.test(login.folder)) throw new DeliveryError('no-such-folder', 'The folder holds a line break');

  // No time-outs of the library's own: the queue watches for stalls.
  const client = new Client(0);
  session.atEnd(() => client.close());
  const greeting = client.connect(login.host, login.port).catch(failAs('server-error'));
  await session.expectSoon(greeting, 'No FTP server answered on this port');
  await client.login(login.username, login.password).catch((error: unknown) => Promise.reject(signInError(error)));
  await client.sendIgnoringError('OPTS UTF8 ON').catch(failAs());
  await client.send('TYPE I').catch(failAs());
  await enterFolder(client, login.folder).catch(failAs('no-such-folder'));

  return {
    async sizeOf(name) {
      const size = client.size(name).catch(failAs());
      return (await allowed(size)) ? size : null;
    },
    write: (name, transfer) => store(session, client, name, transfer),
    rename: async (from, to) => void (await client.rename(from, to).catch(failAs())),
    remove: async (name) => void (await client.remove(name).catch(failAs())),
  };
}

async function enterFolder(client: Client, folder: string): Promise<void> {
  if (!folder) return;
  await client.cd(folder).catch((error: unknown) => {
    if (error instanceof FTPError) return client.ensureDir(folder);
    throw error;
  });
}
