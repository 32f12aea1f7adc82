import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Link } from '../support/link';
import { startVsftpd } from '../support/servers/vsftpd';
import { LETTER, send } from './logins';

async function start(config: string[] = []) {
  const server = await startVsftpd(config);
  const link = new Link();
  onTestFinished(() => link.close().then(server.stop));
  return { server, link };
}

/** Replaces one of the server's replies. */
const rewording = (pattern: RegExp, reply: string) => ({
  reply: (chunk: Buffer) => (pattern.test(chunk.toString()) ? Buffer.from(`${reply}\r\n`) : chunk),
});

test('dials the control host, whatever address PASV names', async () => {
  const { server } = await start(['cmds_denied=EPSV', 'pasv_address=127.0.0.2']);
  await send(server);
  expect(await server.files()).toEqual({ 'Letter.m4a': LETTER });
});

test('names the passive ports when they are closed', async () => {
  const { server, link } = await start();
  const closed = new Link();
  const closedPort = await closed.forward(server.port);
  const port = await link.forward(server.port, rewording(/^229/, `229 Passive (|||${closedPort}|)`));
  await closed.close();
  await expect(send(server, { port })).rejects.toMatchObject({
    code: 'unreachable',
    message: expect.stringMatching(/passive/),
  });
});

test('does not count a file as sent whose size differs', async () => {
  const { server, link } = await start();
  const port = await link.forward(server.port, rewording(/^213/, '213 69999'));
  await expect(send(server, { port })).rejects.toMatchObject({ code: 'verification-failed' });
  expect(await server.files()).toEqual({});
});

test.each([
  ['530 The password swordfish is wrong', 'sign-in-needed'],
  ['530 Sorry, the maximum number of clients (5) are already connected.', 'server-busy'],
  ['421 Try later', 'server-busy'],
  ['530 Non-anonymous sessions must use encryption.', 'no-permission'],
])('reads "%s" as %s, and never repeats it', async (reply, code) => {
  const { server, link } = await start();
  const port = await link.forward(server.port, rewording(/^530/, reply));
  const message = expect.not.stringContaining(reply.slice(4));
  await expect(send(server, { port, password: 'swordfish' })).rejects.toMatchObject({ code, message });
});

test.each([
  ['username', 'sign-in-needed'],
  ['password', 'sign-in-needed'],
  ['folder', 'no-such-folder'],
])('sends nothing when the %s holds a line break', async (field, code) => {
  const { server, link } = await start();
  const port = await link.forward(server.port);
  await expect(send(server, { port, [field]: 'a\r\nMKD b' })).rejects.toMatchObject({ code });
  expect(link.traffic.bytes).toBe(0);
});

test.each([{ protocol: 'ftp' }, { protocol: 'sftp', hostKey: null }])(
  'gives up on a port where no $protocol server answers',
  async (login) => {
    const silent = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
    await once(silent, 'listening');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void (vi.useRealTimers(), silent.close()));
    const sending = send({ host: '127.0.0.1', port: silent.address().port, username: 'a', password: 'b' }, login);
    await once(silent, 'connection');
    vi.advanceTimersByTime(20_000);
    await expect(sending).rejects.toMatchObject({ code: 'unreachable', message: expect.stringMatching(/answered/) });
  },
);
