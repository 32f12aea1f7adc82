import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  dictation: { en: 'Dictation', de: 'Diktat' },
  cannotOpen: { en: 'This dictation cannot be opened.', de: 'Dieses Diktat lässt sich nicht öffnen.' },
  pause: { en: 'Pause', de: 'Pause' },
  stop: { en: 'Stop', de: 'Stopp' },
  resume: { en: 'Resume recording', de: 'Aufnahme fortsetzen' },
  versions: { en: 'Versions', de: 'Versionen' },
  undo: { en: 'Undo', de: 'Rückgängig' },
  levelMeter: {
    en: (threshold: number) => `Level meter, threshold at ${threshold} dB`,
    de: (threshold: number) => `Pegelanzeige, Schwellenwert bei ${threshold} dB`,
  },

  rename: { en: 'Rename', de: 'Umbenennen' },
  name: { en: 'Name', de: 'Name' },
  duplicate: { en: 'Duplicate', de: 'Duplizieren' },
  duplicated: { en: (name: string) => `Copied as “${name}”.`, de: (name: string) => `Als „${name}“ kopiert.` },

  tags: { en: 'Tags', de: 'Schlagwörter' },
  newTag: { en: 'Find or add a tag', de: 'Schlagwort suchen oder anlegen' },
  addTag: { en: 'Add tag', de: 'Schlagwort hinzufügen' },

  unsaved: { en: 'What you typed is not saved yet.', de: 'Ihre Eingabe ist noch nicht gespeichert.' },
  discard: { en: 'Discard', de: 'Verwerfen' },

  exportFile: { en: 'Export file', de: 'Datei exportieren' },
  exporting: { en: 'Preparing the file', de: 'Datei wird erstellt' },
  exported: { en: (name: string) => `Exported “${name}”.`, de: (name: string) => `„${name}“ wurde exportiert.` },
  m4a: { en: 'MPEG-4 audio', de: 'MPEG-4-Audio' },
  m4aDetail: { en: 'Small, and plays almost everywhere', de: 'Klein und fast überall abspielbar' },
  wav: { en: 'WAVE', de: 'WAVE' },
  wavDetail: {
    en: 'Large, for transcription software that asks for it',
    de: 'Groß, für Schreibprogramme, die dieses Format verlangen',
  },

  deleteTitle: {
    en: (count: number) => plural(count, 'Delete this dictation?', 'Delete # dictations?'),
    de: (count: number) => plural(count, 'Diktat löschen?', '# Diktate löschen?'),
  },
  deleteMessage: {
    en: 'Recently deleted keeps dictations for 30 days. Deleting for good removes all versions at once and cannot be undone.',
    de: 'In „Zuletzt gelöscht“ bleiben Diktate 30 Tage erhalten. Endgültiges Löschen entfernt sofort alle Versionen und lässt sich nicht rückgängig machen.',
  },
  stillSend: { en: 'Send anyway', de: 'Trotzdem senden' },
  stillGoesOut: {
    en: (count: number) =>
      plural(count, '# delivery is waiting and will still go out.', '# deliveries are waiting and will still go out.'),
    de: (count: number) =>
      plural(count, '# Sendung wartet und geht noch hinaus.', '# Sendungen warten und gehen noch hinaus.'),
  },
  staysUnsent: {
    en: (count: number) =>
      plural(count, '# waiting delivery will be cancelled.', '# waiting deliveries will be cancelled.'),
    de: (count: number) =>
      plural(count, '# wartende Sendung wird abgebrochen.', '# wartende Sendungen werden abgebrochen.'),
  },
  moveToDeleted: { en: 'Move to Recently deleted', de: 'In „Zuletzt gelöscht“ verschieben' },
  deleteForGood: { en: 'Delete for good', de: 'Endgültig löschen' },
  movedToDeleted: {
    en: (count: number) => plural(count, 'Moved to Recently deleted.', '# dictations moved to Recently deleted.'),
    de: (count: number) =>
      plural(count, 'In „Zuletzt gelöscht“ verschoben.', '# Diktate in „Zuletzt gelöscht“ verschoben.'),
  },
});
