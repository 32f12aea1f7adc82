import { cpSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { Device, scratchFolder } from '../support/device';
import { expectEachDeliveredOnce } from '../support/sending';
import { expectNoOrphans, filesIn } from '../support/stamps';
import { Faults } from './faulty-platform';
import { observe } from './observe';
import { fillLibrary, OPERATIONS } from './operations';

const KINDS = [
  { code: 'storage-failed' },
  { code: 'storage-failed', lasting: true },
  { code: 'storage-full' },
  { code: 'storage-full', lasting: true },
  { crash: true },
];

let cases = 0;
afterAll(() => console.log(`The fault sweep ran ${cases} cases.`));

async function afterRelaunch(folder) {
  const device = await new Device(folder).launch();
  try {
    expect(device.notices.filter(({ error }) => error)).toEqual([]);
    await expectNoOrphans(device);
    expect(filesIn(folder, 'exports')).toEqual([]);
    await expectEachDeliveredOnce(device);
    return await observe(device.engine);
  } finally {
    await device.close();
  }
}

/** Runs the operation on a copy of `start` with one fault, and tells what the user saw and what a relaunch finds. */
async function attempt(start, { run }, { crash, ...fault }) {
  const [folder, crashInto] = [`${start}-run`, `${start}-crash`];
  for (const used of [folder, crashInto]) rmSync(used, { recursive: true, force: true });
  cpSync(start, folder, { recursive: true });
  const faults = new Faults(folder);
  const device = new Device(folder, faults.adapt);
  if (run) await device.launch();
  faults.arm({ ...fault, crashInto });
  const error = await (run ? run(device) : device.launch()).then(
    () => device.notices.findLast((notice) => notice.error)?.error,
    (thrown) => thrown,
  );
  const { writes } = faults;
  const shown = device.engine && (await observe(device.engine));
  await device.close();
  return { writes, error, shown, stored: await afterRelaunch(crash ? crashInto : folder) };
}

/** An interrupted take may be shorter than the whole one, and must be a prefix of it in the right place. */
function withTakeCutTo(stored, before, after, { at, mode }) {
  const old = before.dictations.Letter.audio[before.dictations.Letter.current];
  const whole = after.dictations.Letter.audio.at(-1).slice(at, at + 12);
  const got = stored.dictations.Letter.audio.at(-1);
  const length = whole.findIndex((stamp, index) => got[at + index] !== stamp);
  const audio = old.toSpliced(at, mode === 'overwrite' ? length : 0, ...whole.slice(0, length));
  const { marks } = stored.dictations.Letter;
  const Letter = {
    ...after.dictations.Letter,
    audio: [...before.dictations.Letter.audio, audio],
    frames: audio.length,
    marks,
  };
  return { ...after, dictations: { ...after.dictations, Letter } };
}

test.each(Object.entries(OPERATIONS))('%s survives the failure of each write', async (_, operation) => {
  const start = path.join(scratchFolder(), 'start');
  const device = await Device.open({ folder: start });
  await fillLibrary(device);
  await operation.prepare?.(device);
  const before = operation.run && (await observe(device.engine));
  await device.close();
  mkdirSync(start, { recursive: true });

  const { writes, stored: after } = await attempt(start, operation, {});
  expect(writes).toBeGreaterThan(0);
  for (let at = 0; at < writes; at++) {
    for (const kind of KINDS) {
      const { error, shown, stored } = await attempt(start, operation, { ...kind, at });
      const label = JSON.stringify({ ...kind, at });
      const unchanged = isDeepStrictEqual(stored, before);
      if (!unchanged && !isDeepStrictEqual(stored, after)) {
        expect(stored, label).toEqual(operation.take ? withTakeCutTo(stored, before, after, operation.take) : after);
      }
      cases++;
      if (kind.crash || !operation.run) continue;
      if (!isDeepStrictEqual(stored, after)) expect(error?.code, `${label} names its cause`).toBe(kind.code);
      // Nothing shows as saved that is not. A take that could not be saved is only found by the relaunch.
      if (!operation.take || !isDeepStrictEqual(shown, before)) expect(shown, label).toEqual(stored);
    }
  }
});
