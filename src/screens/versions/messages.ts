import { defineMessages } from '@/i18n';

export const messages = defineMessages({
  restore: { en: 'Restore', de: 'Wiederherstellen' },
  restored: {
    en: (number: number) => `Version ${number} is current again.`,
    de: (number: number) => `Version ${number} ist wieder die aktuelle.`,
  },
  version: { en: (number: number) => `Version ${number}`, de: (number: number) => `Version ${number}` },
  current: { en: 'Current', de: 'Aktuell' },
  hint: {
    en: 'Tap a version to hear it. Restoring adds a new version, so nothing is lost.',
    de: 'Tippen Sie auf eine Version, um sie anzuhören. Beim Wiederherstellen entsteht eine neue Version; es geht nichts verloren.',
  },
  empty: { en: 'No versions yet.', de: 'Noch keine Versionen.' },
  emptyDetail: {
    en: 'Every recording and every edit is kept here as a version.',
    de: 'Jede Aufnahme und jede Korrektur wird hier als Version aufbewahrt.',
  },
});
