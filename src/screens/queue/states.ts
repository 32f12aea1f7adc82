import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Upload from 'lucide-react-native/icons/upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { isActive, isRunning, type Job } from '@/core/delivery/queue/job';
import type { QueueState } from '@/core/delivery/queue/job-list';
import type { Dictation } from '@/core/library/dictation';
import { isSentAsItIs } from '@/core/library/search';
import type { ColorName, Glyph } from '@/ui';

/** Each state's sign. Its word is the message of the same name. Only what has surely arrived is green. */
export const SIGNS = {
  queued: { glyph: Clock, color: 'info' },
  pending: { glyph: Clock, color: 'info' },
  offline: { glyph: WifiOff, color: 'info' },
  rendering: { glyph: Upload, color: 'info' },
  uploading: { glyph: Upload, color: 'info' },
  sent: { glyph: CircleCheck, color: 'done' },
  'handed-over': { glyph: Mail, color: 'ink' },
  shared: { glyph: Share, color: 'ink' },
  'saved-locally': { glyph: Smartphone, color: 'ink' },
  changed: { glyph: FilePen, color: 'ink' },
  failed: { glyph: CircleAlert, color: 'danger' },
  cancelled: { glyph: CircleSlash, color: 'quiet' },
} satisfies Record<string, { glyph: Glyph; color: ColorName }>;

type State = keyof typeof SIGNS;

export function stateOfJob({ status, outcome, needsNetwork, targetType }: Job, online: boolean): State {
  if (status === 'pending' && needsNetwork && !online) return 'offline';
  if (status !== 'done') return status;
  return outcome === 'handed-over' && targetType !== 'email' ? 'shared' : (outcome ?? 'sent');
}

/** How the dictation last fared with one preset, as far as the queue still tells. */
export function stateAtPreset(
  { id, version, sentVersion }: Dictation,
  presetId: string,
  { jobs, online }: QueueState,
): State | undefined {
  const last = jobs
    .filter((job) => job.dictationId === id && job.presetId === presetId && job.status !== 'cancelled')
    .pop();
  if (last?.status === 'done' && (last.version !== version || sentVersion === null)) return 'changed';
  return last && stateOfJob(last, online);
}

/** "On its way" would be a false comfort while the network or the server holds a dictation up. */
function stateInQueue({ id }: Dictation, { jobs, online }: QueueState): State {
  const active = jobs.filter((job) => job.dictationId === id && isActive(job));
  if (active.some(isRunning)) return 'queued';
  if (active.some((job) => stateOfJob(job, online) === 'offline')) return 'offline';
  return active.some(({ lastError }) => lastError) ? 'pending' : 'queued';
}

export function stateOfDictation(dictation: Dictation, queue: QueueState): State | null {
  const { deliveryStatus: status } = dictation;
  if (status === 'none') return null;
  if (status === 'queued') return stateInQueue(dictation, queue);
  if (status === 'failed') return status;
  if (!isSentAsItIs(dictation)) return 'changed';
  if (status !== 'handed-over') return status;
  const last = queue.jobs.filter((job) => job.dictationId === dictation.id && job.outcome === status).pop();
  return last ? stateOfJob(last, true) : status;
}
