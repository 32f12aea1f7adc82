import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { observe } from '../faults/observe';
import { fillLibrary } from '../faults/operations';
import { Device, scratchFolder } from '../support/device';
import { backUpTo, restoreFile } from '../transfer/material';
import { PLATFORMS } from './device/bundle';
import { openPhone } from './device/phone';
import { eventually } from './device/screen';

test.each(PLATFORMS)('a backup from another platform is restored on %s, and moves on from there', async (os) => {
  const [before, after] = [await Device.open(), await Device.open()];
  await fillLibrary(before);
  const folder = join(scratchFolder(), 'Meine Sicherungen');
  mkdirSync(folder);
  const phone = await openPhone(os);
  const { screen } = phone;

  await screen.press('Settings');
  phone.picks = (await backUpTo(before, join(scratchFolder(), 'backup.zip'))).file;
  await screen.press('Restore a backup');
  await screen.sees('3 dictations were added.');
  await screen.press('Done');
  phone.picks = folder;
  await screen.press('Save a backup');
  await screen.sees(/It holds 3 dictations/);

  phone.kill();
  const leftByAKill = join(phone.cache, 'DocumentPicker/backup.zip');
  writeFileSync(leftByAKill, 'PK');
  await phone.open();
  await eventually(() => existsSync(leftByAKill)).toBe(false);

  await restoreFile(after, join(folder, readdirSync(folder)[0]));
  expect((await observe(after.engine)).dictations).toEqual((await observe(before.engine)).dictations);
});
