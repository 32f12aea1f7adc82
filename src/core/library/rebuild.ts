import { History } from '../editing/history';
import type { Parts } from '../parts';
import { salvageTake } from '../takes/salvage';
import { parseTakeFileName, TAKES_FOLDER, type Take } from '../takes/take';
import { blankDictation } from './dictation';
import { defaultName } from './names';

/**
 * After the database was lost, makes a dictation of each group of takes, in the order in which they were recorded.
 * Each group is one commit and the chore is struck off last, so a rebuild that is interrupted goes on at the next launch.
 */
export async function rebuildLibrary(parts: Parts, recoveredWord: string, repaired: boolean): Promise<void> {
  const { store, library, notices, platform } = parts;
  if ((await store.read(`SELECT 1 FROM chores WHERE name = 'adopt-takes'`)).length === 0) return;

  const known = new Set(await store.readJson<string[]>('SELECT json_group_array(id) FROM takes'));
  const files = (await platform.files.list(TAKES_FOLDER)).flatMap(({ name }) => parseTakeFileName(name) ?? []);
  const groups = new Map<string, Take[]>();
  for (const file of files.filter(({ id }) => !known.has(id)).sort((a, b) => a.createdAt - b.createdAt)) {
    const take = await salvageTake(platform.files, file);
    if (take) groups.set(file.dictationId, [...(groups.get(file.dictationId) ?? []), take]);
  }

  for (const [id, takes] of groups) {
    const { createdAt } = takes[0]!;
    if (!library.find(id)) {
      await library.change(() => ({ put: [blankDictation(id, defaultName(recoveredWord, createdAt), createdAt)] }));
    }
    const history = await History.load(id, { store, library, clock: platform.clock });
    const added = takes.map(({ id: takeId, frames }) => ({ takeId, offset: 0, frames }));
    await history.append({ cause: 'record', at: history.frames, removed: 0, added, restoredFrom: null }, takes);
  }
  await store.commit([[`DELETE FROM chores WHERE name = 'adopt-takes'`]]);
  if (repaired || groups.size > 0) notices.post({ kind: 'library-rebuilt', dictations: groups.size });
}
