import Pencil from 'lucide-react-native/icons/pencil';
import TagGlyph from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Tag } from '@/core/library/dictation';
import { countTags } from '@/core/library/tags';
import { useMessages } from '@/i18n';
import { Dialog, EmptyState, GUTTER, Icon, IconButton, LongList, Row, Screen } from '@/ui';
import { attempt } from '../../shared/attempt';
import { DraftSheet } from '../../shared/draft-sheet';
import { useEngine } from '../../shared/engine';
import { messages as sharedMessages } from '../../shared/messages';
import { TextForm } from '../../shared/text-form';
import { messages } from './messages';

export function TagsScreen() {
  const engine = useEngine();
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const { tags, dictations } = useStore(engine.library.state);
  const counts = useMemo(() => countTags(dictations), [dictations]);
  const [renamed, setRenamed] = useState<Tag | null>(null);
  const [removed, setRemoved] = useState<Tag | null>(null);

  function remove({ id }: Tag) {
    setRemoved(null);
    attempt(engine.tags.remove(id));
  }

  return (
    <Screen title={shared.tags} scroll={tags.length === 0}>
      {tags.length === 0 ? (
        <EmptyState icon={TagGlyph} title={t.none} message={t.noneDetail} />
      ) : (
        <LongList
          data={tags}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <Row
              title={item.label}
              detail={t.uses(counts.get(item.id) ?? 0)}
              aria-label={`${shared.rename}: ${item.label}`}
              indicator={<Icon glyph={Pencil} color="quiet" size={18} />}
              onPress={() => setRenamed(item)}
              trailing={
                <IconButton label={`${t.remove}: ${item.label}`} icon={Trash} onPress={() => setRemoved(item)} />
              }
            />
          )}
        />
      )}
      {renamed && <RenameSheet tag={renamed} onClose={() => setRenamed(null)} />}
      {removed && (
        <Dialog
          title={t.removeTitle}
          subject={removed.label}
          message={t.removeMessage}
          actions={[{ tone: 'danger', icon: Trash, label: t.remove, onPress: () => remove(removed) }]}
          onClose={() => setRemoved(null)}
        />
      )}
    </Screen>
  );
}

function RenameSheet({ tag, onClose }: { tag: Tag; onClose(): void }) {
  const { tags } = useEngine();
  const t = useMessages(messages);
  const hintFor = (typed: string) => {
    const twin = tags.twinOf(tag.id, typed);
    return twin && t.merges(twin.label);
  };
  return (
    <DraftSheet title={useMessages(sharedMessages).rename} onClose={onClose}>
      <TextForm
        label={t.tag}
        initial={tag.label}
        hintFor={hintFor}
        save={(typed) => tags.rename(tag.id, typed)}
        onDone={onClose}
      />
    </DraftSheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: GUTTER } });
