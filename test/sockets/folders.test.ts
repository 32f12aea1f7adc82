import { chmod, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { socketFileServers } from '@/platform/sockets/file-servers';
import { Link } from '../support/link';
import type { FileServer } from '../support/servers/file-server';
import { startOpenSsh } from '../support/servers/openssh';
import { startProftpd } from '../support/servers/proftpd';
import { startVsftpd } from '../support/servers/vsftpd';
import { seededBytes } from '../support/uploads';
import { forwardTo, LETTER, loginTo, newLetter, send } from './logins';

const BIG = seededBytes(6_000_000);
const STRANGER = seededBytes(LETTER.length, 1);

async function overLink(server: FileServer, folder: string) {
  const link = new Link();
  onTestFinished(() => link.close());
  return { link, login: { folder, port: await forwardTo(server, link) } };
}

/** The names of the files that hold exactly these bytes. */
async function copiesOf(bytes: Buffer, server: FileServer, folder = '') {
  return Object.entries(await server.files(folder)).flatMap(([name, held]) => (held.equals(bytes) ? [name] : []));
}

function serve(start: () => Promise<FileServer>): FileServer {
  const server = {} as FileServer;
  beforeAll(async () => void Object.assign(server, await start()));
  afterAll(() => server.stop());
  return server;
}

describe.each([
  ['OpenSSH', () => startOpenSsh(), true],
  ['vsftpd', () => startVsftpd(), true],
  ['ProFTPD', () => startProftpd(), false],
])('%s', (_, start, resumes) => {
  const server = serve(start);

  test(resumes ? 'resumes a broken upload' : 'starts a broken upload afresh', async () => {
    const { link, login } = await overLink(server, 'broken');
    const upload = newLetter(BIG);
    link.restore({ bytes: 5_500_000 });
    await expect(send(server, login, upload)).rejects.toMatchObject({ code: 'unreachable' });
    link.restore();
    await send(server, login, upload);
    expect(link.traffic.bytes < BIG.length * 0.7).toBe(resumes);
    expect(Object.keys(await server.files('broken'))).toEqual(await copiesOf(BIG, server, 'broken'));
  });

  test('does not send again what the office has already collected', async () => {
    const upload = newLetter();
    await send(server, { folder: 'collected' }, upload);
    await rm(join(server.root, 'collected/Letter.m4a'));
    expect(await send(server, { folder: 'collected' }, upload)).toMatchObject({ remoteName: 'Letter.m4a' });
    expect(await server.files('collected')).toEqual({});
  });

  test('sends again when its temporary file was swept away', async () => {
    const upload = newLetter();
    const saveCheckpoint = async (checkpoint: string) => {
      await upload.saveCheckpoint(checkpoint);
      if (checkpoint.includes('renaming')) throw new Error('Killed');
    };
    await expect(send(server, { folder: 'swept' }, { ...upload, saveCheckpoint })).rejects.toThrow('Killed');
    await rm(join(server.root, 'swept'), { recursive: true });
    await send(server, { folder: 'swept' }, upload);
    expect(await server.files('swept')).toEqual({ 'Letter.m4a': LETTER });
  });

  test('takes folders from the root, from the home folder and with a closing slash', async () => {
    for (const folder of [`${server.root}/a/b`, '~/a/b', 'a/b/']) await send(server, { folder });
    expect(await copiesOf(LETTER, server, 'a/b')).toHaveLength(3);
  });

  test('tells no permission from no such folder, and goes on once that is mended', async () => {
    const locked = join(server.root, 'locked');
    const upload = newLetter();
    await mkdir(locked, { mode: 0o555 });
    await expect(send(server, { folder: 'locked' }, upload)).rejects.toMatchObject({ code: 'no-permission' });
    await expect(send(server, { folder: 'locked/new' })).rejects.toMatchObject({ code: 'no-such-folder' });
    await chmod(locked, 0o755);
    await send(server, { folder: 'locked' }, upload);
    expect(await server.files('locked')).toEqual({ 'Letter.m4a': LETTER });
  });

  test('says that the disk is full, and frees what it took', async () => {
    await expect(send(server, { folder: 'small-disk' }, newLetter(BIG))).rejects.toMatchObject({ code: 'target-full' });
    expect(await send(server, { folder: 'small-disk' })).toMatchObject({ remoteName: 'Letter.m4a' });
  });

  test.each(['../Letter.m4a', 'a\r\nDELE b'])('refuses %j as a name', async (name) => {
    await expect(send(server, {}, { ...newLetter(), name })).rejects.toMatchObject({ code: 'name-refused' });
  });
});

const proftpdDenying = (commands: string) => startProftpd([`<Limit ${commands}>`, 'DenyAll', '</Limit>']);
const NUMBERED = /^Letter-1\.m4a$/;
const WITH_ID = /^Letter-[\da-f]{8}\.m4a$/;

describe.each([
  ['listing (OpenSSH)', () => startOpenSsh({ forbid: ['opendir', 'readdir'] }), NUMBERED],
  ['listing and deleting (vsftpd)', () => startVsftpd(['dirlist_enable=NO', 'cmds_denied=DELE']), NUMBERED],
  ['renaming (OpenSSH)', () => startOpenSsh({ forbid: ['rename', 'posix-rename'] }), NUMBERED],
  ['renaming (ProFTPD)', () => proftpdDenying('RNFR RNTO'), NUMBERED],
  ['renaming, deleting and overwriting (vsftpd)', () => startVsftpd(['anon_other_write_enable=NO']), NUMBERED],
  ['sizes (vsftpd)', () => startVsftpd(['cmds_denied=SIZE']), WITH_ID],
  ['sizes, renaming and deleting (OpenSSH)', () => startOpenSsh({ forbid: ['stat', 'rename', 'remove'] }), WITH_ID],
  ['temporary names (vsftpd)', () => startVsftpd(['deny_file=*.part']), WITH_ID],
])('an intake folder that forbids %s', (_, start, expectedName) => {
  const server = serve(start);

  async function withStranger(folder: string) {
    await mkdir(join(server.root, folder));
    await writeFile(join(server.root, folder, 'Letter.m4a'), STRANGER);
    return overLink(server, folder);
  }

  test('gets the file once and loses none, wherever the link is cut', async () => {
    const uncut = await withStranger('uncut');
    expect((await send(server, uncut.login)).remoteName).toMatch(expectedName);
    const { turns, bytes } = uncut.link.traffic;
    const lastSteps = Array.from({ length: 12 }, (_, step) => ({ turns: turns - step }));
    const limits = [...lastSteps, { bytes: bytes - 30_000 }];
    const cutAt = async (limit: object, index: number) => {
      const { link, login } = await withStranger(`cut-${index}`);
      const upload = newLetter();
      link.restore(limit);
      await send(server, login, upload).catch(() => {});
      link.restore();
      const { remoteName } = await send(server, login, upload);
      const copies = (await copiesOf(LETTER, server, login.folder)).filter((name) => !name.endsWith('.part'));
      expect(copies, JSON.stringify(limit)).toEqual([remoteName]);
      expect(await copiesOf(STRANGER, server, login.folder)).toEqual(['Letter.m4a']);
    };
    await Promise.all(limits.map(cutAt));
  });
});

test('reports a removal that the folder forbids', async () => {
  const server = await startVsftpd(['cmds_denied=DELE']);
  onTestFinished(server.stop);
  const removal = socketFileServers.target(loginTo(server)).remove(await send(server), new AbortController().signal);
  await expect(removal).rejects.toMatchObject({ code: 'no-permission' });
});
