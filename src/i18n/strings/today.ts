import type { Translation } from '../translation';

const en = {
  previousDay: 'Previous day',
  nextDay: 'Next day',
  backToToday: 'Back to today',
  reflectOnYesterday: 'Reflect on yesterday',
} as const;

const de: Translation<typeof en> = {
  previousDay: 'Vorheriger Tag',
  nextDay: 'Nächster Tag',
  backToToday: 'Zurück zu heute',
  reflectOnYesterday: 'Auf gestern zurückblicken',
};

export const today = { en, de };
