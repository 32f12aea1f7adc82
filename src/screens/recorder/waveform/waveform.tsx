import { memo, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { FRAMES_PER_SECOND } from '@/core/audio/grid';
import type { Editor } from '@/core/editing/editor';
import { formatDuration, useMessages } from '@/i18n';
import { adjustable, GUTTER, space, Text } from '@/ui';
import { useTakeIs } from '../../shared/activity';
import { attempt } from '../../shared/attempt';
import { useSetting } from '../../shared/engine';
import { formatFrames } from '../../shared/time';
import { useDrawn } from '../../shared/use-drawn';
import { messages } from '../messages';
import { Overview } from './overview';
import { Picture } from './picture';
import { ZOOM } from './scale';
import { TakeNote } from './take-note';
import { useWaveformGestures } from './use-gestures';

interface WaveformProps {
  editor: Editor;
  framesPerBar: number;
  withOverview: boolean;
  onZoom(framesPerBar: number): void;
}

export const Waveform = memo(function Waveform({ editor, framesPerBar, withOverview, onZoom }: WaveformProps) {
  const t = useMessages(messages);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const empty = useDrawn(editor.state, ({ frames }) => frames === 0);
  const takeOpen = useTakeIs(editor.dictationId, 'open');
  const capturing = useTakeIs(editor.dictationId, 'capturing');
  const holdToTalk = useSetting('holdToTalk');
  const blank = empty && !takeOpen;
  // Moving the playhead ends the take, which a brush of the hand must not do in mid-sentence.
  const enabled = !blank && !capturing;
  const gesture = useWaveformGestures({ editor, enabled, framesPerBar, onZoom, ...size });

  return (
    <View style={styles.sound}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Bed
          editor={editor}
          step={framesPerBar / ZOOM.initial}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setSize({ width: layout.width, height: layout.height })
          }
        >
          {blank ? (
            <Text variant="heading" color="quiet" maxScale={1.1} style={styles.hint}>
              {holdToTalk ? t.firstTakeHeld : t.firstTake}
            </Text>
          ) : (
            size.width > 0 && <Picture editor={editor} framesPerBar={framesPerBar} {...size} />
          )}
        </Bed>
      </GestureDetector>
      {withOverview && !blank && size.width > 0 && (
        <View style={styles.overview}>
          <Overview editor={editor} width={size.width - 2 * GUTTER} enabled={enabled} />
        </View>
      )}
      <TakeNote editor={editor} />
    </View>
  );
});

/** The waveform as a slider. It follows the playhead by itself, because each render above sets the gestures up anew. */
function Bed({ editor, step, ...props }: { editor: Editor; step: number } & ViewProps) {
  const t = useMessages(messages);
  const { transport } = editor;
  const frames = useDrawn(editor.state, (state) => state.frames);
  // Where the playhead last rested. A value that ran along would have a screen reader talk over the sound.
  const seconds = useDrawn(editor.state, ({ playhead }) => Math.round(playhead / FRAMES_PER_SECOND));
  return (
    <View
      {...adjustable({
        label: t.waveform,
        value: seconds,
        max: Math.ceil(frames / FRAMES_PER_SECOND + step),
        valueText: t.position(formatDuration(seconds * 1000), formatFrames(frames)),
        step,
        current: () => Math.round(transport.position() / FRAMES_PER_SECOND / step) * step,
        onChange: (second) => attempt(transport.seek(second * FRAMES_PER_SECOND)),
      })}
      style={styles.bed}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  sound: { flexGrow: 1, gap: space.xs },
  bed: { flex: 1, minHeight: 60, justifyContent: 'center', overflow: 'hidden', userSelect: 'none' },
  hint: { paddingHorizontal: GUTTER },
  overview: { paddingHorizontal: GUTTER },
});
