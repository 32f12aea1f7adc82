import { StyleSheet, View } from 'react-native';
import type { Dictation } from '@/core/library/dictation';
import { isUrgent } from '@/core/library/search';
import { useFormats, useMessages } from '@/i18n';
import { Badge, Line, space, Text, useLargeText } from '@/ui';
import { DeliveryWord } from '../queue/delivery-status';
import { messages as detailMessages } from '../shared/job-details/messages';
import { TagBadges } from '../shared/tag-badges';
import { formatFrames } from '../shared/time';

const TAG_LETTERS = 32;

/** A word joiner keeps a line from breaking inside a default name's date. */
const keepDatesWhole = (name: string) => name.replace(/\d-(?=\d)/g, '$&\u2060');

/** The words of a row. Large text gives the name the whole width. */
export function RowSummary({ dictation }: { dictation: Dictation }) {
  const { name, details, frames, createdAt, tagIds } = dictation;
  const { urgent } = useMessages(detailMessages);
  const format = useFormats();
  const large = useLargeText();
  const job = [details.reference, details.workType].filter(Boolean).join(' · ');
  const duration = (
    <Text variant={large ? 'label' : 'strong'} tabular style={[styles.duration, large && styles.date]}>
      {formatFrames(frames)}
    </Text>
  );

  return (
    <View style={styles.summary}>
      <View style={styles.firstLine}>
        <Text variant="strong" numberOfLines={large ? 3 : 2} style={styles.name}>
          {large ? keepDatesWhole(name) : name}
        </Text>
        {!large && duration}
      </View>
      {job !== '' && (
        <Text variant="small" numberOfLines={large ? 2 : 1}>
          {job}
        </Text>
      )}
      <Line wrap gap="xs">
        <Text variant="small" color="quiet" tabular style={styles.date}>
          {format.dateTime(createdAt)}
          {large && ' ·'}
        </Text>
        {large && duration}
        {isUrgent(dictation) && <Badge tone="primary" label={urgent} />}
        {tagIds.length > 0 && <TagBadges dictation={dictation} letters={TAG_LETTERS} />}
      </Line>
      <DeliveryWord dictation={dictation} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: space.xs },
  firstLine: { flexDirection: 'row', gap: space.md },
  name: { flex: 1, minWidth: 0 },
  duration: { flexShrink: 0 },
  date: { marginRight: space.xs },
});
