import { createURL } from 'expo-linking';
import { addListener, setItems } from 'expo-quick-actions';
import { Linking, Platform } from 'react-native';
import { defineMessages, translate } from '@/i18n';
import { localeStore } from '@/i18n/locale';

const messages = defineMessages({
  newDictation: { en: 'New dictation', de: 'Neues Diktat' },
});

/** iOS's quick action follows the link to a new dictation. Android's shortcut is that link, in `app.config.ts`. */
export function offerQuickAction(): void {
  if (Platform.OS !== 'ios') return;
  const offer = () =>
    void setItems([{ id: 'new', title: translate(messages).newDictation, icon: 'symbol:mic.fill' }]).catch(() => {});
  offer();
  localeStore.subscribe(offer);
  addListener(() => void Linking.openURL(createURL('new')).catch(() => {}));
}
