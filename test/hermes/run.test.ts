import { expect, test } from 'vitest';
import * as grid from '@/core/audio/grid';
import { runOnHermes } from '../../tools/hermes/run';

const entry = 'test/hermes/sample-entry.ts';
const input = { name: 'Müller 🎙\n"', samples: Float32Array.of(9, 0.25, -1).subarray(1) };

test('an async entry with libraries runs on Hermes, and text and samples travel both ways', async () => {
  expect(await runOnHermes(entry, input)).toEqual({
    name: input.name,
    doubled: Float32Array.of(0.5, -2),
    grid: JSON.parse(JSON.stringify(grid)),
    engine: 'object',
  });
});

test('an entry that throws or never ends is an error', async () => {
  await expect(runOnHermes(entry, { name: 1 })).rejects.toThrow(/On Hermes/);
  await expect(runOnHermes(entry, { ...input, hang: true })).rejects.toThrow(/never happens/);
});
