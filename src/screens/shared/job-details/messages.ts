import { defineMessages, formats } from '@/i18n';

export const messages = defineMessages({
  title: { en: 'Job details', de: 'Auftragsdaten' },
  priority: { en: 'Priority', de: 'Priorität' },
  normal: { en: 'Normal', de: 'Normal' },
  urgent: { en: 'Urgent', de: 'Eilig' },
  reference: { en: 'Case reference', de: 'Aktenzeichen' },
  workType: { en: 'Work type', de: 'Dokumentart' },
  author: { en: 'Author', de: 'Verfasser' },
  note: { en: 'Note for the typist', de: 'Hinweis für das Sekretariat' },
  earlier: {
    en: (field: string) => `Used before as ${field}`,
    de: (field: string) => `Zuletzt als ${field} verwendet`,
  },
  tooLong: {
    en: (limit: number) => `This is too long to save. Shorten it to ${formats().number(limit)} characters.`,
    de: (limit: number) => `Das ist zu lang zum Speichern. Kürzen Sie auf ${formats().number(limit)} Zeichen.`,
  },
});
