import { memo } from 'react';
import { View } from 'react-native';
import { FRAMES_PER_SECOND } from '@/core/audio/grid';
import { formatDuration } from '@/i18n';
import { makeStyles, space, Text } from '@/ui';
import { type Scale, tickSeconds, xOf } from './scale';

export const RULER_HEIGHT = 18;

export function Ruler({ scale }: { scale: Scale }) {
  const styles = useStyles();
  // Keyed by place, so that a long jump changes the labels and mounts nothing.
  return tickSeconds(scale).map((seconds, place) => (
    <View key={place} style={[styles.tick, { transform: [{ translateX: xOf(seconds * FRAMES_PER_SECOND, scale) }] }]}>
      <TickLabel seconds={seconds} />
    </View>
  ));
}

const TickLabel = memo(function TickLabel({ seconds }: { seconds: number }) {
  return (
    <Text variant="caption" color="quiet" maxScale={1.1} tabular>
      {formatDuration(seconds * 1000)}
    </Text>
  );
});

const useStyles = makeStyles((colors) => ({
  tick: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: RULER_HEIGHT,
    paddingLeft: space.xs,
    borderLeftWidth: 1,
    borderColor: colors.faint,
  },
}));
