import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isFinished, isRunning, isUrgent, type Job } from '@/core/delivery/queue/job';
import { MAX_ATTEMPTS } from '@/core/delivery/queue/retry-rules';
import { useFormats, useLanguage, useMessages } from '@/i18n';
import { Badge, Column, Icon, Line, makeStyles, Progress, space, Text, useAnnouncement } from '@/ui';
import { useEngine } from '../shared/engine';
import { messages as detailMessages } from '../shared/job-details/messages';
import { explain } from './failures';
import { JobKeys } from './job-keys';
import { messages } from './messages';
import { SIGNS, stateOfJob } from './states';

interface JobRowProps {
  job: Job;
  /** On the dictation's own screen: the preset is the title, and a screen reader tells of each step. */
  inSendSheet?: boolean;
}

const lettersOf = (name: string) => name.replace(/\W/g, '');

/** A file that is simply named after its dictation is not worth a line. */
const saysMore = (fileName: string, { facts, format }: Job) => lettersOf(fileName) !== lettersOf(facts.name + format);

/** One delivery: how far it is, what happened, and what to do. */
export const JobRow = memo(function JobRow({ job, inSendSheet }: JobRowProps) {
  const styles = useStyles();
  const { deliveries, platform } = useEngine();
  const t = useMessages(messages);
  const { urgent } = useMessages(detailMessages);
  const format = useFormats();
  const language = useLanguage();
  const online = useStore(deliveries.state, (queue) => queue.online);
  const fraction = useStore(deliveries.progress, (all) => all[job.id] ?? 0);
  const state = stateOfJob(job, online);
  const announcement = useAnnouncement(inSendSheet ? t[state] : null);
  const failure = (state === 'failed' || state === 'pending') && job.lastError;
  const why = failure ? explain(failure, language) : null;
  const notes = [
    why?.message,
    state === 'offline' && t.offlineDetail,
    state === 'pending' &&
      job.nextAttemptAt !== null &&
      t.nextAttempt(format.time(job.nextAttemptAt), job.attempts + 1, MAX_ATTEMPTS),
    state === 'handed-over' && !platform.mail.attaches && t.attachIt,
    state === 'sent' && job.targetType === 'icloud' && t.iCloudLater,
  ].filter(Boolean);
  const time = format.dateTime(job.finishedAt ?? job.createdAt).replace(/ /g, '\u00A0');
  const facts = (
    <Text variant="small" color="quiet">
      {inSendSheet ? time : `${job.presetName}\u00A0· ${time}`}
    </Text>
  );
  const fileName = job.receipt?.remoteName ?? job.fileName;

  return (
    <View testID="job-row" style={styles.row}>
      <Icon {...SIGNS[state]} />
      <Column gap="sm" style={styles.words}>
        <Column gap="xs">
          <Text variant="strong" numberOfLines={3}>
            {inSendSheet ? job.presetName : job.facts.name}
          </Text>
          <View {...(inSendSheet && announcement)}>
            {isRunning(job) ? (
              <Progress label={t[state]} fraction={fraction} />
            ) : (
              <Line wrap style={styles.status}>
                <Text variant="label" color={SIGNS[state].color}>
                  {why?.title ? `${t[state]}: ${why.title}` : t[state]}
                </Text>
                {isUrgent(job) && !isFinished(job) && <Badge tone="primary" label={urgent} />}
                {facts}
              </Line>
            )}
          </View>
          {isRunning(job) && facts}
          {notes.length > 0 && <Text variant="small">{notes.join(' ')}</Text>}
          {(inSendSheet || saysMore(fileName, job)) && (
            <Text variant="small" color="quiet">
              {fileName}
            </Text>
          )}
          {failure && failure.detail !== failure.code && (
            <Text selectable variant="small" color="quiet">
              {t.technical(failure.detail)}
            </Text>
          )}
        </Column>
        <JobKeys job={job} />
      </Column>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  words: { flex: 1 },
  status: { rowGap: space.xs },
}));
