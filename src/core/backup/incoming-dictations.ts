import { markTable } from '../editing/marks';
import { versionTable } from '../editing/version';
import type { Dictation, Tag } from '../library/dictation';
import type { Change } from '../library/library';
import { nextNumberedName } from '../library/names';
import type { Parts } from '../parts';
import type { Statement } from '../ports/database';
import type { Archive } from './archive';
import { readHistories } from './back-up';
import type { IncomingTakes } from './incoming-takes';
import { familyOf, holdsAllOf, recordsOf, replay, type DictationRecord } from './records';
import { damaged } from './zip/directory';

/** A take that was deleted here in the meantime gives NULL, which fails the whole commit. */
const INSERT_USES = `INSERT INTO takeUses (dictationId, takeId, currentFrames)
  SELECT use.value ->> 0, (SELECT id FROM takes WHERE id = use.value ->> 1 AND state = 'saved'), use.value ->> 2
  FROM json_each(?) AS use`;

/** Sorts a backup's dictations into those that are new, those that are here, and those that differ from their own. */
export class IncomingDictations {
  readonly counts = { added: 0, copies: 0, present: 0 };
  /** With the backup's tag ids. */
  private readonly added: Dictation[] = [];
  private readonly tagsOfPresent = new Map<string, readonly string[]>();
  private readonly statements: Statement[] = [];
  private readonly seen = new Set<string>();
  private readonly families = new Map<string, Dictation[]>();
  private readonly names: Set<string>;

  constructor(
    private readonly parts: Parts,
    private readonly takes: IncomingTakes,
  ) {
    for (const dictation of parts.library.everything) {
      this.families.set(familyOf(dictation.id), [...this.relativesOf(dictation.id), dictation]);
    }
    this.names = new Set(parts.library.state.getState().dictations.map(({ name }) => name));
  }

  async enter(volume: Awaited<ReturnType<Archive['volume']>>): Promise<void> {
    await this.takes.enter(volume.takes);
    const relatives = volume.dictations.flatMap(({ id }) => this.relativesOf(id));
    const here = recordsOf(
      relatives,
      await readHistories(
        this.parts.store,
        relatives.map(({ id }) => id),
      ),
    );
    const listed = new Map(volume.takes.map(({ id, frames }, index) => [id, { frames, index }]));
    const incoming: DictationRecord[] = [];
    const uses: unknown[] = [];

    for (const record of recordsOf(volume.dictations, volume).values()) {
      const { row } = record;
      if (this.seen.has(row.id)) throw damaged(`"${row.name}" is listed twice`);
      this.seen.add(row.id);
      const holder = this.relativesOf(row.id).find(({ id }) => holdsAllOf(here.get(id)!, record));
      if (holder) {
        this.counts.present++;
        this.tagsOfPresent.set(holder.id, [...(this.tagsOfPresent.get(holder.id) ?? []), ...row.tagIds]);
        continue;
      }
      const { frames, currentFrames } = replay(record, listed);
      const id = this.add({ ...row, frames, searchKey: '' });
      const takeIds = new Map([...currentFrames.keys()].map((old) => [old, this.takes.need(listed.get(old)!.index)]));
      currentFrames.forEach((count, takeId) => uses.push([id, takeIds.get(takeId), count]));
      incoming.push(relabelled(record, id, takeIds));
    }
    if (incoming.length === 0) return;
    this.statements.push(
      versionTable.put(incoming.flatMap(({ versions }) => versions)),
      markTable.put(incoming.flatMap(({ marks }) => marks)),
      [INSERT_USES, JSON.stringify(uses)],
    );
  }

  /** For `library.change`. A tag is the same as one here if it has its id or its label. */
  change(backedUpTags: readonly Tag[]): Required<Pick<Change, 'put' | 'putTags' | 'statements'>> {
    const { library } = this.parts;
    const { tags } = library.state.getState();
    const localIds = new Map(tags.map(({ id }) => [id, id]));
    const byLabel = new Map(tags.map(({ id, label }) => [label.toLowerCase(), id]));
    const putTags: Tag[] = [];
    for (const tag of backedUpTags) {
      if (localIds.has(tag.id)) continue;
      const label = tag.label.toLowerCase();
      if (!byLabel.has(label)) putTags.push(tag);
      byLabel.set(label, byLabel.get(label) ?? tag.id);
      localIds.set(tag.id, byLabel.get(label)!);
    }
    const tagged = (dictation: Dictation, tagIds: readonly string[]): Dictation => ({
      ...dictation,
      tagIds: [...new Set(tagIds.flatMap((id) => localIds.get(id) ?? []))],
    });
    const put = this.added.map((dictation) => tagged(dictation, dictation.tagIds));
    this.tagsOfPresent.forEach((tagIds, id) => {
      const own = library.get(id);
      const merged = tagged(own, [...own.tagIds, ...tagIds]);
      if (merged.tagIds.length > own.tagIds.length) put.push(merged);
    });
    return { put, putTags, statements: this.statements };
  }

  /** Gives the id that it has here. */
  private add(backedUp: Dictation): string {
    const { library, platform } = this.parts;
    const isCopy = library.find(backedUp.id) !== undefined;
    const id = isCopy ? `${familyOf(backedUp.id)}-${platform.newId()}` : backedUp.id;
    const name = isCopy && this.names.has(backedUp.name) ? nextNumberedName(backedUp.name, this.names) : backedUp.name;
    // The queue stays behind, and the user must see that these never went out.
    const deliveryStatus = backedUp.deliveryStatus === 'queued' ? 'failed' : backedUp.deliveryStatus;
    this.names.add(name);
    this.counts[isCopy ? 'copies' : 'added']++;
    this.added.push({ ...backedUp, id, name, deliveryStatus });
    return id;
  }

  private relativesOf(id: string): readonly Dictation[] {
    return this.families.get(familyOf(id)) ?? [];
  }
}

function relabelled({ row, versions, marks }: DictationRecord, dictationId: string, takeIds: Map<string, string>) {
  const here = <Item extends { takeId: string }>(item: Item) => ({
    ...item,
    takeId: takeIds.get(item.takeId) ?? item.takeId,
  });
  return {
    row,
    versions: versions.map((version) => ({ ...version, dictationId, added: version.added.map(here) })),
    marks: marks.map((mark) => ({ ...here(mark), dictationId })),
  };
}
