import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  title: { en: 'Check this device', de: 'Dieses Gerät prüfen' },
  intro: {
    en: 'Tries everything that the app needs of this device. It takes a few seconds and plays a soft tone. Your dictations are not touched.',
    de: 'Prüft alles, was die App von diesem Gerät braucht. Das dauert einige Sekunden, und Sie hören einen leisen Ton. Ihre Diktate bleiben unberührt.',
  },
  start: { en: 'Start the check', de: 'Prüfung starten' },
  again: { en: 'Check again', de: 'Erneut prüfen' },
  checking: { en: 'Checking…', de: 'Prüfung läuft …' },
  share: { en: 'Share the report', de: 'Bericht teilen' },
  reportName: { en: 'Device check', de: 'Geräteprüfung' },
  allWork: { en: 'Everything works on this device.', de: 'Auf diesem Gerät funktioniert alles.' },
  someFail: {
    en: (count: number) =>
      `${plural(count, '# part does', '# parts do')} not work. The report has the details, and nothing of your dictations.`,
    de: (count: number) =>
      `${plural(count, '# Bereich funktioniert', '# Bereiche funktionieren')} nicht. Der Bericht nennt die Einzelheiten und enthält nichts aus Ihren Diktaten.`,
  },
  works: { en: 'Works', de: 'In Ordnung' },
  fails: { en: 'Failed', de: 'Fehler' },
  load: {
    en: (share: string) => `Recording takes ${share} of the app’s time.`,
    de: (share: string) => `Die Aufnahme braucht ${share} der Rechenzeit.`,
  },

  microphone: { en: 'Microphone', de: 'Mikrofon' },
  speaker: { en: 'Speaker', de: 'Lautsprecher' },
  decoder: { en: 'Encoding and decoding', de: 'Kodieren und Dekodieren' },
  files: { en: 'Files', de: 'Dateien' },
  database: { en: 'Database', de: 'Datenbank' },
  secrets: { en: 'Password storage', de: 'Passwortspeicher' },
  ciphers: { en: 'SFTP encryption', de: 'Verschlüsselung für SFTP' },
  speed: { en: 'Speed', de: 'Tempo' },
});
