import { useLocalSearchParams } from 'expo-router';
import { SendScreen } from '@/screens/send/send-screen';

export default function SendRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SendScreen dictationId={id} />;
}
