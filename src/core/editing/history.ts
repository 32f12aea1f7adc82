import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../errors';
import type { Dictation } from '../library/dictation';
import type { Library } from '../library/library';
import type { Clock } from '../ports/clock';
import type { Statement } from '../ports/database';
import { liesInTakes } from '../store/intact';
import type { Store } from '../store/store';
import type { Sound } from '../takes/sound';
import { saveTake, SELECT_TAKES_OF_DICTATION, takeFromRow, type Intent, type Take, type TakeRow } from '../takes/take';
import { slicesOf, type Slice } from './timeline';
import { buildVersion, takeEdit, versionTable, type Edit, type Version, type VersionRow } from './version';

export interface HistoryState {
  /** Oldest first. */
  versions: readonly Version[];
  current: Version | null;
  /** The version whose edit Undo takes back, if it can. */
  undo: Version | null;
  /** The version that Redo brings back. */
  redo: Version | null;
}

export interface HistoryParts {
  store: Store;
  library: Library;
  clock: Clock;
}

/** One dictation's versions. Callers make one change at a time; each is one commit. */
export class History {
  readonly state: StoreApi<HistoryState> = createStore<HistoryState>(() => ({
    versions: [],
    current: null,
    undo: null,
    redo: null,
  }));
  readonly takes = new Map<string, Take>();
  private readonly byNumber = new Map<number | null, Version>();

  private constructor(
    readonly dictationId: string,
    private readonly parts: HistoryParts,
  ) {}

  static async load(dictationId: string, parts: HistoryParts): Promise<History> {
    const history = new History(dictationId, parts);
    await history.reload();
    return history;
  }

  async reload(): Promise<void> {
    const { store } = this.parts;
    const select = versionTable.select('WHERE dictationId = ? ORDER BY number');
    const [rows, takes] = await Promise.all([
      store.readJson<VersionRow[]>(select, this.dictationId),
      store.read<TakeRow>(SELECT_TAKES_OF_DICTATION, this.dictationId),
    ]);
    this.takes.clear();
    for (const row of takes) this.takes.set(row.id, takeFromRow(row));
    if (!rows.every(({ added }) => liesInTakes(added, this.takes))) await store.reportDamage('versions');
    this.byNumber.clear();
    for (const row of rows) this.byNumber.set(row.number, buildVersion(row, this.byNumber));
    this.show([...this.byNumber.values()]);
  }

  get current(): Version | null {
    return this.state.getState().current;
  }

  get frames(): number {
    return this.current?.frames ?? 0;
  }

  version(number: number): Version {
    const version = this.byNumber.get(number);
    if (!version) throw new AppError('not-found', `There is no version ${number}`);
    return version;
  }

  soundOf(version = this.current): Sound {
    return { timeline: version?.timeline ?? null, takes: this.takes };
  }

  addTake(take: Take, { version, at, mode }: Intent): Promise<Version> {
    // A position in another version would name other words, so a take that is saved late goes to the end.
    const position = version === (this.current?.number ?? null) ? at : this.frames;
    return this.append(takeEdit(this.frames, position, mode, { takeId: take.id, offset: 0, frames: take.frames }), [
      take,
    ]);
  }

  async append(edit: Edit, takes: readonly Take[] = []): Promise<Version> {
    const { dictationId } = this;
    const number = this.parts.library.get(dictationId).nextVersion;
    const row = {
      ...edit,
      dictationId,
      number,
      parent: this.current?.number ?? null,
      createdAt: this.parts.clock.now(),
    };
    const version = buildVersion(row, this.byNumber);
    const statements = [versionTable.put([row]), ...takes.flatMap((take) => saveTake(take, dictationId))];
    await this.makeCurrent(version, { redoTip: null, nextVersion: number + 1 }, [
      ...statements,
      this.usesAfter(version),
    ]);
    for (const take of takes) this.takes.set(take.id, take);
    this.byNumber.set(number, version);
    this.show(this.state.getState().versions.concat(version));
    return version;
  }

  /** Gives the version whose edit was taken back. */
  async undo(): Promise<Version | null> {
    const { undo } = this.state.getState();
    if (!undo) return null;
    const redoTip = this.parts.library.get(this.dictationId).redoTip ?? undo.number;
    await this.makeCurrent(this.version(undo.parent!), { redoTip }, [this.usesAfter(undo, 'undone')]);
    this.show();
    return undo;
  }

  async redo(): Promise<Version | null> {
    const { redo } = this.state.getState();
    if (!redo) return null;
    const { redoTip } = this.parts.library.get(this.dictationId);
    await this.makeCurrent(redo, { redoTip: redoTip === redo.number ? null : redoTip }, [this.usesAfter(redo)]);
    this.show();
    return redo;
  }

  private makeCurrent(version: Version, fields: Partial<Dictation>, statements: readonly Statement[]) {
    const { library, clock } = this.parts;
    const row = { ...fields, version: version.number, frames: version.frames, updatedAt: clock.now() };
    return library.update(this.dictationId, row, statements);
  }

  /** Only a restore has to look at all the slices. */
  private usesAfter({ parent, restoredFrom, at, removed, added, timeline }: Version, undone?: 'undone'): Statement {
    const before = this.byNumber.get(parent)?.timeline ?? null;
    const [out, into] =
      restoredFrom === null ? [slicesOf(before, at, at + removed), added] : [slicesOf(before), slicesOf(timeline)];
    return undone ? updateTakeUses(this.dictationId, into, out) : updateTakeUses(this.dictationId, out, into);
  }

  private show(versions = this.state.getState().versions): void {
    const { version, redoTip } = this.parts.library.get(this.dictationId);
    const current = this.byNumber.get(version) ?? null;
    let redo = this.byNumber.get(redoTip);
    while (redo && redo.parent !== version) redo = this.byNumber.get(redo.parent);
    const undo = current?.parent === null ? null : current;
    this.state.setState({ versions, current, undo, redo: redo ?? null });
  }
}

/** Keeps count of how much of each take is current, so that storage use is known without reading any history. */
export function updateTakeUses(dictationId: string, removed: readonly Slice[], added: readonly Slice[]): Statement {
  const gained = new Map<string, number>();
  for (const { takeId, frames } of removed) gained.set(takeId, (gained.get(takeId) ?? 0) - frames);
  for (const { takeId, frames } of added) gained.set(takeId, (gained.get(takeId) ?? 0) + frames);
  const changes: Record<string, number> = {};
  gained.forEach((frames, takeId) => {
    if (frames !== 0) changes[takeId] = frames;
  });
  return [
    `INSERT INTO takeUses SELECT ?, key, value FROM json_each(?) WHERE true
      ON CONFLICT DO UPDATE SET currentFrames = currentFrames + excluded.currentFrames`,
    dictationId,
    JSON.stringify(changes),
  ];
}
