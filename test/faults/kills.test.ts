import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { framesToMs } from '@/core/audio/grid';
import { addedFrames } from '@/core/editing/version';
import { Device, scratchFolder } from '../support/device';
import { startHeadless } from '../support/headless';
import { expectNoOrphans } from '../support/stamps';
import { observe } from './observe';
import { voice } from './operations';

const kill = fc.record({
  afterMs: fc.integer({ min: 0, max: 2000 }),
  mode: fc.constantFrom('insert', 'overwrite'),
  quality: fc.constantFrom('standard', 'low', 'wav'),
  voiceActivation: fc.boolean(),
});
const kills = fc.sample(fc.noBias(kill), { seed: 6, numRuns: process.env.THOROUGH ? 100 : 5 });

let worstLossMs = 0;
afterAll(() => console.log(`${kills.length} kills lost ${Math.round(worstLossMs)} ms at most.`));

test.each(kills)(
  'SIGKILL $afterMs ms into a take ($mode, $quality) loses at most 0.5 s',
  async ({ afterMs, mode, ...settings }) => {
    const mic = path.join(scratchFolder(), 'mic.wav');
    execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'aevalsrc=0.5*sin(900*t)*sin(9*t):d=30', mic]);
    const device = await Device.open({ settings });
    const { dictationId } = await device.dictate('Letter', voice(100), voice(20, 9));
    const before = (await observe(device.engine)).dictations.Letter.audio;
    await device.close();

    const headless = startHeadless(device.folder);
    await headless.send({ do: 'open', name: 'Letter' });
    expect(await headless.send({ do: 'record', mic, atMs: 500, mode, realtime: true })).toEqual({ event: 'recording' });
    const start = performance.now();
    await sleep(afterMs);
    const spokenMs = performance.now() - start;
    await headless.kill();

    await device.launch();
    const { audio } = (await observe(device.engine)).dictations.Letter;
    expect(audio.slice(0, before.length)).toEqual(before);
    const recovered = audio.length > before.length ? (await device.engine.histories.read(dictationId)).current : null;
    if (recovered) expect(recovered).toMatchObject({ cause: mode, at: 22 });
    const lossMs = spokenMs - (recovered ? framesToMs(addedFrames(recovered)) : 0);
    worstLossMs = Math.max(worstLossMs, lossMs);
    expect(lossMs).toBeLessThanOrEqual(500);
    await expectNoOrphans(device);
  },
);
