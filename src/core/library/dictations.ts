import { checked } from '../checked';
import type { Deliveries } from '../delivery/queue/deliveries';
import { clearHistory, planClearing, type HistoryCost } from '../editing/clear-history';
import type { Editors } from '../editing/editors';
import type { Parts } from '../parts';
import type { Statement } from '../ports/database';
import { sweepTakes } from '../takes/sweep';
import { detailsSchema, sameDetails, type JobDetails } from './details';
import { blankDictation, type Dictation } from './dictation';
import { checkedName, nextNumberedName } from './names';

const DAY_MS = 24 * 3_600_000;
export const KEPT_AFTER_DELETION_MS = 30 * DAY_MS;

/** Until a deleted dictation goes for good. One that is overdue stays until the next launch, so it has a day. */
export const daysLeft = ({ deletedAt }: Dictation, now: number): number =>
  Math.max(1, Math.ceil(((deletedAt ?? now) + KEPT_AFTER_DELETION_MS - now) / DAY_MS));

/** What the user does to whole dictations. */
export class Dictations {
  constructor(
    private readonly parts: Parts,
    private readonly editors: Editors,
    private readonly deliveries: () => Pick<Deliveries, 'keepAudio' | 'forgetDeleted'>,
  ) {}

  /** Screens pass `defaultName`. */
  async create(name: string): Promise<Dictation> {
    const details = this.parts.settings.values.defaultDetails;
    return this.add(() => ({ ...this.blank(checkedName(name)), details }));
  }

  /** "Letter (2)", with the same tags and job details. */
  continueInNewPart(id: string): Promise<Dictation> {
    return this.add(() => {
      const { name, tagIds, details } = this.parts.library.get(id);
      return { ...this.blank(this.nextName(name)), tagIds, details };
    });
  }

  /** The copy has the whole history, and shares the takes. */
  duplicate(id: string): Promise<Dictation> {
    const copy = (): Dictation => {
      const { name, tagIds, details, version, redoTip, nextVersion, frames } = this.parts.library.get(id);
      return { ...this.blank(this.nextName(name)), tagIds, details, version, redoTip, nextVersion, frames };
    };
    const copyRows = (copyId: string): Statement[] =>
      Object.entries({
        versions: 'number, parent, restoredFrom, cause, createdAt, at, removed, added',
        takeUses: 'takeId, currentFrames',
        marks: 'id, takeId, frame, note',
      }).map(([table, columns]) => [
        `INSERT INTO ${table} (dictationId, ${columns}) SELECT ?, ${columns} FROM ${table} WHERE dictationId = ?`,
        copyId,
        id,
      ]);
    return this.whenClosed([id], () => this.add(copy, copyRows));
  }

  async rename(id: string, name: string): Promise<void> {
    await this.parts.library.update(id, { name: checkedName(name), updatedAt: this.parts.platform.clock.now() });
  }

  /** Changes the given fields and keeps the others. */
  setDetails(id: string, changes: JobDetails): Promise<void> {
    const { library, platform } = this.parts;
    return library.change(() => {
      const dictation = library.get(id);
      const details = checked(detailsSchema, { ...dictation.details, ...changes });
      const sentVersion = sameDetails(details, dictation.details) ? dictation.sentVersion : null;
      return { put: [{ ...dictation, details, sentVersion, updatedAt: platform.clock.now() }] };
    });
  }

  /** What "Clear history" would free and lose. */
  async historyCost(id: string): Promise<HistoryCost> {
    return (await planClearing(await this.parts.histories.read(id), this.parts.store)).cost;
  }

  /** Keeps only the current version, and frees the audio that is no part of it. */
  async clearHistory(id: string): Promise<void> {
    const editor = await this.editors.get(id);
    await editor.transport.atRest(async () => {
      await this.deliveries().keepAudio([id], 'clear-history');
      await clearHistory(editor, this.parts);
    });
    await this.parts.storage.checkRoom();
  }

  /** Saves a take that is open in one of these dictations, as sending and exporting need. */
  closeTakes(ids: readonly string[]): Promise<void> {
    return this.whenClosed(ids, async () => {});
  }

  /** To Recently deleted. */
  delete(ids: readonly string[]): Promise<void> {
    return this.whenSilent(ids, () => this.setDeletedAt(ids, this.parts.platform.clock.now()));
  }

  undelete(ids: readonly string[]): Promise<void> {
    return this.setDeletedAt(ids, null);
  }

  async deleteForGood(ids: readonly string[]): Promise<void> {
    const { library, store, platform, notices, storage, recovery } = this.parts;
    await this.deliveries().keepAudio(ids, 'delete');
    await this.whenSilent(ids, () => library.change(() => ({ remove: ids })));
    for (const id of ids) this.editors.forget(id);
    notices.dismissWhere((notice) => 'dictationId' in notice && ids.includes(notice.dictationId));
    // The dictations are gone either way. What cannot be removed now goes at the next launch.
    await this.deliveries().forgetDeleted().catch(notices.failed);
    await sweepTakes(store, platform.files).then(() => recovery.retry(), notices.failed);
    await storage.checkRoom();
  }

  async deleteExpired(): Promise<void> {
    const limit = this.parts.platform.clock.now() - KEPT_AFTER_DELETION_MS;
    const expired = this.parts.library.state.getState().deleted.filter(({ deletedAt }) => deletedAt! < limit);
    if (expired.length > 0) await this.deleteForGood(expired.map(({ id }) => id));
  }

  private blank(name: string): Dictation {
    const { platform } = this.parts;
    return blankDictation(platform.newId(), name, platform.clock.now());
  }

  private nextName(name: string): string {
    return nextNumberedName(name, new Set(this.parts.library.state.getState().dictations.map((other) => other.name)));
  }

  private async add(make: () => Dictation, rowsOf: (id: string) => Statement[] = () => []): Promise<Dictation> {
    let id = '';
    await this.parts.library.change(() => {
      const dictation = make();
      id = dictation.id;
      return { put: [dictation], statements: rowsOf(id) };
    });
    return this.parts.library.get(id);
  }

  private setDeletedAt(ids: readonly string[], deletedAt: number | null): Promise<void> {
    const { library } = this.parts;
    return library.change(() => ({ put: ids.map((id) => ({ ...library.get(id), deletedAt })) }));
  }

  private whenClosed<Result>(ids: readonly string[], work: () => Promise<Result>): Promise<Result> {
    const { turn, recorder } = this.parts;
    return turn(async () => {
      if (ids.includes(recorder.live()?.dictationId ?? '')) await recorder.stop();
      return work();
    });
  }

  private whenSilent(ids: readonly string[], work: () => Promise<void>): Promise<void> {
    const { player } = this.parts;
    return this.whenClosed(ids, () => {
      if (ids.includes(player.state.getState().playing?.dictationId ?? '')) player.stop();
      return work();
    });
  }
}
