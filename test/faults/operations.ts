import { cpSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PLAIN } from '../support/device';
import { LOCAL_BUCKET, savePreset } from '../support/sending';
import { range, stamped } from '../support/stamps';
import { audioFile, backUpTo, importFile, restoreFile } from '../transfer/material';
import { ruinPage } from './harm';

export const voice = (frames, pitch = 20) =>
  Float32Array.from({ length: frames * 1024 }, (_, i) => 0.3 * Math.sin(i / pitch));

const find = ({ engine }, name) => {
  const { dictations, deleted } = engine.library.state.getState();
  return [...dictations, ...deleted].find((dictation) => dictation.name === name).id;
};
const letter = (device) => device.engine.editors.get(find(device, 'Letter'));
const firstTag = ({ engine }) => engine.library.state.getState().tags[0].id;

/** A library with both formats, a redo, a mark, a tag, a duplicate and a deleted dictation. */
export async function fillLibrary(device) {
  const { engine } = device;
  const editor = await device.dictate('Letter', stamped(range(100, 8)));
  await engine.dictations.duplicate(editor.dictationId);
  await engine.settings.update({ quality: 'low' });
  await device.record(editor, voice(8), { at: 4 });
  await engine.settings.update(PLAIN);
  await device.record(editor, stamped(range(200, 4)), { at: 6, mode: 'overwrite' });
  await device.record(editor, stamped([300]));
  await editor.undo();
  await editor.transport.seek(11);
  await editor.marks.add('Paragraph');
  await engine.tags.set(editor.dictationId, ['Court']);
  await engine.dictations.delete([(await device.dictate('Old', stamped([400, 401]))).dictationId]);
}

const take = (quality, mode, samples) => ({
  take: { mode, at: 2 },
  prepare: (device) => device.engine.settings.update({ quality }),
  run: async (device) => device.record(await letter(device), samples, { at: 2, mode }),
});

/** Leaves the folder as a kill in mid-take does. */
async function killInMidTake(device) {
  const editor = await letter(device);
  await editor.transport.seek(2);
  await editor.transport.record();
  await device.microphone.say(stamped(range(600, 5)));
  const frozen = `${device.folder}-frozen`;
  cpSync(device.folder, frozen, { recursive: true });
  await device.close();
  rmSync(device.folder, { recursive: true });
  cpSync(frozen, device.folder, { recursive: true });
  rmSync(frozen, { recursive: true });
}

const addPreset = (device) => savePreset(device, LOCAL_BUCKET);

const firstJob = (deliveries) => deliveries.state.getState().jobs[0].id;

/** The job fails because its audio is away for the moment. */
async function failAJob(device) {
  const { deliveries } = device.engine;
  const takes = path.join(device.folder, 'takes');
  const preset = await addPreset(device);
  renameSync(takes, `${takes}-away`);
  await deliveries.send([find(device, 'Letter')], preset.id);
  await deliveries.runDue();
  renameSync(`${takes}-away`, takes);
}

async function withFirstMark(device, change) {
  const { marks } = await letter(device);
  await change(marks, marks.placed()[0].id);
}

/** The backup then has a dictation, a version, a tag, a setting and a preset that the library lacks. */
async function backUpAndMoveOn(device) {
  const { engine, folder } = device;
  const preset = await savePreset(device, { ...LOCAL_BUCKET, name: 'Archive' });
  await engine.settings.update({ language: 'de' });
  await backUpTo(device, path.join(folder, 'backup.zip'));
  await engine.dictations.deleteForGood([find(device, 'Old')]);
  await engine.dictations.clearHistory(find(device, 'Letter'));
  await engine.tags.remove(firstTag(device));
  await engine.presets.remove(preset.id);
  await engine.store.commit([[`DELETE FROM settings WHERE key = 'language'`]]);
  await device.restart();
}

/** Without `run`, the operation is the launch itself. */
export const OPERATIONS = {
  'insert PCM': take('wav', 'insert', stamped(range(500, 12))),
  'overwrite with AAC': take('standard', 'overwrite', voice(12, 9)),
  'delete a range': {
    async run(device) {
      const editor = await letter(device);
      editor.select({ from: 3, to: 9 });
      await editor.deleteSelection();
    },
  },
  undo: { run: async (device) => (await letter(device)).undo() },
  redo: { run: async (device) => (await letter(device)).redo() },
  restore: { run: async (device) => (await letter(device)).restore(0) },
  mark: { run: async (device) => (await letter(device)).marks.add('End') },
  'note on a mark': { run: (device) => withFirstMark(device, (marks, id) => marks.setNote(id, 'Heading')) },
  'remove a mark': { run: (device) => withFirstMark(device, (marks, id) => marks.remove(id)) },
  'default job details': { run: ({ engine }) => engine.settings.setDefaultDetails({ author: 'AB' }) },
  create: { run: ({ engine }) => engine.dictations.create('New') },
  rename: { run: (device) => device.engine.dictations.rename(find(device, 'Letter'), 'Renamed') },
  'job details': { run: (device) => device.engine.dictations.setDetails(find(device, 'Letter'), { author: 'AB' }) },
  duplicate: { run: (device) => device.engine.dictations.duplicate(find(device, 'Letter')) },
  delete: { run: (device) => device.engine.dictations.delete([find(device, 'Letter')]) },
  undelete: { run: (device) => device.engine.dictations.undelete([find(device, 'Old')]) },
  'delete for good': { run: (device) => device.engine.dictations.deleteForGood([find(device, 'Letter')]) },
  'clear history': { run: (device) => device.engine.dictations.clearHistory(find(device, 'Letter')) },
  tag: { run: (device) => device.engine.tags.set(find(device, 'Letter'), ['Clinic', 'Court']) },
  'rename a tag': { run: (device) => device.engine.tags.rename(firstTag(device), 'Appeal') },
  'remove a tag': { run: (device) => device.engine.tags.remove(firstTag(device)) },
  settings: { run: ({ engine }) => engine.settings.update({ quality: 'high', language: 'de' }) },
  export: { run: async (device) => device.export(await letter(device), 'm4a') },
  'save a preset': { prepare: addPreset, run: (device) => savePreset(device, { ...LOCAL_BUCKET, isDefault: true }) },
  'remove a preset': { prepare: addPreset, run: ({ engine: { presets } }) => presets.remove(presets.default.id) },
  send: {
    prepare: addPreset,
    async run(device) {
      const { deliveries, presets } = device.engine;
      await deliveries.send([find(device, 'Letter (2)')], presets.default.id);
      await deliveries.runDue();
    },
  },
  'cancel a job': { prepare: failAJob, run: ({ engine: { deliveries } }) => deliveries.cancel(firstJob(deliveries)) },
  'retry a job': {
    prepare: failAJob,
    run: ({ engine: { deliveries } }) => deliveries.retry([firstJob(deliveries)]).then(() => deliveries.runDue()),
  },
  'clear the history that a job needs': {
    async prepare(device) {
      await failAJob(device);
      await device.record(await letter(device), stamped([700]));
    },
    run: (device) => device.engine.dictations.clearHistory(find(device, 'Letter')),
  },
  'import audio': {
    prepare: ({ folder }) => audioFile(folder, 'Memo.wav', 0.3),
    run: (device) => importFile(device, path.join(device.folder, 'Memo.wav')),
  },
  'back up': { run: (device) => backUpTo(device, path.join(device.folder, 'backup.zip')) },
  'restore a backup': {
    prepare: backUpAndMoveOn,
    run: (device) => restoreFile(device, path.join(device.folder, 'backup.zip')),
  },
  'first launch': { prepare: (device) => device.close().then(() => rmSync(device.folder, { recursive: true })) },
  'recover a take': { prepare: killInMidTake },
  'repair a database with a bad page': {
    prepare: (device) => device.engine.store.onDamage().then(() => ruinPage(device, 'versions')),
  },
  'rebuild a damaged database': {
    prepare: (device) =>
      device.close().then(() => writeFileSync(path.join(device.folder, 'library.db'), 'x'.repeat(9000))),
  },
};
