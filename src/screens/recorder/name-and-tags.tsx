import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import type { Dictation } from '@/core/library/dictation';
import { useMessages } from '@/i18n';
import { Icon, space, Text, Touchable } from '@/ui';
import { messages as sharedMessages } from '../shared/messages';
import { TagBadges } from '../shared/tag-badges';
import { messages } from './messages';

export function NameTitle({ name, onPress }: { name: string; onPress(): void }) {
  const { rename } = useMessages(sharedMessages);
  return (
    <View role="heading" {...{ 'aria-level': 1 }}>
      <Touchable aria-label={`${name}, ${rename}`} style={styles.line} onPress={onPress}>
        <Text variant="heading" maxScale={1.1} numberOfLines={2}>
          {name}
        </Text>
        <Icon glyph={Pencil} color="quiet" size={16} />
      </Touchable>
    </View>
  );
}

export function TagsField({ dictation, onPress }: { dictation: Dictation; onPress(): void }) {
  const t = useMessages(messages);
  const { tags } = useMessages(sharedMessages);
  return (
    <Touchable aria-label={tags} style={styles.line} onPress={onPress}>
      <Icon glyph={Tag} color="quiet" size={18} />
      {dictation.tagIds.length > 0 ? (
        <TagBadges dictation={dictation} limit={3} />
      ) : (
        <Text variant="small" color="quiet" maxScale={1.4} numberOfLines={1}>
          {t.addTags}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
