import { defineMessages } from '@/i18n';

export const messages = defineMessages({
  title: { en: 'Licences', de: 'Lizenzen' },
  note: {
    en: 'This app is built on the open-source work below. Tap an entry to read its terms.',
    de: 'Diese App verwendet die folgende Open-Source-Software. Tippen Sie auf einen Eintrag, um die Bedingungen zu lesen.',
  },
});
