import { S3 } from '@aws-sdk/client-s3';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { bareEnv } from '../bare-env';
import { loopbackUrl, serveOnLoopback } from './web-server';

const PROGRAM = resolve('.cache/seaweedfs/bin/weed');
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);
const START_MS = 100_000;

export const hasSeaweedFs = existsSync(PROGRAM);

/** Held all at once, so that they differ. */
async function freePorts(count: number): Promise<number[]> {
  const holders = await Promise.all(Array.from({ length: count }, () => serveOnLoopback({ fetch: Response.error })));
  await Promise.all(holders.map(({ stop }) => stop()));
  return holders.map(({ port }) => port);
}

/** A real S3 server with one bucket. `env` points the bucket backend at it. */
export async function startSeaweedFs() {
  const folder = await mkdtemp(join(tmpdir(), 'seaweedfs-'));
  const ports = await freePorts(PORT_FLAGS.length);
  const [endpoint, Bucket, accessKey, secretKey] = [loopbackUrl(ports[0]!), 'dictations', 'backend', randomUUID()];
  const identity = { name: 'backend', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const flags = [
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-s3.port.iceberg=0'],
    ...['-dir=.', '-volume.max=50', '-volume.minFreeSpace=0', '-master.volumeSizeLimitMB=256'],
    ...['-s3', '-s3.config=s3.json', `-s3.localSocket=${folder}/s3.sock`, `-filer.localSocket=${folder}/filer.sock`],
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
  ];
  const server = spawn('setpriv', ['--pdeathsig', 'KILL', PROGRAM, `-logdir=${folder}`, 'server', ...flags], {
    cwd: folder,
    env: bareEnv({ TMPDIR: folder }),
    stdio: 'ignore',
  });
  const exited = once(server, 'exit');
  async function stop() {
    server.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  // It listens well before it can store.
  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true, defaultsMode: 'legacy' });
  for (const deadline = Date.now() + START_MS; ; await sleep(250)) {
    try {
      await s3.createBucket({ Bucket }).catch(() => {});
      await s3.putObject({ Bucket, Key: 'ready', Body: Buffer.alloc(70_000) });
      break;
    } catch (error) {
      if (server.exitCode === null && Date.now() < deadline) continue;
      await stop();
      throw new Error('SeaweedFS did not start', { cause: error });
    }
  }
  const env = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
  return { env, stop };
}
