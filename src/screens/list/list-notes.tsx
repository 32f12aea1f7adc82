import AudioLines from 'lucide-react-native/icons/audio-lines';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormats, useMessages } from '@/i18n';
import { Button, EmptyState, GUTTER, Line, Row, space, Text, useAnnouncement } from '@/ui';
import { useEngine } from '../shared/engine';
import { useOpenOverList } from '../shared/routes';
import { messages as settingsMessages } from '../settings/messages';
import { messages } from './messages';

export function NoDictations() {
  const t = useMessages(messages);
  return <EmptyState icon={AudioLines} title={t.empty} message={t.emptyDetail} />;
}

export function NoMatches({ onClear }: { onClear(): void }) {
  const t = useMessages(messages);
  return (
    <View style={styles.gutter}>
      <EmptyState
        icon={SearchX}
        title={t.noMatches}
        message={t.noMatchesDetail}
        action={{ label: t.showAll, onPress: onClear }}
      />
    </View>
  );
}

/** Shows that a filter is at work, even one whose chip has scrolled out of view. */
export function MatchCount({ count, onClear }: { count: number | null; onClear(): void }) {
  const t = useMessages(messages);
  const text = count === null ? null : t.matches(count);
  const announcement = useAnnouncement(count === 0 ? t.noMatches : text);
  return (
    <View style={styles.gutter} {...announcement}>
      {!!count && (
        <Line style={styles.count}>
          <Text variant="label" color="quiet" maxScale={1.4}>
            {text}
          </Text>
          <Button compact tone="link" label={t.showAll} onPress={onClear} />
        </Line>
      )}
    </View>
  );
}

/** Stands at the end of the list, where people look for a dictation that has gone. */
export function DeletedLink({ inset }: { inset?: boolean }) {
  const { deleted: title } = useMessages(settingsMessages);
  const format = useFormats();
  const open = useOpenOverList();
  const count = useStore(useEngine().library.state, ({ deleted }) => deleted.length);
  if (count === 0) return null;
  return (
    <View style={inset && styles.gutter}>
      <Row
        chevron
        icon={Trash}
        color="quiet"
        title={title}
        value={format.number(count)}
        onPress={() => open('/settings/deleted')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: GUTTER },
  count: { justifyContent: 'space-between', marginRight: -space.md },
});
