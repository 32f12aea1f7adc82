import { View } from 'react-native';
import { JOB_SHEETS } from '@/core/delivery/presets/preset';
import { EXPORT_FORMATS } from '@/core/export/formats';
import { useMessages } from '@/i18n';
import { Section, SwitchRow } from '@/ui';
import { ChoiceRow } from '../settings/controls';
import { messages as sharedMessages } from '../shared/messages';
import { messages } from './messages';
import { PatternField } from './pattern-field';
import type { PresetEditor } from './use-editor';

/** What every preset has, whatever its target. */
export function FileSection({ editor }: { editor: PresetEditor }) {
  const t = useMessages(messages);
  const shared = useMessages(sharedMessages);
  const { form, draft } = editor;
  return (
    <Section title={t.file}>
      <PatternField editor={editor} name="filenamePattern" />
      <View>
        <ChoiceRow
          title={t.format}
          options={EXPORT_FORMATS.map((value) => ({ value, label: shared[value], detail: shared[`${value}Detail`] }))}
          value={draft.format}
          onChange={(format) => form.set({ format })}
        />
        <ChoiceRow
          title={t.jobSheet}
          detail={t.jobSheetDetail}
          options={JOB_SHEETS.map((value) => ({ value, label: t[value] }))}
          value={draft.jobSheet}
          onChange={(jobSheet) => form.set({ jobSheet })}
        />
        <SwitchRow
          title={t.isDefault}
          detail={t.isDefaultDetail}
          value={draft.isDefault}
          onChange={(isDefault) => form.set({ isDefault })}
        />
      </View>
    </Section>
  );
}
