import { loadMarks, placeMarks } from '@/core/editing/marks';
import { stampsOf } from '../support/stamps';

/** All that a user could find out about the library, with every version read in full. Ids and times are left out. */
export async function observe(engine) {
  const { dictations, deleted, tags } = engine.library.state.getState();
  const seen = {};
  for (const dictation of [...dictations, ...deleted]) {
    const history = await engine.histories.read(dictation.id);
    const { versions, current, redo } = history.state.getState();
    const marks = placeMarks(await loadMarks(engine.store, dictation.id), history.soundOf());
    const audio = [];
    for (const version of versions) audio.push(await stampsOf(engine, history.soundOf(version)));
    seen[dictation.name] = {
      audio,
      current: versions.indexOf(current),
      redo: versions.indexOf(redo),
      frames: dictation.frames,
      marks: marks.map(({ at, note }) => [at, note]),
      tags: engine.library.tagsOf(dictation).map(({ label }) => label),
      details: dictation.details,
      deleted: dictation.deletedAt !== null,
    };
  }
  const presets = engine.presets.all.map(({ name, config, isDefault, hostKey }) => ({
    name,
    config,
    isDefault,
    hostKey,
  }));
  const { jobs } = engine.deliveries.state.getState();
  return {
    dictations: seen,
    presets,
    jobs: jobs.map(({ facts, version, presetName }) => [facts.name, version, presetName]),
    cancelledJobs: jobs.filter(({ status }) => status === 'cancelled').length,
    tags: tags.map(({ label }) => label),
    settings: engine.settings.values,
  };
}
