import { type ComponentRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import type { PresetDraft, TypedFields } from '@/core/delivery/presets/preset';
import type { PresetForm } from '@/core/delivery/presets/preset-form';
import { useMessages } from '@/i18n';
import { haptic } from '@/ui';
import { problemWords } from './field-messages';

export type TypedField = keyof TypedFields | 'name' | 'filenamePattern' | 'password' | 'token';

export type PresetEditor = ReturnType<typeof useEditor>;

/** Joins the engine's form to text fields. A problem shows once its field was typed in and left, or is in the way. */
export function useEditor(form: PresetForm) {
  const state = useStore(form.state);
  const words = useMessages(problemWords);
  const [shown, setShown] = useState<readonly string[]>([]);
  const [inputs] = useState(() => new Map<string, ComponentRef<typeof TextInput> | null>());
  const show = (fields: readonly string[]) => setShown((before) => [...new Set([...before, ...fields])]);

  return {
    ...state,
    form,

    field(name: TypedField) {
      const problem = state.problems[name];
      return {
        ref: (input: ComponentRef<typeof TextInput> | null) => void inputs.set(name, input),
        value: state.draft[name],
        error: problem && shown.includes(name) ? words[problem] : null,
        onChangeText: (text: string) => form.set({ [name]: text }),
        onBlur() {
          if (form.draft[name]) show([name]);
          if (name === 'host' || name === 'url') form.tidy();
        },
      };
    },

    /** False if one of the fields has a problem. All of them then show, and the first gets the cursor. */
    accepts(fields: readonly string[]): boolean {
      const refused = fields.filter((name) => state.problems[name as keyof PresetDraft]);
      if (refused.length === 0) return true;
      haptic('error');
      show(refused);
      inputs.get(refused[0]!)?.focus();
      return false;
    },

    chooseTarget(targetType: PresetDraft['targetType']) {
      setShown([]);
      form.set({ targetType });
    },
  };
}
