import type { Translation } from '../translation';

const en = {
  title: 'Reflections',
  search: 'Search your reflections',
  empty: 'Your reflections will appear here.',
  writeToday: 'Write about today',
  noResults: 'No reflection matches your search.',
  showAll: 'Show all',
  searching: 'Searching',
  resultCount_one: '{{count}} entry',
  resultCount_other: '{{formattedCount}} entries',
  writeForDate: 'Write about a day',
  recentDays: 'Recent days',
  date: 'Date',
  write: 'Write',
  anniversary_one: 'A year ago today',
  anniversary_other: '{{count}} years ago today',
} as const;

const de: Translation<typeof en> = {
  title: 'Rückblicke',
  search: 'Im Journal suchen',
  empty: 'Hier erscheinen deine Rückblicke.',
  writeToday: 'Über heute schreiben',
  noResults: 'Kein Rückblick passt zu deiner Suche.',
  showAll: 'Alle anzeigen',
  searching: 'Suche läuft',
  resultCount_one: '{{count}} Eintrag',
  resultCount_other: '{{formattedCount}} Einträge',
  writeForDate: 'Über einen Tag schreiben',
  recentDays: 'Letzte Tage',
  date: 'Datum',
  write: 'Schreiben',
  anniversary_one: 'Heute vor einem Jahr',
  anniversary_other: 'Heute vor {{count}} Jahren',
};

export const journal = { en, de };
