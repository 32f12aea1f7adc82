import { mkdirSync, truncateSync, writeFileSync } from 'node:fs';
import { audioFile } from '../../transfer/material';
import { contactSheet } from '../support/contact-sheet';
import { test } from '../support/fixtures';
import { button, press } from '../support/screens';

test('import and backup', async ({ app, page }, { outputDir }) => {
  mkdirSync(outputDir, { recursive: true });
  const refused = `${outputDir}/Schriftsatz Müller gegen Öztürk, zweite Instanz.ds2`;
  writeFileSync(refused, '\x03ds2');
  const importFile = (file) => app.pick(file, () => press(page, 'Import audio'));
  await page.goto('/');
  await importFile(audioFile(outputDir, 'Memo.wav', 2));
  await button(page, 'Record').waitFor();
  await contactSheet(page, 'import-refused', '/', () => importFile(refused));
  const long = audioFile(outputDir, 'Besprechung mit Frau Dr. Öztürk.wav', 0, '-bitexact -ar 8000');
  truncateSync(long, 500e6);
  await contactSheet(page, 'importing', '/', () => importFile(long));
  await contactSheet(page, 'backup', '/settings', () => button(page, 'Restore a backup').scrollIntoViewIfNeeded());
  await contactSheet(page, 'backup-restored', '/settings', async () => {
    const { path } = await app.download(() => press(page, 'Save a backup'));
    await press(page, 'Done');
    await app.pick(path, () => press(page, 'Restore a backup'));
  });
});
