import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import type { Dictation } from '@/core/library/dictation';
import { daysLeft } from '@/core/library/dictations';
import { useFormats, useMessages } from '@/i18n';
import { Button, Column, IconButton, Line, makeStyles, space, Text } from '@/ui';
import { useEngine } from '../../shared/engine';
import { messages as sharedMessages } from '../../shared/messages';
import { formatFrames } from '../../shared/time';
import { messages } from './messages';

const LAST_DAYS = 3;

interface DeletedRowProps {
  dictation: Dictation;
  onPutBack(): void;
  onDelete(): void;
}

export function DeletedRow({ dictation, onPutBack, onDelete }: DeletedRowProps) {
  const { name, createdAt, frames } = dictation;
  const styles = useStyles();
  const t = useMessages(messages);
  const { deleteForGood } = useMessages(sharedMessages);
  const format = useFormats();
  const days = daysLeft(dictation, useEngine().platform.clock.now());

  return (
    <Column gap="xs" style={styles.row}>
      <Text variant="strong" numberOfLines={3}>
        {name}
      </Text>
      <Line wrap gap="xs">
        <View style={styles.facts}>
          <Text variant="small" color="quiet" tabular>
            {format.date(createdAt)} · {formatFrames(frames)}
          </Text>
          <Text variant="label" color={days <= LAST_DAYS ? 'danger' : 'ink'}>
            {t.daysLeft(days)}
          </Text>
        </View>
        <Line gap="xs">
          <Button compact icon={Undo} label={t.putBack} aria-label={`${t.putBack}: ${name}`} onPress={onPutBack} />
          <IconButton tone="danger" icon={Trash} label={`${deleteForGood}: ${name}`} onPress={onDelete} />
        </Line>
      </Line>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  facts: { flexGrow: 1, maxWidth: '100%' },
}));
