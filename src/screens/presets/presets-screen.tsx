import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';
import { useMessages } from '@/i18n';
import { EmptyState, Screen } from '@/ui';
import { presetPath } from '../shared/routes';
import { messages } from './messages';
import { AddPresetButton, PresetRow } from './preset-row';
import { usePresets } from './use-presets';

export function PresetsScreen() {
  const t = useMessages(messages);
  const presets = usePresets();
  return (
    <Screen title={t.title} footer={<AddPresetButton />}>
      <View>
        {presets.length === 0 && <EmptyState icon={Send} title={t.empty} message={t.emptyDetail} />}
        {presets.map((preset) => (
          <PresetRow key={preset.id} chevron preset={preset} onPress={() => router.navigate(presetPath(preset.id))} />
        ))}
      </View>
    </Screen>
  );
}
