import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { socketFileServers } from '@/platform/sockets/file-servers';
import { Link } from '../support/link';
import { type OpenSsh, startOpenSsh } from '../support/servers/openssh';
import { makeKey } from './keys';
import { LETTER, send } from './logins';

let server: OpenSsh;
beforeAll(async () => void (server = await startOpenSsh()));
afterAll(() => server.stop());

async function startOther(options: Parameters<typeof startOpenSsh>[0]) {
  const other = await startOpenSsh(options);
  onTestFinished(other.stop);
  return other;
}

describe('host key', () => {
  test.each(['ed25519', 'ecdsa', 'rsa'] as const)('of type %s reads as ssh-keygen prints it', async (hostKeyType) => {
    const other = await startOther({ hostKeyType });
    expect(await socketFileServers.readHostKey(other, new AbortController().signal)).toBe(other.hostKey);
  });

  test('is pinned once, at first contact', async () => {
    const pinHostKey = vi.fn(async () => {});
    await send(server, { hostKey: null, pinHostKey });
    await send(server, { pinHostKey });
    expect(pinHostKey.mock.calls).toEqual([[server.hostKey]]);
  });

  test.each([
    ['has changed', { hostKey: 'SHA256:another' }, (hostKey) => ({ code: 'host-key-changed', hints: { hostKey } })],
    [
      'cannot be stored',
      { hostKey: null, pinHostKey: () => Promise.reject(new Error('Full')) },
      () => ({ message: 'Full' }),
    ],
  ])('that %s keeps the password from the server', async (_, changes, failure) => {
    const link = new Link();
    onTestFinished(() => link.close());
    const password = 'x'.repeat(20_000);
    const port = await link.forward(server.port);
    await expect(send(server, { ...changes, port, password })).rejects.toMatchObject(failure(server.hostKey));
    expect(link.traffic.bytes).toBeLessThan(password.length);
  });
});

describe('sign-in', () => {
  test('answers a keyboard-interactive prompt', async () => {
    const other = await startOther({ config: ['PasswordAuthentication no', 'KbdInteractiveAuthentication yes'] });
    await send(other);
    await expect(send(other, { password: 'wrong' })).rejects.toMatchObject({ code: 'sign-in-needed' });
    expect(await other.files()).toEqual({ 'Letter.m4a': LETTER });
  });

  test('gives both a key and a password where both are demanded', async () => {
    const other = await startOther({ config: ['AuthenticationMethods publickey,password'] });
    const key = makeKey('ed25519');
    await other.authorize(key.publicKey);
    await expect(send(other)).rejects.toMatchObject({ code: 'sign-in-needed' });
    await send(other, { privateKey: await socketFileServers.importKey(key.text, '') });
    expect(await other.files()).toEqual({ 'Letter.m4a': LETTER });
  });

  test('is needed for a key that the server does not know, or with no secret at all', async () => {
    const privateKey = await socketFileServers.importKey(makeKey('ed25519').text, '');
    await expect(send(server, { privateKey, password: undefined })).rejects.toMatchObject({ code: 'sign-in-needed' });
    await expect(send(server, { password: undefined })).rejects.toMatchObject({ code: 'sign-in-needed' });
  });
});

test('names the cause when no cipher is shared', async () => {
  const other = await startOther({ config: ['Ciphers chacha20-poly1305@openssh.com'] });
  await expect(send(other)).rejects.toMatchObject({ message: expect.stringMatching(/no matching.*cipher/) });
});
