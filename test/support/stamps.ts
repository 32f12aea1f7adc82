import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect } from 'vitest';
import { slicesOf } from '@/core/editing/timeline';
import { TakeReader } from '@/core/takes/take-reader';

export const range = (first, count) => Array.from({ length: count }, (_, index) => first + index);

/** Sound in which every frame is one steady 16-bit value, its stamp, so that a test can tell which frame is where. */
export function stamped(stamps) {
  return Float32Array.from({ length: stamps.length * 1024 }, (_, index) => stamps[index >> 10] / 32768);
}

/** Reads a version as playback does, and fails on damage. A PCM frame gives its stamp, an AAC frame its packet. */
export function stampsOf(engine, sound) {
  const fail = (take, frames) => expect.fail(`${take.path} is damaged at ${JSON.stringify(frames)}`);
  return TakeReader.use(engine.platform.files, fail, async (reader) => {
    const stamps = [];
    for (const { takeId, offset, frames } of slicesOf(sound.timeline)) {
      const take = sound.takes.get(takeId);
      for (const frame of range(offset, frames)) {
        const bytes = Buffer.from(await reader.bytes(take, take.format === 'aac' ? frame + 1 : frame, 1));
        stamps.push(take.format === 'aac' ? bytes.toString('base64') : bytes.readInt16LE(1024));
      }
    }
    return stamps;
  });
}

export const stampsInWave = (wave) =>
  Array.from({ length: wave.readUInt32LE(wave.indexOf('data') + 4) / 2048 }, (_, frame) =>
    wave.readInt16LE(wave.indexOf('data') + 8 + frame * 2048 + 1024),
  );

export const currentStamps = (engine, editor) => stampsOf(engine, editor.history.soundOf());

export function filesIn(folder, name) {
  return readdirSync(folder).includes(name) ? readdirSync(path.join(folder, name)).sort() : [];
}

/** Every take's file has its row, every row its file, and a version uses each. */
export async function expectNoOrphans({ engine, folder }) {
  const rows = await engine.store.read(
    'SELECT path, state, (SELECT count(*) FROM takeUses WHERE takeId = id) AS uses FROM takes ORDER BY path',
  );
  expect(filesIn(folder, 'takes').map((name) => `takes/${name}`)).toEqual(rows.map((row) => row.path));
  expect(rows.filter(({ state, uses }) => state !== 'saved' || uses === 0)).toEqual([]);
}
