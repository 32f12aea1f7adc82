import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createOneDriveTarget, oneDriveService } from '@/core/delivery/targets/onedrive';
import { quickXorHash } from '@/core/delivery/targets/onedrive-hash';
import { graphError, referenceQuickXorHash, startGraph } from '../support/servers/graph';
import { outgoingFile, seededBytes } from '../support/uploads';
import { describeCloud, letter, setUpCloud } from './cloud-suite';

const oneDrive = {
  start: startGraph,
  service: oneDriveService,
  createTarget: createOneDriveTarget,
  partBytes: 5 * 2 ** 20,
};

describeCloud('OneDrive stand-in', oneDrive);

test('stores each new refresh token', async () => {
  const { target, targetOf, launch, server, keychain } = await setUpCloud(oneDrive);
  const first = keychain.token!;
  await target.upload(letter());
  server.revoke(first);
  expect(await targetOf(launch()).upload(letter())).toMatchObject({ details: { id: expect.any(String) } });
});

test.each([
  [403, 'accessDenied', 'no-permission'],
  [400, 'invalidRequest', 'name-refused'],
  [504, 'generalException', 'server-error'],
])('explains %i %s', async (status, reason, code) => {
  const { target, server } = await setUpCloud(oneDrive);
  server.before(/^PUT/, () => graphError(status, reason));
  await expect(target.upload(letter())).rejects.toMatchObject({ code });
});

test("asks for no sign-in when only a session's address has expired", async () => {
  const { target, server, expectOnly } = await setUpCloud(oneDrive);
  const bytes = seededBytes(4_000_000);
  const upload = letter(bytes);
  server.before(/^PUT \/up/, () => graphError(401, 'unauthenticated'));
  await expect(target.upload(upload)).rejects.toMatchObject({ retries: true });
  await target.upload(upload);
  await expectOnly(bytes);
});

test('computes QuickXorHash as others do', async () => {
  const hashOf = (bytes: Uint8Array) => quickXorHash(outgoingFile(bytes), () => {});
  // The value that the Rust crate quickxorhash documents.
  expect(await hashOf(Buffer.from('hello world'))).toBe('aCgDG9jwBhDc4Q1yawMZAAAAAAA=');
  const sizes = fc.oneof(fc.nat(400), fc.nat(1_000_000), fc.constantFrom(327_679, 327_680, 327_681));
  const agrees = fc.asyncProperty(sizes, async (size) => {
    expect(await hashOf(seededBytes(size))).toBe(referenceQuickXorHash(seededBytes(size)));
  });
  await fc.assert(agrees, { seed: 1, numRuns: 60 });
});
