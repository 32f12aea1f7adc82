import { defineMessages } from '@/i18n';

export const messages = defineMessages({
  quality: { en: 'Quality', de: 'Qualität' },
  low: { en: 'Low, up to 32 kbps', de: 'Niedrig, bis 32 kbit/s' },
  standard: { en: 'Standard, up to 64 kbps', de: 'Standard, bis 64 kbit/s' },
  high: { en: 'High, up to 128 kbps', de: 'Hoch, bis 128 kbit/s' },
  wav: { en: 'WAVE, 16-bit 44.1 kHz', de: 'WAVE, 16 Bit, 44,1 kHz' },
  recording: { en: 'Recording', de: 'Aufnahme' },
  noiseReduction: { en: 'Noise reduction', de: 'Rauschunterdrückung' },
  voiceActivation: { en: 'Voice activation', de: 'Sprachaktivierung' },
  autoPause: { en: 'Pause on silence', de: 'Pause bei Stille' },
  threshold: { en: 'Threshold', de: 'Schwellenwert' },
  delay: { en: 'Length of silence', de: 'Dauer der Stille' },
  defaultMode: { en: 'Default mode', de: 'Standardmodus' },
  insert: { en: 'Insert', de: 'Einfügen' },
  overwrite: { en: 'Overwrite', de: 'Überschreiben' },
  language: { en: 'Language', de: 'Sprache' },
  system: { en: 'As the device', de: 'Wie das Gerät' },
  de: { en: 'Deutsch', de: 'Deutsch' },
  en: { en: 'English', de: 'English' },
  deleted: { en: 'Recently deleted', de: 'Zuletzt gelöscht' },
  deletedNote: {
    en: 'Deleted dictations stay here for 30 days.',
    de: 'Gelöschte Diktate bleiben hier 30 Tage erhalten.',
  },
  putBack: { en: 'Put back', de: 'Zurückholen' },
});
