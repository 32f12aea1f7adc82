import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import { type Glyph, Icon, makeStyles, space, Text, tones, Touchable, type TouchableProps } from '@/ui';
import { useKeyScale } from './tool-key';

interface TransportKeyProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Shown instead of the label. */
  caption?: string;
  icon: Glyph;
  active?: boolean;
}

export function TransportKey({ label, caption, icon, active, ...props }: TransportKeyProps) {
  const styles = useTransportStyles();
  const tone = active ? 'inverse' : 'neutral';
  return (
    <Touchable tone={tone} aria-label={label} style={styles.key} {...props}>
      <Icon solid glyph={icon} color={tones[tone].ink} size={24} />
      <Text variant="caption" color={tones[tone].ink} maxScale={Math.min(1.2, useKeyScale())} numberOfLines={1}>
        {caption ?? label}
      </Text>
    </Touchable>
  );
}

interface RecordKeyProps {
  label: string;
  capturing: boolean;
  size: number;
  onPress(): void;
}

export function RecordKey({ label, capturing, size, onPress }: RecordKeyProps) {
  const styles = useTransportStyles();
  return (
    <Touchable
      tone={capturing ? 'plain' : 'record'}
      aria-label={label}
      hitSlop={space.sm}
      style={[styles.disc, capturing && styles.ring, { width: size, height: size }]}
      onPress={onPress}
    >
      <DiscFace icon={capturing ? Pause : Mic} words={label} hollow={capturing} size={size} />
    </Touchable>
  );
}

/** What stands on the red disc, or inside its ring. */
export function DiscFace({ icon, words, hollow, size }: { icon: Glyph; words: string; hollow: boolean; size: number }) {
  const styles = useTransportStyles();
  const ink = hollow ? 'danger' : 'onRecord';
  return (
    <>
      <Icon solid={icon === Pause} glyph={icon} color={ink} size={Math.round(size * 0.3)} />
      <Text
        variant={size > 120 ? 'strong' : size > 100 ? 'label' : 'caption'}
        color={ink}
        maxScale={1.1}
        style={styles.words}
      >
        {words}
      </Text>
    </>
  );
}

export const useTransportStyles = makeStyles((colors) => ({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  disc: { alignItems: 'center', justifyContent: 'center', gap: space.xs, borderRadius: 999 },
  ring: { borderWidth: 6, borderColor: colors.record },
  words: { textAlign: 'center' },
}));
