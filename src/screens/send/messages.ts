import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  asFile: { en: 'As a file', de: 'Als Datei' },
  share: { en: 'Share…', de: 'Teilen …' },
  several: {
    en: (count: number) => plural(count, 'Send # dictation', 'Send # dictations'),
    de: (count: number) => plural(count, '# Diktat senden', '# Diktate senden'),
  },
  sendTo: { en: (preset: string) => `Send to ${preset}`, de: (preset: string) => `An ${preset} senden` },
  otherWays: { en: 'Send…', de: 'Senden …' },
  managePresets: { en: 'Edit presets', de: 'Versandprofile bearbeiten' },
  firstTime: { en: 'Send with one tap', de: 'Senden per Fingertipp' },
  firstTimeDetail: {
    en: 'Say once where your dictations go: to the office’s server, by e-mail or into the cloud.',
    de: 'Legen Sie einmal fest, wohin Ihre Diktate gehen: auf den Server im Büro, per E-Mail oder in die Cloud.',
  },
  noDefault: {
    en: 'Make one preset the default, and a swipe in the list sends at once.',
    de: 'Machen Sie ein Profil zum Standard, dann genügt ein Wischen in der Liste.',
  },
  queued: {
    en: (count: number, preset: string) => `${plural(count, 'Queued', '# dictations queued')} for ${preset}.`,
    de: (count: number, preset: string) => `${plural(count, 'Im', '# Diktate im')} Postausgang für ${preset}.`,
  },
  leftOut: {
    en: (count: number) => plural(count, '# empty dictation was left out.', '# empty dictations were left out.'),
    de: (count: number) => plural(count, '# leeres Diktat wurde ausgelassen.', '# leere Diktate wurden ausgelassen.'),
  },
  show: { en: 'Show', de: 'Anzeigen' },
});
