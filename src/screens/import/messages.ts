import { defineMessages } from '@/i18n';

export const messages = defineMessages({
  importAudio: { en: 'Import audio', de: 'Audiodatei importieren' },
  importing: { en: 'Importing', de: 'Wird importiert' },
  fileOf: {
    en: (number: number, count: number) => `File ${number} of ${count}`,
    de: (number: number, count: number) => `Datei ${number} von ${count}`,
  },
  dropHere: { en: 'Drop to import', de: 'Zum Importieren ablegen' },
  dropDetail: {
    en: 'Each audio file becomes a dictation that you can edit and send.',
    de: 'Jede Audiodatei wird zu einem Diktat, das Sie bearbeiten und senden können.',
  },
  imported: {
    en: (count: number) => `Imported: ${count}`,
    de: (count: number) => `Importiert: ${count}`,
  },
  anotherFile: { en: 'Choose another file', de: 'Andere Datei wählen' },
  unsupported: {
    en: (format: string) =>
      `The format ${format} cannot be read on this device. Convert the file to WAVE, MPEG-4 or MP3.`,
    de: (format: string) =>
      `Das Format ${format} lässt sich auf diesem Gerät nicht lesen. Wandeln Sie die Datei in WAVE, MPEG-4 oder MP3 um.`,
  },
  damaged: {
    en: (format: string) => `This ${format} file is damaged or incomplete. Copy it again from where it was recorded.`,
    de: (format: string) =>
      `Diese Datei im Format ${format} ist beschädigt oder unvollständig. Kopieren Sie sie erneut vom Aufnahmegerät.`,
  },
  'no-sound': {
    en: (format: string) => `This ${format} file holds no sound.`,
    de: (format: string) => `Diese Datei im Format ${format} enthält keinen Ton.`,
  },
  'too-long': {
    en: (format: string) => `This ${format} file is longer than 12 hours. Split it into shorter files.`,
    de: (format: string) =>
      `Diese Datei im Format ${format} ist länger als 12 Stunden. Teilen Sie sie in kürzere Dateien auf.`,
  },
  'too-large': {
    en: (format: string) =>
      `Only short files can be imported in the format ${format}. Convert this one to WAVE, MPEG-4 or MP3.`,
    de: (format: string) =>
      `Im Format ${format} lassen sich nur kurze Dateien importieren. Wandeln Sie diese in WAVE, MPEG-4 oder MP3 um.`,
  },
});
