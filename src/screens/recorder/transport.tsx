import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import type { Direction } from '@/core/editing/transport';
import { useMessages } from '@/i18n';
import { haptic, space } from '@/ui';
import { usePlaying, useTakeIs } from '../shared/activity';
import { attempt } from '../shared/attempt';
import { useSetting } from '../shared/engine';
import { messages as sharedMessages } from '../shared/messages';
import { startRecording } from '../shared/start-recording';
import { useDrawn } from '../shared/use-drawn';
import { messages } from './messages';
import { ThumbSwitch } from './thumb-switch';
import { RecordKey, TransportKey } from './transport-keys';

const SKIP_EVERY_MS = 500;

/** Record in the middle and the same reach on both sides, for either thumb. No key ever changes its place. */
export function Transport({ editor, small }: { editor: Editor; small: boolean }) {
  const t = useMessages(messages);
  const { pause, stop } = useMessages(sharedMessages);
  const { transport } = editor;
  const takeOpen = useTakeIs(editor.dictationId, 'open');
  const capturing = useTakeIs(editor.dictationId, 'capturing');
  const playing = usePlaying(editor.dictationId);
  const silent = useDrawn(editor.state, ({ frames }) => frames === 0) && !takeOpen;
  const listening = playing?.kind === 'listen';
  const windSpeed = playing?.kind === 'wind' ? playing.speed : 0;
  const recordLabel = capturing ? pause : t.record;
  const holdToTalk = useSetting('holdToTalk');
  const size = small ? 112 : 144;

  return (
    <View style={styles.block}>
      <View style={styles.side}>
        <WindKey editor={editor} direction={-1} speed={-windSpeed} disabled={silent} />
        <TransportKey
          icon={listening ? Pause : Play}
          label={listening ? pause : t.play}
          active={listening}
          disabled={silent}
          onPress={() => attempt(listening ? transport.pause() : transport.play())}
        />
      </View>
      {holdToTalk ? (
        <ThumbSwitch editor={editor} capturing={capturing} label={recordLabel} size={size - space.lg} />
      ) : (
        <RecordKey
          capturing={capturing}
          label={recordLabel}
          size={size}
          onPress={() => (capturing ? attempt(transport.pause()) : startRecording(editor))}
        />
      )}
      <View style={styles.side}>
        <WindKey editor={editor} direction={1} speed={windSpeed} disabled={silent} />
        <TransportKey icon={Square} label={stop} disabled={silent} onPress={() => attempt(transport.stop())} />
      </View>
    </View>
  );
}

interface WindKeyProps {
  editor: Editor;
  direction: Direction;
  /** Above 0 while it winds this way. */
  speed: number;
  disabled: boolean;
}

function WindKey({ editor: { transport }, direction, speed, disabled }: WindKeyProps) {
  const t = useMessages(messages);
  const [held, setHeld] = useState(false);

  useEffect(() => {
    if (!held) return;
    const skip = () => {
      haptic('tick');
      attempt(transport.skip(direction));
    };
    skip();
    const timer = setInterval(skip, SKIP_EVERY_MS);
    return () => clearInterval(timer);
  }, [held, transport, direction]);

  return (
    <TransportKey
      icon={direction === 1 ? FastForward : Rewind}
      label={direction === 1 ? t.fastForward : t.rewind}
      caption={speed > 0 ? `${speed}×` : undefined}
      accessibilityHint={t.windHint}
      active={speed > 0}
      disabled={disabled}
      onPress={() => attempt(transport.wind(direction))}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, gap: space.xs },
});
