import Mic from 'lucide-react-native/icons/mic';
import { useMessages } from '@/i18n';
import { LinkRow } from '../settings/controls';
import { useEngine } from '../shared/engine';
import { messages } from './messages';

export function MicrophoneRow() {
  const t = useMessages(messages);
  const { listInputs } = useEngine().platform.microphone;
  return listInputs && <LinkRow href="/settings/microphone" icon={Mic} title={t.title} />;
}
