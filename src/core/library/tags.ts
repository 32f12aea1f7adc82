import { AppError } from '../errors';
import type { Dictation, Tag } from './dictation';
import type { Library } from './library';
import { checkedTagLabel, tidyLine } from './names';
import { fitsTyped } from './search';

/** Labels are unique, ignoring case. */
const sameLabel = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

/** How many of these dictations carry each tag, by its id. */
export function countTags(dictations: readonly Dictation[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { tagIds } of dictations) for (const id of tagIds) counts.set(id, (counts.get(id) ?? 0) + 1);
  return counts;
}

export class Tags {
  constructor(
    private readonly library: Library,
    private readonly newId: () => string,
  ) {}

  /** Gives the dictation exactly these tags, and makes those that are new. */
  set(dictationId: string, labels: readonly string[]): Promise<void> {
    return this.assign([dictationId], labels, () => []);
  }

  add(dictationIds: readonly string[], label: string): Promise<void> {
    return this.assign(dictationIds, [label], ({ tagIds }) => tagIds);
  }

  takeOff(dictationIds: readonly string[], tagId: string): Promise<void> {
    return this.library.change(() => ({ put: dictationIds.map((id) => replaced(this.library.get(id), tagId)) }));
  }

  find(typed: string): Tag | undefined {
    const wanted = tidyLine(typed);
    return this.all().find(({ label }) => sameLabel(label, wanted));
  }

  /** The other tag into which this one would merge under that label. */
  twinOf(tagId: string, typed: string): Tag | undefined {
    const tag = this.find(typed);
    return tag?.id === tagId ? undefined : tag;
  }

  /** Renaming to the label of another tag merges the two. */
  rename(tagId: string, typed: string): Promise<void> {
    return this.library.change(() => {
      const label = checkedTagLabel(typed);
      if (!this.all().some(({ id }) => id === tagId)) throw new AppError('not-found', 'There is no such tag');
      const twin = this.twinOf(tagId, label);
      if (!twin) return { putTags: [{ id: tagId, label }] };
      return { removeTag: tagId, put: this.carriers(tagId).map((dictation) => replaced(dictation, tagId, twin.id)) };
    });
  }

  remove(tagId: string): Promise<void> {
    return this.library.change(() => ({
      removeTag: tagId,
      put: this.carriers(tagId).map((dictation) => replaced(dictation, tagId)),
    }));
  }

  /** The tags that fit what has been typed so far, without those that are on already. */
  suggest(typed: string, taken: readonly string[] = []): Tag[] {
    const fits = fitsTyped(typed);
    return this.all().filter(({ id, label }) => !taken.includes(id) && fits(label));
  }

  private assign(ids: readonly string[], labels: readonly string[], kept: (of: Dictation) => readonly string[]) {
    return this.library.change(() => {
      const putTags: Tag[] = [];
      const tagIds = labels.map(checkedTagLabel).map((label) => {
        const known = [...this.all(), ...putTags].find((tag) => sameLabel(tag.label, label));
        const tag = known ?? { id: this.newId(), label };
        if (!known) putTags.push(tag);
        return tag.id;
      });
      const dictations = ids.map((id) => this.library.get(id));
      return { putTags, put: dictations.map((it) => ({ ...it, tagIds: [...new Set([...kept(it), ...tagIds])] })) };
    });
  }

  private all(): readonly Tag[] {
    return this.library.state.getState().tags;
  }

  private carriers(tagId: string): Dictation[] {
    return this.library.everything.filter(({ tagIds }) => tagIds.includes(tagId));
  }
}

function replaced(dictation: Dictation, tagId: string, successor?: string): Dictation {
  const tagIds = dictation.tagIds.flatMap((id) => (id === tagId ? (successor ?? []) : id));
  return { ...dictation, tagIds: [...new Set(tagIds)] };
}
