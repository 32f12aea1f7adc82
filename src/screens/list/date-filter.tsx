import Calendar from 'lucide-react-native/icons/calendar';
import type { Filter } from '@/core/library/search';
import { common, useFormats, useMessages } from '@/i18n';
import { Button, Chip, Column, DateField, FieldError, Line, Sheet } from '@/ui';
import { showFilter, useListState } from './list-state';
import { messages } from './messages';

type Period = Pick<Filter, 'from' | 'to'>;

interface DateFilterProps extends Period {
  onChange(period: Period): void;
}

/** Counted on the calendar, because the days on which clocks change are not 24 hours long. */
function startOfDay(time: number, daysLater: number): number {
  const day = new Date(time);
  day.setDate(day.getDate() + daysLater);
  return day.setHours(0, 0, 0, 0);
}

const lastDays = (days: number): Period => ({ from: startOfDay(Date.now(), 1 - days), to: startOfDay(Date.now(), 1) });

export function DateFilter({ from, to, onChange }: DateFilterProps) {
  const t = useMessages(messages);
  const { done } = useMessages(common);
  const format = useFormats();
  const open = useListState(({ openFilter }) => openFilter === 'date');
  const close = () => showFilter(null);
  const choose = (period: Period) => {
    onChange(period);
    close();
  };

  const lastDay = to === undefined ? undefined : startOfDay(to, -1);
  const [first, last] = [from, lastDay].map((day) => (day === undefined ? undefined : format.date(day)));
  const period =
    first && last ? [...new Set([first, last])].join(' – ') : first ? t.since(first) : last && t.upTo(last);

  return (
    <>
      <Chip
        icon={Calendar}
        label={period ?? t.date}
        aria-label={period && `${t.date}: ${period}`}
        tone={period ? 'primary' : 'neutral'}
        onPress={() => showFilter('date')}
      />
      {open && (
        <Sheet title={t.date} onClose={close} footer={<Button tone="primary" label={done} onPress={close} />}>
          <Line wrap gap="xs">
            <Chip label={t.today} onPress={() => choose(lastDays(1))} />
            <Chip label={t.lastDays(7)} onPress={() => choose(lastDays(7))} />
            <Chip label={t.lastDays(30)} onPress={() => choose(lastDays(30))} />
            <Chip label={t.anyDate} onPress={() => choose({ from: undefined, to: undefined })} />
          </Line>
          <Column>
            <DateField label={t.from} value={from} onChange={(day) => onChange({ from: day, to })} />
            <DateField
              label={t.until}
              value={lastDay}
              onChange={(day) => onChange({ from, to: day === undefined ? undefined : startOfDay(day, 1) })}
            />
            {from !== undefined && to !== undefined && to <= from && <FieldError message={t.endBeforeStart} />}
          </Column>
        </Sheet>
      )}
    </>
  );
}
