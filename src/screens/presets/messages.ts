import { defineMessages } from '@/i18n';

export const messages = defineMessages({
  delivery: { en: 'Delivery', de: 'Versand' },
  title: { en: 'Delivery presets', de: 'Versandprofile' },
  empty: { en: 'No presets yet.', de: 'Noch keine Versandprofile.' },
  emptyDetail: {
    en: 'A preset knows where a dictation goes, in which format and under which name. Then one tap sends it.',
    de: 'Ein Versandprofil legt fest, wohin ein Diktat geht, in welchem Format und unter welchem Namen. Dann genügt ein Fingertipp.',
  },
  add: { en: 'Add a preset', de: 'Versandprofil anlegen' },
  default: { en: 'Default', de: 'Standard' },
  needsLogin: { en: 'Sign-in needed', de: 'Anmeldung erforderlich' },
  unavailable: { en: 'Not available here', de: 'Hier nicht verfügbar' },

  newPreset: { en: 'New preset', de: 'Neues Profil' },
  editPreset: { en: 'Edit preset', de: 'Profil bearbeiten' },
  name: { en: 'Name', de: 'Name' },
  nameExample: { en: 'e.g. Office', de: 'z. B. Büro' },
  destination: { en: 'Destination', de: 'Ziel' },
  needsIphone: {
    en: 'iCloud Drive works only in the app on an iPhone or iPad. Choose another destination.',
    de: 'iCloud Drive gibt es nur in der App auf iPhone und iPad. Wählen Sie ein anderes Ziel.',
  },
  needsSockets: {
    en: 'A browser reaches FTP and SFTP only when the app was started on this computer. Use the phone app, or another destination.',
    de: 'Ein Browser erreicht FTP und SFTP nur, wenn die App auf diesem Computer gestartet wurde. Nutzen Sie die Telefon-App oder ein anderes Ziel.',
  },
  unencrypted: { en: 'FTP is unencrypted', de: 'FTP ist unverschlüsselt' },
  unencryptedDetail: {
    en: 'Others on the network can read your password and your dictations. Choose SFTP if the server offers it.',
    de: 'Dritte im Netz können Ihr Passwort und Ihre Diktate mitlesen. Wählen Sie SFTP, wenn der Server es anbietet.',
  },
  mailInBrowser: {
    en: 'A browser cannot attach files. It opens the mail and downloads the file, and you attach it.',
    de: 'Ein Browser kann nichts anhängen. Er öffnet die E-Mail und lädt die Datei herunter; Sie fügen sie dann bei.',
  },
  webDavInBrowser: {
    en: 'A browser reaches a WebDAV server only if its operator has allowed this page (CORS). Otherwise it counts as not reachable. The phone app needs no such permission.',
    de: 'Ein Browser erreicht einen WebDAV-Server nur, wenn dessen Betreiber diese Seite freigegeben hat (CORS). Sonst gilt er als nicht erreichbar. Die Telefon-App braucht keine Freigabe.',
  },

  file: { en: 'File', de: 'Datei' },
  format: { en: 'Format', de: 'Format' },
  jobSheet: { en: 'Job sheet', de: 'Begleitzettel' },
  jobSheetDetail: {
    en: 'A small text file beside the audio, with job details and marks',
    de: 'Kleine Textdatei neben der Aufnahme, mit Auftragsdaten und Marken',
  },
  none: { en: 'None', de: 'Keiner' },
  de: { en: 'In German', de: 'Auf Deutsch' },
  en: { en: 'In English', de: 'Auf Englisch' },
  isDefault: { en: 'Default preset', de: 'Standardprofil' },
  isDefaultDetail: { en: 'A swipe in the list sends with it', de: 'Gilt beim Wischen in der Liste' },

  test: { en: 'Test connection', de: 'Verbindung testen' },
  testing: { en: 'Sending a small test file…', de: 'Eine kleine Testdatei wird gesendet …' },
  works: { en: 'The connection works', de: 'Die Verbindung funktioniert' },
  testRemoved: {
    en: 'A test file arrived and was removed again.',
    de: 'Eine Testdatei ist angekommen und wurde wieder entfernt.',
  },
  testLeft: {
    en: (name: string) => `The test file “${name}” arrived. The app cannot remove it there; you may delete it.`,
    de: (name: string) =>
      `Die Testdatei „${name}“ ist angekommen. Die App kann sie dort nicht entfernen; sie darf gelöscht werden.`,
  },
  hostKey: { en: 'The server’s key', de: 'Schlüssel des Servers' },
  hostKeyUnknown: {
    en: 'It is remembered at the first contact. If it ever changes, the app stops and asks.',
    de: 'Er wird beim ersten Kontakt gespeichert. Ändert er sich, hält die App an und fragt nach.',
  },

  saved: { en: (name: string) => `Saved “${name}”.`, de: (name: string) => `„${name}“ wurde gespeichert.` },
  unsavedTitle: { en: 'Save this preset?', de: 'Versandprofil speichern?' },
  remove: { en: 'Delete preset', de: 'Versandprofil löschen' },
  removeTitle: { en: 'Delete this preset?', de: 'Versandprofil löschen?' },
  removeDetail: {
    en: 'Its password or sign-in is removed from this device. Dictations that wait for it are not sent.',
    de: 'Die Zugangsdaten werden von diesem Gerät entfernt. Diktate, die darauf warten, werden nicht gesendet.',
  },
});
