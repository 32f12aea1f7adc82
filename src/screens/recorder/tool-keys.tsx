import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Flag from 'lucide-react-native/icons/flag';
import Scissors from 'lucide-react-native/icons/scissors';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { Editor } from '@/core/editing/editor';
import { useMessages } from '@/i18n';
import { IconButton } from '@/ui';
import { useTakeIs } from '../shared/activity';
import { useDrawn } from '../shared/use-drawn';
import { EndKey } from './end-key';
import { messages as markMessages } from './marks/messages';
import { setMark } from './marks/set-mark';
import { messages } from './messages';
import { SpeedKey } from './speed-key';
import { ToolKey } from './tool-key';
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
  const { mark } = useMessages(markMessages);
  const takeOpen = useTakeIs(editor.dictationId, 'open');
  const empty = useDrawn(editor.state, ({ frames }) => frames === 0);
  const blank = empty && !takeOpen;

  function select() {
    // While listening, the end is not known yet.
    if (editor.transport.playing) return editor.selectAtPlayhead('from');
    const { playhead, frames } = editor.state.getState();
    const length = framesIn(FIRST_SELECTION_POINTS, framesPerBar);
    editor.select({ from: playhead, to: playhead + (playhead < frames ? length : -length) });
  }

  return (
    <>
      {selecting ? (
        <>
          <ToolKey
            tone="primary"
            icon={ArrowLeftToLine}
            label={t.startHere}
            onPress={() => editor.selectAtPlayhead('from')}
          />
          <ToolKey
            tone="primary"
            icon={ArrowRightToLine}
            label={t.endHere}
            onPress={() => editor.selectAtPlayhead('to')}
          />
        </>
      ) : (
        <>
          <ToolKey icon={Flag} label={mark} disabled={blank} onPress={() => setMark(editor)} />
          <ToolKey icon={Scissors} label={t.select} disabled={empty || takeOpen} onPress={select} />
        </>
      )}
      <SpeedKey editor={editor} disabled={blank} />
      {!selecting && <EndKey editor={editor} />}
      <IconButton
        icon={ZoomOut}
        label={t.zoomOut}
        disabled={blank || framesPerBar >= ZOOM.widest}
        onPress={() => onZoom(clampZoom(framesPerBar * 2))}
      />
      <IconButton
        icon={ZoomIn}
        label={t.zoomIn}
        disabled={blank || framesPerBar <= ZOOM.closest}
        onPress={() => onZoom(clampZoom(framesPerBar / 2))}
      />
    </>
  );
}
