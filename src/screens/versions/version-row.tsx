import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { View } from 'react-native';
import type { Version } from '@/core/editing/version';
import { useFormats, useMessages } from '@/i18n';
import { Badge, Column, GUTTER, Icon, Line, makeStyles, RADIUS, space, TARGET, Text, Touchable } from '@/ui';
import { useMovingValue } from '../shared/activity';
import { changedFrames, useEditWords } from '../shared/edit-words';
import { useEngine } from '../shared/engine';
import { formatFrames } from '../shared/time';
import { messages } from './messages';

interface VersionRowProps {
  version: Version;
  current: boolean;
  chosen: boolean;
  playing: boolean;
  onPress(number: number): void;
}

export const VersionRow = memo(function VersionRow({ version, current, chosen, playing, onPress }: VersionRowProps) {
  const styles = useStyles();
  const t = useMessages(messages);
  const format = useFormats();
  const words = useEditWords();

  return (
    <Touchable
      testID="version-row"
      {...{ 'aria-pressed': chosen }}
      style={[styles.row, chosen && styles.chosen]}
      onPress={() => onPress(version.number)}
    >
      <View style={[styles.sign, chosen && styles.chosenSign]}>
        <Icon solid glyph={playing ? Pause : Play} color={chosen ? 'onSignal' : 'ink'} size={18} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Line wrap>
          <Text variant="strong" maxScale={1.5}>
            {words.cause(version)}
          </Text>
          {current && <Badge tone="inverse" label={t.current} />}
          <Text variant="strong" maxScale={1.5} tabular style={styles.duration}>
            {formatFrames(version.frames)}
          </Text>
        </Line>
        <Text variant="small" tabular>
          {words.place(version)}
        </Text>
        <ChangeMap version={version} playing={playing} />
        <Text variant="small" color="quiet" tabular>
          {t.version(version.number + 1)} · {format.dateTime(version.createdAt)}
        </Text>
      </Column>
      <View style={styles.rule} />
    </Touchable>
  );
});

/** The version as a line, with the stretch that it changed. A deletion is the cut that it left. */
function ChangeMap({ version, playing }: Pick<VersionRowProps, 'version' | 'playing'>) {
  const styles = useStyles();
  const { player } = useEngine();
  const percent = (frames: number) => Math.round((1000 * frames) / Math.max(1, version.frames)) / 10;
  const heard = useMovingValue(() => percent(player.position()), playing);
  const { cause } = version;
  const changed = cause === 'delete' ? 0 : cause === 'restore' ? version.frames : changedFrames(version);

  return (
    <View style={styles.map}>
      <View
        style={[
          styles.change,
          (cause === 'delete' || cause === 'overwrite') && styles.loss,
          { left: `${Math.min(99, percent(version.at))}%`, width: `${percent(changed)}%` },
        ]}
      />
      {playing && <View testID="heard" style={[styles.playhead, { left: `${heard}%` }]} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md, paddingHorizontal: GUTTER, borderRadius: 0 },
  chosen: { backgroundColor: colors.signalWash },
  sign: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
  chosenSign: { backgroundColor: colors.signal },
  words: { flex: 1 },
  duration: { marginLeft: 'auto' },
  map: { height: 6, marginVertical: 2, backgroundColor: colors.pressed },
  change: { position: 'absolute', top: 0, bottom: 0, minWidth: 3, backgroundColor: colors.ink },
  loss: { backgroundColor: colors.record },
  playhead: { position: 'absolute', top: -4, bottom: -4, width: 3, backgroundColor: colors.info },
  rule: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 0, height: 1, backgroundColor: colors.rule },
}));
