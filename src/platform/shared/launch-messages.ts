import { defineMessages } from '@/i18n';

/** Words that the engine writes into the library as it opens. */
export const launchMessages = defineMessages({
  recoveredWord: { en: 'Recovered', de: 'Wiederhergestellt' },
});
