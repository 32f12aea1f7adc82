import type { FileServerLogin, FileServers } from '@/core/ports/file-servers';
import { abandon, deliver } from './deliver';
import type { PlainUpload, RemoteFolder } from './remote-folder';
import { Session } from './session';

/** FTP and SFTP for the phone and for Node. The libraries load at first use, so they cost nothing at launch. */
export const socketFileServers = {
  target: (login) => ({
    upload: (upload: PlainUpload) => inFolder(login, upload.signal, (folder) => deliver(folder, upload)),
    remove: (receipt, signal) => inFolder(login, signal, (folder) => folder.remove(receipt.remoteName)),
    abandon: (upload) => inFolder(login, upload.signal, (folder) => abandon(folder, upload)),
  }),

  async readHostKey(address, signal) {
    const { readHostKey } = await import('./ssh');
    return Session.run(signal, (session) => readHostKey(session, address));
  },

  async importKey(text, passphrase) {
    const { importKey } = await import('./private-key');
    return importKey(text, passphrase);
  },
} satisfies FileServers;

function inFolder<T>(login: FileServerLogin, signal: AbortSignal, work: (folder: RemoteFolder) => Promise<T>) {
  // Relative paths start at the home folder, and few servers expand `~`.
  const folder = login.folder.replace(/^~(\/+|$)/, '');
  return Session.run(signal, async (session) =>
    work(
      login.protocol === 'ftp'
        ? await (await import('./ftp')).openFtpFolder(session, { ...login, folder })
        : await (await import('./sftp')).openSftpFolder(session, { ...login, folder }),
    ),
  );
}
