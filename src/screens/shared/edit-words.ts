import { addedFrames, type Cause, type Version } from '@/core/editing/version';
import { defineMessages, type Language, useMessages } from '@/i18n';
import { formatFrames } from './time';

const causes = defineMessages({
  record: { en: 'Recording', de: 'Aufgenommen' },
  insert: { en: 'Insertion', de: 'Eingefügt' },
  overwrite: { en: 'Overwrite', de: 'Überschrieben' },
  delete: { en: 'Deletion', de: 'Gelöscht' },
  restore: { en: 'Restore', de: 'Zurückgesetzt' },
  import: { en: 'Import', de: 'Importiert' },
}) satisfies Record<Cause, Record<Language, string>>;

const messages = defineMessages({
  at: {
    en: (cause: string, at: string) => `${cause} at ${at}`,
    de: (cause: string, at: string) => `${cause} bei ${at}`,
  },
  between: {
    en: (from: string, to: string) => `From ${from} to ${to}`,
    de: (from: string, to: string) => `Von ${from} bis ${to}`,
  },
  copyOf: {
    en: (number: number) => `Back to version ${number}`,
    de: (number: number) => `Zurück zu Version ${number}`,
  },
});

/** How far a version's change reaches from its `at`. */
export const changedFrames = (version: Version): number => Math.max(version.removed, addedFrames(version));

export function useEditWords() {
  const t = useMessages(messages);
  const cause = useMessages(causes);
  return {
    /** "Insertion" */
    cause: (version: Version) => cause[version.cause],
    /** "Insertion at 0:05" */
    summary: (version: Version) =>
      version.restoredFrom === null ? t.at(cause[version.cause], formatFrames(version.at)) : cause[version.cause],
    /** "From 0:05 to 0:10" */
    place: (version: Version) =>
      version.restoredFrom === null
        ? t.between(formatFrames(version.at), formatFrames(version.at + changedFrames(version)))
        : t.copyOf(version.restoredFrom + 1),
  };
}
