import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { common, useFormats, useLanguage, useMessages } from '@/i18n';
import { IconButton } from './button';
import type { DateFieldProps } from './date-field-props';
import { Row } from './row';
import { useColors, useScheme } from './theme';

export function DateField({ label, value, onChange }: DateFieldProps) {
  const t = useMessages(common);
  const format = useFormats();
  const language = useLanguage();
  const scheme = useScheme();
  const { info } = useColors();
  const [isOpen, setOpen] = useState(false);
  const showsCalendar = isOpen && value !== undefined;
  const choose = (day: Date) => onChange(day.setHours(0, 0, 0, 0));
  const onValueChange = (_event: unknown, day: Date) => choose(day);

  function toggle(): void {
    const day = new Date(value ?? Date.now());
    // As a component, Android's dialog goes back to its first day whenever this renders.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ mode: 'date', value: day, onValueChange });
    // iOS reports no tap on the day that is already marked, so that day has to be the value.
    choose(day);
    setOpen(!showsCalendar);
  }

  return (
    <View>
      <Row
        icon={Calendar}
        title={label}
        value={value === undefined ? undefined : format.date(value)}
        aria-expanded={showsCalendar}
        onPress={toggle}
        trailing={
          value !== undefined && <IconButton label={t.clear(label)} icon={X} onPress={() => onChange(undefined)} />
        }
      />
      {showsCalendar && (
        <DateTimePicker
          mode="date"
          value={new Date(value)}
          display="inline"
          locale={language}
          themeVariant={scheme}
          accentColor={info}
          onValueChange={onValueChange}
        />
      )}
    </View>
  );
}
