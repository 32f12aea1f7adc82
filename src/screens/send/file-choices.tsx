import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useMessages } from '@/i18n';
import { goBack, Row, Section, Sheet } from '@/ui';
import { ExportChoices } from '../shared/dictation-sheet/export-choices';
import { messages as sharedMessages } from '../shared/messages';
import { messages } from './messages';

/** The ways out that need no preset. Each asks for the format in a sheet. */
export function FileChoices({ dictationId }: { dictationId: string }) {
  const t = useMessages(messages);
  const titles = { share: t.share, save: useMessages(sharedMessages).exportFile };
  const [via, setVia] = useState<keyof typeof titles | null>(null);
  const close = () => setVia(null);

  function leave() {
    // iOS also answers while its share sheet is still up. Closing ours then would leave it over the app, unseen.
    if (via === 'share' && Platform.OS === 'ios') return;
    close();
    goBack();
  }

  return (
    <Section title={t.asFile}>
      <Row icon={Share} title={titles.share} onPress={() => setVia('share')} />
      <Row icon={Download} title={titles.save} onPress={() => setVia('save')} />
      {via && (
        <Sheet flush title={titles[via]} onClose={close}>
          <ExportChoices dictationId={dictationId} via={via} onDone={leave} />
        </Sheet>
      )}
    </Section>
  );
}
