import { defineMessages, plural } from '@/i18n';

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
  clearHistory: { en: 'Clear history', de: 'Verlauf löschen' },
  clearQuestion: { en: 'Clear the history?', de: 'Verlauf löschen?' },
  frees: { en: (size: string) => `This frees ${size}.`, de: (size: string) => `Das gibt ${size} frei.` },
  freesNothing: {
    en: 'This frees no storage, because all the audio is still in use.',
    de: 'Das gibt keinen Speicher frei, weil alle Aufnahmen noch gebraucht werden.',
  },
  loses: {
    en: (count: number) =>
      `You lose ${plural(count, '# other version', '# other versions')} for good, with everything that was overwritten, deleted or undone. The current version and its marks stay as they are.`,
    de: (count: number) =>
      `Sie verlieren endgültig ${plural(count, '# andere Version', '# andere Versionen')} mit allem, was überschrieben, gelöscht oder rückgängig gemacht wurde. Die aktuelle Version und ihre Marken bleiben unverändert.`,
  },
  clearForGood: { en: 'Clear for good', de: 'Endgültig löschen' },
  clearing: { en: 'Clearing…', de: 'Wird gelöscht …' },
  cleared: { en: 'History cleared.', de: 'Verlauf gelöscht.' },
  freed: { en: (size: string) => `${size} freed.`, de: (size: string) => `${size} freigegeben.` },
  empty: { en: 'No versions yet.', de: 'Noch keine Versionen.' },
  emptyDetail: {
    en: 'Every recording and every edit is kept here as a version.',
    de: 'Jede Aufnahme und jede Korrektur wird hier als Version aufbewahrt.',
  },
});
