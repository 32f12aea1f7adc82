import { afterAll, beforeAll, describe } from 'vitest';
import { hasSeaweedFs, startSeaweedFs } from '../support/servers/seaweedfs';
import { describeBackend } from './bucket-suite';

if (!hasSeaweedFs) {
  process.stderr.write('Left out: the bucket backend on S3, which needs SeaweedFS. See docs/bucket.md.\n');
}

describe.runIf(hasSeaweedFs)('With SeaweedFS', () => {
  let seaweed: Awaited<ReturnType<typeof startSeaweedFs>>;
  beforeAll(async () => void (seaweed = await startSeaweedFs()));
  afterAll(() => seaweed?.stop());

  describeBackend('The bucket backend on S3', () => seaweed.env);
});
