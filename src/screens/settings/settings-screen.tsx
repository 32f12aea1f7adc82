import { useStore } from 'zustand';
import { SETTING_RANGES, type SettingValues } from '@/core/library/settings';
import { common, useMessages } from '@/i18n';
import { RadioGroup, Row, Screen, Section, Slider, SwitchRow } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { messages } from './messages';

const SWITCHES = ['noiseReduction', 'voiceActivation', 'autoPause'] as const;

export function SettingsScreen() {
  const { settings, library, dictations } = useEngine();
  const t = useMessages(messages);
  const words = useMessages(common);
  const values = useStore(settings.state);
  const deleted = useStore(library.state, (state) => state.deleted);

  const set = (key: keyof SettingValues) => (value: string | number | boolean) =>
    attempt(settings.update({ [key]: value }));

  const choice = <Key extends 'quality' | 'defaultMode' | 'language'>(key: Key, options: SettingValues[Key][]) => (
    <Section title={t[key]}>
      <RadioGroup
        label={t[key]}
        value={values[key]}
        options={options.map((value) => ({ value, label: t[value] }))}
        onChange={set(key)}
      />
    </Section>
  );

  const slider = (key: 'thresholdDb' | 'autoPauseDelaySec', label: string, unit: string) => (
    <Slider
      label={label}
      value={values[key]}
      {...SETTING_RANGES[key]}
      step={1}
      valueText={`${values[key]} ${unit}`}
      onChange={set(key)}
    />
  );

  return (
    <Screen title={words.settings}>
      <Section title={t.recording} first>
        {SWITCHES.map((key) => (
          <SwitchRow key={key} title={t[key]} value={values[key]} onChange={set(key)} />
        ))}
        {slider('thresholdDb', t.threshold, 'dB')}
        {slider('autoPauseDelaySec', t.delay, 's')}
      </Section>
      {choice('quality', ['low', 'standard', 'high', 'wav'])}
      {choice('defaultMode', ['insert', 'overwrite'])}
      {choice('language', ['system', 'de', 'en'])}
      <Section title={t.deleted} note={t.deletedNote}>
        {deleted.map(({ id, name }) => (
          <Row key={id} title={name} value={t.putBack} onPress={() => attempt(dictations.undelete([id]))} />
        ))}
      </Section>
    </Screen>
  );
}
