import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { KEY_HEIGHT, space } from './tokens';
import { tones, Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** 44 points high and as wide as its words, for use inside rows and banners. */
  compact?: boolean;
}

export function Button({ label, icon, compact, tone: wanted = 'neutral', style, ...props }: ButtonProps) {
  // Yellow means go, and turns muddy when it is dimmed.
  const tone = props.disabled && wanted === 'primary' ? 'neutral' : wanted;
  const { ink } = tones[tone];
  return (
    <Touchable tone={tone} style={[styles.button, compact ? styles.compact : styles.full, style]} {...props}>
      {icon && <Icon glyph={icon} color={ink} size={compact ? 18 : 22} />}
      <Text variant={compact ? 'label' : 'strong'} color={ink} maxScale={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** What a screen reader says. */
  label: string;
  icon: Glyph;
  solid?: boolean;
}

export function IconButton({ label, icon, solid, tone = 'plain', style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} tone={tone} style={[styles.square, style]} {...props}>
      <Icon glyph={icon} color={tones[tone].ink} solid={solid} size={solid ? 20 : 24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm, maxWidth: '100%' },
  full: { minHeight: KEY_HEIGHT, paddingHorizontal: space.lg, gap: space.md },
  compact: { alignSelf: 'flex-start', paddingHorizontal: space.md, gap: space.sm },
  square: { alignItems: 'center', justifyContent: 'center' },
});
