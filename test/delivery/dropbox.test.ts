import { expect, test } from 'vitest';
import { createDropboxTarget, dropboxService } from '@/core/delivery/targets/dropbox';
import { dropboxError, startDropbox } from '../support/servers/dropbox';
import { describeCloud, letter, setUpCloud } from './cloud-suite';

const dropbox = {
  start: startDropbox,
  service: dropboxService,
  createTarget: createDropboxTarget,
  partBytes: 8 * 2 ** 20,
};

describeCloud('Dropbox stand-in', dropbox);

test.each([
  ['path/no_write_permission', 'no-permission'],
  ['path/disallowed_name', 'name-refused'],
  ['path/malformed_path', 'name-refused'],
  ['path/too_many_write_operations', 'server-busy'],
])('explains %s', async (summary, code) => {
  const { target, server } = await setUpCloud(dropbox);
  server.before(/upload/, () => dropboxError(summary));
  await expect(target.upload(letter())).rejects.toMatchObject({ code, message: expect.stringContaining(summary) });
});

test('reads how long to wait from the body, where a browser hides the header', async () => {
  const { target, server } = await setUpCloud(dropbox);
  server.before(/upload/, () => dropboxError('too_many_requests', { status: 429, retry_after: 7 }));
  await expect(target.upload(letter())).rejects.toMatchObject({ code: 'server-busy', hints: { retryAfterMs: 7000 } });
});

test('does not count up for ever when the folder is a file', async () => {
  const { target, server } = await setUpCloud(dropbox);
  server.store('/In', Buffer.from('A file'));
  await expect(target.upload(letter())).rejects.toMatchObject({ code: 'no-such-folder' });
});

test("keeps Dropbox's path in the receipt, and revokes the grant at sign-out", async () => {
  const { target, account, server, keychain } = await setUpCloud(dropbox);
  expect(await target.upload(letter())).toMatchObject({ details: { path_display: '/In/Letter.m4a' } });
  const token = keychain.token!;
  await account.signOut();
  expect(server.revoke(token)).toBe(false);
});
