import Inbox from 'lucide-react-native/icons/inbox';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isActive, isFinished, type Job } from '@/core/delivery/queue/job';
import { useMessages } from '@/i18n';
import { Banner, Button, EmptyState, GUTTER, LongList, Screen, space, Text } from '@/ui';
import { attempt } from '../shared/attempt';
import { openSendSheet } from '../shared/dictation-sheet/actions';
import { useDictation, useEngine } from '../shared/engine';
import { JobRow } from './job-row';
import { messages } from './messages';

type Heading = 'thisDictation' | 'needsYou' | 'underWay' | 'finished';

const hasFailed = ({ status }: Job) => status === 'failed';
const keyOf = (item: Heading | Job) => (typeof item === 'string' ? item : item.id);

function underHeadings(jobs: readonly Job[], dictationId: string): (Heading | Job)[] {
  const others = jobs.filter((job) => job.dictationId !== dictationId);
  const groups: [Heading, Job[]][] = [
    ['thisDictation', jobs.filter((job) => job.dictationId === dictationId).reverse()],
    ['needsYou', others.filter(hasFailed)],
    ['underWay', others.filter(isActive)],
    ['finished', others.filter(isFinished).reverse()],
  ];
  return groups.flatMap(([heading, group]) => (group.length > 0 ? [heading, ...group] : []));
}

/** The deliveries of `dictationId`, whose status icon led here, come first. */
export function QueueScreen({ dictationId = '' }: { dictationId?: string }) {
  const engine = useEngine();
  const { deliveries } = engine;
  const t = useMessages(messages);
  const jobs = useStore(deliveries.state, (queue) => queue.jobs);
  const dictation = useDictation(dictationId);
  const failedIds = jobs.filter(hasFailed).map(({ id }) => id);
  const isLost = dictation?.deliveryStatus === 'failed' && !jobs.some((job) => job.dictationId === dictationId);
  const sendAgain = { label: t.sendAgain, onPress: () => attempt(openSendSheet(engine, dictationId)) };
  const retryAll = () => attempt(deliveries.retry(failedIds));

  return (
    <Screen
      title={t.title}
      scroll={false}
      footer={failedIds.length > 1 && <Button tone="primary" icon={RotateCw} label={t.retryAll} onPress={retryAll} />}
    >
      <LongList
        data={underHeadings(jobs, dictationId)}
        keyExtractor={keyOf}
        contentContainerStyle={styles.list}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text variant="heading" level={2} style={styles.spaced}>
              {t[item]}
            </Text>
          ) : (
            <JobRow job={item} />
          )
        }
        ListHeaderComponent={
          <View style={isLost && styles.spaced}>
            {isLost && <Banner tone="error" message={t.noJob(dictation.name)} actions={[sendAgain]} />}
          </View>
        }
        ListEmptyComponent={<EmptyState icon={Inbox} title={t.empty} message={t.emptyDetail} />}
        ListFooterComponent={
          <View style={styles.spaced}>
            {jobs.some(isFinished) && (
              <Button compact label={t.clearFinished} onPress={() => attempt(deliveries.clearFinished())} />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  spaced: { marginTop: space.lg },
});
