import { History } from '../editing/history';
import type { Engine } from '../engine';
import { blankDictation, type Dictation } from '../library/dictation';
import { defaultName } from '../library/names';
import type { Parts } from '../parts';
import { salvageTake } from '../takes/salvage';
import { listTakeFiles, takeFromRow, type Take, type TakeFile, type TakeRow } from '../takes/take';

const hasLostHistory = ({ version, nextVersion }: Dictation) => version === null && nextVersion > 0;

/**
 * Gives the audio that a new database does not know back to its dictations, and tags those for the user to check.
 * Each step can be repeated and the chore is struck off last, so a rebuild that is interrupted goes on at the next launch.
 */
export async function rebuildLibrary(engine: Engine, recoveredWord: string, repaired: boolean): Promise<void> {
  const { store, library, notices, platform } = engine;
  if ((await store.read(`SELECT 1 FROM chores WHERE name = 'adopt-takes'`)).length === 0) return;

  const unsentFiles = await engine.deliveries.keepFilesOfLostJobs();
  const groups = await strayTakes(engine);
  const missing = [...groups].filter(([id]) => !library.find(id));
  if (missing.length > 0) {
    await library.change(() => ({ put: missing.map(([id, takes]) => blankDictation(id, '', takes[0]!.createdAt)) }));
  }
  const nameless = library.everything.filter(({ name }) => name === '').map(({ id }) => id);
  const toCheck = [...new Set([...nameless, ...groups.keys()])];
  if (toCheck.length > 0) {
    await engine.tags.add(toCheck, recoveredWord);
    const named = (it: Dictation) => ({ ...it, name: defaultName(recoveredWord, it.createdAt) });
    await library.change(() => ({ put: nameless.map((id) => named(library.get(id))) }));
  }
  for (const [id, takes] of groups) {
    const history = await History.load(id, { store, library, clock: platform.clock });
    const added = takes.map(({ id: takeId, frames }) => ({ takeId, offset: 0, frames }));
    await history.append({ cause: 'record', at: history.frames, removed: 0, added, restoredFrom: null }, takes);
  }
  await store.commit([[`DELETE FROM chores WHERE name = 'adopt-takes'`]]);
  if (repaired || toCheck.length + unsentFiles > 0) {
    notices.post({ kind: 'library-rebuilt', dictations: toCheck.length, tag: recoveredWord, unsentFiles });
  }
}

/** By dictation, the takes that it has to get back, in the order in which they were recorded. */
async function strayTakes({ store, library, platform }: Parts): Promise<Map<string, Take[]>> {
  const known = new Set(await store.readJson<string[]>('SELECT json_group_array(id) FROM takes'));
  const filesOf = new Map<string, TakeFile[]>(library.everything.filter(hasLostHistory).map(({ id }) => [id, []]));
  for (const file of await listTakeFiles(platform.files)) {
    if (!filesOf.get(file.dictationId)?.push(file)) filesOf.set(file.dictationId, [file]);
  }

  const groups = new Map<string, Take[]>();
  for (const [id, files] of filesOf) {
    const takes: Take[] = [];
    for (const file of files) {
      const take = !known.has(file.id) && (await salvageTake(platform.files, file));
      if (take) takes.push(take);
    }
    const dictation = library.find(id);
    // A deleted dictation lives on in the names of the files that its duplicates use.
    if (dictation ? hasLostHistory(dictation) : takes.length > 0) {
      const shared = await store.read<TakeRow>(
        `SELECT * FROM takes WHERE state = 'saved'
          AND id IN (SELECT value FROM json_each(?) UNION SELECT takeId FROM takeUses WHERE dictationId = ?)`,
        JSON.stringify(files.map((file) => file.id)),
        id,
      );
      takes.push(...shared.map(takeFromRow));
    }
    takes.sort((a, b) => a.createdAt - b.createdAt);
    if (takes.length > 0) groups.set(id, takes);
  }
  return groups;
}
