import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../test/support/device';
import { startHeadless } from '../../test/support/headless';

test('the headless command records, edits, lists and exports, and goes on after a bad step', async () => {
  const work = scratchFolder();
  const [mic, to] = [path.join(work, '-mic: "ü".wav'), path.join(work, 'out.WAV')];
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'sine=440:r=48000:d=2', '-ac', '2', mic]);
  const headless = startHeadless(path.join(work, 'data'));
  const script = [
    [{ do: 'undo' }, { ok: false, error: 'not-found' }],
    ['\ufeff{"do":"new","name":" Müller "}\r', { ok: true, name: 'Müller', durationMs: 0, versions: 0 }],
    [
      { do: 'export', to },
      { ok: false, error: 'empty-dictation' },
    ],
    [
      { do: 'record', mic: path.join(work, 'none.wav') },
      { ok: false, error: 'microphone-missing' },
    ],
    [
      { do: 'record', mic: __filename },
      { ok: false, error: 'undecodable', versions: 0 },
    ],
    [
      { do: 'record', mic },
      { ok: true, durationMs: 2020, versions: 1 },
    ],
    [{ do: 'record', mic, atMs: 1000, mode: 'overwrite' }, { durationMs: 3019 }],
    [
      { do: 'record', mic, atMs: 9e9 },
      { durationMs: 5039, versions: 3 },
    ],
    [{ do: 'deleteRange', fromMs: 0, toMs: 1000 }, { durationMs: 4040 }],
    [{ do: 'undo' }, { durationMs: 5039 }],
    [{ do: 'redo' }, { durationMs: 4040 }],
    [
      { do: 'restore', version: 9 },
      { ok: false, error: 'not-found' },
    ],
    [
      { do: 'restore', version: 0 },
      { durationMs: 2020, versions: 5 },
    ],
    ['{"do":', { ok: false, error: 'invalid-input' }],
    [
      { do: 'record', mic, atms: 5 },
      { ok: false, message: expect.stringContaining('atms') },
    ],
    [{ do: 'tag', tags: ['Court'] }, { ok: true }],
    [
      { do: 'list', search: 'mueller', tag: 'court' },
      { dictations: [{ name: 'Müller', durationMs: 2020, tags: ['Court'] }] },
    ],
    [
      { do: 'export', to },
      { ok: true, elapsedMs: expect.any(Number) },
    ],
  ];
  for (const [step, answer] of script) expect(await headless.send(step), JSON.stringify(step)).toMatchObject(answer);
  expect(statSync(to).size).toBeGreaterThan(87 * 2048);

  const second = startHeadless(path.join(work, 'data'));
  expect([await second.next(), await second.end()]).toMatchObject([{ ok: false, error: 'open-elsewhere' }, 1]);
  expect(await headless.end()).toBe(0);
});
