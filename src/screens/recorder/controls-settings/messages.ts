import { defineMessages, formats } from '@/i18n';

export const messages = defineMessages({
  title: { en: 'Controls', de: 'Bedienung' },
  onPhone: { en: 'Hold to talk, auto-backspace', de: 'Halten und sprechen, Rücksprung' },
  inBrowser: { en: 'Hold to talk, keyboard, foot pedal', de: 'Halten und sprechen, Tastatur, Fußschalter' },
  holdToTalk: { en: 'Hold to talk', de: 'Halten und sprechen' },
  holdToTalkDetail: {
    en: 'Record becomes a slide switch. Hold it to record and let go to pause. Slide down to rewind and let go to listen.',
    de: '„Aufnehmen“ wird zum Schiebeschalter: Er nimmt auf, solange Sie ihn halten. Nach unten geschoben spult er zurück; beim Loslassen hören Sie ab dort.',
  },
  backspace: { en: 'Auto-backspace', de: 'Automatischer Rücksprung' },
  backspaceDetail: {
    en: 'After a pause in listening, playback starts this much earlier.',
    de: 'Nach einer Pause beim Anhören beginnt die Wiedergabe um so viel früher.',
  },
  backspaceValue: {
    en: (seconds: number) => (seconds === 0 ? 'Off' : `${formats().number(seconds)} s`),
    de: (seconds: number) => (seconds === 0 ? 'Aus' : `${formats().number(seconds)} s`),
  },

  shortcuts: { en: 'Keyboard and foot pedal', de: 'Tastatur und Fußschalter' },
  shortcutsNote: {
    en: 'These keys work in the Recorder. If you hold the key for recording, playing or winding, letting go ends it. On a Mac, ⌘ works as Ctrl.',
    de: 'Diese Tasten wirken im geöffneten Diktat. Halten Sie die Taste für Aufnahme, Wiedergabe oder Spulen gedrückt, endet der Vorgang beim Loslassen. Auf dem Mac wirkt ⌘ wie Strg.',
  },
  pressKey: { en: 'Press the new key or pedal now.', de: 'Drücken Sie jetzt die neue Taste oder das Pedal.' },
  noKey: { en: 'No key', de: 'Keine Taste' },
  takenFrom: {
    en: (action: string) => `“${action}” had this key and now has none.`,
    de: (action: string) => `„${action}“ hatte diese Taste und hat jetzt keine mehr.`,
  },
  reset: { en: 'Reset all keys', de: 'Alle Tasten zurücksetzen' },
});

export const actionNames = defineMessages({
  record: { en: 'Record or pause', de: 'Aufnehmen oder Pause' },
  play: { en: 'Play or pause', de: 'Abspielen oder Pause' },
  toStart: { en: 'Go to the start', de: 'Zum Anfang' },
  toEnd: { en: 'Go to the end', de: 'Zum Ende' },
  slower: { en: 'Play slower', de: 'Langsamer abspielen' },
  faster: { en: 'Play faster', de: 'Schneller abspielen' },
  mode: { en: 'Insert or Overwrite', de: 'Einfügen oder Überschreiben' },
  mark: { en: 'Set a mark', de: 'Marke setzen' },
});

/** What stands on a keyboard, where that differs from the browser's name for the key. */
export const keyCaps = defineMessages({
  Ctrl: { en: 'Ctrl', de: 'Strg' },
  Shift: { en: 'Shift', de: 'Umschalt' },
  Space: { en: 'Space', de: 'Leertaste' },
  Enter: { en: 'Enter', de: 'Eingabe' },
  Home: { en: 'Home', de: 'Pos1' },
  End: { en: 'End', de: 'Ende' },
  Delete: { en: 'Delete', de: 'Entf' },
  Insert: { en: 'Insert', de: 'Einfg' },
  Backspace: { en: 'Backspace', de: 'Rücktaste' },
  PageUp: { en: 'Page Up', de: 'Bild auf' },
  PageDown: { en: 'Page Down', de: 'Bild ab' },
  ArrowLeft: { en: 'Left', de: 'Links' },
  ArrowRight: { en: 'Right', de: 'Rechts' },
  ArrowUp: { en: 'Up', de: 'Auf' },
  ArrowDown: { en: 'Down', de: 'Ab' },
});
