import { StyleSheet } from 'react-native';
import { type Glyph, Icon, Line, space, Text, type Tone, tones, Touchable } from '@/ui';
import { useKeyScale } from './tool-key';

interface CaptionKeyProps {
  label: string;
  /** What the key will do right now. */
  caption: string | undefined;
  icon: Glyph;
  tone?: Tone;
  disabled?: boolean;
  onPress(): void;
}

export function CaptionKey({ label, caption, icon, tone = 'plain', ...props }: CaptionKeyProps) {
  const { ink } = tones[tone];
  const maxScale = useKeyScale();
  return (
    <Touchable tone={tone} aria-label={label} accessibilityHint={caption} style={styles.key} {...props}>
      <Line gap="xs">
        <Icon glyph={icon} color={ink} size={16} />
        <Text variant="label" color={ink} maxScale={maxScale} numberOfLines={1}>
          {label}
        </Text>
      </Line>
      {caption !== undefined && (
        <Text variant="caption" color="quiet" maxScale={maxScale} numberOfLines={1} tabular>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, justifyContent: 'center', paddingLeft: space.sm, paddingVertical: space.xs },
});
