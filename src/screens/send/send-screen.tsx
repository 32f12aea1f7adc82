import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Preset } from '@/core/delivery/presets/preset';
import { isFinished } from '@/core/delivery/queue/job';
import { common, useMessages } from '@/i18n';
import { Button, haptic, Screen, Text } from '@/ui';
import { useDefaultPreset } from '../presets/use-presets';
import { JobRow } from '../queue/job-row';
import { attempt } from '../shared/attempt';
import { useDictation, useEngine } from '../shared/engine';
import { useOpenOverList } from '../shared/routes';
import { formatFrames } from '../shared/time';
import { FileChoices } from './file-choices';
import { messages } from './messages';
import { PresetChoices } from './preset-choices';

export function SendScreen({ dictationId }: { dictationId: string }) {
  const { deliveries, platform } = useEngine();
  const t = useMessages(messages);
  const words = useMessages(common);
  const dictation = useDictation(dictationId);
  const preset = useDefaultPreset();
  const open = useOpenOverList();
  const [openedAt] = useState(() => platform.clock.now());
  const [hasSent, setSent] = useState(false);
  const jobs = useStore(deliveries.state, (queue) => queue.jobs).filter(
    (job) => job.dictationId === dictationId && (!isFinished(job) || (job.finishedAt ?? 0) >= openedAt),
  );

  async function send({ id }: Preset) {
    await deliveries.send([dictationId], id);
    haptic('tick');
    setSent(true);
  }
  const choose = (chosen: Preset) => attempt(send(chosen));

  // One button in both cases, so that it keeps the focus. The list has its key for the next dictation in this place.
  const footer = hasSent ? (
    <Button tone="primary" label={words.done} onPress={() => open('/')} />
  ) : (
    preset && <Button tone="primary" icon={Send} label={t.sendTo(preset.name)} onPress={() => choose(preset)} />
  );

  return (
    <Screen title={words.send} footer={footer}>
      {dictation && (
        <Text color="quiet" numberOfLines={2}>
          {formatFrames(dictation.frames)} · {dictation.name}
        </Text>
      )}
      <PresetChoices dictation={dictation} onChoose={choose} />
      {/* Below the presets, which must not move under a thumb that is on its way to a second one. */}
      {jobs.length > 0 && (
        <View>
          {jobs.map((job) => (
            <JobRow key={job.id} job={job} inSendSheet />
          ))}
        </View>
      )}
      <FileChoices dictationId={dictationId} />
    </Screen>
  );
}
