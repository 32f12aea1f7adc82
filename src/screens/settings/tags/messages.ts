import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  none: { en: 'No tags yet.', de: 'Noch keine Schlagwörter.' },
  noneDetail: {
    en: 'Add a tag to any dictation. You can then rename or remove it here.',
    de: 'Geben Sie einem Diktat ein Schlagwort. Hier können Sie es dann umbenennen oder entfernen.',
  },
  uses: {
    en: (count: number) => plural(count, '# dictation', '# dictations'),
    de: (count: number) => plural(count, '# Diktat', '# Diktate'),
  },
  tag: { en: 'Tag', de: 'Schlagwort' },
  merges: {
    en: (label: string) => `“${label}” exists already. Saving makes one tag of the two.`,
    de: (label: string) => `„${label}“ gibt es schon. Beim Speichern werden beide zusammengeführt.`,
  },
  remove: { en: 'Remove tag', de: 'Schlagwort entfernen' },
  removeTitle: { en: 'Remove this tag?', de: 'Schlagwort entfernen?' },
  removeMessage: {
    en: 'The tag comes off every dictation. The dictations themselves stay.',
    de: 'Das Schlagwort wird von allen Diktaten entfernt. Die Diktate selbst bleiben erhalten.',
  },
});
