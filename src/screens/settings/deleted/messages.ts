import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  note: {
    en: 'Deleted dictations stay here for 30 days, with all their versions.',
    de: 'Gelöschte Diktate bleiben hier mit allen Versionen 30 Tage erhalten.',
  },
  none: { en: 'Nothing was deleted recently.', de: 'In letzter Zeit wurde nichts gelöscht.' },
  daysLeft: {
    en: (days: number) => plural(days, '# day left', '# days left'),
    de: (days: number) => plural(days, 'Noch # Tag', 'Noch # Tage'),
  },
  putBack: { en: 'Put back', de: 'Wiederherstellen' },
  putBackAll: { en: 'Put all back', de: 'Alle wiederherstellen' },
  isBack: {
    en: (count: number) => plural(count, 'The dictation is back in the list.', '# dictations are back in the list.'),
    de: (count: number) =>
      plural(count, 'Das Diktat steht wieder in der Liste.', '# Diktate stehen wieder in der Liste.'),
  },
  empty: { en: 'Delete all for good', de: 'Alle endgültig löschen' },
  cannotBeUndone: {
    en: 'The audio and all its versions are removed from this device. This cannot be undone.',
    de: 'Die Aufnahmen werden mit allen Versionen von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.',
  },
});
