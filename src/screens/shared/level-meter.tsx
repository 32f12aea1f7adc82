import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useMessages } from '@/i18n';
import { makeStyles, useColors } from '@/ui';
import { messages } from './messages';

const FULL_RANGE = { min: -70, max: 0 };

const TRACK_HEIGHT = 8;

interface LevelMeterProps {
  /** Null while the microphone is closed. */
  levelDb: number | null;
  thresholdDb: number;
  clipping?: boolean;
  /** The levels at its two ends. */
  range?: { min: number; max: number };
}

export function LevelMeter({ levelDb, thresholdDb, clipping, range = FULL_RANGE }: LevelMeterProps) {
  const styles = useStyles();
  const t = useMessages(messages);
  const level = levelDb ?? -Infinity;
  const shareOf = (db: number) => Math.max(0, Math.min(1, (db - range.min) / (range.max - range.min)));
  return (
    <View accessible role="img" aria-label={t.levelMeter(thresholdDb)} style={styles.meter}>
      <View style={styles.track}>
        <View
          testID="level"
          style={[
            styles.level,
            level >= thresholdDb && styles.voice,
            clipping && styles.clipping,
            { transform: [{ scaleX: shareOf(level) }] },
          ]}
        />
        <Gaps />
      </View>
      <View testID="threshold" style={[styles.threshold, { left: `${100 * shareOf(thresholdDb)}%` }]}>
        <View style={styles.notch} />
      </View>
    </View>
  );
}

/** Cuts the track into lamps, so that nobody takes it for a timeline. */
const Gaps = memo(function Gaps() {
  const y = TRACK_HEIGHT / 2;
  return (
    <Svg width="100%" height={TRACK_HEIGHT} style={StyleSheet.absoluteFill}>
      <Line
        x1={8}
        x2="100%"
        y1={y}
        y2={y}
        stroke={useColors().ground}
        strokeWidth={TRACK_HEIGHT}
        strokeDasharray="2 8"
      />
    </Svg>
  );
});

const useStyles = makeStyles((colors) => ({
  meter: { height: 20, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, backgroundColor: colors.pressed },
  level: { flex: 1, transformOrigin: 'left', backgroundColor: colors.faint },
  voice: { backgroundColor: colors.ink },
  clipping: { backgroundColor: colors.record },
  threshold: { position: 'absolute', top: 4, bottom: 4, width: 1, backgroundColor: colors.quiet },
  notch: {
    position: 'absolute',
    top: 11,
    left: -3.5,
    borderWidth: 4,
    borderTopWidth: 0,
    borderBottomWidth: 5,
    borderColor: 'transparent',
    borderBottomColor: colors.quiet,
  },
}));
