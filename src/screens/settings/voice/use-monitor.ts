import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { type ErrorCode, toAppError } from '@/core/errors';
import { useCovered } from '@/ui';
import { useEngine } from '../../shared/engine';
import { useInForeground } from '../../shared/foreground';

/** Keeps the microphone open for the meter, for as long as someone can see it. */
export function useMonitor() {
  const { monitor } = useEngine();
  const [failure, setFailure] = useState<ErrorCode | null>(null);
  const focused = useIsFocused();
  const inForeground = useInForeground();
  const covered = useCovered();
  const start = useCallback(
    () =>
      void monitor.start().then(
        () => setFailure(null),
        (error: unknown) => setFailure(toAppError(error).code),
      ),
    [monitor],
  );

  // Android's permission question sends the app to the background, so a refusal must not ask again by itself.
  const wanted = focused && inForeground && !covered && !failure;
  useEffect(() => {
    if (!wanted) return;
    start();
    return () => void monitor.stop();
  }, [monitor, start, wanted]);

  return { failure, restart: () => (failure ? setFailure(null) : start()) };
}
