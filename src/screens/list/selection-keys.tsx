import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { common, useMessages } from '@/i18n';
import { type Glyph, Icon, KEY_HEIGHT, Line, space, Text, type Tone, tones, Touchable } from '@/ui';
import { openSendSheetForSeveral } from '../send/actions';
import { messages as sharedMessages } from '../shared/messages';
import { showSheet } from './list-state';
import type { Selection } from './use-selection';

/** What can be done to all ticked dictations at once. */
export function SelectionKeys({ selection: { chosen, end } }: { selection: Selection }) {
  const shared = useMessages(sharedMessages);
  const words = useMessages(common);
  const chosenIds = () => chosen.map(({ id }) => id);
  const disabled = chosen.length === 0;

  return (
    <Line gap="xs">
      <Key
        tone="primary"
        icon={Send}
        label={words.send}
        disabled={disabled}
        onPress={() => openSendSheetForSeveral(chosenIds(), end)}
      />
      <Key
        tone="neutral"
        icon={Tag}
        label={shared.tags}
        disabled={disabled}
        onPress={() => showSheet({ step: 'tags', ids: chosenIds() })}
      />
      <Key
        tone="danger"
        icon={Trash}
        label={words.delete}
        disabled={disabled}
        onPress={() => showSheet({ step: 'delete', ids: chosenIds() })}
      />
    </Line>
  );
}

interface KeyProps {
  label: string;
  icon: Glyph;
  tone: Tone;
  disabled: boolean;
  onPress(): void;
}

function Key({ label, icon, ...props }: KeyProps) {
  const { ink } = tones[props.tone];
  return (
    <Touchable style={styles.key} {...props}>
      <Icon glyph={icon} color={ink} size={20} />
      <Text variant="caption" color={ink} maxScale={1.2} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    minWidth: '25%',
    minHeight: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.xs,
  },
});
