import { onTestFinished } from 'vitest';
import { Link } from '../../support/link';
import type { FileServer } from '../../support/servers/file-server';
import type { Phone } from './phone';
import { newDictation, record, swipeRow } from './steps';

export const loginOf = ({ host, port, username, password }: FileServer) => ({
  Server: host,
  Port: String(port),
  'User name': username,
  Password: password,
});

/** From the list to a filled-in, unsaved preset. */
export async function fillInPreset({ screen }: Phone, destination: string, fields: Record<string, string>) {
  for (const name of ['Settings', 'Delivery presets', 'Add a preset', 'Destination']) await screen.press(name);
  await screen.press(destination, 'radio');
  for (const [label, text] of Object.entries({ Name: 'Office', ...fields })) await screen.fill(label, text);
}

/** Leaves the list with three seconds of “Müller”, and the preset as the default. */
export async function prepareToSend(
  phone: Phone,
  destination: string,
  fields: Record<string, string>,
  format?: string,
) {
  const { screen } = phone;
  await newDictation(phone, 'Müller');
  await record(phone, 3);
  await screen.press('Back');
  await fillInPreset(phone, destination, fields);
  if (format) {
    await screen.press('Format');
    await screen.press(format, 'radio');
  }
  if (fields['Client ID']) {
    await screen.press('Sign in');
    await screen.sees('Signed in');
  }
  await screen.press('Save');
  await screen.find('button', 'Add a preset');
  await screen.press('Back');
  await screen.press('Back');
}

export async function swipeSend(phone: Phone) {
  await swipeRow(phone, 'Müller');
  await phone.screen.press('Send');
}

export const showsStatus = ({ screen }: Phone, status: string) =>
  screen.find('button', new RegExp(`^${status}: Müller`));

/** A way to a server that stalls in the middle of the first file, until `release`. */
export async function stallingWayTo(server: FileServer) {
  const link = new Link();
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const way = { port: 0, isStalled: false, release: () => release() };
  way.port = await link.forward(server.port, {
    async request(chunk) {
      if (link.traffic.bytes < 20_000) return chunk;
      way.isStalled = true;
      return released.then(() => chunk);
    },
  });
  onTestFinished(() => link.close());
  return way;
}
