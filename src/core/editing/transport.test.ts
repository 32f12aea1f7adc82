import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Device } from '../../../test/support/device';
import { range, stamped } from '../../../test/support/stamps';
import { msToFrames } from '../audio/grid';
import { SlideSwitch } from './slide-switch';

/** Plays a buffer only when the test says so. */
class SteppedSpeaker {
  heard = [];
  session = null;

  async open(listener) {
    const session = (this.session = { listener, queue: [], played: 0 });
    return {
      enqueue: (samples) => session.queue.push(samples),
      playedSamples: () => session.played,
      close: () => (this.session = null),
    };
  }

  async play(buffers = Infinity) {
    while (this.session && buffers > 0) {
      await nextTurn();
      const samples = this.session?.queue.shift();
      if (!samples) continue;
      buffers--;
      this.heard.push(samples);
      this.session.played += samples.length;
      this.session.listener.onBufferEnded();
    }
  }

  takeStamps() {
    const samples = this.heard.splice(0).flatMap((buffer) => [...buffer]);
    return range(0, samples.length / 1024).map((frame) => samples[frame * 1024 + 512] * 32768);
  }
}

async function listening(frames = 300) {
  const speaker = new SteppedSpeaker();
  const device = await Device.open({ adapt: (platform) => ({ ...platform, speaker }) });
  const editor = await device.dictate('Letter', stamped(range(100, frames)));
  const playing = () => device.engine.player.state.getState().playing;
  return { device, editor, transport: editor.transport, speaker, playing };
}

test('Play at the end starts over, plays every edit without a gap, and stops at the end', async () => {
  const { device, editor, transport, speaker, playing } = await listening();
  await device.record(editor, stamped(range(900, 5)), { at: 95 });
  await transport.seek(Infinity);
  await transport.play();
  await speaker.play();
  expect(speaker.takeStamps()).toEqual([...range(100, 95), ...range(900, 5), ...range(195, 205)]);
  expect([playing(), transport.position()]).toEqual([null, 305]);
});

test('a selection plays alone, and its ends can be set while listening', async () => {
  const { editor, transport, speaker } = await listening();
  await transport.seek(20);
  await transport.play();
  editor.selectAtPlayhead('from');
  await speaker.play(3);
  editor.selectAtPlayhead('to');
  await transport.pause();
  const { from, to } = editor.state.getState().selection;
  expect([from, to]).toEqual([20, editor.state.getState().playhead]);
  speaker.heard = [];
  await transport.play();
  await speaker.play();
  expect(speaker.takeStamps()).toEqual(range(120, to - from));
});

test('taps step through 2x, 4x and 8x, and holding skips 5, 15 and 60 s', async () => {
  const { transport, playing } = await listening(msToFrames(100_000));
  const seen = [];
  for (let tap = 0; tap < 4; tap++) {
    await transport.wind(-1);
    const before = transport.position();
    await transport.skip(-1);
    seen.push([playing().speed, before - transport.position()]);
  }
  expect(seen).toEqual([-2, -4, -8, -2].map((speed, tap) => [speed, msToFrames([5000, 15_000, 60_000, 5000][tap])]));
  await transport.wind(1);
  expect(playing().speed).toBe(2);
});

test('rewinding ends at the start', async () => {
  const { transport, speaker, playing } = await listening();
  await transport.windAt(-8);
  await speaker.play();
  expect([playing(), transport.position()]).toEqual([null, 0]);
});

test('auto-backspace applies on resuming, and not after the playhead was moved', async () => {
  const { device, transport, speaker } = await listening();
  await device.engine.settings.update({ autoBackspaceSec: 1 });
  await transport.seek(100);
  await transport.play();
  expect(transport.position()).toBe(100);
  await speaker.play(2);
  await transport.pause();
  const pausedAt = transport.position();
  await transport.play();
  expect(transport.position()).toBe(pausedAt - 43);
});

test('a call ends playback where it was', async () => {
  const { transport, speaker, playing } = await listening();
  await transport.play();
  await speaker.play(2);
  const position = transport.position();
  speaker.session.listener.onInterrupted();
  expect([playing(), transport.position()]).toEqual([null, Math.round(position)]);
});

test('a preview plays the old version and leaves the playhead', async () => {
  const { device, editor, transport, speaker } = await listening(30);
  await device.record(editor, stamped(range(900, 5)), { at: 5, mode: 'overwrite' });
  await transport.preview(0);
  await speaker.play();
  expect([speaker.takeStamps(), transport.position()]).toEqual([range(100, 30), 10]);
});

test('marks can be jumped between', async () => {
  const { editor, transport } = await listening();
  for (const at of [50, 200]) await transport.seek(at).then(() => editor.marks.add());
  const stops = [];
  for (const direction of [-1, -1, 1, 1, 1])
    await transport.seekMark(direction).then(() => stops.push(transport.position()));
  expect(stops).toEqual([50, 0, 50, 200, 300]);
});

async function sliding() {
  const parts = await listening();
  const { device, transport } = parts;
  const work = [];
  const felt = [];
  const slide = new SlideSwitch(transport, device.clock, {
    record: () => work.push(transport.record()),
    run: (started) => work.push(started),
    onEngage: (action) => felt.push(action),
  });
  const after = async (ms) => {
    await device.clock.advance(ms);
    await Promise.all(work);
  };
  return { ...parts, slide, felt, after, status: () => device.engine.recorder.state.getState().status };
}

test('the slide switch records while held, pauses when let go, rewinds, and listens from there', async () => {
  const { device, editor, slide, felt, after, status, playing, speaker } = await sliding();
  slide.press(0);
  // A thumb that slips a little and then rests still records.
  slide.move(0.4);
  await after(400);
  await device.microphone.say(stamped(range(900, 8)));
  slide.release();
  await after(0);
  expect(status()).toBe('paused');

  slide.press(0);
  slide.move(1);
  await after(0);
  expect([playing().speed, editor.state.getState().frames]).toEqual([-2, 308]);
  await speaker.play(2);
  await after(2000);
  expect(playing().speed).toBe(-4);
  slide.release();
  await after(0);
  expect(playing().kind).toBe('listen');
  expect(playing().from).toBeLessThan(300);
  expect(felt).toEqual(['record', 'rewind', 'listen']);
});

test('a slow slide to Rewind overwrites nothing, and a touch that is taken away starts nothing', async () => {
  const { device, editor, slide, after, playing } = await sliding();
  await editor.setMode('overwrite');
  await editor.transport.seek(200);
  slide.press(0);
  for (const travel of [0.15, 0.3, 0.45, 0.7, 0.3]) {
    slide.move(travel);
    await after(150);
    expect(device.microphone.listener).toBeNull();
  }
  expect(playing().kind).toBe('wind');
  slide.cancel();
  await after(5000);
  expect([playing(), editor.state.getState().versions.length]).toEqual([null, 1]);
});

test('a tap on the slide switch only ends listening, and otherwise works like the Record key', async () => {
  const { transport, slide, after, playing, status } = await sliding();
  await transport.play();
  for (const expected of ['idle', 'starting', 'paused']) {
    slide.press(0);
    slide.release();
    await after(500);
    expect([playing(), status()]).toEqual([null, expected]);
  }
});
