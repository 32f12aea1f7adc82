import { readFileSync } from 'node:fs';
import { contracts } from '@/core/ports/contracts';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { button, newDictation, press, record, rows } from './support/screens';

test('the device check passes, gives a report and leaves the dictations alone', async ({ app, page }) => {
  await page.goto('/');
  await newDictation(page, 'Müller');
  await record(page, 1);
  await press(page, 'Back');
  await press(page, 'Settings');
  await press(page, 'Check this device');
  await expectAccessible(page);
  await press(page, 'Start the check');
  await expect(button(page, 'Share the report')).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page);

  const report = readFileSync((await app.download(() => press(page, 'Share the report'))).path, 'utf8');
  for (const name of Object.values(contracts).flatMap(Object.keys)) expect(report).toContain(`ok      ${name}`);
  expect(report).not.toContain('Müller');
  await page.goto('/');
  await expect(rows(page)).toHaveText([/Müller/]);
});
