import { defineMessages } from '@/i18n';

export const messages = defineMessages({
  share: { en: 'Share…', de: 'Teilen …' },
});
