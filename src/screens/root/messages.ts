import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  cannotStart: { en: 'The app cannot start.', de: 'Die App kann nicht starten.' },
  crashed: { en: 'This screen has stopped working.', de: 'Diese Ansicht funktioniert nicht mehr.' },
  unknownPage: { en: 'There is no such page.', de: 'Diese Seite gibt es nicht.' },
  notFound: { en: 'Not found', de: 'Nicht gefunden' },
  toList: { en: 'Show dictations', de: 'Diktate anzeigen' },
  open: { en: 'Open', de: 'Öffnen' },
  continueInNewPart: { en: 'Continue in new part', de: 'In neuem Teil fortsetzen' },
  stopped: { en: 'Recording stopped and saved', de: 'Aufnahme beendet und gespeichert' },
  limit: {
    en: 'One take can be 15 minutes long at most.',
    de: 'Eine Aufnahme kann höchstens 15 Minuten lang sein.',
  },
  interrupted: {
    en: 'A call or another app took the microphone, or it was disconnected. Record again to go on.',
    de: 'Ein Anruf oder eine andere App hat das Mikrofon übernommen, oder es wurde getrennt. Starten Sie die Aufnahme erneut, um fortzufahren.',
  },
  'storage-low': {
    en: 'Less than 10 MB of storage are left. Delete what you no longer need before you go on.',
    de: 'Es sind weniger als 10 MB Speicher frei. Löschen Sie nicht mehr Benötigtes, bevor Sie fortfahren.',
  },
  'battery-low': {
    en: 'The battery is almost empty. Charge the device before you go on.',
    de: 'Der Akku ist fast leer. Laden Sie das Gerät, bevor Sie fortfahren.',
  },
  cutShort: {
    en: 'Recording stopped early. Check how it ends.',
    de: 'Die Aufnahme wurde vorzeitig beendet. Bitte prüfen Sie das Ende.',
  },
  unsaved: {
    en: 'Your recording is safe, but not yet part of the dictation',
    de: 'Ihre Aufnahme ist gesichert, aber noch nicht Teil des Diktats',
  },
  recovered: { en: 'Recording recovered', de: 'Aufnahme wiederhergestellt' },
  recoveredDetail: {
    en: (name: string, length: string) =>
      `The app was closed while recording. What you said (${length}) is saved in “${name}”.`,
    de: (name: string, length: string) =>
      `Die App wurde während der Aufnahme beendet. Das Gesprochene (${length}) ist in „${name}“ gespeichert.`,
  },
  repaired: { en: 'Dictation list repaired', de: 'Diktatliste repariert' },
  repairedDetail: {
    en: 'It was damaged. The recordings are stored apart from it.',
    de: 'Sie war beschädigt. Die Aufnahmen sind getrennt davon gespeichert.',
  },
  rebuilt: {
    en: (count: number, tag: string) =>
      `Check the name and the corrections of ${plural(count, 'the dictation', 'the # dictations')} with the tag “${tag}”.`,
    de: (count: number, tag: string) =>
      `Bitte prüfen Sie Namen und Korrekturen ${plural(count, 'des Diktats', 'der # Diktate')} mit dem Schlagwort „${tag}“.`,
  },
  unsentFiles: {
    en: 'Files that had not been sent yet are in Settings, under Storage.',
    de: 'Noch nicht gesendete Dateien finden Sie in den Einstellungen unter Speicher.',
  },
  microphoneDead: { en: 'The microphone gives no sound', de: 'Das Mikrofon liefert keinen Ton' },
  microphoneDeadDetail: {
    en: 'Check that it is not muted or in use, then stop and record again. What you said before is kept.',
    de: 'Prüfen Sie, ob es stummgeschaltet oder belegt ist, und starten Sie die Aufnahme neu. Das bisher Gesprochene bleibt erhalten.',
  },
  nearLimit: {
    en: 'Less than a minute is left of this take. To stay in this dictation, stop and record again.',
    de: 'Diese Aufnahme endet in weniger als einer Minute. Um in diesem Diktat zu bleiben, stoppen Sie und nehmen Sie erneut auf.',
  },
});
