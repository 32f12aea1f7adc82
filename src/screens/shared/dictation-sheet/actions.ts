import { router } from 'expo-router';
import type { Engine } from '@/core/engine';
import { defaultName } from '@/core/library/names';
import { translate } from '@/i18n';
import { showToast } from '@/ui';
import { messages } from '../messages';
import { recorderPath } from '../routes';

export const newDictation = ({ dictations, platform }: Engine) =>
  dictations.create(defaultName(translate(messages).dictation, platform.clock.now()));

export async function duplicate({ dictations }: Engine, dictationId: string): Promise<void> {
  const { name } = await dictations.duplicate(dictationId);
  showToast(translate(messages).duplicated(name));
}

/** Sending closes an open take. */
export async function openSendSheet({ dictations }: Engine, dictationId: string): Promise<void> {
  await dictations.closeTakes([dictationId]);
  router.push(`${recorderPath(dictationId)}/send`);
}
