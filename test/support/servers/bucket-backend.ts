import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openStorage } from '../../../server/bucket/open-storage';
import { startBucketServer } from '../../../server/bucket/server';
import { Tokens } from '../../../server/bucket/tokens';
import { handleOf } from './web-server';

/** The real backend with one bucket, in a new folder or in the S3 service that `env` names. */
export async function startBucketBackend({ env = {}, maxBytes = 100e6, bucket = 'office' } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'bucket-'));
  const { storage } = await openStorage(folder, env);
  const logged: string[] = [];
  const log = (message: string) => void logged.push(message);
  const server = handleOf(await startBucketServer({ storage, maxBytes, log, host: '127.0.0.1', port: 0 }));
  const tokens = new Tokens(storage);
  const { token: writeToken } = await tokens.create(bucket, { role: 'write', label: 'Phone' });
  const { token: readToken } = await tokens.create(bucket, { role: 'read', label: 'Office' });
  const read = (path: string) =>
    fetch(`${server.url}/buckets/${bucket}/objects${path}`, { headers: { Authorization: `Bearer ${readToken}` } });

  return {
    ...server,
    folder,
    storage,
    tokens,
    logged,
    bucket,
    writeToken,
    readToken,
    /** The objects in a folder, as the office lists and downloads them. */
    async files(inFolder = ''): Promise<Record<string, Buffer>> {
      const prefix = inFolder && `${inFolder}/`;
      const { items }: { items: { name: string }[] } = await (await read('')).json();
      const files: Record<string, Buffer> = {};
      for (const { name } of items.filter(({ name }) => name.startsWith(prefix))) {
        files[name.slice(prefix.length)] = Buffer.from(
          await (await read(`/${encodeURIComponent(name)}`)).arrayBuffer(),
        );
      }
      return files;
    },
    async stop() {
      await server.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
