import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { common, useMessages } from '@/i18n';
import { useAnnouncement } from './announcements';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Column, Line } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, space } from './tokens';

const looks = {
  info: { glyph: Info, ink: 'info', wash: 'infoWash' },
  success: { glyph: CircleCheck, ink: 'done', wash: 'panel' },
  warning: { glyph: TriangleAlert, ink: 'ink', wash: 'signalWash' },
  error: { glyph: CircleAlert, ink: 'danger', wash: 'recordWash' },
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

export interface BannerProps {
  tone?: keyof typeof looks;
  title?: string;
  message: string;
  actions?: readonly Action[];
  onDismiss?: () => void;
}

/** A message that stays until its cause is gone or it is dismissed. */
export function Banner({ tone = 'info', title, message, actions = [], onDismiss }: BannerProps) {
  const t = useMessages(common);
  const { glyph, ink, wash } = looks[tone];
  return (
    <View
      role={tone === 'error' || tone === 'warning' ? 'alert' : 'status'}
      {...useAnnouncement(title ? `${title}. ${message}` : message)}
      style={[styles.banner, { backgroundColor: useColors()[wash] }]}
    >
      <View style={styles.icon}>
        <Icon glyph={glyph} color={ink} size={20} />
      </View>
      <Column gap="xs" style={styles.words}>
        {!!title && (
          <Text variant="label" maxScale={1.5}>
            {title}
          </Text>
        )}
        <Text variant="small" maxScale={1.5}>
          {message}
        </Text>
        {actions.length > 0 && (
          <Line wrap gap="xs" style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Button key={label} compact tone="inverse" label={label} onPress={onPress} />
            ))}
          </Line>
        )}
      </Column>
      {onDismiss && <IconButton label={t.dismiss} icon={X} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: RADIUS },
  icon: { paddingTop: space.md, paddingLeft: space.md },
  words: { flex: 1, paddingVertical: space.md, paddingHorizontal: space.sm },
  actions: { marginTop: space.xs },
});
