import { defineMessages } from '@/i18n';

export const messages = defineMessages({
  record: { en: 'Record', de: 'Aufnehmen' },
  play: { en: 'Play', de: 'Abspielen' },
  rewind: { en: 'Rewind', de: 'Rücklauf' },
  fastForward: { en: 'Fast-forward', de: 'Vorlauf' },
  windHint: {
    en: 'Each tap winds faster. Hold to skip.',
    de: 'Jedes Tippen spult schneller. Zum Springen gedrückt halten.',
  },
  mode: { en: 'Recording mode', de: 'Aufnahmemodus' },
  insert: { en: 'Insert', de: 'Einfügen' },
  overwrite: { en: 'Overwrite', de: 'Überschreiben' },
  redo: { en: 'Redo', de: 'Wiederholen' },
  more: { en: 'More', de: 'Mehr' },
  details: { en: 'Details', de: 'Details' },
  total: { en: 'Total', de: 'Gesamt' },
  tooLoud: { en: 'Too loud – move the microphone away', de: 'Zu laut – mehr Abstand zum Mikrofon' },
  autoPausedNote: { en: 'Not recording. Tap Record to go on.', de: 'Keine Aufnahme. Weiter mit „Aufnehmen“.' },
  hold: { en: 'Hold', de: 'Halten' },
  speak: { en: 'Speak', de: 'Sprechen' },
  slideHint: {
    en: 'Hold to record, slide down to rewind. A tap starts or pauses recording.',
    de: 'Zum Aufnehmen halten, für den Rücklauf nach unten schieben. Tippen startet oder pausiert die Aufnahme.',
  },

  waveform: { en: 'Waveform', de: 'Wellenform' },
  position: {
    en: (position: string, total: string) => `${position} of ${total}`,
    de: (position: string, total: string) => `${position} von ${total}`,
  },
  firstTake: { en: 'Tap Record and speak.', de: 'Tippen Sie auf „Aufnehmen“ und sprechen Sie.' },
  firstTakeHeld: { en: 'Hold the red switch and speak.', de: 'Halten Sie den roten Schalter und sprechen Sie.' },
  toEnd: { en: 'To end', de: 'Zum Ende' },
  zoomIn: { en: 'Zoom in', de: 'Vergrößern' },
  zoomOut: { en: 'Zoom out', de: 'Verkleinern' },
  speed: { en: 'Playback speed', de: 'Wiedergabetempo' },
  speedShort: { en: 'Speed', de: 'Tempo' },

  select: { en: 'Select', de: 'Auswählen' },
  startHere: { en: 'Start here', de: 'Ab hier' },
  endHere: { en: 'End here', de: 'Bis hier' },
  deleteSelection: { en: 'Delete selection', de: 'Auswahl löschen' },
  clearSelection: { en: 'Clear selection', de: 'Auswahl aufheben' },

  openSystemSettings: { en: 'Open system settings', de: 'Systemeinstellungen öffnen' },
  browserPermission: {
    en: 'In a browser, the switch is behind the symbol at the left of the address.',
    de: 'Im Browser finden Sie den Schalter hinter dem Symbol links neben der Adresse.',
  },
  storageLow: {
    en: 'Less than 50 MB of storage are left. Recording stops at 10 MB, so delete what you no longer need.',
    de: 'Es sind weniger als 50 MB Speicher frei. Bei 10 MB endet die Aufnahme; löschen Sie daher nicht mehr Benötigtes.',
  },
  gap: { en: 'Audio missing', de: 'Ton fehlt' },
  selectGap: {
    en: (at: string) => `Select the gap at ${at}`,
    de: (at: string) => `Lücke bei ${at} auswählen`,
  },
});
