import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TARGET_TYPES } from '../kinds';
import { checkDraft } from './check-draft';
import { typedFields } from './preset';

const platform = { cloudApps: { dropbox: { clientId: 'built-in' }, onedrive: {} } };
const options = { name: 'Office', format: 'm4a', filenamePattern: '', jobSheet: 'none', isDefault: false };
const check = (targetType, typed) =>
  checkDraft({ ...options, ...typedFields({}), password: '', token: '', targetType, ...typed }, platform as never);

const server = { host: 'files.example.org', port: 22, username: 'User', folder: '' };
const login = { host: 'files.example.org', username: 'User' };

test.each([
  ['sftp', { host: ' SFTP://User@Files.Example.org:2222/in/ ' }, { ...server, port: 2222, folder: '/in' }],
  [
    'sftp',
    { host: 'sftp://User@files.example.org:2222/~/Kanzlei%20M', port: '22' },
    { ...server, port: 2222, folder: 'Kanzlei M' },
  ],
  ['sftp', { host: 'User@files.example.org:in' }, { ...server, folder: 'in' }],
  ['sftp', { host: '\u200bFiles.Example.org./', username: ' User\n', port: ' 22 ' }, server],
  ['sftp', { ...login, folder: ' \\Diktate\\Mu\u0308ller \\' }, { ...server, folder: '/Diktate/Müller' }],
  ['sftp', { ...login, folder: '"C:\\Diktate"' }, { ...server, folder: '/C:/Diktate' }],
  ['sftp', { ...login, host: '[2001:DB8::1]:2222' }, { ...server, host: '2001:db8::1', port: 2222 }],
  [
    'sftp',
    { ...login, host: '192.168.001.010 : 2222 /in' },
    { ...server, host: '192.168.1.10', port: 2222, folder: '/in' },
  ],
  [
    'sftp',
    { host: 'FIRM\\User@files.example.org', folder: '„In“' },
    { ...server, username: 'FIRM\\User', folder: 'In' },
  ],
  ['sftp', { host: 'sftp://User;fingerprint=ssh-ed25519-abc@files.example.org/' }, server],
  ['sftp', { ...login, host: '2001:db8::1' }, { ...server, host: '2001:db8::1' }],
  [
    'ftp',
    { host: 'ftp://a@example.org@files.example.org', folder: './in//' },
    { ...server, port: 21, username: 'a@example.org', folder: 'in' },
  ],
  [
    'webdav',
    { url: 'User@Cloud.Example.org/dav/', folder: '\\In' },
    { url: 'https://cloud.example.org/dav', username: 'User', folder: 'In' },
  ],
  [
    'webdav',
    { url: 'cloud.example.org:8443/dav/a@example.org', username: 'a' },
    { url: 'https://cloud.example.org:8443/dav/a@example.org', username: 'a', folder: '' },
  ],
  ['bucket', { bucket: ' Office ' }, { url: '', bucket: 'office', folder: '' }],
  ['dropbox', { folder: '/Diktate/' }, { clientId: '', folder: 'Diktate' }],
])('%s takes %j', (targetType, typed, config) =>
  expect(check(targetType, typed)).toMatchObject({ config, problems: {} }),
);

test.each([
  'a@example.org; b@example.org;',
  ' a@Example.ORG  b@example.org\n',
  'mailto:a@example.org,b@example.org,a@example.org',
  '"Müller, Anna" <a@example.org>; Öz, Bert <b@example.org>',
  '"a@example.org"; "b@example.org" <b@example.org>',
  "'a@example.org', Bert<b@example.org>",
])('recipients %j', (recipients) =>
  expect(check('email', { recipients }).config?.recipients).toEqual(['a@example.org', 'b@example.org']),
);

test.each([
  ['sftp', { name: ' ' }, { name: 'required', host: 'required', username: 'required' }],
  ['sftp', { ...login, host: 'ftp://files.example.org' }, { host: 'wrong-protocol' }],
  ['ftp', { ...login, host: 'ftps://files.example.org' }, { host: 'wrong-protocol' }],
  ['ftp', { ...login, host: 'ftp://User:secret@files.example.org' }, { host: 'password-in-address' }],
  ['ftp', { ...login, host: 'files example' }, { host: 'invalid-host' }],
  ['ftp', { ...login, host: 'files.example.org:99999' }, { host: 'invalid-port' }],
  [
    'ftp',
    { ...login, port: '21a', username: 'a\r\nb', folder: 'a/../b' },
    { port: 'invalid-port', username: 'invalid-username', folder: 'invalid-folder' },
  ],
  [
    'sftp',
    { host: 'Other@files.example.org:2222', username: 'User', port: '2200' },
    { port: 'differs-from-address', username: 'differs-from-address' },
  ],
  [
    'sftp',
    { ...login, host: 'x'.repeat(100_000), filenamePattern: '{nmae}' },
    { host: 'too-long', filenamePattern: 'unknown-token' },
  ],
  ['webdav', {}, { url: 'required', username: 'required' }],
  ['webdav', { url: 'http://cloud.example.org', username: 'a' }, { url: 'insecure-address' }],
  ['webdav', { url: 'https://a:secret@cloud.example.org', username: 'a' }, { url: 'password-in-address' }],
  ['bucket', { bucket: 'a b', folder: 'In?' }, { bucket: 'invalid-bucket', folder: 'invalid-folder' }],
  ['bucket', { bucket: 'office', token: 'abc' }, { url: 'required' }],
  ['onedrive', {}, { clientId: 'required' }],
  ['email', { recipients: 'a@example.org; anna' }, { recipients: 'invalid-recipient' }],
  ['email', { recipients: 'anna b@example.org' }, { recipients: 'invalid-recipient' }],
  [
    'email',
    { recipients: 'a@example', subject: '{name' },
    { recipients: 'invalid-recipient', subject: 'unclosed-brace' },
  ],
])('%s names the cause in case %#', (targetType, typed, problems) =>
  expect(check(targetType, typed).problems).toEqual(problems),
);

test.each([
  ['sftp', 'host', 'invalid-host', ['sftp:/nas.example', 'sftp//nas.example', 'sftp a@nas.example', 'Server: nas']],
  ['sftp', 'host', 'invalid-host', ['C:\\In', '\\\\nas\\in', '192.168.1']],
  ['sftp', 'host', 'invalid-port', ['nas.example:22a']],
  ['sftp', 'folder', 'path-on-computer', ['\\\\nas\\in', '%USERPROFILE%\\In']],
  ['dropbox', 'folder', 'path-on-computer', ['C:\\Users\\anna\\Dropbox', '~/Dropbox']],
  [
    'webdav',
    'url',
    'invalid-address',
    ['https//nas.example', 'https://https://nas.example', '\\\\nas@SSL\\dav', '/dav'],
  ],
])('%s does not take a slip in %s for another place: %s', (targetType, field, problem, slips) => {
  for (const slip of slips)
    expect(check(targetType, { ...login, [field]: slip }).problems, slip).toEqual({ [field]: problem });
});

test('any text gives problem codes, or a config that is the same when typed again', () => {
  const pieces = [
    'a',
    'B.c',
    '/',
    '\\',
    ' ',
    ':',
    '@',
    '22',
    '.',
    '"',
    '~',
    '%20',
    '<',
    '>',
    ';',
    'sftp://',
    'ü',
    '[',
    'x@y.de',
  ];
  const text = fc.array(fc.constantFrom(...pieces), { maxLength: 5 }).map((parts) => parts.join(''));
  const typed = fc.record({
    host: text,
    url: text,
    folder: text,
    recipients: text,
    username: fc.constantFrom('', 'a'),
  });
  const stays = fc.property(fc.constantFrom(...TARGET_TYPES), typed, (targetType, fields) => {
    const { config, problems } = check(targetType, { ...fields, bucket: 'office' });
    for (const problem of Object.values(problems)) expect(problem).toMatch(/^[a-z-]+$/);
    if (config) expect(check(targetType, typedFields(config)).config).toEqual(config);
  });
  fc.assert(stays, { seed: 4, numRuns: process.env.THOROUGH ? 100_000 : 2000 });
});
