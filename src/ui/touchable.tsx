import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { makeStyles, styleForEach } from './theme';
import { type ColorName, RADIUS, TARGET } from './tokens';

/** Each look: the fill, the fill under the thumb, and the colour of what stands on it. */
export const tones = {
  primary: { fill: 'signal', pressed: 'signalPressed', ink: 'onSignal' },
  neutral: { fill: 'panel', pressed: 'pressed', ink: 'ink' },
  plain: { fill: null, pressed: 'pressed', ink: 'ink' },
  link: { fill: null, pressed: 'pressed', ink: 'info' },
  danger: { fill: 'panel', pressed: 'recordWash', ink: 'danger' },
  record: { fill: 'record', pressed: 'recordPressed', ink: 'onRecord' },
  inverse: { fill: 'ink', pressed: 'quiet', ink: 'ground' },
} as const satisfies Record<string, { fill: ColorName | null; pressed: ColorName; ink: ColorName }>;

export type Tone = keyof typeof tones;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ tone = 'plain', role = 'button', disabled, onPress, style, ...props }: TouchableProps) {
  const fills = useFills();
  const { fill, pressed: pressedFill } = tones[tone];
  // A browser presses only real buttons with the space bar, though switches and choices should follow it too.
  const pressWithSpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      onKeyDown={Platform.OS === 'web' && role !== 'button' && !disabled ? pressWithSpace : undefined}
      style={({ pressed }) => [
        styles.target,
        fill && fills[fill],
        style,
        pressed && fills[pressedFill],
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useFills = makeStyles((colors) => styleForEach(colors, (backgroundColor) => ({ backgroundColor })));

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, borderRadius: RADIUS, userSelect: 'none' },
  disabled: { opacity: 0.35 },
});
