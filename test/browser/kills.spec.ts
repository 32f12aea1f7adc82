import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from './support/fixtures';
import { button, exportRow, newDictation, press, record, setPlayhead } from './support/screens';
import { soundFile } from './support/sounds';

const moments = fc.sample(fc.noBias(fc.integer({ min: 0, max: 2500 })), {
  seed: 7,
  numRuns: process.env.THOROUGH ? 20 : 2,
});

/** Tells when the first sample was spoken, from the first buffer that the microphone hands over. */
function noteFirstSample() {
  window.firstSampleAt = new Promise((resolve) => {
    window.AudioWorkletNode = class extends AudioWorkletNode {
      constructor(context, ...rest) {
        super(context, ...rest);
        const onBuffer = ({ data }) => resolve(Date.now() - (1000 * data.samples.length) / context.sampleRate);
        this.port.addEventListener('message', onBuffer);
      }
    };
  });
}

/** The current version, as another decoder hears its export. */
async function exported(app) {
  const format = await exportRow(app.page);
  const { path } = await app.download(() => format.click());
  await expect(button(app.page, 'Record')).toBeVisible();
  const samples = execFileSync('ffmpeg', ['-v', 'error', '-i', path, '-f', 's16le', '-'], { maxBuffer: Infinity });
  return { ms: samples.length / 2 / 44.1, hash: createHash('md5').update(samples).digest('hex') };
}

test.use({ microphone: soundFile('0.5*sin(900*t)*sin(9*t)', 7) });

test(`${moments.length} kills in mid-take each lose at most 0.5 s, change no version and are told once`, async ({
  app,
}) => {
  test.setTimeout(60_000 * moments.length);
  const notice = () => app.page.getByText('Recording recovered');
  await app.page.goto('/');
  await newDictation(app.page);
  await record(app.page, 2);
  const recorder = app.page.url();
  const first = await exported(app);
  const losses: number[] = [];

  for (const afterMs of moments) {
    await setPlayhead(app.page, 1);
    await app.page.evaluate(noteFirstSample);
    await press(app.page, 'Record');
    const startedAt = await app.page.evaluate(() => window.firstSampleAt);
    await sleep(afterMs);
    const spokenMs = (await app.kill()) - startedAt;

    await app.restart(recorder);
    await expect(button(app.page, 'Record')).toBeVisible();
    const told = await notice().count();
    await app.page.reload();
    const keptMs = (await exported(app)).ms - first.ms;
    expect(told, 'notices at the first launch').toBe(keptMs > 0 ? 1 : 0);
    await expect(notice()).toBeHidden();
    losses.push(Math.round(spokenMs - keptMs));
    expect.soft(losses.at(-1), `lost by a kill after ${afterMs} ms`).toBeLessThanOrEqual(500);

    if (keptMs > 0) await press(app.page, 'Undo');
    expect(await exported(app)).toEqual(first);
  }
  console.log(`${losses.length} kills lost ${Math.max(...losses)} ms at most: ${losses.join(', ')}.`);
});
