import Pause from 'lucide-react-native/icons/pause';
import { View } from 'react-native';
import { type Glyph, Icon, makeStyles, space, Text, tones, Touchable, type TouchableProps } from '@/ui';

interface TransportKeyProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Shown instead of the label. */
  caption?: string;
  icon: Glyph;
  active?: boolean;
}

export function TransportKey({ label, caption, icon, active, ...props }: TransportKeyProps) {
  const styles = useStyles();
  const tone = active ? 'inverse' : 'neutral';
  return (
    <Touchable tone={tone} aria-label={label} style={styles.key} {...props}>
      <Icon solid glyph={icon} color={tones[tone].ink} size={24} />
      <Text variant="caption" color={tones[tone].ink} maxScale={1.05} numberOfLines={1}>
        {caption ?? label}
      </Text>
    </Touchable>
  );
}

interface RecordKeyProps extends Omit<TouchableProps, 'children'> {
  label: string;
  capturing: boolean;
  small: boolean;
}

export function RecordKey({ label, capturing, small, ...props }: RecordKeyProps) {
  const styles = useStyles();
  const tone = capturing ? 'record' : 'neutral';
  const size = small ? 72 : 96;
  return (
    <Touchable tone={tone} aria-label={label} style={[styles.key, styles.record]} {...props}>
      <View style={[styles.disc, capturing && styles.discLit, { width: size, height: size }]}>
        {capturing && <Icon solid glyph={Pause} color="record" size={size / 2} />}
      </View>
      <Text variant="label" color={tones[tone].ink} maxScale={1.3} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  record: { gap: 6 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999, backgroundColor: colors.record },
  discLit: { backgroundColor: colors.onRecord },
}));
