import Pointer from 'lucide-react-native/icons/pointer';
import { Platform, View } from 'react-native';
import { useMessages } from '@/i18n';
import { Screen, Text } from '@/ui';
import { LinkRow, SettingSlider, SettingSwitch } from '../../settings/controls';
import { messages } from './messages';
import { ShortcutsSection } from './shortcuts-section';

const IN_BROWSER = Platform.OS === 'web';

/** Leads here from Settings. */
export function ControlsRow() {
  const t = useMessages(messages);
  return (
    <LinkRow href="/settings/controls" icon={Pointer} title={t.title} detail={IN_BROWSER ? t.inBrowser : t.onPhone} />
  );
}

export function ControlsScreen() {
  const t = useMessages(messages);
  return (
    <Screen title={t.title}>
      <View>
        <SettingSwitch setting="holdToTalk" title={t.holdToTalk} detail={t.holdToTalkDetail} />
        <SettingSlider setting="autoBackspaceSec" step={0.5} label={t.backspace} valueText={t.backspaceValue} />
        <Text variant="small" color="quiet">
          {t.backspaceDetail}
        </Text>
      </View>
      {IN_BROWSER && <ShortcutsSection />}
    </Screen>
  );
}
