import { expect, type Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FileServer } from '../../support/servers/file-server';
import type { App } from './app';
import { button, press, rows, swipeRow } from './screens';

// The ways in which a user sets up presets and sends, in English.

export const field = (page: Page, name: string) => page.getByLabel(name, { exact: true }).and(page.locator('input'));
export const jobs = (page: Page) => page.getByTestId('job-row').filter({ visible: true });
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
export const rowOf = (page: Page, name: string) => rows(page).filter({ hasText: name });

export const loginFor = ({ host, port, username, password }: Omit<FileServer, 'root' | 'files' | 'stop'>) => ({
  Server: host,
  Port: String(port),
  'User name': username,
  Password: password,
});

export async function fill(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
}

export async function choose(page: Page, row: string, option: string) {
  await press(page, row);
  await page.getByRole('radio', { name: option, exact: true }).click();
}

/** From the list to the editor, filled in and not yet saved. */
export async function startPreset(page: Page, destination: string, fields: Record<string, string>) {
  await press(page, 'Settings');
  await press(page, 'Delivery presets');
  await press(page, 'Add a preset');
  await choose(page, 'Destination', destination);
  await fill(page, { Name: 'Office', ...fields });
}

/** From the editor back to the list. */
export async function savePreset(page: Page) {
  await press(page, 'Save');
  await expect(button(page, 'Add a preset')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Back');
}

export async function addPreset(page: Page, destination: string, fields: Record<string, string>) {
  await startPreset(page, destination, fields);
  await savePreset(page);
}

export async function expectTestToSay(page: Page, outcome: string) {
  await press(page, 'Test connection');
  await expect(page.getByText(outcome, { exact: true }).filter({ visible: true })).toBeVisible();
}

export async function swipeSend(page: Page, name: string) {
  await swipeRow(page, name);
  await press(page, 'Send');
}

export const openQueueFrom = (page: Page, name: string) =>
  rowOf(page, name)
    .getByRole('button', { name: /Open the delivery queue/ })
    .click();

/** Closes the browser and gives those of the texts that any file of its profile holds, the database among them. */
export async function foundOnDisk(app: App, texts: string[]) {
  await app.context.close();
  const entries = readdirSync(app.profile, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  const files = entries.map(({ parentPath, name }) => readFileSync(join(parentPath, name)));
  const encodings = ['utf8', 'latin1', 'utf16le'] as const;
  return texts.filter((text) => files.some((bytes) => encodings.some((as) => bytes.includes(text, 0, as))));
}
