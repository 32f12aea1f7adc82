import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { type ErrorCode, toAppError } from '@/core/errors';
import { DETAIL_LIMITS, type DetailField, type JobDetails, suggestDetails } from '@/core/library/details';
import { errorMessages, useMessages } from '@/i18n';
import { Chip, Column, FieldError, Segmented, space, Text, TextField } from '@/ui';
import { useUnsaved } from '../draft-sheet';
import { useEngine } from '../engine';
import { messages } from './messages';

const SUGGESTIONS = 6;

interface DetailsFormProps {
  details: JobDetails;
  /** Its own values are not suggested to it. */
  dictationId?: string;
  /** Called with each change, so that nothing typed depends on a last tap. */
  save(changes: JobDetails): Promise<void>;
}

export function DetailsForm({ details, dictationId, save }: DetailsFormProps) {
  const t = useMessages(messages);
  const errors = useMessages(errorMessages);
  const [typed, setTyped] = useState(details);
  const [failures, setFailures] = useState<Partial<Record<keyof JobDetails, ErrorCode>>>({});
  useUnsaved(Object.values(failures).some(Boolean));

  function change<Field extends keyof JobDetails>(field: Field, value: JobDetails[Field]) {
    const settle = (failure?: ErrorCode) => setFailures((before) => ({ ...before, [field]: failure }));
    setTyped((before) => ({ ...before, [field]: value }));
    save({ [field]: value }).then(
      () => settle(),
      (error: unknown) => settle(toAppError(error).code),
    );
  }

  function fieldProps(field: DetailField) {
    const failure = failures[field];
    return {
      label: t[field],
      value: typed[field] ?? '',
      error: failure === 'invalid-input' ? t.tooLong(DETAIL_LIMITS[field]) : failure && errors[failure],
      onChangeText: (text: string) => change(field, text),
    };
  }

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text variant="label" aria-hidden>
          {t.priority}
        </Text>
        <Segmented
          label={t.priority}
          options={[
            { value: 'normal', label: t.normal },
            { value: 'urgent', label: t.urgent, icon: Zap },
          ]}
          value={typed.priority ?? 'normal'}
          onChange={(priority) => change('priority', priority)}
        />
        {failures.priority && <FieldError message={errors[failures.priority]} />}
      </Column>
      {(['reference', 'workType', 'author'] as const).map((field) => (
        <Column key={field} gap="xs">
          <TextField autoCorrect={false} enterKeyHint="done" {...fieldProps(field)} />
          <Suggestions
            field={field}
            typed={typed[field] ?? ''}
            except={dictationId}
            onChoose={(value) => change(field, value)}
          />
        </Column>
      ))}
      <TextField multiline {...fieldProps('note')} />
    </Column>
  );
}

interface SuggestionsProps {
  field: DetailField;
  typed: string;
  except?: string;
  onChoose(value: string): void;
}

function Suggestions({ field, typed, except, onChoose }: SuggestionsProps) {
  const t = useMessages(messages);
  const { library } = useEngine();
  const [earlier] = useState(() => library.state.getState().dictations.filter(({ id }) => id !== except));
  const values = useMemo(() => {
    const fitting = suggestDetails(earlier, field, typed, SUGGESTIONS);
    // If the row went away, the sheet would shrink and move the field that is being typed in.
    return fitting.length > 0 ? fitting : suggestDetails(earlier, field, '', SUGGESTIONS);
  }, [earlier, field, typed]);
  if (values.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t.earlier(t[field])}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {values.map((value) => (
        <Chip key={value} icon={CornerLeftUp} label={value} style={styles.chip} onPress={() => onChoose(value)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.xs }, chip: { maxWidth: 260 } });
