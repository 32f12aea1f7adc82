import { View } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import { useMessages } from '@/i18n';
import { GUTTER, makeStyles, space, Text, useAnnouncement } from '@/ui';
import { useActivity } from '../../shared/activity';
import { useEngine } from '../../shared/engine';
import { useDrawn } from '../../shared/use-drawn';
import { messages } from '../messages';

/** Why words may not be arriving as they should. It floats, because what comes and goes must not move anything. */
export function TakeNote({ editor }: { editor: Editor }) {
  const styles = useStyles();
  const t = useMessages(messages);
  const phase = useActivity(editor.dictationId).take?.phase;
  const clipping = useDrawn(useEngine().recorder.state, ({ reading }) => reading?.clipping);
  const note = phase === 'autoPaused' ? t.autoPausedNote : phase === 'recording' && clipping ? t.tooLoud : null;

  return (
    <View style={styles.place} {...useAnnouncement(note)}>
      {note && (
        <Text variant="label" color="danger" maxScale={1.3} style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: { position: 'absolute', top: 0, left: GUTTER, right: GUTTER, pointerEvents: 'none' },
  note: { paddingHorizontal: space.sm, paddingVertical: space.xs, backgroundColor: colors.recordWash },
}));
