import Send from 'lucide-react-native/icons/send';
import { memo } from 'react';
import { View } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import { common, useMessages } from '@/i18n';
import { GUTTER, HEAVY_RULE, Icon, Line, makeStyles, space, Text, tones, Touchable } from '@/ui';
import { attempt } from '../shared/attempt';
import { openSendSheet } from '../shared/dictation-sheet/actions';
import { useDictation, useEngine } from '../shared/engine';
import { ModeSwitch } from './mode-switch';
import { useKeyScale } from './tool-key';
import { Transport } from './transport';

interface DeckProps {
  editor: Editor;
  small: boolean;
  /** The mode and Send fit beside the transport. */
  broad: boolean;
}

/** What the thumb works all the time: the mode, the transport and Send. */
export const Deck = memo(function Deck({ editor, small, broad }: DeckProps) {
  const styles = useStyles();
  const transport = <Transport editor={editor} small={small} />;
  return broad ? (
    <Line gap="xl" style={styles.deck}>
      <Line style={styles.wing}>
        <ModeSwitch editor={editor} />
      </Line>
      <View style={styles.middle}>{transport}</View>
      <View style={styles.wing}>
        <SendKey editor={editor} />
      </View>
    </Line>
  ) : (
    <View style={[styles.deck, small && styles.tight]}>
      <Line>
        <ModeSwitch editor={editor} />
        <SendKey editor={editor} />
      </Line>
      {transport}
    </View>
  );
});

function SendKey({ editor }: { editor: Editor }) {
  const styles = useStyles();
  const engine = useEngine();
  const { send } = useMessages(common);
  // Until there is something to send, Record has the eye to itself.
  const tone = useDictation(editor.dictationId)?.frames ? 'primary' : 'neutral';
  return (
    <Touchable
      tone={tone}
      aria-label={send}
      style={styles.send}
      onPress={() => attempt(openSendSheet(engine, editor.dictationId))}
    >
      <Icon glyph={Send} color={tones[tone].ink} size={16} />
      <Text variant="label" color={tones[tone].ink} maxScale={useKeyScale()}>
        {send}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  deck: {
    marginHorizontal: GUTTER,
    paddingVertical: space.md,
    gap: space.md,
    borderTopWidth: HEAVY_RULE,
    borderColor: colors.ink,
  },
  tight: { paddingVertical: space.sm, gap: space.sm },
  wing: { flex: 1 },
  middle: { width: '42%' },
  send: {
    minWidth: '27.5%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
}));
