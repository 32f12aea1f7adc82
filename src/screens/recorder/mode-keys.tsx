import Send from 'lucide-react-native/icons/send';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { Editor } from '@/core/editing/editor';
import { common, useMessages } from '@/i18n';
import { Chip, IconButton, Line, Segmented, useLargeText } from '@/ui';
import { attempt } from '../shared/attempt';
import { openSendSheet } from '../shared/dictation-sheet/actions';
import { useEngine } from '../shared/engine';
import { messages } from './messages';

const MODES = ['insert', 'overwrite'] as const;

/** The row over the transport: how the next take goes in, and Send. */
export function ModeKeys({ editor }: { editor: Editor }) {
  const engine = useEngine();
  const t = useMessages(messages);
  const { send } = useMessages(common);
  const mode = useStore(editor.state, (state) => state.mode);
  const { width } = useWindowDimensions();
  const crowded = width < (useLargeText() ? 480 : 360);
  const SendKey = crowded ? IconButton : Chip;

  return (
    <Line gap="xs">
      <Segmented
        label={t.mode}
        options={MODES.map((value) => ({ value, label: t[value] }))}
        value={mode}
        onChange={(value) => attempt(editor.setMode(value))}
        style={styles.modes}
      />
      <SendKey
        tone="primary"
        icon={Send}
        label={send}
        style={!crowded && styles.send}
        onPress={() => attempt(openSendSheet(engine, editor.dictationId))}
      />
    </Line>
  );
}

const styles = StyleSheet.create({ modes: { flex: 1 }, send: { minWidth: '28%' } });
