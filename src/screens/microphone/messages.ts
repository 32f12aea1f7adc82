import { defineMessages } from '@/i18n';

export const messages = defineMessages({
  title: { en: 'Microphone', de: 'Mikrofon' },
  inUse: { en: 'In use', de: 'In Verwendung' },
  builtIn: { en: 'Built-in microphone', de: 'Eingebautes Mikrofon' },
  tryIt: {
    en: 'Say a few words to see the level. Nothing is recorded here.',
    de: 'Sprechen Sie ein paar Worte, um den Pegel zu sehen. Hier wird nichts aufgezeichnet.',
  },
  preferred: { en: 'Preferred microphone', de: 'Bevorzugtes Mikrofon' },
  automatic: { en: 'Automatic', de: 'Automatisch' },
  automaticDetail: { en: 'A headset whenever one is connected', de: 'Ein Headset, sobald eines verbunden ist' },
  absent: { en: 'Your last choice', de: 'Ihre letzte Wahl' },
  absentDetail: { en: 'Not connected at the moment', de: 'Zurzeit nicht verbunden' },
  systemChooses: {
    en: 'The system chooses the microphone. It prefers one that is plugged in.',
    de: 'Das System wählt das Mikrofon. Ein eingestecktes hat Vorrang.',
  },
});
