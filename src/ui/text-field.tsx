import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ComponentRef, type ReactNode, type Ref, useId } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useAnnouncement } from './announcements';
import { useFirstFocus } from './first-focus';
import { type Glyph, Icon } from './icon';
import { Column, Line } from './stack';
import { Text } from './text';
import { makeStyles, useColors } from './theme';
import { RADIUS, space } from './tokens';
import { typography } from './typography';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** The label is then only spoken, as for a search field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  icon?: Glyph;
  /** Stands at the end of the field, such as an `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({ label, hideLabel, hint, error, icon, trailing, autoFocus, ref, ...props }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const noteId = useId();
  const type = typography('body');
  const firstFocus = useFirstFocus(autoFocus, ref);

  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View {...{ dataSet: { field: true } }} style={[styles.field, !!error && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon glyph={icon} color="quiet" size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...{ 'aria-invalid': !!error, 'aria-describedby': error || hint ? noteId : undefined }}
          placeholderTextColor={colors.quiet}
          {...type.scaling}
          // iOS moves a field clear of the keyboard only if the field does not scroll by itself.
          scrollEnabled={false}
          // A line height pushes a single line off centre on iOS.
          style={[type.style, styles.input, props.multiline ? styles.multiline : { lineHeight: undefined }]}
          {...firstFocus}
          {...props}
        />
        {trailing}
      </View>
      {error ? (
        <FieldError id={noteId} message={error} />
      ) : (
        !!hint && (
          <Text id={noteId} variant="small" color="quiet">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export function FieldError({ id, message }: { id?: string; message: string }) {
  return (
    <Line gap="xs" role="alert" {...useAnnouncement(message)}>
      <Icon glyph={CircleAlert} color="danger" size={16} />
      <Text id={id} variant="small" color="danger">
        {message}
      </Text>
    </Line>
  );
}

const useStyles = makeStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderRadius: RADIUS,
    borderBottomWidth: 1,
    borderColor: colors.faint,
  },
  invalid: { borderColor: colors.danger, backgroundColor: colors.recordWash },
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 47,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.ink,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
