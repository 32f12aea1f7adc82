import { StyleSheet, View } from 'react-native';
import { haptic } from './haptics';
import { type Glyph, Icon } from './icon';
import { Row } from './row';
import { CheckMark } from './switch-row';
import { Text } from './text';
import { space } from './tokens';
import { tones, Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, which only `RadioGroup` shows. */
  detail?: string;
  icon?: Glyph;
}

interface ChoiceProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** What makes a `Touchable` one option of a group. */
export function radioProps<Value>(
  option: Option<Value>,
  { value, onChange }: Pick<ChoiceProps<Value>, 'value' | 'onChange'>,
) {
  return {
    role: 'radio',
    'aria-checked': option.value === value,
    onPress() {
      haptic('tick');
      onChange(option.value);
    },
  } as const;
}

/** A few short options side by side. */
export function Segmented<Value extends string | number>(props: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.segments}>
      {props.options.map((option) => {
        const tone = option.value === props.value ? 'inverse' : 'neutral';
        return (
          <Touchable
            key={option.value}
            tone={tone}
            style={[styles.segment, props.options.length > 3 && styles.third]}
            {...radioProps(option, props)}
          >
            {option.icon && <Icon glyph={option.icon} color={tones[tone].ink} size={18} />}
            <Text variant="label" color={tones[tone].ink} maxScale={1.4}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Options one below the other, each with room for an explanation. */
export function RadioGroup<Value extends string | number>(props: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label}>
      {props.options.map((option) => (
        <Row
          key={option.value}
          title={option.label}
          detail={option.detail}
          icon={option.icon}
          // Empty boxes would suggest that several can be ticked.
          indicator={<CheckMark checked={option.value === props.value} boxed={false} />}
          {...radioProps(option, props)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  // Three to a line, so that none is left alone on the last.
  third: { flexBasis: '30%' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
});
