import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { DAY_MS, OFFICE, openOffice } from './support/office';
import { button, press, rows, swipeRow, tabTo } from './support/screens';

const [MUELLER, SCHMIDT, WEBER, REPORT] = OFFICE.map(({ name }) => name);
const ALL = [MUELLER, SCHMIDT, WEBER, REPORT];

const expectRows = (page, names) =>
  expect(rows(page))
    .toContainText(names)
    .then(() => expect(rows(page)).toHaveCount(names.length));
const row = (page, name) => rows(page).filter({ hasText: name });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const chip = (page, name) => page.getByRole('group', { name: 'Filters' }).getByRole('checkbox', { name });
const sheet = (page) => page.getByRole('dialog');
const day = (daysAgo) => new Date(Date.now() - daysAgo * DAY_MS).toLocaleDateString('sv');

async function fromMenu(page, name, action) {
  await press(page, `Actions for ${name}`);
  await sheet(page).getByRole('button', { name: action, exact: true }).click();
}

test('the empty list says what to do, and + makes one dictation named by the time', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No dictations yet – tap + to record.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'New dictation');
  await press(page, 'Back');
  await expect(rows(page)).toHaveText([/^Dictation \d{4}-\d\d-\d\d \d\d:\d\d0:00/]);
  await rows(page).click();
  await expect(button(page, 'Record')).toBeVisible();
});

test('search and the filters find dictations, alone and combined', async ({ app, page }) => {
  await openOffice(app);
  await expectRows(page, ALL);
  await expect(row(page, MUELLER)).toContainText(/0:02.*12 O 345\/26 · Pleading.*\d+ \w+, \d\d:\d\d.*Urgent.*Court/);
  await expect(row(page, SCHMIDT)).toContainText('Sent');
  await expectAccessible(page);

  await chip(page, 'Court').click();
  await expectRows(page, [MUELLER]);
  await chip(page, 'Court').click();
  for (const [text, name] of [
    ['mueller', MUELLER],
    ['chmi', SCHMIDT],
    ['muller', MUELLER],
    ['visit weber', WEBER],
    ['MÜLLER', MUELLER],
    ['nnual', REPORT],
    ['345/26', MUELLER],
  ]) {
    await field(page, 'Search').fill(text);
    await expectRows(page, [name]);
  }
  await press(page, 'Clear search');
  await chip(page, 'Urgent').click();
  await expectRows(page, [MUELLER]);
  await chip(page, 'Letters').click();
  await expect(page.getByText('No dictation matches.')).toBeVisible();
  await press(page, 'Show all');

  await press(page, 'Date');
  await press(page, 'Last 7 days');
  await expectRows(page, [MUELLER, SCHMIDT, WEBER]);
  await chip(page, 'Letters').click();
  await expectRows(page, [SCHMIDT, WEBER]);
  await press(page, 'Delivery');
  await page.getByRole('radio', { name: 'Not sent yet' }).click();
  await expectRows(page, [WEBER]);
  await expect(page.getByText('1 match', { exact: true })).toBeVisible();
  await press(page, 'Show all');
  await press(page, 'Delivery');
  await page.getByRole('radio', { name: 'Failed' }).click();
  await expectRows(page, [REPORT]);
  await press(page, 'Show all');

  await press(page, 'Date');
  await page.getByLabel('From', { exact: true }).fill(day(2));
  await page.getByLabel('Until', { exact: true }).fill(day(3));
  await expect(sheet(page).getByRole('alert')).toContainText('The last day lies before the first');
  await expectAccessible(page);
  await page.getByLabel('From', { exact: true }).fill(day(20));
  await press(page, 'Done');
  await expectRows(page, [WEBER, REPORT]);
});

test('a swipe and the menu both send, duplicate and delete, and deleting asks first', async ({ app, page }) => {
  await openOffice(app);
  await swipeRow(page, WEBER);
  for (const send of [() => press(page, 'Send'), () => fromMenu(page, WEBER, 'Send')]) {
    await send();
    await expect(page.getByText('Send with one tap')).toBeVisible();
    await press(page, 'Back');
  }
  await swipeRow(page, WEBER);
  await press(page, 'Duplicate');
  await expect(rows(page).first()).toContainText(/Weber site visit \(2\)0:02.*LettersSurvey/);
  await fromMenu(page, REPORT, 'Duplicate');
  await expect(rows(page).first()).toContainText('Annual report (2)');

  await swipeRow(page, 'Annual report (2)');
  await press(page, 'Delete');
  await expectAccessible(page);
  await press(page, 'Cancel');
  await fromMenu(page, 'Annual report (2)', 'Delete');
  await press(page, 'Delete for good');
  await swipeRow(page, 'Weber site visit (2)');
  await press(page, 'Delete');
  await press(page, 'Move to Recently deleted');
  await expectRows(page, ALL);
  await press(page, 'Undo');
  await expectRows(page, ['Weber site visit (2)', ...ALL]);
  await press(page, 'Recently deleted');
  await expect(page.getByRole('button', { name: /^Put back: / })).toHaveAccessibleName('Put back: Old memo');

  await press(page, 'Back');
  await fromMenu(page, REPORT, 'Delete');
  await press(page, 'Move to Recently deleted');
  await expect(button(page, 'Undo')).toBeVisible();
  await press(page, 'New dictation');
  await expect(button(page, 'Record')).toBeVisible();
  // The toast's Undo would stand beside the Recorder's own.
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('bad names and tags are refused beside the field, and any text stays text', async ({ app, page }) => {
  await openOffice(app);
  await fromMenu(page, REPORT, 'Rename');
  for (const bad of [' \u200b ', 'x'.repeat(121)]) {
    await field(page, 'Name').fill(bad);
    await press(page, 'Save');
    await expect(field(page, 'Name')).toHaveAccessibleDescription('Enter a name of 1 to 120 characters.');
  }
  await expectAccessible(page);
  const name = '<img src=x onerror=alert(1)> $& 🎉';
  await field(page, 'Name').fill(`  ${name} `);
  await page.keyboard.press('Escape');
  await expect(page.getByText('What you typed is not saved yet.')).toBeVisible();
  await press(page, 'Save');

  await fromMenu(page, name, 'Tags');
  await field(page, 'Find or add a tag').fill('x'.repeat(41));
  await press(page, 'Add tag');
  await expect(sheet(page).getByRole('alert')).toHaveText('Enter a tag of 1 to 40 characters.');
  await field(page, 'Find or add a tag').fill(' COURT ');
  await page.keyboard.press('Enter');
  await expect(sheet(page).getByRole('checkbox', { checked: true })).toHaveText('Court');
  await field(page, 'Find or add a tag').fill('sur');
  await expect(sheet(page).getByRole('checkbox')).toHaveText(['Court', 'Survey']);
  await press(page, 'Close');
  await press(page, 'Discard');
  await page.reload();
  await expect(row(page, name)).toContainText('Court');
  await expect(rows(page).locator('img')).toHaveCount(0);
});

test('job details suggest earlier values, save as they are typed and can be searched', async ({ app, page }) => {
  await openOffice(app);
  await fromMenu(page, WEBER, 'Job details');
  const earlier = page.getByRole('group', { name: 'Used before as Work type' }).getByRole('button');
  await expect(earlier).toHaveText(['Pleading', 'Letter']);
  await expectAccessible(page);
  await field(page, 'Work type').pressSequentially('let');
  await earlier.click();
  await expect(earlier).toHaveText(['Pleading', 'Letter']);
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await field(page, 'Author').fill('x'.repeat(121));
  await expect(field(page, 'Author')).toHaveAccessibleDescription(/Shorten it to 120 characters/);
  await press(page, 'Done');
  await expect(page.getByText('What you typed is not saved yet.')).toBeVisible();
  await field(page, 'Author').fill('Dr. Groß');
  await field(page, 'Note for the typist').fill('Two copies\nto the client');
  await field(page, 'Case reference').focus();
  const place = await field(page, 'Case reference').boundingBox();
  await field(page, 'Case reference').pressSequentially('7/27');
  expect(await field(page, 'Case reference').boundingBox()).toEqual(place);
  await press(page, 'Done');
  await expect(row(page, WEBER)).toContainText(/7\/27 · Letter.*Urgent/);

  await page.reload();
  await field(page, 'Search').fill('gross copies');
  await expectRows(page, [WEBER]);
  await rows(page).click();
  await press(page, 'Job details');
  await expect(field(page, 'Note for the typist')).toHaveValue('Two copies\nto the client');
});

test('several dictations are tagged and deleted at once, also thousands', async ({ app, page }) => {
  await openOffice(app, OFFICE, { blanks: 2000 });
  await row(page, MUELLER).click({ delay: 700 });
  await row(page, SCHMIDT).click();
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Send');
  await expect(page.getByRole('heading', { name: 'Send 2 dictations' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');
  await press(page, 'Tags');
  const court = sheet(page).getByRole('checkbox', { name: 'Court' });
  await expect(court).toHaveAttribute('aria-checked', 'mixed');
  await court.click();
  await expect(court).toBeChecked();
  await press(page, 'Done');
  await expect(row(page, SCHMIDT)).toContainText('Court');

  await field(page, 'Search').fill('note');
  await press(page, 'Select all');
  await press(page, 'Tags');
  await field(page, 'Find or add a tag').fill('Archive');
  await press(page, 'Done');
  await expect(rows(page).first()).toContainText('Archive');
  await press(page, 'Delete');
  await expect(sheet(page)).toContainText('Delete 2,000 dictations?');
  await press(page, 'Move to Recently deleted');
  await press(page, 'Show all');
  await expectRows(page, ALL);
  await page.reload();
  await expect(button(page, 'Recently deleted')).toContainText('2,001');
  await press(page, 'Recently deleted');
  await press(page, 'Put all back');
  await expect(page.getByText('2,001 dictations are back in the list.')).toBeVisible();
});

test('a turned tablet keeps the search, the selection and a half-typed name', async ({ app, page }) => {
  async function turn(width) {
    await page.setViewportSize({ width, height: 800 });
    await expect(page.locator('[role=navigation]')).toHaveCount(width > 900 ? 1 : 0);
  }
  await openOffice(app);
  await field(page, 'Search').fill('weber');
  await fromMenu(page, WEBER, 'Rename');
  await field(page, 'Name').fill('Weber, second visit');
  await turn(1280);
  await press(page, 'Save');
  await expectRows(page, ['Weber, second visit']);
  await press(page, 'Select dictations');
  await rows(page).click();
  await turn(800);
  await expect(field(page, 'Search')).toHaveValue('weber');
  await expect(rows(page).getByRole('checkbox')).toBeChecked();
});

test('the list is worked by keyboard alone, beside the other screens of a wide window', async ({ app, page }) => {
  await openOffice(app);
  await page.setViewportSize({ width: 1280, height: 800 });
  await tabTo(row(page, WEBER).getByRole('button').first());
  await expect(page.getByRole('heading', { level: 1 })).toContainText(WEBER);
  await expectAccessible(page);
  await tabTo(button(page, `Actions for ${WEBER}`));
  await tabTo(sheet(page).getByRole('button', { name: 'Rename' }));
  await expect(field(page, 'Name')).toHaveJSProperty('selectionEnd', WEBER.length);
  await expect(field(page, 'Name')).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('Visit');
  await page.keyboard.press('Enter');
  await expectRows(page, [MUELLER, SCHMIDT, 'Visit', REPORT]);

  await tabTo(button(page, 'Select dictations'));
  await tabTo(row(page, 'Visit').getByRole('checkbox'), 'Space');
  await tabTo(page.getByRole('navigation').getByRole('button', { name: 'Delete', exact: true }));
  await tabTo(button(page, 'Move to Recently deleted'));
  await expectRows(page, [MUELLER, SCHMIDT, REPORT]);
  await expect(page.getByText('Choose a dictation, or start a new one.')).toBeVisible();
});
