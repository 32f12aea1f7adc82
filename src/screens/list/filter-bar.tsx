import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Tag } from '@/core/library/dictation';
import type { Filter } from '@/core/library/search';
import { useMessages } from '@/i18n';
import { Chip, GUTTER, IconButton, Line, space, TARGET, TextField, useWideWindow } from '@/ui';
import { messages as detailMessages } from '../shared/job-details/messages';
import { DateFilter } from './date-filter';
import { messages } from './messages';
import { StatusFilter } from './status-filter';

interface FilterBarProps {
  filter: Filter;
  tags: readonly Tag[];
  offerUrgent: boolean;
  onChange(changes: Filter): void;
  /** Absent while dictations are being selected. */
  onSelect?: () => void;
}

export function FilterBar({ filter, tags, offerUrgent, onChange, onSelect }: FilterBarProps) {
  const t = useMessages(messages);
  const details = useMessages(detailMessages);
  // A mouse cannot swipe, so beside a wide window's screens the chips wrap.
  const wrapped = useWideWindow();
  const { text = '', tagIds = [], from, to, delivery, urgent = false } = filter;
  const toggle = (id: string) =>
    onChange({ tagIds: tagIds.includes(id) ? tagIds.filter((other) => other !== id) : [...tagIds, id] });

  return (
    <View style={styles.bar}>
      <Line gap="xs" style={styles.search}>
        <View style={styles.field}>
          <TextField
            hideLabel
            label={t.search}
            placeholder={t.search}
            icon={Search}
            value={text}
            onChangeText={(typed) => onChange({ text: typed })}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
              text !== '' && <IconButton label={t.clearSearch} icon={X} onPress={() => onChange({ text: '' })} />
            }
          />
        </View>
        {onSelect && (
          <IconButton tone="neutral" label={t.select} icon={ListChecks} style={styles.select} onPress={onSelect} />
        )}
      </Line>
      <ScrollView
        horizontal={!wrapped}
        style={wrapped && styles.threeLines}
        role="group"
        aria-label={t.filters}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, wrapped && styles.wrapped]}
      >
        <DateFilter from={from} to={to} onChange={onChange} />
        <StatusFilter delivery={delivery} onChange={onChange} />
        {offerUrgent && (
          <Chip icon={Zap} label={details.urgent} selected={urgent} onPress={() => onChange({ urgent: !urgent })} />
        )}
        {tags.map(({ id, label }) => (
          <Chip key={id} label={label} selected={tagIds.includes(id)} onPress={() => toggle(id)} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.md, paddingBottom: space.xs, gap: space.sm },
  search: { paddingHorizontal: GUTTER },
  field: { flex: 1 },
  select: { alignSelf: 'stretch', width: TARGET + space.xs },
  threeLines: { maxHeight: 3 * TARGET + 2 * space.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { paddingHorizontal: GUTTER, gap: space.xs },
});
