import { common, useMessages } from '@/i18n';
import { goBack, Screen, Section } from '@/ui';
import { ExportChoices } from '../shared/dictation-sheet/export-choices';
import { messages as sharedMessages } from '../shared/messages';
import { messages } from './messages';

export function SendScreen({ dictationId }: { dictationId: string }) {
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const words = useMessages(common);
  return (
    <Screen title={words.send}>
      <Section title={t.share} first>
        <ExportChoices dictationId={dictationId} via="share" onDone={goBack} />
      </Section>
      <Section title={shared.exportFile}>
        <ExportChoices dictationId={dictationId} onDone={goBack} />
      </Section>
    </Screen>
  );
}
