import { useLocalSearchParams } from 'expo-router';
import { PresetEditorScreen } from '@/screens/presets/preset-editor-screen';

export default function PresetRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PresetEditorScreen key={id} presetId={id === 'new' ? undefined : id} />;
}
