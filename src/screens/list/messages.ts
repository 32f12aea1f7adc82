import { defineMessages, plural } from '@/i18n';

export const messages = defineMessages({
  title: { en: 'Dictations', de: 'Diktate' },
  newDictation: { en: 'New dictation', de: 'Neues Diktat' },
  empty: { en: 'No dictations yet – tap + to record.', de: 'Noch keine Diktate – tippen Sie zum Aufnehmen auf +.' },
  emptyDetail: {
    en: 'Your dictations stay on this device until you send them.',
    de: 'Ihre Diktate bleiben auf diesem Gerät, bis Sie sie versenden.',
  },
  noMatches: { en: 'No dictation matches.', de: 'Kein Diktat gefunden.' },
  noMatchesDetail: {
    en: 'Try fewer words, other dates or other tags.',
    de: 'Versuchen Sie es mit weniger Wörtern, einem anderen Zeitraum oder anderen Schlagwörtern.',
  },
  showAll: { en: 'Show all', de: 'Alle anzeigen' },
  matches: {
    en: (count: number) => plural(count, '# match', '# matches'),
    de: (count: number) => plural(count, '# Treffer', '# Treffer'),
  },
  choose: { en: 'Choose a dictation, or start a new one.', de: 'Wählen Sie ein Diktat oder beginnen Sie ein neues.' },
  search: { en: 'Search', de: 'Suchen' },
  clearSearch: { en: 'Clear search', de: 'Suche leeren' },
  filters: { en: 'Filters', de: 'Filter' },
  date: { en: 'Date', de: 'Zeitraum' },
  today: { en: 'Today', de: 'Heute' },
  lastDays: { en: (days: number) => `Last ${days} days`, de: (days: number) => `Letzte ${days} Tage` },
  from: { en: 'From', de: 'Von' },
  until: { en: 'Until', de: 'Bis' },
  since: { en: (day: string) => `From ${day}`, de: (day: string) => `Ab ${day}` },
  upTo: { en: (day: string) => `Until ${day}`, de: (day: string) => `Bis ${day}` },
  anyDate: { en: 'Any date', de: 'Jeder Zeitraum' },
  endBeforeStart: {
    en: 'The last day lies before the first. Change one of them.',
    de: 'Der letzte Tag liegt vor dem ersten. Ändern Sie eines der beiden Daten.',
  },
  actionsFor: { en: (name: string) => `Actions for ${name}`, de: (name: string) => `Aktionen für ${name}` },
});
