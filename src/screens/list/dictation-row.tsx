import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { View } from 'react-native';
import type { Dictation } from '@/core/library/dictation';
import { isUrgent } from '@/core/library/search';
import { common, useMessages } from '@/i18n';
import { CheckMark, GUTTER, haptic, IconButton, makeStyles, space, type SwipeAction, SwipeRow, Touchable } from '@/ui';
import { DeliveryStatus } from '../queue/delivery-status';
import { sendWithDefault } from '../send/actions';
import { attempt } from '../shared/attempt';
import { duplicate } from '../shared/dictation-sheet/actions';
import type { DictationStep } from '../shared/dictation-sheet/dictation-sheet';
import { useEngine } from '../shared/engine';
import { messages as sharedMessages } from '../shared/messages';
import { recorderPath } from '../shared/routes';
import { showSheet } from './list-state';
import { messages } from './messages';
import { RowSummary } from './row-summary';

interface DictationRowProps {
  dictation: Dictation;
  /** It is open beside the list. */
  current: boolean;
  swiped: boolean;
  /** Undefined unless dictations are being selected. */
  ticked: boolean | undefined;
  onTick(id: string): void;
  onSwipe(id: string, swiped: boolean): void;
  onOpen(path: string): void;
}

export const DictationRow = memo(function DictationRow(props: DictationRowProps) {
  const { dictation, current, swiped, ticked, onTick, onSwipe, onOpen } = props;
  const { id, name } = dictation;
  const styles = useStyles();
  const engine = useEngine();
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const words = useMessages(common);
  const selecting = ticked !== undefined;
  const openSheet = (firstStep: DictationStep) => showSheet({ dictationId: id, firstStep });

  const actions: SwipeAction[] = [
    { label: words.send, icon: Send, tone: 'primary', onPress: () => attempt(sendWithDefault(engine, id)) },
    { label: shared.duplicate, icon: Copy, tone: 'inverse', onPress: () => attempt(duplicate(engine, id)) },
    { label: words.delete, icon: Trash, tone: 'record', onPress: () => openSheet('delete') },
  ];

  function tick() {
    haptic('tick');
    onTick(id);
  }

  // A swipe with a mouse ends in a click, which must open nothing.
  const press = selecting
    ? ({ role: 'checkbox', 'aria-checked': ticked, onPress: tick } as const)
    : { onPress: () => !swiped && onOpen(recorderPath(id)), onLongPress: () => !swiped && tick() };

  return (
    <SwipeRow actions={actions} enabled={!selecting} open={swiped} onOpenChange={(open) => onSwipe(id, open)}>
      <View testID="dictation-row" style={[styles.row, (ticked ?? current) && styles.marked]}>
        <Touchable aria-current={current || undefined} style={[styles.main, selecting && styles.alone]} {...press}>
          {selecting && <CheckMark checked={ticked} />}
          <RowSummary dictation={dictation} />
        </Touchable>
        {!selecting && (
          <View style={styles.keys}>
            <IconButton
              label={t.actionsFor(name)}
              icon={EllipsisVertical}
              onPress={() => !swiped && openSheet('menu')}
            />
            <DeliveryStatus dictation={dictation} onOpen={(path) => !swiped && onOpen(path)} />
          </View>
        )}
        {isUrgent(dictation) && <View style={styles.urgent} />}
        <View style={styles.rule} />
      </View>
    </SwipeRow>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row' },
  marked: { backgroundColor: colors.signalWash },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: GUTTER,
    paddingRight: space.xs,
  },
  alone: { paddingRight: GUTTER },
  // One column, so that the durations of all rows stand under each other.
  keys: { justifyContent: 'space-between', marginRight: space.xs, paddingTop: 1 },
  urgent: { position: 'absolute', left: 0, top: 0, bottom: 1, width: 6, backgroundColor: colors.signal },
  rule: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 0, height: 1, backgroundColor: colors.rule },
}));
