import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Ear from 'lucide-react-native/icons/ear';
import Wind from 'lucide-react-native/icons/wind';
import { MODES, QUALITIES } from '@/core/library/settings';
import { useMessages } from '@/i18n';
import { Section } from '@/ui';
import { ControlsRow } from '../recorder/controls-settings/controls-screen';
import { MicrophoneRow } from '../microphone/microphone-row';
import { messages as recorderMessages } from '../recorder/messages';
import { useSetting } from '../shared/engine';
import { LinkRow, SettingChoice, SettingSwitch } from './controls';
import { messages } from './messages';

export function RecordingSection() {
  const t = useMessages(messages);
  const modes = useMessages(recorderMessages);
  const voiceActivation = useSetting('voiceActivation');
  const autoPause = useSetting('autoPause');

  return (
    <Section title={t.recording} first>
      <SettingChoice
        setting="quality"
        icon={AudioWaveform}
        title={t.quality}
        options={QUALITIES.map((value) => ({ value, label: t[value], detail: t[`${value}Detail`] }))}
      />
      <SettingChoice
        setting="defaultMode"
        icon={BetweenHorizontalStart}
        title={t.defaultMode}
        options={MODES.map((value) => ({ value, label: modes[value], detail: t[`${value}Detail`] }))}
      />
      <MicrophoneRow />
      <SettingSwitch setting="noiseReduction" icon={Wind} title={t.noiseReduction} />
      <LinkRow
        href="/settings/voice"
        icon={Ear}
        title={t.voiceAndSilence}
        detail={voiceActivation ? t.voiceActivationOn : autoPause ? t.autoPauseOn : t.voiceAndSilenceOff}
      />
      <ControlsRow />
    </Section>
  );
}
