import { Redirect, router } from 'expo-router';
import { useLanguage, useMessages } from '@/i18n';
import { chapters } from '@/i18n/manual';
import { manualMessages } from '@/i18n/manual/messages';
import { Row, Screen, Section } from '@/ui';
import { BlockView } from './block-view';

export function ChapterScreen({ id }: { id: string }) {
  const t = useMessages(manualMessages);
  const language = useLanguage();
  const index = chapters.findIndex((chapter) => chapter.id === id);
  const chapter = chapters[index];
  const next = chapters[index + 1];
  if (!chapter) return <Redirect href="/manual" />;

  return (
    <Screen key={id} title={chapter.title[language]}>
      {chapter.blocks.map((block, position) => (
        <BlockView key={position} block={block} />
      ))}
      {next && (
        <Section title={t.next}>
          <Row
            title={next.title[language]}
            detail={next.summary[language]}
            chevron
            onPress={() => router.replace(`/manual/${next.id}`)}
          />
        </Section>
      )}
    </Screen>
  );
}
