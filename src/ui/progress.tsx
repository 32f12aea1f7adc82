import { View } from 'react-native';
import { common, useFormats, useMessages } from '@/i18n';
import { Button } from './button';
import { Column, Line } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';
import { useLargeText } from './typography';

interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel?: () => void;
}

export function Progress({ label, fraction, onCancel }: ProgressProps) {
  const styles = useStyles();
  const t = useMessages(common);
  const format = useFormats();
  const percent = Math.round(fraction * 100);
  const stacked = useLargeText();
  const Frame = stacked ? Column : Line;
  return (
    <Frame gap="md">
      <Column
        gap="xs"
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={!stacked && styles.grow}
      >
        <Line>
          <Text variant="label" style={styles.grow}>
            {label}
          </Text>
          <Text variant="small" color="quiet" tabular>
            {format.percent(fraction)}
          </Text>
        </Line>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </Column>
      {onCancel && <Button compact label={t.cancel} onPress={onCancel} />}
    </Frame>
  );
}

const useStyles = makeStyles((colors) => ({
  grow: { flex: 1 },
  track: { height: space.sm, backgroundColor: colors.pressed },
  fill: { height: '100%', backgroundColor: colors.info },
}));
