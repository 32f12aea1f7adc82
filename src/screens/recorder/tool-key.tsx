import { StyleSheet } from 'react-native';
import { type Glyph, Icon, Text, tones, Touchable, type TouchableProps, useScreenWidth } from '@/ui';

/** Keys keep their places, so their words grow only as far as the screen's width allows. */
export const useKeyScale = (): number => Math.min(1.6, Math.max(1, useScreenWidth() / 320));

interface ToolKeyProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: Glyph;
}

export function ToolKey({ label, icon, tone = 'plain', style, ...props }: ToolKeyProps) {
  const { ink } = tones[tone];
  return (
    <Touchable tone={tone} aria-label={label} style={[styles.key, style]} {...props}>
      <Icon glyph={icon} color={ink} size={20} />
      <Text variant="caption" color={ink} maxScale={Math.min(1.35, useKeyScale())} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
  },
});
