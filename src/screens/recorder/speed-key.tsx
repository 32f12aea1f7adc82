import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import { useFormats, useMessages } from '@/i18n';
import { Chip, Segmented, Sheet } from '@/ui';
import { useActivity } from '../shared/activity';
import { attempt } from '../shared/attempt';
import { useEngine, useSetting } from '../shared/engine';
import { messages } from './messages';

const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 2];

export function SpeedKey({ editor, style }: { editor: Editor; style: ViewStyle }) {
  const { settings } = useEngine();
  const t = useMessages(messages);
  const format = useFormats();
  const speed = useSetting('playbackSpeed');
  const { playing } = useActivity(editor.dictationId);
  const [choosing, setChoosing] = useState(false);
  const labelOf = (value: number) => `${format.number(value)}×`;

  async function choose(playbackSpeed: number) {
    setChoosing(false);
    await settings.update({ playbackSpeed });
    if (playing?.kind === 'listen') await editor.transport.play();
  }

  return (
    <>
      <Chip
        icon={Gauge}
        label={labelOf(speed)}
        aria-label={`${t.speed} ${labelOf(speed)}`}
        style={style}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t.speed} onClose={() => setChoosing(false)}>
          <Segmented
            label={t.speed}
            options={SPEEDS.map((value) => ({ value, label: labelOf(value) }))}
            value={speed}
            onChange={(value) => attempt(choose(value))}
          />
        </Sheet>
      )}
    </>
  );
}
