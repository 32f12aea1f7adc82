import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import type { Editor } from '@/core/editing/editor';
import { useFormats, useMessages } from '@/i18n';
import { Segmented, Sheet } from '@/ui';
import { LISTENING_SPEEDS } from '@/core/editing/transport';
import { attempt } from '../shared/attempt';
import { useSetting } from '../shared/engine';
import { messages } from './messages';
import { ToolKey } from './tool-key';

export function SpeedKey({ editor, disabled }: { editor: Editor; disabled: boolean }) {
  const t = useMessages(messages);
  const format = useFormats();
  const speed = useSetting('playbackSpeed');
  const [choosing, setChoosing] = useState(false);
  const labelOf = (value: number) => `${format.number(value)}×`;

  function choose(value: number) {
    setChoosing(false);
    attempt(editor.transport.setSpeed(value));
  }

  return (
    <>
      <ToolKey
        icon={Gauge}
        label={speed === 1 ? t.speedShort : labelOf(speed)}
        aria-label={`${t.speed} ${labelOf(speed)}`}
        tone={speed === 1 ? 'plain' : 'neutral'}
        disabled={disabled}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t.speed} onClose={() => setChoosing(false)}>
          <Segmented
            label={t.speed}
            options={LISTENING_SPEEDS.map((value) => ({ value, label: labelOf(value) }))}
            value={speed}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}
