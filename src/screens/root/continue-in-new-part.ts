import { useMessages } from '@/i18n';
import type { Action } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { recorderPath, useOpenOverList } from '../shared/routes';
import { startRecording } from '../shared/start-recording';
import { messages } from './messages';

/** Gives the action that records on in a dictation's next part. A take that is still open is saved on the way. */
export function useContinueInNewPart(): (dictationId: string, onPress?: () => void) => Action {
  const { dictations, editors } = useEngine();
  const { continueInNewPart: label } = useMessages(messages);
  const open = useOpenOverList();

  async function goOn(dictationId: string) {
    const { id } = await dictations.continueInNewPart(dictationId);
    open(recorderPath(id));
    startRecording(await editors.get(id));
  }

  return (dictationId, onPress) => ({
    label,
    onPress() {
      onPress?.();
      attempt(goOn(dictationId));
    },
  });
}
