import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../errors';
import type { Statement } from '../ports/database';
import { isDetails, isTagList } from '../store/intact';
import type { Store } from '../store/store';
import { dictationTable, tagTable, type Dictation, type Tag } from './dictation';
import { searchKeyOf } from './search';

export interface LibraryState {
  /** Newest first. */
  dictations: readonly Dictation[];
  /** Recently deleted, newest first. */
  deleted: readonly Dictation[];
  tags: readonly Tag[];
}

export interface Change {
  put?: readonly Dictation[];
  remove?: readonly string[];
  putTags?: readonly Tag[];
  removeTag?: string;
  /** Stored in the same transaction, after the rows above. */
  statements?: readonly Statement[];
}

const ROWS_AT_ONCE = 500;

/** The list's rows in memory. A change shows only once it is stored. */
export class Library {
  readonly state: StoreApi<LibraryState>;
  private readonly turn = pLimit(1);
  private readonly byId = new Map<string, Dictation>();

  private constructor(
    private readonly store: Store,
    private all: readonly Dictation[],
    tags: readonly Tag[],
  ) {
    for (const dictation of all) this.byId.set(dictation.id, dictation);
    this.state = createStore(() => ({ ...this.lists(), tags: sortedTags(tags) }));
  }

  static async load(store: Store): Promise<Library> {
    const dictations = await store.readJson<Dictation[]>(dictationTable.select('ORDER BY createdAt DESC, rowid DESC'));
    if (!dictations.every(({ tagIds, details }) => isTagList(tagIds) && isDetails(details)))
      await store.reportDamage('dictations');
    return new Library(store, dictations, await store.readJson<Tag[]>(tagTable.select()));
  }

  /** With those in Recently deleted. */
  get everything(): readonly Dictation[] {
    return this.all;
  }

  find(id: string): Dictation | undefined {
    return this.byId.get(id);
  }

  get(id: string): Dictation {
    const dictation = this.find(id);
    if (!dictation) throw new AppError('not-found', 'There is no such dictation');
    return dictation;
  }

  tagsOf({ tagIds }: Dictation): Tag[] {
    return this.state.getState().tags.filter(({ id }) => tagIds.includes(id));
  }

  /** `plan` runs when all earlier changes are stored, so it never builds on a stale row. `rest` splits up a long change. */
  change(plan: () => Change, rest?: () => Promise<void>): Promise<void> {
    return this.turn(async () => {
      const { put: planned = [], remove = [], putTags = [], removeTag, statements = [] } = plan();
      const put: Dictation[] = [];
      const writes: Statement[] = [];
      if (putTags.length) writes.push(tagTable.put(putTags));
      if (removeTag) writes.push(['DELETE FROM tags WHERE id = ?', removeTag]);
      for (let first = 0; first < planned.length; first += ROWS_AT_ONCE) {
        const rows = planned
          .slice(first, first + ROWS_AT_ONCE)
          .map((row) => ({ ...row, searchKey: this.searchKeyFor(row) }));
        put.push(...rows);
        writes.push(dictationTable.put(rows));
        if (rest) await rest();
      }
      if (remove.length) {
        writes.push(['DELETE FROM dictations WHERE id IN (SELECT value FROM json_each(?))', JSON.stringify(remove)]);
      }
      await this.store.commit([...writes, ...statements]);
      this.show({ put, remove, putTags, removeTag });
    });
  }

  update(id: string, fields: Partial<Dictation>, statements: readonly Statement[] = []): Promise<void> {
    return this.change(() => ({ put: [{ ...this.get(id), ...fields }], statements }));
  }

  /** Tagging or deleting thousands at once must not fold all their names again. */
  private searchKeyFor(dictation: Dictation): string {
    const before = this.find(dictation.id);
    const same = before?.name === dictation.name && before.details === dictation.details;
    return same ? before.searchKey : searchKeyOf(dictation);
  }

  private show({ put = [], remove = [], putTags = [], removeTag }: Change): void {
    const added = put.filter(({ id }) => !this.byId.has(id)).reverse();
    for (const dictation of put) this.byId.set(dictation.id, dictation);
    for (const id of remove) this.byId.delete(id);
    const all = added.concat(this.all.map(({ id }) => this.byId.get(id)!).filter(Boolean));
    const outOfOrder = added.some((dictation, index) => dictation.createdAt < (all[index + 1]?.createdAt ?? 0));
    this.all = outOfOrder ? all.sort((a, b) => b.createdAt - a.createdAt) : all;

    let { tags } = this.state.getState();
    if (putTags.length || removeTag) {
      const replaced = new Set([removeTag, ...putTags.map(({ id }) => id)]);
      tags = sortedTags([...tags.filter(({ id }) => !replaced.has(id)), ...putTags]);
    }
    this.state.setState({ ...this.lists(), tags });
  }

  private lists(): Omit<LibraryState, 'tags'> {
    const deleted = this.all.filter(({ deletedAt }) => deletedAt !== null);
    return { dictations: deleted.length ? this.all.filter(({ deletedAt }) => deletedAt === null) : this.all, deleted };
  }
}

const sortedTags = (tags: readonly Tag[]): Tag[] => [...tags].sort((a, b) => a.label.localeCompare(b.label));
