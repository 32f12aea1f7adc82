import { createHash, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createBucketTarget } from '@/core/delivery/targets/bucket';
import { backendBucketStore } from '@/core/delivery/targets/bucket-backend';
import { localBucketStore } from '@/core/delivery/targets/bucket-local';
import { AppError } from '@/core/errors';
import { nodeFiles } from '@/platform/node/files';
import { http } from '@/platform/node/http';
import { startBucketBackend } from '../support/servers/bucket-backend';
import { newUpload, outgoingFile, seededBytes } from '../support/uploads';
import { describeBackend } from './bucket-suite';

const letter = (bytes = seededBytes(900)) => newUpload('Letter.m4a', outgoingFile(bytes));

describeBackend('The bucket backend on disk', () => ({}));

test('tells the user what the backend refuses', async () => {
  const backend = await startBucketBackend({ maxBytes: 1000 });
  onTestFinished(backend.stop);
  const send = ({ token = backend.writeToken, url = backend.url, bucket = 'office', folder = '', size = 900 }) =>
    createBucketTarget({ store: backendBucketStore({ http, url, token }), bucket, folder })
      .upload(letter(seededBytes(size)))
      .catch((error) => error.code);
  expect(await send({ token: ` ${backend.writeToken}\n`, url: `${backend.url}/` })).toMatchObject({ size: 900 });
  expect(await send({ token: 'two words' })).toBe('sign-in-needed');
  expect(await send({ bucket: 'another' })).toBe('sign-in-needed');
  expect(await send({ token: backend.readToken })).toBe('no-permission');
  expect(await send({ url: `${backend.url}/elsewhere` })).toBe('no-such-folder');
  expect(await send({ folder: '../another' })).toBe('name-refused');
  expect(await send({ folder: 'Letter.m4a' })).toBe('name-refused');
  expect(await send({ size: 1001 })).toBe('too-large');
  expect(await send({ size: 30e6 })).toBe('too-large');
});

describe('A bucket on this device', () => {
  async function setUp(changes = {}) {
    const root = await mkdtemp(join(tmpdir(), 'device-'));
    onTestFinished(() => rm(root, { recursive: true }));
    const files = nodeFiles(root);
    const target = createBucketTarget({
      store: localBucketStore({ ...files, ...changes }),
      bucket: 'office',
      folder: 'In',
    });
    const names = async (folder = 'buckets/office/In') => (await files.list(folder)).map(({ name }) => name).sort();
    return { root, target, names };
  }

  test('saves the file, and answers as the backend does', async () => {
    const { root, target } = await setUp();
    const bytes = seededBytes(2_500_000);
    const md5Hash = createHash('md5').update(bytes).digest('base64');
    expect((await target.upload(letter(bytes))).details).toEqual({ name: 'In/Letter.m4a', size: '2500000', md5Hash });
    expect((await readFile(join(root, 'buckets/office/In/Letter.m4a'))).equals(bytes)).toBe(true);
  });

  test('counts up for uploads at the same time, doubles none, and removes', async () => {
    const { target, names } = await setUp();
    const uploads = [1, 2, 3].map(() => letter(Buffer.from(randomUUID())));
    const receipts = await Promise.all(uploads.map(target.upload));
    expect(await Promise.all(uploads.map(target.upload))).toEqual(receipts);
    expect(await names()).toEqual(['Letter-1.m4a', 'Letter-2.m4a', 'Letter.m4a']);
    await target.remove!(receipts[0], uploads[0].signal);
    expect(await names()).not.toContain(receipts[0].remoteName);
  });

  test('leaves nothing when cancelled', async () => {
    const { target, names } = await setUp();
    const cancel = new AbortController();
    const upload = { ...letter(seededBytes(2_500_000)), signal: cancel.signal, onProgress: () => cancel.abort() };
    await expect(target.upload(upload)).rejects.toMatchObject({ code: 'cancelled' });
    expect([...(await names()), ...(await names('buckets/.incoming'))]).toEqual([]);
  });

  test('says that the device is full', async () => {
    const { target } = await setUp({ create: () => Promise.reject(new AppError('storage-full')) });
    await expect(target.upload(letter())).rejects.toMatchObject({ code: 'target-full' });
  });
});
