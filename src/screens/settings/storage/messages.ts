import { defineMessages } from '@/i18n';

export const messages = defineMessages({
  used: { en: 'used by your dictations', de: 'belegen Ihre Diktate' },
  current: { en: 'Current audio', de: 'Aktuelle Aufnahmen' },
  history: { en: 'History', de: 'Verlauf' },
  historyDetail: {
    en: 'Overwritten and deleted passages, kept for Undo and Versions',
    de: 'Überschriebene und gelöschte Stellen, aufbewahrt für frühere Versionen',
  },
  free: { en: 'Free space', de: 'Freier Speicher' },
  mostHistory: { en: 'Most history', de: 'Diktate mit viel Verlauf' },
  mostHistoryNote: {
    en: 'Open a dictation’s versions and clear its history to make room.',
    de: 'Öffnen Sie die Versionen eines Diktats und löschen Sie den Verlauf, um Platz zu schaffen.',
  },
});
