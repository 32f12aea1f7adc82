import type { Dictation } from '../../library/dictation';
import type { Facts } from '../pattern';
import type { Preset } from '../presets/preset';
import { planFor, type Job, type Outcome } from './job';

/** On a fast link the first tap's job is done before the second tap lands. */
const DOUBLE_TAP_MS = 3000;

const OUTCOMES: readonly Outcome[] = ['sent', 'handed-over', 'saved-locally'];

export interface Order {
  id: string;
  dictation: Dictation;
  version: number;
  facts: Facts;
  marksDigest: number;
}

export const revived = (job: Job): Job => ({
  ...job,
  status: 'pending',
  attempts: job.status === 'pending' ? job.attempts : 0,
  nextAttemptAt: null,
  busyUntil: null,
  finishedAt: null,
  isTidied: false,
});

export const cancelled = (job: Job, now: number): Job => ({
  ...job,
  status: 'cancelled',
  finishedAt: now,
  nextAttemptAt: null,
});

/** The list after a tap on Send, and the job that serves each order. */
export function withOrders(
  before: readonly Job[],
  orders: readonly Order[],
  preset: Preset,
  now: number,
  isDelivering: (id: string) => boolean,
) {
  const jobs = new Map(before.map((job) => [job.id, job]));
  const byDictation = new Map<string, Job[]>(orders.map(({ dictation }) => [dictation.id, []]));
  for (const job of before) byDictation.get(job.dictationId)?.push(job);
  const held = before.filter(({ presetId, status }) => presetId === preset.id && status === 'pending');
  const latest = held.reduce((time, job) => Math.max(time, job.busyUntil ?? 0), 0);
  const busyUntil = latest > now ? latest : null;

  const ids = orders.map((order) => {
    const siblings = byDictation.get(order.dictation.id)!;
    const own = siblings.filter(({ presetId }) => presetId === preset.id);
    const job =
      reused(own, order, now) ??
      renewed(
        own.filter(({ id }) => !isDelivering(id)),
        order,
        preset,
        now,
      ) ??
      newJob(order, siblings, preset, now);
    // The office wants the corrected dictation, and not the one that never arrived as well.
    for (const old of own) if (old.status === 'failed') jobs.set(old.id, cancelled(old, now));
    // An earlier version that waits goes first, so it is hurried too.
    for (const next of [...own, job].filter(({ status }) => status === 'pending')) {
      jobs.set(next.id, { ...next, busyUntil, nextAttemptAt: busyUntil });
    }
    return job.id;
  });
  return { jobs: [...jobs.values()], ids };
}

const isOpen = ({ status }: Job) => status === 'pending' || status === 'failed';

/** Once a later tap's file has arrived, the office would take this one's for the correction. */
export const isOutdatedBy = (arrived: Job, job: Job): boolean =>
  isOpen(job) &&
  job.dictationId === arrived.dictationId &&
  job.presetId === arrived.presetId &&
  job.version <= arrived.version &&
  job.createdAt < arrived.createdAt;

/** An unfinished job for the very same file goes on, since that file may have arrived unnoticed. */
function reused(own: readonly Job[], order: Order, now: number): Job | undefined {
  const contentOf = ({ version, facts, marksDigest }: Job | Order) => JSON.stringify([version, facts, marksDigest]);
  const same = own.filter((job) => contentOf(job) === contentOf(order));
  const open = same.find(isOpen);
  if (open) return { ...revived(open), createdAt: now };
  return same.find(({ status, createdAt }) => status === 'done' && Math.abs(now - createdAt) < DOUBLE_TAP_MS);
}

/** While nothing of it has left the device, a job takes on a new name, tags, marks or job details. */
function renewed(own: readonly Job[], order: Order, preset: Preset, now: number): Job | undefined {
  const { version, facts, marksDigest } = order;
  const isUntouched = ({ checkpoints, receipt, isOnlyCopy }: Job) => !checkpoints.audio && !receipt && !isOnlyCopy;
  const open = own.find((job) => job.version === version && isOpen(job) && isUntouched(job));
  return open && { ...revived(open), ...planFor(preset, facts), facts, marksDigest, rendered: null, createdAt: now };
}

function newJob({ dictation, ...order }: Order, siblings: readonly Job[], preset: Preset, now: number): Job {
  const shown = OUTCOMES.find((outcome) => outcome === dictation.deliveryStatus);
  return {
    ...order,
    dictationId: dictation.id,
    presetId: preset.id,
    ...planFor(preset, order.facts),
    status: 'pending',
    createdAt: now,
    finishedAt: null,
    attempts: 0,
    nextAttemptAt: null,
    busyUntil: null,
    lastError: null,
    outcome: null,
    earlierOutcome: shown ?? siblings.find(({ earlierOutcome }) => earlierOutcome)?.earlierOutcome ?? null,
    isOnlyCopy: false,
    rendered: null,
  };
}
