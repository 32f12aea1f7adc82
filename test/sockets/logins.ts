import type { FileServerLogin, FileServers } from '@/core/ports/file-servers';
import { socketFileServers } from '@/platform/sockets/file-servers';
import type { TargetFixture } from '../delivery/target-suite';
import type { Link } from '../support/link';
import type { FileServer } from '../support/servers/file-server';
import { newUpload, outgoingFile, seededBytes } from '../support/uploads';

export const LETTER = seededBytes(70_000);
export const newLetter = (bytes = LETTER) => newUpload('Letter.m4a', outgoingFile(bytes));

/** An OpenSSH server is the one with a host key. */
export function loginTo(server: FileServer & { hostKey?: string }, changes: object = {}): FileServerLogin {
  const { host, port, username, password, hostKey } = server;
  const login = { host, port, username, password, folder: '' };
  return hostKey
    ? { ...login, protocol: 'sftp', hostKey, pinHostKey: async () => {}, ...changes }
    : { ...login, protocol: 'ftp', ...changes };
}

export function send(server: FileServer, changes: object = {}, upload = newLetter()) {
  return socketFileServers.target(loginTo(server, changes)).upload(upload);
}

/** A port that leads to the server through `link`. FTP's data connections are led through it too. */
export function forwardTo(server: FileServer, link: Link): Promise<number> {
  if ('hostKey' in server) return link.forward(server.port);
  return link.forward(server.port, {
    async reply(chunk) {
      const port = /^229 .*\|(\d+)\|/.exec(chunk.toString())?.[1];
      return port ? Buffer.from(`229 Passive (|||${await link.forward(Number(port))}|)\r\n`) : chunk;
    },
  });
}

export function fixtureOf(server: FileServer, fileServers: FileServers): TargetFixture {
  return {
    async target({ folder, link, secret = server.password }) {
      return fileServers.target(loginTo(server, { folder, password: secret, port: await forwardTo(server, link) }));
    },
    files: server.files,
    stop: server.stop,
  };
}
