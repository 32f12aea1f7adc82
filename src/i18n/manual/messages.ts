import { defineMessages } from '../messages';

export const manualMessages = defineMessages({
  title: { en: 'Manual', de: 'Handbuch' },
  detail: { en: 'How to record, correct and send', de: 'Aufnehmen, korrigieren und senden' },
  product: { en: 'Voice Dictation Recorder', de: 'Voice Dictation Recorder' },
  contents: { en: 'Contents', de: 'Inhalt' },
  tip: { en: 'Tip', de: 'Tipp' },
  next: { en: 'Next chapter', de: 'Nächstes Kapitel' },
  sharePdf: { en: 'Share as PDF', de: 'Als PDF teilen' },
  fileName: { en: 'Voice Dictation Recorder – Manual', de: 'Voice Dictation Recorder – Handbuch' },
});
