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
}

export const revived = (job: Job): Job => ({
  ...job,
  status: 'pending',
  attempts: job.status === 'pending' ? job.attempts : 0,
  nextAttemptAt: null,
  busyUntil: null,
  finishedAt: null,
});

export const cancelled = (job: Job, now: number): Job => ({
  ...job,
  status: 'cancelled',
  finishedAt: now,
  nextAttemptAt: null,
});

/** The list after a tap on Send, and the job that serves each order. */
export function withOrders(before: readonly Job[], orders: readonly Order[], preset: Preset, now: number) {
  const jobs = new Map(before.map((job) => [job.id, job]));
  const byDictation = new Map<string, Job[]>(orders.map(({ dictation }) => [dictation.id, []]));
  for (const job of before) byDictation.get(job.dictationId)?.push(job);
  const held = before.filter(({ presetId, status }) => presetId === preset.id && status === 'pending');
  const latest = held.reduce((time, job) => Math.max(time, job.busyUntil ?? 0), 0);
  const busyUntil = latest > now ? latest : null;

  const ids = orders.map((order) => {
    const siblings = byDictation.get(order.dictation.id)!;
    const own = siblings.filter(({ presetId }) => presetId === preset.id);
    const job = reused(own, order, preset, now) ?? newJob(order, siblings, preset, now);
    // The office wants the corrected dictation, and not the one that never arrived as well.
    for (const old of own) if (old.status === 'failed') jobs.set(old.id, cancelled(old, now));
    jobs.set(job.id, job.status === 'pending' ? { ...job, busyUntil, nextAttemptAt: busyUntil } : job);
    return job.id;
  });
  return { jobs: [...jobs.values()], ids };
}

/** An unfinished job of the same version goes on, since its file may have arrived unnoticed. */
function reused(own: readonly Job[], { version, facts }: Order, preset: Preset, now: number): Job | undefined {
  const same = own.filter((job) => job.version === version);
  const open = same.find(({ status }) => status === 'pending' || status === 'failed');
  if (!open)
    return same.find(({ status, createdAt }) => status === 'done' && Math.abs(now - createdAt) < DOUBLE_TAP_MS);
  const isUntouched = open.status === 'failed' && !open.checkpoints.audio && !open.receipt && !open.isOnlyCopy;
  return { ...revived(open), createdAt: now, ...(isUntouched && { facts, ...planFor(preset, facts) }) };
}

function newJob({ id, dictation, version, facts }: Order, siblings: readonly Job[], preset: Preset, now: number): Job {
  const shown = OUTCOMES.find((outcome) => outcome === dictation.deliveryStatus);
  return {
    id,
    dictationId: dictation.id,
    version,
    facts,
    presetId: preset.id,
    ...planFor(preset, facts),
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
