// `npm run screenshots` remakes the pictures in the README.
import { execFileSync } from 'node:child_process';
import { startOpenSsh } from '../../support/servers/openssh';
import { addPreset, jobs, loginFor, rowOf } from '../support/delivery';
import { expect, test } from '../support/fixtures';
import { openOffice } from '../support/office';
import { button, press, pressAt, setPlayhead, transportState } from '../support/screens';

const LETTER =
  'Thank you for your letter of the third of January. We have now reviewed the lease, and advise as follows. ' +
  'The notice period is three months. Please send us the handover report.';

const DICTATIONS = [
  { name: 'Lease review, Mill Lane', daysAgo: 0, tags: ['Tenancy'], details: { reference: '118/26' } },
  {
    name: 'Reply to the appeal',
    daysAgo: 0,
    tags: ['Court'],
    details: { priority: 'urgent', reference: '12 O 345/26' },
  },
  { name: 'Site visit, north wing', daysAgo: 1, tags: ['Survey'], details: { workType: 'Report' }, sent: true },
  { name: 'Letter to the insurer', daysAgo: 1, tags: ['Letters'], details: { workType: 'Letter' }, sent: true },
  { name: 'Note of telephone call', daysAgo: 3, sent: true },
  { name: 'Draft settlement', daysAgo: 6, tags: ['Court', 'Tenancy'], sent: true },
];

test.use({ contextOptions: { deviceScaleFactor: 2 }, viewport: { width: 390, height: 780 } });

test('the README’s screenshots', async ({ app, page }) => {
  const take = async (name: string) => {
    await page.evaluate(() => (document.activeElement as HTMLElement).blur());
    await page.mouse.move(0, 0);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  };
  const speech = test.info().outputPath('letter.wav');
  execFileSync('espeak-ng', ['-a', '70', '-w', speech, LETTER]);
  app.setMicrophone(speech);
  const ssh = await startOpenSsh();
  try {
    await openOffice(app, DICTATIONS, { voice: speech });
    await addPreset(page, 'SFTP', { ...loginFor(ssh), Folder: 'Dictations' });
    await addPreset(page, 'E-mail', { Name: 'Typing service', Recipients: 'typing@example.org' });
    await page.reload();
    await expect(rowOf(page, 'Lease')).toBeVisible();
    await take('list');

    await rowOf(page, 'Lease').getByRole('button').first().click();
    await setPlayhead(page, 4);
    await press(page, 'Mark');
    await setPlayhead(page, 5);
    await press(page, 'Record');
    await expect(transportState(page)).toHaveText('Recording');
    await expect(page.getByTestId('elapsed-time')).toHaveText('0:08');
    await take('recorder');
    await pressAt(page, 8, 'Stop');

    await press(page, 'Send');
    await press(page, 'Office');
    await expect(jobs(page)).toContainText('Sent');
    await take('send');

    await page.goBack();
    await setPlayhead(page, 6);
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.evaluate(() => {
      Object.defineProperty(navigator, 'languages', { value: ['de-DE'] });
      window.dispatchEvent(new Event('languagechange'));
    });
    await expect(button(page, 'Aufnehmen')).toBeVisible();
    await take('german-dark');
  } finally {
    await ssh.stop();
  }
});
