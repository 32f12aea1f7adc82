import { contactSheet } from '../support/contact-sheet';
import { test } from '../support/fixtures';
import { OFFICE, openOffice } from '../support/office';
import { addAuthenticator } from '../support/owner';
import { press, rows, swipeRow } from '../support/screens';

const LONG = {
  name: 'Wohnungseigentümergemeinschaft Kurfürstendamm 214 gegen Hausverwaltungsgesellschaft Müller-Lüdenscheidt mbH',
  daysAgo: 0,
  tags: ['Rechtsschutzversicherungsangelegenheiten', 'Frist', 'Miete', 'Berufung'],
  details: { priority: 'urgent', reference: 'VIII ZR 1234/26', workType: 'Berufungsbegründungsschrift' },
};
const FULL = [OFFICE[0], LONG, ...OFFICE.slice(1), { ...LONG, daysAgo: 50, deletedDaysAgo: 29.5 }];

const LIST_STATES = {
  list: async () => {},
  selection: async (page) => {
    await press(page, 'Select dictations');
    await rows(page).first().click();
  },
  menu: (page) => press(page, 'Actions for Müller ./. Öz'),
  details: async (page) => {
    await press(page, 'Actions for Müller ./. Öz');
    await press(page, 'Job details');
  },
  rename: async (page) => {
    await press(page, `Actions for ${LONG.name}`);
    await press(page, 'Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('');
    await press(page, 'Save');
  },
  export: async (page) => {
    await press(page, `Actions for ${LONG.name}`);
    await press(page, 'Export file');
  },
  swiped: (page) => swipeRow(page, 'Müller ./. Öz'),
  'two-panes': (page) => rows(page).nth(1).getByRole('button').first().click(),
  statuses: (page) => press(page, 'Delivery'),
  dates: (page) => press(page, 'Date'),
  'unsaved-tag': async (page) => {
    await press(page, `Actions for ${LONG.name}`);
    await press(page, 'Tags');
    await page.getByRole('textbox', { name: 'Find or add a tag' }).fill('e');
    await press(page, 'Close');
  },
  delete: async (page) => {
    await press(page, `Actions for ${LONG.name}`);
    await press(page, 'Delete');
  },
  'no-match': (page) => page.getByRole('textbox', { name: 'Search' }).fill('xyz'),
};

for (const [name, arrange] of Object.entries(LIST_STATES)) {
  test(name, async ({ app, page }) => {
    await openOffice(app, FULL);
    await contactSheet(page, name, '/', () => arrange(page));
  });
}

test('empty list', ({ page }) => contactSheet(page, 'empty-list', '/'));

for (const name of ['', 'voice', 'tags', 'deleted', 'storage', 'details', 'lock']) {
  test(`settings ${name}`, async ({ app, page }) => {
    await openOffice(app, FULL);
    await contactSheet(page, `settings${name && `-${name}`}`, `/settings/${name}`);
  });
}

test('questions in the settings', async ({ app, page }) => {
  await openOffice(app, FULL);
  await contactSheet(page, 'remove-tag', '/settings/tags', () => press(page, `Remove tag: ${LONG.tags[0]}`));
  await contactSheet(page, 'empty-bin', '/settings/deleted', () => press(page, 'Delete all for good'));
});

test('locked', async ({ page }) => {
  const owner = await addAuthenticator(page);
  await page.goto('/settings/lock');
  await page.getByRole('switch').click();
  await page.getByRole('radio').first().waitFor();
  await owner.recognise(false);
  await contactSheet(page, 'locked', '/');
});
