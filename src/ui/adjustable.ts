import { Platform, type ViewProps } from 'react-native';

interface Adjustable {
  label: string;
  value: number;
  max: number;
  valueText: string;
  /** One press of an arrow key, or one flick with a screen reader. Page Up and Page Down go ten times as far. */
  step: number;
  /** Asked at the moment of a change, because a value that moves by itself is shown only now and then. */
  current?: () => number;
  onChange(value: number): void;
}

const STEPS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  Home: -Infinity,
  End: Infinity,
};

/** Props that make a drawn view a slider for keyboards and screen readers. */
export function adjustable({ label, value, max, valueText, step, current, onChange }: Adjustable): ViewProps {
  const move = (steps: number) => onChange(Math.max(0, Math.min(max, (current?.() ?? value) + steps * step)));
  return {
    accessible: true,
    // iOS makes a view adjustable only under this older name of the role.
    ...(Platform.OS === 'web' ? { role: 'slider' } : { accessibilityRole: 'adjustable' }),
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => move(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown(event) {
      const steps = STEPS_BY_KEY[event.nativeEvent.key];
      if (steps === undefined) return;
      event.preventDefault();
      event.stopPropagation();
      move(steps);
    },
  };
}
