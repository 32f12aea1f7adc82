import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../errors';
import { sameDetails } from '../../library/details';
import type { DeliveryStatus, Dictation } from '../../library/dictation';
import type { Parts } from '../../parts';
import { isJob } from '../../store/intact';
import { documentTable } from '../documents';
import { isFinished, needsTidying, type Job, type JobStatus } from './job';

const KEPT_FINISHED_JOBS = 200;

const table = documentTable<Job>('jobs');

export interface QueueState {
  /** Oldest first. */
  jobs: readonly Job[];
  online: boolean;
  /** Whether any job is being worked on. */
  busy: boolean;
}

/** The jobs, each change stored in one transaction with the status of its dictation. */
export class JobList {
  readonly state = createStore<QueueState>(() => ({ jobs: [], online: true, busy: false }));
  readonly failureListeners = new Set<(job: Job) => void>();
  /** Without the states `rendering` and `uploading`. */
  stored: readonly Job[] = [];
  private readonly phases = new Map<string, JobStatus>();
  private readonly turn = pLimit(1);

  constructor(private readonly parts: Parts) {}

  async load(): Promise<void> {
    this.stored = await table.load(this.parts.store);
    if (!this.stored.every(isJob)) await this.parts.store.reportDamage('jobs');
    this.show();
  }

  find(id: string): Job | undefined {
    return this.stored.find((job) => job.id === id);
  }

  get(id: string): Job {
    const job = this.find(id);
    if (!job) throw new AppError('not-found', 'There is no such delivery');
    return job;
  }

  setPhase(id: string, phase: 'rendering' | 'uploading' | null): void {
    if (phase) this.phases.set(id, phase);
    else this.phases.delete(id);
    this.show();
  }

  /** `edit` gives a job's changed fields, or nothing to leave it. */
  updateAll(edit: (job: Job) => Partial<Job> | false | undefined): Promise<void> {
    return this.change((jobs) =>
      jobs.map((job) => {
        const fields = edit(job);
        return fields ? { ...job, ...fields } : job;
      }),
    );
  }

  update(id: string, edit: (job: Job) => Partial<Job> | false): Promise<void> {
    return this.updateAll((job) => job.id === id && edit(job));
  }

  /** Of dictations that were deleted for good, keeps only what is still on its way or half on a server. */
  forgetDeleted(): Promise<void> {
    const isKept = (job: Job) =>
      this.parts.library.find(job.dictationId) ||
      job.status === 'pending' ||
      (job.status === 'failed' && job.isOnlyCopy) ||
      needsTidying(job);
    return this.change((jobs) => jobs.filter(isKept));
  }

  /** `plan` runs when all earlier changes are stored, and keeps the objects of the jobs that it leaves alone. */
  change(plan: (jobs: readonly Job[]) => readonly Job[]): Promise<void> {
    return this.turn(async () => {
      const { library, store } = this.parts;
      const before = this.stored;
      const planned = plan(before);
      const statusBefore = new Map(before.map(({ id, status }) => [id, status]));
      const moved = planned.filter(({ id, status }) => status !== statusBefore.get(id));
      const after = withOutcomes(planned, moved);
      const kept = pruned(after);
      const statements = table.changes(before, kept);
      if (moved.length > 0) await library.change(() => ({ put: this.rowsAfter(after, moved), statements }));
      else if (statements.length > 0) await store.commit(statements);
      else return;
      this.stored = kept;
      this.show();
      for (const job of moved.filter(({ status }) => status === 'failed')) {
        for (const listener of this.failureListeners) listener(job);
      }
    });
  }

  private rowsAfter(jobs: readonly Job[], moved: readonly Job[]): Dictation[] {
    const touched = new Map<string, Job[]>(moved.map(({ dictationId }) => [dictationId, []]));
    for (const job of jobs) touched.get(job.dictationId)?.push(job);
    const delivered = new Map(moved.filter(({ outcome }) => outcome).map((job) => [job.dictationId, job]));
    return [...touched].flatMap(([id, own]) => {
      const dictation = this.parts.library.find(id);
      if (!dictation) return [];
      const job = delivered.get(id);
      const arrived = job && { sentVersion: sameDetails(job.facts.details, dictation.details) ? job.version : null };
      return { ...dictation, deliveryStatus: statusOf(own), ...arrived };
    });
  }

  private show(): void {
    const jobs = this.stored.map((job) => {
      const status = job.status === 'pending' && this.phases.get(job.id);
      return status ? { ...job, status } : job;
    });
    this.state.setState({ jobs });
  }
}

/** A failure shows until the user has dealt with it, if only by sending the dictation another way. */
function statusOf(jobs: readonly Job[]): DeliveryStatus {
  const isOvertaken = (failed: Job) =>
    jobs.some(
      ({ status, createdAt }) => status !== 'failed' && status !== 'cancelled' && createdAt > failed.finishedAt!,
    );
  if (jobs.some((job) => job.status === 'failed' && !isOvertaken(job))) return 'failed';
  if (jobs.some(({ status }) => status === 'pending')) return 'queued';
  return jobs.find(({ earlierOutcome }) => earlierOutcome)?.earlierOutcome ?? 'none';
}

/** Tells all of a dictation's jobs of its latest success, since finished jobs can be cleared. */
function withOutcomes(jobs: readonly Job[], moved: readonly Job[]): Job[] {
  const outcomes = new Map(moved.flatMap(({ dictationId, outcome }) => (outcome ? [[dictationId, outcome]] : [])));
  return jobs.map((job) => {
    const earlierOutcome = outcomes.get(job.dictationId);
    return earlierOutcome ? { ...job, earlierOutcome } : job;
  });
}

function pruned(jobs: readonly Job[]): readonly Job[] {
  const finished = jobs.filter(isFinished).sort((a, b) => a.finishedAt! - b.finishedAt!);
  const old = new Set(finished.slice(0, -KEPT_FINISHED_JOBS));
  return jobs.filter((job) => !old.has(job));
}
