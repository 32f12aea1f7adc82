import { expect, test, vi } from 'vitest';
import { dropboxService } from './dropbox';
import { backendBucketStore } from './bucket-backend';
import { parseHttpAddress } from './http-address';
import { WebDavFolder } from './webdav-folder';

test.each([
  ['cloud.example.org', { url: 'https://cloud.example.org' }],
  [' HTTPS://Cloud.Example.org:443/dav/// \n', { url: 'https://cloud.example.org/dav' }],
  ['nas.example.org:5006\\Büro\\In', { url: 'https://nas.example.org:5006/B%C3%BCro/In' }],
  ['davs://a%40b:secret@example.org/x%20y?dir=1#z', { url: 'https://example.org/x%20y', username: 'a@b' }],
  ['localhost:4411', { url: 'http://localhost:4411' }],
  ['http://[::1]:4411/', { url: 'http://[::1]:4411' }],
  ['https://127.0.0.1', { url: 'https://127.0.0.1' }],
  ['http://example.org', { problem: 'insecure-address' }],
  ['webdav://example.org', { problem: 'insecure-address' }],
  ['http://localhost.example.org', { problem: 'insecure-address' }],
  ['http://127.0.0.1@example.org', { problem: 'insecure-address' }],
  ['sftp://example.org', { problem: 'invalid-address' }],
  ['two words', { problem: 'invalid-address' }],
  ['', { problem: 'invalid-address' }],
])('reads the address %j', (typed, address) => {
  expect(parseHttpAddress(typed)).toEqual(address);
});

test('no target sends credentials over plain HTTP beyond this device', async () => {
  const http = { send: vi.fn(), sha256: vi.fn() };
  const url = 'http://office.example.org';
  const insecure = { code: 'insecure-address' };
  const transfer = { signal: new AbortController().signal, onProgress() {} };
  await expect(backendBucketStore({ http, url, token: 't' }).find('abc', 'x', transfer)).rejects.toMatchObject(
    insecure,
  );
  const folder = new WebDavFolder({ url, username: 'u', password: 'p', folder: '' }, http.send);
  await expect(folder.find('x')).rejects.toMatchObject(insecure);
  expect(() => dropboxService(url)).toThrow('https://');
  expect(http.send).not.toHaveBeenCalled();
});
