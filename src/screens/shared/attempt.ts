import { toAppError } from '@/core/errors';
import { describeError } from '@/i18n';
import { showToast } from '@/ui';

/** For work that a tap starts and nothing waits for: a failure reaches the user. */
export function attempt(work: Promise<unknown>): void {
  work.catch((error: unknown) => {
    if (toAppError(error).code !== 'cancelled') showToast(describeError(error), { tone: 'error' });
  });
}
