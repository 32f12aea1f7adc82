import { describe, expect, test } from 'vitest';
import { PLATFORMS } from './device/bundle';
import { openPhone } from './device/phone';
import { eventually } from './device/screen';
import * as user from './device/steps';

// What works in a browser by itself, and on a phone only with care.

const KEYBOARD = { endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 } };

describe.each(PLATFORMS)('on %s', (os) => {
  test('a row still opens after one of its swipe actions', async () => {
    const phone = await openPhone(os);
    const { screen } = phone;
    await user.newDictation(phone, 'Weber');
    await screen.press('Back');
    await user.swipeRow(phone, 'Weber');
    await screen.press('Delete');
    await screen.press('Cancel');
    await screen.press(/^Weber/);
    await screen.find('button', 'Record');
  });

  test('one tap saves a mark’s note while the keyboard is up', async () => {
    const phone = await openPhone(os);
    const { screen } = phone;
    await user.newDictation(phone);
    await user.record(phone, 1);
    await screen.press(/^Mark$|mark$/);
    await screen.press(/mark 1/i);
    await screen.fill(/^Note/, 'Enclosure');
    phone.app.emit('keyboardDidShow', KEYBOARD);
    await phone.settle();
    await screen.press('Save');
    await eventually(() => screen.byTestId('mark-note')).toHaveLength(1);
    await screen.sees('Enclosure');
  });
});

test('Android’s back key leaves the Send screen first, and the selection under it second', async () => {
  const phone = await openPhone('android');
  const { screen } = phone;
  const pressBackKey = () => phone.app.emit('hardwareBackPress');
  await user.newDictation(phone);
  await user.record(phone, 1);
  for (const name of ['Back', 'Select dictations', 'Select all', 'Send']) await screen.press(name);
  await screen.find('button', 'Back');

  pressBackKey();
  await screen.sees('1 selected');
  pressBackKey();
  await screen.find('button', 'New dictation');
  expect(screen.text()).not.toContain('selected');
});
