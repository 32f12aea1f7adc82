import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useMessages } from '@/i18n';
import { EmptyState, Screen } from '@/ui';
import { messages } from './messages';

export function NotFoundScreen() {
  const t = useMessages(messages);
  return (
    <Screen title={t.notFound}>
      <EmptyState
        icon={Signpost}
        title={t.unknownPage}
        action={{ label: t.toList, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
