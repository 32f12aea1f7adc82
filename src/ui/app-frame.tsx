import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTypefaceReady } from './fonts';
import { PageStyle } from './page-style';
import { makeStyles } from './theme';

/** Keeps everything inside it clear of the system's bars and the keyboard. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const ready = useTypefaceReady();
  return (
    <GestureHandlerRootView style={styles.frame}>
      <PageStyle />
      <SafeAreaView style={styles.frame}>
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
          {ready && children}
        </KeyboardAvoidingView>
      </SafeAreaView>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({ frame: { flex: 1, backgroundColor: colors.ground } }));
