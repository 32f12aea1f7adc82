import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import type { Engine } from '@/core/engine';
import { common, useMessages } from '@/i18n';
import { Row } from '@/ui';
import { useDefaultPreset } from '../presets/use-presets';
import { openSendSheet } from '../shared/dictation-sheet/actions';
import { sendWithDefault } from './actions';
import { messages } from './messages';

interface SendRowsProps {
  /** Turns an action on the menu's dictation into a row's handler. */
  handler(action: (engine: Engine, dictationId: string) => Promise<void>): () => void;
}

/** For a dictation's menu. The first row does what the swipe does. */
export function SendRows({ handler }: SendRowsProps) {
  const t = useMessages(messages);
  const { send } = useMessages(common);
  const preset = useDefaultPreset();
  return (
    <>
      <Row icon={Send} title={preset ? t.sendTo(preset.name) : send} onPress={handler(sendWithDefault)} />
      {preset && <Row icon={Share} title={t.otherWays} onPress={handler(openSendSheet)} />}
    </>
  );
}
