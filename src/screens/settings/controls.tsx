import { router } from 'expo-router';
import { useState } from 'react';
import { SETTING_RANGES, type SettingValues } from '@/core/library/settings';
import { type Glyph, type Option, RadioGroup, Row, Sheet, Slider, SwitchRow } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine, useSetting } from '../shared/engine';

type SwitchKey = {
  [Key in keyof SettingValues]: SettingValues[Key] extends boolean ? Key : never;
}[keyof SettingValues];

interface Words {
  title: string;
  detail?: string;
  icon?: Glyph;
}

/** Leads to a page of its own. */
export function LinkRow({ href, ...row }: Words & { href: string; value?: string }) {
  return <Row chevron onPress={() => router.navigate(href)} {...row} />;
}

export function SettingSwitch({ setting, ...words }: Words & { setting: SwitchKey }) {
  const { settings } = useEngine();
  return (
    <SwitchRow value={useSetting(setting)} onChange={(on) => attempt(settings.update({ [setting]: on }))} {...words} />
  );
}

interface ChoiceRowProps<Value> extends Words {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows the current choice, and the others in a sheet. */
export function ChoiceRow<Value extends string>({ options, value, onChange, ...words }: ChoiceRowProps<Value>) {
  const [open, setOpen] = useState(false);
  const current = options.find((option) => option.value === value);
  return (
    <>
      <Row chevron value={current?.label} onPress={() => setOpen(true)} {...words} />
      {open && (
        <Sheet flush title={words.title} onClose={() => setOpen(false)}>
          <RadioGroup
            label={words.title}
            options={options}
            value={value}
            onChange={(chosen) => {
              setOpen(false);
              onChange(chosen);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export function SettingChoice<Key extends 'quality' | 'defaultMode' | 'language'>({
  setting,
  ...row
}: Words & { setting: Key; options: readonly Option<SettingValues[Key]>[] }) {
  const { settings } = useEngine();
  return (
    <ChoiceRow
      value={useSetting(setting)}
      onChange={(value) => attempt(settings.update({ [setting]: value }))}
      {...row}
    />
  );
}

interface SettingSliderProps {
  setting: keyof typeof SETTING_RANGES;
  label: string;
  step?: number;
  valueText(value: number): string;
}

export function SettingSlider({ setting, valueText, ...slider }: SettingSliderProps) {
  const { settings } = useEngine();
  const stored = useSetting(setting);
  // The knob follows the thumb without waiting for the store.
  const [unsaved, setUnsaved] = useState<{ value: number } | null>(null);
  const value = unsaved?.value ?? stored;

  function move(to: number) {
    const step = { value: to };
    setUnsaved(step);
    attempt(settings.update({ [setting]: to }).finally(() => setUnsaved((last) => (last === step ? null : last))));
  }

  return <Slider value={value} valueText={valueText(value)} onChange={move} {...SETTING_RANGES[setting]} {...slider} />;
}
