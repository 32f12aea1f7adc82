import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect, useState } from 'react';
import type { Engine } from '@/core/engine';
import { type ErrorCode, toAppError } from '@/core/errors';
import { chooseLanguage, useMessages } from '@/i18n';
import { AppFrame } from '@/ui';
import { Imports } from '../import/imports';
import { LockGate } from '../lock/lock-gate';
import { EngineContext } from '../shared/engine';
import { Failure } from './failure';
import { messages } from './messages';
import { Panes } from './panes';

export function AppRoot({ launch }: { launch: () => Promise<Engine> }) {
  const t = useMessages(messages);
  const [engine, setEngine] = useState<Engine | null>(null);
  const [failure, setFailure] = useState<ErrorCode | null>(null);
  useLanguageSetting(engine);

  useEffect(() => {
    if (!failure) launch().then(setEngine, (error: unknown) => setFailure(toAppError(error).code));
  }, [launch, failure]);

  return (
    <AppFrame>
      {failure && <Failure title={t.cannotStart} code={failure} onRetry={() => setFailure(null)} />}
      {engine && (
        <EngineContext value={engine}>
          <LockGate>
            <Imports>
              <Panes />
            </Imports>
          </LockGate>
        </EngineContext>
      )}
    </AppFrame>
  );
}

function useLanguageSetting(engine: Engine | null): void {
  const systemTags = useLocales()
    .map(({ languageTag }) => languageTag)
    .join();
  useLayoutEffect(() => {
    const apply = () => chooseLanguage(engine?.settings.values.language ?? 'system', systemTags.split(','));
    apply();
    return engine?.settings.state.subscribe(apply);
  }, [engine, systemTags]);
}
