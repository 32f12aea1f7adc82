import { View } from 'react-native';
import { useMessages } from '@/i18n';
import { Screen } from '@/ui';
import { useSetting } from '../../shared/engine';
import { SettingSlider, SettingSwitch } from '../controls';
import { messages as settingsMessages } from '../messages';
import { messages } from './messages';
import { ThresholdSection } from './threshold-section';

export function VoiceScreen() {
  const t = useMessages(messages);
  const voiceActivation = useSetting('voiceActivation');
  return (
    <Screen title={useMessages(settingsMessages).voiceAndSilence}>
      <View>
        <SettingSwitch setting="voiceActivation" title={t.voiceActivation} detail={t.voiceActivationDetail} />
        <SettingSwitch
          setting="autoPause"
          title={t.autoPause}
          detail={voiceActivation ? t.autoPauseIdle : t.autoPauseDetail}
        />
        <SettingSlider setting="autoPauseDelaySec" label={t.delay} valueText={t.seconds} />
      </View>
      <ThresholdSection />
    </Screen>
  );
}
