import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { defaultName } from '@/core/library/names';
import { useMessages } from '@/i18n';
import { Button } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { messages as sharedMessages } from '../shared/messages';
import { messages } from './messages';

export function NewDictationKey({ onCreated }: { onCreated(id: string): void }) {
  const { dictations } = useEngine();
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const creating = useRef(false);

  async function create() {
    // A double tap makes one dictation.
    if (creating.current) return;
    creating.current = true;
    const { id } = await dictations
      .create(defaultName(shared.dictation, Date.now()))
      .finally(() => (creating.current = false));
    onCreated(id);
  }

  return <Button tone="primary" icon={Plus} label={t.newDictation} onPress={() => attempt(create())} />;
}
