import { defineMessages } from './messages';

/** Words that many screens use. */
export const common = defineMessages({
  appName: { en: 'Voice Dictation Recorder', de: 'Voice Dictation Recorder' },
  back: { en: 'Back', de: 'Zurück' },
  cancel: { en: 'Cancel', de: 'Abbrechen' },
  close: { en: 'Close', de: 'Schließen' },
  dismiss: { en: 'Dismiss', de: 'Ausblenden' },
  done: { en: 'Done', de: 'Fertig' },
  save: { en: 'Save', de: 'Speichern' },
  delete: { en: 'Delete', de: 'Löschen' },
  send: { en: 'Send', de: 'Senden' },
  settings: { en: 'Settings', de: 'Einstellungen' },
  tryAgain: { en: 'Try again', de: 'Erneut versuchen' },
  clear: { en: (field: string) => `Clear ${field}`, de: (field: string) => `${field} leeren` },
});
