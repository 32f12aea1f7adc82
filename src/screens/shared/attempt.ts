import { useRef } from 'react';
import { toAppError } from '@/core/errors';
import { describeError } from '@/i18n';
import { showToast } from '@/ui';

/** For work that a tap starts and nothing waits for: a failure reaches the user. */
export function attempt(work: Promise<unknown>): void {
  work.catch((error: unknown) => {
    if (toAppError(error).code !== 'cancelled') showToast(describeError(error), { tone: 'error' });
  });
}

/** Like `attempt`, but a double tap does the work once. */
export function useSingleAttempt(): (work: () => Promise<unknown>) => void {
  const running = useRef(false);
  return (work) => {
    if (running.current) return;
    running.current = true;
    attempt(work().finally(() => (running.current = false)));
  };
}
