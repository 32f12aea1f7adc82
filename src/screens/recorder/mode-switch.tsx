import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Editor } from '@/core/editing/editor';
import { MODES } from '@/core/library/settings';
import { useMessages } from '@/i18n';
import { makeStyles, RADIUS, radioProps, space, Text, Touchable } from '@/ui';
import { attempt } from '../shared/attempt';
import { messages } from './messages';
import { useKeyScale } from './tool-key';

/** How the next take goes in. Overwrite is red, because it replaces sound. */
export function ModeSwitch({ editor }: { editor: Editor }) {
  const styles = useStyles();
  const t = useMessages(messages);
  const mode = useStore(editor.state, (state) => state.mode);
  const maxScale = Math.min(1.25, useKeyScale());
  const group = { value: mode, onChange: (value: typeof mode) => attempt(editor.setMode(value)) };

  return (
    <View role="radiogroup" aria-label={t.mode} style={styles.track}>
      {MODES.map((value) => (
        <Touchable
          key={value}
          style={[styles.option, value === mode && styles[value]]}
          {...radioProps({ value, label: t[value] }, group)}
        >
          <Text
            variant="label"
            color={value !== mode ? 'quiet' : value === 'insert' ? 'ink' : 'danger'}
            maxScale={maxScale}
            numberOfLines={1}
          >
            {t[value]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flex: 1, flexDirection: 'row', borderRadius: RADIUS, backgroundColor: colors.panel },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  insert: { borderColor: colors.ink, backgroundColor: colors.ground },
  overwrite: { borderColor: colors.danger, backgroundColor: colors.recordWash },
}));
