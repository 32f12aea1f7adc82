import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { isBucketName } from '@/core/delivery/targets/bucket-names';
import { messageOf } from '@/core/errors';
import { parsePort } from '../app/command';
import { openStorage } from './open-storage';
import { startBucketServer } from './server';
import { Tokens } from './tokens';

interface ServeOptions {
  dir: string;
  host: string;
  port: number;
  maxMb: number;
  cert?: string;
  key?: string;
}

/** The most that S3 takes in one request. */
const LARGEST_MB = 5000;

function parseMegabytes(text: string): number {
  if (Number(text) > 0 && Number(text) <= LARGEST_MB) return Number(text);
  throw new InvalidArgumentError(`Use a number of megabytes up to ${LARGEST_MB}.`);
}

function parseBucket(name: string): string {
  if (isBucketName(name)) return name;
  throw new InvalidArgumentError('Use 3 to 63 lower-case letters, digits, dots, hyphens or underscores.');
}

async function serve({ dir, host, port, maxMb, cert, key }: ServeOptions): Promise<void> {
  if (!cert !== !key) throw new Error('HTTPS needs both --cert and --key.');
  const tls = cert && key ? { cert: await readFile(cert), key: await readFile(key) } : undefined;
  const { storage, place } = await openStorage(dir, process.env);
  // A wrong address or key shows now, not at the first dictation.
  await storage.list('tokens', { limit: 1 });
  const maxBytes = Math.floor(maxMb * 1e6);
  const server = await startBucketServer({ storage, host, port, tls, maxBytes, log: console.error });
  const address = `${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
  console.log(`The bucket backend is at ${tls ? 'https' : 'http'}://${address} and stores in ${place}`);
}

/** The backend of the Cloud Bucket target, and the commands for its tokens. */
export function bucketCommand(): Command {
  const bucket = new Command('bucket').description('runs the backend of the Cloud Bucket target');
  const bucketName = () => new Argument('<bucket>', "the bucket's name").argParser(parseBucket);
  const tokensIn = async (dir: string) => new Tokens((await openStorage(dir, process.env)).storage);
  const reporting =
    <Args extends unknown[]>(action: (...args: Args) => Promise<void>) =>
    (...args: Args) =>
      action(...args).catch((error: unknown) => bucket.error(`error: ${messageOf(error)}`));
  const subcommand = (name: string, description: string) =>
    bucket
      .command(name, { isDefault: name === 'serve' })
      .description(description)
      .addOption(new Option('--dir <folder>', 'where to store, without S3').env('BUCKET_DIR').default('bucket-data'));

  subcommand('serve', 'takes uploads (the default)')
    .addOption(new Option('--host <address>', 'where to listen').env('BUCKET_HOST').default('127.0.0.1'))
    .addOption(new Option('--port <port>', 'the port').env('PORT').default(4411).argParser(parsePort))
    .addOption(
      new Option('--max-mb <size>', 'the largest object').env('BUCKET_MAX_MB').default(2000).argParser(parseMegabytes),
    )
    .addOption(new Option('--cert <file>', 'the certificate chain for HTTPS, in PEM').env('BUCKET_CERT'))
    .addOption(new Option('--key <file>', "the certificate's private key, in PEM").env('BUCKET_KEY'))
    .action(reporting(serve));

  subcommand('token', 'makes a token that may upload to a bucket, and prints it this once')
    .addArgument(bucketName())
    .option('--read', 'make one that may list and download instead')
    .option('--label <text>', 'whose it is', '')
    .action(
      reporting(async (name: string, { dir, read, label }: { dir: string; read?: true; label: string }) => {
        const { token } = await (await tokensIn(dir)).create(name, { role: read ? 'read' : 'write', label });
        console.log(token);
      }),
    );

  subcommand('tokens', "lists a bucket's tokens by id, role, date and label")
    .addArgument(bucketName())
    .action(
      reporting(async (name: string, { dir }: { dir: string }) => {
        for await (const { id, role, created, label } of (await tokensIn(dir)).list(name)) {
          console.log([id, role, created.toISOString(), label].join('\t'));
        }
      }),
    );

  subcommand('revoke', 'ends a token at once')
    .addArgument(bucketName())
    .argument('<id>', 'as "tokens" lists it')
    .action(
      reporting(async (name: string, id: string, { dir }: { dir: string }) => {
        if (!(await (await tokensIn(dir)).revoke(name, id))) throw new Error(`${name} has no token of that id.`);
      }),
    );

  return bucket;
}
