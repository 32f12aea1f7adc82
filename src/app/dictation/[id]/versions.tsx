import { useLocalSearchParams } from 'expo-router';
import { VersionsScreen } from '@/screens/versions/versions-screen';

export default function VersionsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VersionsScreen dictationId={id} />;
}
