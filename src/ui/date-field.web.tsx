import { useState } from 'react';
import type { DateFieldProps } from './date-field-props';
import { Column } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, space } from './tokens';
import { typography } from './typography';

const toDay = (text: string) => (text ? new Date(`${text}T00:00`).getTime() : undefined);
const toText = (day: number | undefined) =>
  day === undefined ? '' : new Date(day - new Date(day).getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

export function DateField({ label, value, onChange }: DateFieldProps) {
  const colors = useColors();
  const { fontFamily, fontSize } = typography('body').style;
  // A year passes through 0002 and 0020 while it is typed, and those must not be written back changed.
  const [typed, setTyped] = useState('');

  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <input
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={toDay(typed) === value ? typed : toText(value)}
        onChange={({ target }) => {
          setTyped(target.value);
          onChange(toDay(target.value));
        }}
        style={{
          boxSizing: 'border-box',
          minHeight: 48,
          padding: `0 ${space.md}px`,
          border: 0,
          borderBottom: `1px solid ${colors.faint}`,
          borderRadius: RADIUS,
          background: colors.panel,
          color: colors.ink,
          fontFamily,
          fontSize,
        }}
      />
    </Column>
  );
}
