import type { Translation } from '../translation';

const en = {
  title: 'Reminders',
} as const;

const de: Translation<typeof en> = {
  title: 'Erinnerungen',
};

export const reminders = { en, de };
