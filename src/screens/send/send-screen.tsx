import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Preset } from '@/core/delivery/presets/preset';
import { isFinished } from '@/core/delivery/queue/job';
import { common, useMessages } from '@/i18n';
import { Button, goBack, haptic, Screen, Text } from '@/ui';
import { useDefaultPreset } from '../presets/use-presets';
import { JobRow } from '../queue/job-row';
import { attempt } from '../shared/attempt';
import { useDictation, useEngine } from '../shared/engine';
import { formatFrames } from '../shared/time';
import { FileChoices } from './file-choices';
import { DefaultPresetKey, PresetChoices } from './preset-choices';

export function SendScreen({ dictationId }: { dictationId: string }) {
  const { deliveries, platform } = useEngine();
  const words = useMessages(common);
  const dictation = useDictation(dictationId);
  const preset = useDefaultPreset();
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

  const footer = hasSent ? (
    <Button tone="primary" label={words.done} onPress={goBack} />
  ) : (
    preset && <DefaultPresetKey preset={preset} onChoose={choose} />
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
