import { View } from 'react-native';
import { useMessages } from '@/i18n';
import { makeStyles } from '@/ui';
import { messages } from './messages';

const FULL_RANGE = { min: -70, max: 0 };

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
      </View>
      <View style={[styles.threshold, { left: `${100 * shareOf(thresholdDb)}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  meter: { height: 16, justifyContent: 'center' },
  track: { height: 8, backgroundColor: colors.panel },
  level: { flex: 1, transformOrigin: 'left', backgroundColor: colors.faint },
  voice: { backgroundColor: colors.ink },
  clipping: { backgroundColor: colors.record },
  threshold: { position: 'absolute', top: 0, bottom: 0, width: 3, marginLeft: -1.5, backgroundColor: colors.info },
}));
