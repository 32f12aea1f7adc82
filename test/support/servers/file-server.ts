import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { bareEnv } from '../bare-env';
import { unpackDebian } from './debian';

/** A real FTP or SFTP server on loopback, with one account. Its folder `small-disk` holds 256 kB. */
export interface FileServer {
  host: string;
  port: number;
  username: string;
  password: string;
  /** The account's home on this machine, where relative folders start. */
  root: string;
  /** The files directly in a folder; none if it is missing. */
  files(folder?: string): Promise<Record<string, Buffer>>;
  stop(): Promise<void>;
}

interface Site {
  /** Where the package is unpacked. */
  programs: string;
  /** For configuration and keys; removed at the end. */
  folder: string;
  port: number;
  username: string;
  password: string;
}

const HOST = '127.0.0.1';
const USERNAME = 'office';
const PASSWORD = 'Grüße aus $Köln 7';

/** `prepare` writes the server's configuration and returns its command, which must stay in the foreground. */
export async function startFileServer(
  debianPackage: string,
  prepare: (site: Site) => Promise<string[]>,
): Promise<FileServer> {
  const { root: programs, env } = await unpackDebian(debianPackage);
  const folder = await mkdtemp(join(tmpdir(), 'file-server-'));
  const root = await makeAccount(folder);
  const port = await freePort();
  const command = await prepare({ programs, folder, port, username: USERNAME, password: PASSWORD });
  const script = resolve('test/support/servers/as-test-account.sh');
  const server = spawn('unshare', ['--map-root-user', '--mount', 'bash', script, folder, ...command], {
    env: bareEnv(env),
    detached: true,
  });
  let log = '';
  for (const output of [server.stdout, server.stderr]) output.on('data', (text) => (log = (log + text).slice(-2000)));
  const exited = once(server, 'exit');
  while (!(await accepts(port))) {
    if ((server.exitCode ?? server.signalCode) !== null) throw new Error(`${debianPackage} did not start: ${log}`);
    await sleep(20);
  }
  return {
    host: HOST,
    port,
    username: USERNAME,
    password: PASSWORD,
    root,
    files: (path = '') => readFiles(join(root, path)),
    async stop() {
      process.kill(-server.pid!, 'SIGKILL');
      await exited;
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

async function makeAccount(folder: string): Promise<string> {
  const home = join(folder, 'home');
  await mkdir(join(home, 'small-disk'), { recursive: true });
  await mkdir(join(folder, 'pam.d'));
  const hash = execFileSync('perl', ['-e', 'print crypt($ARGV[0], q($6$rounds=1000$salt))', PASSWORD]);
  await writeFile(join(folder, 'passwd'), `${USERNAME}:${hash}:1000:1000::${home}:/bin/sh\n`, { mode: 0o600 });
  await writeFile(join(folder, 'group'), `${USERNAME}:x:1000:\n`);
  await writeFile(
    join(folder, 'pam.d/other'),
    'auth required pam_unix.so nodelay\naccount required pam_permit.so\nsession required pam_permit.so\n',
  );
  return home;
}

async function readFiles(folder: string): Promise<Record<string, Buffer>> {
  const entries = existsSync(folder) ? await readdir(folder, { withFileTypes: true }) : [];
  const files = entries.filter((entry) => entry.isFile());
  const contents = files.map(async ({ name }) => [name, await readFile(join(folder, name))]);
  return Promise.all(contents).then(Object.fromEntries, (error) => {
    // The server has renamed or removed a file since it was listed.
    if (error.code === 'ENOENT') return readFiles(folder);
    throw error;
  });
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, HOST);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function accepts(port: number): Promise<boolean> {
  const socket = connect(port, HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}
