import Mic from 'lucide-react-native/icons/mic';
import { common, useMessages } from '@/i18n';
import { EmptyState, Screen, useWideWindow } from '@/ui';
import { DictationList } from './dictation-list';
import { messages } from './messages';

/** The list, unless that stands beside the navigator already. */
export function StartScreen() {
  const t = useMessages(messages);
  const { appName } = useMessages(common);
  if (!useWideWindow()) return <DictationList />;
  return (
    <Screen title={appName} onBack={null}>
      <EmptyState icon={Mic} title={t.choose} />
    </Screen>
  );
}
