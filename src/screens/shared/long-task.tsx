import { useEffect, useRef, useState } from 'react';
import { type ErrorCode, toAppError } from '@/core/errors';
import type { LongWork } from '@/core/pace';
import { errorMessages, useMessages } from '@/i18n';
import { Banner, haptic, Progress } from '@/ui';

export interface LongTask {
  /** Null unless it runs. */
  fraction: number | null;
  error: ErrorCode | null;
  run(work: (control: Required<LongWork>) => Promise<unknown>): void;
  cancel(): void;
}

/** Each report renders a screen on the thread that does the work. */
const PROGRESS_EVERY_MS = 200;

/** One piece of long work at a time. It is cancelled when the component goes. */
export function useLongTask(): LongTask {
  const [fraction, setFraction] = useState<number | null>(null);
  const [error, setError] = useState<ErrorCode | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function fail(cause: unknown) {
    const { code } = toAppError(cause);
    if (code === 'cancelled') return;
    haptic('error');
    setError(code);
  }

  return {
    fraction,
    error,
    cancel: () => running.current?.abort(),
    run(work) {
      if (running.current) return;
      running.current = new AbortController();
      setError(null);
      setFraction(0);
      let shownAt = performance.now();
      function onProgress(done: number) {
        if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
        shownAt = performance.now();
        setFraction(Math.round(done * 100) / 100);
      }
      void work({ signal: running.current.signal, onProgress })
        .catch(fail)
        .then(() => {
          running.current = null;
          setFraction(null);
        });
    },
  };
}

/** The task's progress while it runs, and its failure afterwards. */
export function LongTaskStatus({ task, label }: { task: LongTask; label: string }) {
  const errors = useMessages(errorMessages);
  if (task.fraction !== null) return <Progress label={label} fraction={task.fraction} onCancel={task.cancel} />;
  return task.error && <Banner tone="error" message={errors[task.error]} />;
}
