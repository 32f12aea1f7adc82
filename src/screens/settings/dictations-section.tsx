import Trash from 'lucide-react-native/icons/trash';
import { useStore } from 'zustand';
import { useFormats, useMessages } from '@/i18n';
import { Section } from '@/ui';
import { useEngine } from '../shared/engine';
import { LinkRow } from './controls';
import { messages } from './messages';

export function DictationsSection() {
  const t = useMessages(messages);
  const format = useFormats();
  const { deleted } = useStore(useEngine().library.state);
  const count = ({ length }: readonly unknown[]) => (length > 0 ? format.number(length) : undefined);

  return (
    <Section title={t.dictations}>
      <LinkRow href="/settings/deleted" icon={Trash} title={t.deleted} value={count(deleted)} />
    </Section>
  );
}
