import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SETTING_RANGES } from '@/core/library/settings';
import { common, errorMessages, useMessages } from '@/i18n';
import { Banner, Button, Column, Section, space, Text } from '@/ui';
import { messages as recorderMessages } from '../../recorder/messages';
import { attempt } from '../../shared/attempt';
import { useEngine, useSetting } from '../../shared/engine';
import { LevelMeter } from '../../shared/level-meter';
import { LongTaskStatus, useLongTask } from '../../shared/long-task';
import { SettingSlider } from '../controls';
import { messages } from './messages';
import { useMonitor } from './use-monitor';

const decibels = (level: number) => `−${-level}\u00A0dB`;

export function ThresholdSection() {
  const { monitor, platform } = useEngine();
  const t = useMessages(messages);
  const words = useMessages(common);
  const recorder = useMessages(recorderMessages);
  const errors = useMessages(errorMessages);
  const { failure, restart } = useMonitor();
  const task = useLongTask();
  const [proposal, setProposal] = useState<number | null>(null);
  const { openSystemSettings } = platform.shell;

  function measure() {
    setProposal(null);
    task.run(async (control) => setProposal(await monitor.measureRoom(control)));
  }

  return (
    <Section title={t.sensitivity} note={t.sensitivityNote}>
      <SettingSlider setting="thresholdDb" label={t.threshold} valueText={decibels} />
      <Column>
        <LiveLevel onStart={failure ? undefined : restart} />
        {failure ? (
          <Banner
            tone="error"
            message={errors[failure]}
            actions={[
              { label: words.tryAgain, onPress: restart },
              ...(failure === 'microphone-denied' && openSystemSettings
                ? [{ label: recorder.openSystemSettings, onPress: () => attempt(openSystemSettings()) }]
                : []),
            ]}
          />
        ) : (
          <Button icon={Gauge} label={t.measure} onPress={measure} />
        )}
        <LongTaskStatus task={task} label={t.measuring} />
        {proposal !== null && <Proposal thresholdDb={proposal} onDone={() => setProposal(null)} />}
      </Column>
    </Section>
  );
}

/** On the slider's own scale, so that the meter's marker stands under the knob. */
function LiveLevel({ onStart }: { onStart?: () => void }) {
  const t = useMessages(messages);
  const levelDb = useStore(useEngine().monitor.state, (state) => state.levelDb);
  const thresholdDb = useSetting('thresholdDb');
  return (
    <Column gap="xs">
      <Column style={styles.underKnob}>
        <LevelMeter levelDb={levelDb} thresholdDb={thresholdDb} range={SETTING_RANGES.thresholdDb} />
      </Column>
      <Text variant="small" color="quiet">
        {levelDb === null ? t.microphoneOff : levelDb >= thresholdDb ? t.speech : t.silence}
      </Text>
      {levelDb === null && onStart && <Button compact label={t.listen} onPress={onStart} />}
    </Column>
  );
}

function Proposal({ thresholdDb, onDone }: { thresholdDb: number; onDone(): void }) {
  const { settings } = useEngine();
  const t = useMessages(messages);
  if (thresholdDb >= SETTING_RANGES.thresholdDb.max) {
    return <Banner tone="warning" message={t.tooLoud} onDismiss={onDone} />;
  }
  const level = decibels(thresholdDb);
  const accept = () => attempt(settings.update({ thresholdDb }).then(onDone));
  return <Banner message={t.proposal(level)} actions={[{ label: t.use(level), onPress: accept }]} onDismiss={onDone} />;
}

const styles = StyleSheet.create({ underKnob: { paddingHorizontal: space.sm } });
