import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { type ColorName, KEY_HEIGHT, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';
import { useLargeText } from './typography';
import { useScreenWidth } from './window';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style' | 'tone'> {
  title: string;
  detail?: string;
  /** Stands at the right, such as a size or the current choice. */
  value?: string;
  icon?: Glyph;
  color?: ColorName;
  /** Shows that the row leads to another screen. */
  chevron?: boolean;
  /** A picture at the end that is part of the row's target. */
  indicator?: ReactNode;
  /** Controls of their own, beside the row's target. */
  trailing?: ReactNode;
}

/** A line of a list or menu. It is a button if it has `onPress`. */
export function Row({ title, detail, value, icon, color, chevron, indicator, trailing, ...props }: RowProps) {
  const styles = useStyles();
  const large = useLargeText();
  // A count fits beside any title.
  const stacked = large && value !== undefined && value.length > 3;
  const cramped = useScreenWidth() < 360 && large;
  const id = useId();
  // A browser has no hints, and the label would keep the rest from a screen reader.
  const described = {
    'aria-describedby': [detail && `${id}detail`, value && `${id}value`].filter(Boolean).join(' ') || undefined,
  };
  const valueText = !!value && (
    <Text id={`${id}value`} color="quiet" tabular style={!stacked && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !cramped && <Icon glyph={icon} color={color} />}
      <View style={styles.words}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {!!detail && (
          <Text id={`${id}detail`} variant="small" color="quiet">
            {detail}
          </Text>
        )}
        {stacked && valueText}
      </View>
      {!stacked && valueText}
      {indicator}
      {chevron && <Icon glyph={ChevronRight} color="quiet" />}
    </>
  );

  return (
    <View style={styles.row}>
      {props.onPress ? (
        <Touchable
          aria-label={title}
          accessibilityHint={[detail, value].filter(Boolean).join(', ') || undefined}
          style={styles.content}
          {...described}
          {...props}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, borderBottomWidth: 1, borderColor: colors.rule },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: KEY_HEIGHT,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
