import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Dictation } from '@/core/library/dictation';
import { useMessages } from '@/i18n';
import { GUTTER, Icon, Line, space, Text, Touchable } from '@/ui';
import { useEngine } from '../shared/engine';
import { QUEUE_PATH } from '../shared/routes';
import { messages } from './messages';
import { SIGNS, stateOfDictation } from './states';

const useDeliveryState = (dictation: Dictation) =>
  useStore(useEngine().deliveries.state, (queue) => stateOfDictation(dictation, queue));

/** The pictogram at the end of a row, which opens the queue. Nothing for a dictation that was never sent. */
export function DeliveryStatus({ dictation, onOpen }: { dictation: Dictation; onOpen(path: string): void }) {
  const t = useMessages(messages);
  const state = useDeliveryState(dictation);
  if (!state) return null;
  return (
    <Touchable
      aria-label={t.statusOf(t[state], dictation.name)}
      style={styles.sign}
      onPress={() => onOpen(`${QUEUE_PATH}?dictation=${dictation.id}`)}
    >
      <Icon {...SIGNS[state]} />
    </Touchable>
  );
}

/** The word that goes with the pictogram. */
export function DeliveryWord({ dictation }: { dictation: Dictation }) {
  const t = useMessages(messages);
  const state = useDeliveryState(dictation);
  if (!state) return null;
  return (
    <Text variant="label" color={SIGNS[state].color}>
      {t[state]}
    </Text>
  );
}

/** Pictogram and word together, for the dictation's own screen. */
export function DeliveryLine({ dictation, maxScale }: { dictation: Dictation; maxScale: number }) {
  const t = useMessages(messages);
  const state = useDeliveryState(dictation);
  if (!state) return null;
  return (
    <Line testID="delivery-line" style={styles.line}>
      <Icon {...SIGNS[state]} size={16} />
      <Text variant="label" color={SIGNS[state].color} maxScale={maxScale}>
        {t[state]}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  sign: { alignItems: 'center', justifyContent: 'center' },
  line: { gap: 6, paddingHorizontal: GUTTER, paddingBottom: space.xs },
});
