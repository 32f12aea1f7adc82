import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startFileServer } from './file-server';

const MODULES = 'mpm_event authn_core authn_file authz_core authz_user auth_basic alias dav dav_fs ssl'.split(' ');

/** Writes a self-signed certificate for 127.0.0.1 into the folder. */
export function makeCertificate(folder: string): { cert: string; key: string } {
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=loopback'.split(' ');
  const rest = ['-addext', 'subjectAltName=IP:127.0.0.1', '-out', cert, '-keyout', key];
  execFileSync('openssl', [...request, ...rest], { stdio: 'ignore' });
  return { cert, key };
}

/** Apache's mod_dav over HTTPS, with the account's home at `/dav`. Its folder `read-only` takes no files. */
export async function startApacheDav() {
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
