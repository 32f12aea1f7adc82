import { memo } from 'react';
import { View } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import { GUTTER, makeStyles, space } from '@/ui';
import { useDrawn } from '../shared/use-drawn';
import { HistoryKeys } from './history-keys';
import { SelectionKeys } from './selection-keys';
import { ToolKeys } from './tool-keys';

interface EditKeysProps {
  editor: Editor;
  small: boolean;
  /** Both groups fit on one line. */
  broad: boolean;
  framesPerBar: number;
  onZoom(framesPerBar: number): void;
}

/** The quiet keys between the waveform and the transport. */
export const EditKeys = memo(function EditKeys({ editor, small, broad, ...zoom }: EditKeysProps) {
  const styles = useStyles();
  const selecting = useDrawn(editor.state, ({ selection }) => selection !== null);
  return (
    <View style={[styles.keys, selecting && styles.filled, !small && styles.airy, broad && styles.inLine]}>
      <View style={[styles.group, !selecting && styles.packed, broad && styles.half]}>
        <ToolKeys editor={editor} selecting={selecting} {...zoom} />
      </View>
      <View style={broad ? styles.divider : [styles.rule, selecting && styles.flush]} />
      <View style={[styles.group, broad && styles.half]}>
        {selecting ? <SelectionKeys editor={editor} /> : <HistoryKeys editor={editor} />}
      </View>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  keys: { paddingHorizontal: GUTTER - space.sm, paddingVertical: 2, gap: 2 },
  airy: { paddingVertical: space.xs, gap: space.xs },
  filled: { paddingLeft: GUTTER },
  inLine: { flexDirection: 'row', gap: space.sm },
  group: { flexDirection: 'row', gap: 2 },
  packed: { gap: 0 },
  half: { flex: 1 },
  rule: { height: 1, marginHorizontal: space.sm, backgroundColor: colors.rule },
  flush: { marginLeft: 0 },
  divider: { width: 1, marginVertical: space.sm, backgroundColor: colors.rule },
}));
