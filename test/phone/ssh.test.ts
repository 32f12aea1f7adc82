import { expect, onTestFinished, test } from 'vitest';
import { makeKey } from '../sockets/keys';
import { LETTER, loginTo, newLetter } from '../sockets/logins';
import { startOpenSsh } from '../support/servers/openssh';
import { openPhone } from './device/phone';
import { portsOf } from './device/ports';

// Here ssh2 runs on quick-crypto's own JavaScript, which the tests in `test/sockets/phone` replace.
test.each([
  ['ed25519', 'curve25519-sha256', 'aes256-gcm@openssh.com', 'hmac-sha2-256', []],
  ['ecdsa', 'ecdh-sha2-nistp384', 'aes128-ctr', 'hmac-sha2-256-etm@openssh.com', ['-m', 'PEM']],
  ['rsa', 'diffie-hellman-group14-sha256', 'aes256-ctr', 'hmac-sha2-512', ['-m', 'PKCS8']],
  ['rsa', 'diffie-hellman-group16-sha512', 'aes192-ctr', 'hmac-sha1', []],
] as const)('SFTP delivers with %s keys over %s, %s and %s', async (type, exchange, cipher, mac, format) => {
  const config = [`KexAlgorithms ${exchange}`, `Ciphers ${cipher}`, `MACs ${mac}`];
  const server = await startOpenSsh({ hostKeyType: type, config });
  onTestFinished(server.stop);
  const key = makeKey(type, 'geheim', ...format);
  await server.authorize(key.publicKey);

  const { fileServers } = portsOf(await openPhone('android'));
  const privateKey = await fileServers.importKey(key.text, 'geheim');
  const { remoteName } = await fileServers
    .target(loginTo(server, { password: undefined, privateKey }))
    .upload(newLetter());
  expect(LETTER.equals((await server.files())[remoteName])).toBe(true);
});
