import { expect, test } from 'vitest';
import { Device } from '../../../test/support/device';
import { AppLock } from './app-lock';

/** A launched app whose questions stay open until the test answers them. */
async function launch(settings = {}) {
  const { engine, clock } = await Device.open({ settings: { appLock: true, ...settings } });
  const questions = [];
  const ask = () => new Promise((resolve, reject) => questions.push({ resolve, reject }));
  const lock = new AppLock(engine.settings, ask, clock.now);
  const answer = (result) => {
    const { resolve, reject } = questions.shift();
    (result instanceof Error ? reject : resolve)(result);
    return clock.breathe();
  };
  void lock.enter();
  return { lock, clock, questions, answer, settings: engine.settings, isLocked: () => lock.state.getState().locked };
}

test.each([
  ['confirmed', false],
  ['impossible', false],
  ['refused', true],
  [new Error('No activity'), true],
])('the app starts locked, and after the answer %s locked is %s', async (result, locked) => {
  const { answer, isLocked } = await launch();
  expect(isLocked()).toBe(true);
  await answer(result);
  expect(isLocked()).toBe(locked);
});

test('nothing is locked or asked while the lock is off', async () => {
  const { lock, questions, isLocked } = await launch({ appLock: false });
  lock.leave();
  expect(isLocked()).toBe(false);
  await lock.enter();
  expect(questions).toEqual([]);
});

test.each([
  ['atOnce', 0, true],
  ['minute', 59_000, false],
  ['minute', 60_000, true],
  ['quarterHour', 14 * 60_000, false],
  ['quarterHour', -1, true],
])('set to %s, a return after %i ms finds locked %s', async (lockAfter, awayMs, locked) => {
  const { lock, clock, answer, questions, isLocked } = await launch({ lockAfter });
  await answer('confirmed');
  lock.leave();
  expect(isLocked()).toBe(true);
  clock.time += awayMs;
  void lock.enter();
  expect([isLocked(), questions.length]).toEqual([locked, Number(locked)]);
});

test('leaving a locked app earns no grace', async () => {
  const { lock, answer, isLocked } = await launch({ lockAfter: 'quarterHour' });
  await answer('refused');
  lock.leave();
  void lock.enter();
  expect(isLocked()).toBe(true);
});

test.each([
  ['confirmed', 100, false, 0],
  ['confirmed', 10_000, true, 1],
  ['refused', 100, true, 0],
])('a passcode screen outside the app gives %s, %i ms before the return', async (result, ms, locked, asked) => {
  const { lock, clock, answer, questions, isLocked } = await launch();
  lock.leave();
  await answer(result);
  expect(isLocked()).toBe(true);
  clock.time += ms;
  void lock.enter();
  expect([isLocked(), questions.length]).toEqual([locked, asked]);
});

test.each([
  [true, 'confirmed', true],
  [true, 'refused', false],
  [true, 'impossible', false],
  [false, 'confirmed', false],
  [false, 'refused', true],
  [false, 'impossible', false],
])('switching to %s with the answer %s leaves the lock %s', async (wanted, result, stored) => {
  const { lock, answer, settings } = await launch({ appLock: false });
  await settings.update({ appLock: !wanted });
  await Promise.all([lock.setEnabled(wanted), answer(result)]);
  expect(settings.values.appLock).toBe(stored);
});
