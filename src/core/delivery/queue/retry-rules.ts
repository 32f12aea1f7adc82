import type { ErrorCode } from '../../errors';
import { failureOf, type Failure } from '../connection';
import { DeliveryError } from '../delivery-error';
import { kindOf } from '../kinds';
import type { Job } from './job';

const MINUTE = 60_000;
const BACKOFF_MS = [1, 5, 15, 60].map((minutes) => minutes * MINUTE);
export const MAX_ATTEMPTS = BACKOFF_MS.length + 1;
/** A server that asks for more is wrong about something. */
const LONGEST_WAIT_MS = 24 * 60 * MINUTE;

const PASSING_ON_THE_DEVICE: readonly ErrorCode[] = ['storage-full', 'storage-failed', 'unexpected'];
/** The same would happen to each of the preset's jobs, and servers lock out those who keep trying. */
const STOPS_THE_PRESET: readonly Failure['code'][] = ['sign-in-needed', 'host-key-changed'];

/** A wait longer than any that is ever set means that the clock has been put back. */
export function waitOf({ nextAttemptAt, busyUntil }: Job, now: number): number {
  const wait = (nextAttemptAt ?? 0) - now;
  return wait > (busyUntil ? LONGEST_WAIT_MS : Math.max(...BACKOFF_MS)) ? 0 : wait;
}

export const needsUser = (job: Job): boolean => 'handOver' in kindOf(job);

export const isOutOfReach = (failure: Failure | null): boolean =>
  failure?.code === 'unreachable' || failure?.code === 'timed-out';

export const stopsThePreset = (failure: Failure | null): boolean =>
  !!failure && STOPS_THE_PRESET.includes(failure.code);

export const failed = (lastError: Failure, now: number): Partial<Job> => ({
  status: 'failed',
  lastError,
  finishedAt: now,
  nextAttemptAt: null,
});

/** What an error of `job` changes in it and in the jobs that wait behind it. */
export function afterFailure(job: Job, error: unknown, now: number): (other: Job) => Partial<Job> | false {
  const lastError = failureOf(error);
  const retries =
    error instanceof DeliveryError ? error.retries : PASSING_ON_THE_DEVICE.some((code) => code === lastError.code);
  const asked = error instanceof DeliveryError ? error.hints.retryAfterMs : undefined;
  const busyUntil = asked === undefined ? null : now + Math.min(asked, LONGEST_WAIT_MS);

  return (other) => {
    if (other.status !== 'pending' || other.presetId !== job.presetId) return false;
    if (other.id !== job.id) {
      if (stopsThePreset(lastError)) return failed(lastError, now);
      return busyUntil !== null && { busyUntil, nextAttemptAt: Math.max(busyUntil, other.nextAttemptAt ?? 0) };
    }
    const attempts = other.attempts + 1;
    if (!retries || attempts >= MAX_ATTEMPTS || needsUser(other)) return { ...failed(lastError, now), attempts };
    return { attempts, lastError, busyUntil, nextAttemptAt: Math.max(now + BACKOFF_MS[attempts - 1]!, busyUntil ?? 0) };
  };
}
