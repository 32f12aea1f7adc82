import Languages from 'lucide-react-native/icons/languages';
import { useMessages } from '@/i18n';
import { Section } from '@/ui';
import { LockRow } from '../lock/lock-settings';
import { SettingChoice } from './controls';
import { messages } from './messages';

export function GeneralSection() {
  const t = useMessages(messages);
  return (
    <Section title={t.general}>
      <SettingChoice
        setting="language"
        icon={Languages}
        title={t.language}
        options={[
          { value: 'system', label: t.system },
          { value: 'de', label: 'Deutsch' },
          { value: 'en', label: 'English' },
        ]}
      />
      <LockRow />
    </Section>
  );
}
