import { S3, S3ServiceException } from '@aws-sdk/client-s3';
import { Readable } from 'node:stream';
import { nameTaken } from './refusal';
import type { Storage } from './storage';

export interface S3Settings {
  bucket: string;
  /** Absent for Amazon's own. */
  endpoint?: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const statusOf = (error: unknown) => (error instanceof S3ServiceException ? error.$metadata.httpStatusCode : undefined);

function nullIfMissing(error: unknown): null {
  if (statusOf(error) === 404 && (error as Error).name !== 'NoSuchBucket') return null;
  throw error;
}

/** Keeps everything in one bucket of an S3-compatible service, which must honour `If-None-Match`. */
export function s3Storage({ bucket: Bucket, endpoint, region, ...credentials }: S3Settings): Storage {
  const s3 = new S3({
    endpoint,
    region,
    // With credentials and a mode given, the library asks no metadata address for either.
    credentials,
    defaultsMode: 'legacy',
    forcePathStyle: endpoint !== undefined,
    // Trailing checksums are Amazon's own; MD5 is understood everywhere.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    expectContinueHeader: false,
    // It would warn of each phone that loses its signal.
    logger: { debug() {}, info() {}, warn() {}, error() {} },
    // Each upload holds a connection for as long as its phone takes.
    requestHandler: { connectionTimeout: 10_000, httpAgent: { maxSockets: 4096 }, httpsAgent: { maxSockets: 4096 } },
  });

  return {
    async create(Key, { size, md5Hash, chunks }) {
      // The library does not notice a body that fails, and would wait for the rest of it.
      const failed = new AbortController();
      const Body = Readable.from(chunks, { objectMode: false }).on('error', (error) => failed.abort(error));
      const checksum = md5Hash && { ContentMD5: md5Hash, Metadata: { md5: md5Hash } };
      try {
        await s3.putObject(
          { Bucket, Key, Body, ContentLength: size, IfNoneMatch: '*', ...checksum },
          { abortSignal: failed.signal },
        );
      } catch (error) {
        if (failed.signal.aborted) throw failed.signal.reason;
        throw statusOf(error) === 412 ? nameTaken() : error;
      } finally {
        Body.destroy();
      }
    },
    async describe(Key) {
      const head = await s3.headObject({ Bucket, Key }).catch(nullIfMissing);
      if (!head) return null;
      // The ETag is the MD5 too, unless the service encrypts with managed keys.
      const md5Hash = head.Metadata?.md5 ?? Buffer.from(head.ETag?.replaceAll('"', '') ?? '', 'hex').toString('base64');
      return { size: head.ContentLength ?? 0, md5Hash };
    },
    async open(Key) {
      const object = await s3.getObject({ Bucket, Key }).catch(nullIfMissing);
      return object && { size: object.ContentLength ?? 0, stream: object.Body as Readable };
    },
    async list(folder, { after, limit }) {
      const Prefix = `${folder}/`;
      const StartAfter = after ? Prefix + after : undefined;
      const { Contents = [] } = await s3.listObjectsV2({ Bucket, Prefix, StartAfter, MaxKeys: limit });
      return Contents.map(({ Key = '', Size = 0, LastModified = new Date(0) }) => ({
        name: Key.slice(Prefix.length),
        size: Size,
        updated: LastModified,
      }));
    },
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key });
    },
  };
}
