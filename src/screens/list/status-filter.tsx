import Send from 'lucide-react-native/icons/send';
import type { Filter } from '@/core/library/search';
import { useMessages } from '@/i18n';
import { Chip, RadioGroup, Sheet } from '@/ui';
import { showFilter, useListState } from './list-state';
import { messages } from './messages';

type Choice = Pick<Filter, 'delivery'>;

export function StatusFilter({ delivery, onChange }: Choice & { onChange(choice: Choice): void }) {
  const t = useMessages(messages);
  const open = useListState(({ openFilter }) => openFilter === 'status');
  return (
    <>
      <Chip
        icon={Send}
        label={delivery ? t[delivery] : t.status}
        aria-label={delivery && `${t.status}: ${t[delivery]}`}
        tone={delivery ? 'primary' : 'neutral'}
        onPress={() => showFilter('status')}
      />
      {open && (
        <Sheet flush title={t.status} onClose={() => showFilter(null)}>
          <RadioGroup
            label={t.status}
            value={delivery ?? 'any'}
            options={[
              { value: 'any', label: t.anyStatus },
              { value: 'unsent', label: t.unsent, detail: t.unsentDetail },
              ...(['queued', 'failed', 'sent'] as const).map((value) => ({ value, label: t[value] })),
            ]}
            onChange={(value) => {
              showFilter(null);
              onChange({ delivery: value === 'any' ? undefined : value });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
