import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import { useStore } from 'zustand';
import { isActive } from '@/core/delivery/queue/job';
import { useFormats, useMessages } from '@/i18n';
import { Section } from '@/ui';
import { messages as queueMessages } from '../queue/messages';
import { LinkRow } from '../settings/controls';
import { useEngine } from '../shared/engine';
import { PRESETS_PATH, QUEUE_PATH } from '../shared/routes';
import { messages } from './messages';
import { usePresets } from './use-presets';

/** The rows in Settings. */
export function DeliverySection() {
  const t = useMessages(messages);
  const queue = useMessages(queueMessages);
  const { number } = useFormats();
  const presets = usePresets().length;
  const jobs = useStore(useEngine().deliveries.state, (state) => state.jobs);
  const failed = jobs.filter(({ status }) => status === 'failed').length;
  const waiting = jobs.filter(isActive).length;
  const news = [failed > 0 && queue.countFailed(number(failed)), waiting > 0 && queue.countWaiting(number(waiting))];

  return (
    <Section title={t.delivery}>
      <LinkRow href={PRESETS_PATH} icon={Send} title={t.title} value={presets > 0 ? number(presets) : undefined} />
      <LinkRow href={QUEUE_PATH} icon={Inbox} title={queue.title} detail={news.filter(Boolean).join(' · ')} />
    </Section>
  );
}
