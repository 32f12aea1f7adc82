import { router } from 'expo-router';
import { create } from 'zustand';
import type { Preset } from '@/core/delivery/presets/preset';
import type { Engine } from '@/core/engine';
import { translate } from '@/i18n';
import { haptic, showToast } from '@/ui';
import { messages as queueMessages } from '../queue/messages';
import { openSendSheet } from '../shared/dictation-sheet/actions';
import { QUEUE_PATH } from '../shared/routes';
import { messages } from './messages';

/** What `/send` is about. A selection can be too long for an address. */
export const useChosen = create(() => ({ ids: [] as readonly string[], onSent: () => {} }));

/** Queues the dictations, and says so in a toast. */
export async function sendAndTell({ deliveries, platform }: Engine, ids: readonly string[], preset: Preset) {
  const t = translate(messages);
  const { length: queued } = await deliveries.send(ids, preset.id);
  const mustAttach = preset.targetType === 'email' && !platform.mail.attaches;
  const news = mustAttach ? translate(queueMessages).attachIt : t.queued(queued, preset.name);
  haptic('tick');
  showToast(queued < ids.length ? `${news} ${t.leftOut(ids.length - queued)}` : news, {
    action: { label: t.show, onPress: () => router.navigate(QUEUE_PATH) },
  });
}

/** Without a default preset, the Send Sheet asks for one. */
export function sendWithDefault(engine: Engine, dictationId: string): Promise<void> {
  const preset = engine.presets.default;
  return preset ? sendAndTell(engine, [dictationId], preset) : openSendSheet(engine, dictationId);
}

export function openSendSheetForSeveral(ids: readonly string[], onSent: () => void): void {
  useChosen.setState({ ids, onSent });
  router.navigate('/send');
}
