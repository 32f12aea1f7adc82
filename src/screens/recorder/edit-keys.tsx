import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Editor } from '@/core/editing/editor';
import { GUTTER, makeStyles, space } from '@/ui';
import { HistoryKeys } from './history-keys';
import { SelectionKeys } from './selection-keys';
import { ToolKeys } from './tool-keys';

interface EditKeysProps {
  editor: Editor;
  /** Both groups fit on one line. */
  broad: boolean;
  framesPerBar: number;
  onZoom(framesPerBar: number): void;
}

/** The quiet keys between the waveform and the transport. */
export function EditKeys({ editor, broad, ...zoom }: EditKeysProps) {
  const styles = useStyles();
  const selecting = useStore(editor.state, ({ selection }) => selection !== null);
  return (
    <View style={[styles.keys, broad && styles.inLine]}>
      <View style={[styles.group, broad && styles.half]}>
        <ToolKeys editor={editor} selecting={selecting} {...zoom} />
      </View>
      <View style={broad ? styles.divider : styles.rule} />
      <View style={[styles.group, broad && styles.half]}>
        {selecting ? <SelectionKeys editor={editor} /> : <HistoryKeys editor={editor} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  keys: { paddingHorizontal: GUTTER - space.sm, paddingVertical: 2, gap: 2 },
  inLine: { flexDirection: 'row', gap: space.sm },
  group: { flexDirection: 'row', gap: 2 },
  half: { flex: 1 },
  rule: { height: 1, marginHorizontal: space.sm, backgroundColor: colors.rule },
  divider: { width: 1, marginVertical: space.sm, backgroundColor: colors.rule },
}));
