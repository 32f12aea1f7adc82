import { router } from 'expo-router';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Preset } from '@/core/delivery/presets/preset';
import type { Dictation } from '@/core/library/dictation';
import { useMessages } from '@/i18n';
import { Button, Column, Text } from '@/ui';
import { AddPresetButton, PresetRow } from '../presets/preset-row';
import { useDefaultPreset, usePresets } from '../presets/use-presets';
import { messages as queueMessages } from '../queue/messages';
import { stateAtPreset } from '../queue/states';
import { useEngine } from '../shared/engine';
import { PRESETS_PATH } from '../shared/routes';
import { messages } from './messages';

interface PresetChoicesProps {
  dictation?: Dictation;
  onChoose(preset: Preset): void;
}

/** The presets, or what they are good for while there are none. */
export function PresetChoices({ onChoose, dictation }: PresetChoicesProps) {
  const t = useMessages(messages);
  const states = useMessages(queueMessages);
  const queue = useStore(useEngine().deliveries.state);
  const presets = usePresets();
  const hasDefault = !!useDefaultPreset();
  if (presets.length === 0) {
    return (
      <Column gap="sm">
        <Text variant="heading" level={2}>
          {t.firstTime}
        </Text>
        <Text color="quiet">{t.firstTimeDetail}</Text>
        <AddPresetButton />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <View>
        {presets.map((preset) => {
          const state = dictation && stateAtPreset(dictation, preset.id, queue);
          return (
            <PresetRow key={preset.id} preset={preset} news={state && states[state]} onPress={() => onChoose(preset)} />
          );
        })}
      </View>
      {!hasDefault && (
        <Text variant="small" color="quiet">
          {t.noDefault}
        </Text>
      )}
      <Button compact label={t.managePresets} onPress={() => router.push(PRESETS_PATH)} />
    </Column>
  );
}
