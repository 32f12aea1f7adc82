import Mic from 'lucide-react-native/icons/mic';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import type { RecorderState } from '@/core/recording/recorder';
import { GUTTER, Icon, Line, space } from '@/ui';
import { useEngine, useSetting } from '../shared/engine';
import { LevelMeter } from '../shared/level-meter';
import { useDrawn } from '../shared/use-drawn';

export const InputLevel = memo(function InputLevel({ editor }: { editor: Editor }) {
  const ownReading = ({ take, reading }: RecorderState) => (take?.dictationId === editor.dictationId ? reading : null);
  const reading = useDrawn(useEngine().recorder.state, ownReading);

  return (
    <Line gap="xs" style={styles.line}>
      <Icon glyph={Mic} color={reading ? 'ink' : 'faint'} size={14} />
      <View style={styles.meter}>
        <LevelMeter
          levelDb={reading?.levelDb ?? null}
          thresholdDb={useSetting('thresholdDb')}
          clipping={reading?.clipping}
        />
      </View>
    </Line>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: GUTTER, paddingBottom: space.xs, paddingTop: 2 },
  meter: { flex: 1 },
});
