import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useCovered } from '@/ui';
import { attempt } from '../shared/attempt';
import { newDictation } from '../shared/dictation-sheet/actions';
import { useEngine } from '../shared/engine';
import { recorderPath } from '../shared/routes';

/** Opens a new dictation in its own place. It never starts recording, because any app or page can follow a link. */
export function NewDictation() {
  const engine = useEngine();
  const created = useRef(false);
  const covered = useCovered();

  useEffect(() => {
    if (created.current || covered) return;
    created.current = true;
    const creating = newDictation(engine);
    attempt(creating);
    creating.then(
      ({ id }) => router.replace(recorderPath(id)),
      () => router.replace('/'),
    );
  }, [engine, covered]);

  return null;
}
