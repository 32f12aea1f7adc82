import type { Parts } from '../../parts';
import { failureOf, Suspended } from '../connection';
import type { Courier } from './courier';
import { isUrgent, needsTidying, type Job } from './job';
import type { JobList } from './job-list';
import { cancelled, isOutdatedBy } from './new-jobs';
import type { Outbox } from './outbox';
import { afterFailure, isOutOfReach, needsUser, waitOf } from './retry-rules';

const REST_AFTER_FAILED_SAVE_MS = 60_000;

/** One job of a preset runs at a time, and the presets run side by side. There is only one mail window. */
const laneOf = (job: Job): string => (needsUser(job) ? 'user' : job.presetId);

/** Urgent jobs first. A dictation's versions keep their order, or the office would take the older for the correction. */
function inTurn(waiting: readonly Job[]): Job[] {
  const keyOf = ({ presetId, dictationId }: Job) => `${presetId} ${dictationId}`;
  const latestFirst = [...waiting].sort((a, b) => a.createdAt - b.createdAt).reverse();
  const earliest = new Map(latestFirst.map((job) => [keyOf(job), job]));
  return [...new Set([...waiting.filter(isUrgent), ...waiting].map((job) => earliest.get(keyOf(job))!))];
}

/** Decides when each job is tried, and stores what came of it. */
export class Dispatcher {
  private readonly runs = new Map<string, { job: Job; stop: AbortController; done: Promise<void> }>();
  /** Jobs that may try a new network before their time, at no cost. */
  private readonly early = new Set<string>();
  private readonly restsUntil = new Map<string, number>();
  /** Cancelled jobs whose server was out of reach on this network. */
  private readonly untidied = new Set<string>();
  private isPaused = true;
  private isClosed = false;
  private cancelTimer = () => {};
  private stopListening = () => {};

  constructor(
    private readonly parts: Parts,
    private readonly jobs: JobList,
    private readonly courier: Courier,
    private readonly outbox: Outbox,
  ) {}

  async start(): Promise<void> {
    this.stopListening = this.parts.platform.network.onChange((online) => this.networkChanged(online));
    await this.resume();
  }

  /** Asks for the network anew, since its events do not reach a suspended app. */
  async resume(): Promise<void> {
    this.isPaused = this.isClosed;
    const online = await this.isOnline();
    if (online !== this.jobs.state.getState().online) this.networkChanged(online);
    else this.dispatch();
  }

  async idle(): Promise<void> {
    while (this.runs.size > 0) await Promise.all([...this.runs.values()].map(({ done }) => done));
  }

  /** An open mail window is not waited for, since only the user can close it. */
  async pause(): Promise<void> {
    this.isPaused = true;
    this.cancelTimer();
    const uploads = [...this.runs.values()].filter(({ job }) => !needsUser(job));
    for (const { stop } of uploads) stop.abort();
    await Promise.all(uploads.map(({ done }) => done));
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.stopListening();
    return this.pause();
  }

  /** An attempt that is aborted costs nothing. */
  abort(isMeant: (job: Job) => boolean): void {
    for (const { job, stop } of this.runs.values()) if (isMeant(job)) stop.abort();
  }

  isDelivering(id: string): boolean {
    return [...this.runs.values()].some(({ job }) => job.id === id && job.status === 'pending');
  }

  /** Until `hurry`. */
  holdBack(id: string): void {
    this.restsUntil.set(id, Infinity);
  }

  /** For a job that the user wants tried now. */
  hurry(id: string): void {
    this.restsUntil.delete(id);
    this.untidied.delete(id);
  }

  dispatch(): void {
    this.cancelTimer();
    const { clock } = this.parts.platform;
    const { online } = this.jobs.state.getState();
    const possible = this.isPaused ? [] : this.jobs.stored.filter((job) => online || !job.needsNetwork);
    let shortestWait = Infinity;
    for (const job of inTurn(possible.filter(({ status }) => status === 'pending'))) {
      const run = this.runs.get(laneOf(job));
      if (run?.job.status === 'pending') continue;
      const wait = Math.max(waitOf(job, clock.now()), (this.restsUntil.get(job.id) ?? 0) - clock.now());
      const isDue = wait <= 0;
      if (!isDue && !this.early.has(job.id)) shortestWait = Math.min(shortestWait, wait);
      // No dictation waits for tidying.
      else if (run) run.stop.abort();
      else this.begin(job, (signal) => this.attempt(job, isDue, signal));
    }
    for (const job of possible.filter(needsTidying)) {
      if (!this.runs.has(laneOf(job)) && !this.untidied.has(job.id))
        this.begin(job, (signal) => this.tidyUp(job, signal));
    }
    if (shortestWait < Infinity) this.cancelTimer = clock.after(shortestWait, () => this.dispatch());
    const busy = this.runs.size > 0;
    if (busy !== this.jobs.state.getState().busy) this.jobs.state.setState({ busy });
  }

  private networkChanged(online: boolean): void {
    this.jobs.state.setState({ online });
    this.untidied.clear();
    if (!online) this.abort(({ needsNetwork }) => needsNetwork);
    for (const job of online ? this.jobs.stored : []) {
      if (job.status === 'pending' && isOutOfReach(job.lastError) && !job.busyUntil) this.early.add(job.id);
    }
    this.dispatch();
  }

  private begin(job: Job, work: (signal: AbortSignal) => Promise<void>): void {
    const { notices, platform } = this.parts;
    const stop = new AbortController();
    this.early.delete(job.id);
    const run = async () => {
      await work(stop.signal).catch((error: unknown) => {
        // The job is still pending in the store, and its checkpoint keeps it from arriving twice.
        this.restsUntil.set(job.id, needsUser(job) ? Infinity : platform.clock.now() + REST_AFTER_FAILED_SAVE_MS);
        notices.failed(error);
      });
      this.jobs.setPhase(job.id, null);
      // What cannot be removed now goes at the next launch.
      await this.outbox.sweep().catch(() => {});
      this.runs.delete(laneOf(job));
      this.dispatch();
    };
    // Begins a moment later, so that whoever follows the job's state finds the lane taken.
    this.runs.set(laneOf(job), { job, stop, done: Promise.resolve().then(run) });
  }

  private async attempt(job: Job, isDue: boolean, signal: AbortSignal): Promise<void> {
    const { clock } = this.parts.platform;
    let result;
    try {
      result = await this.courier.deliver(job.id, signal);
    } catch (error) {
      if (signal.aborted || error instanceof Suspended) return;
      if (job.needsNetwork && !(await this.isOnline())) return this.networkChanged(false);
      if (!isDue && isOutOfReach(failureOf(error))) return;
      return this.jobs.updateAll(afterFailure(job, error, clock.now()));
    }
    if (result === 'cancelled' && signal.aborted) return;
    // A file that arrived although it was cancelled at the last moment is done.
    const end = result === 'cancelled' ? { status: result } : { status: 'done' as const, outcome: result };
    const finishedAt = clock.now();
    await this.jobs.updateAll((other) =>
      other.id === job.id
        ? { ...end, finishedAt, nextAttemptAt: null, lastError: null }
        : end.status === 'done' && isOutdatedBy(job, other) && cancelled(other, finishedAt),
    );
  }

  private async tidyUp(job: Job, signal: AbortSignal): Promise<void> {
    try {
      await this.courier.tidyUp(job, signal);
      await this.jobs.forgetDeleted();
    } catch {
      if (!signal.aborted) this.untidied.add(job.id);
    }
  }

  private isOnline(): Promise<boolean> {
    return this.parts.platform.network.isOnline().catch(() => true);
  }
}
