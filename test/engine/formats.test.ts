import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { MIGRATIONS } from '@/core/store/schema';
import { Store } from '@/core/store/store';
import { nodeDatabase } from '@/platform/node/database';
import { observe } from '../faults/observe';
import { Device, scratchFolder } from '../support/device';
import { expectNoOrphans, range } from '../support/stamps';

function sample(format) {
  const folder = scratchFolder();
  cpSync(path.join(__dirname, 'formats', String(format)), folder, { recursive: true });
  return folder;
}

test.each(range(1, MIGRATIONS.length))('a library stored in format %i opens whole', async (format) => {
  const folder = sample(format);
  const device = await Device.open({ folder, settings: null });
  expect(await observe(device.engine)).toMatchObject(
    JSON.parse(readFileSync(path.join(folder, 'contents.json'), 'utf8')),
  );
  await expectNoOrphans(device);
});

test('a migration that fails changes nothing, and a newer format is refused untouched', async () => {
  const folder = sample(MIGRATIONS.length);
  const step = ['CREATE TABLE future (id)'];
  await expect(Store.open(nodeDatabase(folder), [...MIGRATIONS, [...step, 'nonsense']])).rejects.toThrow(/nonsense/);
  await (await Store.open(nodeDatabase(folder), [...MIGRATIONS, step])).close();

  const stored = readFileSync(path.join(folder, 'library.db'));
  await expect(new Device(folder).launch()).rejects.toMatchObject({ code: 'newer-format' });
  expect(readFileSync(path.join(folder, 'library.db')).equals(stored)).toBe(true);
});
