import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Device } from '../../../test/support/device';

const SOUND = new Float32Array(10 * 1024).map((_, i) => 0.1 * Math.sin(i / 10));

/** As on a phone: one recorder for all users, which takes a while to close. */
async function deviceThatClosesSlowly() {
  const device = await Device.open();
  const { microphone } = device;
  microphone.open = async (listener) => {
    microphone.listener = listener;
    return { close: () => sleep(50).then(() => void (microphone.listener = null)) };
  };
  return device;
}

test('a take that starts while the meter is closing gets its sound', async () => {
  const { engine, microphone } = await deviceThatClosesSlowly();
  const editor = await engine.editors.open((await engine.dictations.create('Letter')).id);
  await engine.monitor.start();
  const closing = engine.monitor.stop();
  await editor.transport.record();
  await closing;
  await microphone.say(SOUND);
  await editor.transport.stop();
  expect(editor.state.getState().frames).toBe(10);
});

test('the meter shows a level when it is opened again while it is closing', async () => {
  const { engine, microphone } = await deviceThatClosesSlowly();
  await engine.monitor.start();
  await Promise.all([engine.monitor.stop(), engine.monitor.start()]);
  await microphone.say(SOUND);
  expect(engine.monitor.state.getState().levelDb).toBeCloseTo(-23, 0);
});
