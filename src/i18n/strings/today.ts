import type { Translation } from '../translation';

const en = {
  previousDay: 'Previous day',
  nextDay: 'Next day',
  backToToday: 'Back to today',
  continueYesterday: 'Continue yesterday’s session',
  reflectOnYesterday: 'Reflect on yesterday',
} as const;

const de: Translation<typeof en> = {
  previousDay: 'Vorheriger Tag',
  nextDay: 'Nächster Tag',
  backToToday: 'Zurück zu heute',
  continueYesterday: 'Training von gestern fortsetzen',
  reflectOnYesterday: 'Auf gestern zurückblicken',
};

export const today = { en, de };
