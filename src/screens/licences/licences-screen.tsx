import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type * as Generated from '@/generated/licences';
import { useMessages } from '@/i18n';
import { GUTTER, LongList, Row, Screen, Sheet, space, Text } from '@/ui';
import { attempt } from '../shared/attempt';
import { messages } from './messages';

/** Licence files break their lines for a wide terminal. Short lines and lists keep their breaks. */
const reflow = (text: string) => text.replace(/(\S.{50,})\r?\n[ \t]*(?=[A-Za-z"])/g, '$1 ');

export function LicencesScreen() {
  const t = useMessages(messages);
  const [all, setAll] = useState<typeof Generated | null>(null);
  const [shown, setShown] = useState<Generated.Licence | null>(null);
  useEffect(() => attempt(import('@/generated/licences').then(setAll)), []);

  return (
    <Screen title={t.title} scroll={false}>
      <LongList
        data={all?.licences ?? []}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text color="quiet" style={styles.note}>
            {t.note}
          </Text>
        }
        renderItem={({ item }) => <Row title={item.name} detail={item.terms} chevron onPress={() => setShown(item)} />}
      />
      {shown && (
        <Sheet title={shown.name} onClose={() => setShown(null)}>
          {/* Focusable, so that the keyboard can scroll it. */}
          <View tabIndex={Platform.OS === 'web' ? 0 : undefined}>
            <Text variant="small" selectable>
              {reflow(all?.texts[shown.text] ?? '')}
            </Text>
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: GUTTER }, note: { paddingVertical: space.md } });
