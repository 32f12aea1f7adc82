import { View } from 'react-native';
import { useLanguage, useMessages } from '@/i18n';
import { type Block, spansOf } from '@/i18n/manual/chapter';
import { manualMessages } from '@/i18n/manual/messages';
import { Column, Line, makeStyles, RADIUS, space, Text } from '@/ui';

export function BlockView({ block }: { block: Block }) {
  const styles = useStyles();
  const t = useMessages(manualMessages);
  const language = useLanguage();

  switch (block.kind) {
    case 'heading':
      return (
        <Text variant="heading" level={2} style={styles.heading}>
          {block.words[language]}
        </Text>
      );
    case 'paragraph':
      return <Prose text={block.words[language]} />;
    case 'tip':
      return (
        <View style={styles.tip}>
          <Prose text={`**${t.tip}:** ${block.words[language]}`} />
        </View>
      );
    case 'steps':
    case 'points':
      return (
        <Column gap="sm" role="list">
          {block.items.map((item, index) => (
            <Line key={index} role="listitem" style={styles.item}>
              <Text variant="bodyStrong" tabular style={styles.marker}>
                {block.kind === 'steps' ? index + 1 : '•'}
              </Text>
              <Prose text={item[language]} />
            </Line>
          ))}
        </Column>
      );
  }
}

function Prose({ text }: { text: string }) {
  return (
    <Text selectable>
      {spansOf(text).map(({ text, isControl }, index) =>
        isControl ? (
          <Text key={index} variant="bodyStrong">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: { marginTop: space.md },
  tip: { padding: space.md, borderRadius: RADIUS, backgroundColor: colors.signalWash },
  item: { alignItems: 'flex-start' },
  marker: { flexShrink: 0, minWidth: space.lg },
}));
