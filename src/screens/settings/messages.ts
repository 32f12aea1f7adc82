import { defineMessages } from '@/i18n';

export const messages = defineMessages({
  recording: { en: 'Recording', de: 'Aufnahme' },
  quality: { en: 'Quality', de: 'Qualität' },
  low: { en: 'Low', de: 'Niedrig' },
  lowDetail: { en: 'AAC, up to 32 kbps. The smallest files.', de: 'AAC, bis 32 kbit/s. Die kleinsten Dateien.' },
  standard: { en: 'Standard', de: 'Standard' },
  standardDetail: {
    en: 'AAC, up to 64 kbps. Right for most dictations.',
    de: 'AAC, bis 64 kbit/s. Passt für die meisten Diktate.',
  },
  high: { en: 'High', de: 'Hoch' },
  highDetail: {
    en: 'AAC, up to 128 kbps. For meetings and interviews.',
    de: 'AAC, bis 128 kbit/s. Für Besprechungen und Interviews.',
  },
  wav: { en: 'WAVE', de: 'WAVE' },
  wavDetail: {
    en: '16-bit, 44.1 kHz. Uncompressed, about 5\u00A0MB a minute.',
    de: '16 Bit, 44,1 kHz. Unkomprimiert, etwa 5\u00A0MB pro Minute.',
  },
  defaultMode: { en: 'Default mode', de: 'Standardmodus' },
  insertDetail: {
    en: 'New words go in at the playhead, and the rest moves back.',
    de: 'Neues wird an der aktuellen Stelle eingeschoben, der Rest rückt nach hinten.',
  },
  overwriteDetail: {
    en: 'New words replace what follows the playhead, as on a tape.',
    de: 'Neues ersetzt das Diktat ab der aktuellen Stelle, wie auf einem Band.',
  },
  noiseReduction: { en: 'Noise reduction', de: 'Rauschunterdrückung' },
  voiceAndSilence: { en: 'Voice and silence', de: 'Sprache und Stille' },
  voiceActivationOn: { en: 'Voice activation is on', de: 'Sprachaktivierung ist eingeschaltet' },
  autoPauseOn: { en: 'Pause on silence is on', de: 'Pause bei Stille ist eingeschaltet' },
  voiceAndSilenceOff: { en: 'Voice activation is off', de: 'Sprachaktivierung ist ausgeschaltet' },

  dictations: { en: 'Your dictations', de: 'Ihre Diktate' },
  defaultDetails: { en: 'Default job details', de: 'Auftragsvorgaben' },
  defaultDetailsNote: {
    en: 'Every new dictation starts with these. They are saved as you type.',
    de: 'Jedes neue Diktat beginnt mit diesen Angaben. Änderungen werden sofort gespeichert.',
  },
  storage: { en: 'Storage', de: 'Speicher' },
  deleted: { en: 'Recently deleted', de: 'Zuletzt gelöscht' },

  general: { en: 'General', de: 'Allgemein' },
  language: { en: 'Language', de: 'Sprache' },
  system: { en: 'System language', de: 'Systemsprache' },

  about: { en: 'Help', de: 'Hilfe' },
  version: { en: 'App version', de: 'App-Version' },
});
