import { Redirect } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { Preset } from '@/core/delivery/presets/preset';
import { useMessages } from '@/i18n';
import { Button, goBack, Screen } from '@/ui';
import { useDefaultPreset } from '../presets/use-presets';
import { useSingleAttempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { sendAndTell, useChosen } from './actions';
import { messages } from './messages';
import { PresetChoices } from './preset-choices';

/** The Send Sheet for a selection. The list's status icons show how each dictation fares. */
export function SendSeveralScreen() {
  const engine = useEngine();
  const t = useMessages(messages);
  const { ids, onSent } = useChosen();
  const preset = useDefaultPreset();
  const attempt = useSingleAttempt();
  if (ids.length === 0) return <Redirect href="/" />;

  async function send(chosen: Preset) {
    await sendAndTell(engine, ids, chosen);
    onSent();
    goBack();
  }
  const choose = (chosen: Preset) => attempt(() => send(chosen));

  return (
    <Screen
      title={t.several(ids.length)}
      footer={
        preset && <Button tone="primary" icon={Send} label={t.sendTo(preset.name)} onPress={() => choose(preset)} />
      }
    >
      <PresetChoices onChoose={choose} />
    </Screen>
  );
}
