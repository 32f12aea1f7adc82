import { type ComponentRef, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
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
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const queuing = useRef(false);
  const [openedAt] = useState(() => platform.clock.now());
  const [hasSent, setSent] = useState(false);
  const jobs = useStore(deliveries.state, (queue) => queue.jobs).filter(
    (job) => job.dictationId === dictationId && (!isFinished(job) || (job.finishedAt ?? 0) >= openedAt),
  );

  async function send({ id }: Preset) {
    // A double tap sends once.
    if (queuing.current) return;
    queuing.current = true;
    await deliveries.send([dictationId], id).finally(() => (queuing.current = false));
    haptic('tick');
    setSent(true);
    scroll.current?.scrollTo({ y: 0, animated: false });
  }
  const choose = (chosen: Preset) => attempt(send(chosen));

  const footer = hasSent ? (
    <Button tone="primary" label={words.done} onPress={goBack} />
  ) : (
    preset && <DefaultPresetKey preset={preset} onChoose={choose} />
  );

  return (
    <Screen title={words.send} scrollRef={scroll} footer={footer}>
      {dictation && (
        <Text color="quiet" numberOfLines={2}>
          {formatFrames(dictation.frames)} · {dictation.name}
        </Text>
      )}
      {jobs.length > 0 && (
        <View>
          {jobs.map((job) => (
            <JobRow key={job.id} job={job} inSendSheet />
          ))}
        </View>
      )}
      <PresetChoices onChoose={choose} />
      <FileChoices dictationId={dictationId} />
    </Screen>
  );
}
