import { defineMessages } from '@/i18n';

export const messages = defineMessages({
  appLock: { en: 'App lock', de: 'App-Sperre' },
  on: { en: 'On', de: 'Ein' },
  off: { en: 'Off', de: 'Aus' },
  enable: { en: 'Lock the app', de: 'App sperren' },
  enableDetail: {
    en: 'Asks for this device’s face, fingerprint or passcode check. Recordings and uploads carry on.',
    de: 'Fragt nach Gesicht, Fingerabdruck oder Code dieses Geräts. Aufnahme und Versand laufen weiter.',
  },
  lockAfter: { en: 'After leaving the app', de: 'Nach dem Verlassen der App' },
  atOnce: { en: 'Lock at once', de: 'Sofort sperren' },
  minute: { en: 'Lock after 1 minute', de: 'Nach 1 Minute sperren' },
  quarterHour: { en: 'Lock after 15 minutes', de: 'Nach 15 Minuten sperren' },
  ios: {
    en: 'Your dictations are also hidden in the app switcher.',
    de: 'Ihre Diktate sind dann auch im App-Umschalter verborgen.',
  },
  android: {
    en: 'Your dictations are also hidden among the recent apps, and screenshots are blocked.',
    de: 'Ihre Diktate sind dann auch in der App-Übersicht verborgen, und Screenshots sind gesperrt.',
  },
  web: {
    en: 'In a browser the lock keeps out passers-by. It encrypts nothing and does not stop someone with developer tools, so lock your computer too.',
    de: 'Im Browser schützt die Sperre vor fremden Blicken. Sie verschlüsselt nichts und lässt sich mit Entwicklerwerkzeugen umgehen. Sperren Sie daher auch Ihren Computer.',
  },
  noPasscode: {
    en: 'This device has no passcode to ask for. Set one in the system settings, then try again.',
    de: 'Auf diesem Gerät ist kein Code eingerichtet. Legen Sie in den Systemeinstellungen einen fest und versuchen Sie es erneut.',
  },
  noAuthenticator: {
    en: 'The lock is not available here. It needs Touch ID, Windows Hello or a screen lock that this browser can use.',
    de: 'Die Sperre ist hier nicht verfügbar. Sie braucht Touch ID, Windows Hello oder eine Displaysperre, die dieser Browser nutzen kann.',
  },
  unchanged: {
    en: 'The device did not confirm that it is you, so nothing was changed. Try again.',
    de: 'Das Gerät hat Ihre Identität nicht bestätigt, daher wurde nichts geändert. Versuchen Sie es erneut.',
  },

  prompt: { en: 'Confirm that it is you', de: 'Bestätigen Sie Ihre Identität' },
  locked: { en: 'Your dictations are locked.', de: 'Ihre Diktate sind gesperrt.' },
  carriesOn: { en: 'Recordings and uploads carry on.', de: 'Aufnahme und Versand laufen weiter.' },
  refused: {
    en: 'The device did not confirm that it is you. Try again.',
    de: 'Das Gerät hat Ihre Identität nicht bestätigt. Versuchen Sie es erneut.',
  },
  unlock: { en: 'Unlock', de: 'Entsperren' },
  unlockAfresh: { en: 'Unlock with a new passkey', de: 'Mit neuem Passkey entsperren' },
});
