import { StyleSheet, View } from 'react-native';
import { SliderTrack } from './slider-track';
import { Line } from './stack';
import { Text } from './text';
import { space } from './tokens';

export interface SliderTrackProps {
  label: string;
  value: number;
  /** The value in words with its unit, shown and spoken. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Slider({ step = 1, ...props }: SliderTrackProps) {
  return (
    <View style={styles.slider}>
      <Line wrap aria-hidden style={styles.words}>
        <Text variant="strong">{props.label}</Text>
        <Text color="quiet" tabular>
          {props.valueText}
        </Text>
      </Line>
      <SliderTrack step={step} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { paddingTop: space.md }, words: { justifyContent: 'space-between' } });
