import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  backup: { en: 'Backup', de: 'Datensicherung' },
  note: {
    en: 'One zip file with all dictations, their history, settings and presets. It is also how you move to a new device.',
    de: 'Eine ZIP-Datei mit allen Diktaten samt Verlauf, Einstellungen und Versandprofilen – auch für den Umzug auf ein neues Gerät.',
  },
  fileWord: { en: 'Dictation backup', de: 'Diktatsicherung' },
  backUp: { en: 'Save a backup', de: 'Sicherung speichern' },
  backUpDetail: {
    en: 'Not encrypted. Passwords stay on this device.',
    de: 'Unverschlüsselt. Passwörter bleiben auf diesem Gerät.',
  },
  backUpRunning: { en: 'Writing the backup', de: 'Sicherung wird erstellt' },
  restore: { en: 'Restore a backup', de: 'Sicherung einlesen' },
  restoreDetail: {
    en: 'Adds what is missing and overwrites nothing.',
    de: 'Ergänzt Fehlendes und überschreibt nichts.',
  },
  restoreRunning: { en: 'Restoring', de: 'Sicherung wird eingelesen' },
  backedUp: {
    en: (count: number) =>
      `It holds ${plural(count, '# dictation', '# dictations')}. Keep it in a safe place away from this device.`,
    de: (count: number) =>
      `Sie enthält ${plural(count, '# Diktat', '# Diktate')}. Bewahren Sie sie an einem sicheren Ort außerhalb dieses Geräts auf.`,
  },
  restored: { en: 'The backup has been restored', de: 'Die Sicherung wurde eingelesen' },
  added: {
    en: (count: number) => plural(count, '# dictation was added.', '# dictations were added.'),
    de: (count: number) => plural(count, '# Diktat wurde hinzugefügt.', '# Diktate wurden hinzugefügt.'),
  },
  copies: {
    en: (count: number) =>
      plural(
        count,
        '# dictation differs from the one here and was added as a copy.',
        '# dictations differ from those here and were added as copies.',
      ),
    de: (count: number) =>
      plural(
        count,
        '# Diktat weicht vom vorhandenen ab und wurde als Kopie hinzugefügt.',
        '# Diktate weichen von den vorhandenen ab und wurden als Kopien hinzugefügt.',
      ),
  },
  present: {
    en: (count: number) => plural(count, '# dictation was here already.', '# dictations were here already.'),
    de: (count: number) => plural(count, '# Diktat war bereits vorhanden.', '# Diktate waren bereits vorhanden.'),
  },
  mendedTakes: {
    en: (count: number) => plural(count, '# damaged recording was repaired.', '# damaged recordings were repaired.'),
    de: (count: number) =>
      plural(count, '# beschädigte Aufnahme wurde repariert.', '# beschädigte Aufnahmen wurden repariert.'),
  },
  presetsToSignIn: {
    en: (count: number) =>
      `A backup holds no passwords. Sign in again to ${plural(count, '# delivery preset', '# delivery presets')}.`,
    de: (count: number) =>
      `Eine Sicherung enthält keine Passwörter. Melden Sie sich bei ${plural(count, '# Versandprofil', '# Versandprofilen')} erneut an.`,
  },
  noDictations: { en: 'It holds no dictations.', de: 'Sie enthält keine Diktate.' },
  incompleteTakes: {
    en: (count: number) =>
      `${plural(count, '# recording is', '# recordings are')} incomplete in this backup. What is missing shows as a gap.`,
    de: (count: number) =>
      `${plural(count, '# Aufnahme ist', '# Aufnahmen sind')} in dieser Sicherung unvollständig. Was fehlt, erscheint als Lücke.`,
  },
});
