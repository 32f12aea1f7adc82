import { str as crcOfText } from 'crc-32';
import { AppError, hasCode } from '../../errors';
import type { Exporter } from '../../export/exporter';
import type { Parts } from '../../parts';
import { factsOf } from '../pattern';
import type { Preset } from '../presets/preset';
import type { Presets } from '../presets/presets';
import { serverOf } from '../presets/vault';
import { BUCKETS_FOLDER } from '../targets/bucket-local';
import { Courier } from './courier';
import { Dispatcher } from './dispatcher';
import { canRetry, isFinished, planFor, type Job } from './job';
import { JobList } from './job-list';
import { cancelled, revived, withOrders, type Order } from './new-jobs';
import { audioOf, Outbox } from './outbox';
import { failed, needsUser } from './retry-rules';

/** The delivery queue. */
export class Deliveries {
  readonly state: JobList['state'];
  readonly progress: Courier['progress'];
  private readonly jobs: JobList;
  private readonly outbox: Outbox;
  private readonly dispatcher: Dispatcher;

  constructor(
    private readonly parts: Parts,
    private readonly presets: Presets,
    private readonly exporter: Exporter,
  ) {
    this.jobs = new JobList(parts);
    this.outbox = new Outbox(parts, exporter, this.jobs);
    const courier = new Courier(parts, presets, this.jobs, this.outbox);
    this.dispatcher = new Dispatcher(parts, this.jobs, courier, this.outbox);
    this.state = this.jobs.state;
    this.progress = courier.progress;
  }

  load(): Promise<void> {
    return this.jobs.load();
  }

  /** Settles what a crash left open, then begins with what is due. */
  async start(): Promise<void> {
    const { notices } = this.parts;
    const interrupted = this.jobs.stored.filter((job) => job.status === 'pending' && needsUser(job));
    for (const { id } of interrupted) this.dispatcher.holdBack(id);
    const lastError = { code: 'mail-interrupted', detail: 'The app was closed before the mail was finished' } as const;
    await this.jobs.updateAll((job) => interrupted.includes(job) && failed(lastError, this.now)).catch(notices.failed);
    await this.failUnqueued().catch(notices.failed);
    await this.outbox.sweep().catch(notices.failed);
    this.presets.state.subscribe((_, before) => this.parts.inBackground(this.followPresets(before.presets)));
    // The system may take its time to tell of the network.
    this.parts.inBackground(this.dispatcher.start());
  }

  close(): Promise<void> {
    return this.dispatcher.close();
  }

  find(id: string): Job | undefined {
    return this.state.getState().jobs.find((job) => job.id === id);
  }

  /**
   * Closes an open take and queues the current versions. Resolves with the jobs' ids once they are stored.
   * Dictations without audio are left out; if all are, it rejects with `empty-dictation`.
   */
  async send(dictationIds: readonly string[], presetId: string): Promise<string[]> {
    const { library, platform } = this.parts;
    const orders: Order[] = [];
    for (const dictationId of new Set(dictationIds)) {
      try {
        const version = await this.exporter.versionToSend(dictationId);
        const marks = await this.outbox.marksOf({ dictationId, version });
        const marksDigest = crcOfText(JSON.stringify(marks));
        const dictation = library.get(dictationId);
        orders.push({ id: platform.newId(), dictation, version, marksDigest, facts: factsOf(dictation, library) });
      } catch (error) {
        if (!hasCode(error, 'empty-dictation')) throw error;
      }
    }
    if (orders.length === 0) throw new AppError('empty-dictation', 'The dictation has no audio');
    let ids: string[] = [];
    await this.jobs.change((before) => {
      const after = withOrders(before, orders, this.presets.get(presetId), this.now, (id) =>
        this.dispatcher.isDelivering(id),
      );
      ids = after.ids;
      return after.jobs;
    });
    await this.goOn(ids);
    return ids;
  }

  /** For failed and cancelled jobs, and for those that wait for their next attempt. See `canRetry`. */
  async retry(ids: readonly string[]): Promise<void> {
    await this.jobs.updateAll((job) => ids.includes(job.id) && canRetry(job) && revived(job));
    await this.goOn(ids);
  }

  /** Also gives up a failed job. */
  async cancel(...ids: string[]): Promise<void> {
    await this.jobs.updateAll((job) => ids.includes(job.id) && !isFinished(job) && cancelled(job, this.now));
    this.dispatcher.abort((job) => ids.includes(job.id) && job.status === 'pending');
    this.dispatcher.dispatch();
    await this.tidyUp();
  }

  /** Pins the key that stopped this job, and goes on with all that it stopped. */
  async acceptHostKey(id: string): Promise<void> {
    const job = this.jobs.get(id);
    const preset = this.presets.get(job.presetId);
    const hostKey = job.lastError?.hostKey;
    // The key of a server that the preset no longer names is not pinned.
    if (hostKey && planFor(preset, job.facts, job).route === job.route) await this.presets.pinHostKey(preset, hostKey);
    const stopped = this.jobs.stored.filter(
      ({ presetId, status, lastError }) => presetId === preset.id && status === 'failed' && lastError?.hostKey,
    );
    await this.retry(stopped.map((other) => other.id));
  }

  /** Opens the share sheet with a failed job's audio, as after `no-mail-account`. */
  async shareInstead(id: string): Promise<void> {
    const { shell } = this.parts.platform;
    const handedOver = { status: 'done', outcome: 'handed-over', lastError: null } as const;
    await this.outbox.with(id, {}, (job) => shell.share(audioOf(job)));
    // A share sheet does not tell whether it was used, so the only copy stays until the user cancels its job.
    await this.jobs.update(
      id,
      (job) => job.status === 'failed' && !job.isOnlyCopy && { ...handedOver, finishedAt: this.now },
    );
    await this.tidyUp();
  }

  /** Takes done and cancelled jobs off the list. */
  clearFinished(): Promise<void> {
    return this.jobs.change((jobs) => jobs.filter((job) => !isFinished(job)));
  }

  /** Tries what is due, and resolves when no job runs any more. It ends a `pause`. */
  async runDue(): Promise<void> {
    await this.dispatcher.resume();
    await this.dispatcher.idle();
  }

  /** For when the system is about to suspend the app: uploads stop at no cost until `runDue`, `send` or `retry`. */
  pause(): Promise<void> {
    return this.dispatcher.pause();
  }

  /** Calls for each job that fails for good. Returns the function that ends the calls. */
  onFailed(listener: (job: Job) => void): () => void {
    this.jobs.failureListeners.add(listener);
    return () => void this.jobs.failureListeners.delete(listener);
  }

  /** Before audio leaves the library, renders it for the jobs that are still to send it. */
  async keepAudio(dictationIds: readonly string[], reason: 'delete' | 'clear-history'): Promise<void> {
    const ids = new Set(dictationIds);
    for (const job of this.jobs.stored.filter(({ dictationId, isOnlyCopy }) => ids.has(dictationId) && !isOnlyCopy)) {
      const isOnlyCopy = reason === 'delete' || job.version !== this.parts.library.find(job.dictationId)?.version;
      // Whoever deletes a dictation that shows as failed has given that delivery up.
      const mayBeRetried = job.status === 'failed' && reason === 'clear-history' && isOnlyCopy;
      if (job.status !== 'pending' && !mayBeRetried) continue;
      await this.outbox
        .with(job.id, {}, () => this.jobs.update(job.id, () => ({ isOnlyCopy })))
        .catch((error: unknown) => {
          // Damaged audio cannot be sent either way, and must not stand in the way of deleting it.
          if (!hasCode(error, 'audio-damaged') && !hasCode(error, 'not-found')) throw error;
        });
    }
  }

  /** After a repair. Gives the number of files. */
  keepFilesOfLostJobs(): Promise<number> {
    return this.outbox.moveStraysTo(`${BUCKETS_FOLDER}/unsent`);
  }

  async forgetDeleted(): Promise<void> {
    await this.jobs.forgetDeleted();
    await this.tidyUp();
  }

  private get now(): number {
    return this.parts.platform.clock.now();
  }

  private async goOn(ids: readonly string[]): Promise<void> {
    for (const id of ids) this.dispatcher.hurry(id);
    await this.dispatcher.resume();
  }

  /** What cannot be removed now goes at the next launch. */
  private tidyUp(): Promise<void> {
    return this.outbox.sweep().catch(() => {});
  }

  /** No job goes on to a server that its preset has left, and a mended preset is tried at once. */
  private async followPresets(before: readonly Preset[]): Promise<void> {
    const removed = { code: 'preset-removed', detail: 'The preset has been deleted' } as const;
    const left = before.filter(
      (old) => !this.presets.all.some((now) => now.id === old.id && serverOf(now) === serverOf(old)),
    );
    this.dispatcher.abort(({ presetId }) => left.some(({ id }) => id === presetId));
    await this.jobs.updateAll((job) => {
      if (job.status !== 'pending') return false;
      const preset = this.presets.find(job.presetId);
      if (!preset) return failed(removed, this.now);
      const { needsNetwork, route } = planFor(preset, job.facts, job);
      return route !== job.route && { needsNetwork, nextAttemptAt: null, busyUntil: null };
    });
    this.dispatcher.dispatch();
  }

  /** Where a repair or a restored backup left a dictation without its job, the user must see that it never went out. */
  private async failUnqueued(): Promise<void> {
    const { library } = this.parts;
    const queued = new Set(this.jobs.stored.filter(({ status }) => status === 'pending').map((job) => job.dictationId));
    const lost = library.everything.filter(({ id, deliveryStatus }) => deliveryStatus === 'queued' && !queued.has(id));
    if (lost.length === 0) return;
    await library.change(() => ({ put: lost.map(({ id }) => ({ ...library.get(id), deliveryStatus: 'failed' })) }));
  }
}
