import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  used: { en: 'used by your dictations', de: 'belegen Ihre Diktate' },
  current: { en: 'Current audio', de: 'Aktuelle Aufnahmen' },
  history: { en: 'History', de: 'Verlauf' },
  historyDetail: {
    en: 'Overwritten and deleted passages, kept for Undo and Versions',
    de: 'Überschriebene und gelöschte Stellen, aufbewahrt für frühere Versionen',
  },
  saved: { en: 'Saved on this device', de: 'Auf diesem Gerät gespeichert' },
  savedNote: {
    en: 'Files that went to a bucket on this device. They stay until you delete them here.',
    de: 'Dateien, die in einem Bucket auf diesem Gerät liegen. Sie bleiben, bis Sie sie hier löschen.',
  },
  noneSaved: { en: 'No files are saved here.', de: 'Hier liegen keine Dateien.' },
  share: { en: 'Share', de: 'Teilen' },
  deleteFiles: {
    en: (count: number) => plural(count, 'Delete this file?', 'Delete # files?'),
    de: (count: number) => plural(count, 'Diese Datei löschen?', '# Dateien löschen?'),
  },
  dictationsStay: {
    en: 'This cannot be undone. The dictations in your list stay.',
    de: 'Das lässt sich nicht rückgängig machen. Die Diktate in Ihrer Liste bleiben erhalten.',
  },
  free: { en: 'Free space', de: 'Freier Speicher' },
  mostHistory: { en: 'Most history', de: 'Diktate mit viel Verlauf' },
  mostHistoryNote: {
    en: 'Open a dictation’s versions and clear its history to make room.',
    de: 'Öffnen Sie die Versionen eines Diktats und löschen Sie den Verlauf, um Platz zu schaffen.',
  },
});
