import Constants from 'expo-constants';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import {
  type AreaResult,
  areasOf,
  type CheckArea,
  checkDevice,
  firstErrorOf,
  reportOf,
} from '@/core/device-check/device-check';
import { errorMessages, useFormats, useMessages } from '@/i18n';
import { Banner, Button, Column, Icon, Row, Screen, Text } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { LongTaskStatus, useLongTask } from '../shared/long-task';
import { messages } from './messages';

export function DeviceCheckScreen() {
  const engine = useEngine();
  const t = useMessages(messages);
  const task = useLongTask();
  const [results, setResults] = useState<AreaResult[]>([]);
  const { checkBench: bench, clock } = engine.platform;
  if (!bench) return null;

  const areas = areasOf(bench);
  const idle = task.fraction === null;
  const finished = idle && results.length === areas.length;
  const failures = results.filter(firstErrorOf).length;

  const check = () => {
    setResults([]);
    task.run((control) => checkDevice(engine, bench, (result) => setResults((all) => [...all, result]), control));
  };

  const share = async () => {
    const { name, version } = Constants.expoConfig ?? {};
    const report = reportOf([`${name} ${version}`, bench.system, new Date(clock.now()).toISOString()], results);
    await engine.exporter.shareBytes(new TextEncoder().encode(report), `${t.reportName}.txt`, 'text/plain');
  };

  const footer = (
    <Column gap="xs">
      <LongTaskStatus task={task} label={t.checking} />
      {finished && <Button tone="primary" icon={Share} label={t.share} onPress={() => attempt(share())} />}
      {idle && !finished && <Button tone="primary" label={t.start} onPress={check} />}
    </Column>
  );

  return (
    <Screen title={t.title} footer={footer}>
      {finished ? (
        <Banner
          tone={failures > 0 ? 'error' : 'success'}
          message={failures > 0 ? t.someFail(failures) : t.allWork}
          actions={[{ label: t.again, onPress: check }]}
        />
      ) : (
        <Text color="quiet">{t.intro}</Text>
      )}
      <View>
        {areas.map((area) => (
          <AreaRow key={area} area={area} result={results.find((result) => result.area === area)} />
        ))}
      </View>
    </Screen>
  );
}

function AreaRow({ area, result }: { area: CheckArea; result?: AreaResult }) {
  const t = useMessages(messages);
  const errors = useMessages(errorMessages);
  const format = useFormats();
  if (!result) return <Row title={t[area]} indicator={<Icon glyph={CircleDashed} color="faint" />} />;

  const error = firstErrorOf(result);
  const cause = error && error.code !== 'unexpected' ? errors[error.code] : undefined;
  return (
    <Row
      title={t[area]}
      detail={result.load === undefined ? cause : t.load(format.percent(result.load))}
      value={error ? t.fails : t.works}
      indicator={<Icon glyph={error ? CircleX : CircleCheck} color={error ? 'danger' : 'done'} />}
    />
  );
}
