import type { Clock } from '@/core/ports/clock';

/** The part of a clock that is the same everywhere. Each platform has its own way to `breathe`. */
export const timerClock: Omit<Clock, 'breathe'> = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
