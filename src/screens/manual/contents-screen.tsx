import { router } from 'expo-router';
import { useLanguage, useMessages } from '@/i18n';
import { chapters } from '@/i18n/manual';
import { manualMessages } from '@/i18n/manual/messages';
import { Row, Screen, Section } from '@/ui';
import { SharePdf } from './share-pdf';

export function ContentsScreen() {
  const t = useMessages(manualMessages);
  const language = useLanguage();
  return (
    <Screen title={t.title} footer={<SharePdf />}>
      <Section title={t.contents} first>
        {chapters.map(({ id, title, summary }) => (
          <Row
            key={id}
            title={title[language]}
            detail={summary[language]}
            chevron
            onPress={() => router.push(`/manual/${id}`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
