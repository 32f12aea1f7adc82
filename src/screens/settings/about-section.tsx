import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import { useMessages } from '@/i18n';
import { manualMessages } from '@/i18n/manual/messages';
import { Row, Section } from '@/ui';
import { DeviceCheckRow } from '../device-check/device-check-row';
import { messages as licenceMessages } from '../licences/messages';
import { LinkRow } from './controls';
import { messages } from './messages';

export function AboutSection() {
  const t = useMessages(messages);
  const manual = useMessages(manualMessages);
  const licences = useMessages(licenceMessages);
  return (
    <Section title={t.about}>
      <LinkRow href="/manual" icon={BookOpen} title={manual.title} detail={manual.detail} />
      <DeviceCheckRow />
      <LinkRow href="/settings/licences" icon={Scale} title={licences.title} />
      <Row icon={Info} title={t.version} value={Constants.expoConfig?.version} />
    </Section>
  );
}
