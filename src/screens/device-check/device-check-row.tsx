import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useMessages } from '@/i18n';
import { LinkRow } from '../settings/controls';
import { messages } from './messages';

export function DeviceCheckRow() {
  return <LinkRow href="/settings/check" icon={Stethoscope} title={useMessages(messages).title} />;
}
