import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Tag } from '@/core/library/dictation';
import type { Filter } from '@/core/library/search';
import { useMessages } from '@/i18n';
import { Chip, GUTTER, IconButton, space, TextField } from '@/ui';
import { DateFilter } from './date-filter';
import { messages } from './messages';

interface FilterBarProps {
  filter: Filter;
  tags: readonly Tag[];
  onChange(changes: Filter): void;
}

export function FilterBar({ filter, tags, onChange }: FilterBarProps) {
  const t = useMessages(messages);
  const { text = '', tagIds = [], from, to } = filter;
  const toggle = (id: string) =>
    onChange({ tagIds: tagIds.includes(id) ? tagIds.filter((other) => other !== id) : [...tagIds, id] });

  return (
    <View style={styles.bar}>
      <View style={styles.search}>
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
          trailing={text !== '' && <IconButton label={t.clearSearch} icon={X} onPress={() => onChange({ text: '' })} />}
        />
      </View>
      <ScrollView
        horizontal
        role="group"
        aria-label={t.filters}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <DateFilter from={from} to={to} onChange={onChange} />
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
  chips: { paddingHorizontal: GUTTER, gap: space.xs },
});
