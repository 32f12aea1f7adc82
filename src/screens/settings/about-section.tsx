import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import { useMessages } from '@/i18n';
import { Row, Section } from '@/ui';
import { messages } from './messages';

export function AboutSection() {
  const t = useMessages(messages);
  return (
    <Section title={t.about}>
      <Row icon={Info} title={t.version} value={Constants.expoConfig?.version} />
    </Section>
  );
}
