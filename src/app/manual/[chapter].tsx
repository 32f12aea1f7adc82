import { useLocalSearchParams } from 'expo-router';
import { ChapterScreen } from '@/screens/manual/chapter-screen';

export default function ChapterRoute() {
  const { chapter } = useLocalSearchParams<{ chapter: string }>();
  return <ChapterScreen id={chapter} />;
}
