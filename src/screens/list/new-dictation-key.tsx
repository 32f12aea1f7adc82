import Plus from 'lucide-react-native/icons/plus';
import { useMessages } from '@/i18n';
import { Button } from '@/ui';
import { useSingleAttempt } from '../shared/attempt';
import { newDictation } from '../shared/dictation-sheet/actions';
import { useEngine } from '../shared/engine';
import { messages } from './messages';

export function NewDictationKey({ onCreated }: { onCreated(id: string): void }) {
  const engine = useEngine();
  const t = useMessages(messages);
  const attempt = useSingleAttempt();
  const create = async () => onCreated((await newDictation(engine)).id);
  return <Button tone="primary" icon={Plus} label={t.newDictation} onPress={() => attempt(create)} />;
}
