import { describe, expect, test, vi } from 'vitest';
import { Device, PLAIN } from '../../../test/support/device';
import { currentStamps, expectNoOrphans, filesIn, range, stamped } from '../../../test/support/stamps';
import { AppError } from '../errors';
import { MAX_TAKE_FRAMES } from '../takes/take';

const stateOf = (device) => device.engine.recorder.state.getState();
const untilIdle = (device) => vi.waitFor(() => expect(stateOf(device).status).toBe('idle'), 10_000);

async function recording(options) {
  const device = await Device.open(options);
  const editor = await device.dictate('Letter');
  await editor.transport.record();
  return { device, editor, engine: device.engine, microphone: device.microphone };
}

test('"recording" shows only once sound arrives, and an empty take leaves no trace', async () => {
  const { device, editor, microphone } = await recording();
  expect(stateOf(device).status).toBe('starting');
  await editor.transport.stop();
  expect([editor.state.getState().versions, filesIn(device.folder, 'takes')]).toEqual([[], []]);
  await editor.transport.record();
  await microphone.say(stamped([100]));
  expect(stateOf(device).status).toBe('recording');
});

test.each(['microphone-denied', 'microphone-missing'])(
  '%s reaches the caller, and the next try works',
  async (code) => {
    const device = await Device.open();
    const editor = await device.dictate('Letter');
    device.microphone.refusal = new AppError(code);
    await expect(editor.transport.record()).rejects.toMatchObject({ code });
    device.microphone.refusal = null;
    await device.record(editor, stamped([100, 101]));
    expect(await currentStamps(device.engine, editor)).toEqual([100, 101]);
  },
);

test('an unanswered question about permission holds up no other key, and a late yes records nothing', async () => {
  let allow;
  const asking = (platform) => ({
    ...platform,
    microphone: {
      open: (listener) => new Promise((resolve) => (allow = () => resolve(platform.microphone.open(listener)))),
    },
  });
  const device = await Device.open({ adapt: asking });
  const editor = await device.dictate('Letter');
  const started = editor.transport.record();
  await editor.transport.stop();
  allow();
  await started;
  expect([stateOf(device).status, device.microphone.listener]).toEqual(['idle', null]);
});

test('pause, resume, pause, resume is one version with every part, and the screen is awake only in between', async () => {
  const { device, editor, engine, microphone } = await recording();
  for (const first of [100, 200, 300]) {
    await editor.transport.record();
    await microphone.say(stamped(range(first, 4)));
    expect(engine.awake.state.getState().awake).toBe(true);
    await editor.transport.pause();
    await microphone.say(stamped(range(900, 5)));
    expect(engine.awake.state.getState().awake).toBe(false);
  }
  await editor.transport.stop();
  expect(await currentStamps(engine, editor)).toEqual([100, 200, 300].flatMap((first) => range(first, 4)));
  expect([editor.state.getState().versions.length, editor.state.getState().playhead]).toEqual([1, 12]);
  await expectNoOrphans(device);
});

test('the limit counts recorded sound across pauses, is warned of, and a new part follows', async () => {
  const { device, editor, engine, microphone } = await recording();
  await engine.tags.set(editor.dictationId, ['Court']);
  const minute = new Float32Array(44100 * 61).fill(0.1);
  for (let count = 0; count < 15; count++) {
    expect(stateOf(device).nearLimit).toBe(count === 14);
    await microphone.say(minute, 44100, 44100);
    if (count === 14) break;
    await editor.transport.pause();
    await editor.transport.record();
  }
  await untilIdle(device);
  expect(editor.state.getState().frames).toBe(MAX_TAKE_FRAMES);
  expect(device.notices).toEqual([{ kind: 'take-ended', dictationId: editor.dictationId, reason: 'limit' }]);
  const next = await engine.dictations.continueInNewPart(editor.dictationId);
  expect([next.name, engine.library.tagsOf(next).map(({ label }) => label)]).toEqual(['Letter (2)', ['Court']]);
});

test.each(['recording', 'paused'])('a call while %s saves the take, and nothing resumes', async (status) => {
  const { device, editor, engine, microphone } = await recording();
  await microphone.say(stamped(range(100, 6)));
  if (status === 'paused') await editor.transport.pause();
  microphone.listener.onInterrupted();
  await untilIdle(device);
  await device.clock.advance(60_000);
  expect([stateOf(device).status, microphone.listener]).toEqual(['idle', null]);
  expect(await currentStamps(engine, editor)).toEqual(range(100, 6));
  expect(device.notices).toMatchObject([{ kind: 'take-ended', reason: 'interrupted' }]);
});

test.each([
  ['nothing', ({ clock }) => clock.advance(3000)],
  ['zeros', ({ microphone }) => microphone.say(new Float32Array(3 * 44100))],
])('a microphone that gives %s is warned of within 3 s, and nothing captured is lost', async (_, fallSilent) => {
  const { device, editor, engine, microphone } = await recording();
  await microphone.say(stamped(range(100, 6)));
  expect(stateOf(device).microphoneDead).toBe(false);
  await fallSilent(device);
  expect(stateOf(device).microphoneDead).toBe(true);
  await microphone.say(stamped([200]));
  expect(stateOf(device).microphoneDead).toBe(false);
  await editor.transport.stop();
  expect((await currentStamps(engine, editor)).filter(Boolean).slice(0, 6)).toEqual(range(100, 6));
});

test('auto-pause waits for the user', async () => {
  const settings = { ...PLAIN, autoPause: true, autoPauseDelaySec: 1 };
  const { device, editor, microphone } = await recording({ settings });
  const voice = Float32Array.from({ length: 44100 }, (_, index) => 0.3 * Math.sin(index / 10));
  for (const sound of [voice, new Float32Array(2 * 44100), voice]) await microphone.say(sound);
  expect(stateOf(device)).toMatchObject({ status: 'paused', autoPaused: true });
  await editor.transport.record();
  expect(stateOf(device)).toMatchObject({ status: 'recording', autoPaused: false });
});

test('a filling disk is warned of below 50 MB, saves the take below 10 MB, and then refuses', async () => {
  let free = 49e6;
  const adapt = (platform) => ({ ...platform, files: { ...platform.files, freeBytes: async () => free } });
  const { device, editor, engine, microphone } = await recording({ adapt });
  expect(engine.storage.state.getState().room).toBe('low');
  await microphone.say(stamped(range(100, 20)));
  free = 9e6;
  await microphone.say(stamped(range(120, 400)));
  await untilIdle(device);
  const { frames } = editor.state.getState();
  expect(frames).toBeLessThan(120);
  expect(await currentStamps(engine, editor)).toEqual(range(100, frames));
  expect(device.notices).toMatchObject([{ kind: 'take-ended', reason: 'storage-low' }]);
  await expect(editor.transport.record()).rejects.toMatchObject({ code: 'storage-full' });
  free = 1e9;
  await device.record(editor, stamped([700]));
  expect(editor.state.getState().frames).toBe(frames + 1);
});

describe.each(['recording', 'paused'])('while %s', (status) => {
  async function withOpenTake() {
    const device = await Device.open();
    const other = await device.dictate('Other', stamped([500, 501]), stamped([502]));
    const editor = await device.dictate('Letter', stamped([100, 101]));
    await editor.transport.record();
    await device.microphone.say(stamped([102, 103]));
    if (status === 'paused') await editor.transport.pause();
    return { device, engine: device.engine, editor, other };
  }

  test('renaming it, and editing or deleting another dictation, leave the take open', async () => {
    const { device, engine, editor, other } = await withOpenTake();
    await engine.dictations.rename(editor.dictationId, 'Renamed');
    await other.undo();
    await engine.dictations.deleteForGood([other.dictationId]);
    expect(stateOf(device).status).toBe(status);
    await editor.transport.stop();
    expect([engine.library.get(editor.dictationId).name, await currentStamps(engine, editor)]).toEqual([
      'Renamed',
      range(100, 4),
    ]);
  });

  test.each([
    ['moving the playhead', ({ editor }) => editor.transport.seek(0)],
    ['playing', ({ editor }) => editor.transport.play()],
    ['exporting', ({ device, editor }) => device.export(editor, 'wav')],
    ['changing the mode', ({ editor }) => editor.setMode('overwrite')],
    ['deleting it', ({ engine, editor }) => engine.dictations.delete([editor.dictationId])],
    ['recording elsewhere', ({ other }) => other.transport.record()],
  ])('%s saves the take', async (_, act) => {
    const world = await withOpenTake();
    await act(world);
    expect(await currentStamps(world.engine, world.editor)).toEqual(range(100, 4));
    expect(await currentStamps(world.engine, world.other)).toEqual(range(500, 3));
  });

  test('deleting it for good takes the open take along, and no other', async () => {
    const { device, engine, editor, other } = await withOpenTake();
    await engine.dictations.deleteForGood([editor.dictationId]);
    expect(await currentStamps(engine, other)).toEqual(range(500, 3));
    await expectNoOrphans(device);
  });

  test('a mark lands where the take has got to', async () => {
    const { device, editor } = await withOpenTake();
    await editor.marks.add('New paragraph');
    await editor.transport.record();
    await device.microphone.say(stamped([104, 105]));
    await editor.transport.stop();
    expect(editor.state.getState().marks).toMatchObject([{ at: 4, note: 'New paragraph' }]);
  });
});

test('the live waveform shows the take in its place, and what it replaces', async () => {
  const device = await Device.open();
  const editor = await device.dictate('Letter', stamped(Array(10).fill(8192)));
  const picture = (read) => range(0, editor.waveform().frames).map((at) => editor.waveform()[read](at, at + 1));
  for (const mode of ['insert', 'overwrite']) {
    await editor.setMode(mode);
    await editor.transport.seek(4);
    await editor.transport.record();
    await device.microphone.say(stamped(Array(3).fill(mode === 'insert' ? 2048 : 512)));
    await editor.transport.pause();
    const live = picture('peak');
    expect(picture('replacedPeak').filter(Boolean)).toEqual(mode === 'insert' ? [] : [64, 64, 64]);
    await editor.transport.stop();
    expect(live).toEqual(picture('peak'));
  }
  expect(picture('peak')).toEqual([128, 128, 128, 128, 32, 32, 32, 128, 128, 128, 128, 128, 128]);
});
