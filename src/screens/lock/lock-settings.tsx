import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useMessages } from '@/i18n';
import { Banner, RadioGroup, Screen, Section, SwitchRow, Text } from '@/ui';
import { LinkRow } from '../settings/controls';
import { attempt } from '../shared/attempt';
import { useEngine, useSetting } from '../shared/engine';
import type { Answer } from './app-lock';
import { useAppLock } from './lock-context';
import { messages } from './messages';

const DELAYS = ['atOnce', 'minute', 'quarterHour'] as const;

export function LockRow() {
  const t = useMessages(messages);
  return <LinkRow href="/settings/lock" icon={Lock} title={t.appLock} value={useSetting('appLock') ? t.on : t.off} />;
}

export function LockSettingsScreen() {
  const { settings } = useEngine();
  const t = useMessages(messages);
  const lock = useAppLock();
  const enabled = useSetting('appLock');
  const lockAfter = useSetting('lockAfter');
  const [answer, setAnswer] = useState<Answer | null>(null);

  function change(on: boolean) {
    setAnswer(null);
    attempt(lock.setEnabled(on).then(setAnswer));
  }

  return (
    <Screen title={t.appLock}>
      <SwitchRow title={t.enable} detail={t.enableDetail} value={enabled} onChange={change} />
      {answer === 'refused' && <Banner tone="warning" message={t.unchanged} />}
      {answer === 'impossible' && (
        <Banner tone="warning" message={Platform.OS === 'web' ? t.noAuthenticator : t.noPasscode} />
      )}
      <Text variant="small" color="quiet">
        {Platform.select({ ios: t.ios, android: t.android, default: t.web })}
      </Text>
      {enabled && (
        <Section title={t.lockAfter}>
          <RadioGroup
            label={t.lockAfter}
            options={DELAYS.map((value) => ({ value, label: t[value] }))}
            value={lockAfter}
            onChange={(value) => attempt(settings.update({ lockAfter: value }))}
          />
        </Section>
      )}
    </Screen>
  );
}
