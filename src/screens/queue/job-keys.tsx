import { router } from 'expo-router';
import { useState } from 'react';
import type { Failure } from '@/core/delivery/connection';
import { canRetry, isFinished, type Job } from '@/core/delivery/queue/job';
import { common, useMessages } from '@/i18n';
import { type Action, Button, Dialog, Line } from '@/ui';
import { usePresets } from '../presets/use-presets';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { presetPath } from '../shared/routes';
import { HostKeySheet } from './host-key';
import { messages } from './messages';

/** A share sheet does not tell whether it was used, so it ends only those jobs that have no other way out. */
const DEAD_ENDS = ['no-mail-account', 'not-available-here', 'too-large'] as const;
const MENDED_IN_THE_PRESET = ['sign-in-needed', 'no-such-folder', 'no-permission', 'name-refused'] as const;

/** What can be done about a job. The most promising step comes first. */
export function JobKeys({ job }: { job: Job }) {
  const { deliveries } = useEngine();
  const t = useMessages(messages);
  const words = useMessages(common);
  const preset = usePresets().find(({ id }) => id === job.presetId);
  // A list may hand this component to another job while a question is open.
  const [question, setQuestion] = useState<{ about: 'key' | 'cancel'; jobId: string } | null>(null);
  const { id, status, lastError, isOnlyCopy } = job;
  const failed = status === 'failed';
  const newKey = failed && preset ? lastError?.hostKey : undefined;
  const asked = question?.jobId === id && question.about;
  const close = () => setQuestion(null);

  function cancel() {
    close();
    attempt(deliveries.cancel(id));
  }

  const isOneOf = (codes: readonly Failure['code'][]) => failed && codes.some((code) => code === lastError?.code);
  const waitsItsTurn = status === 'pending' && job.nextAttemptAt === null;
  const share = { label: t.shareInstead, onPress: () => attempt(deliveries.shareInstead(id)) };
  const retry = preset &&
    canRetry(job) &&
    !waitsItsTurn && { label: t.retry, onPress: () => attempt(deliveries.retry([id])) };
  const edit = preset &&
    lastError &&
    !isFinished(job) &&
    job.targetType !== 'email' && { label: t.editPreset, onPress: () => router.push(presetPath(preset.id)) };
  const keys = [
    newKey && { label: t.reviewKey, onPress: () => setQuestion({ about: 'key', jobId: id }) },
    (isOneOf(DEAD_ENDS) || (failed && (isOnlyCopy || !preset))) && share,
    ...(isOneOf(MENDED_IN_THE_PRESET) ? [edit, retry] : [retry, edit]),
    !isFinished(job) && {
      label: words.cancel,
      onPress: isOnlyCopy ? () => setQuestion({ about: 'cancel', jobId: id }) : cancel,
    },
  ].filter((key): key is Action => !!key);
  if (keys.length === 0) return null;

  return (
    <Line wrap gap="xs">
      {keys.map((key, index) => (
        <Button key={key.label} compact tone={failed && index === 0 ? 'inverse' : 'neutral'} {...key} />
      ))}
      {asked === 'key' && newKey && (
        <HostKeySheet
          known={preset?.hostKey}
          shown={newKey}
          onAccept={() => attempt(deliveries.acceptHostKey(id))}
          onClose={close}
        />
      )}
      {asked === 'cancel' && (
        <Dialog
          title={t.onlyCopyTitle}
          message={t.onlyCopy}
          actions={[{ label: t.discardForGood, tone: 'danger', onPress: cancel }]}
          onClose={close}
        />
      )}
    </Line>
  );
}
