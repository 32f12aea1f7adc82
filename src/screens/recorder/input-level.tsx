import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Editor } from '@/core/editing/editor';
import type { RecorderState } from '@/core/recording/recorder';
import { useMessages } from '@/i18n';
import { Badge, makeStyles, space } from '@/ui';
import { useEngine, useSetting } from '../shared/engine';
import { LevelMeter } from '../shared/level-meter';
import { messages } from './messages';

export function InputLevel({ editor }: { editor: Editor }) {
  const styles = useStyles();
  const t = useMessages(messages);
  const { state } = useEngine().recorder;
  const ownReading = ({ take, reading }: RecorderState) => (take?.dictationId === editor.dictationId ? reading : null);
  const reading = useStore(state, ownReading);

  return (
    <View>
      <LevelMeter
        levelDb={reading?.levelDb ?? null}
        thresholdDb={useSetting('thresholdDb')}
        clipping={reading?.clipping}
      />
      {reading?.clipping && (
        <View style={styles.warning}>
          <Badge tone="record" label={t.tooLoud} />
        </View>
      )}
    </View>
  );
}

// It floats, because a warning that comes and goes must not move the keys.
const useStyles = makeStyles(() => ({
  warning: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.lg + space.xs,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
}));
