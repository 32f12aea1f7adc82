import { writeFileSync } from 'node:fs';
import { globalAgent } from 'node:https';
import path from 'node:path';
import { forwardTo } from '../sockets/logins';
import { startApacheDav } from '../support/servers/apache-dav';
import { startBucketBackend } from '../support/servers/bucket-backend';
import { CLIENT_ID } from '../support/servers/cloud-provider';
import { startDropbox } from '../support/servers/dropbox';
import { startGraph } from '../support/servers/graph';
import { startOpenSsh } from '../support/servers/openssh';
import { startVsftpd } from '../support/servers/vsftpd';
import { loopbackUrl } from '../support/servers/web-server';

const fileServer = (start) => async () => {
  const server = await start();
  const { host, username, password } = server;
  return {
    server,
    forward: (link) => forwardTo(server, link),
    at: (port) => ({ config: { host, port, username } }),
    secret: { password },
  };
};

const cloud = (start) => async () => {
  const server = await start();
  const at = (port) => ({ config: { clientId: CLIENT_ID }, origin: loopbackUrl(port) });
  return { server, at, secret: { refreshToken: server.signedIn() } };
};

/**
 * A running server for each target that has one. `at` gives the preset's fields for a port that leads to it,
 * and for a cloud drive the build's `origin`.
 */
export const OFFICES = {
  sftp: fileServer(startOpenSsh),
  ftp: fileServer(startVsftpd),
  dropbox: cloud(startDropbox),
  onedrive: cloud(startGraph),
  async webdav() {
    const server = await startApacheDav();
    const { root, username, password, certificate } = server;
    const certificateFile = path.join(root, 'certificate.pem');
    writeFileSync(certificateFile, certificate);
    globalAgent.options.ca = certificate;
    const at = (port) => ({ config: { url: `https://127.0.0.1:${port}/dav`, username } });
    return { server, at, certificateFile, secret: { password } };
  },
  async bucket() {
    const server = await startBucketBackend();
    const at = (port) => ({ config: { url: loopbackUrl(port), bucket: server.bucket } });
    return { server, at, secret: { token: server.writeToken } };
  },
};

export const cloudAppsAt = (origin) => ({ dropbox: { origin }, onedrive: { origin } });
