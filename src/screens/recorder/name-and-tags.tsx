import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dictation } from '@/core/library/dictation';
import { isUrgent } from '@/core/library/search';
import { useMessages } from '@/i18n';
import { Badge, GUTTER, Icon, Line, space, Text, Touchable, useLargeText, useScreenWidth } from '@/ui';
import { messages as detailMessages } from '../shared/job-details/messages';
import { messages as sharedMessages } from '../shared/messages';
import { TagBadges } from '../shared/tag-badges';
import { messages } from './messages';
import { useKeyScale } from './tool-key';

/** A new dictation's name has this many characters at most, and must fit on one line. */
const DEFAULT_NAME_LENGTH = 26;
/** In points: a wide letter of a badge, and the pictogram before the badges. */
const LETTER_WIDTH = 7;
const ICON_ROOM = 16;

export function NameTitle({ name, onPress }: { name: string; onPress(): void }) {
  const { rename } = useMessages(sharedMessages);
  const width = useScreenWidth();
  const long = name.length > DEFAULT_NAME_LENGTH;
  const variant = width >= 600 || name.length < 18 ? 'heading' : width >= 375 && !long ? 'strong' : 'label';
  return (
    <View role="heading" {...{ 'aria-level': 1 }}>
      <Touchable aria-label={`${name}, ${rename}`} style={[styles.line, styles.name]} onPress={onPress}>
        <Text variant={variant} maxScale={width >= 600 || long ? 1.3 : 1} numberOfLines={long ? 2 : 1}>
          {name}
        </Text>
        <Icon glyph={Pencil} color="quiet" size={16} />
      </Touchable>
    </View>
  );
}

/** The tags and the job details, each of which opens its form. */
export function FilingLine({ dictation, onOpen }: { dictation: Dictation; onOpen(step: 'tags' | 'details'): void }) {
  const t = useMessages(messages);
  const { tags } = useMessages(sharedMessages);
  const details = useMessages(detailMessages);
  const words = { variant: 'small', color: 'quiet', maxScale: useKeyScale(), numberOfLines: 1 } as const;
  const [tagsWidth, setTagsWidth] = useState(0);
  const letters = (tagsWidth - ICON_ROOM) / (LETTER_WIDTH * (useLargeText() ? 1.5 : 1));

  return (
    <Line gap="lg" style={styles.filing}>
      <Touchable
        aria-label={tags}
        style={[styles.line, styles.tags]}
        onLayout={({ nativeEvent }) => setTagsWidth(nativeEvent.layout.width)}
        onPress={() => onOpen('tags')}
      >
        <Icon glyph={Tag} color="quiet" size={16} />
        {dictation.tagIds.length > 0 ? (
          <TagBadges dictation={dictation} letters={letters} />
        ) : (
          <Text {...words}>{tags}</Text>
        )}
      </Touchable>
      <Touchable aria-label={details.title} style={[styles.line, styles.details]} onPress={() => onOpen('details')}>
        <Icon glyph={ClipboardList} color="quiet" size={16} />
        {isUrgent(dictation) ? (
          <Badge tone="primary" label={details.urgent} />
        ) : (
          <Text {...words}>{dictation.details.reference || t.details}</Text>
        )}
      </Touchable>
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  name: { marginRight: space.xs },
  filing: { paddingHorizontal: GUTTER },
  tags: { flex: 1 },
  details: { maxWidth: '40%' },
});
