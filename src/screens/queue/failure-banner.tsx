import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Job } from '@/core/delivery/queue/job';
import { useLanguage, useMessages } from '@/i18n';
import { Banner, haptic } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { PRESETS_PATH, QUEUE_PATH } from '../shared/routes';
import { explain } from './failures';
import { messages } from './messages';

/** A job that fails again after a retry is news again. */
const failureKey = ({ id, finishedAt }: Job) => `${id} ${finishedAt}`;

/**
 * A banner for deliveries that have failed for good, or null. It waits for the end of a take, and is back at the next
 * launch for as long as the failures stand.
 */
export function useFailureBanner() {
  const { deliveries, recorder } = useEngine();
  const t = useMessages(messages);
  const language = useLanguage();
  const pathname = usePathname();
  const jobs = useStore(deliveries.state, (queue) => queue.jobs);
  const isRecording = useStore(recorder.state, ({ status }) => status !== 'idle');
  const [seen, setSeen] = useState<ReadonlySet<string>>(new Set());
  useEffect(
    () => deliveries.onFailed(() => recorder.state.getState().status === 'idle' && haptic('error')),
    [deliveries, recorder],
  );

  const failed = jobs.filter(({ status }) => status === 'failed');
  const news = failed.filter((job) => !seen.has(failureKey(job)));
  const [first] = news;
  const dismiss = () => setSeen(new Set(failed.map(failureKey)));
  if (first && pathname === QUEUE_PATH) dismiss();
  if (!first || isRecording || pathname.endsWith('/send') || pathname.startsWith(PRESETS_PATH)) return null;

  const openQueue = { label: t.openQueue, onPress: () => router.navigate(QUEUE_PATH) };
  if (news.length > 1 || !first.lastError) {
    return <Banner tone="error" message={t.severalFailed(news.length)} actions={[openQueue]} onDismiss={dismiss} />;
  }
  const why = explain(first.lastError, language);
  const share = { label: t.shareInstead, onPress: () => attempt(deliveries.shareInstead(first.id)) };
  return (
    <Banner
      tone="error"
      title={t.notSent(first.facts.name)}
      message={why.title ?? why.message}
      actions={first.lastError.code === 'no-mail-account' ? [share, openQueue] : [openQueue]}
      onDismiss={dismiss}
    />
  );
}
