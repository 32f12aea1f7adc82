import { GuestDevice } from '../../tools/hermes/guest-device';
import { msToFrames } from '@/core/audio/grid';
import { openEngine } from '@/core/engine';
import { filterDictations } from '@/core/library/search';

export default async function dictateAndReopen(given) {
  const { letter, inserted, overwritten, rate } = given.input;
  const device = new GuestDevice(given);
  let engine = await openEngine(device.platform);
  const { id } = await engine.dictations.create('Müller ./. Öz');
  let editor = await engine.editors.open(id);

  async function record(samples, mode, atMs) {
    await editor.setMode(mode);
    await editor.transport.seek(msToFrames(atMs));
    await editor.transport.record();
    await device.say(samples, rate);
    await editor.transport.stop();
  }

  await engine.settings.update({ noiseReduction: false });
  await record(letter, 'insert', 0);
  await record(inserted, 'insert', 1000);
  await engine.settings.update({ quality: 'wav' });
  await record(overwritten, 'overwrite', 3000);
  await editor.transport.seek(msToFrames(2000));
  await editor.marks.add('Absatz ändern');
  editor.select({ from: 0, to: msToFrames(2000) });
  await editor.deleteSelection();
  await editor.undo();
  await engine.tags.add([id], 'Gericht');

  await engine.settings.update({ quality: 'low', noiseReduction: true, voiceActivation: true });
  editor = await engine.editors.open((await engine.dictations.create('Speech')).id);
  await record(given.input.speech, 'insert', 0);
  await engine.close();

  engine = await openEngine(device.platform);
  const found = filterDictations(engine.library.state.getState().dictations, { text: 'MUELLER' });
  editor = await engine.editors.open(id);
  const exports = [
    await engine.exporter.toFile(id, 'm4a'),
    await engine.exporter.toFile(id, 'wav'),
    await engine.exporter.toFile(engine.library.state.getState().dictations[0].id, 'm4a'),
  ];
  const ended = new Promise((resolve) => engine.player.state.subscribe(({ playing }) => playing || resolve()));
  await editor.transport.play();
  await ended;

  const form = engine.presets.edit();
  form.set({ name: 'Office', targetType: 'bucket', bucket: 'office', folder: 'in', filenamePattern: '{name} {tags}' });
  await engine.deliveries.send([id], (await form.save()).id);
  await engine.deliveries.runDue();

  const picked = async ({ path, name }) => ({ ...(await device.platform.files.open(path)), name });
  const imported = await engine.transfers.importAudio(await picked(exports[0]));
  const backup = { path: 'saved.zip', name: 'saved.zip' };
  device.platform.shell = { save: ({ path }) => device.platform.files.move(path, backup.path).then(() => true) };
  await engine.transfers.backUp('Backup');
  await engine.dictations.deleteForGood([imported.id]);
  await engine.transfers.restore(await picked(backup));
  exports.push(await engine.exporter.toFile(imported.id, 'wav'));

  const { versions, redo } = editor.state.getState();
  return {
    found: found.map((dictation) => [dictation.name, engine.library.tagsOf(dictation)[0].label]),
    causes: versions.map(({ cause }) => cause),
    redo: redo.cause,
    jobs: engine.deliveries.state.getState().jobs.map((job) => job.lastError ?? job.receipt.remoteName),
    exports,
    heard: device.heard,
    notices: engine.notices.state.getState().notices,
  };
}
