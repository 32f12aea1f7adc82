import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  mark: { en: 'Mark', de: 'Marke' },
  marks: { en: 'Marks', de: 'Marken' },
  numbered: {
    en: (number: number, at: string) => `Mark ${number} at ${at}`,
    de: (number: number, at: string) => `Marke ${number} bei ${at}`,
  },
  previous: { en: 'Previous mark', de: 'Vorige Marke' },
  next: { en: 'Next mark', de: 'Nächste Marke' },
  addNote: { en: 'Add a note', de: 'Notiz ergänzen' },
  note: { en: 'Note for the typist', de: 'Notiz für das Sekretariat' },
  edit: { en: (number: number) => `Edit mark ${number}`, de: (number: number) => `Marke ${number} bearbeiten` },
  remove: { en: 'Remove mark', de: 'Marke entfernen' },
  overwritten: {
    en: (count: number) => plural(count, 'You recorded over a note', 'You recorded over # notes'),
    de: (count: number) => plural(count, 'Sie haben eine Notiz überschrieben', 'Sie haben # Notizen überschrieben'),
  },
  bringBack: { en: 'Bring back', de: 'Zurückholen' },
  listHint: {
    en: 'Marks move with their words, and go into the sent file with their notes.',
    de: 'Marken bleiben bei Korrekturen an ihrer Textstelle und stehen samt Notiz in der gesendeten Datei.',
  },
});
