import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  voiceActivation: { en: 'Voice activation', de: 'Sprachaktivierung' },
  voiceActivationDetail: {
    en: 'Records while you speak and leaves long silences out.',
    de: 'Nimmt auf, solange Sie sprechen, und lässt lange Pausen aus.',
  },
  autoPause: { en: 'Pause on silence', de: 'Pause bei Stille' },
  autoPauseDetail: {
    en: 'Pauses after a silence, until you resume.',
    de: 'Hält die Aufnahme nach einer Stille an, bis Sie fortsetzen.',
  },
  autoPauseIdle: {
    en: 'Has no effect while voice activation is on.',
    de: 'Ohne Wirkung, solange die Sprachaktivierung eingeschaltet ist.',
  },
  delay: { en: 'Length of silence', de: 'Dauer der Stille' },
  seconds: {
    en: (count: number) => plural(count, '# second', '# seconds'),
    de: (count: number) => plural(count, '# Sekunde', '# Sekunden'),
  },

  sensitivity: { en: 'What counts as speech', de: 'Was als Sprache gilt' },
  sensitivityNote: {
    en: 'Say a few words. The bar should pass the marker while you speak and stay short of it while you are silent. Nothing is recorded here.',
    de: 'Sprechen Sie ein paar Worte. Der Balken soll die Markierung beim Sprechen überschreiten und bei Stille davor bleiben. Hier wird nichts aufgezeichnet.',
  },
  threshold: { en: 'Threshold', de: 'Schwellenwert' },
  speech: { en: 'Counts as speech', de: 'Gilt als Sprache' },
  silence: { en: 'Counts as silence', de: 'Gilt als Stille' },
  microphoneOff: { en: 'The microphone is off', de: 'Das Mikrofon ist aus' },
  listen: { en: 'Show the level', de: 'Pegel anzeigen' },
  measure: { en: 'Measure the room', de: 'Umgebung messen' },
  measuring: { en: 'Please stay silent…', de: 'Bitte nicht sprechen …' },
  proposal: {
    en: (level: string) => `A threshold of ${level} suits this room.`,
    de: (level: string) => `Zu diesem Raum passt ein Schwellenwert von ${level}.`,
  },
  tooLoud: {
    en: 'It is so loud here that speech can hardly be told from the room. Record without voice activation, or measure again in a quieter place.',
    de: 'Hier ist es so laut, dass sich Sprache kaum vom Raum abhebt. Nehmen Sie ohne Sprachaktivierung auf oder messen Sie an einem ruhigeren Ort.',
  },
  use: { en: (level: string) => `Use ${level}`, de: (level: string) => `${level} übernehmen` },
});
