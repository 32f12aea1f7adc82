import { router } from 'expo-router';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import type { Version } from '@/core/editing/version';
import { useMessages } from '@/i18n';
import { space, useLargeText } from '@/ui';
import { useTakeIs } from '../shared/activity';
import { attempt } from '../shared/attempt';
import { useEditWords } from '../shared/edit-words';
import { messages as sharedMessages } from '../shared/messages';
import { recorderPath } from '../shared/routes';
import { useDrawn } from '../shared/use-drawn';
import { CaptionKey } from './caption-key';
import { messages } from './messages';
import { ToolKey } from './tool-key';

/** In points: a letter of a caption, and what Versions and the margins take of the row. */
const LETTER_WIDTH = 6.3;
const BESIDE_CAPTIONS = 110;

export const HistoryKeys = memo(function HistoryKeys({ editor }: { editor: Editor }) {
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const words = useEditWords();
  const undo = useDrawn(editor.state, (state) => state.undo);
  const redo = useDrawn(editor.state, (state) => state.redo);
  const takeOpen = useTakeIs(editor.dictationId, 'open');
  const largeText = useLargeText();
  const { width } = useWindowDimensions();
  const letters = largeText ? 0 : (width - BESIDE_CAPTIONS) / 2 / LETTER_WIDTH;
  const describe = (version: Version) =>
    words.summary(version).length <= letters ? words.summary(version) : words.cause(version);

  return (
    <>
      <CaptionKey
        label={shared.undo}
        icon={Undo2}
        caption={undo ? describe(undo) : undefined}
        disabled={!undo || takeOpen}
        onPress={() => attempt(editor.undo())}
      />
      <CaptionKey
        label={t.redo}
        icon={Redo2}
        caption={redo ? describe(redo) : undefined}
        disabled={!redo || takeOpen}
        onPress={() => attempt(editor.redo())}
      />
      <ToolKey
        icon={History}
        label={shared.versions}
        style={styles.versions}
        onPress={() => router.push(`${recorderPath(editor.dictationId)}/versions`)}
      />
    </>
  );
});

const styles = StyleSheet.create({ versions: { flexGrow: 0, paddingHorizontal: space.sm } });
