import NativeSlider from '@react-native-community/slider';
import type { SliderTrackProps } from './slider';
import { useColors } from './theme';
import { TARGET } from './tokens';

export function SliderTrack({ label, valueText, value, min, max, step, onChange }: SliderTrackProps) {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.ink}
      maximumTrackTintColor={colors.faint}
      thumbTintColor={colors.ink}
      style={{ height: TARGET }}
    />
  );
}
