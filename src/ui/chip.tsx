import { View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { RADIUS, space } from './tokens';
import { tones, Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** Given as true or false, the chip is a check box. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, tone = selected ? 'primary' : 'neutral', style, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      tone={tone}
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      style={[styles.chip, style]}
      {...props}
    >
      {icon && <Icon glyph={icon} color={tones[tone].ink} size={16} />}
      <Text variant="label" color={tones[tone].ink} maxScale={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

interface BadgeProps {
  label: string;
  tone?: 'primary' | 'inverse';
  /** Is never shortened to make room for its neighbours. */
  whole?: boolean;
}

/** A small label that cannot be tapped. */
export function Badge({ label, tone, whole }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, tone && styles[tone], whole && styles.whole]}>
      <Text variant="caption" color={tone ? tones[tone].ink : 'ink'} numberOfLines={1} maxScale={1.6}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  badge: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.faint,
  },
  whole: { flexShrink: 0 },
  primary: { backgroundColor: colors.signal, borderColor: colors.signal },
  inverse: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
