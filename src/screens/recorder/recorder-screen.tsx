import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { Editor } from '@/core/editing/editor';
import type { Dictation } from '@/core/library/dictation';
import { useMessages } from '@/i18n';
import { goBack, GUTTER, IconButton, Screen, space } from '@/ui';
import { DictationSheet, type DictationStep } from '../shared/dictation-sheet/dictation-sheet';
import { WithEditor } from '../shared/with-editor';
import { ClockBar } from './clock-bar';
import { HistoryKeys } from './history-keys';
import { InputLevel } from './input-level';
import { messages } from './messages';
import { ModeKeys } from './mode-keys';
import { NameTitle, TagsField } from './name-and-tags';
import { RecorderBanners } from './recorder-banners';
import { SelectionKeys } from './selection-keys';
import { ToolKeys } from './tool-keys';
import { Transport } from './transport';
import { ZOOM } from './waveform/scale';
import { Waveform } from './waveform/waveform';

/** Below this height a fixed transport would leave no room for the rest, so it scrolls along. */
const LOW_WINDOW = 500;
const SMALL_WINDOW = 700;

export function RecorderScreen({ dictationId }: { dictationId: string }) {
  return (
    <WithEditor dictationId={dictationId} via="open">
      {(editor, dictation) => <Recorder key={dictation.id} editor={editor} dictation={dictation} />}
    </WithEditor>
  );
}

/** Each part follows the engine by itself, so that nothing renders the whole screen while sound runs. */
function Recorder({ editor, dictation }: { editor: Editor; dictation: Dictation }) {
  const t = useMessages(messages);
  const { height } = useWindowDimensions();
  const [step, setStep] = useState<DictationStep | null>(null);
  const [framesPerBar, setFramesPerBar] = useState<number>(ZOOM.initial);
  const selecting = useStore(editor.state, ({ selection }) => selection !== null);
  const small = height < SMALL_WINDOW;
  const keys = (
    <>
      <ModeKeys editor={editor} />
      <Transport editor={editor} small={small} />
    </>
  );

  return (
    <Screen
      fullWidth
      scroll={false}
      title={<NameTitle name={dictation.name} onPress={() => setStep('rename')} />}
      actions={<IconButton label={t.more} icon={Ellipsis} onPress={() => setStep('menu')} />}
      footer={height >= LOW_WINDOW && keys}
    >
      <ScrollView contentContainerStyle={styles.body}>
        <RecorderBanners editor={editor} />
        <TagsField dictation={dictation} onPress={() => setStep('tags')} />
        <ClockBar editor={editor} small={small} />
        <Waveform editor={editor} framesPerBar={framesPerBar} onZoom={setFramesPerBar} withOverview={!small} />
        <InputLevel editor={editor} />
        <ToolKeys editor={editor} selecting={selecting} framesPerBar={framesPerBar} onZoom={setFramesPerBar} />
        {selecting ? <SelectionKeys editor={editor} /> : <HistoryKeys editor={editor} />}
        {height < LOW_WINDOW && keys}
      </ScrollView>
      {step && (
        <DictationSheet dictationId={dictation.id} firstStep={step} onClose={() => setStep(null)} onDelete={goBack} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, paddingHorizontal: GUTTER, gap: space.xs } });
