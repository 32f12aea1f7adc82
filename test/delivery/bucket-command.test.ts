import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { globalAgent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createBucketTarget } from '@/core/delivery/targets/bucket';
import { backendBucketStore } from '@/core/delivery/targets/bucket-backend';
import { http } from '@/platform/node/http';
import { bundleCommand } from '../../tools/build/bundles';
import { startCommand } from '../support/command';
import { makeCertificate } from '../support/servers/certificate';
import { newUpload, outgoingFile, seededBytes } from '../support/uploads';

const folder = mkdtempSync(join(tmpdir(), 'bucket-command-'));
const program = join(folder, 'command.mjs');
const data = join(folder, 'bucket-data');

beforeAll(() => bundleCommand(program));
afterAll(() => rmSync(folder, { recursive: true }));

const run = async (args: string[], env = {}) =>
  (await promisify(execFile)(process.execPath, [program, 'bucket', ...args], { cwd: folder, env })).stdout.trim();

async function serve(...args: string[]): Promise<string> {
  const server = await startCommand(process.execPath, [program, 'bucket', ...args], { cwd: folder });
  onTestFinished(server.stop);
  return server.url;
}

test('two backends share a folder, and heed tokens that are made and revoked while they run', async () => {
  const { cert, key } = makeCertificate(folder);
  globalAgent.options.ca = readFileSync(cert);
  const urls = [await serve(), await serve('--cert', cert, '--key', key)];
  expect(urls[1]).toMatch(/^https:/);
  const token = await run(['token', 'office', '--label', 'Front desk']);
  const send = (url: string) =>
    createBucketTarget({ store: backendBucketStore({ http, url, token }), bucket: 'office', folder: '' }).upload(
      newUpload('Letter.m4a', outgoingFile(seededBytes(900))),
    );

  for (const url of urls) await send(url);
  expect(readdirSync(join(data, 'buckets/office')).sort()).toEqual(['Letter-1.m4a', 'Letter.m4a']);
  const [stored] = readdirSync(join(data, 'tokens/office'));
  expect(stored + readFileSync(join(data, 'tokens/office', stored))).not.toContain(token);

  const [id, role, , label] = (await run(['tokens', 'office'])).split('\t');
  expect([role, label]).toEqual(['write', 'Front desk']);
  await run(['revoke', 'office', id]);
  for (const url of urls) await expect(send(url)).rejects.toMatchObject({ code: 'sign-in-needed' });
});

test.each([
  [['token', '../office'], {}, 'lower-case letters'],
  [['revoke', 'office', 'unknown'], {}, 'no token of that id'],
  [['--max-mb', 'plenty'], {}, 'number of megabytes'],
  [['--cert', 'cert.pem'], {}, 'both --cert and --key'],
  [[], { S3_BUCKET: 'dictations' }, 'also set S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY'],
])('names what is wrong with %j %j', async (args, env, words) => {
  await expect(run(args, env)).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining(words) });
});
