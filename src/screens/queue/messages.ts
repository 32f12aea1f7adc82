import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  title: { en: 'Delivery queue', de: 'Postausgang' },
  empty: { en: 'Nothing is waiting.', de: 'Der Postausgang ist leer.' },
  emptyDetail: {
    en: 'What you send shows here. Without a network it waits, and goes out by itself later.',
    de: 'Hier sehen Sie, was Sie versenden. Ohne Netz wartet ein Diktat und geht später von selbst hinaus.',
  },
  thisDictation: { en: 'This dictation', de: 'Dieses Diktat' },
  needsYou: { en: 'Needs your attention', de: 'Bitte prüfen' },
  underWay: { en: 'Still to go out', de: 'Ausstehend' },
  finished: { en: 'Finished', de: 'Erledigt' },
  clearFinished: { en: 'Clear finished', de: 'Erledigte entfernen' },
  retryAll: { en: 'Retry all failed', de: 'Fehlgeschlagene erneut senden' },
  noJob: {
    en: (name: string) => `“${name}” did not go out, and is no longer in the queue.`,
    de: (name: string) => `„${name}“ wurde nicht gesendet und liegt nicht mehr im Postausgang.`,
  },
  sendAgain: { en: 'Send again', de: 'Erneut senden' },

  queued: { en: 'On its way', de: 'Unterwegs' },
  pending: { en: 'Waiting', de: 'Wartet' },
  offline: { en: 'Waiting for a network', de: 'Wartet auf Netz' },
  rendering: { en: 'Preparing the file', de: 'Datei wird erstellt' },
  uploading: { en: 'Sending', de: 'Wird gesendet' },
  sent: { en: 'Sent', de: 'Gesendet' },
  'handed-over': { en: 'Handed to the mail app', de: 'An die Mail-App übergeben' },
  shared: { en: 'Handed to another app', de: 'An eine andere App übergeben' },
  'saved-locally': { en: 'Saved on this device', de: 'Auf diesem Gerät gespeichert' },
  changed: { en: 'Changed after it was sent', de: 'Nach dem Senden geändert' },
  failed: { en: 'Failed', de: 'Fehlgeschlagen' },
  cancelled: { en: 'Cancelled', de: 'Abgebrochen' },
  statusOf: {
    en: (status: string, name: string) => `${status}: ${name}. Open the delivery queue`,
    de: (status: string, name: string) => `${status}: ${name}. Postausgang öffnen`,
  },

  offlineDetail: {
    en: 'It goes out by itself as soon as you are online.',
    de: 'Das Diktat geht von selbst hinaus, sobald Sie online sind.',
  },
  nextAttempt: {
    en: (time: string, attempt: number, of: number) => `Attempt ${attempt} of ${of} follows at ${time}.`,
    de: (time: string, attempt: number, of: number) => `Versuch ${attempt} von ${of} folgt um ${time}.`,
  },
  attachIt: {
    en: 'A browser cannot attach files. The file was downloaded: attach it to the mail.',
    de: 'Ein Browser kann nichts anhängen. Die Datei wurde heruntergeladen: Fügen Sie sie der E-Mail bei.',
  },
  iCloudLater: {
    en: 'The system uploads it from iCloud Drive when it is online.',
    de: 'Das System lädt die Datei in iCloud Drive hoch, sobald es online ist.',
  },
  technical: { en: (text: string) => `Technical detail: ${text}`, de: (text: string) => `Technische Angabe: ${text}` },
  retry: { en: 'Retry', de: 'Erneut versuchen' },
  editPreset: { en: 'Edit preset', de: 'Profil bearbeiten' },
  shareInstead: { en: 'Share instead', de: 'Stattdessen teilen' },
  onlyCopyTitle: { en: 'Discard the only copy?', de: 'Einzige Kopie verwerfen?' },
  onlyCopy: {
    en: 'This version is no longer among your dictations. If you discard it, its audio is gone for good.',
    de: 'Diese Version ist nicht mehr unter Ihren Diktaten. Wenn Sie sie verwerfen, ist die Aufnahme endgültig verloren.',
  },
  discardForGood: { en: 'Discard for good', de: 'Endgültig verwerfen' },

  reviewKey: { en: 'Compare keys', de: 'Schlüssel vergleichen' },
  trustTitle: { en: 'Trust the new key?', de: 'Dem neuen Schlüssel vertrauen?' },
  trustAdvice: {
    en: 'Accept only if whoever runs the server confirms the new fingerprint.',
    de: 'Akzeptieren Sie nur, wenn der Betreiber des Servers den neuen Fingerabdruck bestätigt.',
  },
  knownKey: { en: 'Key until now', de: 'Bisheriger Schlüssel' },
  newKey: { en: 'New key', de: 'Neuer Schlüssel' },
  acceptKey: { en: 'Accept the new key', de: 'Neuen Schlüssel akzeptieren' },

  notSent: { en: (name: string) => `“${name}” was not sent`, de: (name: string) => `„${name}“ wurde nicht gesendet` },
  severalFailed: {
    en: (count: number) => plural(count, '# delivery has failed.', '# deliveries have failed.'),
    de: (count: number) => plural(count, '# Sendung ist fehlgeschlagen.', '# Sendungen sind fehlgeschlagen.'),
  },
  openQueue: { en: 'Open the queue', de: 'Zum Postausgang' },
  countFailed: { en: (count: string) => `${count} failed`, de: (count: string) => `${count} fehlgeschlagen` },
  countWaiting: { en: (count: string) => `${count} on the way`, de: (count: string) => `${count} unterwegs` },
});
