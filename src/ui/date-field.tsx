import DateTimePicker from '@react-native-community/datetimepicker';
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
  const [picking, setPicking] = useState<Date | null>(null);

  return (
    <View>
      <Row
        icon={Calendar}
        title={label}
        value={value === undefined ? undefined : format.date(value)}
        aria-expanded={picking !== null}
        onPress={() => setPicking(picking ? null : new Date(value ?? Date.now()))}
        trailing={
          value !== undefined && <IconButton label={t.clear(label)} icon={X} onPress={() => onChange(undefined)} />
        }
      />
      {picking && (
        <DateTimePicker
          mode="date"
          value={picking}
          {...(Platform.OS === 'ios' && {
            display: 'inline',
            locale: language,
            themeVariant: scheme,
            accentColor: info,
          })}
          onValueChange={(_event, day) => {
            setPicking(null);
            onChange(day.setHours(0, 0, 0, 0));
          }}
          onDismiss={() => setPicking(null)}
        />
      )}
    </View>
  );
}
