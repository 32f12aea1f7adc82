import { execFileSync } from 'node:child_process';
import { createPrivateKey } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import ssh2 from 'ssh2';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { socketFileServers } from '@/platform/sockets/file-servers';
import { unpackDebian } from '../support/servers/debian';
import { type OpenSsh, startOpenSsh } from '../support/servers/openssh';
import { makeKey } from './keys';
import { send } from './logins';

const { importKey } = socketFileServers;
const PASSPHRASE = 'Schlüssel 7';
const folder = mkdtempSync(join(tmpdir(), 'keys-'));
let server: OpenSsh;
beforeAll(async () => void (server = await startOpenSsh()));
afterAll(async () => {
  rmSync(folder, { recursive: true });
  await server.stop();
});

async function asPutty(type: string, passphrase: string, version: number) {
  const { root, env } = await unpackDebian('putty-tools');
  const { text, publicKey } = makeKey(type);
  const [keyFile, passphraseFile, puttyFile] = ['key', 'passphrase', 'key.ppk'].map((name) => join(folder, name));
  writeFileSync(keyFile, text);
  writeFileSync(passphraseFile, passphrase);
  const options = ['--ppk-param', `version=${version}`, '-P', '--new-passphrase', passphraseFile, '-o', puttyFile];
  execFileSync(join(root, 'usr/bin/puttygen'), [keyFile, ...options], { env });
  return { text: readFileSync(puttyFile, 'utf8'), publicKey };
}

/** ssh-keygen writes Ed25519 only in its own format. */
function ed25519AsPkcs8(passphrase: string) {
  const { text, publicKey } = makeKey('ed25519');
  const key = createPrivateKey(ssh2.utils.parseKey(text).getPrivatePEM());
  const protection = passphrase ? { cipher: 'aes-256-cbc', passphrase } : {};
  return { text: key.export({ type: 'pkcs8', format: 'pem', ...protection }), publicKey };
}

const FORMS = {
  'OpenSSH Ed25519': (passphrase) => makeKey('ed25519', passphrase),
  'OpenSSH Ed25519 under GCM': (passphrase) => makeKey('ed25519', passphrase, '-Z', 'aes256-gcm@openssh.com'),
  'OpenSSH ECDSA': (passphrase) => makeKey('ecdsa', passphrase, '-b', '521'),
  'OpenSSH RSA': (passphrase) => makeKey('rsa', passphrase),
  'PEM ECDSA': (passphrase) => makeKey('ecdsa', passphrase, '-m', 'PEM'),
  'PEM RSA': (passphrase) => makeKey('rsa', passphrase, '-m', 'PEM'),
  'PKCS#8 Ed25519': ed25519AsPkcs8,
  'PKCS#8 ECDSA': (passphrase) => makeKey('ecdsa', passphrase, '-m', 'PKCS8'),
  'PKCS#8 RSA': (passphrase) => makeKey('rsa', passphrase, '-m', 'PKCS8'),
  'PuTTY 2 RSA': (passphrase) => asPutty('rsa', passphrase, 2),
};

const MISHAPS = [
  (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`,
  (text) => `Here is the key:\n\n${text.replace(/^/gm, '  ')}\n\nRegards`,
];
const PEM_MISHAPS = [(text) => text.replaceAll('\n', ' '), (text) => text.replaceAll('--', '—')];

test.each(Object.keys(FORMS))('%s signs in, however it was pasted', async (form) => {
  for (const passphrase of ['', PASSPHRASE]) {
    const { text, publicKey } = await FORMS[form](passphrase);
    const privateKey = await importKey(text, passphrase);
    await server.authorize(publicKey);
    await send(server, { password: undefined, privateKey });
    for (const mishap of form.startsWith('PuTTY') ? MISHAPS : [...MISHAPS, ...PEM_MISHAPS]) {
      expect(await importKey(mishap(text), PASSPHRASE)).toBe(privateKey);
    }
    if (!passphrase) continue;
    await expect(importKey(text, '')).rejects.toMatchObject({ code: 'passphrase-needed' });
    await expect(importKey(text, 'wrong')).rejects.toMatchObject({ code: 'wrong-passphrase' });
  }
});

test('says what is wrong with anything else', async () => {
  const { text, publicKey } = makeKey('ed25519');
  const reasonFor = (text: string) => importKey(text, '').catch((error) => error.code);
  expect(await reasonFor(publicKey)).toBe('public-key');
  expect(await reasonFor('')).toBe('not-a-key');
  expect(await reasonFor(text.slice(0, 200))).toBe('not-a-key');
  expect(await reasonFor(text.replace(/\n.*\n(?=.*\n-----END)/, '\n'))).toBe('not-a-key');
  expect(await reasonFor('BEGIN '.repeat(1_000_000))).toBe('not-a-key');
  expect(await reasonFor((await asPutty('ed25519', '', 3)).text)).toBe('unsupported-key');
});
