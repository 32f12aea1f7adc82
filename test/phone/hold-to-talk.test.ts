import { expect, test } from 'vitest';
import { tone } from './device/audio-hardware';
import { PLATFORMS } from './device/bundle';
import { openPhone } from './device/phone';
import { eventually } from './device/screen';
import * as user from './device/steps';

test.each(PLATFORMS)('on %s each position of the slide switch has its own haptic', async (os) => {
  const phone = await openPhone(os);
  const { screen } = phone;
  await screen.press('Settings');
  await screen.press('Controls');
  await screen.press('Hold to talk');
  await screen.press('Back');
  await screen.press('Back');
  await user.newDictation(phone);

  const felt = [];
  phone.on('haptic', (kind) => felt.push(kind));
  const slide = await screen.find('button', 'Record');
  const shows = (state) => eventually(() => user.transportState(phone)).toMatch(state);
  function touch(type, y) {
    const thumb = { identifier: 0, target: slide.tag, timestamp: phone.now(), pageX: 60, pageY: y, locationY: y };
    screen.dispatch(slide, `topTouch${type}`, {
      ...thumb,
      touches: type === 'End' ? [] : [thumb],
      changedTouches: [thumb],
    });
  }

  touch('Start', 60);
  await eventually(() => phone.audio.microphone).toBeTruthy();
  await phone.pass(6, tone(440));
  touch('End', 60);
  await shows('Paused');
  touch('Start', 60);
  await shows('Recording');
  touch('Move', 110);
  await shows('Rewinding');
  await user.listen(phone, 1);
  touch('End', 110);
  await shows('Playing');
  expect(felt).toEqual(['heavy', 'light', 'heavy', 'rigid', 'soft']);

  // A screen reader's double tap.
  screen.dispatch(slide, os === 'ios' ? 'topAccessibilityTap' : 'topAccessibilityAction', { actionName: 'activate' });
  await eventually(() => phone.audio.microphone).toBeTruthy();
});
