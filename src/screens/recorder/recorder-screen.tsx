import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import type { Dictation } from '@/core/library/dictation';
import { useMessages } from '@/i18n';
import { goBack, IconButton, Screen, useSafeSize, useScreenWidth, useToastShown, withdrawOffer } from '@/ui';
import { DeliveryLine } from '../queue/delivery-status';
import { DictationSheet, type DictationStep } from '../shared/dictation-sheet/dictation-sheet';
import { WithEditor } from '../shared/with-editor';
import { ClockBar } from './clock-bar';
import { Deck } from './deck';
import { EditKeys } from './edit-keys';
import { InputLevel } from './input-level';
import { MarkLine } from './marks/mark-line';
import { messages } from './messages';
import { FilingLine, NameTitle } from './name-and-tags';
import { RecorderBanners } from './recorder-banners';
import { Shortcuts } from './shortcuts/shortcuts';
import { useKeyScale } from './tool-key';
import { ZOOM } from './waveform/scale';
import { Waveform } from './waveform/waveform';

/** Below this height a fixed transport would leave no room for the rest, so it scrolls along. */
const LOW_WINDOW = 360;
const CROWDED = 500;
const CROWDED_BY_TOAST = 580;
const SMALL_WINDOW = 740;
const DELIVERY_FROM = 600;
const OVERVIEW_FROM = 660;
const BROAD_SCREEN = 780;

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
  const { height } = useSafeSize();
  const [step, setStep] = useState<DictationStep | null>(null);
  const [framesPerBar, setFramesPerBar] = useState<number>(ZOOM.initial);
  useEffect(withdrawOffer, []);
  const maxScale = useKeyScale();
  const small = height < SMALL_WINDOW;
  const broad = useScreenWidth() >= BROAD_SCREEN;
  // Where the height runs out, the tags are the first to give way.
  const crowded = height < (useToastShown() ? CROWDED_BY_TOAST : CROWDED);
  const filing = <FilingLine dictation={dictation} onOpen={setStep} />;
  const deck = <Deck editor={editor} small={small} broad={broad} />;

  return (
    <Screen
      fullWidth
      toastOnTop
      scroll={false}
      title={<NameTitle name={dictation.name} onPress={() => setStep('rename')} />}
      actions={<IconButton label={t.more} icon={Ellipsis} onPress={() => setStep('menu')} />}
    >
      {/* A mark's sheet lies inside, and on a phone this would take its first tap to close the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        <RecorderBanners editor={editor} />
        {!crowded && filing}
        {height >= DELIVERY_FROM && <DeliveryLine dictation={dictation} maxScale={maxScale} />}
        <ClockBar editor={editor} small={small} />
        <InputLevel editor={editor} />
        <Waveform
          editor={editor}
          framesPerBar={framesPerBar}
          onZoom={setFramesPerBar}
          withOverview={height >= OVERVIEW_FROM}
        />
        <MarkLine editor={editor} />
        <EditKeys editor={editor} small={small} broad={broad} framesPerBar={framesPerBar} onZoom={setFramesPerBar} />
        {crowded && filing}
        {height < LOW_WINDOW && deck}
      </ScrollView>
      {height >= LOW_WINDOW && deck}
      <Shortcuts editor={editor} />
      {step && (
        <DictationSheet dictationId={dictation.id} firstStep={step} onClose={() => setStep(null)} onDelete={goBack} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1 } });
