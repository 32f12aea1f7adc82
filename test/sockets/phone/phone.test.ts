import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import type { FileServers } from '@/core/ports/file-servers';
import { SHIMS } from '@/platform/phone/shims/resolve';
import { describeTarget } from '../../delivery/target-suite';
import { startOpenSsh } from '../../support/servers/openssh';
import { startVsftpd } from '../../support/servers/vsftpd';
import { makeKey } from '../keys';
import { fixtureOf, LETTER, loginTo, newLetter } from '../logins';
import { startBundler } from './bundler';
import { launch } from './device';

let bundler, bundle: string, phone: ReturnType<typeof launch>;
beforeAll(async () => {
  bundler = await startBundler();
  bundle = await bundler.bundle();
  phone = launch(bundle);
}, 300_000);
afterEach(() => expect(phone.crashes).toEqual([]));
afterAll(() => bundler.stop());

const fewer = { awkwardNames: ['Diktat 🎙️ für Zoë.m4a'] };
describeTarget('SFTP as on the phone', async () => fixtureOf(await startOpenSsh(), phone.fileServers), fewer);
describeTarget('FTP as on the phone', async () => fixtureOf(await startVsftpd(), phone.fileServers), fewer);

async function send(fileServers: FileServers, server, changes = {}) {
  const { remoteName } = await fileServers.target(loginTo(server, changes)).upload(newLetter());
  expect(LETTER.equals((await server.files())[remoteName])).toBe(true);
}

async function sendWithKey(fileServers: FileServers, server, key: ReturnType<typeof makeKey>) {
  await server.authorize(key.publicKey);
  await send(fileServers, server, { password: undefined, privateKey: await fileServers.importKey(key.text, 'geheim') });
}

test('loads neither library at launch', () => {
  expect(launch(bundle).globals).not.toHaveProperty('Buffer');
  expect(phone.globals).toHaveProperty('Buffer');
});

test.each([
  ['ed25519', 'curve25519-sha256', 'aes256-gcm@openssh.com', []],
  ['ecdsa', 'ecdh-sha2-nistp256', 'aes128-ctr', ['-m', 'PEM']],
  ['rsa', 'diffie-hellman-group14-sha256', 'aes256-ctr', ['-m', 'PKCS8']],
] as const)('signs in with %s keys over %s and %s', async (type, exchange, cipher, format) => {
  const server = await startOpenSsh({ hostKeyType: type, config: [`KexAlgorithms ${exchange}`, `Ciphers ${cipher}`] });
  onTestFinished(server.stop);
  await sendWithKey(phone.fileServers, server, makeKey(type, 'geheim', ...format));
});

test.each([
  ['FTP', startVsftpd],
  ['SFTP', startOpenSsh],
])('%s delivers when the greeting overtakes the report of the connection', async (_, start) => {
  const server = await start();
  onTestFinished(server.stop);
  const { fileServers, timing } = launch(bundle);
  timing.connectLagMs = 200;
  await send(fileServers, server);
});

describe('every shim is needed', () => {
  let openSsh, vsftpd, key;
  beforeAll(async () => {
    [openSsh, vsftpd] = await Promise.all([startOpenSsh({ config: ['Ciphers aes128-ctr'] }), startVsftpd()]);
    key = makeKey('rsa');
  });
  afterAll(() => Promise.all([openSsh.stop(), vsftpd.stop()]));

  async function deliverBoth(code: string) {
    const { fileServers } = launch(code);
    await sendWithKey(fileServers, openSsh, key);
    await send(fileServers, vsftpd);
  }

  test('with all of them, both protocols deliver', async () => deliverBoth(await bundler.bundle('no-shim')));

  test.each(Object.keys(SHIMS))('without the one for %s, they do not', async (name) => {
    await expect(bundler.bundle(name).then(deliverBoth)).rejects.toThrow();
  });

  test.each(['utf8Slice', 'latin1Slice', 'hexSlice', 'base64Slice', 'utf8Write'])(
    'without Buffer’s %s, they do not',
    (method) => expect(deliverBoth(bundle.replaceAll(`.${method}(`, '.missing('))).rejects.toThrow(),
  );

  test.each([
    ['Symbol.species', /Symbol\.species, \{/, "'unused', {"],
    ['lower-case names', "name.toLowerCase().replace(/^sha2-/, 'sha')", 'name'],
  ])('without %s, they do not', (_, shim, nothing) =>
    expect(deliverBoth(bundle.replace(shim, nothing))).rejects.toThrow(),
  );
});
