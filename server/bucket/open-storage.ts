import { resolve } from 'node:path';
import { diskStorage } from './disk-storage';
import type { Storage } from './storage';

const S3_NEEDS = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

/** The S3 service that the environment names, or else the folder. Half an S3 set-up is an error, not the folder. */
export async function openStorage(
  folder: string,
  env: Record<string, string | undefined>,
): Promise<{ storage: Storage; place: string }> {
  const setting = (name: string) => env[name]?.trim() || undefined;
  if (![...S3_NEEDS, 'S3_ENDPOINT'].some(setting)) {
    return { storage: await diskStorage(resolve(folder)), place: resolve(folder) };
  }
  const [bucket, accessKeyId, secretAccessKey] = S3_NEEDS.map(setting);
  if (!bucket || !accessKeyId || !secretAccessKey) {
    throw new Error(`To store in S3, also set ${S3_NEEDS.filter((name) => !setting(name)).join(' and ')}.`);
  }
  const endpoint = setting('S3_ENDPOINT');
  if (endpoint && !/^https?:\/\//i.test(endpoint)) throw new Error('S3_ENDPOINT must start with https:// or http://.');
  const { s3Storage } = await import('./s3-storage');
  const region = setting('S3_REGION') ?? 'us-east-1';
  return {
    storage: s3Storage({ bucket, endpoint, region, accessKeyId, secretAccessKey }),
    place: `the S3 bucket ${bucket}`,
  };
}
