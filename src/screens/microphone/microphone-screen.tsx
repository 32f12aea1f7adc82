import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { MicrophoneInput, MicrophoneInputs } from '@/core/ports/audio';
import { common, errorMessages, useMessages } from '@/i18n';
import { Banner, Column, type Option, RadioGroup, Row, Screen, Section, Text } from '@/ui';
import { useMonitor } from '../settings/voice/use-monitor';
import { attempt } from '../shared/attempt';
import { useEngine, useSetting } from '../shared/engine';
import { LevelMeter } from '../shared/level-meter';
import { messages } from './messages';

const AUTOMATIC = '';

/** Android does not report a microphone that comes or goes. */
const LOOK_AGAIN_MS = 500;

function useInputs(): MicrophoneInputs | null {
  const { listInputs } = useEngine().platform.microphone;
  const [inputs, setInputs] = useState<MicrophoneInputs | null>(null);
  useEffect(() => {
    const timer = setInterval(() => void listInputs?.().then(setInputs, () => {}), LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [listInputs]);
  return inputs;
}

export function MicrophoneScreen() {
  const { settings } = useEngine();
  const t = useMessages(messages);
  const { tryAgain } = useMessages(common);
  const errors = useMessages(errorMessages);
  const { failure, restart } = useMonitor();
  const inputs = useInputs();
  const chosen = useSetting('microphoneId') ?? AUTOMATIC;

  const nameOf = (input: MicrophoneInput) => input.name ?? t.builtIn;
  const options: Option<string>[] = [
    { value: AUTOMATIC, label: t.automatic, detail: t.automaticDetail },
    ...(inputs?.choices ?? []).map((input) => ({ value: input.id, label: nameOf(input) })),
  ];
  if (!options.some(({ value }) => value === chosen)) {
    options.push({ value: chosen, label: t.absent, detail: t.absentDetail });
  }

  return (
    <Screen title={t.title}>
      {failure ? (
        <Banner tone="error" message={errors[failure]} actions={[{ label: tryAgain, onPress: restart }]} />
      ) : (
        <Column>
          {inputs?.current && <Row title={t.inUse} detail={nameOf(inputs.current)} />}
          <Level />
          <Text variant="small" color="quiet">
            {t.tryIt}
          </Text>
        </Column>
      )}
      {inputs?.choices.length === 0 && <Text color="quiet">{t.systemChooses}</Text>}
      {!!inputs?.choices.length && (
        <Section title={t.preferred}>
          <RadioGroup
            label={t.preferred}
            options={options}
            value={chosen}
            onChange={(id) => attempt(settings.update({ microphoneId: id === AUTOMATIC ? null : id }))}
          />
        </Section>
      )}
    </Screen>
  );
}

function Level() {
  const levelDb = useStore(useEngine().monitor.state, (state) => state.levelDb);
  return <LevelMeter levelDb={levelDb} thresholdDb={useSetting('thresholdDb')} />;
}
