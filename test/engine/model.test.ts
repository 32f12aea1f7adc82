import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slicesOf } from '@/core/editing/timeline';
import { Device } from '../support/device';
import { LOCAL_BUCKET, savePreset } from '../support/sending';
import { expectNoOrphans, filesIn, range, stamped, stampsInWave, stampsOf } from '../support/stamps';
import { backUpTo, importFile, restoreFile } from '../transfer/material';

/** A dictation as plain arrays: each version is its frames' stamps, and a mark is the stamp that it stands on. */
class Model {
  versions = [];
  undoStack = [];
  redoStack = [];
  current = null;
  marks = new Map();
  tags = [];
  deleted = false;

  get audio() {
    return this.current?.audio ?? [];
  }

  edit(audio) {
    if (this.current) this.undoStack.push(this.current);
    this.redoStack = [];
    this.versions.push((this.current = { audio }));
  }

  step(from, to) {
    if (from.length === 0) return;
    to.push(this.current);
    this.current = from.pop();
  }
}

function expectMarks(marks, model) {
  expect(marks.map(({ at, note }) => [at, note])).toEqual(
    model.audio.flatMap((stamp, at) => (model.marks.has(stamp) ? [[at, model.marks.get(stamp)]] : [])),
  );
}

const ACTIONS = {
  async record({ device, editor, model, fresh }, { a, b }, mode = 'insert') {
    const take = fresh(1 + (b % 12));
    const markAt = b % 5;
    await editor.setMode(mode);
    await editor.transport.seek(a);
    await editor.transport.record();
    await device.microphone.say(stamped(take.slice(0, markAt)));
    if (markAt < take.length && b % 2) {
      await editor.marks.add('spoken');
      model.marks.set(take[markAt], 'spoken');
    }
    await device.microphone.say(stamped(take.slice(markAt)));
    model.edit(model.audio.toSpliced(a, mode === 'overwrite' ? take.length : 0, ...take));
    expectMarks(editor.marks.withOpenTake(editor.state.getState().marks), model);
    await editor.transport.stop();
  },
  overwrite: (world, numbers) => ACTIONS.record(world, numbers, 'overwrite'),
  async deleteRange({ editor, model }, { a, b }) {
    editor.select({ from: a + (b % 9), to: a });
    await editor.deleteSelection();
    if (b % 9 && a < model.audio.length) model.edit(model.audio.toSpliced(a, b % 9));
  },
  async undo({ editor, model }) {
    await editor.undo();
    model.step(model.undoStack, model.redoStack);
  },
  async redo({ editor, model }) {
    await editor.redo();
    model.step(model.redoStack, model.undoStack);
  },
  async restore({ editor, model }, { a }) {
    if (!model.current) return;
    const index = a % model.versions.length;
    await editor.restore(editor.state.getState().versions[index].number);
    model.edit(model.versions[index].audio);
  },
  async mark({ editor, model }, { a, b }) {
    if (model.audio.length === 0) return;
    await editor.transport.seek(a);
    await editor.marks.add(`note ${b}`);
    model.marks.set(model.audio[Math.min(a, model.audio.length - 1)], `note ${b}`);
  },
  async unmark({ editor, model }, { a }) {
    const { marks } = editor.state.getState();
    const mark = marks[a % marks.length];
    if (!mark) return;
    await editor.marks.remove(mark.id);
    model.marks.delete(model.audio[mark.at]);
  },
  async clearHistory({ device, editor, model }) {
    await device.engine.dictations.clearHistory(editor.dictationId);
    if (model.current) Object.assign(model, { versions: [model.current], undoStack: [], redoStack: [] });
  },
  restart: ({ device }) => device.restart(),
  async create({ device, models }) {
    models.set((await device.dictate('Letter')).dictationId, new Model());
  },
  async duplicate({ device, editor, model, models }) {
    const { id } = await device.engine.dictations.duplicate(editor.dictationId);
    models.set(id, Object.assign(new Model(), structuredClone(model), { deleted: false }));
  },
  async tag({ device, editor, model }, { a }) {
    model.tags = [`tag ${a % 3}`];
    await device.engine.tags.set(editor.dictationId, model.tags);
  },
  rename: ({ device, editor }, { a }) => device.engine.dictations.rename(editor.dictationId, `Name ${a}`),
  setDetails: ({ device, editor }, { a }) => device.engine.dictations.setDetails(editor.dictationId, { note: `${a}` }),
  async continueInNewPart({ device, editor, model, models }) {
    const { id } = await device.engine.dictations.continueInNewPart(editor.dictationId);
    models.set(id, Object.assign(new Model(), { tags: model.tags }));
  },
  async exportAndImport({ device, editor, model, models }) {
    if (model.audio.length === 0) return;
    const { id } = await importFile(device, await device.export(editor, 'wav'));
    const imported = new Model();
    imported.edit(await stampsOf(device.engine, (await device.engine.histories.read(id)).soundOf()));
    expect(imported.audio).toEqual(model.audio);
    models.set(id, imported);
  },
  async send({ device, editor, model }) {
    if (model.audio.length === 0) return;
    const { deliveries, presets } = device.engine;
    const preset = presets.default ?? (await savePreset(device, { ...LOCAL_BUCKET, format: 'wav' }));
    const [id] = await deliveries.send([editor.dictationId], preset.id);
    await deliveries.runDue();
    const file = path.join(device.folder, 'buckets', LOCAL_BUCKET.bucket, deliveries.find(id).receipt.remoteName);
    expect(stampsInWave(readFileSync(file))).toEqual(model.audio);
  },
  /** To a new device, and back over the library itself. */
  async backUpAndRestore({ device, models }) {
    const { file } = await backUpTo(device, path.join(device.folder, 'backup.zip'));
    const other = await Device.open();
    await restoreFile(other, file);
    for (const [id, model] of models) await expectLikeModel(other, id, model, { allVersions: true });
    await other.close();
    expect(await restoreFile(device, file)).toMatchObject({ added: 0, copies: 0, present: models.size });
  },
  async toggleDeleted({ device, editor, model }) {
    model.deleted = !model.deleted;
    await device.engine.dictations[model.deleted ? 'delete' : 'undelete']([editor.dictationId]);
  },
  async deleteForGood({ device, editor, models }) {
    await device.engine.dictations.deleteForGood([editor.dictationId]);
    models.delete(editor.dictationId);
  },
};

async function expectLikeModel({ engine }, id, model, { allVersions }) {
  const { history, state } = await engine.editors.get(id);
  const { versions, undo, redo, marks, frames } = state.getState();
  const dictation = engine.library.get(id);
  expect(await stampsOf(engine, history.soundOf())).toEqual(model.audio);
  expect([frames, dictation.frames, versions.length]).toEqual([model.audio.length, frames, model.versions.length]);
  expect([!!undo, !!redo]).toEqual([model.undoStack.length > 0, model.redoStack.length > 0]);
  const uses = await engine.store.read('SELECT takeId, currentFrames FROM takeUses WHERE dictationId = ?', id);
  for (const { takeId, currentFrames } of uses) {
    const heard = slicesOf(history.soundOf().timeline).filter((slice) => slice.takeId === takeId);
    expect(currentFrames).toBe(heard.reduce((sum, slice) => sum + slice.frames, 0));
  }
  expectMarks(marks, model);
  expect([engine.library.tagsOf(dictation).map(({ label }) => label), !!dictation.deletedAt]).toEqual([
    model.tags,
    model.deleted,
  ]);
  for (const [index, version] of (allVersions ? versions : []).entries()) {
    expect(await stampsOf(engine, history.soundOf(version))).toEqual(model.versions[index].audio);
  }
}

async function run(steps) {
  const device = await Device.open();
  const models = new Map();
  let nextStamp = 100;
  const fresh = (count) => range((nextStamp += count) - count, count);
  for (const step of steps) {
    if (models.size === 0) await ACTIONS.create({ device, models });
    const [id, model] = [...models][step.which % models.size];
    await ACTIONS[step.action]({ device, editor: await device.engine.editors.get(id), model, models, fresh }, step);
    for (const [id, model] of models) await expectLikeModel(device, id, model, { allVersions: false });
  }
  expect(device.notices).toEqual([]);
  await device.restart();
  for (const [id, model] of models) await expectLikeModel(device, id, model, { allVersions: true });
  await expectNoOrphans(device);
  await device.engine.dictations.deleteForGood([...models.keys()]);
  expect(filesIn(device.folder, 'takes')).toEqual([]);
  await device.close();
}

function holds(actions, seed) {
  const step = fc.record({ action: fc.constantFrom(...actions), which: fc.nat(9), a: fc.nat(40), b: fc.nat(99) });
  const steps = fc.array(fc.noBias(step), { minLength: 10, maxLength: 60, size: 'max' });
  return fc.assert(fc.asyncProperty(steps, run), { seed, numRuns: process.env.THOROUGH ? 300 : 15 });
}

const EDITS = [
  'record',
  'record',
  'overwrite',
  'deleteRange',
  'undo',
  'undo',
  'redo',
  'restore',
  'mark',
  'unmark',
  'restart',
];

test('edits, marks, undo, redo and restore agree with plain arrays, across restarts', () => holds(EDITS, 2));

test("no action changes another dictation's audio, and deleting everything leaves none behind", () =>
  holds([...EDITS, ...Object.keys(ACTIONS)], 3));
