import { AppError } from './errors';
import type { Clock } from './ports/clock';

export interface LongWork {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Call it between the steps of long work. */
export type Pace = (fraction: number) => Promise<void>;

const BUSY_MS = 12;

/** Reports progress, honours a cancel, and lets the screen and the microphone have their turn. */
export function paceOf(clock: Clock, { signal, onProgress }: LongWork = {}): Pace {
  let rested = clock.now();
  return async (fraction) => {
    if (clock.now() - rested >= BUSY_MS) {
      onProgress?.(fraction);
      await clock.breathe();
      rested = clock.now();
    }
    if (signal?.aborted) throw new AppError('cancelled');
  };
}
