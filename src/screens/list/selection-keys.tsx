import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { common, useMessages } from '@/i18n';
import { type Glyph, Icon, KEY_HEIGHT, Line, Sheet, space, Text, type Tone, tones, Touchable } from '@/ui';
import { openSendSheetForSeveral } from '../send/actions';
import { DeleteChoices } from '../shared/dictation-sheet/delete-choices';
import { TagForm } from '../shared/dictation-sheet/tag-form';
import { DraftSheet } from '../shared/draft-sheet';
import { useEngine } from '../shared/engine';
import { messages as sharedMessages } from '../shared/messages';
import { messages } from './messages';
import type { Selection } from './use-selection';

interface SelectionKeysProps {
  selection: Selection;
  onDelete(ids: readonly string[]): void;
}

/** What can be done to all ticked dictations at once. */
export function SelectionKeys({ selection: { chosen, end }, onDelete }: SelectionKeysProps) {
  const shared = useMessages(sharedMessages);
  const words = useMessages(common);
  const [sheet, setSheet] = useState<{ step: 'tags' | 'delete'; ids: readonly string[] } | null>(null);
  const chosenIds = () => chosen.map(({ id }) => id);
  const close = () => setSheet(null);
  const disabled = chosen.length === 0;

  return (
    <Line gap="xs">
      <Key
        tone="primary"
        icon={Send}
        label={words.send}
        disabled={disabled}
        onPress={() => openSendSheetForSeveral(chosenIds(), end)}
      />
      <Key
        tone="neutral"
        icon={Tag}
        label={shared.tags}
        disabled={disabled}
        onPress={() => setSheet({ step: 'tags', ids: chosenIds() })}
      />
      <Key
        tone="danger"
        icon={Trash}
        label={words.delete}
        disabled={disabled}
        onPress={() => setSheet({ step: 'delete', ids: chosenIds() })}
      />
      {sheet?.step === 'tags' && <TagSheet ids={sheet.ids} onClose={close} />}
      {sheet?.step === 'delete' && (
        <Sheet title={shared.deleteSeveral(sheet.ids.length)} onClose={close}>
          <DeleteChoices
            ids={sheet.ids}
            onCancel={close}
            onDelete={() => {
              end();
              onDelete(sheet.ids);
            }}
          />
        </Sheet>
      )}
    </Line>
  );
}

/** Goes by ids, because taking a tag off can take its dictations out of the filtered list. */
function TagSheet({ ids, onClose }: { ids: readonly string[]; onClose(): void }) {
  const { library } = useEngine();
  const { dictations } = useStore(library.state);
  const tagged = useMemo(() => {
    const wanted = new Set(ids);
    return dictations.filter(({ id }) => wanted.has(id));
  }, [dictations, ids]);
  return (
    <DraftSheet title={useMessages(messages).tagSeveral(ids.length)} onClose={onClose}>
      <TagForm dictations={tagged} onDone={onClose} />
    </DraftSheet>
  );
}

interface KeyProps {
  label: string;
  icon: Glyph;
  tone: Tone;
  disabled: boolean;
  onPress(): void;
}

function Key({ label, icon, ...props }: KeyProps) {
  const { ink } = tones[props.tone];
  return (
    <Touchable style={styles.key} {...props}>
      <Icon glyph={icon} color={ink} size={20} />
      <Text variant="caption" color={ink} maxScale={1.2} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    minWidth: '25%',
    minHeight: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.xs,
  },
});
