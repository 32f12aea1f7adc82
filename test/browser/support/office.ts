import { expect } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEngine } from '@/core/engine';
import { blankDictation } from '@/core/library/dictation';
import { nodePlatform } from '@/platform/node/platform';
import type { App } from './app';
import { press } from './screens';
import { soundFile } from './sounds';

export const DAY_MS = 24 * 3_600_000;

/** Newest first, as the list shows them. */
export const OFFICE = [
  {
    name: 'Müller ./. Öz',
    daysAgo: 0,
    tags: ['Court'],
    details: { priority: 'urgent', reference: '12 O 345/26', workType: 'Pleading', author: 'AB' },
  },
  { name: 'Letter to Schmidt', daysAgo: 0, tags: ['Letters'], details: { workType: 'Letter' }, sent: true },
  { name: 'Weber site visit', daysAgo: 3, tags: ['Letters', 'Survey'], overwritten: true },
  { name: 'Annual report', daysAgo: 20, failed: true },
  { name: 'Old memo', daysAgo: 40, deletedDaysAgo: 10 },
];

async function dictate(engine, { name, tags = [], details = {}, overwritten, sent, failed }) {
  const { id } = await engine.dictations.create(name);
  const editor = await engine.editors.open(id);
  await editor.setMode('overwrite');
  for (let take = overwritten ? 2 : 1; take > 0; take--) {
    await editor.transport.seek(0);
    await editor.transport.record();
    await engine.platform.microphone.ended;
    await editor.transport.stop();
  }
  await engine.tags.set(id, tags);
  await engine.dictations.setDetails(id, details);
  if (sent) await engine.library.update(id, { deliveryStatus: 'sent', sentVersion: 0 });
  if (failed) await engine.library.update(id, { deliveryStatus: 'failed' });
  return id;
}

/** Makes a library with the real engine, brings it into the app as a backup, and ends on the list. */
export async function openOffice(
  app: App,
  entries = OFFICE,
  { blanks = 0, voice = soundFile('0.3*sin(2*PI*440*t)', 2) } = {},
) {
  const folder = mkdtempSync(join(tmpdir(), 'dictation-office-'));
  const platform = nodePlatform(folder);
  let daysAgo = 0;
  const now = () => Date.now() - daysAgo * DAY_MS;
  const engine = await openEngine({ ...platform, clock: { ...platform.clock, now } });
  await engine.settings.update({ noiseReduction: false });
  platform.microphone.load(voice);
  for (const entry of [...entries].reverse()) {
    daysAgo = entry.daysAgo;
    const id = await dictate(engine, entry);
    daysAgo = entry.deletedDaysAgo ?? 0;
    if (entry.deletedDaysAgo !== undefined) await engine.dictations.delete([id]);
  }
  const blank = (_, n) => blankDictation(platform.newId(), `Note ${n + 1}`, now() - 50 * DAY_MS - n);
  await engine.library.change(() => ({ put: Array.from({ length: blanks }, blank) }));
  const backup = (platform.shell.choice = join(folder, 'office.zip'));
  await engine.transfers.backUp('Office');
  await engine.close();

  const { page } = app;
  await page.goto('/settings');
  await app.pick(backup, () => press(page, 'Restore a backup'));
  await expect(page.getByText('The backup has been restored')).toBeVisible();
  await press(page, 'Done');
  await press(page, 'Back');
  rmSync(folder, { recursive: true });
}
