import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import type { PlacedMark } from '@/core/editing/marks';
import { useMessages } from '@/i18n';
import { Button, IconButton, Row, Text } from '@/ui';
import { attempt } from '../../shared/attempt';
import { DraftSheet } from '../../shared/draft-sheet';
import { TextForm } from '../../shared/text-form';
import { formatFrames } from '../../shared/time';
import { messages } from './messages';

interface MarkSheetProps {
  editor: Editor;
  marks: readonly PlacedMark[];
  /** The playhead must stay where it is. */
  locked: boolean;
  /** The mark whose note opens first, or null for the list. */
  editing: string | null;
  onClose(): void;
}

export function MarkSheet({ editor, marks, locked, editing, onClose }: MarkSheetProps) {
  const t = useMessages(messages);
  const [id, setId] = useState(editing);
  const index = marks.findIndex((mark) => mark.id === id);
  const mark = marks[index];
  const nameOf = (at: number, place: number) => t.numbered(place + 1, formatFrames(at));
  const leaveForm = editing ? onClose : () => setId(null);

  function remove(markId: string) {
    attempt(editor.marks.remove(markId));
    if (marks.length === 1) onClose();
    else leaveForm();
  }

  function jumpTo(at: number) {
    onClose();
    attempt(editor.transport.seek(at));
  }

  return (
    <DraftSheet title={mark ? nameOf(mark.at, index) : t.marks} flush={!mark} onClose={onClose}>
      {mark ? (
        <>
          <TextForm
            label={t.note}
            initial={mark.note}
            save={(note) => editor.marks.setNote(mark.id, note)}
            onDone={leaveForm}
          />
          <Button tone="danger" icon={Trash} label={t.remove} onPress={() => remove(mark.id)} />
        </>
      ) : (
        <>
          <View>
            {marks.map(({ id: markId, at, note }, place) => (
              <Row
                key={markId}
                title={nameOf(at, place)}
                detail={note}
                onPress={locked ? undefined : () => jumpTo(at)}
                trailing={<IconButton icon={Pencil} label={t.edit(place + 1)} onPress={() => setId(markId)} />}
              />
            ))}
          </View>
          <Text variant="small" color="quiet">
            {t.listHint}
          </Text>
        </>
      )}
    </DraftSheet>
  );
}
