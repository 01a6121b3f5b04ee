import type { Translation } from '../translation';

const en = {
  morningReading: 'Morning reading',
  numbered: 'Reading {{id}}',
  markRead: 'Mark read',
  markUnread: 'Mark unread',
  read: 'Read',
  unread: 'Not read',
  addBookmark: 'Add bookmark',
  removeBookmark: 'Remove bookmark',
  bookmarked: 'Bookmarked',
  eveningQuestion: 'For this evening',
  all: 'All readings',
  count_one: '{{count}} reading',
  count_other: '{{count}} readings',
  search: 'Search the readings',
  bookmarks: 'Bookmarks',
  noResults: 'No reading matches your search and filters.',
  noBookmarks: 'Readings you bookmark will appear here.',
  showAll: 'Show all',
  authors: {
    marcus: 'Marcus Aurelius',
    epictetus: 'Epictetus',
    seneca: 'Seneca',
    musonius: 'Musonius Rufus',
    early_stoics: 'Early Stoics',
  },
} as const;

const de: Translation<typeof en> = {
  morningReading: 'Morgenlektüre',
  numbered: 'Text {{id}}',
  markRead: 'Als gelesen markieren',
  markUnread: 'Als ungelesen markieren',
  read: 'Gelesen',
  unread: 'Nicht gelesen',
  addBookmark: 'Lesezeichen setzen',
  removeBookmark: 'Lesezeichen entfernen',
  bookmarked: 'Mit Lesezeichen',
  eveningQuestion: 'Für den Abend',
  all: 'Alle Texte',
  count_one: '{{count}} Text',
  count_other: '{{count}} Texte',
  search: 'Texte durchsuchen',
  bookmarks: 'Lesezeichen',
  noResults: 'Kein Text passt zu deiner Suche und den Filtern.',
  noBookmarks: 'Hier erscheinen die Texte mit deinem Lesezeichen.',
  showAll: 'Alle zeigen',
  authors: {
    marcus: 'Mark Aurel',
    epictetus: 'Epiktet',
    seneca: 'Seneca',
    musonius: 'Musonius Rufus',
    early_stoics: 'Frühe Stoa',
  },
};

export const readings = { en, de };
