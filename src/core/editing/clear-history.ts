import { paceOf } from '../pace';
import type { Parts } from '../parts';
import type { Statement } from '../ports/database';
import type { Store } from '../store/store';
import { Compaction } from '../takes/compaction';
import { discardTakes, sweepTakes } from '../takes/sweep';
import { newTakeFile, openTake, saveTake, type Take } from '../takes/take';
import type { Editor } from './editor';
import { updateTakeUses, type History } from './history';
import { markTable } from './marks';
import { merged, slicesOf, type Range } from './timeline';
import { versionTable, type Version } from './version';

export interface HistoryCost {
  /** Audio that a duplicate uses too is not freed. */
  freedBytes: number;
  lostVersions: number;
}

export async function planClearing(history: History, store: Store) {
  const shared = new Set(
    await store.readJson<string[]>(
      `SELECT json_group_array(DISTINCT takeId) FROM takeUses AS own JOIN takeUses AS other USING (takeId)
        WHERE own.dictationId = ? AND other.dictationId <> own.dictationId`,
      history.dictationId,
    ),
  );
  const heard = new Map<string, Range[]>([...history.takes.keys()].map((id) => [id, []]));
  for (const { takeId, offset, frames } of slicesOf(history.soundOf().timeline)) {
    heard.get(takeId)!.push({ from: offset, to: offset + frames });
  }

  let freedBytes = 0;
  const compactions: Compaction[] = [];
  for (const take of [...history.takes.values()].filter(({ id }) => !shared.has(id))) {
    const kept = merged(heard.get(take.id)!);
    const compaction = kept.length > 0 ? new Compaction(take, kept) : null;
    freedBytes += take.sizeBytes - (compaction?.sizeBytes ?? 0);
    if (compaction && compaction.frames < take.frames) compactions.push(compaction);
  }
  const cost: HistoryCost = { freedBytes, lostVersions: Math.max(0, history.state.getState().versions.length - 1) };
  return { cost, compactions };
}

/** Copies the heard parts of partly heard takes first, then switches over in one commit. */
export async function clearHistory(editor: Editor, { store, library, platform, notices }: Parts): Promise<void> {
  const { history, dictationId } = editor;
  const { current } = history;
  if (!current) return;
  const { compactions } = await planClearing(history, store);
  const files = compactions.map(({ source }) =>
    newTakeFile(platform.newId(), dictationId, source.format, source.createdAt),
  );
  const copies: Copies = new Map();
  const pace = paceOf(platform.clock);
  try {
    await store.commit(files.map((file) => openTake(file, null)));
    for (const [index, compaction] of compactions.entries()) {
      copies.set(compaction.source.id, {
        compaction,
        take: await compaction.write(files[index]!, platform.files, pace),
      });
    }
    await library.update(dictationId, { redoTip: null }, switchOver(editor, current, copies));
  } catch (error) {
    // What cannot be removed now goes at the next launch.
    await discardTakes(
      store,
      platform.files,
      files.map(({ id }) => id),
    ).catch(() => {});
    throw error;
  }
  await history.reload();
  await editor.marks.reload();
  await sweepTakes(store, platform.files).catch(notices.failed);
}

type Copies = Map<string, { compaction: Compaction; take: Take }>;

/** The current version keeps its number, so that it still counts as the one that was sent. */
function switchOver({ dictationId, marks }: Editor, current: Version, copies: Copies): Statement[] {
  const relocate = (takeId: string, frame: number) => {
    const copy = copies.get(takeId);
    return copy ? { takeId: copy.take.id, frame: copy.compaction.moved(frame) } : { takeId, frame };
  };
  const added = slicesOf(current.timeline).map(({ takeId, offset, frames }) => {
    const place = relocate(takeId, offset);
    return { takeId: place.takeId, offset: place.frame, frames };
  });
  const { number, createdAt } = current;
  const edit = { cause: 'record', at: 0, removed: 0, added, restoredFrom: null } as const;
  return [
    ['DELETE FROM versions WHERE dictationId = ?', dictationId],
    versionTable.put([{ ...edit, dictationId, number, parent: null, createdAt }]),
    ...[...copies.values()].flatMap(({ take }) => saveTake(take, dictationId)),
    updateTakeUses(dictationId, slicesOf(current.timeline), added),
    ['DELETE FROM takeUses WHERE dictationId = ? AND currentFrames = 0', dictationId],
    ['DELETE FROM marks WHERE dictationId = ?', dictationId],
    markTable.put(marks.placed().map((mark) => ({ ...mark, ...relocate(mark.takeId, mark.frame) }))),
  ];
}
