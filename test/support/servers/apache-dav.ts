import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { makeCertificate } from './certificate';
import { startFileServer } from './file-server';

const MODULES = 'mpm_event authn_core authn_file authz_core authz_user auth_basic alias headers dav dav_fs ssl'.split(
  ' ',
);

/** What a browser needs before it lets a page of this origin use the server. */
const corsFor = (origin: string) => `
  Header always set Access-Control-Allow-Origin ${origin}
  Header always set Access-Control-Allow-Methods "PROPFIND, MKCOL, PUT, MOVE, DELETE, GET, HEAD"
  Header always set Access-Control-Allow-Headers "Authorization, Content-Type, Depth, Destination, Overwrite"
  <If "%{REQUEST_METHOD} == 'OPTIONS'">
    Require all granted
    Redirect 204
  </If>
`;

/** Apache's mod_dav over HTTPS, with the account's home at `/dav`. Its folder `read-only` takes no files. */
export async function startApacheDav({ allowOrigin = '' } = {}) {
  let certificate = '';
  const server = await startFileServer('apache2-bin', async ({ programs, folder, port, username, password }) => {
    const { cert, key } = makeCertificate(folder);
    certificate = await readFile(cert, 'utf8');
    const config = `
      ServerName 127.0.0.1
      ServerRoot ${folder}
      Listen 127.0.0.1:${port} https
      ${MODULES.map((name) => `LoadModule ${name}_module ${programs}/usr/lib/apache2/modules/mod_${name}.so`).join('\n')}
      DefaultRuntimeDir ${folder}
      PidFile pid
      ErrorLog errors
      StartServers 1
      SSLEngine on
      SSLCertificateFile ${cert}
      SSLCertificateKeyFile ${key}
      DavLockDB ${folder}/locks
      DocumentRoot ${folder}/home
      Alias /dav ${folder}/home
      <Location /dav>
        Dav on
        AuthType Basic
        AuthName Dictations
        AuthUserFile ${folder}/users
        Require valid-user
      </Location>
      <Location /dav/read-only>
        AuthzSendForbiddenOnFailure on
        Require method PROPFIND
      </Location>
      ${allowOrigin && corsFor(allowOrigin)}
    `;
    await writeFile(join(folder, 'config'), config);
    await writeFile(
      join(folder, 'users'),
      `${username}:{SHA}${createHash('sha1').update(password).digest('base64')}\n`,
    );
    return [join(programs, 'usr/sbin/apache2'), '-DFOREGROUND', '-f', join(folder, 'config')];
  });
  return { ...server, certificate };
}
