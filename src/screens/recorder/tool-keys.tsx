import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Scissors from 'lucide-react-native/icons/scissors';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Editor } from '@/core/editing/editor';
import { useMessages } from '@/i18n';
import { Chip, IconButton, Line, space } from '@/ui';
import { useActivity } from '../shared/activity';
import { messages } from './messages';
import { SpeedKey } from './speed-key';
import { clampZoom, framesIn, ZOOM } from './waveform/scale';

/** A new selection is this wide on the screen, so that both of its handles are in view. */
const FIRST_SELECTION_POINTS = 88;

interface ToolKeysProps {
  editor: Editor;
  selecting: boolean;
  framesPerBar: number;
  onZoom(framesPerBar: number): void;
}

export function ToolKeys({ editor, selecting, framesPerBar, onZoom }: ToolKeysProps) {
  const t = useMessages(messages);
  const { take, playing } = useActivity(editor.dictationId);
  const empty = useStore(editor.state, ({ frames }) => frames === 0);

  function select() {
    // While listening, the end is not known yet.
    if (playing) return editor.selectAtPlayhead('from');
    const { playhead, frames } = editor.state.getState();
    const length = framesIn(FIRST_SELECTION_POINTS, framesPerBar);
    editor.select({ from: playhead, to: playhead + (playhead < frames ? length : -length) });
  }

  return (
    <Line wrap gap="xs">
      <Chip
        icon={selecting ? ArrowLeftToLine : Scissors}
        label={selecting ? t.startHere : t.select}
        tone={selecting ? 'primary' : 'neutral'}
        disabled={empty || take !== null}
        style={styles.wide}
        onPress={selecting ? () => editor.selectAtPlayhead('from') : select}
      />
      {selecting ? (
        <Chip
          endIcon={ArrowRightToLine}
          label={t.endHere}
          tone="primary"
          style={styles.wide}
          onPress={() => editor.selectAtPlayhead('to')}
        />
      ) : (
        <SpeedKey editor={editor} style={styles.wide} />
      )}
      <Line gap="xs">
        <IconButton
          tone="neutral"
          icon={ZoomOut}
          label={t.zoomOut}
          disabled={framesPerBar >= ZOOM.widest}
          onPress={() => onZoom(clampZoom(framesPerBar * 2))}
        />
        <IconButton
          tone="neutral"
          icon={ZoomIn}
          label={t.zoomIn}
          disabled={framesPerBar <= ZOOM.closest}
          onPress={() => onZoom(clampZoom(framesPerBar / 2))}
        />
      </Line>
    </Line>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1, justifyContent: 'flex-start', paddingHorizontal: space.sm, gap: space.xs },
});
