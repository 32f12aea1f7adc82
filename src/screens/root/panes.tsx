import { Stack } from 'expo-router';
import { View } from 'react-native';
import { LIST_PANE_WIDTH, makeStyles, useReducedMotion, useWideWindow } from '@/ui';
import { DictationList } from '../list/dictation-list';
import { ListSheets } from '../list/list-sheets';
import { useRecordingFeedback } from './recording-feedback';
import { StatusArea } from './status-area';

/** The navigator, with the list beside it in a wide window. */
export function Panes() {
  const styles = useStyles();
  const wide = useWideWindow();
  const animation = useReducedMotion() || wide ? 'none' : 'default';
  useRecordingFeedback();

  return (
    <View style={styles.panes}>
      {wide && (
        <View role="navigation" style={styles.list}>
          <DictationList aside />
        </View>
      )}
      <View role="main" style={styles.main}>
        <StatusArea />
        {/* iOS 26 would go back on a drag anywhere, and so take the thumb off the slide switch. */}
        <Stack
          screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false, contentStyle: styles.main }}
        />
      </View>
      <ListSheets />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderColor: colors.rule },
  main: { flex: 1, backgroundColor: colors.ground },
}));
