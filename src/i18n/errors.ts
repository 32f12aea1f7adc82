import { type ErrorCode, toAppError } from '@/core/errors';
import type { Language } from './locale';
import { defineMessages, translate } from './messages';

/** Each says what happened, then what to do. */
export const errorMessages = defineMessages({
  'microphone-denied': {
    en: 'The app may not use the microphone. Allow it in the settings of your device or browser, then record again.',
    de: 'Die App darf das Mikrofon nicht verwenden. Erlauben Sie den Zugriff in den Einstellungen Ihres Geräts oder Browsers und starten Sie die Aufnahme erneut.',
  },
  'microphone-missing': {
    en: 'No microphone is available. Connect one, or close the app that is using it, then record again.',
    de: 'Es ist kein Mikrofon verfügbar. Schließen Sie eines an oder beenden Sie die App, die es gerade verwendet.',
  },
  'speaker-failed': {
    en: 'The sound could not be played. Check the speaker or headset and try again.',
    de: 'Die Wiedergabe ist fehlgeschlagen. Prüfen Sie Lautsprecher oder Kopfhörer und versuchen Sie es erneut.',
  },
  'storage-full': {
    en: 'The storage is full. Delete dictations or other files that you no longer need, then try again.',
    de: 'Der Speicher ist voll. Löschen Sie nicht mehr benötigte Diktate oder andere Dateien und versuchen Sie es erneut.',
  },
  'storage-failed': {
    en: 'The storage could not be read or written. Try again, and restart the app if that does not help.',
    de: 'Der Zugriff auf den Speicher ist fehlgeschlagen. Versuchen Sie es erneut und starten Sie die App notfalls neu.',
  },
  'database-damaged': {
    en: 'The list of dictations is damaged. Your recordings are untouched. Do not remove the app; restart it and try again.',
    de: 'Das Verzeichnis der Diktate ist beschädigt. Ihre Aufnahmen sind unverändert. Löschen Sie die App nicht, sondern starten Sie sie neu.',
  },
  'newer-format': {
    en: 'This data was saved by a newer version of the app and has not been changed. Update the app to open it.',
    de: 'Diese Daten stammen aus einer neueren Version der App und wurden nicht verändert. Aktualisieren Sie die App, um sie zu öffnen.',
  },
  'open-elsewhere': {
    en: 'The app is already open in another tab or window. Close it there, then try again.',
    de: 'Die App ist bereits in einem anderen Tab oder Fenster geöffnet. Schließen Sie sie dort und versuchen Sie es erneut.',
  },
  undecodable: {
    en: 'This audio cannot be decoded on this device. Try a WAVE, MPEG-4 or MP3 file, or another browser.',
    de: 'Diese Audiodaten lassen sich auf diesem Gerät nicht lesen. Verwenden Sie eine WAVE-, MPEG-4- oder MP3-Datei oder einen anderen Browser.',
  },
  'audio-damaged': {
    en: 'Part of this dictation is missing or damaged. Record over that part, delete it, or restore an earlier version.',
    de: 'Ein Teil dieses Diktats fehlt oder ist beschädigt. Überschreiben oder löschen Sie die Stelle oder stellen Sie eine frühere Version wieder her.',
  },
  'empty-dictation': {
    en: 'This dictation is empty. Record something first.',
    de: 'Dieses Diktat ist leer. Nehmen Sie zuerst etwas auf.',
  },
  'too-long': {
    en: 'This recording is too long for one file. Split it into several dictations.',
    de: 'Diese Aufnahme ist zu lang für eine Datei. Teilen Sie sie in mehrere Diktate auf.',
  },
  'invalid-name': {
    en: 'Enter a name of 1 to 120 characters.',
    de: 'Geben Sie einen Namen mit 1 bis 120 Zeichen ein.',
  },
  'invalid-tag': {
    en: 'Enter a tag of 1 to 40 characters.',
    de: 'Geben Sie ein Schlagwort mit 1 bis 40 Zeichen ein.',
  },
  'invalid-note': {
    en: 'Shorten the note to 200 characters.',
    de: 'Kürzen Sie die Notiz auf 200 Zeichen.',
  },
  'invalid-input': {
    en: 'This entry is not valid. Check it and try again.',
    de: 'Diese Eingabe ist ungültig. Prüfen Sie sie und versuchen Sie es erneut.',
  },
  'not-found': {
    en: 'This item no longer exists. Go back and choose another.',
    de: 'Dieser Eintrag ist nicht mehr vorhanden. Gehen Sie zurück und wählen Sie einen anderen.',
  },
  'not-a-backup': {
    en: 'This file is not a backup of this app. Choose the zip file that “Save a backup” made.',
    de: 'Diese Datei ist keine Sicherung dieser App. Wählen Sie die ZIP-Datei, die mit „Sicherung speichern“ erstellt wurde.',
  },
  'backup-damaged': {
    en: 'This backup is damaged or incomplete, and nothing was changed. Copy the file again, or choose another backup.',
    de: 'Diese Sicherung ist beschädigt oder unvollständig. Es wurde nichts geändert. Kopieren Sie die Datei erneut oder wählen Sie eine andere Sicherung.',
  },
  'backup-repacked': {
    en: 'This zip file has a password or an unusual compression. Unpack it and zip it again without either.',
    de: 'Diese ZIP-Datei hat ein Passwort oder eine unübliche Komprimierung. Entpacken Sie sie und packen Sie sie ohne beides neu.',
  },
  busy: {
    en: 'A recording or another task is still running. Finish it, then try again.',
    de: 'Eine Aufnahme oder ein anderer Vorgang läuft noch. Beenden Sie diesen und versuchen Sie es erneut.',
  },
  cancelled: {
    en: 'Cancelled. Nothing was changed.',
    de: 'Abgebrochen. Es wurde nichts geändert.',
  },
  unexpected: {
    en: 'Something went wrong. Try again, and restart the app if that does not help.',
    de: 'Ein unerwarteter Fehler ist aufgetreten. Versuchen Sie es erneut und starten Sie die App notfalls neu.',
  },
}) satisfies Record<ErrorCode, Record<Language, string>>;

/** The words for anything that was thrown, in the current language. */
export const describeError = (error: unknown): string => translate(errorMessages)[toAppError(error).code];
