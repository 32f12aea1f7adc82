import { useLocalSearchParams } from 'expo-router';
import { QueueScreen } from '@/screens/queue/queue-screen';

export default function QueueRoute() {
  const { dictation } = useLocalSearchParams<{ dictation?: string }>();
  return <QueueScreen dictationId={dictation} />;
}
