import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { FRAMES_PER_SECOND } from '@/core/audio/grid';
import type { Editor } from '@/core/editing/editor';
import type { PlacedMark } from '@/core/editing/marks';
import { useMessages } from '@/i18n';
import { Badge, GUTTER, IconButton, makeStyles, space, Text, Touchable } from '@/ui';
import { isCapturing, useActivity, useMovingValue } from '../../shared/activity';
import { attempt } from '../../shared/attempt';
import { useDrawn } from '../../shared/use-drawn';
import { useKeyScale } from '../tool-key';
import { useWaveform } from '../waveform/use-waveform';
import { MarkSheet } from './mark-sheet';
import { messages } from './messages';

/** The mark that the playhead has last passed, or else the first. */
const indexAt = (marks: readonly PlacedMark[], frame: number) =>
  Math.max(0, marks.filter(({ at }) => at <= frame + 1).length - 1);

/** Appears with the first mark: its note, the way to the others, and their list. */
export const MarkLine = memo(function MarkLine({ editor }: { editor: Editor }) {
  const styles = useStyles();
  const t = useMessages(messages);
  const maxScale = useKeyScale();
  const { transport } = editor;
  const { marks } = useWaveform(editor, FRAMES_PER_SECOND);
  const { take, playing } = useActivity(editor.dictationId);
  useDrawn(editor.state, ({ playhead }) => indexAt(marks, playhead));
  const index = useMovingValue(() => indexAt(marks, transport.position()), marks.length > 1 && playing !== null);
  const [sheet, setSheet] = useState<{ editing: string | null } | null>(null);
  const mark = marks[index];
  // A jump would end the take, which a slip of the thumb must not do in mid-sentence.
  const locked = isCapturing(take?.phase);

  return (
    <>
      {mark && (
        <View style={styles.line}>
          <Touchable
            aria-label={t.edit(index + 1)}
            accessibilityHint={mark.note}
            style={styles.note}
            onPress={() => setSheet({ editing: mark.id })}
          >
            <View>
              <Badge tone="primary" label={String(index + 1)} />
            </View>
            <Text
              testID="mark-note"
              variant="small"
              color={mark.note ? 'ink' : 'quiet'}
              maxScale={maxScale}
              numberOfLines={2}
            >
              {mark.note || t.addNote}
            </Text>
          </Touchable>
          <IconButton icon={List} label={t.marks} onPress={() => setSheet({ editing: null })} />
          <IconButton
            icon={ChevronLeft}
            label={t.previous}
            disabled={locked}
            onPress={() => attempt(transport.seekMark(-1))}
          />
          <IconButton
            icon={ChevronRight}
            label={t.next}
            disabled={locked}
            onPress={() => attempt(transport.seekMark(1))}
          />
          <View style={styles.rule} />
        </View>
      )}
      {sheet && (
        <MarkSheet
          editor={editor}
          marks={marks}
          locked={locked}
          editing={sheet.editing}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
});

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', gap: 2, paddingHorizontal: GUTTER - space.sm },
  note: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.sm },
  rule: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 0, height: 1, backgroundColor: colors.rule },
}));
