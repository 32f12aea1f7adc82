import { View } from 'react-native';
import type { PlacedMark } from '@/core/editing/marks';
import { makeStyles, space, Text } from '@/ui';
import { RULER_HEIGHT } from './ruler';
import { type Scale, xOf } from './scale';

const FLAG_WIDTH = 20;

/** The marks in view, numbered as in their list. Of those that crowd together, the first stands for all. */
export function Flags({ marks, scale }: { marks: readonly PlacedMark[]; scale: Scale }) {
  const styles = useStyles();
  const flags = [];
  let free = -FLAG_WIDTH;
  for (const [index, { id, at }] of marks.entries()) {
    const x = xOf(at, scale);
    if (x < free || x > scale.width) continue;
    free = x + FLAG_WIDTH;
    flags.push(
      <View key={id} testID="flag" style={[styles.pole, { transform: [{ translateX: x }] }]}>
        <Text variant="caption" color="onSignal" maxScale={1.1} tabular style={styles.flag}>
          {index + 1}
        </Text>
      </View>,
    );
  }
  return flags;
}

const useStyles = makeStyles((colors) => ({
  pole: { position: 'absolute', top: 0, bottom: RULER_HEIGHT, left: 0, borderLeftWidth: 1, borderColor: colors.ink },
  flag: {
    minWidth: FLAG_WIDTH,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    textAlign: 'center',
    backgroundColor: colors.signal,
  },
}));
