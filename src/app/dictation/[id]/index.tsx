import { useLocalSearchParams } from 'expo-router';
import { RecorderScreen } from '@/screens/recorder/recorder-screen';

export default function RecorderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecorderScreen dictationId={id} />;
}
