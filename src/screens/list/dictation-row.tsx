import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { View } from 'react-native';
import type { Dictation } from '@/core/library/dictation';
import { common, useFormats, useMessages } from '@/i18n';
import { GUTTER, IconButton, Line, makeStyles, space, type SwipeAction, SwipeRow, Text, Touchable } from '@/ui';
import { attempt } from '../shared/attempt';
import { duplicate, openSendSheet } from '../shared/dictation-sheet/actions';
import type { DictationStep } from '../shared/dictation-sheet/dictation-sheet';
import { useEngine } from '../shared/engine';
import { messages as sharedMessages } from '../shared/messages';
import { recorderPath } from '../shared/routes';
import { TagBadges } from '../shared/tag-badges';
import { formatFrames } from '../shared/time';
import { messages } from './messages';

interface DictationRowProps {
  dictation: Dictation;
  /** It is open beside the list. */
  current: boolean;
  swiped: boolean;
  onSwipe(id: string, swiped: boolean): void;
  onOpen(path: string): void;
  onSheet(sheet: { dictationId: string; firstStep: DictationStep }): void;
}

export const DictationRow = memo(function DictationRow(props: DictationRowProps) {
  const { dictation, current, swiped, onSwipe, onOpen, onSheet } = props;
  const { id, name } = dictation;
  const styles = useStyles();
  const engine = useEngine();
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const words = useMessages(common);
  const format = useFormats();
  const openSheet = (firstStep: DictationStep) => onSheet({ dictationId: id, firstStep });

  const actions: SwipeAction[] = [
    { label: words.send, icon: Send, tone: 'primary', onPress: () => attempt(openSendSheet(engine, id)) },
    { label: shared.duplicate, icon: Copy, tone: 'inverse', onPress: () => attempt(duplicate(engine, id)) },
    { label: words.delete, icon: Trash, tone: 'record', onPress: () => openSheet('delete') },
  ];

  // A swipe with a mouse ends in a click, which must open nothing.
  return (
    <SwipeRow actions={actions} open={swiped} onOpenChange={(open) => onSwipe(id, open)}>
      <View testID="dictation-row" style={[styles.row, current && styles.current]}>
        <Touchable
          aria-current={current || undefined}
          style={styles.main}
          onPress={() => !swiped && onOpen(recorderPath(id))}
        >
          <View style={styles.firstLine}>
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="strong" tabular style={styles.duration}>
              {formatFrames(dictation.frames)}
            </Text>
          </View>
          <Line wrap gap="xs">
            <Text variant="small" color="quiet" tabular style={styles.date}>
              {format.dateTime(dictation.createdAt)}
            </Text>
            {dictation.tagIds.length > 0 && <TagBadges dictation={dictation} limit={3} />}
          </Line>
        </Touchable>
        <IconButton label={t.actionsFor(name)} icon={EllipsisVertical} onPress={() => !swiped && openSheet('menu')} />
        <View style={styles.rule} />
      </View>
    </SwipeRow>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', paddingRight: space.xs },
  current: { backgroundColor: colors.signalWash },
  main: { flex: 1, gap: space.xs, paddingVertical: space.md, paddingLeft: GUTTER, paddingRight: space.xs },
  firstLine: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
  duration: { flexShrink: 0 },
  date: { marginRight: space.xs },
  rule: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 0, height: 1, backgroundColor: colors.rule },
}));
