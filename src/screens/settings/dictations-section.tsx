import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useStore } from 'zustand';
import { useFormats, useMessages } from '@/i18n';
import { Section } from '@/ui';
import { useEngine } from '../shared/engine';
import { messages as sharedMessages } from '../shared/messages';
import { LinkRow } from './controls';
import { messages } from './messages';

export function DictationsSection() {
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const format = useFormats();
  const { deleted, tags } = useStore(useEngine().library.state);
  const count = ({ length }: readonly unknown[]) => (length > 0 ? format.number(length) : undefined);

  return (
    <Section title={t.dictations}>
      <LinkRow href="/settings/details" icon={ClipboardList} title={t.defaultDetails} />
      <LinkRow href="/settings/tags" icon={Tag} title={shared.tags} value={count(tags)} />
      <LinkRow href="/settings/deleted" icon={Trash} title={t.deleted} value={count(deleted)} />
      <LinkRow href="/settings/storage" icon={HardDrive} title={t.storage} />
    </Section>
  );
}
