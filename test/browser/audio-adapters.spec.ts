import { openAdapters } from './support/adapters';
import { expect, test } from './support/fixtures';

test('the microphone keeps its level, and hands over all that it heard while the page was busy', async ({ page }) => {
  await openAdapters(page);
  const { seconds, peak } = await page.evaluate(async () => {
    const heard = { seconds: 0, peak: 0 };
    const session = await ports.microphone.open({
      onSamples(samples, rate) {
        heard.seconds += samples.length / rate;
        heard.peak = Math.max(...samples, heard.seconds > 1 ? heard.peak : 0);
      },
    });
    while (heard.seconds === 0) await ports.clock.breathe();
    for (const end = performance.now() + 2000; performance.now() < end;);
    await session.close();
    return heard;
  });
  expect(seconds).toBeGreaterThan(1.5);
  expect(peak).toBeCloseTo(0.316, 1);
});

test('a microphone that goes away interrupts its session once', async ({ page }) => {
  await openAdapters(page);
  await page.evaluate(async () => {
    const ask = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await ask(wanted);
      [globalThis.track] = stream.getTracks();
      return stream;
    };
    globalThis.interruptions = 0;
    await ports.microphone.open({ onSamples() {}, onInterrupted: () => interruptions++ });
    for (let i = 0; i < 2; i++) track.dispatchEvent(new Event('ended'));
  });
  await expect.poll(() => page.evaluate(() => [interruptions, track.readyState])).toEqual([1, 'ended']);
});

for (const access of ['denied', 'missing'] as const) {
  test.describe(() => {
    test.use({ microphoneAccess: access });
    test(`a ${access} microphone is named`, async ({ page }) => {
      await openAdapters(page);
      expect(await page.evaluate(() => ports.microphone.open({}).catch((error) => error.code))).toBe(
        `microphone-${access}`,
      );
    });
  });
}

test('the speaker joins buffers of odd lengths sample for sample', async ({ page }) => {
  await openAdapters(page);
  const heard = await page.evaluate(async () => {
    // Whatever is connected to the loudspeaker goes to a recording worklet instead.
    let context;
    globalThis.AudioContext = class extends AudioContext {
      constructor(options) {
        context = super(options);
      }
    };
    let ended = 0;
    const session = await ports.speaker.open({ onBufferEnded: () => ended++ });
    await context.audioWorklet.addModule('/workers/capture.js');
    const tap = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
    const silence = new ConstantSourceNode(context, { offset: 0 });
    silence.connect(tap);
    silence.start();
    Object.defineProperty(context, 'destination', { value: tap });
    const samples = [];
    tap.port.onmessage = ({ data }) => samples.push(...data.samples);

    for (let i = 1; i <= 8; i++) session.enqueue(new Float32Array(4001).fill(i / 16));
    while (ended < 8 || samples.at(-1) !== 0) await new Promise((resolve) => setTimeout(resolve, 50));
    const sound = samples.map((sample) => Math.round(sample * 16_000) / 1000);
    return sound.slice(sound.indexOf(1), sound.lastIndexOf(8) + 1);
  });
  expect(heard).toHaveLength(8 * 4001);
  expect(heard.findIndex((value, i) => value !== Math.floor(i / 4001) + 1)).toBe(-1);
});
