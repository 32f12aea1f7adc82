import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { defaultName } from '@/core/library/names';
import { translate } from '@/i18n';
import { useCovered } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { messages } from '../shared/messages';
import { recorderPath } from '../shared/routes';

/** Opens a new dictation in its own place. It never starts recording, because any app or page can follow a link. */
export function NewDictation() {
  const { dictations } = useEngine();
  const created = useRef(false);
  const covered = useCovered();

  useEffect(() => {
    if (created.current || covered) return;
    created.current = true;
    const creating = dictations.create(defaultName(translate(messages).dictation, Date.now()));
    attempt(creating);
    creating.then(
      ({ id }) => router.replace(recorderPath(id)),
      () => router.replace('/'),
    );
  }, [dictations, covered]);

  return null;
}
